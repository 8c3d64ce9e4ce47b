import { toGtin } from './gtin';

interface PackCode {
  gtin: string;
  lot: string | null;
  expiry: string | null;
  serial: string | null;
}

/** Values by application identifier. */
type Fields = Map<string, string>;

const GTIN = '01';
const LOT = '10';
const EXPIRY = '17';
const SERIAL = '21';

const SEPARATOR = '\x1d';
const MAX_TEXT = 20;
// Many short lots hold "21", so only one with room for a real serial after it is doubted.
const LOT_THEN_SERIAL = /.{3}21.{8}/;
// A serialised drug pack always has an expiry, so beside one any long value with "21" is doubted.
const LOT_THEN_SHORT_SERIAL = /^(?=.{9}).{2,}21./;
const GS1_TEXT = /^[!"%-?A-Z_a-z]{1,20}$/;

/** The fields that need no separator, by their first two digits, with the length that follows those. */
const FIXED_LENGTHS: [RegExp, number][] = [
  [/00/, 18],
  [/0[1-3]/, 14],
  [/04/, 16],
  [/1[1-9]/, 6],
  [/20/, 2],
  [/3[1-6]/, 8],
  [/41/, 14],
];

/** The text of a scan without the symbology prefix (such as `]d2`) that some scanners add. */
export function scannedText(scan: string): string {
  return scan.trim().replace(/^\][A-Za-z]\d/, '');
}

/**
 * Reads a maker's barcode: a UPC, EAN or GTIN, a GS1 DataMatrix or GS1-128, or the bracketed text
 * printed beside one. Null if it is none of these, or damaged.
 */
export function readPackCode(scan: string): PackCode | null {
  const text = scannedText(scan);
  const plain = toGtin(text);
  if (plain) return { gtin: plain, lot: null, expiry: null, serial: null };

  const fields = text.startsWith('(') ? bracketedFields(text) : encodedFields(text);
  const gtin = toGtin(fields?.get(GTIN) ?? '');
  if (!fields || !gtin) return null;

  const lot = fields.get(LOT) ?? null;
  const serial = fields.get(SERIAL) ?? null;
  if ([lot, serial].some((value) => value !== null && !GS1_TEXT.test(value))) return null;

  const expiry = readDate(fields.get(EXPIRY) ?? '');
  return fields.has(EXPIRY) && !expiry ? null : { gtin, lot, expiry, serial };
}

function bracketedFields(text: string): Fields | null {
  const fields: Fields = new Map();
  for (const part of text.split(/(?=\(\d{2,4}\))/)) {
    const [, identifier, value = ''] = /^\((\d{2,4})\)(.*)$/.exec(part) ?? [];
    if (!identifier || !addField(fields, identifier, value.replace(SEPARATOR, '').trim())) {
      return null;
    }
  }
  return fields;
}

function encodedFields(text: string): Fields | null {
  const fields: Fields = new Map();
  const runs = text.split(SEPARATOR).filter(Boolean);
  for (let rest of runs) {
    while (rest) {
      if (!/^\d\d./.test(rest)) return null;
      const identifier = rest.slice(0, 2);
      const length = FIXED_LENGTHS.find(([pattern]) => pattern.test(identifier))?.[1];
      const value = length ? rest.slice(2, 2 + length) : rest.slice(2);
      if (length && (value.length < length || /\D/.test(value))) return null;
      rest = rest.slice(2 + value.length);

      const isText = identifier === LOT || identifier === SERIAL;
      if (isText && runs.length === 1 && ranIntoNextField(identifier, value, fields)) continue;
      if (!addField(fields, identifier, value)) return null;
    }
  }
  return fields;
}

/** False when a field that we read comes twice with different values. */
function addField(fields: Fields, identifier: string, value: string): boolean {
  if (![GTIN, LOT, EXPIRY, SERIAL].includes(identifier)) return true;
  const earlier = fields.get(identifier) ?? value;
  fields.set(identifier, value);
  return earlier === value;
}

/**
 * Keyboard-style scanners often drop the separator. Where the value then ends would be a guess, so
 * it is left out for the person to type.
 */
function ranIntoNextField(identifier: string, value: string, fields: Fields): boolean {
  if (value.length > MAX_TEXT) return true;
  const withSerial = fields.has(EXPIRY) ? LOT_THEN_SHORT_SERIAL : LOT_THEN_SERIAL;
  if (identifier === LOT && !fields.has(SERIAL) && withSerial.test(value)) return true;
  if (fields.has(EXPIRY)) return false;
  return [...value.matchAll(/.(?=17(\d{6}))/g)].some(([, date = '']) => readDate(date));
}

/** YYMMDD, where day 00 is the month's last. GS1 puts the year at most 50 years ahead. */
function readDate(digits: string): string | null {
  if (!/^\d{6}$/.test(digits)) return null;
  const latestYear = new Date().getUTCFullYear() + 50;
  const year = latestYear - ((latestYear - Number(digits.slice(0, 2))) % 100);
  const month = Number(digits.slice(2, 4));
  const day = Number(digits.slice(4));
  const date = new Date(day === 0 ? Date.UTC(year, month, 0) : Date.UTC(year, month - 1, day));
  return date.getUTCMonth() + 1 === month ? date.toISOString().slice(0, 10) : null;
}
