import { dose } from '../../server/test/support/custody';

import { giveDose, wasteRemainder } from './steps/doses';
import { test } from './steps/equipped';
import { openInCustody } from './steps/kits';
import {
  button,
  choose,
  closeReceipt,
  currentStep,
  enterSeal,
  field,
  clickContinue,
  signAs,
} from './steps/witnessing';
import { openSignedIn } from './support/tablet';
import { expect } from './support/test';

test.use({ companyFields: { setup: 'fire' } });
test.beforeEach(({ agency }) =>
  agency.admin.patch('/company', { policy: { dosePaperwork: ['reference'] } }),
);

test('a dose and its waste are signed offline, and reach the server in order', async ({
  page,
  context,
  custody,
}) => {
  const { admin, medic, partner, ambulance } = custody;
  const bag = await custody.receive({
    unsealed: true,
    toUnitId: ambulance.id,
    toStaffId: medic.id,
  });
  await openSignedIn(page, admin);
  await page.getByRole('tab', { name: 'Custody' }).click();
  await button(page, /^Doses/).click();
  await expect(page.getByText('Nothing is recorded yet')).toBeVisible();
  await context.setOffline(true);

  await button(page, 'Record dose').first().click();
  const paperwork = { 'Incident number': '27-0412' };
  await giveDose(page, { seal: bag.bagSeal, amount: 75, paperwork, giver: medic });
  await button(page, 'Waste the rest').click();
  await wasteRemainder(page, { amount: 25, giver: medic, witness: partner });
  await closeReceipt(page, 'Pending sync');
  await button(page, /Fentanyl 75 mcg.*Pending sync/).click();
  await expect(page.getByRole('article', { name: '25 mcg wasted' })).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText('Accounted for', { exact: true })).toBeVisible();
  expect((await admin.read('/doses')).rows).toMatchObject([
    { staffId: medic.id, given: 75, wasted: 25, owed: 0 },
  ]);
  expect((await custody.current(bag)).qtyUnits).toBe(9);
});

test('a dose in mL spans two vials, is repeated from the rest, and the last of it is lost', async ({
  page,
  custody,
}) => {
  const { admin, medic, receipt } = custody;
  await custody.record(
    ['F-1', 'F-2', 'F-3'].map((bagSeal) => receipt({ bagSeal, qty: 1, unsealed: true })),
  );
  await openSignedIn(page, admin);
  await page.getByRole('tab', { name: 'Custody' }).click();

  await button(page, /^Record dose/).click();
  await enterSeal(page, 'F-1');
  await field(page, 'Or by volume').fill('2.5');
  await expect(field(page, 'Amount given')).toHaveValue('125');
  await field(page, 'Incident number').fill('27-0413');
  await clickContinue(page);
  await expect(page.getByText('Choose where the rest came from')).toBeVisible();
  await choose(page, 'Also taken from', 'F-3');
  await clickContinue(page);
  await signAs(page, admin, 'Save dose');
  await closeReceipt(page);

  await button(page, /^Doses/).click();
  await button(page, /75 mcg left/).click();
  await button(page, 'Repeat dose').click();
  await giveDose(page, { amount: 50, giver: admin });
  await button(page, 'Waste the rest').click();
  await page.getByRole('radio', { name: 'It is lost' }).click();
  await field(page, 'What happened').fill('Left at the hospital');
  await clickContinue(page);
  await signAs(page, admin);
  await signAs(page, medic, 'Report lost');
  await closeReceipt(page);

  const { rows } = await admin.read('/doses?reference=27-0413');
  expect(rows.toSorted((a, b) => a.given - b.given)).toMatchObject([
    { bagSeal: 'F-3', qty: 1, given: 25, redosed: 50, lost: 25, owed: 0 },
    { bagSeal: 'F-3', qty: 0, given: 50, owed: 0 },
    { bagSeal: 'F-1', qty: 1, given: 100, owed: 0 },
  ]);
});

test('a dose with blank paperwork says so before it is signed', async ({ page, custody }) => {
  const bag = await custody.receive();
  await openSignedIn(page, custody.admin);
  await openInCustody(page, 'Record dose');

  await enterSeal(page, bag.bagSeal);
  await field(page, 'Amount given').fill('100');
  await clickContinue(page);

  await expect(button(page, /^Step: Dose and paperwork/)).toContainText('paperwork missing');
});

