import { AMOUNT_UNITS, type AmountUnit } from '@vialtrail/core/vocabulary';

export interface Strength {
  amountPerUnit: number;
  amountUnit: AmountUnit;
  volumeMl: number | null;
}

const QUANTITY = /^(\d+(?:\.\d{1,3})?|[1-9]\d{0,2},\d{3})\s*([a-z]+)$/;

function parseQuantity(text: string): { value: number; unit: AmountUnit } | null {
  const [, digits = '', unitText] = QUANTITY.exec(text.trim().toLowerCase()) ?? [];
  const value = Number(digits.replace(',', ''));
  const unit = AMOUNT_UNITS.find((known) => known.toLowerCase() === unitText);
  return unit && value > 0 ? { value, unit } : null;
}

/** Parses "5 mg" or "100 mcg/2 mL". Null for "50 mcg/mL", which does not state a total amount. */
export function parseStrength(concentration: string): Strength | null {
  const quantities = concentration.split('/').map(parseQuantity);
  const [amount, volume] = quantities;
  if (!amount) return null;

  const strength = { amountPerUnit: amount.value, amountUnit: amount.unit };
  if (quantities.length === 1) return { ...strength, volumeMl: null };
  if (quantities.length === 2 && volume?.unit === 'mL')
    return { ...strength, volumeMl: volume.value };
  return null;
}

/** True if both have the same amount, or the same amount per mL. */
export function isStrengthConsistent(entered: Strength, labeled: Strength): boolean {
  if (entered.amountUnit !== labeled.amountUnit) return false;
  if (entered.volumeMl === null || labeled.volumeMl === null) {
    return entered.amountPerUnit === labeled.amountPerUnit;
  }
  const enteredPerMl = entered.amountPerUnit / entered.volumeMl;
  const labeledPerMl = labeled.amountPerUnit / labeled.volumeMl;
  return enteredPerMl.toPrecision(6) === labeledPerMl.toPrecision(6);
}
