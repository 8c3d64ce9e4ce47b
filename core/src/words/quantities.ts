import type { Drug } from '../contract/directory';
import type { Dose } from '../contract/stock';
import type { DrugForm } from '../vocabulary';

import { midSentence } from './phrases';

const FIGURES = new Intl.NumberFormat('en-US', { maximumFractionDigits: 3 });

const IRREGULAR_PLURALS: Partial<Record<DrugForm, string>> = { patch: 'patches', mL: 'mL' };

/** "1,250" */
export function numberText(value: number): string {
  return FIGURES.format(value);
}

/** "1 item", "2 discrepancies" */
export function countText(count: number, one: string, many = `${one}s`): string {
  return `${numberText(count)} ${count === 1 ? one : many}`;
}

/** "vial" for one, and otherwise "vials" */
export function formNoun(form: DrugForm, qty?: number): string {
  return qty === 1 ? form : (IRREGULAR_PLURALS[form] ?? `${form}s`);
}

/** "4 vials", "1 patch" */
export function quantityText(qty: number, form: DrugForm): string {
  return `${numberText(qty)} ${formNoun(form, qty)}`;
}

/** "1 vial short", "2 tablets over" */
export function differenceText(expected: number, counted: number, form: DrugForm): string {
  return `${quantityText(Math.abs(expected - counted), form)} ${counted < expected ? 'short' : 'over'}`;
}

type Strength = Pick<Drug, 'amountUnit'> & Partial<Pick<Drug, 'amountPerUnit' | 'volumeMl'>>;

/** "75 mcg (1.5 mL)", or "75 mcg" where the volume is not known */
export function amountText(
  amount: number,
  { amountUnit, amountPerUnit, volumeMl }: Strength,
): string {
  const text = `${numberText(amount)} ${amountUnit ?? ''}`.trim();
  if (!amountPerUnit || !volumeMl || amountUnit === 'mL') return text;
  return `${text} (${numberText((amount / amountPerUnit) * volumeMl)} mL)`;
}

/** "Fentanyl 75 mcg (1.5 mL)", or "Fentanyl, 1 vial" where no amount was stated */
export function doseText(
  { given, qty }: Pick<Dose, 'given' | 'qty'>,
  drug: Drug | undefined,
): string {
  if (!drug) return quantityText(qty, 'unit');
  return given === null
    ? `${drug.name}, ${quantityText(qty, drug.form)}`
    : `${drug.name} ${amountText(given, drug)}`;
}

/** "100 tablets of oxycodone 5 mg" */
export function formatDrugQty(
  qty: number,
  drug: { name: string; concentration: string; form: DrugForm },
): string {
  return `${quantityText(qty, drug.form)} of ${midSentence(drug.name)} ${drug.concentration}`;
}
