import type { ReactElement } from 'react';

import { Page, SplitView } from '../../components/shared';

import { ReportMenu } from './components/ReportMenu';
import { ReportPane } from './components/ReportPane';
import { useOpenReport } from './hooks/useOpenReport';
import { useReportChoices } from './hooks/useReportChoices';

export function ReportsHomeScreen(): ReactElement {
  const { listing, stored, open } = useOpenReport();
  const choices = useReportChoices();
  const parent = stored ? listing : undefined;

  return (
    <Page title="Reports" subtitle="Activity, federal records and oversight">
      <SplitView
        slimList
        list={<ReportMenu selected={listing} onSelect={open} />}
        detail={
          listing && (
            <ReportPane
              key={listing.key}
              listing={listing}
              stored={stored}
              open={open}
              choices={choices}
            />
          )
        }
        placeholder={{ title: 'Choose a report' }}
        backLabel={parent?.title ?? 'All reports'}
        onBack={() => open(parent)}
      />
    </Page>
  );
}
