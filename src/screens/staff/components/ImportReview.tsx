import { useNavigation } from '@react-navigation/native';
import type { StaffImportRow, StaffPreview } from '@vialtrail/core/contract/staffImport';
import { ROLE_LABELS } from '@vialtrail/core/words/labels';
import { dotted } from '@vialtrail/core/words/phrases';
import { countText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';

import { toggled } from '../../../components/directory/toggled';
import { Button, Chip, ListCard, Notice, Page, Row } from '../../../components/shared';
import { useStaffImport } from '../../../hooks/staff/useStaffImport';

import { ImportOutcome } from './ImportOutcome';
import { LineErrorRow } from './LineErrorRow';

interface Props {
  fileName: string;
  preview: StaffPreview;
  onChooseAgain: () => void;
}

export function ImportReview({ fileName, preview, onChooseAgain }: Props): ReactElement {
  const navigation = useNavigation();
  const { rows, errors } = preview;
  // Two people can share a name, so the admin may add a row that seems to exist.
  const [namesakeLines, setNamesakeLines] = useState<number[]>([]);
  const chosen = rows.filter((row) => !row.exists || namesakeLines.includes(row.line));
  const existing = rows.filter((row) => row.exists);
  const run = useStaffImport(chosen);

  if (run.status !== 'idle') {
    return <ImportOutcome fileName={fileName} run={run} total={chosen.length} skipped={errors} />;
  }

  const personRow = ({ name, role, unit, userId, line, exists }: StaffImportRow): ReactElement => (
    <Row
      icon={exists ? 'people' : 'person-add'}
      tone={exists ? 'amber' : 'green'}
      title={name}
      subtitle={dotted(exists && 'Already on the staff', ROLE_LABELS[role], unit, userId)}
      trailing={
        exists && (
          <Chip
            label="Add anyway"
            selected={namesakeLines.includes(line)}
            onPress={() => setNamesakeLines((lines) => toggled(lines, line, !lines.includes(line)))}
          />
        )
      }
    />
  );

  return (
    <Page
      narrow
      title="Import staff"
      subtitle={fileName}
      onBack={navigation.goBack}
      footer={
        <>
          <Button variant="secondary" label="Another file" onPress={onChooseAgain} />
          <Button
            label={`Create ${countText(chosen.length, 'account')}`}
            disabled={chosen.length === 0}
            onPress={run.run}
          />
        </>
      }
    >
      <Notice
        tone={errors.length + existing.length > 0 ? 'amber' : 'green'}
        title={dotted(
          countText(rows.length - existing.length, 'new person', 'new people'),
          existing.length > 0 && `${countText(existing.length, 'name')} already on the staff`,
          errors.length > 0 && countText(errors.length, 'row with an error', 'rows with errors'),
        )}
        message="Nothing has been created yet."
      />
      <ListCard
        rows={[...errors, ...existing, ...rows.filter((row) => !row.exists)]}
        keyOf={(row) => String(row.line)}
        renderRow={(row) => ('message' in row ? <LineErrorRow error={row} /> : personRow(row))}
        empty={{
          title: 'This file lists nobody',
          message: 'Add a row for each person under the headings.',
        }}
      />
    </Page>
  );
}
