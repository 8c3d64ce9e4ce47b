import { useLeaveQuestion } from '../../../components/directory/useLeaveQuestion';
import { askToConfirm, showToast } from '../../../components/shared';
import { useSubmit } from '../../../hooks/ledger/useSubmit';

import type { Flow } from './useFlow';

/** Asks before a flow is left unsaved, and logs a count that is left standing on a mismatch. */
export function useLeaveGuard(flow: Flow, dirty: boolean): void {
  const submit = useSubmit();
  const { mismatches: counts } = flow;

  useLeaveQuestion(flow.stage === 'open' && (flow.touched || dirty), async () => {
    const leaves = await askToConfirm({
      title: 'Leave without saving?',
      message:
        counts.length > 0
          ? 'The count did not match. If you leave now, that is logged and the admins are told.'
          : 'Nothing is on the record yet. What was scanned, typed and signed here will be lost.',
      confirmLabel: 'Leave',
      cancelLabel: 'Keep going',
      danger: true,
    });
    if (leaves && counts.length > 0) {
      const body = { id: flow.idFor('abandoned count'), at: new Date().toISOString(), counts };
      submit({ kind: 'abandonedCount', body }, []).catch((error: Error) =>
        showToast(error.message, 'red'),
      );
    }
    return leaves;
  });
}
