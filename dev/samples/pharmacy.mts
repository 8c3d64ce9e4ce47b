import type { Entry } from '@vialtrail/core/contract/actions';
import { pickList } from '@vialtrail/core/stock/picking';

import { inTurn, on } from '../crew/entries.mts';
import type { CrewMember } from '../crew/signing.mts';

import type { Organisation } from './organisation.mts';
import { count, type Delivery, receive } from './routines.mts';
import { DAYS_AGO, HISTORY_DAYS, type Sample } from './sample.mts';

const SAFE = 'Schedule II safe';
const SHELVES = 'Shelves';
const OXYCODONE = 'Oxycodone 5 mg';
const HYDROCODONE = 'Hydrocodone/acetaminophen 5/325 mg';
const AMPHETAMINE = 'Amphetamine salts 20 mg';
const ALPRAZOLAM = 'Alprazolam 0.5 mg';
const TRAMADOL = 'Tramadol 50 mg';
const SLOW_SELLER = 'Oxycodone 30 mg';
const FILLS = [
  [OXYCODONE, 28],
  [ALPRAZOLAM, 30],
  [HYDROCODONE, 20],
  [AMPHETAMINE, 30],
  [TRAMADOL, 60],
] as const;

function dispense(org: Organisation, pharmacist: CrewMember, rxNumber: number): Promise<unknown> {
  const [drug, qty] = inTurn(FILLS, rxNumber);
  const { picks } = pickList(
    [{ drugId: org.drug(drug).id, qty }],
    [...org.stockIn(SAFE), ...org.stockIn(SHELVES)],
    org.drugsById,
    org.dateIn(0),
  );
  const fill = { reference: String(rxNumber), fillNo: 0 };
  return org.record(
    [pharmacist],
    picks.map((pick): Entry => ({
      type: 'dispensed',
      ...on(pick.item),
      ...fill,
      qty: pick.qty,
      countedQty: pick.item.qtyUnits - pick.qty,
    })),
  );
}

export const pharmacy: Sample = {
  company: {
    setup: 'pharmacy',
    name: 'Sample Corner Pharmacy',
    licenseNo: 'PH-30988',
    deaNumber: 'FS7890127',
    address: '75 Sample Road, Springfield',
  },
  admin: { name: 'Arjun Mehta', userId: 'pharmadmin' },

  async prepare(org, plan) {
    await org.linkPack(OXYCODONE, '0406-0552-01', 100);
    await org.linkPack(HYDROCODONE, '0406-0123-01', 100);
    const { id: vendorId } = await org.addVendor('Sample Wholesale', 'RS5678909');
    await org.addVendor('Sample Returns', 'RS6789018');
    await org.hire('Claire Dubois', SAFE, { role: 'admin' });
    await org.hire('Noah Fielding', SHELVES);

    plan(HISTORY_DAYS, 0, async () => {
      const opening = { source: 'opening_balance', unsealed: true } as const;
      await receive(
        org,
        SAFE,
        [
          [OXYCODONE, 74],
          [OXYCODONE, 100],
          [HYDROCODONE, 412],
          [AMPHETAMINE, 100],
          [AMPHETAMINE, 100],
          ['Fentanyl 25 mcg/h', 10],
          ['Oxycodone 10 mg', 88],
          ['Amphetamine salts 10 mg', 100],
          [SLOW_SELLER, 36, { expiry: org.dateIn(22) }],
        ],
        opening,
      );
      await receive(
        org,
        SHELVES,
        [
          [ALPRAZOLAM, 500],
          [TRAMADOL, 1000],
          ['Pregabalin 75 mg', 90],
          ['Alprazolam 1 mg', 340],
          ['Buprenorphine/naloxone 8/2 mg', 60],
        ],
        opening,
      );
    });
    const order: Delivery = [
      [OXYCODONE, 100],
      [OXYCODONE, 100],
      [OXYCODONE, 100, { shortBy: 100 }],
      [AMPHETAMINE, 100],
      [AMPHETAMINE, 100],
    ];
    plan(18, 2, () =>
      receive(org, SAFE, order, { vendorId, orderNo: 'CSOS 26X009120', unsealed: true }),
    );
    for (const daysAgo of DAYS_AGO) {
      for (const turn of [0, 1])
        plan(daysAgo, 1 + turn * 1.5, () => dispense(org, org.admin, 604_260 - daysAgo * 2 + turn));
    }
    // An inventory needs counts from the same date, and midnight can fall between two steps.
    plan(HISTORY_DAYS, 1, async () => {
      for (const unitName of [SAFE, SHELVES]) await count(org, unitName, [org.admin]);
      await org.api.post('/inventories', { moment: 'opening' });
    });
    plan(7, 0, () =>
      org.record([org.admin], [{ type: 'expired', ...on(org.itemIn(SAFE, SLOW_SELLER)) }]),
    );
  },
};
