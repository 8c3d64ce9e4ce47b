import { useNavigation } from '@react-navigation/native';
import type { ListedNotification } from '@vialtrail/core/contract/live';
import type { NotificationKind } from '@vialtrail/core/vocabulary';
import { whenText } from '@vialtrail/core/words/dates';
import { capitalised } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';

import {
  Inline,
  ListCard,
  Page,
  Pill,
  type PillProps,
  Row,
  type RowProps,
  Text,
  useIsWide,
} from '../../components/shared';
import { useAlerts, useReadAlerts } from '../../hooks/alerts/useAlerts';
import { useOpenSubject } from '../../hooks/alerts/useOpenSubject';
import { useLedger } from '../../hooks/ledger/useLedger';
import { useNow } from '../../hooks/useNow';

const NEW_PILL: PillProps = { label: 'New', tone: 'accent' };

const LOOKS: Record<NotificationKind, Pick<RowProps, 'icon' | 'tone'>> = {
  discrepancy: { icon: 'alert', tone: 'red' },
  daily_report: { icon: 'bar-chart', tone: 'blue' },
  expiry: { icon: 'hourglass', tone: 'amber' },
  seal_mismatch: { icon: 'lock-open', tone: 'red' },
  count_abandoned: { icon: 'calculator', tone: 'amber' },
  transit_overdue: { icon: 'swap-horizontal', tone: 'amber' },
  waste_overdue: { icon: 'flask', tone: 'amber' },
  hospital_restock: { icon: 'business', tone: 'blue' },
  loss_case: { icon: 'document-text', tone: 'red' },
};

export function AlertsScreen(): ReactElement {
  const navigation = useNavigation();
  const { company } = useLedger();
  const now = useNow();
  const alerts = useAlerts();
  const isNew = useReadAlerts(alerts.rows);
  const openSubject = useOpenSubject();
  const wide = useIsWide();

  const renderAlert = (alert: ListedNotification): ReactElement => {
    const time = capitalised(whenText(alert.createdAt, company.timeZone, now));
    const pill = isNew(alert) ? NEW_PILL : undefined;
    return (
      <Row
        {...LOOKS[alert.kind]}
        chevron
        title={alert.title}
        subtitle={alert.body}
        meta={wide ? time : undefined}
        pill={wide ? pill : undefined}
        onPress={() => openSubject(alert.subject)}
      >
        {!wide && (
          <Inline>
            <Text variant="caption">{time}</Text>
            {pill && <Pill {...pill} />}
          </Inline>
        )}
      </Row>
    );
  };

  return (
    <Page narrow title="Alerts" subtitle="Sent to every administrator" onBack={navigation.goBack}>
      <ListCard
        rows={alerts.rows}
        loading={alerts.isLoading}
        keyOf={(alert) => alert.id}
        renderRow={renderAlert}
        empty={{
          icon: 'notifications-outline',
          title: 'No alerts yet',
          message: 'Discrepancies, expiring stock and the daily report will appear here.',
        }}
        error={alerts.error}
        onRetry={alerts.refetch}
        onEndReached={alerts.loadMore}
        loadingMore={alerts.isLoadingMore}
      />
    </Page>
  );
}
