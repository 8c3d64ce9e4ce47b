import type { LineError } from '@vialtrail/core/contract/imports';
import { LIMITS } from '@vialtrail/core/limits';
import Papa from 'papaparse';

import { type HttpError, invalidField } from '../http/errors';

export interface Column {
  /** What the column may be headed. Messages use the first. */
  headings: [string, ...string[]];
  optional?: boolean;
}

interface Table<Key extends string> {
  /** A cell of an absent column is empty. */
  rows: { line: number; cells: Record<Key, string> }[];
  errors: LineError[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED_FOR_HEADER = 50;
const TEXT_SEARCHED_FOR_HEADER = 65_536;
const ROWS_READ = 10 * LIMITS.importRows;
/** A spreadsheet saves every row that was ever formatted, which can be a million. */
const EMPTY_ROWS_AT_END = /(?<![\s,;|])[\s,;|]+$/;
const WORKBOOK_OPENINGS = ['504b0304', 'd0cf11e0'];
const SAVE_AS = 'In your spreadsheet, choose Save As, then "CSV UTF-8".';

const unreadable = (message: string): HttpError => invalidField('file', message);

/** A cell as a person sees it: no stray, doubled or invisible spaces. */
export function tidyCell(cell: string): string {
  return cell.normalize().replaceAll('\u200b', '').replace(/\s+/g, ' ').trim();
}

const headingKey = (heading: string): string =>
  heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

function textOf(file: Buffer): string {
  if (WORKBOOK_OPENINGS.includes(file.toString('hex', 0, 4))) {
    throw unreadable(`This is a workbook, not a CSV file. ${SAVE_AS}`);
  }
  const text = new TextDecoder().decode(file);
  if (/[\0\ufffd]/.test(text)) throw unreadable(`This file is not UTF-8 text. ${SAVE_AS}`);
  return text.replace(EMPTY_ROWS_AT_END, '').replace(/\r+\n?/g, '\n');
}

function parse(text: string, delimiter: string, preview: number): Papa.ParseResult<string[]> {
  // Papa takes a quote for plain text once a space precedes it.
  const spacedQuote = new RegExp(`(^|[${delimiter}]) +"(?!")`, 'gm');
  return Papa.parse(text.replace(spacedQuote, '$1"'), { delimiter, newline: '\n', preview });
}

/** Where a row holds a column's heading. An earlier spelling wins over a later one. */
function placesOf({ headings }: Column, keys: string[]): number[] {
  const heading = headings.map(headingKey).find((key) => keys.includes(key));
  return keys.flatMap((key, place) => (key === heading ? [place] : []));
}

/** The row and the delimiter that give the most known headings. A title may stand above it. */
function findHeader(
  text: string,
  columns: Column[],
): { delimiter: string; index: number; keys: string[] } {
  let best = { delimiter: ',', index: 0, keys: [''], known: 0 };
  for (const delimiter of DELIMITERS) {
    parse(text, delimiter, ROWS_SEARCHED_FOR_HEADER).data.forEach((row, index) => {
      const keys = row.map(headingKey);
      const known = columns.filter((column) => placesOf(column, keys).length > 0).length;
      if (known > best.known) best = { delimiter, index, keys, known };
    });
  }
  return best;
}

function checkHeader(keys: string[], columns: Column[]): void {
  const named = (some: Column[]): string =>
    some.map(({ headings }) => `"${headings[0]}"`).join(', ');
  const required = columns.filter(({ optional }) => !optional);
  const missing = required.filter((column) => placesOf(column, keys).length === 0);
  if (missing.length > 0) {
    const expected = missing.length === required.length ? 'these' : named(required);
    throw unreadable(
      `This file has no column headed ${named(missing)}. Give it a header row with ${expected}.`,
    );
  }
  const doubled = columns.filter((column) => placesOf(column, keys).length > 1);
  if (doubled.length > 0) {
    throw unreadable(
      `This file has more than one column headed ${named(doubled)}. Remove or rename the others.`,
    );
  }
}

/** Reads a CSV file as spreadsheets save it. One that cannot be read is refused with the cure. */
export function readTable<Key extends string>(
  file: Buffer,
  columns: Record<Key, Column>,
): Table<Key> {
  const text = textOf(file);
  if (!text) throw unreadable('This file is empty. Choose another.');
  const header = findHeader(text.slice(0, TEXT_SEARCHED_FOR_HEADER), Object.values(columns));
  checkHeader(header.keys, Object.values(columns));

  const { data, errors, meta } = parse(text, header.delimiter, ROWS_READ);
  const [brokenQuote] = errors;
  if (brokenQuote) {
    throw unreadable(
      `Row ${(brokenQuote.row ?? 0) + 1} has a quotation mark out of place. Close it or remove it.`,
    );
  }

  const places = Object.entries<Column>(columns).map(
    ([key, column]) => [key, placesOf(column, header.keys)[0] ?? -1] as const,
  );
  const repeatsHeader = (row: string[]): boolean =>
    places.every(([, place]) => place < 0 || headingKey(row[place] ?? '') === header.keys[place]);
  const filled = data
    .map((row, index) => ({ row, line: index + 1, width: row.findLastIndex(tidyCell) + 1 }))
    .filter(({ row, line, width }) => line > header.index && width > 0 && !repeatsHeader(row));
  if (filled.length === 0)
    throw unreadable('This file has no rows under its header. Choose another.');
  if (meta.truncated || filled.length > LIMITS.importRows) {
    throw unreadable(
      `This file has more than ${LIMITS.importRows} rows. Split it into smaller files.`,
    );
  }

  return {
    rows: filled
      .filter(({ width }) => width <= header.keys.length)
      .map(({ row, line }) => ({
        line,
        cells: Object.fromEntries(
          places.map(([key, place]) => [key, tidyCell(row[place] ?? '')]),
        ) as Record<Key, string>,
      })),
    errors: filled
      .filter(({ width }) => width > header.keys.length)
      .map(({ line }) => ({
        line,
        message:
          'This row has more cells than the header. Put quotation marks around a value that holds a comma.',
      })),
  };
}
