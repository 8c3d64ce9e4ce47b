import { useNavigation } from '@react-navigation/native';
import { dateText } from '@vialtrail/core/words/dates';
import { dotted } from '@vialtrail/core/words/phrases';
import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, IconButton, Inline, Page, useIsWide } from '../../components/shared';
import { useUnreadAlertCount } from '../../hooks/alerts/useAlerts';
import { radii, space } from '../../theme/theme';
import { useCustodyLinks } from '../custody/useCustodyLinks';

import { ActivityCard } from './components/ActivityCard';
import { CountTiles } from './components/CountTiles';
import { FirstRunCard } from './components/FirstRunCard';
import { LossCasesCard } from './components/LossCasesCard';
import { PanelCard } from './components/PanelCard';
import { useHasReceivedStock } from './hooks/useHasReceivedStock';
import { useOutlook } from './hooks/useOutlook';
import { panelsOf } from './panels/panelsOf';

const LEAST_HEIGHT_FOR_COLUMNS = 640;

export function DashboardScreen(): ReactElement {
  const { navigate } = useNavigation();
  const outlook = useOutlook();
  const panels = useMemo(() => panelsOf(outlook), [outlook]);
  const hasReceivedStock = useHasReceivedStock();
  const unread = useUnreadAlertCount();
  const wide = useIsWide();
  const { height, fontScale } = useWindowDimensions();
  const inColumns = wide && height >= LEAST_HEIGHT_FOR_COLUMNS * fontScale;
  const { mainAction } = useCustodyLinks();

  const actions = (
    <>
      <Button
        variant="secondary"
        icon="download-outline"
        label="Receive"
        onPress={() => navigate('Receive')}
        style={styles.action}
      />
      <Button
        variant="secondary"
        icon="trash-outline"
        label="Record loss"
        onPress={() => navigate('RecordLoss')}
        style={styles.action}
      />
      <Button
        icon={mainAction.icon}
        label={mainAction.title}
        onPress={mainAction.onPress}
        style={styles.action}
      />
    </>
  );
  const cards = (
    <>
      <LossCasesCard />
      {hasReceivedStock && panels.map((panel) => <PanelCard key={panel.title} panel={panel} />)}
    </>
  );

  return (
    <Page
      title="Dashboard"
      subtitle={dotted(outlook.ledger.company.name, dateText(outlook.today, 'weekday'))}
      scroll={!inColumns}
      actions={
        <>
          <IconButton
            icon="notifications-outline"
            label={unread > 0 ? `Alerts, ${unread} new` : 'Alerts'}
            count={unread}
            onPress={() => navigate('Alerts')}
          />
          {wide && actions}
        </>
      }
    >
      {!inColumns && <FirstRunCard />}
      {!wide && <Inline>{actions}</Inline>}
      <CountTiles outlook={outlook} />
      {inColumns ? (
        <View style={styles.columns}>
          <ScrollView style={styles.column} contentContainerStyle={styles.cards}>
            <FirstRunCard />
            {cards}
          </ScrollView>
          <ActivityCard scroll />
        </View>
      ) : (
        <>
          {cards}
          <ActivityCard scroll={false} />
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  columns: { flex: 1, flexDirection: 'row', gap: space.md },
  column: { borderRadius: radii.card, flex: 1 },
  cards: { gap: space.md },
});
