import { dose, equip } from '../../server/test/support/custody';

import { expectRowsInOrder } from './support/lists';
import { openSignedIn } from './support/tablet';
import { expect, test } from './support/test';

test.use({ companyFields: { setup: 'ems' } });

test("the dashboard follows the field, lists a leaver's stock and opens an action's item", async ({
  page,
  agency,
  server,
}) => {
  const { admin, medic, ambulance, receive, record } = await equip(agency, server.clock);
  const row = (name: RegExp) => page.getByRole('button', { name });
  await openSignedIn(page, admin);
  await expect(page.getByText('Nothing has happened yet')).toBeVisible();
  await expect(row(/No waste is owed/)).toBeHidden();

  const bag = await receive({ toUnitId: ambulance.id, toStaffId: medic.id });
  await expect(row(/10 vials of fentanyl received/)).toBeVisible();

  await record([dose(bag, { amount: 75 })], { actor: medic });
  await admin.patch(`/staff/${medic.id}`, { active: false });

  await expect(row(/Fentanyl 25 mcg \(0.5 mL\).*Morgan Medic.*To waste/)).toBeVisible();
  await expect(row(/Fentanyl 75 mcg.*Missing: Run number/)).toBeVisible();
  await expect(row(/Morgan Medic.*Needs a holder/)).toBeVisible();
  await row(/75 mcg fentanyl given/).click();
  await expect(page.getByRole('article', { name: '75 mcg given' })).toContainText('9 vials left');
});

test('a large delivery floods neither the feed nor an inventory that a flow covers', async ({
  page,
  agency,
  server,
}) => {
  const { admin, receipt, receive, record } = await equip(agency, server.clock);
  await receive({ qty: 7 });
  await record(Array.from({ length: 150 }, () => receipt()));

  await openSignedIn(page, admin);
  await expectRowsInOrder(page.getByRole('button', { name: / received/ }), [
    /Many items/,
    /7 vials/,
  ]);
  await page.getByRole('tab', { name: 'Inventory' }).click();
  await page.getByRole('button', { name: 'Receive stock' }).click();
  await receive();
  await expect(page.getByRole('textbox', { name: 'Pack barcode' })).toBeVisible();
  expect(await page.getByText('In stock').count()).toBeLessThan(50);
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('152 items in 1 unit')).toBeVisible();
});
