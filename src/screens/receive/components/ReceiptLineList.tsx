import { capitalised, drugLabel } from '@vialtrail/core/words/phrases';
import { formatDrugQty } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { askToConfirm, Card, IconButton, Row } from '../../../components/shared';
import { getLotText } from '../../picking/pickWords';
import { getTotalQty, type ReceiptLine } from '../receiptFields';

interface Props {
  lines: ReceiptLine[];
  onEdit: (line: ReceiptLine) => void;
  onRemove: (line: ReceiptLine) => void;
}

/** Newest first, so that the line just added is visible under the scanner. */
export function ReceiptLineList({ lines, onEdit, onRemove }: Props): ReactElement {
  const confirmRemoval = async (line: ReceiptLine): Promise<void> => {
    const isConfirmed = await askToConfirm({
      title: 'Remove it from this receipt?',
      message: `${drugLabel(line.drug)}, lot ${line.lot.lotNo}`,
      confirmLabel: 'Remove',
      danger: true,
    });
    if (isConfirmed) onRemove(line);
  };

  return (
    <Card flush heading="On this receipt" aside="Tap to edit">
      {[...lines].reverse().map((line) => (
        <Row
          key={line.key}
          title={formatDrugQty(getTotalQty(line.packing), line.drug)}
          subtitle={capitalised(getLotText(line.lot))}
          onPress={() => onEdit(line)}
          trailing={
            <IconButton
              variant="quiet"
              icon="trash-outline"
              label={`Remove lot ${line.lot.lotNo}`}
              onPress={() => confirmRemoval(line)}
            />
          }
        />
      ))}
    </Card>
  );
}
