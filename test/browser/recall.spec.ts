import { count } from '../../server/test/support/custody';

import { test } from './steps/equipped';
import { openInCustody } from './steps/kits';
import { button, clickContinue, closeReceipt, enterCount, field, signAs } from './steps/witnessing';
import { openSignedIn, typeCode } from './support/tablet';
import { expect } from './support/test';

test.use({ companyFields: { setup: 'pharmacy' } });

test('a recalled bottle is dispensed only by scanning it, under a warning', async ({
  page,
  custody,
}) => {
  const { admin, drug } = custody;
  const bottle = await custody.receive({ bagSeal: 'S-1', lotNo: 'R1' });
  await admin.post(`/drugs/${drug.id}/recalls`, { lotNo: 'R1', recalled: true });
  await openSignedIn(page, admin);

  await openInCustody(page, 'Dispense');
  await button(page, 'Choose the drug').click();
  await expect(page.getByText('Nothing on hand is fit to dispense')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await typeCode(field(page, 'Label or barcode'), 'S-1');
  await expect(page.getByText('Lot R1 is recalled')).toBeVisible();
  await field(page, 'Rx number').fill('604211');
  await field(page, 'Quantity').fill('4');
  await clickContinue(page);
  await enterCount(page, 6);
  await signAs(page, admin, 'Save fill');
  await closeReceipt(page);
  expect(await custody.current(bottle)).toMatchObject({ qtyUnits: 6 });
});

test('a quarantined item of a lot opens the discrepancy that blocks its return', async ({
  page,
  custody,
}) => {
  await custody.record([count(await custody.receive({ lotNo: 'R1' }), 9)]);
  await openSignedIn(page, custody.admin);

  await openInCustody(page, 'Recall');
  await button(page, /^Lot R1/).click();
  await button(page, /Quarantined: resolve it first/).click();
  await expect(button(page, 'Resolve')).toBeVisible();
});
