import type { Page } from '@playwright/test';

import { capturePrintedPage } from '../support/tablet';

import { openInCustody } from './kits';
import { button, choose, enterCount, enterSeal, field, clickContinue, signAs } from './witnessing';

type Signer = Parameters<typeof signAs>[1];
type Figures = Parameters<typeof enterCount>[1];

/** Prints a receipt's labels, and reads the code on each. */
export async function printLabels(page: Page) {
  const sheet = await capturePrintedPage(button(page, /^Print labels?$/));
  const codes = await sheet.locator('.code').allInnerTexts();
  await sheet.close();
  return codes;
}

/** Opens the count of a whole unit or kit. */
export async function startCount(page: Page, place: string) {
  await openInCustody(page, 'Count');
  await button(page, new RegExp(`^${place} Counted`)).click();
  await button(page, 'Start count').click();
}

/** From the Disposal screen, confirms all that is past its date and opens its disposal. */
export async function confirmExpiries(page: Page, admin: Signer) {
  await button(page, /^Confirm expiry of/).click();
  await signAs(page, admin, 'Confirm expiry');
  await button(page, 'Dispose of it now').click();
}

/** From an open Dispose to its receipt. Without a `party`, the one that is filled in takes it. */
export async function sendAway(
  page: Page,
  disposal: {
    party?: string;
    orderNo: string;
    scans: string[];
    count: Figures;
    signers: [Signer, Signer];
  },
) {
  if (disposal.party) await choose(page, '(Distributor|Vendor|Registrant)', disposal.party);
  await field(page, 'Order number').fill(disposal.orderNo);
  await clickContinue(page);
  for (const seal of disposal.scans) await enterSeal(page, seal);
  await enterCount(page, disposal.count);
  await signAs(page, disposal.signers[0]);
  await signAs(page, disposal.signers[1], 'Confirm release');
}
