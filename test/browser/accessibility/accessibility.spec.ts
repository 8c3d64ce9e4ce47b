import { readdir, readFile } from 'node:fs/promises';

import { CAPABILITIES, PANELS } from '@vialtrail/core/vocabulary';

import { count, type Custody, dose, handOver, on } from '../../../server/test/support/custody';
import { test } from '../steps/equipped';
import { openApp, signIn } from '../support/tablet';
import { expect } from '../support/test';

import { AUTH_SCREENS } from './authScreens';
import { CUSTODY_SCREENS, ITEM_SCREENS } from './custodyScreens';
import { OVERVIEW_SCREENS, REPORT_SCREENS, SETTINGS_SCREENS } from './tabScreens';

const SIGNED_IN_GROUPS = [
  OVERVIEW_SCREENS,
  REPORT_SCREENS,
  SETTINGS_SCREENS,
  CUSTODY_SCREENS,
  ITEM_SCREENS,
];
const NAVIGATION_DIRECTORY = new URL('../../../src/navigation/', import.meta.url);
const SCREEN_IMPORT = /(?<=from '\.\.\/screens\/.+\/)\w+(?=')/g;

async function listRoutedScreens() {
  const fileNames = await readdir(NAVIGATION_DIRECTORY);
  const sources = await Promise.all(
    fileNames.map((fileName) => readFile(new URL(fileName, NAVIGATION_DIRECTORY), 'utf8')),
  );
  return sources.flatMap((source) => source.match(SCREEN_IMPORT) ?? []);
}

/** Enables every capability and gives each list at least one row. */
async function seedCompany(custody: Custody) {
  const { admin, medic, ambulance, drug, receive, record } = custody;
  const par = [{ drugId: drug.id, qty: 40 }];
  await admin.patch('/company', { policy: { capabilities: CAPABILITIES, panels: PANELS } });
  await admin.patch(`/units/${ambulance.id}`, { par });
  const { kit } = await custody.packKit([await receive({ unsealed: true })]);
  await admin.patch(`/kits/${kit.id}`, { par });

  await receive({ bagSeal: 'S-STOCK', qty: 100 });
  await receive({ bagSeal: 'S-TRANSFER' });
  await receive({ expiry: '2020-01-31' });
  await record([count(await receive({ bagSeal: 'S-SHORT' }), 9)], { witness: medic });
  const [release] = handOver(await receive(), medic);
  await record([release], { witness: custody.partner });

  const item = await receive({ unsealed: true });
  const victim = await medic.create('/victims', { tag: 'T-1', triage: 'red', locationText: 'Bus' });
  await record([dose(item, { amount: 75, victimId: victim.id })]);
  await record([{ type: 'lost', ...on(item), qty: 1, note: 'Missing' }], { witness: medic });
  await record([
    { type: 'dispensed', ...on(item), reference: '604211', fillNo: 0, qty: 1, countedQty: 7 },
  ]);
}

test.use({ companyFields: { setup: 'fire' }, permissions: [] });

test('every screen that src/navigation imports has an accessibility check', async () => {
  const checkedScreens = [AUTH_SCREENS, ...SIGNED_IN_GROUPS].flatMap(Object.keys);
  expect(new Set(checkedScreens)).toEqual(new Set(await listRoutedScreens()));
});

test('axe finds nothing serious on the auth screens', async ({ page, custody, server }) => {
  for (const [screenName, checkScreen] of Object.entries(AUTH_SCREENS)) {
    await test.step(screenName, () => checkScreen(page, { custody, server }));
    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  }
});

test('axe finds nothing serious on the signed-in screens', async ({ page, custody, server }) => {
  test.slow();
  await seedCompany(custody);
  await signIn(page, custody.admin);
  for (const screens of SIGNED_IN_GROUPS) {
    // A restart unmounts the visited tabs, which would triple the duration of each scan.
    await openApp(page);
    for (const [screenName, checkScreen] of Object.entries(screens)) {
      await test.step(screenName, () => checkScreen(page, { custody, server }));
    }
  }
});
