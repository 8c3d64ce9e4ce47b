import type { FillPreview, PreviewedFill } from '@vialtrail/core/contract/fills';
import { dateText } from '@vialtrail/core/words/dates';
import { fillName } from '@vialtrail/core/words/fills';
import { dotted, drugLabel } from '@vialtrail/core/words/phrases';
import { countText, numberText, quantityText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { toggled } from '../../../components/directory/toggled';
import {
  Chip,
  Inline,
  ListCard,
  Notice,
  Row,
  type RowProps,
  Select,
  Text,
} from '../../../components/shared';
import type { FillFile } from '../../../hooks/doses/useFillImport';
import { useHolderChoices } from '../../../hooks/ledger/useHolderChoices';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { space } from '../../../theme/theme';

import { FillErrorRow } from './FillErrorRow';

const NODES: Record<PreviewedFill['standing'], Pick<RowProps, 'icon' | 'tone'>> = {
  new: { icon: 'receipt', tone: 'green' },
  counted: { icon: 'eye', tone: 'amber' },
  repeated: { icon: 'checkmark-done', tone: 'neutral' },
};
const ANYWHERE = { value: undefined, label: 'Wherever the drug is kept' };

interface Props {
  file: FillFile;
  preview: FillPreview;
  /** The lines to deduct although the stock was counted after them. */
  insisted: number[];
  onInsist: (lines: number[]) => void;
  onReread: (file: FillFile) => void;
  onLink: (ndc: string) => void;
}

export function FillReview({
  file,
  preview,
  insisted,
  onInsist,
  onReread,
  onLink,
}: Props): ReactElement {
  const { drugs } = useLedger();
  const { units } = useHolderChoices();
  const { rows, errors } = preview;
  const having = (standing: PreviewedFill['standing']): PreviewedFill[] =>
    rows.filter((row) => row.standing === standing);
  const [fresh, counted, repeated] = [having('new'), having('counted'), having('repeated')];
  const signingHint =
    fresh.length > 0 ? 'Nothing is deducted until you sign.' : 'There is nothing to deduct.';

  const fillRow = (row: PreviewedFill): ReactElement => {
    const { line, standing, reason } = row;
    const drug = drugs.get(row.drugId);
    const isInsisted = insisted.includes(line);
    return (
      <Row
        {...NODES[standing]}
        title={fillName(row)}
        subtitle={dotted(drug && drugLabel(drug), dateText(row.fillDate))}
        value={quantityText(row.qty, drug?.form ?? 'unit')}
      >
        {reason ? (
          <Text variant="caption" tone={NODES[standing].tone}>
            {reason}
          </Text>
        ) : null}
        {standing === 'counted' && (
          <Inline style={styles.choice}>
            <Chip
              label="Deduct anyway"
              selected={isInsisted}
              onPress={() => onInsist(toggled(insisted, line, !isInsisted))}
            />
          </Inline>
        )}
      </Row>
    );
  };

  return (
    <>
      <Notice
        tone={errors.length + counted.length > 0 ? 'amber' : 'green'}
        title={dotted(
          fresh.length > 0 ? countText(fresh.length, 'new fill') : 'No new fills',
          repeated.length > 0 && `${numberText(repeated.length)} already recorded`,
          counted.length > 0 && `${numberText(counted.length)} from before a count`,
          errors.length > 0 && countText(errors.length, 'row with an error', 'rows with errors'),
        )}
        message={
          counted.length > 0
            ? 'A count already allows for the fills before it, so they are left out unless you say otherwise.'
            : signingHint
        }
      />
      <ListCard
        header={
          units.length > 1 ? (
            <Select<string | undefined>
              label="Take stock from"
              options={[ANYWHERE, ...units]}
              value={file.unitId}
              onChange={(unitId) => onReread({ ...file, unitId })}
              style={styles.source}
            />
          ) : undefined
        }
        rows={[...errors, ...counted, ...fresh, ...repeated]}
        keyOf={({ line }) => String(line)}
        renderRow={(row) =>
          'message' in row ? <FillErrorRow error={row} onLink={onLink} /> : fillRow(row)
        }
        empty={{ title: 'This file lists no fills', message: 'Choose another.' }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  source: { padding: space.inset, paddingBottom: space.sm },
  choice: { marginTop: space.xs },
});
