import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type Countable, countables } from '@vialtrail/core/stock/deadlines';
import { agoText } from '@vialtrail/core/words/dates';
import { type ReactElement, useMemo } from 'react';

import { Button, ListCard, Page, Row, SplitView, useIsWide } from '../../components/shared';
import { useLedger } from '../../hooks/ledger/useLedger';
import { useNow } from '../../hooks/useNow';
import type { CustodyRoutes } from '../../navigation/routes';

import { CountDetail } from './components/CountDetail';
import { countPill } from './countPill';

export function CountsScreen({
  navigation,
  route,
}: NativeStackScreenProps<CustodyRoutes, 'Counts'>): ReactElement {
  const { navigate } = useNavigation();
  const { units, kits, items, company } = useLedger();
  const now = useNow();
  const wide = useIsWide();
  const selectedId = route.params?.placeId;
  const select = (placeId?: string): void => navigation.setParams({ placeId });
  const all = useMemo(
    () =>
      countables(
        { units: units.values(), kits: kits.values(), items: items.values() },
        company.policy,
        now,
      ),
    [units, kits, items, company.policy, now],
  );
  const due = all.filter(({ status }) => status !== 'counted').length;
  const shown = all.find(({ id }) => id === selectedId) ?? (wide ? all[0] : undefined);

  const rowOf = (place: Countable): ReactElement => (
    <Row
      title={place.name}
      subtitle={`Counted ${agoText(place.countedAt, now)}`}
      pill={countPill(place)}
      selected={place === shown}
      onPress={() => select(place.id)}
    />
  );

  return (
    <Page
      title="Counts"
      subtitle={`${due || 'None'} due`}
      onBack={navigation.goBack}
      actions={
        <Button
          compactOnPhone
          variant="secondary"
          icon="scan"
          label="Count by scan"
          onPress={() => navigate('Count')}
        />
      }
    >
      <SplitView
        backLabel="All counts"
        onBack={() => select()}
        placeholder={{
          icon: 'eye-outline',
          title: 'Counts are blind',
          message: 'The record stays hidden until you have counted.',
        }}
        detail={shown && <CountDetail key={shown.id} place={shown} />}
        list={
          <ListCard
            rows={all}
            keyOf={({ id }) => id}
            renderRow={rowOf}
            empty={{
              title: 'Nothing to count',
              message: 'Each place that holds stock is listed here.',
              action: {
                label: 'Receive stock',
                icon: 'add',
                onPress: () => navigate('Receive'),
              },
            }}
          />
        }
      />
    </Page>
  );
}
