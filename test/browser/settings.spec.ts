import type { Page } from '@playwright/test';

import type { Person } from '../../server/test/support/agency';
import { clientOf } from '../../server/test/support/client';
import { equip, handOver } from '../../server/test/support/custody';

import { choosePhoto, capturePrintedPage, openSignedIn, signIn, typeCode } from './support/tablet';
import { expect, test } from './support/test';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function openSetting(page: Page, admin: Person, title: string) {
  await openSignedIn(page, admin);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, new RegExp(`^${title}`)).click();
}

async function importFile(page: Page, lines: string[]) {
  await button(page, 'Import').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a CSV file').click();
  const buffer = Buffer.from(`\ufeff${lines.join('\r\n')}`);
  await (await chooser).setFiles({ name: 'roster.csv', mimeType: 'text/csv', buffer });
}

const credential = (page: Page, name: string) =>
  page.getByRole('group', { name }).locator('> :last-child').innerText();

test('acceptance check 2: new staff get a user ID, a temporary password and a badge', async ({
  page,
  agency,
  server,
}) => {
  await openSetting(page, agency.admin, 'Staff');
  await button(page, 'Add staff').click();
  await page.getByLabel('Name', { exact: true }).fill('Test Medic');
  await page.getByRole('radio', { name: 'Field staff' }).click();
  await choosePhoto(button(page, 'Library'));
  await expect(page.getByRole('img', { name: 'Photo of this person' })).toBeVisible();
  await button(page, 'Save').click();

  await expect(page.getByRole('img', { name: 'Badge QR code of Test Medic' })).toBeVisible();
  const userId = await credential(page, 'User ID');
  const password = await credential(page, 'Temporary password');
  const { body } = await clientOf(server.url).post('/auth/signin', { userId, password });
  expect(body).toMatchObject({
    mustChangePassword: true,
    staff: { name: 'Test Medic', role: 'field', photoUrl: expect.stringContaining('/media/') },
  });
});

test('Add another opens an empty staff form, ready for the name', async ({ page, agency }) => {
  const nameField = page.getByLabel('Name', { exact: true });
  await openSetting(page, agency.admin, 'Staff');
  await button(page, 'Add staff').click();
  await nameField.fill('First Medic');
  await button(page, 'Save').click();

  await button(page, 'Add another').click();

  await expect(nameField).toHaveValue('');
  await expect(nameField).toBeFocused();
});

test('a staff photo can be removed', async ({ page, agency }) => {
  const { admin } = agency;
  await admin.patch(`/staff/${admin.id}`, { photoUrl: await admin.uploadPhoto() });
  await openSetting(page, admin, `${admin.name}.*your photo and badge`);

  await button(page, 'Edit').click();
  await button(page, 'Remove photo').click();
  await button(page, 'Save').click();

  await expect(page.getByText('Changes saved')).toBeVisible();
  expect((await admin.read('/staff')).rows).toMatchObject([{ photoUrl: null }]);
});

test('a replaced badge, a reset password and a deactivation each end the old access', async ({
  page,
  agency,
  server,
}) => {
  const medic = await agency.addStaff({ name: 'Morgan Medic' });
  const signsIn = async (badge: string, password: string) =>
    (await clientOf(server.url).post('/auth/signin', { badge, password })).status === 200;
  await openSetting(page, agency.admin, 'Staff');
  await button(page, /Morgan Medic/).click();

  await button(page, 'Badge').click();
  await button(page, 'Replace badge').click();
  await button(page, 'Replace').click();
  await expect(page.getByText('This is the new badge')).toBeVisible();
  const badge = await credential(page, 'Badge code');
  expect(await signsIn(medic.badge, medic.password)).toBe(false);
  await button(page, 'Close').click();

  await button(page, 'Reset password').click();
  await button(page, 'Reset').click();
  const password = await credential(page, 'Temporary password');
  expect(await signsIn(badge, medic.password)).toBe(false);
  expect(await signsIn(badge, password)).toBe(true);
  await button(page, 'Done').click();

  await button(page, 'Edit').click();
  await page.getByRole('switch', { name: 'Active' }).click();
  await button(page, 'Save').click();
  await expect(button(page, /Morgan Medic.*Inactive/)).toBeVisible();
  expect(await signsIn(badge, password)).toBe(false);
});

test('acceptance check 3: a CSV creates 3 staff and reports the row with an unknown unit', async ({
  page,
  agency,
}) => {
  await agency.addUnit({ name: 'Station 1' });
  await openSetting(page, agency.admin, 'Staff');
  await importFile(page, [
    'Name,Role,Unit',
    '"Núñez, José",field,Station 1',
    'Kim <b>Lee</b>,field,Station 1',
    'Sam Stray,field,Station 9',
    'Dana Chief,admin,Station 1',
  ]);
  await expect(page.getByText('3 new people · 1 row with an error')).toBeVisible();
  await expect(page.getByText('Line 4')).toBeVisible();
  await expect(page.getByText(/Station 9/)).toBeVisible();

  await button(page, 'Create 3 accounts').click();
  await expect(page.getByText('3 accounts created · 1 row with an error')).toBeVisible();
  const printed = await capturePrintedPage(button(page, 'Print badges and passwords'));
  await expect(printed.locator('.badge:has(svg) h2')).toHaveText([
    'Núñez, José',
    'Kim <b>Lee</b>',
    'Dana Chief',
  ]);
  await printed.close();

  await button(page, 'Done').click();
  await button(page, 'Leave').click();
  await expect(button(page, /Núñez, José/)).toBeVisible();
  expect((await agency.admin.read('/staff')).rows).toHaveLength(4);
});

