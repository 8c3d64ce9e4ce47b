import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RangePicker, useRange } from '../../../components/reports/RangePicker';
import { ReportView } from '../../../components/reports/ReportView';
import { Inline, Stack, useIsWide } from '../../../components/shared';
import {
  ACTIVITY,
  DAILY_REPORTS,
  FEDERAL_RECORDS,
  INVENTORIES,
  type ReportListing,
} from '../catalogue';
import type { OpenReport } from '../hooks/useOpenReport';
import type { ReportChoices } from '../hooks/useReportChoices';

import { DailyReportList } from './DailyReportList';
import { InventoryList } from './InventoryList';
import {
  DrugFilter,
  LocationFilter,
  PersonFilter,
  RegistrantNotice,
  ScheduleFilter,
} from './ReportFilters';

interface Props extends OpenReport {
  listing: ReportListing;
  choices: ReportChoices;
}

export function ReportPane({ listing, stored, open, choices }: Props): ReactElement {
  const { title, path } = listing;
  const { schedule, location, drugId, staffId, change } = choices;
  const range = useRange(choices.range);
  const isWide = useIsWide();
  // On a phone the split view has its own way back.
  const onBack = isWide ? () => open(listing) : undefined;
  const rangePicker = (
    <RangePicker value={choices.range} onChange={(next) => change({ range: next })} />
  );

  if (listing === DAILY_REPORTS) {
    if (!stored) return <DailyReportList onOpen={(date) => open(listing, { date })} />;
    return <ReportView title="Daily report" request={{ path, params: stored }} onBack={onBack} />;
  }

  if (listing === INVENTORIES) {
    if (!stored)
      return (
        <InventoryList choices={choices} onOpen={(inventoryId) => open(listing, { inventoryId })} />
      );
    return (
      <ReportView
        title="Inventory"
        request={{ path, params: { ...stored, schedule } }}
        onBack={onBack}
      >
        <ScheduleFilter {...choices} />
      </ReportView>
    );
  }

  if (FEDERAL_RECORDS.includes(listing)) {
    return (
      <ReportView
        title={title}
        request={{ path, params: { ...range, schedule, location, drugId } }}
      >
        {rangePicker}
        <Inline>
          <ScheduleFilter {...choices} />
          <DrugFilter {...choices} />
          <LocationFilter {...choices} />
        </Inline>
        <RegistrantNotice {...choices} />
      </ReportView>
    );
  }

  const isActivity = listing === ACTIVITY;
  return (
    <ReportView
      title={title}
      request={{ path, params: { ...range, staffId: isActivity ? staffId : undefined } }}
      onOpenPerson={(id) => {
        change({ staffId: id });
        open(ACTIVITY);
      }}
    >
      <Stack gap="gap" style={isWide && styles.filterRow}>
        {rangePicker}
        {isActivity && (
          <Inline style={styles.personFilter}>
            <PersonFilter {...choices} />
          </Inline>
        )}
      </Stack>
    </ReportView>
  );
}

const styles = StyleSheet.create({
  filterRow: { flexDirection: 'row', flexWrap: 'wrap' },
  personFilter: { maxWidth: '100%' },
});
