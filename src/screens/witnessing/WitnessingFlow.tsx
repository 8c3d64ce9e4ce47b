import type { ReactElement } from 'react';

import { useFacts } from '../../hooks/ledger/useFacts';
import { useLedger } from '../../hooks/ledger/useLedger';

import { countStep, sealStep, signerStep } from './components/evidenceSteps';
import { FlowFrame } from './components/FlowFrame';
import { Impasse } from './components/Impasse';
import { ownSteps } from './components/ownSteps';
import type { Flow } from './hooks/useFlow';
import { namingItem } from './logic/entries';
import { levelsOf } from './logic/levels';
import type { ActionPlan, FlowStep } from './logic/plan';
import { progressOf } from './logic/progress';
import { withFetched } from './logic/rehearse';

/** Takes any custody action through the screen's own steps, then through what the rules require. */
export function WitnessingFlow({ flow, plan }: { flow: Flow; plan: ActionPlan }): ReactElement {
  const facts = useFacts();
  const ledger = useLedger();
  const progress = progressOf(plan, flow, ledger, withFetched(facts(), plan));
  const { changes, countsFirst } = progress;
  const refusal = progress.refusal && namingItem(progress.refusal, progress.entries, ledger);

  const own = ownSteps(flow, [...plan.steps, plan.count?.step], refusal);
  const seals = sealStep(flow, progress);
  const count = countStep(flow, progress, plan);
  const actor = signerStep(flow, progress, plan, progress.actor);
  const witness = progress.witness && signerStep(flow, progress, plan, progress.witness);

  const impasse = <Impasse refusal={refusal} onChangeDetails={own.at(-1)?.reopen} />;
  const unlessRefused = (step: FlowStep | null): FlowStep | null =>
    step && !changes ? { ...step, body: impasse } : step;

  const sealsAt = own.findIndex(({ key }) => key === plan.sealsBefore);
  const steps = [
    ...(sealsAt < 0
      ? [...own, unlessRefused(seals)]
      : [...own.slice(0, sealsAt), seals, ...own.slice(sealsAt)]),
    ...(countsFirst ? [count, actor, witness] : [actor, count, witness]).map(unlessRefused),
  ].filter((step) => step !== null);
  const counting = plan.count?.step ? own.at(-1) : count;

  return (
    <FlowFrame
      flow={flow}
      title={plan.title}
      subtitle={plan.subtitle}
      dirty={plan.dirty}
      receipt={plan.receipt}
      steps={steps}
      levels={levelsOf(progress, flow, counting ? [counting.done] : [])}
      changes={changes}
    />
  );
}
