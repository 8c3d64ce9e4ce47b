import { createFirstAdmin } from '../../server/src/staff/create';

import { openApp, signIn } from './support/tablet';
import { expect, test } from './support/test';

test('acceptance check 1: a fresh install reaches a Dashboard with all counts at 0', async ({
  page,
  server,
}) => {
  const { userId, temporaryPassword } = await createFirstAdmin(server, 'First Admin');
  await signIn(page, { userId, password: temporaryPassword });

  const choosePassword = async (password: string) => {
    await page.getByLabel('New password', { exact: true }).fill(password);
    await page.getByLabel('Repeat new password').fill(password);
    await page.getByRole('button', { name: 'Save password' }).click();
  };
  await choosePassword('too short');
  await expect(page.getByText('Use at least 10 characters')).toBeVisible();
  await choosePassword('amber vial ledger');

  await page.getByLabel('Company name').fill('Riverside Fire');
  await page.getByLabel('License number').fill('TX-300412');
  await page.getByRole('button', { name: 'Headquarters time zone' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Mountain Time' }).click();
  await page.getByLabel('Daily report time').fill('06:30');
  await page.getByRole('radio', { name: 'Fire department' }).click();
  await page.getByRole('checkbox', { name: 'Diazepam' }).click();
  await page.getByRole('button', { name: 'Create company' }).click();

  for (const count of [
    'Open discrepancies',
    'Expiring in 30 days',
    'Active victims',
    'In transit',
  ]) {
    await expect(page.getByRole('button', { name: `${count}: 0.` })).toBeVisible();
  }
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Drugs/ }).click();
  await expect(page.getByRole('button', { name: 'Fentanyl 100 mcg/2 mL' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Diazepam' })).toBeHidden();
});

test('a scanned badge signs in, but only with the password', async ({ page, agency, camera }) => {
  const { admin } = agency;
  await openApp(page);
  await camera.show((await admin.read(`/staff/${admin.id}/badge`)).qr, 'qrcode');
  await page.getByRole('button', { name: 'Scan badge' }).click();
  await expect(page.getByText('Badge scanned')).toBeVisible();
  await expect(page.getByLabel('Password')).toBeFocused();

  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('alert')).toHaveText('Enter your password');
  await page.getByLabel('Password').fill(admin.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test('a wrong password and a lost connection are told apart, and keep what was typed', async ({
  page,
  context,
  agency,
}) => {
  await openApp(page);
  const password = page.getByLabel('Password');
  await page.getByLabel('User ID').fill(agency.admin.userId);
  await password.fill('not the password');
  await password.press('Enter');
  await expect(page.getByRole('alert')).toContainText(/password/i);

  await context.setOffline(true);
  await password.fill(agency.admin.password);
  await password.press('Enter');
  await expect(page.getByRole('button', { name: 'No connection' })).toBeVisible();

  await context.setOffline(false);
  await password.press('Enter');
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test('a server address is kept only once a server answers there', async ({ page, server }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Server:' }).click();
  await page.getByLabel('Server address').fill(`${server.url}/elsewhere`);
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await expect(page.getByRole('alert')).toContainText('No Vialtrail server answered');

  await page.getByLabel('Server address').fill(`${server.url}/`);
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a field account is sent to the field app', async ({ page, agency }) => {
  await signIn(page, await agency.addStaff());
  await expect(page.getByRole('heading', { name: 'Use the field app' })).toBeVisible();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('a first load that fails says so, and Retry opens the app', async ({ page, agency }) => {
  await page.route('**/working-set*', (route) => route.abort());
  await signIn(page, agency.admin);
  await expect(page.getByRole('heading', { name: 'Your records didn’t load' })).toBeVisible();

  await page.getByRole('button', { name: 'Retry' }).focus();
  await page.unrouteAll();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});
