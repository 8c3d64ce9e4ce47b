import type { Page } from '@playwright/test';
import { addHours } from '@vialtrail/core/time';

import { createFirstAdmin } from '../../server/src/staff/create';
import { enrolPerson } from '../../server/test/support/agency';

import { balancesOf, readRegister } from './steps/books';
import { setClocks } from './steps/clocks';
import { giveDose, wasteRemainder } from './steps/doses';
import { fillToPar, moreActions, reseal } from './steps/kits';
import { chooseLot, sealBags } from './steps/receiving';
import { countTaps } from './steps/taps';
import {
  button,
  choose,
  closeReceipt,
  currentStep,
  enterCount,
  enterSeal,
  clickContinue,
  handOverOnScreen,
  showBadge,
  signAs,
} from './steps/witnessing';
import { signIn } from './support/tablet';
import { expect, test } from './support/test';

test.use({ ownServer: true });

const PAR = { Fentanyl: 4, Midazolam: 3, Diazepam: 2, Ketamine: 1 };
const DELIVERY = [
  { drug: 'Fentanyl', lotNo: 'F-LATE', expiry: '2099-06-30', seal: 'V-1', qty: 20 },
  { drug: 'Fentanyl', lotNo: 'F-SOON', expiry: '2098-01-31', seal: 'V-2', qty: 6 },
  { drug: 'Midazolam', lotNo: 'M-1', expiry: '2099-06-30', seal: 'V-3', qty: 10 },
  { drug: 'Diazepam', lotNo: 'D-1', expiry: '2099-06-30', seal: 'V-4', qty: 2 },
  { drug: 'Ketamine', lotNo: 'K-1', expiry: '2099-06-30', seal: 'V-5', qty: 1 },
];

const openDashboard = (page: Page) => page.getByRole('tab', { name: 'Dashboard' }).click();
const boxOnDashboard = (page: Page, words: string) =>
  button(page, new RegExp(`^Medic 1 box .*${words}`));

async function addMedic(page: Page, name: string) {
  await page.getByLabel('Name', { exact: true }).fill(name);
  await choose(page, 'Unit', 'Station 1');
  const [reply] = await Promise.all([
    page.waitForResponse(
      (response) => response.url().endsWith('/staff') && response.status() === 201,
    ),
    button(page, 'Save').click(),
  ]);
  await button(page, 'Done').click();
  return reply.json();
}

