import { type Move, obstacleTo } from '@vialtrail/core/custody/conditions';
import { type ClashCode, refusal } from '@vialtrail/core/custody/refusals';
import { capitalised } from '@vialtrail/core/words/phrases';
import { useState } from 'react';

import type { Scan } from '../../../components/capture/Scanner';
import { useLedger } from '../../../hooks/ledger/useLedger';
import type { StockTarget } from '../../../navigation/routes';
import { KitItemStep } from '../components/KitItemStep';
import { StockStep } from '../components/StockStep';
import { hasSignedOrCounted, UNTOUCHED } from '../logic/flowState';
import type { OwnStep } from '../logic/plan';
import { type Stock, stockById } from '../logic/stock';

import type { Flow } from './useFlow';

const ADVICE: Partial<Record<ClashCode, string>> = {
  item_in_transit: 'Accept it or take it back from the Custody tab.',
  item_quarantined: 'Resolve its discrepancy first.',
};

interface StockOptions {
  /** What will be done to it. Stock whose state forbids that is turned away. */
  move: Move;
  /** `whole`: a packed item means its kit. `items`: a kit means one item of it. `either`: as scanned. */
  kits: 'whole' | 'items' | 'either';
  /** Omits loose items from the list. They can still be scanned. */
  listsKitsOnly?: boolean;
}

/** The stock that a flow is about, and the step that finds it where the route named none. */
export function useStock(
  flow: Flow,
  target: StockTarget | undefined,
  { move, kits, listsKitsOnly = false }: StockOptions,
): { stock: Stock | null; step: OwnStep | null } {
  const ledger = useLedger();
  const targetId = target?.itemId ?? target?.kitId;
  const [chosenId, setChosenId] = useState(targetId);

  const stockFor = (id: string): Stock | null =>
    stockById(ledger, (kits === 'whole' && ledger.items.get(id)?.kitId) || id);
  const chosen = chosenId ? stockFor(chosenId) : null;
  const openKit = kits === 'items' && chosen?.kit ? chosen : null;
  const stock = openKit ? null : chosen;
  if (stock && chosenId === targetId) return { stock, step: null };

  // A dose is recorded from any stock, but is offered only from stock that could be split.
  const checked = move === 'administered' || move === 'dispensed' ? 'split' : move;
  const obstacleOf = (id: string): string | null => {
    const found = stockFor(id);
    if (!found) {
      const kitsTitle = capitalised(ledger.company.policy.words.kits);
      return `${ledger.kits.get(id)?.name} is empty, so there is nothing to sign for. Fill it under Custody, ${kitsTitle}.`;
    }
    if (kits === 'items' && found.kit) return null;
    const obstacle = found.items.map((item) => obstacleTo(checked, item)).find(Boolean);
    return obstacle ? `${refusal(obstacle).message}. ${ADVICE[obstacle] ?? ''}`.trim() : null;
  };
  const choose = (id: string, scan?: Scan): void => {
    setChosenId(id);
    // A vial's label finds its kit, but does not show that the kit is still sealed.
    if (scan && stockFor(id)?.id === id)
      flow.update(() => ({ seals: { [id]: scan }, openedWith: id, straySeal: null }));
  };
  const startOver = (): void => {
    setChosenId(targetId);
    flow.update(() => UNTOUCHED);
  };

  const scan = flow.seals[flow.openedWith ?? ''];
  return {
    stock,
    step: {
      key: 'stock',
      title: chosen && !scan ? 'Choose the stock' : 'Scan the seal',
      icon: 'scan',
      summary: scan ? `${scan.code} matches` : stock?.name,
      done: stock !== null,
      reopen: hasSignedOrCounted(flow) ? undefined : startOver,
      body: openKit ? (
        <KitItemStep
          kit={openKit}
          obstacleOf={obstacleOf}
          onChoose={choose}
          onScanAgain={targetId ? undefined : startOver}
        />
      ) : (
        <StockStep
          flow={flow}
          listsKits={kits !== 'items'}
          listsLoose={!listsKitsOnly}
          listsPacked={kits !== 'whole'}
          obstacleOf={obstacleOf}
          onChoose={choose}
        />
      ),
    },
  };
}
