import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { groupBy } from '@vialtrail/core/stock/balances';
import { dotted, drugLabel } from '@vialtrail/core/words/phrases';
import { type ReactElement, useMemo } from 'react';

import { sortedBy } from '../../components/directory/sortedBy';
import { useStockOf } from '../../hooks/directory/useStockOf';
import { useLedger } from '../../hooks/ledger/useLedger';
import type { RootRoutes } from '../../navigation/routes';
import { isShut } from '../kits/kitEntries';
import {
  attest,
  placeOf,
  plain,
  useFlow,
  useStock,
  whereabouts,
  WitnessingFlow,
} from '../witnessing';

import { LatestFillsStep } from './components/LatestFillsStep';

export function CountScreen({
  route: { params },
}: NativeStackScreenProps<RootRoutes, 'Count'>): ReactElement {
  const ledger = useLedger();
  const flow = useFlow();
  const { stock, step } = useStock(flow, params, { move: 'count', kits: 'either' });
  const { capabilities } = ledger.company.policy;

  // Fills draw on any open bottle, so a pharmacy counts a drug's total and not one bottle's share.
  const bottle =
    capabilities.includes('dispensing') && !stock?.kit
      ? stock?.items.find(
          ({ qtyUnits, kitId, releasedAt }) => qtyUnits > 0 && !kitId && !releasedAt,
        )
      : undefined;
  const unit = ledger.units.get(params?.unitId ?? bottle?.unitId ?? '');
  const drug = ledger.drugs.get(params?.drugId ?? bottle?.drugId ?? '');
  const atUnit = useStockOf('unitId', unit?.id);
  const shelved = useMemo(
    () =>
      sortedBy(
        groupBy(atUnit, ({ drugId }) => ledger.drugs.get(drugId)),
        ([each]) => (each ? drugLabel(each) : ''),
      )
        .flatMap(([each, items]) => (!drug || each === drug ? items : []))
        .filter(({ kitId, releasedAt }) => !kitId && !releasedAt),
    [atUnit, drug, ledger.drugs],
  );

  const name = unit ? (drug ? drugLabel(drug) : unit.name) : stock?.name;
  const where = unit
    ? attest`at ${plain(unit.name)}`
    : attest`in ${plain(stock?.kit?.name ?? stock?.seal ?? '')}`;

  return (
    <WitnessingFlow
      flow={flow}
      plan={{
        title: name ? `Count ${name}` : 'Count',
        subtitle: unit
          ? dotted(drug && unit.name, 'Include expired, recalled and quarantined stock')
          : (stock && whereabouts(ledger, stock)) || undefined,
        steps: [
          capabilities.includes('fillImport') && {
            key: 'fills',
            title: 'Latest fills',
            icon: 'document-attach',
            summary: 'Up to date',
            body: <LatestFillsStep />,
          },
          !params?.unitId && step,
        ],
        outline: [{ type: 'count' }],
        alsoScans: () => (stock?.kit ? isShut(stock.kit) : false),
        entries: (unit ? shelved : (stock?.items ?? [])).map((item) => ({
          type: 'count',
          ...placeOf(item),
        })),
        count: { first: true, prompt: unit && 'Count all there is of each drug' },
        actor: {
          role: 'Checker',
          statement: ({ counted }) => attest`I counted ${counted} ${where}.`,
        },
        witness: {
          role: 'Witness',
          statement: ({ actorName, counted }) =>
            attest`I counted ${counted} ${where}, with ${plain(actorName)}.`,
        },
        confirmLabel: 'Save count',
        receipt: { title: `${name} counted` },
      }}
    />
  );
}