test('a fire department’s week', async ({ page, server }) => {
  const chief = await enrolPerson(server.url, await createFirstAdmin(server, 'Casey Chief'));
  await signIn(page, chief);

  const [ana, ben] = await test.step('set up the department and two medics', async () => {
    await page.getByLabel('Company name').fill('Riverside Fire');
    await page.getByLabel('License number').fill('TX-300412');
    await page.getByRole('radio', { name: 'Fire department' }).click();
    await button(page, 'Create company').click();
    await button(page, 'Transfer').click();
    await button(page, /Add a second staff member first/).click();
    const first = await addMedic(page, 'Ana Alvarez');
    await openDashboard(page);
    await button(page, /^Add your staff/).click();
    await button(page, 'Add staff').click();
    return [first, await addMedic(page, 'Ben Brooks')];
  });

  await test.step('receive four drugs at HQ', async () => {
    await openDashboard(page);
    await button(page, /^Receive your first stock/).click();
    for (const [index, { drug, lotNo, expiry, seal, qty }] of DELIVERY.entries()) {
      await chooseLot(page, drug, lotNo, expiry);
      await sealBags(page, { [seal]: qty }, index === 0 ? 'Add another lot' : 'Put on receipt');
    }
    await clickContinue(page);
    await choose(page, 'Vendor', 'Add a vendor');
    await page.getByLabel('Name', { exact: true }).fill('County Medical Supply');
    await page.getByLabel('DEA or registration number').fill('RW1234563');
    await button(page, 'Save').click();
    await expect(button(page, 'Vendor: County Medical Supply')).toBeVisible();
    await expect(button(page, 'Unit: HQ vault')).toBeVisible();
    await clickContinue(page);
    await signAs(page, chief, 'Receive stock');
    await closeReceipt(page);
  });

  await test.step('fill a box to par from the vault, seal it and issue it', async () => {
    await boxOnDashboard(page, 'Empty').click();
    await fillToPar(page, {
      bags: { 'V-2': ['V-6', 6 - 4], 'V-3': ['V-7', 10 - 3] },
      newSeal: 'B-1',
      count: PAR,
      signers: [chief, ben],
    });
    await button(page, 'Hand over').click();
    await handOverOnScreen(page, { seal: 'B-1', from: chief, to: ben, count: PAR });
    await expect(page.getByText('To Ben Brooks at Medic 1.', { exact: true })).toBeVisible();
    await closeReceipt(page);
  });

  await test.step('hand the box over at shift change in at most 12 taps', async () => {
    await openDashboard(page);
    const taps = await countTaps(page, async () => {
      await button(page, 'Transfer').click();
      await handOverOnScreen(page, { seal: 'B-1', from: ben, to: ana, count: PAR });
      await closeReceipt(page);
    });
    expect(taps).toBeLessThanOrEqual(12);
  });

  await test.step('give 50 of 100 mcg, waste the rest and reseal', async () => {
    await boxOnDashboard(page, 'Ana Alvarez.*In order').click();
    await moreActions(page, 'Record a dose');
    await giveDose(page, {
      item: 'Fentanyl',
      amount: 50,
      paperwork: {
        'Incident number': '27-00412',
        'Patient reference': 'PCR 7',
        'Authorized by': 'Dr. Okafor',
      },
      order: 'Standing order',
      giver: ana,
    });
    await button(page, 'Waste the rest').click();
    await wasteRemainder(page, { amount: 50, giver: ana, witness: ben });
    await button(page, 'Reseal Medic 1 box').click();
    await reseal(page, { newSeal: 'B-2', count: { ...PAR, Fentanyl: 3 }, signers: [chief, ana] });
    await closeReceipt(page);
    await expect(page.getByText('3 of 4 vials')).toBeVisible();
  });

  await test.step('top it up to par, earliest expiry first', async () => {
    await fillToPar(page, {
      bags: { 'V-6': ['V-8', 1] },
      oldSeal: 'B-2',
      newSeal: 'B-3',
      count: PAR,
      signers: [chief, ana],
    });
    await expect(page.getByText('4 of 4 vials')).toBeVisible();
    expect((await chief.read('/items?lotNo=F-LATE')).rows).toMatchObject([{ qtyUnits: 20 }]);
  });

  await test.step('an admin hands the box over for an injured medic', async () => {
    await button(page, 'Hand over').click();
    await enterSeal(page, 'B-3');
    await showBadge(page, ben);
    await button(page, 'Act for Ana Alvarez, who is away').click();
    await signAs(page, chief);
    await enterCount(page, PAR);
    await signAs(page, ben, 'Accept custody');
    await closeReceipt(page);
    await expect(button(page, /Casey Chief, for Ana Alvarez, to Ben Brooks/)).toBeVisible();
  });

  await test.step('a day passes with no hand-over', async () => {
    await openDashboard(page);
    await expect(boxOnDashboard(page, 'Ben Brooks.*In order')).toBeVisible();
    await setClocks(page, server, addHours(server.clock.now(), 27));
    await expect(boxOnDashboard(page, 'Hand-over overdue')).toBeVisible();
  });

  await test.step('a seal number is wrong: open, count, reseal and carry on', async () => {
    await boxOnDashboard(page, 'Hand-over overdue').click();
    await button(page, 'Hand over').click();
    await enterSeal(page, 'B-33');
    await expect(currentStep(page).getByText("Seal doesn't match")).toBeVisible();
    await button(page, 'Replace seal').click();
    await reseal(page, { newSeal: 'B-4', count: PAR, signers: [chief, ben] });
    await closeReceipt(page);
    await showBadge(page, ana);
    await signAs(page, ben);
    await enterCount(page, PAR);
    await signAs(page, ana, 'Accept custody');
    await closeReceipt(page);
    const [mismatch] = (await chief.read('/custody-events?flag=seal_mismatch')).rows;
    expect(mismatch.details).toMatchObject({ previousSeal: 'B-3', scannedSeal: 'B-33' });
  });

  expect(await balancesOf(chief)).toEqual({
    'HQ vault': { Fentanyl: 26 - 4 - 1, Midazolam: 10 - 3 },
    'Medic 1 box': PAR,
  });
  expect(await chief.read('/working-set')).toMatchObject({ doses: [], discrepancies: [] });
  expect(await readRegister(page)).toEqual({
    'Fentanyl 100 mcg/2 mL': [26, 1, 25],
    'Midazolam 5 mg/5 mL': [10, 0, 10],
    'Diazepam 10 mg/2 mL': [2, 0, 2],
    'Ketamine 500 mg/10 mL': [1, 0, 1],
  });
});
