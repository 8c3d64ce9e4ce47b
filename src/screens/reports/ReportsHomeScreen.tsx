import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { Button, Page, SplitView, useIsWide } from '../../components/shared';
import type { ReportsRoutes } from '../../navigation/routes';

import { OVERSIGHT } from './catalogue';
import { ReportMenu } from './components/ReportMenu';
import { ReportPane } from './components/ReportPane';
import { ReportSidebar } from './components/ReportSidebar';
import { useOpenReport } from './hooks/useOpenReport';
import { useReportChoices } from './hooks/useReportChoices';

export function ReportsHomeScreen({
  navigation,
}: NativeStackScreenProps<ReportsRoutes, 'ReportsHome'>): ReactElement {
  const wide = useIsWide();
  const { listing, stored, open } = useOpenReport();
  const choices = useReportChoices();
  const parent = stored ? listing : undefined;

  return (
    <Page
      title="Reports"
      subtitle="Activity, federal records and oversight"
      actions={
        wide &&
        OVERSIGHT.map(({ screen, title, icon }) => (
          <Button
            key={screen}
            variant="secondary"
            icon={`${icon}-outline`}
            label={title}
            onPress={() => navigation.navigate(screen)}
          />
        ))
      }
    >
      <SplitView
        slimList
        list={
          wide ? (
            <ReportSidebar selected={listing} onSelect={open} />
          ) : (
            <ReportMenu onSelect={open} />
          )
        }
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
