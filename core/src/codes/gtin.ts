export function gtinCheckDigit(body: string): string {
  const sum = [...body]
    .reverse()
    .reduce((total, digit, place) => total + Number(digit) * (place % 2 === 0 ? 3 : 1), 0);
  return String((10 - (sum % 10)) % 10);
}

/** A UPC-A, EAN-13 or GTIN-14 as 14 digits; null if it is none of them or its check digit is wrong. */
export function toGtin(digits: string): string | null {
  if (!/^\d{12,14}$/.test(digits)) return null;
  return digits.endsWith(gtinCheckDigit(digits.slice(0, -1))) ? digits.padStart(14, '0') : null;
}
