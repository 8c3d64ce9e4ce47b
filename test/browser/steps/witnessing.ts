import type { Page } from '@playwright/test';

import { choosePhoto, drawSignature, typeCode } from '../support/tablet';
import { expect } from '../support/test';

interface Signer {
  name: string;
  /** Left out for someone who is signed in, or has shown their badge already. */
  badge?: string;
}

export const currentStep = (page: Page) => page.getByRole('region', { name: 'Current step' });

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string | RegExp) =>
  currentStep(page).getByRole('textbox', { name, exact: true });

export const clickContinue = (page: Page) => button(page, 'Continue').click();

export const enterSeal = (page: Page, seal: string) =>
  typeCode(field(page, /^(Seal|Label) number$/), seal);

export const showBadge = (page: Page, { badge }: { badge: string }) =>
  typeCode(field(page, 'Badge code'), badge);

export async function choose(page: Page, label: string, option: string) {
  await button(page, new RegExp(`^${label}:`)).click();
  await page.getByRole('dialog').getByRole('button', { name: option }).first().click();
}

/** One round of a blind count: a figure for each line, in the order asked, or by the drug's name. */
export async function enterCount(page: Page, figures: number | number[] | Record<string, number>) {
  const lines = Object.entries(typeof figures === 'number' ? [figures] : figures);
  for (const [index, inOrder] of lines.entries()) {
    const keypad = field(page, /^Count of/);
    const asked = await keypad.getAttribute('aria-label');
    const [, figure] = lines.find(([drug]) => asked?.startsWith(`Count of ${drug}`)) ?? inOrder;
    await keypad.fill(String(figure));
    await button(page, index === lines.length - 1 ? 'Confirm count' : 'Next').click();
  }
}

/** A signer's step up to its last button: badge, photo where one is asked for, and signature. */
export async function fillSignerStep(page: Page, { name, badge }: Signer) {
  const heading = currentStep(page).getByRole('heading', { name, exact: true });
  await expect(heading.or(field(page, 'Badge code'))).toBeVisible();
  if (badge && !(await heading.isVisible())) await showBadge(page, { badge });
  await expect(heading).toBeVisible();

  const photo = button(page, `Take photo: Photo of ${name}`);
  if (await photo.isVisible()) {
    await choosePhoto(photo);
    await expect(button(page, `Retake: Photo of ${name}`)).toBeVisible();
  }
  await drawSignature(page);
}

/** The last signer's `ending` is the action's own button, such as "Record waste". */
export async function signAs(page: Page, signer: Signer, ending = 'Continue') {
  await fillSignerStep(page, signer);
  await button(page, ending).click();
}

export async function closeReceipt(page: Page, standing = 'Saved on the server') {
  await expect(currentStep(page).getByText(standing).first()).toBeVisible();
  await button(page, 'Done').click();
}

/** From an open Transfer to its receipt, face to face. */
export async function handOverOnScreen(
  page: Page,
  handOver: {
    seal: string;
    from: Signer;
    to: Required<Signer>;
    count: Parameters<typeof enterCount>[1];
  },
) {
  await enterSeal(page, handOver.seal);
  await showBadge(page, handOver.to);
  await signAs(page, handOver.from);
  await enterCount(page, handOver.count);
  await signAs(page, handOver.to, 'Accept custody');
}

/** From an open Record loss to the first signer's step. */
export async function describeLoss(
  page: Page,
  loss: { seal: string; kind: 'Waste' | 'Breakage' | 'Other'; qty: number; reason: string },
) {
  await enterSeal(page, loss.seal);
  await page.getByRole('radio', { name: loss.kind }).click();
  await field(page, 'Quantity').fill(String(loss.qty));
  await field(page, 'Reason').fill(loss.reason);
  await clickContinue(page);
}
