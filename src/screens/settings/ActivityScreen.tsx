import { useNavigation } from '@react-navigation/native';
import type { Activity } from '@vialtrail/core/contract/activity';
import { whenText } from '@vialtrail/core/words/dates';
import { capitalised, dotted } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';

import { ListCard, Page, Row, type RowProps, Text } from '../../components/shared';
import { useActivity } from '../../hooks/company/useCompany';
import { useLedger } from '../../hooks/ledger/useLedger';
import { useNow } from '../../hooks/useNow';

const NODES: Record<Activity['topic'], Pick<RowProps, 'icon' | 'tone'>> = {
  staff: { icon: 'person', tone: 'blue' },
  access: { icon: 'key', tone: 'amber' },
  company: { icon: 'briefcase' },
  unit: { icon: 'business' },
  vendor: { icon: 'storefront' },
  drug: { icon: 'flask', tone: 'green' },
  stock: { icon: 'cube', tone: 'green' },
  records: { icon: 'document-text', tone: 'neutral' },
};

export function ActivityScreen(): ReactElement {
  const navigation = useNavigation();
  const { timeZone } = useLedger().company;
  const now = useNow();
  const activity = useActivity();

  // A row from a 0.1.0 cache has `summary` but none of its parts.
  const renderActivity = ({
    topic,
    summary,
    actorName,
    action = summary,
    detail,
    at,
  }: Activity): ReactElement => (
    <Row {...NODES[topic]} title={capitalised(action)}>
      {detail ? <Text>{capitalised(detail)}</Text> : null}
      <Text variant="caption">{dotted(actorName, whenText(at, timeZone, now))}</Text>
    </Row>
  );

  return (
    <Page
      narrow
      title="Activity log"
      subtitle="Who changed what, and when"
      onBack={navigation.goBack}
    >
      <ListCard
        rows={activity.rows}
        loading={activity.isLoading}
        loadingMore={activity.isLoadingMore}
        error={activity.error}
        onRetry={activity.refetch}
        onEndReached={activity.loadMore}
        keyOf={({ id }) => String(id)}
        renderRow={renderActivity}
        empty={{
          icon: 'time-outline',
          title: 'No changes yet',
          message: 'Each change made under Settings is listed here.',
        }}
      />
    </Page>
  );
}
