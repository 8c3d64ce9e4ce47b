import type { Page } from '@playwright/test';

import { arrangeAgency } from '../../server/test/support/agency';

import { balancesOf, readRegister } from './steps/books';
import { setClocks } from './steps/clocks';
import { openInCustody } from './steps/kits';
import {
  chooseLot,
  continueUntilVisible,
  enterLot,
  enterPack,
  enterReturn,
} from './steps/receiving';
import { openRecord, readPrintedRecord, takeInventory } from './steps/records';
import { confirmExpiries, printLabels, sendAway, startCount } from './steps/stock';
import {
  button,
  choose,
  closeReceipt,
  currentStep,
  enterCount,
  field,
  clickContinue,
  signAs,
  type Signer,
} from './steps/witnessing';
import { signIn, typeCode } from './support/tablet';
import { expect, test } from './support/test';

const OXYCODONE_NDC = '0406-0552-01';
const DAYS_FILLS = `Controlled fills,,,,
Date Filled,Rx #,Refill #,NDC,Qty
03/04/2031,604211,0,406055201,60.000
03/04/2031,604212,0,406055201,30.000
03/04/2031,604213,2,93005801,90.000
03/04/2031,604214,0,406055201,900.000`;

async function chooseFills(page: Page, control: string) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, control).click(),
  ]);
  await chooser.setFiles({
    name: 'fills.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(DAYS_FILLS),
  });
}

async function enterFill(page: Page, rxNumber: string, qty: number) {
  await typeCode(field(page, 'Label or barcode'), OXYCODONE_NDC);
  await field(page, 'Rx number').fill(rxNumber);
  await field(page, 'Quantity').fill(String(qty));
}

async function enterBottle(page: Page, qty: number) {
  await field(page, 'Quantity in container 1').fill(String(qty));
  await clickContinue(page);
}

async function completeCount(page: Page, counter: Signer, qty: number) {
  await button(page, 'Fills are up to date').click();
  await enterCount(page, qty);
  await signAs(page, counter, 'Save count');
  await closeReceipt(page);
}

test.use({ ownServer: true });

