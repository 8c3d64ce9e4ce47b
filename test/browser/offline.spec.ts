import type { Page } from '@playwright/test';
import type { CustodyEvent } from '@vialtrail/core/contract/events';

import { breakage, type Custody, handOver } from '../../server/test/support/custody';
import { signed } from '../app/support/work';

import { test } from './steps/equipped';
import { chooseLot, sealBags } from './steps/receiving';
import {
  button,
  choose,
  closeReceipt,
  currentStep,
  describeLoss,
  enterCount,
  field,
  clickContinue,
  handOverOnScreen,
  signAs,
} from './steps/witnessing';
import { seedOutbox, readStoredFile } from './support/outbox';
import { openApp, openSignedIn, signIn } from './support/tablet';
import { expect } from './support/test';

const waitingBanner = (page: Page) => button(page, /waiting to be sent/);

async function eventsOnServer({ admin }: Custody) {
  const events: CustodyEvent[] = (await admin.read('/custody-events?limit=200')).rows;
  return events.sort((a, b) => a.seq - b.seq);
}

async function signInAndGoOffline(page: Page, person: Custody['admin']) {
  await openSignedIn(page, person);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await page.context().setOffline(true);
  await expect(button(page, /Offline, last updated/)).toBeVisible();
}

async function openItem(page: Page, row: RegExp) {
  await page.getByRole('tab', { name: 'Inventory' }).click();
  await button(page, row).click();
}

test('acceptance check 9: a breakage recorded offline is pending, then on the server timeline', async ({
  page,
  context,
  custody,
}) => {
  const { admin, medic } = custody;
  await custody.receive({ bagSeal: 'S-0001' });
  await signInAndGoOffline(page, admin);

  await button(page, 'Record loss').click();
  await describeLoss(page, { seal: 'S-0001', kind: 'Breakage', qty: 1, reason: 'Dropped' });
  await signAs(page, admin);
  await signAs(page, medic, 'Record breakage');
  await closeReceipt(page, 'Pending sync');

  await openApp(page);
  await openItem(page, /S-0001.*9 vials/);
  const broken = page.getByRole('article', { name: '1 vial broken' });
  const signature = broken.getByRole('img', { name: 'Signature of Morgan Medic' });
  await expect(broken).toContainText('Pending sync');
  await expect(signature).toBeVisible();
  expect(await eventsOnServer(custody)).toHaveLength(1);

  await context.setOffline(false);
  await expect(broken).not.toContainText('Pending sync');
  await expect(signature).toBeVisible();
  expect(await eventsOnServer(custody)).toMatchObject([
    { type: 'received' },
    { type: 'broken', balance: 9, flags: expect.arrayContaining(['queued']) },
  ]);
});

test('the app starts offline, with the stock and the history that was looked at', async ({
  page,
  context,
  custody,
}) => {
  await custody.receive({ bagSeal: 'S-0001' });
  await openSignedIn(page, custody.admin);
  const received = page.getByRole('article', { name: '10 vials received' });
  await openItem(page, /S-0001/);
  await expect(received).toBeVisible();
  await expect.poll(() => readStoredFile(page, 'history.json')).toContain('{"itemId"');

  await context.setOffline(true);
  await openApp(page);
  await expect(button(page, /Offline, last updated/)).toBeVisible();
  await openItem(page, /S-0001.*10 vials/);
  await expect(received).toBeVisible();
});

test('a bag is received, handed over and wasted offline, and all arrives in order', async ({
  page,
  context,
  custody,
}) => {
  const { admin, medic, partner } = custody;
  const known = await custody.receive();
  await signInAndGoOffline(page, admin);

  await button(page, 'Receive').click();
  await chooseLot(page, 'Fentanyl', 'A1905', '2098-03-31');
  await sealBags(page, { 'S-0001': 10 });
  await choose(page, 'Unit', 'HQ vault');
  await clickContinue(page);
  await signAs(page, admin, 'Receive stock');
  await closeReceipt(page, 'Pending sync');

  await button(page, 'Transfer').click();
  await handOverOnScreen(page, { seal: 'S-0001', from: admin, to: medic, count: 10 });
  await closeReceipt(page, 'Pending sync');

  await button(page, 'Record loss').click();
  await describeLoss(page, { seal: 'S-0001', kind: 'Waste', qty: 2, reason: 'Cloudy' });
  await button(page, 'Not you?').click();
  await signAs(page, medic);
  await enterCount(page, 8);
  await signAs(page, partner, 'Record waste');
  await closeReceipt(page, 'Pending sync');
  await expect(waitingBanner(page)).toContainText('3 actions');

  await context.setOffline(false);
  await expect(waitingBanner(page)).toBeHidden();
  expect((await eventsOnServer(custody)).filter(({ itemId }) => itemId !== known.id)).toMatchObject(
    [
      { type: 'received', balance: 10 },
      { type: 'transfer_out' },
      { type: 'transfer_in', custodianId: medic.id },
      { type: 'wasted', balance: 8 },
    ],
  );
});

