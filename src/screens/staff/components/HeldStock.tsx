import { useNavigation } from '@react-navigation/native';
import type { Staff } from '@vialtrail/core/contract/staff';
import type { Item } from '@vialtrail/core/contract/stock';
import { isOffered } from '@vialtrail/core/custody/conditions';
import { countText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { RecordSection } from '../../../components/directory/RecordSection';
import { IconButton, Notice, TruncatedRows } from '../../../components/shared';
import { ItemRow } from '../../../components/stock/ItemRow';
import { useStockOf } from '../../../hooks/directory/useStockOf';
import { atItem, useOpenPlace } from '../../../navigation/places';

export function HeldStock({ person }: { person: Staff }): ReactElement {
  const navigation = useNavigation();
  const openPlace = useOpenPlace();
  const held = useStockOf('custodianId', person.id);

  const renderItem = (item: Item): ReactElement => (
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
  );

  return (
    <>
      {!person.active && held.length > 0 && (
        <Notice
          tone="amber"
          message="They can no longer sign. Hand this stock over in their place."
        />
      )}
      <RecordSection
        heading="Stock held"
        aside={countText(held.length, 'item')}
        empty="Nothing at the moment."
      >
        {held.length > 0 && <TruncatedRows pageSize={20} rows={held} renderRow={renderItem} />}
      </RecordSection>
    </>
  );
}
