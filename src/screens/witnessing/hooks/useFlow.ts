import { useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

import type { Picture } from '../../../device/device';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useSubmit } from '../../../hooks/ledger/useSubmit';
import { newId } from '../../../sync/ids';
import type { SignedWork } from '../../../sync/outbox/work';
import {
  type FlowState,
  type Party,
  type SignerDraft,
  standingScans,
  UNTOUCHED,
} from '../logic/flowState';

export interface Flow extends FlowState {
  touched: boolean;
  stage: 'open' | 'saving' | 'saved';
  /** Why the last save failed. */
  failure: string | null;
  /** A new id that stays the same for this key, such as a received item's. */
  idFor: (key: string) => string;
  /** The id of what is saved, which makes a double tap or a resend one action. */
  workId: string;
  update: (change: (state: FlowState) => Partial<FlowState>) => void;
  pass: (stepKey: string) => void;
  reopen: (stepKey: string) => void;
  /** Starts a signer afresh. */
  setSigner: (party: Party, draft: SignerDraft) => void;
  changeSigner: (party: Party, change: SignerDraft) => void;
  save: (work: SignedWork, pictures: Picture[]) => Promise<void>;
}

function idMaker(): Flow['idFor'] {
  const ids = new Map<string, string>();
  return (key) => {
    const id = ids.get(key) ?? newId();
    ids.set(key, id);
    return id;
  };
}

/** A flow's memory. The screen holds it, so its own steps can read and add to it. */
export function useFlow(): Flow {
  const ledger = useLedger();
  const submit = useSubmit();
  const [idFor] = useState(idMaker);
  const [state, setState] = useState(UNTOUCHED);
  const [stage, setStage] = useState<Flow['stage']>('open');
  const [failure, setFailure] = useState<string | null>(null);

  const update: Flow['update'] = (change) => {
    setState((current) => ({ ...current, ...change(current) }));
    setFailure(null);
  };
  const fail = (message: string): void => {
    setFailure(message);
    setStage('open');
  };

  return {
    ...state,
    ...standingScans(state, ledger),
    // A scan that matched nothing is no work to lose.
    touched: !shallow({ ...state, straySeal: null }, UNTOUCHED),
    stage,
    failure,
    idFor,
    workId: idFor('work'),
    update,
    pass: (key) => update(({ passed }) => ({ passed: [...passed, key] })),
    reopen: (key) => update(({ passed }) => ({ passed: passed.filter((other) => other !== key) })),
    setSigner: (party, draft) =>
      update(({ signers }) => ({ signers: { ...signers, [party]: draft } })),
    changeSigner: (party, change) =>
      update(({ signers }) => ({
        signers: { ...signers, [party]: { ...signers[party], ...change } },
      })),
    async save(work, pictures) {
      setStage('saving');
      setFailure(null);
      try {
        const answer = await submit(work, pictures);
        if (answer.outcome === 'refused') fail(answer.reason.message);
        else setStage('saved');
      } catch (error) {
        fail((error as Error).message);
      }
    },
  };
}
