import type { Page } from '@playwright/test';

import { count, type Custody } from '../../server/test/support/custody';

import { test } from './steps/equipped';
import { openApp, signIn } from './support/tablet';
import { expect } from './support/test';

const systemAlert = (page: Page) => page.getByLabel('System alerts').getByRole('button');
const livePill = (page: Page) =>
  page.getByText('Live', { exact: true }).filter({ visible: true }).last();

async function miscount({ receive, record, medic }: Custody) {
  const item = await receive();
  await record([count(item, 9)], { witness: medic });
  return item;
}

test('a new discrepancy alerts every admin, and tapping the alert opens it', async ({
  page,
  agency,
  custody,
  anotherTablet,
}) => {
  const colleague = await anotherTablet();
  await signIn(page, agency.admin);
  await signIn(colleague, await agency.addStaff({ role: 'admin' }));
  for (const tablet of [page, colleague]) await expect(livePill(tablet)).toBeVisible();

  const item = await miscount(custody);
  await Promise.all([
    expect(systemAlert(colleague)).toContainText(`${item.bagSeal}: expected 10, counted 9`),
    systemAlert(page).click(),
  ]);
  await expect(page.getByRole('button', { name: /^Resolve\b/ })).toBeVisible();
});

test('after time away, a backlog is one alert, and muted kinds are only listed', async ({
  page,
  agency,
  custody,
}) => {
  await agency.admin.put('/account/preferences', { mutedNotifications: ['hospital_restock'] });
  await signIn(page, agency.admin);
  await expect(livePill(page)).toBeVisible();

  await page.goto('about:blank');
  for (let bag = 0; bag < 5; bag++) await miscount(custody);
  await custody.receive({ source: 'hospital_restock' });
  await openApp(page);
  await expect(systemAlert(page)).toContainText('4 more are waiting in Alerts');

  await page.getByRole('button', { name: 'Alerts, 5 new' }).click();
  await expect(page.getByRole('button', { name: 'A hospital restocked' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Alerts', exact: true })).toBeVisible();
});

test('with the socket down, news and alerts come by polling until it is back', async ({
  page,
  agency,
  custody,
}) => {
  let blocked = true;
  await page.routeWebSocket('**/live', (socket) =>
    blocked ? socket.close() : socket.connectToServer(),
  );
  await signIn(page, agency.admin);
  await expect(page.getByText('Connecting')).toBeVisible();

  await miscount(custody);
  await expect(systemAlert(page)).toContainText('New discrepancy');
  await expect(page.getByText('Counted 9 of 10 fentanyl')).toBeVisible();
  blocked = false;
  await expect(livePill(page)).toBeVisible({ timeout: 40_000 });
});

test('a deactivated admin is signed out at once', async ({ page, agency }) => {
  const leaver = await agency.addStaff({ role: 'admin' });
  await signIn(page, leaver);
  await expect(livePill(page)).toBeVisible();
  await agency.admin.patch(`/staff/${leaver.id}`, { active: false });
  await expect(page.getByRole('textbox', { name: 'User ID' })).toBeVisible();
});
