import { useNavigation } from '@react-navigation/native';
import type { LineError } from '@vialtrail/core/contract/imports';
import type { CredentialedStaff } from '@vialtrail/core/contract/staff';
import { dotted } from '@vialtrail/core/words/phrases';
import { countText, numberText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLeaveQuestion } from '../../../components/directory/useLeaveQuestion';
import {
  askToConfirm,
  Button,
  Card,
  ListCard,
  Notice,
  Page,
  Row,
} from '../../../components/shared';
import type { StaffImportRun } from '../../../hooks/staff/useStaffImport';
import { palette, radii, space } from '../../../theme/theme';

import { LineErrorRow } from './LineErrorRow';
import { PrintButton } from './PrintButton';

// Fifty pages: a tablet lays out the whole job in memory before it prints.
const PEOPLE_PER_JOB = 200;

const askToLeave = (): Promise<boolean> =>
  askToConfirm({
    title: 'Have you printed the passwords?',
    message: 'They are not shown again. After this, each one can only be reset.',
    confirmLabel: 'Leave',
    cancelLabel: 'Stay',
  });

interface Props {
  fileName: string;
  run: StaffImportRun;
  total: number;
  /** The rows that the preview refused. */
  skipped: LineError[];
}

export function ImportOutcome({ fileName, run, total, skipped }: Props): ReactElement {
  const navigation = useNavigation();
  const { status, created, sent, failure } = run;
  const errors = [...skipped, ...run.errors];
  const running = status === 'pending';
  useLeaveQuestion(running || created.length > 0, askToLeave);

  return (
    <Page
      narrow
      title="Import staff"
      subtitle={fileName}
      onBack={navigation.goBack}
      actions={
        status === 'success' && (
          <Button variant="secondary" label="Done" onPress={navigation.goBack} />
        )
      }
      footer={!running && created.length > 0 && <PrintJobs people={created} />}
    >
      {running && (
        <Card heading="Creating accounts" aside={`${numberText(sent)} of ${numberText(total)}`}>
          <View
            accessible
            role="progressbar"
            aria-label="Creating accounts"
            aria-valuemin={0}
            aria-valuemax={total}
            aria-valuenow={sent}
            style={styles.track}
          >
            <View style={[styles.track, styles.done, { width: `${(100 * sent) / total}%` }]} />
          </View>
        </Card>
      )}
      <Notice
        tone="red"
        title={`Stopped after ${numberText(sent)} of ${numberText(total)}`}
        message={failure?.message}
      >
        <Button variant="secondary" label="Resume" onPress={run.run} />
      </Notice>
      {status === 'success' && (
        <Notice
          tone="green"
          title={dotted(
            `${countText(created.length, 'account')} created`,
            errors.length > 0 && countText(errors.length, 'row with an error', 'rows with errors'),
          )}
          message="The temporary passwords are shown only this once. Print them before you leave."
        />
      )}
      <ListCard
        rows={[...errors, ...created]}
        loading={running}
        keyOf={(row) => ('id' in row ? row.id : String(row.line))}
        renderRow={(row) =>
          'id' in row ? (
            <Row
              icon="checkmark"
              tone="green"
              title={row.name}
              subtitle={`User ID: ${row.userId}\nPassword: ${row.temporaryPassword}`}
            />
          ) : (
            <LineErrorRow error={row} />
          )
        }
        empty={{ title: 'No accounts yet' }}
      />
    </Page>
  );
}

function PrintJobs({ people }: { people: CredentialedStaff[] }): ReactElement {
  if (people.length <= PEOPLE_PER_JOB) {
    return <PrintButton label="Print badges and passwords" people={people} />;
  }
  return (
    <ScrollView horizontal contentContainerStyle={styles.jobs}>
      {Array.from({ length: Math.ceil(people.length / PEOPLE_PER_JOB) }, (_, index) => {
        const from = index * PEOPLE_PER_JOB;
        const job = people.slice(from, from + PEOPLE_PER_JOB);
        const label = `Print ${numberText(from + 1)}–${numberText(from + job.length)}`;
        return <PrintButton key={from} label={label} people={job} />;
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: palette.line, borderRadius: radii.round, height: space.sm },
  done: { backgroundColor: palette.accent },
  jobs: { gap: space.sm },
});
