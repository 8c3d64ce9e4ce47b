import type { Page } from '@playwright/test';

import { typeCode } from '../support/tablet';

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
