import type { Locator, Page } from '@playwright/test';

import { typeCode } from '../support/tablet';
import { expect } from '../support/test';

import { button, currentStep, enterSeal, field, clickContinue } from './witnessing';

export const enterPack = (page: Page, code: string) => typeCode(field(page, 'Pack barcode'), code);

export async function enterLot(page: Page, lotNo: string, expiry: string) {
  await field(page, 'Lot number').fill(lotNo);
  await currentStep(page).getByLabel('Expiry date').fill(expiry);
  await clickContinue(page);
}

/** The first two steps of Receive, with no barcode. */
export async function chooseLot(page: Page, drug: string, lotNo: string, expiry: string) {
  await button(page, 'Choose the drug').click();
  await page.getByRole('dialog').getByRole('button', { name: drug }).first().click();
  await enterLot(page, lotNo, expiry);
}

/** Takes each bag's quantity by its seal. */
export async function sealBags(page: Page, bags: Record<string, number>, submitLabel = 'Continue') {
  for (const [seal, qty] of Object.entries(bags)) {
    await enterSeal(page, seal);
    await field(page, `Quantity in ${seal}`).fill(String(qty));
  }
  await button(page, submitLabel).click();
}

export async function enterReturn(page: Page, reference: string, fillDate: string) {
  await page.getByRole('radio', { name: 'Return to stock' }).click();
  await field(page, 'Rx number').fill(reference);
  await currentStep(page).getByLabel('Fill date').fill(fillDate);
}

/** A return's step refuses Continue while its lookups are in flight, so this retries. */
export async function continueUntilVisible(page: Page, outcome: Locator) {
  await expect(async () => {
    if (!(await outcome.isVisible())) await clickContinue(page);
    await expect(outcome).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
}
