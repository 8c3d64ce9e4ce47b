import type { Refusal } from '@vialtrail/core/custody/refusals';
import { createContext, type ReactElement, use, useState } from 'react';
import { Keyboard } from 'react-native';

import { StepPane, type StepPaneProps } from './StepPane';

interface OwnStepControls {
  pass: () => void;
  /** What the rules would answer to the entries as they stand. */
  refusal: Refusal | null;
  /** No own step is left in which a refusal could be put right. */
  isLast: boolean;
}

export const OwnStepContext = createContext<OwnStepControls | null>(null);

interface Props extends Omit<StepPaneProps, 'primary'> {
  /** Shows each problem beside its field, a refusal among them, and says whether there were none. */
  validate?: (refusal: Refusal | null) => boolean;
  /** Set when the entries are complete at this step although it is not the last one. */
  blocksOnRefusal?: boolean;
  continueLabel?: string;
}

/** The body of a screen's own step that ends with Continue. */
export function FormStep({
  validate,
  blocksOnRefusal,
  continueLabel = 'Continue',
  problem,
  ...pane
}: Props): ReactElement {
  const controls = use(OwnStepContext);
  if (!controls) throw new Error('FormStep is drawn outside a flow');
  const { pass, refusal, isLast } = controls;
  const [stoppedBy, setStoppedBy] = useState<string | null>(null);

  const goOn = (): void => {
    Keyboard.dismiss();
    if (validate?.(refusal) === false) return;
    if (refusal && (isLast || blocksOnRefusal)) setStoppedBy(refusal.message);
    else pass();
  };

  return (
    <StepPane
      {...pane}
      problem={stoppedBy === refusal?.message ? stoppedBy : problem}
      primary={{ label: continueLabel, onPress: goOn }}
    />
  );
}