test('a short remainder is read twice, and the signers are told before they sign', async ({
  page,
  custody,
}) => {
  const { admin, medic } = custody;
  await custody.record([dose(await custody.receive(), { amount: 75, reference: 'A-1' })]);
  await openSignedIn(page, admin);
  await openInCustody(page, 'Doses');
  await button(page, 'Waste the rest').click();
  await clickContinue(page);

  await field(page, 'Amount seen').fill('15');
  await clickContinue(page);
  await expect(currentStep(page)).toContainText('Read it once more');
  await expect(currentStep(page)).not.toContainText('25');
  await button(page, 'Close').click();
  await expect(page.getByText('If you leave now, that is logged')).toBeVisible();
  await button(page, 'Keep going').click();
  await field(page, 'Amount seen').fill('20');
  await clickContinue(page);
  await expect(currentStep(page)).toContainText('less than the record shows');
  await signAs(page, admin);
  await signAs(page, medic, 'Record waste');
  await closeReceipt(page);

  expect((await admin.read('/custody-events?type=wasted')).rows).toMatchObject([
    { amount: 20, note: expect.stringContaining('First read as 15 mcg') },
  ]);
});

test('one amendment completes both records of a dose from two vials', async ({ page, custody }) => {
  const { admin } = custody;
  const vials = [await custody.receive({ qty: 1 }), await custody.receive({ qty: 1 })];
  await custody.record(vials.map((vial) => dose(vial, { amount: 100 })));
  await openSignedIn(page, admin);
  await openInCustody(page, 'Doses');

  await button(page, 'Complete record').click();
  await field(page, 'Incident number').fill('A-1');
  await page.getByRole('radio', { name: 'Each of them' }).click();
  await clickContinue(page);
  await signAs(page, admin, 'Save amendment');
  await closeReceipt(page);

  expect((await admin.read('/doses?reference=A-1')).rows).toHaveLength(2);
});

test('amendments state a missing amount, and correct a settled dose and an empty vial', async ({
  page,
  custody,
}) => {
  const { admin, medic } = custody;
  const [vial, bag] = [await custody.receive({ qty: 1 }), await custody.receive()];
  await custody.record(
    [dose(vial, { amount: 100, reference: 'A-1' }), dose(bag, { reference: 'B-1' })],
    { actor: medic },
  );
  await openSignedIn(page, admin);
  await page.getByRole('tab', { name: 'Custody' }).click();
  await button(page, /^Doses/).click();

  await button(page, /Missing amount given/).click();
  await button(page, 'Complete record').click();
  await field(page, 'Note').fill('From the run sheet');
  await field(page, 'Amount given').fill('60 mcg');
  await clickContinue(page);
  await expect(page.getByText(/^Enter a number such as/)).toBeVisible();
  await field(page, 'Amount given').fill('160');
  await clickContinue(page);
  await expect(page.getByText(/more than was drawn up/)).toBeVisible();
  await field(page, 'Amount given').fill('60');
  await clickContinue(page);
  await signAs(page, admin);
  await signAs(page, medic, 'Save amendment');
  await closeReceipt(page);
  expect((await admin.read('/waste-owed')).rows).toMatchObject([{ amount: 40 }]);

  await page.getByRole('radio', { name: 'All' }).click();
  await button(page, /^Fentanyl 100 mcg Morgan/).click();
  await button(page, 'Amend').click();
  await field(page, 'Incident number').fill('A-2');
  await clickContinue(page);
  await signAs(page, admin, 'Save amendment');
  await closeReceipt(page);
  await expect(page.getByRole('article', { name: 'Dose record amended' })).toContainText('A-2');
  await expect(page.getByRole('article', { name: '100 mcg given' })).toContainText('A-1');

  await button(page, 'Chain of custody').click();
  await button(page, 'More actions').click();
  await button(page, /^Correct lot or expiry/).click();
  await field(page, 'Lot number').fill('A1950');
  await page.getByRole('radio', { name: 'All 2 items of lot A1905' }).click();
  await clickContinue(page);
  await signAs(page, admin);
  await signAs(page, medic, 'Save correction');
  await closeReceipt(page);
  await expect(page.getByText('Lot A1905 corrected to A1950')).toBeVisible();
  expect(await custody.current(bag)).toMatchObject({ lotNo: 'A1950' });
});
