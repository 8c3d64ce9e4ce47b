import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { Page, SplitView } from '../../components/shared';
import type { ReportsRoutes } from '../../navigation/routes';

import { LossCaseList } from './components/LossCaseList';
import { LossCasePane } from './components/LossCasePane';

export function LossCasesScreen({
  navigation,
  route,
}: NativeStackScreenProps<ReportsRoutes, 'LossCases'>): ReactElement {
  const selectedId = route.params?.caseId;
  const select = (caseId?: string): void => navigation.setParams({ caseId });

  return (
    <Page
      title="Loss cases"
      subtitle="What the DEA must be told, and by when"
      onBack={navigation.goBack}
    >
      <SplitView
        list={<LossCaseList selectedId={selectedId} onSelect={select} />}
        detail={selectedId ? <LossCasePane key={selectedId} caseId={selectedId} /> : null}
        placeholder={{
          icon: 'timer-outline',
          title: 'When to tell the DEA',
          message:
            'A theft or significant loss needs written notice within one business day, and Form 106 within 45 days.',
        }}
        backLabel="All cases"
        onBack={() => select()}
      />
    </Page>
  );
}