test('two tablets hand over one bag offline, and the second is held and reviewed', async ({
  page: first,
  anotherTablet,
  custody,
}) => {
  const { admin, medic, partner } = custody;
  const bag = await custody.receive();
  const second = await anotherTablet();
  for (const [tablet, to] of [
    [first, medic],
    [second, partner],
  ] as const) {
    await signInAndGoOffline(tablet, admin);
    await button(tablet, 'Transfer').click();
    await handOverOnScreen(tablet, { seal: bag.bagSeal, from: admin, to, count: 10 });
    await closeReceipt(tablet, 'Pending sync');
  }

  await first.context().setOffline(false);
  await expect(waitingBanner(first)).toBeHidden();
  await second.context().setOffline(false);
  await button(second, /1 action needs attention/).click();
  await expect(second.getByText('Held for review', { exact: true })).toBeVisible();
  expect(await custody.current(bag)).toMatchObject({ state: 'quarantined', custodianId: medic.id });

  await button(second, 'Review').click();
  await button(second, 'Apply').click();
  await expect(second.getByText(`The stock goes to ${partner.name}`)).toBeVisible();
  await field(second, 'Note').fill('Parker has the bag');
  await clickContinue(second);
  await signAs(second, admin, 'Apply held action');
  await closeReceipt(second);
  await expect(button(second, /needs attention/)).toBeHidden();
  expect(await custody.current(bag)).toMatchObject({ state: 'in_stock', custodianId: partner.id });
});

test('the receipt of a held action does not read as saved once it is dismissed', async ({
  page,
  context,
  custody,
}) => {
  const { admin, medic, partner } = custody;
  const bag = await custody.receive();
  await signInAndGoOffline(page, admin);
  await custody.record(handOver(bag, partner), { witness: partner });
  await button(page, 'Record loss').click();
  await describeLoss(page, { seal: bag.bagSeal, kind: 'Breakage', qty: 1, reason: 'Dropped' });
  await signAs(page, admin);
  await signAs(page, medic, 'Record breakage');
  await expect(currentStep(page).getByText('Pending sync')).toBeVisible();
  await context.setOffline(false);
  await expect(currentStep(page).getByText('Held for review')).toBeVisible();

  const [discrepancy] = (await admin.read('/discrepancies')).rows;
  await custody.resolve(discrepancy.id, { heldAction: 'dismiss' });
  await page.waitForFunction(
    () => !Object.keys(localStorage).some((key) => key.startsWith('outbox/')),
  );
  await expect(currentStep(page).getByText('This is not on the record')).toBeVisible();
});

test('50 waiting actions outlast restarts, and each arrives once, in order', async ({
  page,
  context,
  custody,
}) => {
  const { admin, medic, company } = custody;
  const bag = await custody.receive({ bagSeal: 'S-0001', qty: 60 });
  const works = Array.from({ length: 50 }, () => signed([breakage(bag)], admin, medic));
  await signInAndGoOffline(page, admin);
  await seedOutbox(page, { id: admin.id, companyId: company.id }, works);

  await openApp(page);
  await expect(waitingBanner(page)).toContainText('50 actions');
  await openItem(page, /S-0001.*10 vials/);

  // The app dies with the twentieth on the server and its reply still on the way.
  let posts = 0;
  await page.route('**/custody-events', (route) =>
    ++posts === 20 ? route.fetch() : route.continue(),
  );
  await context.setOffline(false);
  await expect
    .poll(() => custody.current(bag), { timeout: 60_000 })
    .toMatchObject({ qtyUnits: 40 });
  await openApp(page);

  await openItem(page, /S-0001.*10 vials/);
  await expect(waitingBanner(page)).toBeHidden({ timeout: 60_000 });
  const [, ...arrived] = await eventsOnServer(custody);
  expect(arrived.map(({ actionId }) => actionId)).toEqual(works.map(([{ body }]) => body.id));
});

test('a refused action can be removed from the outbox or sent again', async ({ page, custody }) => {
  const { admin, medic, company } = custody;
  const bag = await custody.receive();
  await openSignedIn(page, admin);
  await seedOutbox(page, { id: admin.id, companyId: company.id }, [
    signed([breakage(bag, 1)], admin, medic),
    signed([breakage(bag, 2)], admin, medic),
  ]);
  await page.route('**/custody-events', (route) =>
    route.fulfill({ status: 422, json: { code: 'invalid', message: 'Invalid action' } }),
  );
  await openApp(page);
  await button(page, /2 actions need attention/).click();
  await page.unrouteAll();

  await button(page, 'Remove').first().click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(button(page, 'Send again')).toHaveCount(1);
  await button(page, 'Send again').click();

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  expect(await custody.current(bag)).toMatchObject({ qtyUnits: 8 });
});

test('signing out clears the cache, and the next admin sends what was left', async ({
  page,
  context,
  custody,
}) => {
  const { admin, medic, company } = custody;
  const bag = await custody.receive();
  const next = await custody.addStaff({ role: 'admin' });
  await signInAndGoOffline(page, admin);
  await seedOutbox(page, { id: admin.id, companyId: company.id }, [
    signed([breakage(bag)], admin, medic),
  ]);
  await openApp(page);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, /^Sign out/).click();
  await page
    .getByRole('alertdialog')
    .or(page.getByRole('dialog'))
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(page.getByRole('textbox', { name: 'User ID' })).toBeVisible();
  await expect.poll(() => readStoredFile(page, 'working-set.json')).toBe('');

  await context.setOffline(false);
  await signIn(page, next);
  await button(page, /1 action needs attention/).click();
  await expect(page.getByText('1 action left by Avery Admin')).toBeVisible();
  await expect(button(page, 'Send now')).toBeHidden();
  await button(page, 'Send for review').click();
  await expect(button(page, 'Review')).toBeVisible();
  expect(await custody.current(bag)).toMatchObject({ state: 'quarantined', qtyUnits: 10 });
});
