import { waste } from '../../server/test/support/custody';

import { test } from './steps/equipped';
import {
  chooseLot,
  continueUntilVisible,
  enterLot,
  enterPack,
  enterReturn,
  sealBags,
} from './steps/receiving';
import { button, choose, closeReceipt, field, clickContinue, signAs } from './steps/witnessing';
import { capturePrintedPage, openSignedIn } from './support/tablet';
import { expect } from './support/test';

const GTIN = '00304099094224';

test('acceptance check 4: a lot of 10 under seal S-0001 is in stock, signed for', async ({
  page,
  custody,
  camera,
}) => {
  await openSignedIn(page, custody.admin);

  await button(page, 'Receive').click();
  await camera.show(`(01)${GTIN}(17)680331(10)A1905`, 'gs1datamatrix');
  await choose(page, 'Drug', 'Fentanyl');
  await button(page, 'Link pack').click();
  await sealBags(page, { 'S-0001': 10 });
  await expect(button(page, 'Unit: HQ vault')).toBeVisible();
  await clickContinue(page);
  await button(page, 'Receive stock').click();
  await expect(page.getByText('Sign above the line')).toBeVisible();
  await signAs(page, custody.admin, 'Receive stock');
  await closeReceipt(page);

  await page.getByRole('tab', { name: 'Inventory' }).click();
  await button(page, /S-0001.*10 vials.*In stock/).click();
  const received = page.getByRole('article', { name: '10 vials received' });
  await expect(received.getByRole('img', { name: 'Signature of Avery Admin' })).toBeVisible();
  expect((await custody.admin.read('/items')).rows).toMatchObject([
    { gtin: GTIN, lotNo: 'A1905', expiry: '2068-03-31', qtyUnits: 10, state: 'in_stock' },
  ]);
});

test('a seal that the server refuses can be changed without starting again', async ({
  page,
  custody,
}) => {
  const spent = await custody.receive({ bagSeal: 'S-0001' });
  await custody.record([waste(spent, 10)], { witness: custody.medic });
  await openSignedIn(page, custody.admin);

  await button(page, 'Receive').click();
  await chooseLot(page, 'Fentanyl', 'B77', '2098-01-31');
  await sealBags(page, { 'S-0001': 5, 'S-0002': 20 });
  await choose(page, 'Unit', 'HQ vault');
  await clickContinue(page);
  await signAs(page, custody.admin, 'Receive stock');
  await expect(page.getByRole('alert')).toHaveText(/Seal S-0001 has been used before/);
  await expect(page.getByLabel('Signatures: 1 of 1')).toBeVisible();

  await button(page, /^Step: Bags and seals/).click();
  await button(page, 'Remove S-0001').click();
  await field(page, 'Seal number').fill('S-0003');
  await clickContinue(page);
  await expect(page.getByText('S-0003 is not added yet')).toBeVisible();
  await sealBags(page, { 'S-0003': 5 });
  await signAs(page, custody.admin, 'Receive stock');
  await closeReceipt(page);
  expect((await custody.admin.read('/items?lotNo=B77')).rows).toHaveLength(2);
});

test('a short tray becomes numbered vials with labels, and a lost separator guesses no lot', async ({
  page,
  custody,
}) => {
  const { admin, drug } = custody;
  await admin.patch('/company', { policy: { capabilities: ['numberedVials', 'unsealedStock'] } });
  await admin.patch(`/drugs/${drug.id}`, { barcodes: [{ code: '10857326005540', packCount: 25 }] });
  await openSignedIn(page, admin);

  await button(page, 'Receive').click();
  await enterPack(page, '01108573260055401721102910A1905221042920115956137');
  await expect(field(page, 'Lot number')).toHaveValue('');
  await enterLot(page, 'A19052', '2098-10-29');
  await field(page, 'First number').fill('F-0091');
  await expect(field(page, 'Last number')).toHaveValue('F-0115');
  await clickContinue(page);
  await field(page, 'Order number').fill('222-4471');
  await field(page, 'Quantity ordered').fill('fifty');
  await clickContinue(page);
  await expect(page.getByText('Enter a whole number')).toBeVisible();
  await field(page, 'Quantity ordered').fill('50');
  await choose(page, 'Unit', 'HQ vault');
  await clickContinue(page);
  await signAs(page, admin, 'Receive stock');

  const labels = await capturePrintedPage(button(page, 'Print labels'));
  await expect(labels.locator('svg')).toHaveCount(25);
  await expect(labels.getByText('F-0115')).toBeVisible();
  await labels.close();
  expect((await admin.read('/custody-events?flag=short_delivery')).rows).toMatchObject([
    { details: { orderNo: '222-4471', shortBy: 25 } },
  ]);

  await button(page, 'Receive more').click();
  await chooseLot(page, 'Fentanyl', 'OLD1', '2098-01-31');
  await page.getByRole('radio', { name: 'Unsealed' }).click();
  await field(page, 'Quantity in container 1').fill('37');
  await clickContinue(page);
  await page.getByRole('radio', { name: 'Opening balance' }).click();
  await clickContinue(page);
  await signAs(page, admin, 'Receive stock');
  await closeReceipt(page);
  expect((await admin.read('/items?lotNo=OLD1')).rows).toMatchObject([
    { qtyUnits: 37, unsealed: true, vendorId: null, bagSeal: expect.stringMatching(/^VT-/) },
  ]);
});

