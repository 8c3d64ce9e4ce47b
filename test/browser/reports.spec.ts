import { addDays, dateIn } from '@vialtrail/core/time';
import { instantAt } from '@vialtrail/core/wallClock';
import { dateText } from '@vialtrail/core/words/dates';

import { runJobs } from '../../server/src/jobs/runJobs';
import { arrangeCustody, breakage, dose, waste } from '../../server/test/support/custody';

import { setClocks } from './steps/clocks';
import { openRecord, readPrintedRecord, takeInventory } from './steps/records';
import { captureSharedFile, openSignedIn, SIZES } from './support/tablet';
import { expect, test } from './support/test';

test.use({ ownServer: true });

test('acceptance check 11: after the daily report time the admin is notified, and the report lists the previous day’s totals', async ({
  page,
  server,
}) => {
  const zone = 'America/Chicago';
  const today = dateIn(zone, new Date());
  const yesterday = addDays(today, -1);
  server.clock.set(instantAt(zone, yesterday, '12:00'));
  const agency = await arrangeCustody(server, { timeZone: zone, reportTime: '07:00' });
  const bag = await agency.receive();
  await agency.record([waste(bag, 2), breakage(bag), dose(bag, { qty: 3 })], {
    witness: agency.medic,
  });

  server.clock.set(instantAt(zone, today, '06:59'));
  await openSignedIn(page, agency.admin);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  server.clock.set(instantAt(zone, today, '07:00'));
  await runJobs(server);

  await page
    .getByLabel('System alerts')
    .getByRole('button', { name: `Daily report for ${dateText(yesterday, 'monthDay')}` })
    .click();
  await expect(page.getByText(dateText(yesterday, 'long'), { exact: true })).toBeVisible();
  for (const total of ['Used: 3', 'Wasted: 2', 'Broken: 1', 'Expired: 0', 'Discrepancies: 0']) {
    await expect(page.getByRole('group', { name: total })).toBeVisible();
  }
});

test('two years of Schedule II records export whole, with users’ text as text', async ({
  page,
  server,
}) => {
  await setClocks(page, server, '2031-03-03T15:00:00Z');
  const a = await arrangeCustody(server);
  const note = '=1+1 <img src=x>';
  const bag = await a.receive({ qty: 100 });
  const doses = Array.from({ length: 60 }, () => dose(bag));
  await a.record([...doses, breakage(bag, 2, { note })], { witness: a.medic });
  await a.receive({ drugId: (await a.addDrug({ name: 'Midazolam', schedule: 'IV' })).id });
  await openSignedIn(page, a.admin);

  await openRecord(page, 'Register', { range: '2 years' });
  const { text, tables, pictures } = await readPrintedRecord(page);
  expect(tables.Reconciliation).toMatchObject([
    { opening: '0', in: '100', out: '62', closing: '38', 'last count': 'Matches' },
  ]);
  expect(tables.Movements).toHaveLength(64);
  expect(tables.Movements?.slice(-2)).toMatchObject([
    { movement: 'Broken', out: '2', text: expect.stringContaining(note) },
    { movement: 'Closing balance', balance: '38' },
  ]);
  expect(pictures).toBe(0);
  expect(text).not.toContain('Midazolam');

  const csv = await captureSharedFile(page.getByRole('button', { name: 'Export CSV' }));
  expect(csv.name).toMatch(/^controlled-substance-register-schedule-ii-.+\.csv$/);
  expect(csv.text).toMatch(/^\uFEFFDrug,/);
  expect(csv.text.trim().split('\r\n')).toHaveLength(1 + 64);
  expect(csv.text).toContain(`'${note}`);

  await takeInventory(page, 'Close of business');
  const inventory = await readPrintedRecord(page);
  expect(inventory.text).toContain('Close of business');
  expect(inventory.tables.Totals).toMatchObject([
    { drug: 'Fentanyl 100 mcg/2 mL', 'on hand': '38' },
  ]);
  expect(inventory.pictures).toBe(1);
});

test('a report menu that overflows offers to scroll to its last report', async ({
  page,
  server,
}) => {
  const { admin } = await arrangeCustody(server);
  await page.setViewportSize({ width: 1180, height: 700 });
  await openSignedIn(page, admin);
  await page.getByRole('tab', { name: 'Reports' }).click();

  await page.getByRole('button', { name: 'More reports' }).click();

  await expect(page.getByRole('button', { name: 'Destruction record' })).toBeInViewport();
});

test('the default report keeps its open sheet when the window narrows', async ({
  page,
  agency,
}) => {
  await openSignedIn(page, agency.admin);
  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByRole('radio', { name: 'Dates' }).click();
  await page.getByLabel('First day').fill('2025-03-04');

  await page.setViewportSize(SIZES.phone);

  await expect(page.getByLabel('All reports')).toBeAttached();
  await expect(page.getByLabel('First day')).toHaveValue('2025-03-04');
});
