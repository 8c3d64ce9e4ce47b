import { useNavigation } from '@react-navigation/native';
import { rangeText } from '@vialtrail/core/records/ranges';
import { REVIEW_CAUTION } from '@vialtrail/core/review/words';
import type { ReactElement } from 'react';

import { Button, Page, showToast, SplitView } from '../../components/shared';
import { useCsvExport, usePdfExport } from '../../hooks/reports/useReportExport';

import { PeopleList } from './components/PeopleList';
import { PersonPane } from './components/PersonPane';
import { useReviewView } from './hooks/useReviewView';

const SHOW_FAILURE = { onError: ({ message }: Error) => showToast(message, 'red') };

export function DiversionReviewScreen(): ReactElement {
  const { goBack } = useNavigation();
  const view = useReviewView();
  const csv = useCsvExport();
  const pdf = usePdfExport();
  const { range, search, people, selected, select } = view;
  const isEmpty = !search && people.rows.length === 0;
  const request = { path: '/reports/diversion', params: { ...range } };
  const fileName = `diversion-review-${range.from}-to-${range.to}`;

  return (
    <Page
      title="Diversion review"
      subtitle={rangeText(range)}
      onBack={goBack}
      actions={
        <>
          <Button
            compactOnPhone
            variant="secondary"
            icon="grid-outline"
            label="Export CSV"
            disabled={isEmpty}
            busy={csv.isPending}
            onPress={() => csv.mutate({ ...request, fileName }, SHOW_FAILURE)}
          />
          <Button
            compactOnPhone
            icon="share-outline"
            label="Export PDF"
            disabled={isEmpty}
            busy={pdf.isPending}
            onPress={() => pdf.mutate(request, SHOW_FAILURE)}
          />
        </>
      }
    >
      <SplitView
        list={<PeopleList {...view} />}
        detail={selected && <PersonPane key={selected.id} person={selected} range={range} />}
        placeholder={{
          icon: 'people-outline',
          title: 'How to read this review',
          message: REVIEW_CAUTION,
        }}
        backLabel="Everyone"
        onBack={() => select()}
      />
    </Page>
  );
}
