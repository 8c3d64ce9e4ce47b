import type { Page } from '@playwright/test';

import { typeCode } from '../support/tablet';
import { expect } from '../support/test';

import {
  button,
  closeReceipt,
  currentStep,
  enterCount,
  enterSeal,
  field,
  clickContinue,
  signAs,
} from './witnessing';

type Signer = Parameters<typeof signAs>[1];
type Figures = Parameters<typeof enterCount>[1];

/** Opens one of the Custody tab's lists or flows, from wherever that tab was left. */
export async function openInCustody(page: Page, title: string) {
  const tab = page.getByRole('tab', { name: 'Custody' });
  await tab.click();
  await tab.click();
  await expect(page.getByRole('heading', { name: 'Custody', level: 1 })).toBeVisible();
  await button(page, new RegExp(`^${title}\\b`)).click();
}

/** `list` is the company's word, such as "Boxes". */
export async function openKit(page: Page, list: string, name: string) {
  await openInCustody(page, list);
  await button(page, new RegExp(`^${name}\\b`))
    .first()
    .click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function moreActions(page: Page, action: string) {
  await button(page, 'More actions').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${action}`) })
    .click();
}

/** Scans the new seal of each bag that was cut open, given by its old seal. */
export async function resealBags(page: Page, newSeals: Record<string, string>) {
  const waiting = new Map(Object.entries(newSeals));
  while (waiting.size > 0) {
    const scanner = field(page, new RegExp(`^New seal for (${[...waiting.keys()].join('|')})$`));
    const old = String(await scanner.getAttribute('aria-label')).replace('New seal for ', '');
    await typeCode(scanner, String(waiting.get(old)));
    waiting.delete(old);
  }
}

interface Packing {
  /** By old seal, each opened bag's new seal and what is left in it. */
  bags?: Record<string, [newSeal: string, left: number]>;
  oldSeal?: string;
  newSeal: string;
  /** What the kit then holds, by the drug's name. */
  count: Record<string, number>;
  signers: [Signer, Signer];
}

/** From the step that says what goes in, to the receipt. */
export async function packAndSeal(page: Page, packing: Packing) {
  const { bags = {}, oldSeal, newSeal, count, signers } = packing;
  await expect(button(page, 'Continue')).toBeVisible();
  const picks = await currentStep(page)
    .getByText(/ · lot .+ · expires /)
    .allInnerTexts();
  await clickContinue(page);
  for (const pick of picks) await enterSeal(page, pick.replace(/ · .*/, ''));
  const opened = Object.entries(bags);
  await resealBags(page, Object.fromEntries(opened.map(([old, [seal]]) => [old, seal])));
  if (oldSeal) await typeCode(field(page, 'Old seal number'), oldSeal);
  await typeCode(field(page, 'New seal number'), newSeal);
  await countPiles(page, {
    ...Object.fromEntries(opened.map(([old, [, left]]) => [`Left in ${old}`, left])),
    ...count,
  });
  await signAs(page, signers[0]);
  await signAs(page, signers[1], 'Pack and seal');
}

/** From a kit's detail, and back to it. */
export async function fillToPar(page: Page, packing: Packing) {
  await button(page, 'Fill to par').click();
  await packAndSeal(page, packing);
  await closeReceipt(page);
}

/** A count in which each line takes the figure of the first pattern that its label matches. */
export async function countPiles(page: Page, figures: Record<string, number>) {
  const lines = Object.entries(figures);
  for (const place of lines.keys()) {
    const keypad = field(page, /^Count of/);
    const asked = String(await keypad.getAttribute('aria-label'));
    await keypad.fill(String(lines.find(([pattern]) => asked.match(pattern))?.[1]));
    await button(page, place === lines.length - 1 ? 'Confirm count' : 'Next').click();
  }
}

/** From an open Replace seal at its reason, to the receipt. */
export async function reseal(
  page: Page,
  sealing: { newSeal: string; count: Figures; signers: [Signer, Signer] },
) {
  await expect(currentStep(page).getByRole('radio', { checked: true })).toBeVisible();
  await clickContinue(page);
  await typeCode(field(page, 'New seal number'), sealing.newSeal);
  await enterCount(page, sealing.count);
  await signAs(page, sealing.signers[0]);
  await signAs(page, sealing.signers[1], 'Confirm new seal');
}
