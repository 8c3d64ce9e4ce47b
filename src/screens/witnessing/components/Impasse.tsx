import { useNavigation } from '@react-navigation/native';
import type { Refusal } from '@vialtrail/core/custody/refusals';
import type { ReactElement } from 'react';

import { type ButtonProps, EmptyState } from '../../../components/shared';
import type { Flow } from '../hooks/useFlow';

interface Props {
  flow: Flow;
  /** Null where there is nothing left to act on. */
  refusal: Refusal | null;
  onChangeDetails?: () => void;
}

/** Stands in for any step of evidence while the rules would refuse the action. */
export function Impasse({ flow, refusal, onChangeDetails }: Props): ReactElement {
  const navigation = useNavigation();

  const wayOut = (): ButtonProps => {
    if (refusal?.code === 'wrong_seal') {
      const onPress = (): void => flow.update(() => ({ seals: {}, openedWith: null }));
      return { label: 'Scan again', onPress };
    }
    return onChangeDetails
      ? { label: 'Change the details', onPress: onChangeDetails }
      : { label: 'Go back', onPress: () => navigation.goBack() };
  };

  return (
    <EmptyState
      icon="hand-left-outline"
      tone="red"
      title="This can’t be recorded"
      message={refusal?.message ?? 'The stock is no longer there to act on'}
      action={wayOut()}
    />
  );
}
