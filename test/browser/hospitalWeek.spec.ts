import { balancesOf, readRegister } from './steps/books';
import { giveDose, wasteRemainder } from './steps/doses';
import { countPiles, openInCustody } from './steps/kits';
import { chooseLot } from './steps/receiving';
import { printLabels, sendAway, startCount } from './steps/stock';
import {
  button,
  closeReceipt,
  enterCount,
  enterSeal,
  field,
  clickContinue,
  signAs,
} from './steps/witnessing';
import { expectRowsInOrder } from './support/lists';
import { capturePrintedPage, signIn } from './support/tablet';
import { expect, test } from './support/test';

test.use({
  companyFields: {
    setup: 'hospital',
    starters: {
      units: ['vault', 'emergency', 'icu', 'surgical'],
      drugs: ['hydromorphone-1', 'fentanyl-100'],
    },
  },
});

// The starter pars. The ICU's fentanyl par is 20, but only 30 vials come in.
const DELIVERIES = {
  'Emergency cabinet': { Hydromorphone: 15, Fentanyl: 20 },
  'ICU cabinet': { Hydromorphone: 15, Fentanyl: 10 },
  'Surgical ward cabinet': { Hydromorphone: 20 },
};

test('a hospital’s week', async ({ page, agency }) => {
  const { admin } = agency;
  await agency.addVendor();
  const tech = await agency.addStaff({ name: 'Toni Tech' });
  const nia = await agency.addStaff({ name: 'Nia Nurse' });
  const omar = await agency.addStaff({ name: 'Omar Nurse' });
  const pat = await agency.addStaff({ name: 'Pat Nurse' });
  const shown = (text: string) => page.getByText(text, { exact: true }).filter({ visible: true });
  const stockWhere = async (field: 'toUnitId' | 'unitId', unitName: string) => {
    const { units, items } = await admin.read('/working-set');
    return items.filter((item) => item[field] === units.find(({ name }) => name === unitName).id);
  };
  await signIn(page, admin);

  const labels = await test.step('receive 500 vials of one drug and 30 of another', async () => {
    const printed: string[] = [];
    for (const [drug, lotNo, qty] of [
      ['Hydromorphone', 'H-77', '500'],
      ['Fentanyl', 'F-12', '30'],
    ]) {
      await button(page, 'Receive').click();
      await chooseLot(page, drug, lotNo, '2099-06-30');
      await field(page, 'Quantity in container 1').fill(qty);
      await clickContinue(page);
      await clickContinue(page);
      await signAs(page, admin, 'Receive stock');
      printed.push(...(await printLabels(page)));
      await closeReceipt(page);
    }
    return printed;
  });

  await test.step('refill three cabinets from one pick list', async () => {
    await openInCustody(page, 'Restock');
    const pickList = await capturePrintedPage(button(page, 'Print pick list'));
    await expect(pickList.locator('h2')).toHaveText(Object.keys(DELIVERIES));
    await expect(pickList.getByText('Not enough in stock')).toHaveText(/10 vials short/);
    await pickList.close();

    await button(page, 'Send to 3 units').click();
    for (const label of labels) await enterSeal(page, label);
    const piles = Object.entries(DELIVERIES).flatMap(([cabinet, drugs]) =>
      Object.entries(drugs).map(([drug, qty]) => [`${drug}.*${cabinet}`, qty]),
    );
    await countPiles(page, Object.fromEntries(piles));
    await signAs(page, admin);
    await signAs(page, tech, 'Confirm release');
    const sheet = await capturePrintedPage(button(page, 'Print labels'));
    await expect(sheet.locator('.label')).toHaveText([
      /Fentanyl.*Emergency/s,
      /Hydromorphone.*Emergency/s,
      /Hydromorphone.*ICU/s,
      /Hydromorphone.*Surgical/s,
    ]);
    await sheet.close();
    await closeReceipt(page);
  });

  await test.step('each delivery is in transit until a nurse accepts it', async () => {
    for (const [place, [cabinet, count]] of Object.entries(DELIVERIES).entries()) {
      await expect(button(page, /^Accept for/)).toHaveCount(3 - place);
      await button(page, `Accept for ${cabinet}`).click();
      for (const { bagSeal } of await stockWhere('toUnitId', cabinet))
        await enterSeal(page, bagSeal);
      await enterCount(page, count);
      await signAs(page, nia);
      await signAs(page, tech, 'Accept custody');
      await closeReceipt(page);
    }
  });

  await test.step('give 0.2 mg, and waste 0.8 mg later before a second nurse', async () => {
    const pocket = (await stockWhere('unitId', 'ICU cabinet')).find(
      ({ lotNo }) => lotNo === 'H-77',
    );
    await openInCustody(page, 'Record dose');
    await giveDose(page, {
      seal: pocket.bagSeal,
      amount: 0.2,
      paperwork: { 'Record number': 'MRN-5521', 'Order number': 'O-19' },
      giver: omar,
    });
    await closeReceipt(page);

    await page.getByRole('tab', { name: 'Dashboard' }).click();
    await button(page, /0\.8 mg/).click();
    await button(page, 'Waste the rest').click();
    await wasteRemainder(page, { amount: 0.8, giver: omar, witness: pat });
    await closeReceipt(page);
  });

  await test.step('a blind count is one short, and names who touched the stock', async () => {
    await startCount(page, 'ICU cabinet');
    await enterCount(page, { Fentanyl: 10, Hydromorphone: 13 });
    await expect(shown('Count once more')).toBeVisible();
    await expect(page.getByText(/\b14\b/).filter({ visible: true })).toHaveCount(0);
    await enterCount(page, 13);
    await signAs(page, admin);
    await signAs(page, nia, 'Save count');
    await button(page, /1 discrepancy opened/).click();
    for (const { name } of [nia, omar, pat]) await expect(shown(name).last()).toBeVisible();

    await button(page, 'Resolve').click();
    await field(page, 'Note').fill('Searched the cabinet and spoke to each nurse');
    await clickContinue(page);
    await signAs(page, admin, 'Resolve discrepancy');
    await expect(shown('The record changed from 14 to 13.')).toBeVisible();
    await button(page, 'Review the loss').click();
    await expect(page.getByRole('heading', { name: 'Loss cases' })).toBeVisible();
    await button(page, 'Back').click();
  });

  await test.step('a recalled lot is traced, and what is left goes back', async () => {
    await openInCustody(page, 'Recall');
    await page.getByRole('searchbox').fill('h-77');
    await expectRowsInOrder(page.getByRole('checkbox'), [
      /Emergency/,
      /ICU/,
      /Pharmacy vault/,
      /Surgical/,
    ]);
    await button(page, 'Mark as recalled').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Mark as recalled' }).click();
    await expect(button(page, /Lot H-77.*Recalled/)).toBeVisible();
    await page.getByRole('radio', { name: 'Doses (1)' }).click();
    await expect(button(page, /MRN-5521.*0\.2 mg.*Omar Nurse at ICU cabinet/)).toBeVisible();

    const left = 500 - 1 - 1;
    await button(page, `Return ${left} vials`).click();
    await sendAway(page, {
      orderNo: '27X000481',
      scans: (await admin.read('/items?lotNo=H-77')).rows.map(({ bagSeal }) => bagSeal),
      count: left,
      signers: [admin, tech],
    });
    await button(page, 'View the record').click();
    await expect(page.getByRole('heading', { name: 'Destruction record' })).toBeVisible();
    await openInCustody(page, 'Recall');
    await expect(button(page, /Lot H-77.*None left/)).toBeVisible();
  });

  expect(await balancesOf(admin)).toEqual({
    'Emergency cabinet': { Fentanyl: 20 },
    'ICU cabinet': { Fentanyl: 10 },
  });
  expect(await admin.read('/working-set')).toMatchObject({ doses: [], discrepancies: [] });
  expect(await readRegister(page)).toEqual({
    'Hydromorphone 1 mg/1 mL': [500, 1 + 1 + 498, 0],
    'Fentanyl 100 mcg/2 mL': [30, 0, 30],
  });
});
