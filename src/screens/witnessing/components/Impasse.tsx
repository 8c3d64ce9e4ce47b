import { useNavigation } from '@react-navigation/native';
import { isClash, type Refusal } from '@vialtrail/core/custody/refusals';
import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/shared';

interface Props {
  /** Null where there is nothing left to act on. */
  refusal: Refusal | null;
  onChangeDetails?: () => void;
}

/** Stands in for any step of evidence while the rules would refuse the action. */
export function Impasse({ refusal, onChangeDetails }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="hand-left-outline"
      tone="red"
      title="This can’t be recorded"
      message={refusal?.message ?? 'The stock is no longer there to act on'}
      action={
        onChangeDetails && refusal && !isClash(refusal.code)
          ? { label: 'Change the details', onPress: onChangeDetails }
          : { label: 'Go back', onPress: () => navigation.goBack() }
      }
    />
  );
}
