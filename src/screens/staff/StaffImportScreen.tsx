import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@vialtrail/core/limits';
import { numberText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { chooseDocument } from '../../components/capture/chooseDocument';
import { Card, EmptyState, Notice, Page, Row } from '../../components/shared';
import { useStaffPreview } from '../../hooks/staff/useStaffImport';

import { ImportReview } from './components/ImportReview';

export function StaffImportScreen(): ReactElement {
  const navigation = useNavigation();
  const preview = useStaffPreview();

  const choose = (): Promise<void> => chooseDocument(preview.mutate);

  if (preview.isSuccess) {
    return (
      <ImportReview
        fileName={preview.variables.name}
        preview={preview.data}
        onChooseAgain={choose}
      />
    );
  }
  return (
    <Page
      scroll
      narrow
      title="Import staff"
      subtitle="From a spreadsheet saved as CSV"
      onBack={navigation.goBack}
    >
      <Notice tone="red" title={preview.variables?.name} message={preview.error?.message} />
      <Card>
        <EmptyState
          icon="document-text-outline"
          title="Add everyone in one step"
          message={`Up to ${numberText(LIMITS.importRows)} people. You see every row before anything is created.`}
          action={{
            variant: 'primary',
            label: 'Choose a CSV file',
            busy: preview.isPending,
            onPress: choose,
          }}
        />
      </Card>
      <Card flush heading="Column headings" aside="In any order">
        <Row title="Name" subtitle="As it should read on custody records" />
        <Row title="Role" subtitle="“Field staff” or “Administrator”" />
        <Row title="Unit" subtitle="A unit that you have already added, or empty for none" />
        <Row title="User ID" subtitle="Made for you where it is missing" meta="Optional" />
      </Card>
    </Page>
  );
}
