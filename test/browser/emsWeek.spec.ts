import type { Page } from '@playwright/test';

import { runJobs } from '../../server/src/jobs/runJobs';
import { arrangeAgency } from '../../server/test/support/agency';
import { custodyOf, dose } from '../../server/test/support/custody';

import { balancesOf, readRegister } from './steps/books';
import { setClocks } from './steps/clocks';
import { giveDose, wasteRemainder } from './steps/doses';
import { fillToPar, openInCustody, openKit, reseal } from './steps/kits';
import { enterPack } from './steps/receiving';
import { openRecord, readPrintedRecord } from './steps/records';
import { printLabels } from './steps/stock';
import {
  button,
  choose,
  closeReceipt,
  enterCount,
  enterSeal,
  field,
  clickContinue,
  handOverOnScreen,
  signAs,
} from './steps/witnessing';
import { signIn } from './support/tablet';
import { expect, test } from './support/test';

const TRAY = '00304099094224';
const ON_PROTOCOL = { authorisedBy: 'Dr. Okafor', orderType: 'standing' };

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const systemAlert = (page: Page, name: string) =>
  page.getByLabel('System alerts').getByRole('button', { name });

test.use({ ownServer: true });

test('a week at an EMS agency', async ({ page, server }) => {
  await setClocks(page, server, '2031-03-03T12:00:00Z');
  const agency = await arrangeAgency(server, {
    setup: 'ems',
    reportTime: '05:00',
    starters: { units: ['vault', 'ambulance-1'], kits: ['pouch-1'], drugs: ['fentanyl-100'] },
  });
  const { admin } = agency;
  const { units, drugs } = await admin.read('/working-set');
  const unitId = units.find(({ type }) => type === 'ambulance').id;
  const medic = await agency.addStaff({ name: 'Morgan Medic', unitId });
  const partner = await agency.addStaff({ name: 'Parker Partner', unitId });
  await agency.addVendor();
  await agency.addVendor({ name: 'County Hospital', registrationNo: 'H-2210' });
  await admin.patch(`/drugs/${drugs[0].id}`, { barcodes: [{ code: TRAY, packCount: 25 }] });

  async function fromTheField(label: string, fields: object) {
    const [vial] = (await admin.read(`/items?search=${label}`)).rows;
    await custodyOf(agency, server.clock).record([dose(vial, fields)], { actor: medic });
  }
  await signIn(page, admin);

  await test.step('a tray on a Form 222 becomes 25 numbered vials with labels', async () => {
    await button(page, 'Receive').click();
    await enterPack(page, `01${TRAY}1733063010A1905`);
    await field(page, 'First number').fill('F-001');
    await clickContinue(page);
    await choose(page, 'Vendor', 'Test Wholesale');
    await field(page, 'Order number').fill('222-4471');
    await choose(page, 'Unit', 'Vault');
    await clickContinue(page);
    await signAs(page, admin, 'Receive stock');
    const labels = await printLabels(page);
    expect([labels.length, labels[0], labels.at(-1)]).toEqual([25, 'F-001', 'F-025']);
    await closeReceipt(page);
  });

  await test.step('a crew checks a pouch out', async () => {
    await openKit(page, 'Pouches', 'Pouch 1');
    await fillToPar(page, { newSeal: 'P-100', count: { Fentanyl: 3 }, signers: [admin, partner] });
    await button(page, 'Check out').click();
    await handOverOnScreen(page, { seal: 'P-100', from: admin, to: medic, count: 3 });
    await closeReceipt(page);
    await openTab(page, 'Dashboard');
    await expect(page.getByText('1 of 1 checked out')).toBeVisible();
  });

  await test.step('a dose on a verbal order is recorded, and the rest wasted', async () => {
    await openInCustody(page, 'Record dose');
    await giveDose(page, {
      seal: 'P-100',
      item: 'F-001',
      amount: 75,
      paperwork: {
        'Run number': '31-0101',
        'Patient reference': 'PCR-7',
        'Authorized by': 'Dr. Lee',
      },
      order: 'Verbal order',
      giver: medic,
    });
    await button(page, 'Waste the rest').click();
    await wasteRemainder(page, { amount: 25, giver: medic, witness: partner });
    await button(page, 'Reseal Pouch 1').click();
    await reseal(page, { newSeal: 'P-101', count: 2, signers: [admin, medic] });
    await closeReceipt(page);
  });

  await test.step('a dose from the field has no authoriser, and is completed', async () => {
    await setClocks(page, server, '2031-03-03T12:10:00Z');
    await fromTheField('F-002', {
      amount: 60,
      reference: '31-0102',
      patientRef: 'PCR-8',
      orderType: 'standing',
    });
    await openTab(page, 'Dashboard');
    await button(page, /60 mcg.*Missing: Authorized by/).click();
    await button(page, 'Complete record').click();
    await field(page, 'Authorized by').fill('Dr. Okafor');
    await clickContinue(page);
    await signAs(page, admin, 'Save amendment');
    await closeReceipt(page);
    await expect(page.getByText('1 with waste owed', { exact: true })).toBeVisible();
  });

  await test.step('its remainder is still owed at the end of the shift, and raises an alert', async () => {
    await setClocks(page, server, '2031-03-04T00:15:00Z');
    await runJobs(server);
    await systemAlert(page, 'Waste is overdue').click();
    await expect(button(page, /40 mcg left.*Waste overdue/)).toBeVisible();
    await button(page, 'Waste the rest').click();
    await wasteRemainder(page, { amount: 40, giver: medic, witness: partner });
    await closeReceipt(page);
  });

  await test.step('the pouch is checked back in', async () => {
    await openInCustody(page, 'Check in');
    await enterSeal(page, 'P-101');
    await clickContinue(page);
    await signAs(page, medic);
    await enterCount(page, 1);
    await signAs(page, admin, 'Accept custody');
    await closeReceipt(page);
  });

  await test.step('a hospital restocks the ambulance, and HQ is told', async () => {
    await openInCustody(page, 'Receive');
    await enterPack(page, `01${TRAY}1732123110H77`);
    await field(page, 'First number').fill('F-026');
    await field(page, 'Last number').fill('F-028');
    await clickContinue(page);
    await page.getByRole('radio', { name: 'Hospital restock' }).click();
    await choose(page, 'Hospital', 'County Hospital');
    await choose(page, 'Unit', 'Ambulance 1');
    await choose(page, 'Custodian', medic.name);
    await clickContinue(page);
    await signAs(page, admin, 'Receive stock');
    await expect(systemAlert(page, 'A hospital restocked Ambulance 1')).toBeVisible();
    await closeReceipt(page);
  });

  await test.step('doses at a bus crash show on their victims', async () => {
    await setClocks(page, server, '2031-03-04T00:25:00Z');
    const report = (tag: string) =>
      medic.create('/victims', { tag, triage: 'red', locationText: 'Bus' });
    const [first] = [await report('T-01'), await report('T-02')];
    await fromTheField('F-026', {
      amount: 100,
      victimId: first.id,
      reference: '31-0103',
      ...ON_PROTOCOL,
    });
    await openInCustody(page, 'Record dose');
    await giveDose(page, {
      seal: 'F-027',
      amount: 100,
      paperwork: { 'Run number': '31-0103', 'Authorized by': ON_PROTOCOL.authorisedBy },
      order: 'Standing order',
      victim: 'T-02',
      giver: partner,
    });
    await closeReceipt(page);

    await openTab(page, 'Victims');
    for (const [tag, giver] of Object.entries({ 'T-01': medic, 'T-02': partner })) {
      await button(page, new RegExp(tag)).click();
      await expect(button(page, new RegExp(`^Fentanyl 100 mcg.*${giver.name}`))).toBeVisible();
    }
  });

  await test.step('the balances and the records agree with the week', async () => {
    expect(await balancesOf(admin)).toEqual({
      Vault: { Fentanyl: 25 - 3 },
      'Pouch 1': { Fentanyl: 3 - 2 },
      'Ambulance 1': { Fentanyl: 3 - 2 },
    });
    expect(await readRegister(page)).toEqual({ 'Fentanyl 100 mcg/2 mL': [25 + 3, 4, 24] });

    await openRecord(page, 'Dose log', { schedules: 'Schedule II' });
    const log = (await readPrintedRecord(page)).tables['Doses given'];
    const columns = ['patient', 'amount given', 'given by', 'authorized by', 'amount disposed of'];
    expect(log?.map((row) => columns.map((column) => row[column]))).toEqual([
      ['PCR-7', '75 mcg', medic.name, 'Dr. Lee', '25 mcg'],
      ['PCR-8', '60 mcg', medic.name, 'Dr. Okafor', '40 mcg'],
      ['Tag T-01', '100 mcg', medic.name, 'Dr. Okafor', 'None'],
      ['Tag T-02', '100 mcg', partner.name, 'Dr. Okafor', 'None'],
    ]);
    expect(log?.[0]).toMatchObject({
      date: expect.stringContaining('Mar 3'),
      substance: 'Fentanyl',
      'manner of disposal': 'Drug disposal container',
      'disposed of by': medic.name,
      text: expect.stringMatching(/100 mcg\/2 mL.*vial.*Verbal order.*Witness: Parker Partner/s),
    });
  });
});
