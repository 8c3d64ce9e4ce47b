import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { listText } from '@vialtrail/core/words/phrases';
import { countText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { Columns } from '../../components/directory/Columns';
import {
  Button,
  Card,
  EmptyState,
  Page,
  Select,
  Stack,
  TruncatedRows,
  useIsWide,
} from '../../components/shared';
import { TickRow } from '../../components/stock/TickRow';
import { useLedger } from '../../hooks/ledger/useLedger';
import { useNow } from '../../hooks/useNow';
import { inSettings, useOpenPlace } from '../../navigation/places';
import type { CustodyRoutes } from '../../navigation/routes';
import { usePrint } from '../../print/usePrint';
import { TransitCard } from '../custody/components/TransitCard';
import { listShortfallDrugs } from '../picking/pickWords';

import { DeliveryCards } from './components/DeliveryCards';
import { OtherShortfalls } from './components/OtherShortfalls';
import { useRestock } from './hooks/useRestock';
import { pickListPage } from './pickListPage';

export function RestockScreen({
  route,
}: NativeStackScreenProps<CustodyRoutes, 'Restock'>): ReactElement {
  const navigation = useNavigation();
  const open = useOpenPlace();
  const ledger = useLedger();
  const now = useNow();
  const wide = useIsWide();
  const { print } = usePrint();
  const { source, low, lowStore, lowKits, deliveries, tick } = useRestock(route.params?.unitId);
  const from = ledger.units.get(source.unitId ?? '');
  const toUnitIds = deliveries.filter(({ picks }) => picks.length > 0).map(({ unit }) => unit.id);

  const choices = (
    <>
      <Card
        flush
        heading="Units below par"
        aside={`${deliveries.length} of ${low.length} selected`}
      >
        <TruncatedRows
          rows={low}
          isPinned={({ unit }) => unit.id === route.params?.unitId}
          renderRow={({ unit, shortfalls }) => (
            <TickRow
              key={unit.id}
              label={unit.name}
              hint={listShortfallDrugs(shortfalls, ledger.drugs)}
              value={deliveries.some((delivery) => delivery.unit === unit)}
              onChange={(ticked) => tick(unit.id, ticked)}
            />
          )}
        />
      </Card>
      {from && (
        <Card>
          <Select
            label="Take from"
            hint="The earliest expiry goes first. Expired, recalled and quarantined stock is skipped."
            options={source.options}
            value={from.id}
            onChange={source.choose}
          />
        </Card>
      )}
    </>
  );
  const nothingBelowPar = (
    <Card>
      <EmptyState
        icon="checkmark"
        tone="green"
        title="No unit needs a delivery"
        message="A unit is listed here when it falls below its par levels. Stock on its way counts."
        action={{ label: 'Set par levels', onPress: () => open(inSettings({ screen: 'Units' })) }}
      />
    </Card>
  );
  const pickList = from ? (
    <DeliveryCards deliveries={deliveries} />
  ) : (
    <Card>
      <EmptyState
        title="No stock to send"
        message="Receive some, and the pick list appears here."
        action={{
          label: 'Receive stock',
          icon: 'add',
          onPress: () => navigation.navigate('Receive'),
        }}
      />
    </Card>
  );
  const otherShortfalls = <OtherShortfalls store={lowStore} kits={lowKits} />;
  const otherCards = (
    <>
      {otherShortfalls}
      <TransitCard />
    </>
  );

  const { words } = ledger.company.policy;
  const lowUnitCount = low.length + (lowStore ? 1 : 0);
  const lowCounts = [
    lowUnitCount > 0 && countText(lowUnitCount, 'unit'),
    lowKits.length > 0 && countText(lowKits.length, words.kit, words.kits),
  ].filter((text) => text !== false);

  return (
    <Page
      scroll
      title="Restock"
      subtitle={`${listText(lowCounts) || 'Nothing'} below par`}
      onBack={navigation.goBack}
      actions={
        from && toUnitIds.length > 0 ? (
          <>
            <Button
              compactOnPhone
              variant="secondary"
              icon="print-outline"
              label="Print pick list"
              onPress={() => print(async () => pickListPage(from.name, deliveries, ledger, now))}
            />
            <Button
              icon="navigate-outline"
              label={wide ? `Send to ${countText(toUnitIds.length, 'unit')}` : 'Send'}
              onPress={() => navigation.navigate('SendRestock', { fromUnitId: from.id, toUnitIds })}
            />
          </>
        ) : (
          <Button
            compactOnPhone
            variant="secondary"
            icon="add"
            label="Receive a delivery"
            onPress={() => navigation.navigate('Receive')}
          />
        )
      }
    >
      {low.length > 0 ? (
        // A pick list can be several screens long, so on a tablet nothing goes below it.
        <Columns>
          <Stack>
            {choices}
            {wide && otherCards}
          </Stack>
          <Stack>
            {pickList}
            {!wide && otherCards}
          </Stack>
        </Columns>
      ) : (
        <Columns>
          <Stack>{lowCounts.length > 0 ? otherShortfalls : nothingBelowPar}</Stack>
          <TransitCard />
        </Columns>
      )}
    </Page>
  );
}
