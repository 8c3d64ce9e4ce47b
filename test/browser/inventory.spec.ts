import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { addDays } from '@vialtrail/core/time';

import { arrangeCustody, equip, handOver, waste } from '../../server/test/support/custody';

import { expectRowsInOrder } from './support/lists';
import { openSignedIn, SIZES, typeCode } from './support/tablet';
import { expect, test } from './support/test';

const itemRows = (page: Page) => page.getByRole('button', { name: /S-\d+ ·/ });
const tap = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();

test('inventory is searched, and filtered by unit, drug, state and expiry', async ({
  page,
  agency,
  server,
}) => {
  const { admin, medic, ambulance, receipt, receive, record } = await equip(agency, server.clock);
  const ketamine = await agency.addDrug({ name: 'Ketamine', concentration: '500 mg/10 mL' });
  await record([
    receipt({ bagSeal: 'S-1', lotNo: 'KX-40' }),
    receipt({ bagSeal: 'S-2', toUnitId: ambulance.id, toStaffId: medic.id }),
    receipt({ bagSeal: 'S-3', drugId: ketamine.id, expiry: addDays(server.clock.now(), 9) }),
  ]);
  await record([waste(await receive({ bagSeal: 'S-4' }), 10)], { witness: medic });
  const filterBy = async (field: string, choice: string) => {
    await tap(page, 'Filter');
    await tap(page, 'Clear all');
    await tap(page, `${field}:`);
    await tap(page, choice);
    await tap(page, 'Show items');
  };

  await openSignedIn(page, admin);
  await tap(page, 'Expiring in 30 days: 1');
  await expect(itemRows(page)).toHaveText([/S-3.*Expires/]);
  await page.getByRole('checkbox', { name: 'Expiring in 30 days' }).click();
  await expect(itemRows(page)).toHaveCount(3);

  await page.getByRole('searchbox').fill('kx-40');
  await expect(itemRows(page)).toHaveText([/S-1/]);
  await expect(page.getByText('KX-40', { exact: true })).toBeVisible();
  await page.getByRole('searchbox').fill('s-4');
  await expect(page.getByText('KX-40', { exact: true })).toBeHidden();
  await tap(page, 'Search past items');
  await expect(itemRows(page)).toHaveText([/S-4.*Wasted/]);
  await page.getByRole('searchbox').clear();

  await filterBy('Unit', 'Ambulance 7');
  await expect(itemRows(page)).toHaveText([/S-2/]);
  await filterBy('Drug', 'Ketamine');
  await expect(itemRows(page)).toHaveText([/S-3/]);
});

test('a list that is longer than its initial row limit scrolls to its last row', async ({
  page,
  agency,
  server,
}) => {
  const { admin, receipt, record } = await equip(agency, server.clock);
  await record(Array.from({ length: 210 }, (_, index) => receipt({ bagSeal: `S-${index + 1}` })));

  await openSignedIn(page, admin);
  await page.getByRole('tab', { name: 'Inventory' }).click();
  await itemRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(page.getByRole('button', { name: 'S-210 ·' })).toBeInViewport({ timeout: 200 });
  }).toPass();
});

test("a scanned item's timeline shows each step with its evidence, and outlasts a resize", async ({
  page,
  agency,
  server,
}) => {
  const { admin, medic, partner, receive, record, current } = await equip(agency, server.clock);
  const bag = await receive({ bagSeal: 'S-1' });
  await record(handOver(bag, medic), { witness: medic });

  await openSignedIn(page, admin);
  await page.getByRole('tab', { name: 'Inventory' }).click();
  await tap(page, 'Scan');
  await typeCode(page.getByRole('textbox', { name: 'Seal, pack or badge code' }), 's-1');
  await expect(page.getByRole('article')).toHaveCount(2);
  await record([waste(await current(bag), 2)], { actor: medic, witness: partner });

  await expect(page.getByRole('article', { name: '2 vials wasted: contaminated' })).toHaveText(
    /Morgan Medic, witnessed by Parker Partner.*8 left.*Seal scanned.*Counted 8/,
  );
  const handedOver = page.getByRole('article', { name: 'Handed over to Ambulance 7' });
  await expect(handedOver).toHaveText(/Avery Admin to Morgan Medic.*10 left.*Counted 10/);
  await expect(page.getByText('Record verified')).toBeVisible();

  await page.setViewportSize(SIZES.phone);
  await handedOver.getByRole('button', { name: 'Open what Morgan Medic signed' }).click();
  for (const name of ['Signature of Morgan Medic', 'Photo of Morgan Medic']) {
    await expect(page.getByRole('dialog').getByRole('img', { name })).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
  }
});

test("an abandoned count's alert opens it on the item's timeline", async ({
  page,
  agency,
  server,
}) => {
  const { admin, medic, receive } = await equip(agency, server.clock);
  const counts = [{ itemId: (await receive()).id, expected: 10, counted: 8 }];
  await medic.create('/abandoned-counts', {
    id: randomUUID(),
    deviceId: 'tablet',
    at: server.clock.now(),
    counts,
  });
  await openSignedIn(page, admin);

  await tap(page, /^Alerts/);
  await page.getByRole('button', { name: /^A count was left.*(Today|Yesterday)/ }).click();

  await expectRowsInOrder(page.getByRole('article'), [
    /Count left unfinished.*Morgan Medic.*expected 10, counted 8/,
    /10 vials received/,
  ]);
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Auckland']) {
  test.describe(`on a device in ${timezoneId}`, () => {
    test.use({ timezoneId, ownServer: true });

    test("an expiry keeps its date, and passes at the company's midnight", async ({
      page,
      server,
    }) => {
      server.clock.set('2027-01-08T05:58:00Z');
      const { admin, receipt, record } = await arrangeCustody(server);
      await record([
        receipt({ bagSeal: 'S-1', expiry: '2027-01-07' }),
        receipt({ bagSeal: 'S-2', expiry: '2027-11-30' }),
      ]);
      await page.clock.setFixedTime('2027-01-08T05:59:00Z');

      await openSignedIn(page, admin);
      const tile = page.getByRole('button', { name: 'Expiring in 30 days: 1' });
      await expect(tile).toContainText('First on January 7');
      await page.getByRole('tab', { name: 'Inventory' }).click();
      await expectRowsInOrder(itemRows(page), [/Expires Jan 7/, /In stock/]);
      await tap(page, /S-2/);
      await expect(page.getByText('Nov 30, 2027', { exact: true })).toBeVisible();

      await page.clock.setFixedTime('2027-01-08T06:00:00Z');
      await expectRowsInOrder(itemRows(page), [/Past expiry/, /In stock/]);
      await page.getByRole('tab', { name: 'Dashboard' }).click();
      await expect(tile).toContainText('1 past expiry');
    });
  });
}
