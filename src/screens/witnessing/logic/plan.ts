import type { Entry } from '@vialtrail/core/contract/actions';
import type { Dose, Item } from '@vialtrail/core/contract/stock';
import type { Changes } from '@vialtrail/core/custody/decision';
import type { EntryOutline } from '@vialtrail/core/custody/requirements';
import type { ReactNode } from 'react';

import type { IconName } from '../../../components/shared';
import type { Picture } from '../../../device/device';

import type { Statement } from './statement';

export interface FlowStep {
  key: string;
  title: string;
  icon: IconName;
  /** Under the title in the rail, once the step is done. Never a book figure. */
  summary?: string;
  /** Under the title until then. */
  preview?: string;
  done: boolean;
  /** Done, with a result that needs attention. */
  flagged?: boolean;
  /** Lets a tap in the rail go back to it. */
  reopen?: () => void;
  body: ReactNode;
}

/** A screen's own step. Without `done`, it is done once its `FormStep`, or `flow.pass`, says so. */
export type OwnStep = Omit<FlowStep, 'done'> & { done?: boolean };

export interface Attesting {
  actorId: string;
  actorName: string;
  /** "4 fentanyl and 3 midazolam". Null for someone who signs before the count, or without one. */
  counted: string | null;
}

export interface SignerPlan {
  /** "Releaser" */
  role: string;
  /** Who is to sign. Left out, the actor is presumed to be the signed-in account. */
  expectedId?: string;
  /** An admin may sign in the expected person's absence. */
  adminMayStandIn?: boolean;
  /** Starts at the badge, where the signed-in account is not the likely actor. */
  asksForBadge?: boolean;
  statement: (attesting: Attesting) => Statement;
}

export interface CountPlan {
  /** Before anyone signs. Otherwise it comes just before the last signer. */
  first?: boolean;
  /** Also on entries that the rules would take without one, as for a back-count. */
  always?: boolean;
  /** What to count: "Count what is left in the bag". */
  prompt?: string;
  /** "left in S-0412", for an item that is counted apart from the rest and left out of `counted`. */
  pileOf?: (itemId: string) => string | undefined;
  /** Takes the keypad's place where the count is not of units: see `useAmountStep`. */
  step?: OwnStep;
}

export interface ReceiptPlan {
  /** "Handed over to Medic C" */
  title: string;
  message?: string;
  /** Which of the changed items to list. By default, all. */
  lists?: (item: Item) => boolean;
  /** Buttons beside Done. */
  followUp?: (changes: Changes) => ReactNode;
}

/** One signed action, as a screen describes it afresh on each render. */
export interface ActionPlan {
  title: string;
  subtitle?: string;
  /** The screen's own steps, which come first. */
  steps: (OwnStep | false | null | undefined)[];
  /** Asks for the seals ahead of the own step with this key, instead of after them all. */
  sealsBefore?: string;
  /** Asks for the seals of these entries too, which the rules would take without. */
  alsoScans?: (entry: Entry) => boolean;
  /** The kinds of entry to come, so that the rail is right before there are any. */
  outline: EntryOutline[];
  /** Empty until enough is known. The flow adds each one's id, scanned seal and count. */
  entries: Entry[] | ((actorId: string) => Entry[]);
  /** Records that the entries name and that may have left the working set. */
  fetched?: { items: Item[]; doses: Dose[] };
  /** The pictures whose `uri` an entry has as its `photoUrl`. */
  pictures?: Picture[];
  count?: CountPlan;
  actor: SignerPlan;
  /** Asked for only where the rules want a witness. */
  witness?: SignerPlan;
  /** The last button: "Accept custody". */
  confirmLabel: string;
  receipt: ReceiptPlan;
  /** Something is typed in a step that has not been passed yet. */
  dirty?: boolean;
}