test('an import skips people who exist, and carries on after a lost reply', async ({
  page,
  agency,
}) => {
  await agency.addUnit({ name: 'Ward' });
  await openSetting(page, agency.admin, 'Staff');
  const nurses = Array.from({ length: 120 }, (_, index) => `Nurse ${index},field,Ward`);
  await importFile(page, ['name,role,unit', `${agency.admin.name},admin,Ward`, ...nurses]);
  await expect(page.getByText('120 new people · 1 name already on the staff')).toBeVisible();

  let batches = 0;
  await page.route('**/staff/import', async (route) => {
    const response = await route.fetch();
    await (++batches === 2 ? route.abort() : route.fulfill({ response }));
  });
  await button(page, 'Create 120 accounts').click();
  await expect(page.getByText('Stopped after 100 of 120')).toBeVisible();
  await button(page, 'Resume').click();
  await expect(page.getByText('120 accounts created')).toBeVisible();
  expect((await agency.admin.read('/staff?limit=200')).rows).toHaveLength(121);
});

test('a refused form names the field and keeps what was typed', async ({ page, agency }) => {
  await openSetting(page, agency.admin, 'Vendors');
  await button(page, 'Add your first vendor').click();
  await page.getByLabel('Name', { exact: true }).fill('Harbor Medical');
  await page.getByLabel('DEA or registration number').fill('RH1234564');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([/check digit/, /Check the marked fields/]);
  await expect(page.getByRole('dialog')).not.toContainText('registrationNo');

  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await page.getByLabel('DEA or registration number').fill('RH1234563');
  await button(page, 'Save').click();
  await expect(button(page, /Harbor Medical/)).toBeVisible();
});

test('a drug is saved with its suggested strength and its barcodes, without the lot', async ({
  page,
  agency,
}) => {
  await openSetting(page, agency.admin, 'Drugs');
  await button(page, 'Add drug').click();
  await page.getByLabel('Name', { exact: true }).fill('Fentanyl');
  await page.getByLabel('Concentration').fill('100 mcg/2 mL');
  await page.getByRole('radio', { name: 'II', exact: true }).click();
  await button(page, 'Yes, fill it in').click();
  for (const code of ['01003040990942241728020010A1', '0409-9094-12']) {
    await button(page, 'Add a barcode').click();
    await typeCode(page.getByLabel('Barcode or NDC'), code);
  }
  await page.getByRole('textbox', { name: '00304099094224' }).fill('25');
  await button(page, 'Save').click();

  await expect(page.getByText('25 vials per pack')).toBeVisible();
  expect((await agency.admin.read('/drugs')).rows[0]).toMatchObject({
    amountPerUnit: 100,
    amountUnit: 'mcg',
    volumeMl: 2,
    barcodes: [
      { code: '00304099094224', packCount: 25 },
      { code: '0409-9094-12', packCount: null },
    ],
  });
});

test('a malformed amount is refused, not saved as empty', async ({ page, agency }) => {
  await openSetting(page, agency.admin, 'Drugs');
  await button(page, 'Add drug').click();
  await page.getByLabel('Name', { exact: true }).fill('Fentanyl');
  await page.getByLabel('Concentration').fill('10 mcg/mL');
  await page.getByRole('radio', { name: 'II', exact: true }).click();
  await page.getByLabel('Amount in one vial').fill('2,500');

  await button(page, 'Save').click();

  await expect(page.getByText('Check the marked fields')).toBeVisible();
  expect((await agency.admin.read('/drugs')).rows).toEqual([]);
});

test('a malformed pack count does not erase the stored one', async ({ page, agency }) => {
  const barcodes = [{ code: '00304099094224', packCount: 25 }];
  await agency.addDrug({ barcodes });
  await openSetting(page, agency.admin, 'Drugs');
  await button(page, 'Edit').click();
  await page.getByRole('textbox', { name: '00304099094224' }).fill('2x');

  await button(page, 'Save').click();

  await expect(page.getByText('Give each pack a count above 0')).toBeVisible();
  expect((await agency.admin.read('/drugs')).rows).toMatchObject([{ barcodes }]);
});

