import { useNavigation } from '@react-navigation/native';
import type { Staff } from '@vialtrail/core/contract/staff';
import { isOffered } from '@vialtrail/core/custody/conditions';
import { countText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';

import { RecordSection } from '../../../components/directory/RecordSection';
import { Button, IconButton, Notice } from '../../../components/shared';
import { ItemRow } from '../../../components/stock/ItemRow';
import { useStockOf } from '../../../hooks/directory/useStockOf';
import { atItem, useOpenPlace } from '../../../navigation/places';

// A vault's custodian can hold thousands.
const PAGE_ROWS = 20;

export function HeldStock({ person }: { person: Staff }): ReactElement {
  const navigation = useNavigation();
  const openPlace = useOpenPlace();
  const held = useStockOf('custodianId', person.id);
  const [shown, setShown] = useState(PAGE_ROWS);

  return (
    <>
      {!person.active && held.length > 0 && (
        <Notice
          tone="amber"
          message="They can no longer sign. Hand this stock over in their place."
        />
      )}
      <RecordSection
        heading="Stock they hold"
        aside={countText(held.length, 'item')}
        empty="Nothing at the moment."
      >
        {held.slice(0, shown).map((item) => (
          <ItemRow
            key={item.id}
            item={item}
            onPress={() => openPlace(atItem(item.id))}
            trailing={
              !person.active &&
              isOffered('transfer_out', item) && (
                <IconButton
                  icon="swap-horizontal"
                  label={`Hand over ${item.bagSeal}`}
                  onPress={() =>
                    navigation.navigate(
                      'Transfer',
                      item.kitId ? { kitId: item.kitId } : { itemId: item.id },
                    )
                  }
                />
              )
            }
          />
        ))}
      </RecordSection>
      {held.length > shown && (
        <Button variant="quiet" label="Show more" onPress={() => setShown(shown + PAGE_ROWS)} />
      )}
    </>
  );
}
