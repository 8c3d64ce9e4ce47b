import type { Page } from '@playwright/test';

import { addCheckpoint } from '../../server/src/verification/checkpoints';
import { count, dose, on, waste } from '../../server/test/support/custody';
import { runOnPostgres } from '../../server/test/support/database';

import { test } from './steps/equipped';
import { capturePrintedPage, captureSharedFile, openSignedIn } from './support/tablet';
import { expect } from './support/test';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true });

async function openOversight(page: Page, title: string) {
  await page.getByRole('tab', { name: 'Reports' }).click();
  await button(page, new RegExp(`^${title}`)).click();
}

test('loss cases run on the Dashboard until they are filed or judged not significant', async ({
  page,
  custody,
}) => {
  const [stolen, short] = [await custody.receive(), await custody.receive()];
  for (const counted of [9, 10])
    await custody.resolve((await custody.record([count(short, counted)])).discrepancies[0].id);
  await openSignedIn(page, custody.admin);
  await custody.record([{ type: 'lost', ...on(stolen), qty: 4, note: 'Locker forced' }], {
    witness: custody.medic,
  });

  await button(page, /^4 vials of Fentanyl.*Written notice by.*Form 106 by/).click();
  await expect(button(page, /^Form 106 needs your address and DEA number/)).toBeVisible();
  const printed = await capturePrintedPage(button(page, 'Export PDF'));
  await expect(printed.getByRole('row', { name: /Fentanyl.*A1905.*4 vials/ })).toBeVisible();
  await printed.close();
  for (const step of ['Mark notice sent', 'Mark Form 106 filed']) {
    await button(page, step).click();
    await button(page, 'Save').click();
  }
  await expect(text(page, /^Form 106 filed on/)).toBeVisible();

  await button(page, /^1 vial of Fentanyl.*All back on the book/).click();
  await button(page, 'Not significant').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Say why this loss is not significant')).toBeVisible();
  await page.getByLabel('Reason').fill('Found behind the tray');
  await button(page, 'Save').click();
  await expect(text(page, '“Found behind the tray”')).toBeVisible();
  await expect(text(page, 'No open cases')).toBeVisible();

  await page.getByRole('radio', { name: 'Closed' }).click();
  await button(page, /^4 vials of Fentanyl.*Filed/).click();
  await page.getByRole('radio', { name: 'Open' }).click();
  await expect(text(page, /^Form 106 filed on/)).toHaveCount(0);
});

test('verification passes, then names an edited item and opens it', async ({
  page,
  custody,
  server,
}) => {
  const bag = await custody.receive();
  const { code } = await addCheckpoint(
    server.db,
    server.secret,
    custody.company.id,
    server.clock.now(),
  );
  await openSignedIn(page, custody.admin);
  await openOversight(page, 'Verification');
  await expect(text(page, code)).toBeVisible();
  await button(page, 'Verify now').click();
  await expect(text(page, 'No edits found')).toBeVisible();

  await runOnPostgres(
    `update items set qty_units = 7, lot_no = 'B2', expiry = '2040-01-31', custodian_id = '${custody.medic.id}'
     where id = '${bag.id}'`,
    server.databaseUrl,
  );
  await button(page, 'Verify now').click();
  const failedItemRow = button(page, new RegExp(bag.bagSeal));
  await button(page, 'Show 1 more').click();
  await expect(failedItemRow).toContainText('Its balance is 7, but its events give 10');
  await expect(failedItemRow).toContainText(/(Its .*){4}/s);
  await failedItemRow.click();
  await expect(text(page, 'This record failed verification')).toBeVisible();
});

test('the diversion review sets a person beside their peers, opens the events and exports', async ({
  page,
  custody,
}) => {
  const { admin, medic, partner, ambulance } = custody;
  const bag = await custody.receive({ qty: 100, toUnitId: ambulance.id, toStaffId: medic.id });
  for (let left = 100; left > 92; left -= 1)
    await custody.record([waste({ ...bag, qtyUnits: left }, 1)], {
      actor: medic,
      witness: partner,
    });
  await Promise.all(
    [medic, medic, ...Array(20).fill(partner)].map((actor) =>
      custody.record([dose(bag)], { actor }),
    ),
  );
  await openSignedIn(page, admin);
  await openOversight(page, 'Diversion review');

  await button(page, /^Morgan Medic.*Worth a review/).click();
  await expect(button(page, /^(Avery Admin|Parker Partner).*Worth a review/)).toHaveCount(0);
  const { text: csv } = await captureSharedFile(button(page, 'Export CSV'));
  expect(csv).toContain('Morgan Medic,Field staff,8,10,0%,Worth a review');
  expect(csv).toContain('Avery Admin,Administrator');

  await button(page, /^Whole-vial waste.*8 of 10 stock movements/).click();
  await button(page, /^1 vial wasted.*witnessed by Parker Partner/)
    .first()
    .click();
  await expect(page.getByRole('img', { name: 'Signature of Parker Partner' })).toBeVisible();
  await button(page, 'Close').last().click();
  await button(page, 'Chain of custody').first().click();
  await expect(page.getByRole('heading', { name: 'Fentanyl 100 mcg/2 mL' })).toBeVisible();
});
