import { isRecalled } from '@vialtrail/core/stock/recalls';
import { dotted } from '@vialtrail/core/words/phrases';
import { type ReactElement, useState } from 'react';

import { type Scan, Scanner } from '../../../components/capture/Scanner';
import { Button, type Choice, ChoiceSheet } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import type { Flow } from '../hooks/useFlow';
import { asSeal, type Stock, stockById, whereabouts } from '../logic/stock';

import { NoStockNotice } from './NoStockNotice';
import { StepPane } from './StepPane';

interface Props {
  flow: Flow;
  listsKits: boolean;
  listsLoose: boolean;
  listsPacked: boolean;
  obstacleOf: (id: string) => string | null;
  onChoose: (id: string, scan?: Scan) => void;
}

export function StockStep({
  flow,
  listsKits,
  listsLoose,
  listsPacked,
  obstacleOf,
  onChoose,
}: Props): ReactElement {
  const ledger = useLedger();
  const [problem, setProblem] = useState<string | null>(null);
  const [listing, setListing] = useState(false);
  const { capabilities, words } = ledger.company.policy;

  const hasRecall = ({ items }: Stock): boolean =>
    items.some((item) => isRecalled(item, ledger.drugs));
  const choicesAmong = (rows: { id: string }[]): Choice<string>[] =>
    rows
      .flatMap(({ id }) => (obstacleOf(id) ? [] : (stockById(ledger, id) ?? [])))
      .map((stock) => ({
        value: stock.id,
        label: stock.name,
        detail: dotted(hasRecall(stock) && 'Recalled stock', whereabouts(ledger, stock)),
      }))
      .sort((a, b) => ((a.label === b.label ? a.detail < b.detail : a.label < b.label) ? -1 : 1));

  const read = (raw: Scan): void => {
    const scan = asSeal(raw);
    if (ledger.staffByBadge(scan.code)) return setProblem('That is a badge. Scan the seal first.');
    const found = ledger.itemBySeal(scan.code) ?? ledger.kitBySeal(scan.code);
    const obstacle = found
      ? obstacleOf(found.id)
      : `No stock on hand has the seal ${scan.code}. Scan again, or choose the stock from a list.`;
    setProblem(obstacle);
    flow.update(() => ({ straySeal: found ? null : scan }));
    if (found && !obstacle) onChoose(found.id, scan);
  };

  return (
    <StepPane
      title="Scan the seal"
      hint={`Use the seal or label on the ${capabilities.includes('kits') ? `bag or ${words.kit}` : 'stock'}.`}
      secondary={
        <Button
          variant="secondary"
          icon="list"
          label="Choose from a list"
          onPress={() => setListing(true)}
        />
      }
    >
      <NoStockNotice expectsKit={!listsLoose} />
      <Scanner label="Seal number" error={problem} onScan={read} />
      {listing && (
        <ChoiceSheet
          title="Choose the stock"
          options={[
            ...choicesAmong(listsKits ? [...ledger.kits.values()] : []),
            ...choicesAmong(
              [...ledger.items.values()].filter((item) => (item.kitId ? listsPacked : listsLoose)),
            ),
          ]}
          emptyMessage="No stock on hand can be used for this."
          onChange={(id) => onChoose(id)}
          onClose={() => setListing(false)}
        />
      )}
    </StepPane>
  );
}
