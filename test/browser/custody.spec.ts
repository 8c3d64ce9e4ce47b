import type { Page } from '@playwright/test';

import { count, type Custody, dose, handOver } from '../../server/test/support/custody';

import { test } from './steps/equipped';
import { chooseLot, sealBags } from './steps/receiving';
import { countTaps } from './steps/taps';
import {
  button,
  choose,
  closeReceipt,
  currentStep,
  describeLoss,
  enterCount,
  enterSeal,
  field,
  fillSignerStep,
  clickContinue,
  handOverOnScreen,
  showBadge,
  signAs,
} from './steps/witnessing';
import { choosePhoto, drawSignature, openSignedIn, SIZES, typeCode } from './support/tablet';
import { expect } from './support/test';

const eventsOf = async ({ admin }: Custody, item: { id: string }) =>
  (await admin.read(`/custody-events?itemId=${item.id}`)).rows;

const openCustodyTab = (page: Page) => page.getByRole('tab', { name: 'Custody' }).click();

test('acceptance check 5: a hand-over counted one short is quarantined', async ({
  page,
  custody,
  camera,
}) => {
  const { admin, medic, ambulance } = custody;
  const bag = await custody.receive({ bagSeal: 'S-0001' });
  await openSignedIn(page, admin);

  await button(page, 'Transfer').click();
  await camera.show('S-0001');
  await expect(field(page, 'Badge code')).toBeVisible();
  await camera.show((await admin.read(`/staff/${medic.id}/badge`)).qr);
  await expect(field(page, 'Badge code')).toBeHidden();
  await signAs(page, admin);
  for (const prompt of ['Count what you see', 'Count once more']) {
    await expect(page.getByRole('heading', { name: prompt })).toBeVisible();
    await expect(page.getByText(/\b10\b/).filter({ visible: true })).toHaveCount(0);
    await button(page, '9').click();
    await button(page, 'Confirm count').click();
  }
  await signAs(page, medic, 'Accept custody');
  await expect(currentStep(page).getByText('Counted 1 vial short')).toBeVisible();

  await button(page, /1 discrepancy opened/).click();
  await expect(page.getByLabel('Expected: 10 vials')).toBeVisible();
  await expect(page.getByLabel('Counted: 9 vials')).toBeVisible();
  expect(await custody.current(bag)).toMatchObject({
    state: 'quarantined',
    unitId: ambulance.id,
    custodianId: medic.id,
  });
  const [accepted] = await eventsOf(custody, bag);
  expect(accepted).toMatchObject({ flags: ['count_mismatch'], details: { firstCountedQty: 9 } });
});

test('acceptance check 6: a resolved discrepancy returns the item to stock', async ({
  page,
  custody,
}) => {
  const bag = await custody.receive();
  await custody.record([count(bag, 9)], { witness: custody.medic });
  await openSignedIn(page, custody.admin);

  await openCustodyTab(page);
  await button(page, /1 vial short/).click();
  await expect(page.getByText('Morgan Medic', { exact: true })).toBeVisible();
  await button(page, 'Resolve').click();
  await expect(page.getByText('The record will change from 10 to 9')).toBeVisible();
  await clickContinue(page);
  await expect(page.getByText('Write what you checked and found')).toBeVisible();
  await field(page, 'Note').fill('Searched the vault with both crews');
  await clickContinue(page);
  await signAs(page, custody.admin, 'Resolve discrepancy');
  await closeReceipt(page);

  await expect(page.getByText('Searched the vault with both crews')).toBeVisible();
  expect((await custody.admin.read('/discrepancies')).rows).toMatchObject([{ status: 'resolved' }]);
  expect(await custody.current(bag)).toMatchObject({ state: 'in_stock', qtyUnits: 9 });
});

test.describe('with the camera denied', () => {
  test.use({ permissions: [] });

  test('acceptance check 7: the witness to a waste must be another person', async ({
    page,
    custody,
  }) => {
    const bag = await custody.receive();
    await openSignedIn(page, custody.admin);

    await button(page, 'Record loss').click();
    await expect(page.getByText('The camera is off')).toBeVisible();
    await describeLoss(page, { seal: bag.bagSeal, kind: 'Waste', qty: 2, reason: 'Caps damaged' });
    await signAs(page, custody.admin);
    await enterCount(page, 8);
    await showBadge(page, custody.admin);
    await expect(page.getByText('Witness must be another person')).toBeVisible();

    await fillSignerStep(page, custody.medic);
    await button(page, 'Record waste').dblclick();
    await closeReceipt(page);
    expect(await eventsOf(custody, bag)).toMatchObject([
      {
        type: 'wasted',
        balance: 8,
        witnessId: custody.medic.id,
        flags: expect.arrayContaining([
          'seal_typed',
          'witness_badge_typed',
          'witness_photo_from_library',
        ]),
      },
      { type: 'received' },
    ]);
  });
});

