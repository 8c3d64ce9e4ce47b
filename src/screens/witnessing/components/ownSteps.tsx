import type { Refusal } from '@vialtrail/core/custody/refusals';

import type { Flow } from '../hooks/useFlow';
import type { ActionPlan, FlowStep } from '../logic/plan';

import { OwnStepContext } from './FormStep';

/** A screen's own steps, tied to the flow that remembers which of them are passed. */
export function ownSteps(
  flow: Flow,
  planned: ActionPlan['steps'],
  refusal: Refusal | null,
): FlowStep[] {
  const steps = planned
    .flatMap((step) => step || [])
    .map((step) => ({
      reopen: step.done === undefined ? () => flow.reopen(step.key) : undefined,
      ...step,
      done: step.done ?? flow.passed.includes(step.key),
    }));
  const isLast = steps.filter(({ done }) => !done).length === 1;

  return steps.map((step) => ({
    ...step,
    body: (
      <OwnStepContext value={{ pass: () => flow.pass(step.key), refusal, isLast }}>
        {step.body}
      </OwnStepContext>
    ),
  }));
}