test('Back from a checklist step does not return to an earlier step', async ({ page, agency }) => {
  await openSignedIn(page, agency.admin);
  for (const step of [/^Add your vendors/, /^Add your drugs/]) {
    await page.getByRole('tab', { name: 'Dashboard' }).click();
    await button(page, step).click();
    await button(page, 'Close').click();
  }

  await button(page, 'Back').click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('the kit settings appear only while kits are switched on', async ({ page, agency }) => {
  const kitWordField = page.getByLabel('Your word for a kit');
  await openSetting(page, agency.admin, 'Company');
  await expect(page.getByLabel('Company name')).toBeVisible();
  await expect(kitWordField).toBeHidden();

  await page.getByRole('checkbox', { name: 'Sealed boxes' }).click();

  await expect(kitWordField).toBeVisible();
});

test('switching par levels on lets a unit set them', async ({ page, agency }) => {
  await agency.addDrug();
  await openSetting(page, agency.admin, 'Company');
  await page.getByRole('checkbox', { name: 'Par levels' }).click();
  await button(page, 'Save changes').click();
  await expect(page.getByText('Company saved')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /^Units/).click();
  await button(page, 'Add your first unit').click();
  await page.getByLabel('Name', { exact: true }).fill('Medic 7');
  await button(page, /^Type/).click();
  await button(page, 'Ambulance').click();
  await button(page, 'Add a par level').click();
  await button(page, /^Fentanyl/).click();
  await page.getByRole('textbox', { name: 'Fentanyl' }).fill('4');
  await button(page, 'Save').click();
  await expect(page.getByText('Schedule II · par 4')).toBeVisible();
});

test('an admin mutes an alert, changes their password and signs out', async ({ page, agency }) => {
  const { admin } = agency;
  await openSetting(page, admin, 'Notifications');
  await page.getByRole('switch', { name: 'Expiring stock' }).click();
  await expect
    .poll(() => admin.read('/account/preferences'))
    .toEqual({ mutedNotifications: ['expiry'] });
  await button(page, 'Close').click();

  const password = 'amber vial ledger';
  await button(page, 'Change password').click();
  await page.getByLabel('Current password').fill(admin.password);
  await page.getByLabel('New password', { exact: true }).fill(password);
  await page.getByLabel('Repeat new password').fill(password);
  await button(page, 'Save password').click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();

  await signIn(page, { userId: admin.userId, password });
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test('acceptance check 12: a deleted admin cannot sign in, and reads "deleted user"', async ({
  page,
  agency,
  server,
}) => {
  const { admin: leaver, receive } = await equip(agency, server.clock);
  const item = await receive({}, { actor: leaver });
  await openSetting(page, leaver, 'Delete account');
  await expect(page.getByText('You are the only administrator')).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByLabel('Your password').fill(leaver.password);
  await button(page, 'Delete my account').click();
  await expect(page.getByRole('alert')).toContainText('last admin');

  const successor = await agency.addStaff({ name: 'Second Admin', role: 'admin' });
  await button(page, 'Delete my account').click();
  await page.getByLabel('User ID').fill(leaver.userId);
  await page.getByLabel('Password').fill(leaver.password);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText(/password/i);

  await signIn(page, successor);
  await page.getByRole('tab', { name: 'Inventory' }).click();
  await button(page, new RegExp(item.bagSeal)).click();
  await expect(page.getByText(/^deleted user at/).last()).toBeVisible();
  await expect(page.getByText(leaver.name)).toHaveCount(0);
});

test('a rename does not undo a deactivation made meanwhile, and their stock is listed', async ({
  page,
  agency,
  server,
}) => {
  const { admin, medic, receive, packKit } = await equip(agency, server.clock);
  const item = await receive({ toStaffId: medic.id });
  const { kit } = await packKit([
    await receive({ toStaffId: medic.id }),
    await receive({ toStaffId: medic.id }),
  ]);
  await openSetting(page, admin, 'Staff');
  await button(page, new RegExp(medic.name)).click();
  await button(page, 'Edit').click();
  await page.getByLabel('Name', { exact: true }).fill('Morgan Leaver');
  await admin.patch(`/staff/${medic.id}`, { active: false });
  await button(page, 'Save').click();

  await expect(button(page, /Morgan Leaver.*Inactive/)).toBeVisible();
  await expect(button(page, `Hand over ${item.bagSeal}`)).toBeVisible();
  await expect(button(page, `Hand over ${kit.name}`)).toBeVisible();
  await expect(button(page, /^Hand over/)).toHaveCount(2);
});

test('making a unit inactive warns of the stock that it holds', async ({
  page,
  agency,
  server,
}) => {
  const { admin, ambulance, receive } = await equip(agency, server.clock);
  await receive({ toUnitId: ambulance.id });
  await openSetting(page, admin, 'Units');
  await button(page, new RegExp(`^${ambulance.name}`)).click();
  await button(page, 'Edit').click();

  await page.getByRole('switch', { name: 'Active' }).click();

  await expect(page.getByText('It still holds 1 item')).toBeVisible();
});

test('a unit shows the stock that is on its way there', async ({ page, agency, server }) => {
  const { admin, medic, ambulance, receive, record } = await equip(agency, server.clock);
  await receive({ toUnitId: ambulance.id });
  const [release] = handOver(await receive({ qty: 2 }), medic);
  await record([release], { witness: medic });
  await openSetting(page, admin, 'Units');

  await button(page, new RegExp(`^${ambulance.name}`)).click();

  await expect(page.getByText('2 on the way')).toBeVisible();
});
