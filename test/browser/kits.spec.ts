import { handOver } from '../../server/test/support/custody';

import { balancesOf } from './steps/books';
import { test } from './steps/equipped';
import { moreActions, openInCustody, openKit, packAndSeal } from './steps/kits';
import {
  button,
  choose,
  closeReceipt,
  describeLoss,
  enterCount,
  enterSeal,
  field,
  clickContinue,
  signAs,
} from './steps/witnessing';
import { openSignedIn, typeCode } from './support/tablet';
import { expect } from './support/test';

test.use({ companyFields: { setup: 'ems' } });

test('a new pouch is filled, packed and unpacked offline, and it all arrives', async ({
  page,
  context,
  custody,
}) => {
  const { admin, medic } = custody;
  const vial = (bagSeal: string, expiry: string) =>
    custody.receive({ bagSeal, expiry, qty: 1, unsealed: true });
  const late = await vial('F-1', '2099-12-31');
  const early = await vial('F-2', '2098-01-31');
  const middle = await vial('F-3', '2098-06-30');
  await openSignedIn(page, admin);

  await openInCustody(page, 'Pouches');
  await button(page, 'Add your first pouch').click();
  await page.getByLabel('Name', { exact: true }).fill('Pouch 9');
  await choose(page, 'Home unit', 'HQ vault');
  await button(page, 'Add a par level').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Fentanyl' }).click();
  await page.getByRole('textbox', { name: 'Fentanyl' }).fill('2');
  await button(page, 'Save').click();
  await expect(page.getByText('0 of 2 vials')).toBeVisible();
  await context.setOffline(true);

  await button(page, 'Fill to par').click();
  await packAndSeal(page, { newSeal: 'P-1', count: { Fentanyl: 2 }, signers: [admin, medic] });
  await closeReceipt(page, 'Pending sync');

  await moreActions(page, 'Pack');
  await typeCode(field(page, 'Seal or label'), 'F-2');
  await expect(page.getByText('That is in Pouch 9 already')).toBeVisible();
  await typeCode(field(page, 'Seal or label'), 'F-1');
  await packAndSeal(page, {
    oldSeal: 'P-1',
    newSeal: 'P-2',
    count: { Fentanyl: 3 },
    signers: [admin, medic],
  });
  await closeReceipt(page, 'Pending sync');

  await moreActions(page, 'Unpack');
  await page.getByRole('checkbox').filter({ hasText: 'F-2' }).click();
  await clickContinue(page);
  await typeCode(field(page, 'Old seal number'), 'P-2');
  await typeCode(field(page, 'New seal number'), 'P-3');
  await enterCount(page, 2);
  await signAs(page, admin);
  await signAs(page, medic, 'Unpack');
  await context.setOffline(false);
  await closeReceipt(page);

  await expect(button(page, /^Pouch 9 unpacked/)).toBeVisible();
  expect((await admin.read('/kits')).rows).toMatchObject([
    { seal: 'P-3', opened: false, itemIds: [middle.id, late.id] },
  ]);
  expect(await custody.current(early)).toMatchObject({ kitId: null, state: 'in_stock' });
  expect((await admin.read('/custody-events?flag=seal_mismatch')).rows).toEqual([]);
});

test('Check out with no packed pouch links to the pouches', async ({ page, custody }) => {
  await custody.receive();
  await openSignedIn(page, custody.admin);

  await openInCustody(page, 'Check out');
  // A scan that matches nothing must not trigger the confirmation before leaving.
  await enterSeal(page, 'UNKNOWN');
  await button(page, /No pouch is packed/).click();
  await expect(page.getByRole('heading', { name: 'Pouches', level: 1 })).toBeVisible();
});

