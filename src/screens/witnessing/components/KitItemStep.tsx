import { byEarliestExpiry } from '@vialtrail/core/stock/picking';
import { isRecalled } from '@vialtrail/core/stock/recalls';
import { capitalised } from '@vialtrail/core/words/phrases';
import { type ReactElement, useState } from 'react';

import { type Scan, Scanner } from '../../../components/capture/Scanner';
import { sortedBy } from '../../../components/directory/sortedBy';
import { Button, Card, Row, useIsWide } from '../../../components/shared';
import { itemWords } from '../../../components/stock/itemWords';
import { RECALLED_PILL } from '../../../components/stock/pills';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { getLotText } from '../../picking/pickWords';
import { asSeal, type Stock } from '../logic/stock';

import { StepPane } from './StepPane';

interface Props {
  kit: Stock;
  obstacleOf: (itemId: string) => string | null;
  onChoose: (itemId: string) => void;
  /** Omitted when the route names the kit. */
  onScanAgain?: () => void;
}

/** Chooses one item of a kit, from a list or by its label. */
export function KitItemStep({ kit, obstacleOf, onChoose, onScanAgain }: Props): ReactElement {
  const ledger = useLedger();
  // On a phone the label gets its own line, so that it does not wrap at a hyphen.
  const separator = useIsWide() ? ' · ' : '\n';
  const [error, setError] = useState<string | null>(null);
  const items = sortedBy(
    [...kit.items].sort(byEarliestExpiry),
    (item) => itemWords(item, ledger).title,
  );
  const hasRepeatedDrug = new Set(items.map(({ drugId }) => drugId)).size < items.length;

  const chooseByLabel = (scan: Scan): void => {
    const { code } = asSeal(scan);
    const item = ledger.itemBySeal(code);
    if (item?.kitId !== kit.id) return setError(`Nothing in ${kit.name} has the label ${code}`);
    const obstacle = obstacleOf(item.id);
    if (obstacle) setError(obstacle);
    else onChoose(item.id);
  };

  return (
    <StepPane
      title="Which item?"
      hint={`${hasRepeatedDrug ? 'Scan or choose' : 'Choose'} one from ${kit.name}.`}
      secondary={
        onScanAgain && (
          <Button variant="secondary" icon="scan" label="Scan another seal" onPress={onScanAgain} />
        )
      }
    >
      {hasRepeatedDrug && (
        <Scanner compact label="Label number" error={error} onScan={chooseByLabel} />
      )}
      <Card flush>
        {items.map((item) => (
          <Row
            key={item.id}
            title={
              itemWords(item, ledger).title + (hasRepeatedDrug ? separator + item.bagSeal : '')
            }
            subtitle={obstacleOf(item.id) ?? capitalised(getLotText(item))}
            pill={isRecalled(item, ledger.drugs) ? RECALLED_PILL : undefined}
            chevron
            disabled={obstacleOf(item.id) !== null}
            onPress={() => onChoose(item.id)}
          />
        ))}
      </Card>
    </StepPane>
  );
}
