import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Person } from '../../../server/test/support/agency';
import { drawPhoto } from '../../../server/test/support/pictures';

export const SIZES = {
  landscape: { width: 1180, height: 820 },
  portrait: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
};

/** Starts the app, or restarts it. Unlike a reload, a restart also works offline. */
export async function openApp(page: Page) {
  await page.goto('about:blank');
  await page.goto('');
}

export async function signIn(page: Page, person: { userId: string; password: string }) {
  await openApp(page);
  await page.getByRole('textbox', { name: 'User ID' }).fill(person.userId);
  const password = page.getByLabel('Password', { exact: true });
  await password.fill(person.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(password).toBeHidden();
}

/** Starts the app on a new page with a stored session, which is faster than `signIn`. */
export async function openSignedIn(page: Page, person: Person) {
  const { userId, password } = person;
  const { staff, accessToken, refreshToken } = await person.create('/auth/signin', {
    userId,
    password,
  });
  const session = JSON.stringify({ account: staff, tokens: { accessToken, refreshToken } });
  const initScript = await page.addInitScript((session) => {
    localStorage.setItem('opened-before', 'yes');
    localStorage.setItem('secret:sign-in', session);
  }, session);
  await page.goto('');
  await initScript.dispose();
}

/** Types a code into the scanner's field, as a person does when it cannot be scanned. */
export async function typeCode(field: Locator, code: string) {
  await field.fill(code);
  await field.press('Enter');
}

export async function drawSignature(page: Page) {
  const pad = page.getByRole('img', { name: 'Signature pad' }).locator('canvas');
  await pad.hover();
  const { x, y, width, height } = await pad.evaluate((canvas) =>
    canvas.getBoundingClientRect().toJSON(),
  );
  await page.mouse.move(x + width * 0.2, y + height * 0.4);
  await page.mouse.down();
  for (const [step, down] of [0.8, 0.35, 0.7, 0.5].entries()) {
    await page.mouse.move(x + width * (0.3 + step * 0.13), y + height * down);
  }
  await page.mouse.up();
}

/** Taps a control that opens the camera or the library, answers it, and says which it opened. */
export async function choosePhoto(control: Locator) {
  const [chooser] = await Promise.all([
    control.page().waitForEvent('filechooser'),
    control.click(),
  ]);
  const source = (await chooser.element().getAttribute('capture')) ? 'camera' : 'library';
  const buffer = await drawPhoto();
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  return source;
}

/** Taps a control that shares a text file, and gives that file. */
export async function captureSharedFile(control: Locator) {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

/** Taps a control that prints or shares a PDF, and gives the tab that holds its pages. */
export async function capturePrintedPage(control: Locator) {
  // Nobody would close the print dialog, and an open one blocks `tab.pdf()`.
  await control.page().context().addInitScript('window.print = () => {}');
  const [tab] = await Promise.all([control.page().waitForEvent('popup'), control.click()]);
  await tab.waitForURL(/^blob:/);
  return tab;
}
