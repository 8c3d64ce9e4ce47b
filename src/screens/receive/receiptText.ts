import { LIMITS } from '@vialtrail/core/limits';
import { getLotKey } from '@vialtrail/core/stock/recalls';
import { listText } from '@vialtrail/core/words/phrases';
import { countText, formatDrugQty, quantityText } from '@vialtrail/core/words/quantities';

import { attest, plain, type Statement, statementText } from '../witnessing/logic/statement';

import {
  type Delivery,
  getBags,
  getDistinctDrugs,
  getShortfall,
  getTotalQty,
  type Packing,
  type ReceiptLine,
} from './receiptFields';

const MAX_NAMED_SEALS = 4;
// More would push the signature pad off a landscape tablet.
const MAX_NAMED_LINES = 4;

export function formatLotCount(lines: ReceiptLine[]): string {
  return countText(new Set(lines.map(({ lot }) => getLotKey(lot))).size, 'lot');
}

/** "100 tablets" for one drug, and "3 lots" for several. */
export function formatReceiptTotal(lines: ReceiptLine[]): string {
  const [drug, secondDrug] = getDistinctDrugs(lines);
  if (!drug || secondDrug) return formatLotCount(lines);
  const totalQty = lines.reduce((sum, { packing }) => sum + getTotalQty(packing), 0);
  return quantityText(totalQty, drug.form);
}

function describePacking(packing: Packing): Statement {
  const bags = getBags(packing);
  const seals = bags.flatMap(({ seal }) => seal ?? []);
  if (packing.way === 'numbered')
    return attest`numbered ${seals[0]}${seals.length > 1 && attest` to ${seals.at(-1)}`}`;
  if (packing.way === 'unsealed') return attest`in ${countText(bags.length, 'container')}`;
  if (seals.length > MAX_NAMED_SEALS) return attest`in ${countText(seals.length, 'sealed bag')}`;
  return attest`under ${plain(seals.length > 1 ? 'seals' : 'seal')} ${listText(seals)}`;
}

function describeLine({ drug, lot, packing }: ReceiptLine): Statement {
  return attest`${formatDrugQty(getTotalQty(packing), drug)}, lot ${plain(lot.lotNo)}`;
}

function describeShortfalls(lines: ReceiptLine[], delivery: Delivery): Statement {
  const shortfalls = getDistinctDrugs(lines).flatMap((drug) => {
    const shortBy = getShortfall(lines, delivery, drug.id);
    return shortBy > 0 ? formatDrugQty(shortBy, drug) : [];
  });
  return shortfalls.length > 0 ? attest`\nThe order came short by ${listText(shortfalls)}.` : [];
}

export function buildReceiptStatement(
  lines: ReceiptLine[],
  delivery: Delivery,
  names: { supplier: string | undefined; holder: string },
): Statement {
  const origin = {
    vendor: `from ${names.supplier}`,
    hospital_restock: `from ${names.supplier}`,
    opening_balance: 'as an opening balance',
    return_to_stock: 'as a return to stock',
  }[delivery.source];
  const custody = plain(`${origin}, into the custody of ${names.holder}`);
  const shortfalls = describeShortfalls(lines, delivery);
  const [firstLine, secondLine] = lines;
  if (firstLine && !secondLine)
    return attest`I received ${describeLine(firstLine)}, ${describePacking(firstLine.packing)}, ${custody}.${shortfalls}`;

  const drugCount = countText(getDistinctDrugs(lines).length, 'drug');
  const summary = attest`I received ${formatLotCount(lines)} of ${drugCount} ${custody}`;
  const itemized = attest`${summary}:${lines.flatMap((line) => attest`\n• ${describeLine(line)}`)}${shortfalls}`;
  const fits = lines.length <= MAX_NAMED_LINES && statementText(itemized).length <= LIMITS.note;
  return fits ? itemized : attest`${summary}.${shortfalls}`;
}