test('a receipt of several lots records its list as last edited', async ({ page, custody }) => {
  await openSignedIn(page, custody.admin);
  await button(page, 'Receive').click();
  await chooseLot(page, 'Fentanyl', 'EDITED', '2098-01-31');
  await sealBags(page, { 'S-1': 10 }, 'Add another lot');
  await chooseLot(page, 'Fentanyl', 'REMOVED', '2098-01-31');
  await sealBags(page, { 'S-2': 20 }, 'Put on receipt');
  await chooseLot(page, 'Fentanyl', 'KEPT', '2098-01-31');
  await sealBags(page, { 'S-3': 30 }, 'Put on receipt');

  await button(page, /^10 vials.*Lot EDITED/).click();
  await field(page, 'Quantity in S-1').fill('11');
  await button(page, 'Put on receipt').click();

  await button(page, 'Remove lot REMOVED').click();
  await button(page, 'Remove').click();

  await button(page, /^30 vials.*Lot KEPT/).click();
  await field(page, 'Quantity in S-3').fill('99');
  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();

  await clickContinue(page);
  await choose(page, 'Unit', 'HQ vault');
  await clickContinue(page);
  await signAs(page, custody.admin, 'Receive stock');
  await closeReceipt(page);
  const { rows } = await custody.admin.read('/items');
  expect(Object.fromEntries(rows.map((item) => [item.lotNo, item.qtyUnits]))).toEqual({
    EDITED: 11,
    KEPT: 30,
  });
});

test('a hospital restock does not inherit the default vendor and unit', async ({
  page,
  custody,
}) => {
  await custody.admin.patch('/company', { policy: { capabilities: ['hospitalRestock'] } });
  await openSignedIn(page, custody.admin);
  await button(page, 'Receive').click();
  await chooseLot(page, 'Fentanyl', 'H77', '2098-01-31');
  await sealBags(page, { 'S-1': 2 });
  await expect(button(page, 'Unit: HQ vault')).toBeVisible();

  await page.getByRole('radio', { name: 'Hospital restock' }).click();

  await expect(button(page, 'Hospital: Choose')).toBeVisible();
  await expect(button(page, 'Unit: Choose')).toBeVisible();
});

test('scanning a pack of a recalled lot shows a warning', async ({ page, custody }) => {
  const { admin, drug } = custody;
  await admin.patch(`/drugs/${drug.id}`, { barcodes: [{ code: GTIN, packCount: 25 }] });
  await custody.receive({ lotNo: 'A1905' });
  await admin.post(`/drugs/${drug.id}/recalls`, { lotNo: 'A1905', recalled: true });
  await openSignedIn(page, admin);

  await button(page, 'Receive').click();
  await enterPack(page, `(01)${GTIN}(17)680331(10)A1905`);

  await expect(page.getByText('Lot A1905 is recalled')).toBeVisible();
});

test('rescanning a pack of another size replaces the prefilled quantity', async ({
  page,
  custody,
}) => {
  const { admin, drug } = custody;
  const trayGtin = '10857326005540';
  const barcodes = [
    { code: GTIN, packCount: 10 },
    { code: trayGtin, packCount: 25 },
  ];
  await admin.patch('/company', { policy: { capabilities: ['unsealedStock'] } });
  await admin.patch(`/drugs/${drug.id}`, { barcodes });
  await openSignedIn(page, admin);
  await button(page, 'Receive').click();
  await enterPack(page, `(01)${GTIN}(17)680331(10)A1905`);
  await clickContinue(page);

  await button(page, /^Step: Scan the pack/).click();
  await enterPack(page, `(01)${trayGtin}(17)680331(10)A1905`);

  await expect(field(page, 'Quantity in container 1')).toHaveValue('25');
});

test.describe('a return to stock', () => {
  test.use({ companyFields: { setup: 'pharmacy' } });

  test.beforeEach(async ({ page, custody }) => {
    await custody.receive({ source: 'opening_balance' }, { at: '2025-03-04T18:00:00Z' });
    await custody.addDrug({ name: 'Ketamine', packageBarcode: GTIN });
    await openSignedIn(page, custody.admin);
    await button(page, 'Receive').click();
    await chooseLot(page, 'Fentanyl', 'RETURNED', '2098-01-31');
    await field(page, 'Quantity in container 1').fill('3');
    await clickContinue(page);
  });

  test("is refused for an unrecorded fill dated on its drug's first receipt", async ({ page }) => {
    const refusal = page.getByText('Your records of this drug had begun by then.');

    await enterReturn(page, '604300', '2025-03-04');
    await continueUntilVisible(page, refusal);

    await expect(page.getByRole('img', { name: 'Signature pad' })).toBeHidden();
  });

  test("is recorded for a fill dated before its drug's first receipt", async ({
    page,
    custody,
  }) => {
    await enterReturn(page, '604300', '2025-03-03');
    await continueUntilVisible(page, page.getByRole('img', { name: 'Signature pad' }));
    await signAs(page, custody.admin, 'Receive stock');
    await closeReceipt(page);

    const { rows } = await custody.admin.read('/custody-events');
    expect(rows[0]).toMatchObject({
      qty: 3,
      note: 'Filled Mar 3, 2025',
      details: { source: 'return_to_stock', reference: '604300' },
    });
  });

  test('is validated again after a rescan changes its drug', async ({ page }) => {
    await enterReturn(page, '604300', '2025-03-03');
    await continueUntilVisible(page, page.getByRole('img', { name: 'Signature pad' }));

    await button(page, /^Step: Scan the pack/).click();
    await enterPack(page, `(01)${GTIN}(17)680331(10)A1905`);
    await clickContinue(page);

    await expect(field(page, 'Rx number')).toHaveValue('604300');
  });
});
