const DEA_SHAPE = /^[A-Z][A-Z9](\d{6})(\d)(-.+)?$/i;

export const MISTYPED_DEA_NUMBER = 'This DEA number fails its check digit. Look for a typing slip.';

/** True only for a value shaped like a DEA number: other licence numbers have no check digit. */
export function isMistypedDeaNumber(value: string): boolean {
  const [, body, check] = DEA_SHAPE.exec(value.trim()) ?? [];
  if (!body) return false;
  const sum = [...body].reduce(
    (total, digit, place) => total + Number(digit) * (place % 2 === 0 ? 1 : 2),
    0,
  );
  return sum % 10 !== Number(check);
}
