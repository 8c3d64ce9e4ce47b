import { test } from './steps/equipped';
import { countPiles, openInCustody, resealBags } from './steps/kits';
import { printLabels } from './steps/stock';
import { button, closeReceipt, enterCount, enterSeal, signAs } from './steps/witnessing';
import { openSignedIn } from './support/tablet';
import { expect } from './support/test';

test.use({ companyFields: { setup: 'fire' } });

test('a restock from a sealed bag is sent and accepted offline, and a short bag is caught', async ({
  page,
  context,
  custody,
}) => {
  const { admin, medic, partner, ambulance, drug } = custody;
  await admin.patch(`/units/${ambulance.id}`, { par: [{ drugId: drug.id, qty: 4 }] });
  const bag = await custody.receive({ bagSeal: 'S-1' });
  await openSignedIn(page, admin);
  await openInCustody(page, 'Restock');
  await context.setOffline(true);

  await button(page, 'Send to 1 unit').click();
  await enterSeal(page, 'S-1');
  await resealBags(page, { 'S-1': 'S-2' });
  await countPiles(page, { 'For Ambulance 7': 4, 'Left in S-1': 5 });
  await enterCount(page, 5);
  await signAs(page, admin);
  await signAs(page, partner, 'Confirm release');
  const [label] = await printLabels(page);
  await closeReceipt(page, 'Pending sync');

  await button(page, 'Accept for Ambulance 7').click();
  await enterSeal(page, label);
  await enterCount(page, 4);
  await signAs(page, medic);
  await signAs(page, partner, 'Accept custody');
  await context.setOffline(false);
  await closeReceipt(page);

  expect((await admin.read(`/items?unitId=${ambulance.id}`)).rows).toMatchObject([
    { bagSeal: label, qtyUnits: 4, state: 'in_stock', custodianId: medic.id },
  ]);
  expect((await admin.read('/discrepancies')).rows).toMatchObject([
    { itemId: bag.id, expected: 6, counted: 5, item: { bagSeal: 'S-2' } },
  ]);
});
