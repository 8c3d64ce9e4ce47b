import { useNavigation } from '@react-navigation/native';
import { drugMatcher, packKey } from '@vialtrail/core/codes/catalogue';
import { type PackageScan, readPackage } from '@vialtrail/core/codes/scan';
import type { Item } from '@vialtrail/core/contract/stock';
import { groupBy } from '@vialtrail/core/stock/balances';
import { isRecalled, isSameLotNo } from '@vialtrail/core/stock/recalls';
import { midSentence } from '@vialtrail/core/words/phrases';
import { type ReactElement, useState } from 'react';

import { type Scan, Scanner } from '../../../components/capture/Scanner';
import { sortedBy } from '../../../components/directory/sortedBy';
import { Button, type Choice, ChoiceSheet } from '../../../components/shared';
import { itemWords } from '../../../components/stock/itemWords';
import { itemPill } from '../../../components/stock/pills';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useToday } from '../../../hooks/useNow';
import { asSeal, StepPane } from '../../witnessing';
import { shelfOf } from '../shelf';

import { LinkNdcSheet } from './LinkNdcSheet';

interface Props {
  bottles: Item[];
  onChoose: (itemId: string, label?: Scan) => void;
}

const firstOfEachShelf = (bottles: Item[]): Item[] =>
  [...groupBy(bottles, shelfOf).values()].flatMap((shelf) => shelf.slice(0, 1));

/** Finds the bottle to start from: by our label, by the maker's barcode, or by its drug. */
export function BottleStep({ bottles, onChoose }: Props): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const { navigate } = useNavigation();
  const [problem, setProblem] = useState<string | null>(null);
  const [listed, setListed] = useState<Item[] | null>(null);
  const [unlinkedPack, setUnlinkedPack] = useState<(PackageScan & { code: string }) | null>(null);

  // A recalled bottle is selected only by a scan of its own label or lot.
  const proposed = bottles.filter((item) => !isRecalled(item, ledger.drugs));

  const readLabel = (item: Item, scan: Scan): void => {
    if (bottles.includes(item)) return onChoose(item.id, scan);
    const kit = ledger.kits.get(item.kitId ?? '');
    const state = kit
      ? `packed in ${kit.name}`
      : midSentence(itemPill(item, ledger.drugs, today).label);
    setProblem(`That one is ${state}. Scan another, or choose the drug.`);
  };

  const chooseBottle = (pack: PackageScan): void => {
    const isOfDrug = ({ drugId }: Item): boolean => pack.drugIds.includes(drugId);
    const ofLot = bottles.filter(
      (item) => isOfDrug(item) && isSameLotNo(item.lotNo, pack.lot ?? ''),
    );
    const fitting = firstOfEachShelf(ofLot.length > 0 ? ofLot : proposed.filter(isOfDrug));
    if (fitting.length > 1) setListed(fitting);
    else if (fitting[0]) onChoose(fitting[0].id);
    else
      setProblem('None of that drug is fit to dispense. Receive it, or resolve its discrepancy.');
  };

  const readPack = (code: string): void => {
    const pack = readPackage(code, drugMatcher(ledger.drugs.values()));
    if (!pack) setProblem('That code is not on the record. Scan again, or choose the drug.');
    else if (pack.drugIds.length === 0) setUnlinkedPack({ ...pack, code: packKey(code) });
    else chooseBottle(pack);
  };

  const read = (scan: Scan): void => {
    const label = asSeal(scan);
    const item = ledger.itemBySeal(label.code);
    setProblem(null);
    if (item) readLabel(item, label);
    else readPack(scan.code);
  };

  const choiceOf = (item: Item): Choice<string> => ({
    value: item.id,
    label: itemWords(item, ledger).title,
    detail: ledger.units.get(item.unitId)?.name,
  });

  return (
    <StepPane
      title="Scan the bottle"
      hint="Its own label, or the manufacturer’s barcode."
      secondary={
        <Button
          variant="secondary"
          icon="list"
          label="Choose the drug"
          onPress={() => setListed(firstOfEachShelf(proposed))}
        />
      }
    >
      <Scanner label="Label or barcode" error={problem} onScan={read} />
      {listed && (
        <ChoiceSheet
          title="Choose the drug"
          options={sortedBy(listed.map(choiceOf), ({ label }) => label)}
          emptyMessage="Nothing on hand is fit to dispense. Receive some stock first."
          action={
            listed.length === 0
              ? { label: 'Receive stock', icon: 'add', onPress: () => navigate('Receive') }
              : undefined
          }
          onChange={(id) => onChoose(id)}
          onClose={() => setListed(null)}
        />
      )}
      {unlinkedPack && (
        <LinkNdcSheet
          ndc={unlinkedPack.code}
          onLinked={(drugId) => chooseBottle({ ...unlinkedPack, drugIds: [drugId] })}
          onClose={() => setUnlinkedPack(null)}
        />
      )}
    </StepPane>
  );
}
