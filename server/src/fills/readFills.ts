import type { DateOrder, FillPreview, FillRow } from '@vialtrail/core/contract/fills';
import { LIMITS } from '@vialtrail/core/limits';

import { type Column, readTable } from '../csv/readTable';

import { orderOf, readingsOf } from './dates';
import { isShortened, plainCode, quantityReader } from './numbers';

const COLUMNS = {
  date: {
    headings: [
      'fill date',
      'date filled',
      'filled date',
      'date of fill',
      'filled on',
      'filled',
      'dispense date',
      'date dispensed',
      'dispensed date',
      'date',
    ],
  },
  reference: {
    headings: [
      'Rx number',
      'rx no',
      'rx num',
      'rx nbr',
      'rx',
      'prescription number',
      'prescription no',
      'prescription',
    ],
  },
  fillNo: {
    headings: [
      'fill number',
      'fill no',
      'fill num',
      'fill nbr',
      'refill number',
      'refill no',
      'fill',
      'refill',
      'rf',
    ],
  },
  ndc: {
    headings: [
      'NDC',
      'dispensed ndc',
      'drug ndc',
      'ndc number',
      'ndc no',
      'ndc code',
      'ndc 11',
      'national drug code',
    ],
  },
  qty: {
    headings: [
      'quantity dispensed',
      'dispensed quantity',
      'qty dispensed',
      'dispensed qty',
      'disp qty',
      'qty disp',
      'fill quantity',
      'fill qty',
      'quantity',
      'qty',
    ],
  },
} satisfies Record<string, Column>;
type Cells = Record<keyof typeof COLUMNS, string>;

const quoted = (cell: string): string => `"${cell.slice(0, LIMITS.code)}"`;

function codeProblem(what: string, code: string): string | false {
  if (!code) return `The ${what} is missing.`;
  if (code.length > LIMITS.code) return `The ${what} is longer than ${LIMITS.code} characters.`;
  return (
    isShortened(code) &&
    `A spreadsheet has cut the ${what} down to ${code}. Use the file as it was exported.`
  );
}

function quantityProblem(cell: string, qty: number | 'unclear'): string | false {
  if (!cell) return 'The quantity is missing.';
  if (qty === 'unclear')
    return `The quantity ${quoted(cell)} could be thousands or decimals. Write it in digits only.`;
  if (qty < 0)
    return 'This row reverses a fill. Find that fill under Fills, and return it to stock.';
  const isCountable = Number.isInteger(qty) && qty > 0 && qty <= LIMITS.quantity;
  return !isCountable && `The quantity ${quoted(cell)} is not a whole number from 1 to a million.`;
}

/** The row, or what is wrong with it. */
function rowOf(
  line: number,
  cells: Cells,
  fillDate: string | null,
  qty: number | 'unclear',
): FillRow | string {
  const reference = plainCode(cells.reference).replace(/^rx[ #:]+/i, '');
  const ndc = plainCode(cells.ndc).replace(/(?<=\d)[ \p{Pd}](?=\d)/gu, '-');
  const fillNo = plainCode(cells.fillNo);
  if (!cells.date) return 'The date is missing.';
  if (!fillDate) return `${quoted(cells.date)} is not a date. Write it as year-month-day.`;

  return (
    codeProblem('Rx number', reference) ||
    (!/^\S*\d\S*$/.test(reference) && `${quoted(reference)} is not an Rx number.`) ||
    (!/^\d{0,3}$/.test(fillNo) && `The fill number ${quoted(fillNo)} is not one from 0 to 999.`) ||
    codeProblem('NDC', ndc) ||
    quantityProblem(cells.qty, qty) || {
      line,
      fillDate,
      reference,
      fillNo: Number(fillNo),
      ndc,
      qty: Number(qty),
    }
  );
}

interface Calendar {
  timeZone: string;
  today: string;
  dateOrder?: DateOrder;
}

type FillFile = Omit<FillPreview, 'rows'> & { rows: FillRow[] };

export function readFills(file: Buffer, { timeZone, today, dateOrder }: Calendar): FillFile {
  const table = readTable(file, COLUMNS);
  const dated = table.rows.map((row) => {
    const text = row.cells.date.slice(0, LIMITS.code);
    return { ...row, text, readings: readingsOf(text, timeZone) };
  });
  const order = dateOrder ?? orderOf(dated, today);
  if (typeof order !== 'string') return { rows: [], errors: [], dateQuestion: order };

  const quantityOf = quantityReader(dated.map(({ cells }) => cells.qty));
  const read: FillFile = { rows: [], errors: table.errors, dateQuestion: null };
  for (const { line, cells, readings } of dated) {
    const row = rowOf(line, cells, readings[order], quantityOf(cells.qty));
    if (typeof row === 'string') read.errors.push({ line, message: row });
    else read.rows.push(row);
  }
  return read;
}
