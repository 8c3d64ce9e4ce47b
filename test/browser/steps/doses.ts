import type { Page } from '@playwright/test';

import { choose, currentStep, enterSeal, field, clickContinue, signAs } from './witnessing';

type Signer = Parameters<typeof signAs>[1];

interface Dose {
  /** Left out where the flow was opened on its stock. */
  seal?: string;
  /** Under a kit's seal: part of the item's row, such as its drug or its label. */
  item?: string;
  amount: number;
  /** By each field's label. */
  paperwork?: Record<string, string>;
  order?: 'Standing order' | 'Verbal order';
  victim?: string;
  giver: Signer;
}

/** From an open Record dose to its receipt. */
export async function giveDose(page: Page, dose: Dose) {
  if (dose.seal) await enterSeal(page, dose.seal);
  if (dose.item) await currentStep(page).getByRole('button', { name: dose.item }).first().click();
  await field(page, 'Amount given').fill(String(dose.amount));
  for (const [label, value] of Object.entries(dose.paperwork ?? {}))
    await field(page, label).fill(value);
  if (dose.order) await page.getByRole('radio', { name: dose.order }).click();
  if (dose.victim) await choose(page, 'Victim', dose.victim);
  await clickContinue(page);
  await signAs(page, dose.giver, 'Save dose');
}

/** From an open Waste the rest to its receipt. */
export async function wasteRemainder(
  page: Page,
  waste: { amount: number; giver: Signer; witness: Signer },
) {
  await clickContinue(page);
  await field(page, 'Amount seen').fill(String(waste.amount));
  await clickContinue(page);
  await signAs(page, waste.giver);
  await signAs(page, waste.witness, 'Record waste');
}
