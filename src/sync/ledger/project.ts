import type { LedgerEvent } from '@vialtrail/core/contract/events';
import type { Dose, Item } from '@vialtrail/core/contract/stock';
import { decideAction } from '@vialtrail/core/custody/decide';
import type { Decision } from '@vialtrail/core/custody/decision';
import type { Facts } from '@vialtrail/core/custody/facts';
import { decideResolution } from '@vialtrail/core/custody/resolve';

import type { Parcel } from '../outbox/parcel';
import type { Work } from '../outbox/work';

import { factsOf } from './facts';
import { mergeStock, type Records } from './records';

const NO_ROWS = { items: [], kits: [], doses: [], discrepancies: [] };

function foresee(work: Work, facts: Facts, records: Records): Decision | undefined {
  if (work.kind === 'abandonedCount') return undefined;
  if (work.kind === 'action') return decideAction(facts, { ...work.body, queued: true });
  const discrepancy = records.discrepancies.get(work.discrepancyId);
  const resolution = { ...work.body, queued: true };
  return discrepancy && decideResolution(facts, discrepancy, resolution, work.heldAction);
}

interface Projection {
  /** As they will stand once the server has the parcels. */
  records: Records;
  /** The events still to send. */
  waiting: LedgerEvent[];
  pendingDoses: Map<string, Dose>;
}

export function project(
  fetched: Records,
  parcels: Parcel[],
  account: Facts['account'],
): Projection {
  let records = fetched;
  // Items lie on top until the end, to copy ten thousand of them once and not once for each parcel.
  const changed = new Map<string, Item>();
  const items: Facts['items'] = { get: (id) => changed.get(id) ?? fetched.items.get(id) };
  const waiting: LedgerEvent[] = [];
  const pendingDoses = new Map<string, Dose>();

  for (const { work, status } of parcels) {
    const decision = foresee(work, { ...factsOf(records, account, work.body.at), items }, records);
    if (decision?.outcome !== 'recorded') continue;
    const { changes } = decision;
    for (const item of changes.items) changed.set(item.id, item);
    for (const dose of changes.doses) pendingDoses.set(dose.id, dose);
    records = { ...records, ...mergeStock(records, { ...changes, items: [] }) };
    if (status === 'waiting') waiting.push(...changes.events);
  }

  const stock = mergeStock(records, { ...NO_ROWS, items: [...changed.values()] });
  return { records: { ...records, ...stock }, waiting, pendingDoses };
}
