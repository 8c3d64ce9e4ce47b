import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { refusal } from '@vialtrail/core/custody/refusals';
import { sealKey } from '@vialtrail/core/custody/seals';
import { capitalised, dotted } from '@vialtrail/core/words/phrases';
import { type ReactElement, useCallback, useRef, useState } from 'react';

import { type Scan, Scanner } from '../../../components/capture/Scanner';
import {
  Button,
  Card,
  ChoiceSheet,
  FactsStrip,
  Notice,
  Row,
  TruncatedRows,
} from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import type { Flow } from '../hooks/useFlow';
import {
  asSeal,
  findStockBySeal,
  getCommonSealWord,
  type Stock,
  stockById,
  whereabouts,
} from '../logic/stock';

import { StepPane } from './StepPane';

const PAGE_SIZE = 30;

/** Checks the seal of each of the stock that is still `awaited`, in any order. */
export function SealStep({ flow, awaited }: { flow: Flow; awaited: Stock[] }): ReactElement {
  const ledger = useLedger();
  const navigation = useNavigation();
  const [choosing, setChoosing] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const resealing = useRef<Stock | null>(null);
  const { straySeal, update } = flow;
  const only = awaited.length === 1 ? awaited[0] : undefined;
  const sealWord = getCommonSealWord(awaited);
  const isOneBag = only?.kit === null && sealWord === 'seal';

  // Back from Replace seal, the seal that was just put on before a witness needs no second scan.
  useFocusEffect(
    useCallback(() => {
      const before = resealing.current;
      const code = before && stockById(ledger, before.id)?.seal;
      if (!code || code === before.seal) return;
      resealing.current = null;
      update(({ seals, straySeal: found }) => ({
        seals: { ...seals, [before.id]: { code, typed: found?.typed ?? true } },
        straySeal: null,
      }));
    }, [ledger, update]),
  );

  const reseal = (stock: Stock | undefined): void => {
    if (!stock) return setChoosing(true);
    resealing.current = stock;
    const target = stock.kit ? { kitId: stock.id } : { itemId: stock.id };
    navigation.navigate('ReplaceSeal', { ...target, found: straySeal ?? undefined });
  };

  const read = (raw: Scan): void => {
    const scan = asSeal(raw);
    const isScanned = (seal?: string | null): boolean => sealKey(seal ?? '') === sealKey(scan.code);
    const match = awaited.find(({ seal }) => isScanned(seal));
    setError(null);
    if (match) return update(({ seals }) => ({ seals: { ...seals, [match.id]: scan } }));
    if (Object.values(flow.seals).some((seal) => isScanned(seal?.code))) return;
    // A badge or another item's label is a wrong scan, not a sign of tampering.
    if (ledger.staffByBadge(scan.code))
      return setError(`That is a badge. Scan the ${sealWord} first.`);
    if (findStockBySeal(ledger, scan.code)?.sealWord === 'label')
      return setError(`${scan.code} is another item. Scan ${only?.seal ?? 'one from the list'}.`);
    update(() => ({ straySeal: scan }));
  };

  const chooser = choosing && (
    <ChoiceSheet
      title="Which needs a new seal?"
      options={awaited.map((stock) => ({
        value: stock.id,
        label: stock.name,
        detail: whereabouts(ledger, stock),
      }))}
      onChange={(id) => reseal(awaited.find((stock) => stock.id === id))}
      onClose={() => setChoosing(false)}
    />
  );

  if (straySeal) {
    return (
      <StepPane
        title={refusal('wrong_seal').message}
        hint={only?.name}
        secondary={
          <Button
            variant="secondary"
            icon="lock-open-outline"
            label="Replace seal"
            onPress={() => reseal(only)}
          />
        }
        primary={{
          label: 'Scan again',
          icon: 'scan',
          onPress: () => update(() => ({ straySeal: null })),
        }}
      >
        <FactsStrip
          facts={[
            { label: 'Scanned', value: straySeal.code, tone: 'red' },
            { label: 'Belongs to', value: findStockBySeal(ledger, straySeal.code)?.name },
            { label: 'On the record', value: only?.seal },
          ]}
        />
        <Notice
          tone="amber"
          message="If that really is the seal in front of you, open it with a witness, count what is inside and put on a new seal. You then continue from here."
        />
        {chooser}
      </StepPane>
    );
  }

  return (
    <StepPane
      title={isOneBag ? 'Scan the bag’s seal' : `Scan ${only ? 'the' : 'each'} ${sealWord}`}
      hint={only ? dotted(only.name, !only.kit && whereabouts(ledger, only)) : 'In any order.'}
      secondary={
        <Button
          variant="secondary"
          icon="lock-open-outline"
          label={sealWord === 'label' ? 'Label is missing' : 'Seal is cut or missing'}
          onPress={() => reseal(only)}
        />
      }
    >
      <Scanner
        label={`${capitalised(sealWord)} number`}
        compact={!only}
        error={error}
        onScan={read}
      />
      {!only && (
        <Card flush heading="Still to scan" aside={String(awaited.length)}>
          <TruncatedRows
            rows={awaited}
            pageSize={PAGE_SIZE}
            renderRow={(stock) => (
              <Row key={stock.id} title={stock.name} subtitle={whereabouts(ledger, stock)} />
            )}
          />
        </Card>
      )}
      {chooser}
    </StepPane>
  );
}