test('a week at a pharmacy', async ({ page, server }) => {
  await setClocks(page, server, '2031-03-03T14:00:00Z');
  const agency = await arrangeAgency(server, {
    setup: 'pharmacy',
    starters: {
      units: ['safe', 'shelves'],
      drugs: ['oxycodone-5', 'amphetamine-10', 'tramadol-50'],
    },
  });
  const { admin } = agency;
  const technician = await agency.addStaff({ name: 'Toni Tech' });
  await agency.addVendor();
  await agency.addVendor({ name: 'Test Returns', registrationNo: 'R-5521' });
  await signIn(page, admin);

  const shortDated = await test.step('opening balances are entered', async () => {
    async function openWith(qty: number, unit: string) {
      await enterBottle(page, qty);
      await page.getByRole('radio', { name: 'Opening balance' }).click();
      await choose(page, 'Unit', unit);
      await clickContinue(page);
      await signAs(page, admin, 'Receive stock');
    }
    await button(page, 'Receive').click();
    await chooseLot(page, 'Tramadol', 'T30', '2033-01-31');
    await openWith(500, 'Shelves');
    await button(page, 'Receive more').click();
    await chooseLot(page, 'Oxycodone', 'K11', '2031-09-30');
    await openWith(40, 'Schedule II safe');
    await button(page, 'Receive more').click();
    await chooseLot(page, 'Amphetamine', 'M05', '2031-03-05');
    await openWith(25, 'Schedule II safe');
    const labels = await printLabels(page);
    await closeReceipt(page);
    await takeInventory(page, 'Opening of business');
    return labels;
  });

  await test.step('an order comes short', async () => {
    await setClocks(page, server, '2031-03-04T15:00:00Z');
    await openInCustody(page, 'Receive');
    await enterPack(page, OXYCODONE_NDC);
    await choose(page, 'Drug', 'Oxycodone');
    await button(page, 'Link pack').click();
    await enterLot(page, 'K42', '2033-06-30');
    await enterBottle(page, 100);
    await choose(page, 'Vendor', 'Test Wholesale');
    await field(page, 'Order number').fill('31X000417');
    await field(page, 'Quantity ordered').fill('200');
    await choose(page, 'Unit', 'Schedule II safe');
    await clickContinue(page);
    await signAs(page, admin, 'Receive stock');
    await closeReceipt(page);
  });

  await test.step('one fill spans two bottles, with a back-count, and cannot be repeated', async () => {
    await openInCustody(page, 'Dispense');
    await enterFill(page, '604211', 60);
    await expect(currentStep(page)).toContainText(/Lot K11.*All that is left.*Lot K42.*The rest/);
    await clickContinue(page);
    await enterCount(page, 40 + 100 - 60);
    await signAs(page, admin, 'Save fill');

    await button(page, 'Next fill').click();
    await enterFill(page, '604211', 60);
    await expect(page.getByText(/Rx 604211 was already recorded today/)).toBeVisible();
    await button(page, 'Close').click();
    await button(page, 'Leave').click();
  });

  await test.step('an unknown NDC is linked to its drug while dispensing', async () => {
    await button(page, 'Dispense').click();
    await typeCode(field(page, 'Label or barcode'), '0555-0972-02');
    await page.getByRole('dialog').getByRole('button', { name: 'Amphetamine' }).click();
    await expect(button(page, /^Step: Scan the bottle · Amphetamine/)).toBeVisible();
    await button(page, 'Close').click();
    await button(page, 'Leave').click();
  });

  await test.step('a failed preview is retried without choosing the file again', async () => {
    await openInCustody(page, 'Import fills');
    await page.route('**/fills/import/preview*', (route) => route.abort(), { times: 1 });
    await chooseFills(page, 'Choose a CSV file');
    await button(page, 'Retry').click();
    await expect(
      page.getByText('1 new fill · 1 already recorded · 2 rows with errors'),
    ).toBeVisible();
    await expect(page.getByText(/Rx 604214 takes 900 tablets.*only 50 left/)).toBeVisible();
  });

  await test.step('a row with an unknown NDC is imported after it is linked', async () => {
    await button(page, 'Sign for 1 fill').click();
    await signAs(page, admin, 'Import 1 fill');
    await button(page, 'Link 93005801 to a drug').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Tramadol' }).click();
    await button(page, 'Sign for 1 fill').click();
    await signAs(page, admin, 'Import 1 fill');
    await expect(page.getByText('1 fill imported')).toBeVisible();
  });

  await test.step('importing the file again deducts nothing', async () => {
    await chooseFills(page, 'Another file');
    await expect(page.getByText(/No new fills · 3 already recorded/)).toBeVisible();
  });

  await test.step('an uncollected fill returns to stock', async () => {
    await setClocks(page, server, '2031-03-08T15:00:00Z');
    await openInCustody(page, 'Fills');
    await expect(button(page, 'Return to stock')).toBeVisible();
    await page.getByPlaceholder('Rx number').fill('999999');
    await expect(button(page, 'Return to stock')).toBeHidden();
    await page.getByPlaceholder('Rx number').fill('604212');
    await button(page, /^Rx 604212/).click();
    await button(page, 'Return to stock').click();
    await enterCount(page, 30);
    await signAs(page, admin, 'Confirm return');
    await closeReceipt(page);
    await expect(page.getByText('Returned to stock')).toBeVisible();
    await expect(button(page, /^Rx 604212/)).toContainText('Returned');
    await expect(button(page, 'Return to stock')).toBeHidden();
  });

  await test.step('a recorded fill cannot return through a receipt', async () => {
    await openInCustody(page, 'Receive');
    await enterPack(page, OXYCODONE_NDC);
    await enterLot(page, 'R1', '2033-01-31');
    await enterBottle(page, 30);
    await enterReturn(page, '604212', '2031-01-02');
    await continueUntilVisible(page, page.getByText('This fill is on the record.'));
    await button(page, 'Close').click();
    await button(page, 'Leave').click();
  });

  await test.step('an expired bottle goes to a reverse distributor', async () => {
    await openInCustody(page, 'Disposal');
    await confirmExpiries(page, admin);
    await sendAway(page, {
      party: 'Test Returns',
      orderNo: '222-9001',
      scans: shortDated,
      count: 25,
      signers: [admin, technician],
    });
    await closeReceipt(page);
  });

  const oxycodone = { in: 40 + 100 + 30, out: 60 + 30, left: 80 };
  const tramadol = { in: 500, out: 90, left: 410 };

  await test.step('Schedule II is reconciled, and the biennial inventory taken', async () => {
    await setClocks(page, server, '2031-03-09T23:00:00Z');
    await startCount(page, 'Schedule II safe');
    await completeCount(page, admin, oxycodone.left);
    await openRecord(page, 'Reconciliation');
    const { tables } = await readPrintedRecord(page);
    expect(tables['The book against the last count']).toMatchObject([
      { drug: 'Amphetamine salts 10 mg', closing: '0', 'last count': 'None on hand' },
      { drug: 'Oxycodone 5 mg', closing: '80', counted: '80', 'last count': 'Matches' },
    ]);

    await openRecord(page, 'Inventories');
    await button(page, 'Take inventory').click();
    await button(page, /^Shelves/).click();
    await completeCount(page, admin, tramadol.left);
    await page.getByRole('radio', { name: 'Close of business' }).click();
    await button(page, 'Record inventory').click();
    const inventory = await readPrintedRecord(page);
    expect(inventory.text).toContain('Biennial inventory');
    expect(inventory.tables.Totals).toMatchObject([{ drug: 'Oxycodone 5 mg', 'on hand': '80' }]);
  });

  await test.step('the balances and the register agree with the week', async () => {
    expect(await balancesOf(admin)).toEqual({
      'Schedule II safe': { Oxycodone: oxycodone.left },
      Shelves: { Tramadol: tramadol.left },
    });
    expect(await readRegister(page)).toEqual({
      'Amphetamine salts 10 mg': [25, 25, 0],
      'Oxycodone 5 mg': Object.values(oxycodone),
      'Tramadol 50 mg': Object.values(tramadol),
    });
    expect((await admin.read('/custody-events?flag=short_delivery')).rows).toMatchObject([
      { details: { orderNo: '31X000417', shortBy: 100 } },
    ]);
  });
});
