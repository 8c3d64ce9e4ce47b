import type { Entry } from '@vialtrail/core/contract/actions';
import { EVENT_TYPE_LABELS } from '@vialtrail/core/words/labels';
import { capitalised, dotted, listText, midSentence } from '@vialtrail/core/words/phrases';
import { amountText, countText, quantityText } from '@vialtrail/core/words/quantities';

import type { Records } from '../../sync/ledger/records';
import type { Parcel } from '../../sync/outbox/parcel';
import type { Work } from '../../sync/outbox/work';

interface Line {
  itemId: string;
  drugId?: string;
  bagSeal?: string;
  scannedSeal?: string;
  qty?: number;
  amount?: number;
}

/** "2 vials of fentanyl · S-0412", "3 items in Pouch 1" or "3 items" */
function stockText(lines: Line[], { items, drugs, kits }: Records): string {
  const itemCount = new Set(lines.map(({ itemId }) => itemId)).size;
  const line = lines.find(({ qty, amount }) => qty ?? amount) ?? lines[0];
  if (!line || itemCount > 1) {
    const [kitId, ...otherKitIds] = new Set(lines.map(({ itemId }) => items.get(itemId)?.kitId));
    const kit = otherKitIds.length === 0 ? kits.get(kitId ?? '') : undefined;
    const itemsText = countText(itemCount, 'item');
    return kit ? `${itemsText} in ${kit.name}` : itemsText;
  }

  const item = items.get(line.itemId);
  const drug = drugs.get(line.drugId ?? item?.drugId ?? '');
  const seal = line.bagSeal ?? item?.bagSeal ?? line.scannedSeal;
  if (!drug) return seal ?? '1 item';
  const size = line.amount
    ? amountText(line.amount, drug)
    : line.qty && quantityText(line.qty, drug.form);
  return dotted(size ? `${size} of ${midSentence(drug.name)}` : midSentence(drug.name), seal);
}

function deedText(entries: Entry[]): string {
  const types = new Set(entries.map(({ type }) => type));
  if (types.has('transfer_out') && types.has('transfer_in')) return 'Handed over';
  return capitalised(listText([...types].map((type) => midSentence(EVENT_TYPE_LABELS[type]))));
}

export function workHeadline(work: Work, records: Records): string {
  switch (work.kind) {
    case 'action':
      return `${deedText(work.body.entries)}: ${stockText(work.body.entries, records)}`;
    case 'resolution':
      if (!work.body.heldAction) return 'Discrepancy resolved';
      return work.body.heldAction === 'apply' ? 'Held action applied' : 'Held action dismissed';
    case 'abandonedCount':
      return `Count left unfinished: ${stockText(work.body.counts, records)}`;
  }
}

export function signersText({ work, maker }: Parcel, { staff }: Records): string {
  const signerIds =
    work.kind === 'action' ? [work.body.actor.staffId, work.body.witness?.staffId] : [maker.id];
  return listText(signerIds.flatMap((id) => (id && staff.get(id)?.name) ?? []));
}
