import type { Locator, Page } from '@playwright/test';

import type { Custody } from '../../../server/test/support/custody';
import type { TestServer } from '../../../server/test/support/server';
import { button, currentStep } from '../steps/witnessing';
import { checkAccessibility } from '../support/axe';

/** By the screen component's name: a function that opens the screen and runs axe on it. */
export type ScreenChecks = Record<
  string,
  (page: Page, fixtures: { custody: Custody; server: TestServer }) => Promise<void>
>;

export const findButton = (page: Page, prefix: string) =>
  button(page, new RegExp(`^${prefix}`)).first();

/** Opens a tab's first screen, then clicks the button that starts with each prefix. */
export async function openTab(page: Page, name: string, ...buttonPrefixes: string[]) {
  const tab = page.getByRole('tab', { name });
  const title = page.getByRole('heading', { name, level: 1 });
  await tab.click();
  // A press on the focused tab pops its stack.
  if (!(await title.isVisible())) await tab.click();
  await title.waitFor();
  for (const prefix of buttonPrefixes) await findButton(page, prefix).click();
}

/** Checks the sheet that `trigger` opens, and closes it. */
export async function checkSheet(trigger: Locator) {
  const dialog = trigger.page().getByRole('dialog');
  await trigger.click();
  await checkAccessibility(dialog);
  await dialog.getByRole('button', { name: /^(Close|Cancel)$/ }).click();
}

/** Checks the first step of the witnessed flow that `trigger` opens, and closes it. */
export async function checkFlow(trigger: Locator) {
  const page = trigger.page();
  await trigger.click();
  await checkAccessibility(currentStep(page));
  await button(page, 'Close').click();
}