test('another item’s label is not treated as a seal mismatch', async ({ page, custody }) => {
  await custody.packKit([await custody.receive({ qty: 1 })], 'Pouch 9');
  await custody.receive({ bagSeal: 'F-2', qty: 1, unsealed: true });
  await openSignedIn(page, custody.admin);

  await openKit(page, 'Pouches', 'Pouch 9');
  await button(page, 'Hand over').click();
  await enterSeal(page, 'F-2');
  await expect(page.getByText('F-2 is another item')).toBeVisible();
});

test('a vial that broke in a pouch is chosen by its label, and a reseal is offered', async ({
  page,
  custody,
}) => {
  const receiveVial = (bagSeal: string) => custody.receive({ bagSeal, qty: 1, unsealed: true });
  const [intact, broken] = [await receiveVial('F-1'), await receiveVial('F-2')];
  const { kit } = await custody.packKit([intact, broken], 'Pouch 9');
  await openSignedIn(page, custody.admin);

  await button(page, 'Record loss').click();
  await enterSeal(page, kit.seal);
  await expect(page.getByRole('heading', { name: 'Which item?' })).toBeVisible();
  await describeLoss(page, { seal: 'F-2', kind: 'Breakage', qty: 1, reason: 'Dropped' });
  await signAs(page, custody.admin);
  await signAs(page, custody.medic, 'Record breakage');
  await expect(button(page, 'Reseal Pouch 9')).toBeVisible();
  await closeReceipt(page);
  expect(await custody.current(broken)).toMatchObject({ state: 'broken' });
});

test('a pouch whose holder is away is topped up, counted under its seal and emptied', async ({
  page,
  custody,
}) => {
  const { admin, medic, partner } = custody;
  const { kit, items } = await custody.packKit([await custody.receive({ qty: 1 })], 'Pouch 9');
  await custody.record(handOver(items[0], medic, { scannedSeal: kit.seal }), { witness: medic });
  await custody.receive({ bagSeal: 'T-1', unsealed: true });
  await openSignedIn(page, admin);

  await openKit(page, 'Pouches', 'Pouch 9');
  await moreActions(page, 'Pack');
  await typeCode(field(page, 'Seal or label'), 'T-1');
  await field(page, /T-1$/).fill('2.5');
  await clickContinue(page);
  await expect(page.getByText('Take at least 1 of each')).toBeVisible();
  await field(page, /T-1$/).fill('11');
  await clickContinue(page);
  await expect(page.getByText('That is more than the record holds')).toBeVisible();
  await field(page, /T-1$/).fill('2');
  await page.getByRole('checkbox', { name: 'Morgan Medic is away' }).click();
  await packAndSeal(page, {
    oldSeal: kit.seal,
    newSeal: 'P-2',
    count: { Fentanyl: 3 },
    signers: [admin, partner],
  });
  await closeReceipt(page);

  await test.step('a link opens its pouch despite an earlier search for another', async () => {
    await admin.create('/kits', { name: 'Spare', homeUnitId: kit.homeUnitId });
    await page.getByPlaceholder('Name, holder or seal').pressSequentially('Spare');
    await expect(page.getByRole('heading', { name: 'Spare' })).toBeVisible();
    await page.getByRole('tab', { name: 'Dashboard' }).click();
    await button(page, /^Pouch 9 Morgan Medic/).click();
    await expect(page.getByRole('heading', { name: 'Pouch 9' })).toBeVisible();
  });

  await button(page, 'Count').click();
  await enterSeal(page, 'P-2');
  await enterCount(page, 3);
  await signAs(page, admin);
  await signAs(page, partner, 'Save count');
  await closeReceipt(page);

  await moreActions(page, 'Unpack');
  await button(page, 'Select all').click();
  await clickContinue(page);
  await enterSeal(page, 'P-2');
  await signAs(page, admin);
  await signAs(page, partner, 'Unpack');
  await closeReceipt(page);

  expect(await balancesOf(admin)).toEqual({
    'HQ vault': { Fentanyl: 8 },
    'Ambulance 7': { Fentanyl: 3 },
  });
  expect((await admin.read(`/items?custodianId=${medic.id}`)).rows).toHaveLength(2);
});
