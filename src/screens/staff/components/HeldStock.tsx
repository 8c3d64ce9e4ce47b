import { useNavigation } from '@react-navigation/native';
import type { Staff } from '@vialtrail/core/contract/staff';
import type { Item, Kit } from '@vialtrail/core/contract/stock';
import { isOffered } from '@vialtrail/core/custody/conditions';
import { dotted } from '@vialtrail/core/words/phrases';
import { countText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { RecordSection } from '../../../components/directory/RecordSection';
import { Button, Notice, Row, TruncatedRows } from '../../../components/shared';
import { ItemRow } from '../../../components/stock/ItemRow';
import { useStockOf } from '../../../hooks/directory/useStockOf';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { atItem, inCustody, useOpenPlace } from '../../../navigation/places';
import type { StockTarget } from '../../../navigation/routes';

function HandOverButton({ name, target }: { name: string; target: StockTarget }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      compactOnPhone
      variant="secondary"
      icon="swap-horizontal"
      label="Hand over"
      spokenLabel={`Hand over ${name}`}
      onPress={() => navigation.navigate('Transfer', target)}
    />
  );
}

export function HeldStock({ person }: { person: Staff }): ReactElement {
  const { kits } = useLedger();
  const openPlace = useOpenPlace();
  const held = useStockOf('custodianId', person.id);
  const heldKitIds = new Set(held.map(({ kitId }) => kitId));
  const heldKits = [...kits.values()].filter(({ id }) => heldKitIds.has(id));
  const looseItems = held.filter(({ kitId }) => kitId === null);

  const renderKit = (kit: Kit): ReactElement => (
    <Row
      key={kit.id}
      title={kit.name}
      subtitle={dotted(
        kit.seal && `Seal ${kit.seal}`,
        countText(kit.itemIds.length, 'item'),
        kit.inTransit && 'in transit',
      )}
      chevron={person.active}
      onPress={() => openPlace(inCustody({ screen: 'Kits', params: { kitId: kit.id } }))}
      trailing={
        !person.active &&
        !kit.inTransit && <HandOverButton name={kit.name} target={{ kitId: kit.id }} />
      }
    />
  );
  const renderItem = (item: Item): ReactElement => (
    <ItemRow
      key={item.id}
      item={item}
      onPress={() => openPlace(atItem(item.id))}
      trailing={
        !person.active &&
        isOffered('transfer_out', item) && (
          <HandOverButton name={item.bagSeal} target={{ itemId: item.id }} />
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
        {heldKits.length > 0 && <TruncatedRows rows={heldKits} renderRow={renderKit} />}
        {looseItems.length > 0 && (
          <TruncatedRows pageSize={20} rows={looseItems} renderRow={renderItem} />
        )}
      </RecordSection>
    </>
  );
}
