import { dose, equip } from '../../server/test/support/custody';
import { signed } from '../app/support/work';

import { seedOutbox } from './support/outbox';
import { openApp, openSignedIn } from './support/tablet';
import { expect, test } from './support/test';

test('acceptance check 10: a reported victim appears within 5 seconds, without a refresh', async ({
  page,
  agency,
}) => {
  const medic = await agency.addStaff();
  await openSignedIn(page, agency.admin);
  await page.getByRole('tab', { name: 'Victims' }).click();
  await expect(page.getByText('No open victims')).toBeVisible();

  await medic.create('/victims', { tag: 'T-101', triage: 'red', locationText: 'Bus, rear door' });

  await expect(page.getByRole('button', { name: /T-101.*Bus, rear door.*Red/ })).toBeVisible({
    timeout: 5000,
  });
  await expect(page.getByRole('group', { name: 'Red: 1 active' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Victims, 1 active' })).toBeVisible();
});

test("a victim's doses lead to their events, a held one awaits review, and the record closes", async ({
  page,
  agency,
  server,
}) => {
  const { admin, medic, ambulance, receive, record, attempt } = await equip(agency, server.clock);
  const bag = await receive({ qty: 1, toUnitId: ambulance.id, toStaffId: medic.id });
  const victim = await medic.create('/victims', {
    tag: 'T-7',
    triage: 'yellow',
    locationText: 'Verge',
  });
  await record([dose(bag, { amount: 75, victimId: victim.id })], { actor: medic });
  await attempt([dose(bag, { amount: 50, victimId: victim.id })], { actor: medic, queued: true });

  await openSignedIn(page, admin);
  await page.getByRole('button', { name: 'Active victims: 1. 1 yellow' }).click();
  await page.getByRole('button', { name: /T-7.*Fentanyl/ }).click();
  await expect(
    page.getByRole('button', { name: /50 mcg \(1 mL\).*Awaiting review/ }),
  ).toBeVisible();
  await page.getByRole('button', { name: /75 mcg \(1.5 mL\).*Morgan Medic/ }).click();
  await expect(page.getByRole('article', { name: '75 mcg given' })).toBeVisible();
  await page.getByRole('button', { name: 'Chain of custody' }).click();
  await page.getByRole('button', { name: 'Open the victim' }).click();

  await page.getByRole('button', { name: 'Close record' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close record' }).click();
  await expect(page.getByText('No open victims')).toBeVisible();
  await page.getByRole('radio', { name: 'Closed' }).click();
  await expect(page.getByRole('button', { name: /T-7.*Fentanyl/ })).toBeVisible();
});

test('a search continues in the closed records', async ({ page, agency }) => {
  for (const tag of ['T-100', 'T-200'])
    await agency.admin.create('/victims', {
      tag,
      triage: 'red',
      locationText: '',
      status: 'closed',
    });
  await openSignedIn(page, agency.admin);
  await page.getByRole('tab', { name: 'Victims' }).click();

  await page.getByPlaceholder('Tag or place').fill('t-1');
  await page.getByRole('button', { name: 'Search closed records' }).click();

  await expect(page.getByRole('button', { name: /^T-/ })).toHaveText([/T-100/]);
});

test('a dose that waits in the outbox shows on its victim', async ({ page, agency, server }) => {
  const { admin, company, receive } = await equip(agency, server.clock);
  const victim = await admin.create('/victims', { tag: 'T-7', triage: 'red', locationText: '' });
  const entry = dose(await receive(), { amount: 100, victimId: victim.id });
  await openSignedIn(page, admin);
  await seedOutbox(page, { id: admin.id, companyId: company.id }, [signed([entry], admin)]);
  await page.route('**/custody-events', (route) => route.abort());

  await openApp(page);
  await page.getByRole('tab', { name: 'Victims' }).click();

  await expect(page.getByRole('button', { name: /100 mcg \(2 mL\).*Pending sync/ })).toBeVisible();
});
