import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@vialtrail/core/limits';
import { numberText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { chooseDocument } from '../../components/capture/chooseDocument';
import {
  Card,
  EmptyState,
  LoadFailure,
  Notice,
  Page,
  Row,
  Skeleton,
} from '../../components/shared';
import { useFillPreview } from '../../hooks/doses/useFillImport';
import { useSyncStatus } from '../../hooks/ledger/useSyncStatus';

import { DateQuestionCard } from './components/DateQuestionCard';
import { FillsToImport } from './components/FillsToImport';

export function FillImportScreen(): ReactElement {
  const navigation = useNavigation();
  const { online } = useSyncStatus();
  const preview = useFillPreview();
  const { variables: file, data, error } = preview;
  const isRetryable = error !== null && (error.unreachable || error.status >= 500);
  const choose = (): Promise<void> => chooseDocument(preview.mutate);

  if (file && (preview.isPending || isRetryable)) {
    return (
      <Page scroll narrow title="Import fills" subtitle={file.name} onBack={preview.reset}>
        <Card flush>
          {error ? (
            <LoadFailure error={error} onRetry={() => preview.mutate(file)} />
          ) : (
            <Skeleton />
          )}
        </Card>
      </Page>
    );
  }
  if (file && data?.dateQuestion) {
    return (
      <Page scroll narrow title="Import fills" subtitle={file.name} onBack={preview.reset}>
        <DateQuestionCard
          question={data.dateQuestion}
          onAnswer={(dateOrder) => preview.mutate({ ...file, dateOrder })}
        />
      </Page>
    );
  }
  if (file && data) {
    return (
      <FillsToImport file={file} preview={data} onReread={preview.mutate} onChooseAgain={choose} />
    );
  }
  return (
    <Page
      scroll
      narrow
      title="Import fills"
      subtitle="From the dispensing system’s CSV file"
      onBack={navigation.goBack}
    >
      {!online && (
        <Notice
          tone="amber"
          message="Importing needs the server. Dispense still works without a connection."
        />
      )}
      <Notice tone="red" title={file?.name} message={error?.message} />
      <Card>
        <EmptyState
          icon="document-attach-outline"
          title="Bring the balances up to date"
          message={`Up to ${numberText(LIMITS.importRows)} fills under one signature. You see every row first, and no fill is deducted twice.`}
          action={{
            variant: 'primary',
            label: 'Choose a CSV file',
            onPress: choose,
          }}
        />
      </Card>
      <Card flush heading="Columns" aside="In any order">
        <Row title="Date, Rx number and fill number" subtitle="The first fill is number 0" />
        <Row title="NDC" subtitle="With or without its hyphens and leading zeros" />
        <Row title="Quantity" subtitle="In whole tablets, patches or mL" />
        <Row title="Anything else" subtitle="Such as a patient’s name" meta="Not kept" />
      </Card>
    </Page>
  );
}
