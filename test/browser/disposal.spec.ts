import { test } from './steps/equipped';
import { openInCustody, resealBags } from './steps/kits';
import { confirmExpiries, printLabels } from './steps/stock';
import {
  button,
  closeReceipt,
  currentStep,
  enterCount,
  enterSeal,
  field,
  clickContinue,
  signAs,
} from './steps/witnessing';
import { openSignedIn } from './support/tablet';
import { expect } from './support/test';

test('a split reseals the bag that it opens, and labels the new part', async ({
  page,
  custody,
}) => {
  const { admin, medic } = custody;
  await custody.receive({ bagSeal: 'S-1' });
  await openSignedIn(page, admin);

  await openInCustody(page, 'Split');
  await enterSeal(page, 'S-1');
  await field(page, 'Quantity').fill('10');
  await clickContinue(page);
  await expect(page.getByText('A split must leave something behind')).toBeVisible();
  await field(page, 'Quantity').fill('3');
  await page.getByRole('radio', { name: 'With a printed label' }).click();
  await clickContinue(page);
  await resealBags(page, { 'S-1': 'S-2' });
  await enterCount(page, 7);
  await signAs(page, admin);
  await signAs(page, medic, 'Confirm split');
  await expect(currentStep(page).getByText('7 vials', { exact: true })).toBeVisible();
  const [label] = await printLabels(page);
  await closeReceipt(page);

  const { rows } = await admin.read('/items');
  expect(Object.fromEntries(rows.map((item) => [item.bagSeal, item.qtyUnits]))).toEqual({
    'S-2': 7,
    [label]: 3,
  });
});

test('past-date stock is destroyed together, and a vial that is missing stays on the book', async ({
  page,
  custody,
}) => {
  const { admin, medic } = custody;
  const whole = await custody.receive({ bagSeal: 'S-1', expiry: '2020-01-31', qty: 4 });
  const short = await custody.receive({ bagSeal: 'S-2', expiry: '2020-02-29' });
  await custody.receive();
  await openSignedIn(page, admin);

  await openInCustody(page, 'Disposal');
  await confirmExpiries(page, admin);
  await page.getByRole('radio', { name: 'Destroyed' }).click();
  await clickContinue(page);
  await expect(page.getByText('Say how it is destroyed')).toBeVisible();
  await field(page, 'Method of destruction').fill('chemical digestion');
  await clickContinue(page);
  await enterSeal(page, 'S-2');
  await enterSeal(page, 'S-1');
  for (const round of [13, 13, [4, 9]]) await enterCount(page, round);
  await signAs(page, admin);
  await signAs(page, medic, 'Confirm destruction');
  await expect(button(page, /1 discrepancy opened/)).toBeVisible();
  await expect(button(page, 'Reseal the bag')).toBeVisible();
  await closeReceipt(page);

  await page.getByRole('radio', { name: 'Disposed of' }).click();
  await expect(button(page, /13 vials of fentanyl disposed of/)).toBeVisible();
  expect(await custody.current(whole)).toMatchObject({ state: 'expired', qtyUnits: 0 });
  expect(await custody.current(short)).toMatchObject({ state: 'quarantined', qtyUnits: 1 });
  const [destroyed] = (await admin.read(`/custody-events?itemId=${short.id}`)).rows;
  expect(destroyed).toMatchObject({
    qty: 9,
    witnessId: medic.id,
    details: { method: 'destroyed', manner: 'chemical digestion', place: 'HQ vault' },
  });
});
