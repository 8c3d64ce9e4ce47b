// What 21 CFR 1301.76(b) asks after a theft or significant loss, and by when.
import type { LossCase } from '../contract/lossCases';
import { addDays } from '../time';

import { nextBusinessDay } from './businessDays';

export const FILINGS = ['notice', 'form106'] as const;
type Filing = (typeof FILINGS)[number];

export const LOSS_STEPS = [...FILINGS, 'notSignificant'] as const;
export type LossStep = (typeof LOSS_STEPS)[number];

export const LOSS_STEP_LABELS: Record<LossStep, string> = {
  notice: 'Written notice',
  form106: 'Form 106',
  notSignificant: 'Not significant',
};

const FORM_106_DAYS = 45;

/** The last day for each filing. The 45 days are calendar days, and never roll past a weekend. */
export function deadlinesFrom(discoveredOn: string): Record<Filing, string> {
  return { notice: nextBusinessDay(discoveredOn), form106: addDays(discoveredOn, FORM_106_DAYS) };
}

/** Undefined once the case is closed. */
export function nextFiling(marks: LossCase['marks']): Filing | undefined {
  return marks.notSignificant ? undefined : FILINGS.find((filing) => !marks[filing]);
}

export const LEFT_TO_THE_FILER =
  'Vialtrail files nothing. The form also asks for what it does not hold: any police report, the purchase value, a carrier, and what was done to prevent another loss.';