test('acceptance check 8: wasting 12 of 10 is rejected', async ({ page, custody }) => {
  const bag = await custody.receive();
  await openSignedIn(page, custody.admin);

  await button(page, 'Record loss').click();
  await describeLoss(page, { seal: bag.bagSeal, kind: 'Waste', qty: 12, reason: 'Recalled' });
  await expect(page.getByText('That is more than the record holds')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Keep going').click();
  await expect(field(page, 'Reason')).toHaveValue('Recalled');
  expect(await custody.current(bag)).toMatchObject({ qtyUnits: 10, eventCount: 1 });
});

test('a bag is handed over in at most 8 taps, and a four-drug box in 12', async ({
  page,
  custody,
}) => {
  const { admin, medic, partner } = custody;
  const par = { Fentanyl: 4, Midazolam: 3, Diazepam: 2, Ketamine: 1 };
  const onAmbulance = { toUnitId: custody.ambulance.id, toStaffId: medic.id };
  const contents = await Promise.all(
    Object.entries(par).map(async ([name, qty]) => {
      const drug = name === 'Fentanyl' ? custody.drug : await custody.addDrug({ name });
      return custody.receive({ drugId: drug.id, qty, ...onAmbulance });
    }),
  );
  const { kit } = await custody.packKit(contents);
  const bag = await custody.receive();
  await openSignedIn(page, admin);

  const tapsToHandOver = (handing: Parameters<typeof handOverOnScreen>[1]) =>
    countTaps(page, async () => {
      await button(page, 'Transfer').click();
      await handOverOnScreen(page, handing);
      await closeReceipt(page);
    });
  expect(await tapsToHandOver({ seal: bag.bagSeal, from: admin, to: medic, count: 10 })).toBe(7);
  expect(await tapsToHandOver({ seal: `${kit.seal}`, from: medic, to: partner, count: par })).toBe(
    10,
  );
  for (const item of contents)
    expect(await custody.current(item)).toMatchObject({
      custodianId: partner.id,
      state: 'in_stock',
    });
});

test('stock is sent for an absent custodian and accepted, or taken back', async ({
  page,
  custody,
}) => {
  const { admin, medic, partner, vault, ambulance } = custody;
  const away = await custody.addStaff({ name: 'Alex Away' });
  const sent = await custody.receive({ toStaffId: away.id });
  const recalled = await custody.receive();
  await custody.record([handOver(recalled, partner)[0]], { witness: medic });
  await openSignedIn(page, admin);

  await openCustodyTab(page);
  await button(page, 'Transfer').click();
  await enterSeal(page, sent.bagSeal);
  await page.getByRole('radio', { name: 'accepted later' }).click();
  await choose(page, 'Receiving unit', ambulance.name);
  await clickContinue(page);
  await button(page, 'Act for Alex Away, who is away').click();
  await signAs(page, admin);
  await enterCount(page, 10);
  await signAs(page, partner, 'Confirm release');
  await closeReceipt(page);
  expect(await custody.current(sent)).toMatchObject({ state: 'in_transit', custodianId: away.id });
  expect((await eventsOf(custody, sent))[0].flags).toContain('for_absent_custodian');

  await button(page, 'Accept for Ambulance 7').click();
  await enterSeal(page, sent.bagSeal);
  await enterCount(page, 10);
  await signAs(page, medic);
  await signAs(page, partner, 'Accept custody');
  await closeReceipt(page);
  expect(await custody.current(sent)).toMatchObject({
    unitId: ambulance.id,
    custodianId: medic.id,
  });

  await button(page, /^Take back from/).click();
  await enterSeal(page, recalled.bagSeal);
  await enterCount(page, 10);
  await signAs(page, admin);
  await signAs(page, medic, 'Take back');
  await closeReceipt(page);
  await expect(page.getByText('Nothing is on its way')).toBeVisible();
  expect(await custody.current(recalled)).toMatchObject({ state: 'in_stock', unitId: vault.id });
});

test('a wrong seal blocks a hand-over until it is replaced, and then it carries on', async ({
  page,
  custody,
}) => {
  const { admin, medic } = custody;
  const bag = await custody.receive({ bagSeal: 'S-0001' });
  await openSignedIn(page, admin);

  await button(page, 'Transfer').click();
  await enterSeal(page, 'S-0007');
  await button(page, 'Choose from a list').click();
  await page.getByRole('dialog').getByRole('button', { name: 'S-0001' }).click();
  await button(page, 'Scan again').click();
  await enterSeal(page, 'S-0007');
  await expect(page.getByRole('heading', { name: /Seal doesn.t match/ })).toBeVisible();

  await button(page, 'Replace seal').click();
  await clickContinue(page);
  await typeCode(field(page, 'New seal number'), 's-0001');
  await expect(page.getByText('has been used before')).toBeVisible();
  await typeCode(field(page, 'New seal number'), 'S-0002');
  await enterCount(page, 10);
  await signAs(page, admin);
  await signAs(page, medic, 'Confirm new seal');
  await closeReceipt(page);

  await showBadge(page, medic);
  await signAs(page, admin);
  await enterCount(page, 10);
  await signAs(page, medic, 'Accept custody');
  await closeReceipt(page);
  expect(await custody.current(bag)).toMatchObject({ bagSeal: 'S-0002', custodianId: medic.id });
  expect((await eventsOf(custody, bag))[2]).toMatchObject({
    details: { scannedSeal: 'S-0007', previousSeal: 'S-0001' },
    flags: expect.arrayContaining(['seal_mismatch']),
  });
});

test('a change to what was signed takes a new signature, and leaving on a mismatch is logged', async ({
  page,
  custody,
}) => {
  const bag = await custody.receive();
  await openSignedIn(page, custody.admin);

  await button(page, 'Record loss').click();
  await describeLoss(page, { seal: bag.bagSeal, kind: 'Waste', qty: 1, reason: 'Cloudy' });
  await signAs(page, custody.admin);
  await button(page, /^Step: What happened/).click();
  await field(page, 'Quantity').fill('2');
  await clickContinue(page);
  await clickContinue(page);
  await expect(page.getByText('Read it and sign again')).toBeVisible();
  await signAs(page, custody.admin);

  await enterCount(page, 7);
  await button(page, 'Close').click();
  await button(page, 'Leave').click();
  await expect
    .poll(async () => (await custody.admin.read('/notifications')).rows)
    .toMatchObject([{ kind: 'count_abandoned' }]);
  expect(await custody.current(bag)).toMatchObject({ qtyUnits: 10, state: 'in_stock' });
});

test('a resolution takes a fresh count once the record has moved', async ({ page, custody }) => {
  const bag = await custody.receive();
  await custody.record([count(bag, 9)], { witness: custody.medic });
  await openSignedIn(page, custody.admin);

  await openCustodyTab(page);
  await button(page, /1 vial short/).click();
  await button(page, 'Resolve').click();
  await field(page, /^Recount of/).fill('1O');
  await expect(page.getByText('The record will change')).toBeHidden();
  await field(page, /^Recount of/).fill('9');
  await field(page, 'Note').fill('Found it under the tray');
  await clickContinue(page);
  await custody.record([dose(bag)]);

  await expect(field(page, /^Recount of/)).toHaveValue('');
  await field(page, /^Recount of/).fill('9');
  await expect(page.getByText('The balance stays as it is')).toBeVisible();
  await clickContinue(page);
  await signAs(page, custody.admin, 'Resolve discrepancy');
  await closeReceipt(page);
  expect(await custody.current(bag)).toMatchObject({ state: 'in_stock', qtyUnits: 9 });
});

test('a pouch is checked out, resealed on suspicion of tampering, and checked in', async ({
  page,
  custody,
}) => {
  const { admin, medic, vault, ambulance } = custody;
  await admin.patch('/company', { policy: { capabilities: ['kits', 'checkOut'] } });
  const vials = [await custody.receive({ qty: 1 }), await custody.receive({ qty: 1 })];
  const { kit } = await custody.packKit(vials, 'Pouch 4');
  const vialsNow = () => Promise.all(vials.map(custody.current));
  await openSignedIn(page, admin);
  await openCustodyTab(page);

  await button(page, 'Check out').click();
  await handOverOnScreen(page, { seal: `${kit.seal}`, from: admin, to: medic, count: 2 });
  await closeReceipt(page);
  expect(await vialsNow()).toMatchObject(vials.map(() => ({ unitId: ambulance.id })));

  await button(page, 'Replace seal').click();
  await enterSeal(page, `${kit.seal}`);
  await page.getByRole('radio', { name: 'Suspect tampering' }).click();
  await clickContinue(page);
  await typeCode(field(page, 'New seal number'), '48191');
  await enterCount(page, 2);
  await signAs(page, admin);
  await signAs(page, medic, 'Confirm new seal');
  await closeReceipt(page);

  await button(page, 'Check in').click();
  await enterSeal(page, '48191');
  await clickContinue(page);
  await signAs(page, medic);
  await enterCount(page, 2);
  await signAs(page, admin, 'Accept custody');
  await closeReceipt(page);
  expect(await vialsNow()).toMatchObject(
    vials.map(() => ({ unitId: vault.id, custodianId: admin.id, state: 'quarantined' })),
  );
});

test('an admin confirms an expiry alone, and the stock stays on hand', async ({
  page,
  custody,
}) => {
  const bag = await custody.receive({ expiry: '2020-01-31' });
  await openSignedIn(page, custody.admin);

  await button(page, 'Record loss').click();
  await enterSeal(page, bag.bagSeal);
  await page.getByRole('radio', { name: 'Expiry' }).click();
  await clickContinue(page);
  await signAs(page, custody.admin, 'Confirm expiry');
  await closeReceipt(page);
  expect(await custody.current(bag)).toMatchObject({ state: 'expired', qtyUnits: 10 });
});

test('a signature and a photo outlast a rotation', async ({ page, custody }) => {
  const bag = await custody.receive();
  await openSignedIn(page, custody.admin);

  await button(page, 'Transfer').click();
  await enterSeal(page, bag.bagSeal);
  await showBadge(page, custody.medic);
  await fillSignerStep(page, custody.admin);
  await page.setViewportSize(SIZES.portrait);
  await expect(page.getByLabel('Signatures: 1 of 2')).toBeVisible();
  await drawSignature(page);
  await clickContinue(page);
  await button(page, '1').click();
  await page.setViewportSize(SIZES.phone);
  await button(page, '0').click();
  await button(page, 'Confirm count').click();
  await fillSignerStep(page, custody.medic);
  await page.setViewportSize(SIZES.landscape);
  await expect(page.getByLabel('Signatures: 2 of 2')).toBeVisible();
  await button(page, 'Accept custody').click();
  await closeReceipt(page);
  expect(await custody.current(bag)).toMatchObject({
    custodianId: custody.medic.id,
    state: 'in_stock',
  });
});

test.describe('on a phone', () => {
  test.use({ viewport: SIZES.phone });

  test('a validation error below the fold scrolls into view', async ({ page, custody }) => {
    const bag = await custody.receive();
    await openSignedIn(page, custody.admin);
    await page.setViewportSize({ width: SIZES.phone.width, height: 560 });

    await button(page, 'Record loss').click();
    await enterSeal(page, bag.bagSeal);
    await field(page, 'Quantity').fill('1');
    await expect(field(page, 'Reason')).not.toBeInViewport();
    await clickContinue(page);
    await expect(page.getByText('Give a reason')).toBeInViewport();
  });

  test('stock is received, handed over short, resolved and wasted', async ({ page, custody }) => {
    const { admin, medic } = custody;
    await openSignedIn(page, admin);
    await openCustodyTab(page);

    await button(page, 'Receive').click();
    await chooseLot(page, 'Fentanyl', 'A1905', '2098-03-31');
    await sealBags(page, { 'S-0001': 10 });
    await choose(page, 'Unit', 'HQ vault');
    await clickContinue(page);
    await signAs(page, admin, 'Receive stock');
    await closeReceipt(page);

    await button(page, 'Transfer').click();
    await enterSeal(page, 'S-0001');
    await choose(page, 'Receiver', medic.name);
    await clickContinue(page);
    await signAs(page, admin);
    await enterCount(page, 8);
    await enterCount(page, 9);
    await signAs(page, medic, 'Accept custody');

    await button(page, /1 discrepancy opened/).click();
    await button(page, 'Resolve').click();
    await field(page, 'Note').fill('The tray held nine');
    await clickContinue(page);
    await signAs(page, admin, 'Resolve discrepancy');
    await closeReceipt(page);

    await button(page, 'All discrepancies').click();
    await button(page, 'Back').click();
    await button(page, 'Record loss').click();
    await describeLoss(page, { seal: 'S-0001', kind: 'Waste', qty: 1, reason: 'Cloudy' });
    await button(page, /^Step: What happened/).click();
    await choosePhoto(button(page, 'Take photo: Photo of the bag'));
    await expect(button(page, 'Retake: Photo of the bag')).toBeVisible();
    await clickContinue(page);
    await signAs(page, admin);
    await enterCount(page, 8);
    await signAs(page, medic, 'Record waste');
    await expect(currentStep(page).getByText('8 vials')).toBeVisible();
    await closeReceipt(page);

    const [wasted] = (await admin.read('/custody-events?type=wasted')).rows;
    expect(wasted).toMatchObject({
      balance: 8,
      witnessId: medic.id,
      photoUrl: expect.stringContaining('/media/'),
    });
  });
});
