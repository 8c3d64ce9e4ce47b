import { useNavigation } from '@react-navigation/native';
import { isPastExpiry } from '@vialtrail/core/custody/expiry';
import { isAwaitingDisposal } from '@vialtrail/core/stock/balances';
import { byEarliestExpiry } from '@vialtrail/core/stock/picking';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { FilterChips, Page, Stack } from '../../components/shared';
import { ActionHistory } from '../../components/stock/ActionHistory';
import { useLedger } from '../../hooks/ledger/useLedger';
import { useToday } from '../../hooks/useNow';
import { useOpenPlace } from '../../navigation/places';
import { space } from '../../theme/theme';

import { StockToClear } from './components/StockToClear';

type Stage = 'pastDate' | 'awaiting' | 'gone';

const counted = (label: string, { length }: unknown[]): string =>
  length > 0 ? `${label} (${length})` : label;

export function DisposalScreen(): ReactElement {
  const { navigate, goBack } = useNavigation();
  const open = useOpenPlace();
  const { items } = useLedger();
  const today = useToday();
  const [chosen, setChosen] = useState<Stage>();
  const { pastDate, awaiting } = useMemo(() => {
    const onHand = [...items.values()].filter(({ qtyUnits }) => qtyUnits > 0);
    return {
      pastDate: onHand
        .filter((item) => !item.confirmedExpired && isPastExpiry(item.expiry, today))
        .sort(byEarliestExpiry),
      awaiting: onHand.filter(isAwaitingDisposal).sort(byEarliestExpiry),
    };
  }, [items, today]);
  const stage = chosen ?? (awaiting.length === 0 && pastDate.length > 0 ? 'pastDate' : 'awaiting');

  return (
    <Page
      title="Disposal"
      subtitle="Expired stock stays in every count until it leaves"
      onBack={goBack}
    >
      <Stack gap="gap" style={styles.fill}>
        <FilterChips<Stage>
          label="Stage"
          parentPadding={space.md}
          options={[
            { value: 'pastDate', label: counted('Past expiry', pastDate) },
            { value: 'awaiting', label: counted('Awaiting disposal', awaiting) },
            { value: 'gone', label: 'Disposed of' },
          ]}
          value={stage}
          onChange={setChosen}
        />
        {stage === 'pastDate' && (
          <StockToClear
            items={pastDate}
            move="expired"
            verb="Confirm expiry of"
            onGo={(itemIds) => navigate('ConfirmExpiry', { itemIds })}
            empty={{
              icon: 'checkmark',
              tone: 'green',
              title: 'No expiry is waiting to be confirmed',
              action: {
                label: 'See what expires soon',
                onPress: () => open({ screen: 'Inventory', params: { expiringSoon: true } }),
              },
            }}
          />
        )}
        {stage === 'awaiting' && (
          <StockToClear
            items={awaiting}
            move="disposed"
            verb="Dispose of"
            onGo={(itemIds) => navigate('Dispose', { itemIds })}
            empty={{
              icon: 'checkmark',
              tone: 'green',
              title: 'Nothing awaits disposal',
              message: 'To return or destroy unexpired stock, open it and choose Dispose.',
              action: { label: 'Open Inventory', onPress: () => open({ screen: 'Inventory' }) },
            }}
          />
        )}
        {stage === 'gone' && (
          <ActionHistory
            type="disposed"
            empty={{
              icon: 'exit-outline',
              title: 'Nothing has been disposed of',
              message: 'Each return and destruction is listed here once it is signed.',
            }}
          />
        )}
      </Stack>
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
