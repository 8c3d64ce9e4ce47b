import { useNavigation } from '@react-navigation/native';
import { byEarliestExpiry } from '@vialtrail/core/stock/picking';
import { isRecalled } from '@vialtrail/core/stock/recalls';
import { dotted } from '@vialtrail/core/words/phrases';
import { type ReactElement, useState } from 'react';

import { type Scan, Scanner } from '../../../components/capture/Scanner';
import { sortedBy } from '../../../components/directory/sortedBy';
import { Button, Card, type Choice, ChoiceSheet, Row } from '../../../components/shared';
import { RECALLED_PILL } from '../../../components/stock/pills';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { shelfWords } from '../../picking/pickWords';
import type { Flow } from '../hooks/useFlow';
import { asSeal, type Stock, stockById, whereabouts } from '../logic/stock';

import { StepPane } from './StepPane';

interface Props {
  flow: Flow;
  /** A kit from which one item is still to be chosen. */
  openKit: Stock | null;
  listsKits: boolean;
  listsPacked: boolean;
  obstacleOf: (id: string) => string | null;
  onChoose: (id: string, scan?: Scan) => void;
}

export function StockStep({
  flow,
  openKit,
  listsKits,
  listsPacked,
  obstacleOf,
  onChoose,
}: Props): ReactElement {
  const ledger = useLedger();
  const { navigate } = useNavigation();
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

  if (openKit) {
    const contents = [...openKit.items]
      .sort(byEarliestExpiry)
      .flatMap(({ id }) => stockById(ledger, id) ?? []);
    return (
      <StepPane title="Which item?" hint={`Choose one from ${openKit.name}.`}>
        <Card flush>
          {sortedBy(contents, ({ name }) => name).map((stock) => (
            <Row
              key={stock.id}
              title={stock.name}
              subtitle={obstacleOf(stock.id) ?? shelfWords(stock.items[0])}
              pill={hasRecall(stock) ? RECALLED_PILL : undefined}
              chevron
              disabled={obstacleOf(stock.id) !== null}
              onPress={() => onChoose(stock.id)}
            />
          ))}
        </Card>
      </StepPane>
    );
  }

  return (
    <StepPane
      title="Scan the seal"
      hint={`The seal or label on the ${capabilities.includes('kits') ? `bag or ${words.kit}` : 'stock'} says what it is and who holds it.`}
      secondary={
        <Button
          variant="secondary"
          icon="list"
          label="Choose from a list"
          onPress={() => setListing(true)}
        />
      }
    >
      <Scanner label="Seal number" error={problem} onScan={read} />
      {listing && (
        <ChoiceSheet
          title="Choose the stock"
          options={[
            ...choicesAmong(listsKits ? [...ledger.kits.values()] : []),
            ...choicesAmong(
              [...ledger.items.values()].filter((item) => listsPacked || !item.kitId),
            ),
          ]}
          emptyMessage="No stock on hand can be used for this. Receive some first."
          action={
            ledger.items.size === 0
              ? { label: 'Receive stock', icon: 'add', onPress: () => navigate('Receive') }
              : undefined
          }
          onChange={(id) => onChoose(id)}
          onClose={() => setListing(false)}
        />
      )}
    </StepPane>
  );
}
