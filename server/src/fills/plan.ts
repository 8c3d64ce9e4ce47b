import { drugMatcher } from '@vialtrail/core/codes/catalogue';
import type { Entry } from '@vialtrail/core/contract/actions';
import type { FillError, FillRow, PreviewedFill } from '@vialtrail/core/contract/fills';
import type { Dose } from '@vialtrail/core/contract/stock';
import { isSameFill } from '@vialtrail/core/custody/fills';
import { groupBy } from '@vialtrail/core/stock/balances';
import type { Draw } from '@vialtrail/core/stock/drawing';
import { dateText } from '@vialtrail/core/words/dates';
import { fillName } from '@vialtrail/core/words/fills';
import { drugLabel, listText } from '@vialtrail/core/words/phrases';
import { numberText, quantityText } from '@vialtrail/core/words/quantities';

import { type Book, keyOf } from './book';
import { Shelf } from './shelf';

interface Plan {
  rows: PreviewedFill[];
  errors: FillError[];
  entries: Entry[];
}

/** On the record or, with its line, earlier in the file. */
type KnownFill = Pick<Dose, 'drugId' | 'paperwork' | 'qty'> & { line?: number };

type Verdict =
  | Omit<FillError, 'line'>
  | (Pick<PreviewedFill, 'drugId' | 'standing' | 'reason'> & { draws?: Draw[] });

function judge(row: FillRow, shelves: Shelf[], known: KnownFill[], today: string): Verdict {
  const { ndc, qty, fillDate } = row;
  const [shelf, rival] = shelves;
  if (fillDate > today) return { message: `${dateText(fillDate)} is in the future.` };
  if (!shelf) return { message: `No drug in the catalog has the NDC ${ndc}.`, unknownNdc: ndc };
  if (rival) {
    const names = listText(shelves.map(({ drug }) => drugLabel(drug)).sort());
    return { message: `The NDC ${ndc} fits ${names}. Write it as the bottle does, with hyphens.` };
  }

  const { id: drugId, form } = shelf.drug;
  const twin = known.find((fill) => isSameFill(fill, { drugId, paperwork: row }));
  if (twin) {
    const where = twin.line === undefined ? 'on the record' : `on line ${twin.line}`;
    if (twin.qty === qty) return { drugId, standing: 'repeated', reason: `Already ${where}` };
    return {
      message: `${fillName(row)} is already ${where} with ${quantityText(twin.qty, form)}, but this row says ${numberText(qty)}.`,
    };
  }

  const reason = row.despiteCount ? null : shelf.countAfter(row);
  if (reason) return { drugId, standing: 'counted', reason };
  const { draws, lacking } = shelf.take(row);
  if (lacking === 0) return { drugId, standing: 'new', reason: null, draws };
  return {
    message: `${fillName(row)} takes ${quantityText(qty, form)} of ${drugLabel(shelf.drug)}, and the record has only ${numberText(qty - lacking)} left to dispense.`,
  };
}

function entryOf({ reference, fillNo, fillDate, ndc }: FillRow, { item, qty }: Draw): Entry {
  const place = { itemId: item.id, fromUnitId: item.unitId, fromStaffId: item.custodianId };
  return { type: 'dispensed', ...place, qty, reference, fillNo, fillDate, ndc };
}

export const byLine = (a: { line: number }, b: { line: number }): number => a.line - b.line;

/** Decides each row by itself, oldest fill first. A row that is not deducted changes nothing. */
export function planFills(rows: FillRow[], book: Book): Plan {
  const drugsFitting = drugMatcher(book.drugs);
  const shelves = new Map(book.drugs.map((drug) => [drug.id, new Shelf(drug, book)]));
  const fills: Map<string | null, KnownFill[]> = groupBy(book.fills, (fill) => fill.fillKey);
  const plan: Plan = { rows: [], errors: [], entries: [] };

  for (const row of rows.toSorted((a, b) => Date.parse(a.fillDate) - Date.parse(b.fillDate))) {
    const { line, qty } = row;
    const known = fills.get(keyOf(row)) ?? [];
    const fitting = drugsFitting(row.ndc).flatMap(({ drugId }) => shelves.get(drugId) ?? []);
    const verdict = judge(row, fitting, known, book.today);
    if ('message' in verdict) {
      plan.errors.push({ line, ...verdict });
      continue;
    }
    const { draws = [], ...standing } = verdict;
    plan.rows.push({ ...row, ...standing });
    plan.entries.push(...draws.map((draw) => entryOf(row, draw)));
    if (verdict.standing !== 'repeated')
      fills.set(keyOf(row), [...known, { drugId: verdict.drugId, paperwork: row, qty, line }]);
  }
  return { ...plan, rows: plan.rows.sort(byLine), errors: plan.errors.sort(byLine) };
}
