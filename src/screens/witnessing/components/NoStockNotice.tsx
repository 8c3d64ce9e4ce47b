import { useNavigation } from '@react-navigation/native';
import { midSentence } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';

import { Notice } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { inCustody, useOpenPlace } from '../../../navigation/places';

/** Links to the missing prerequisite when there is nothing that a scan could find. */
export function NoStockNotice({ expectsKit }: { expectsKit: boolean }): ReactElement | null {
  const { company, items, kits } = useLedger();
  const { navigate } = useNavigation();
  const openPlace = useOpenPlace();

  if (items.size === 0) {
    return (
      <Notice
        tone="amber"
        message="There is no stock on hand. Receive some first."
        onPress={() => navigate('Receive')}
      />
    );
  }
  if (!expectsKit || [...kits.values()].some(({ itemIds }) => itemIds.length > 0)) return null;
  return (
    <Notice
      tone="amber"
      message={`No ${midSentence(company.policy.words.kit)} is packed. Fill one first.`}
      onPress={() => openPlace(inCustody({ screen: 'Kits' }))}
    />
  );
}
