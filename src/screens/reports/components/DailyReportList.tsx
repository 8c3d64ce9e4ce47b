import type { DailyReport } from '@vialtrail/core/contract/reports';
import { dayTotalsText } from '@vialtrail/core/records/dayTotals';
import { clockText, dateText } from '@vialtrail/core/words/dates';
import type { ReactElement } from 'react';

import { ListCard, Row, Text } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useDailyReports } from '../../../hooks/reports/useReport';
import { inSettings, useOpenPlace } from '../../../navigation/places';

import { ListHeader } from './ListHeader';

function needsReview({ lost, discrepancies, lateEntries, selfResolved }: DailyReport): boolean {
  return lost + discrepancies + lateEntries + selfResolved > 0;
}

export function DailyReportList({ onOpen }: { onOpen: (date: string) => void }): ReactElement {
  const reports = useDailyReports();
  const openPlace = useOpenPlace();
  const time = clockText(useLedger().company.reportTime);
  return (
    <ListCard
      header={
        <ListHeader
          title="Daily reports"
          subtitle={<Text variant="caption">Made each day at {time}</Text>}
        />
      }
      rows={reports.rows}
      loading={reports.isLoading}
      keyOf={(report) => report.id}
      renderRow={(report) => (
        <Row
          title={dateText(report.date, 'long')}
          subtitle={dayTotalsText(report)}
          pill={needsReview(report) ? { label: 'To review', tone: 'amber' } : undefined}
          chevron
          onPress={() => onOpen(report.date)}
        />
      )}
      empty={{
        icon: 'calendar-outline',
        title: 'No daily report yet',
        message: `The first one is made at ${time} and covers the day before.`,
        action: {
          label: 'Change the report time',
          onPress: () => openPlace(inSettings({ screen: 'Company' })),
        },
      }}
      error={reports.error}
      onRetry={reports.refetch}
      onEndReached={reports.loadMore}
      loadingMore={reports.isLoadingMore}
    />
  );
}
