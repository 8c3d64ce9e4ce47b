import { gtinCheckDigit } from './gtin';

const PRINTED_NDC = /^(\d{4}-\d{4}-\d{2}|\d{5}-\d{3}-\d{2}|\d{5}-\d{4}-\d)$/;
const BILLING_NDC = /^(\d{5}-\d{4}-\d{2}|\d{7,11})$/;

/** Where billing systems put the zero that pads 4-4-2, 5-3-2 and 5-4-1 to 5-4-2. */
const PADDING_PLACES = [0, 5, 9];

const withoutPrefix = (text: string): string => text.trim().replace(/^NDC[\s:#]*/i, '');
const digitsOf = (text: string): string => text.replace(/-/g, '');

/** The ten-digit NDC inside a US drug's GTIN-14. */
export function ndcOfGtin(gtin: string): string | null {
  return gtin.slice(1, 3) === '03' ? gtin.slice(3, 13) : null;
}

/** The GTIN-14 of an NDC as it is printed on a pack: ten digits with their hyphens. */
export function gtinOfNdc(text: string): string | null {
  const ndc = withoutPrefix(text);
  if (!PRINTED_NDC.test(ndc)) return null;
  const body = `003${digitsOf(ndc)}`;
  return body + gtinCheckDigit(body);
}

/**
 * Every ten-digit NDC that a billing spelling could stand for: padded to eleven digits, with or
 * without hyphens, and perhaps stripped of its leading zeros by a spreadsheet.
 */
export function ndcsOfBillingCode(text: string): string[] {
  const ndc = withoutPrefix(text);
  if (!BILLING_NDC.test(ndc)) return [];
  const padded = digitsOf(ndc).padStart(11, '0');
  return PADDING_PLACES.filter((place) => padded[place] === '0').map(
    (place) => padded.slice(0, place) + padded.slice(place + 1),
  );
}
