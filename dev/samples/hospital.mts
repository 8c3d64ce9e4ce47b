import { shortfalls } from '@vialtrail/core/stock/par';

import { inTurn, on, transfers } from '../crew/entries.mts';
import type { CrewMember, Signers } from '../crew/signing.mts';

import type { Organisation } from './organisation.mts';
import {
  count,
  type Delivery,
  drawFrom,
  FENTANYL,
  FENTANYL_TRAY,
  fillToPar,
  give,
  HYDROMORPHONE,
  KETAMINE,
  MIDAZOLAM,
  receive,
} from './routines.mts';
import { DAYS_AGO, HISTORY_DAYS, type Plan, type Sample } from './sample.mts';

const VAULT = 'Pharmacy vault';
const LORAZEPAM = 'Lorazepam 2 mg/1 mL';
const DIAZEPAM = 'Diazepam 10 mg/2 mL';
const DOSES = [
  [HYDROMORPHONE, 0.2],
  [LORAZEPAM, 2],
  [HYDROMORPHONE, 1],
  [LORAZEPAM, 0.5],
  [HYDROMORPHONE, 0.5],
] as const;
const FIRST_ORDER: Delivery = [
  [FENTANYL, 200],
  [HYDROMORPHONE, 500],
  [LORAZEPAM, 100],
  [MIDAZOLAM, 100],
  [KETAMINE, 20],
  ['Morphine 2 mg/1 mL', 50],
  ['Morphine 4 mg/1 mL', 50],
  ['Fentanyl 2,500 mcg/250 mL', 24],
  ['Oxycodone 5 mg', 200],
];

const NURSES = {
  'Emergency cabinet': ['Hannah Weiss', 'Darnell Price'],
  'ICU cabinet': ['Mei Chen', 'Robert Adeyemi'],
  'Surgical ward cabinet': ['Sofia Marino', 'Jack Thornton'],
} as const;

function planCabinet(
  org: Organisation,
  plan: Plan,
  cabinet: string,
  order: number,
  nurses: Required<Signers>,
  technician: CrewMember,
): void {
  const { id: toUnitId, par } = org.unit(cabinet);
  const hour = order * 0.1;
  for (const daysAgo of [HISTORY_DAYS, 20, 10, ...(order === 0 ? [0] : [])]) {
    plan(daysAgo, 2 + hour, async () => {
      const picked = await drawFrom(
        org,
        VAULT,
        shortfalls(par, org.stockIn(cabinet), org.drugsById, org.dateIn(0)),
        technician,
      );
      await org.record([org.admin, technician], transfers('transfer_out', picked, { toUnitId }));
    });
    plan(daysAgo, 3.5 + hour, () =>
      org.record(
        nurses,
        transfers(
          'transfer_in',
          org.stockIn(VAULT).filter((item) => item.toUnitId === toUnitId),
          { toUnitId },
        ),
      ),
    );
  }

  for (const daysAgo of DAYS_AGO) {
    const shortOf = daysAgo === 0 && order === 1 ? HYDROMORPHONE : undefined;
    const isMissed = daysAgo === 0 && order === 2;
    if (!isMissed) plan(daysAgo, hour, () => count(org, cabinet, nurses, shortOf));
    if ((daysAgo + order) % 3 !== 0) continue;
    const [drug, amount] = inTurn(DOSES, daysAgo + order);
    plan(daysAgo, 1.5 + order * 6, async () => {
      const paperwork = {
        reference: String(440_210 + daysAgo * 37),
        orderNo: `ORD-${9000 - daysAgo * 11}`,
      };
      const wasteRest = await give(org, inTurn(nurses, daysAgo), org.itemIn(cabinet, drug), {
        amount,
        ...paperwork,
      });
      if (daysAgo > 1) await wasteRest(inTurn(nurses, daysAgo + 1));
    });
  }
}

export const hospital: Sample = {
  company: {
    setup: 'hospital',
    name: 'Sample General Hospital',
    licenseNo: 'H-55102',
    deaNumber: 'BS4567890',
    address: '1 Sample Plaza, Springfield',
  },
  admin: { name: 'Leila Haddad', userId: 'hospadmin' },

  async prepare(org, plan) {
    await org.linkPack(FENTANYL, FENTANYL_TRAY, 25);
    const { id: vendorId } = await org.addVendor('Sample Wholesale', 'RS5678909');
    await org.addVendor('Sample Returns', 'RS6789018');
    const technician = await org.hire('Peter Novak', VAULT);

    plan(HISTORY_DAYS, 0, () =>
      receive(org, VAULT, [...FIRST_ORDER, [DIAZEPAM, 8, { expiry: org.dateIn(24) }]], {
        vendorId,
        orderNo: 'CSOS 26X004417',
        unsealed: true,
      }),
    );
    for (const number of [1, 2])
      plan(0, 0.3 + number * 0.1, () =>
        fillToPar(org, `Anesthesia kit ${number}`, VAULT, technician),
      );
    for (const [order, [cabinet, [first, second]]] of Object.entries(NURSES).entries()) {
      planCabinet(
        org,
        plan,
        cabinet,
        order,
        [await org.hire(first, cabinet), await org.hire(second, cabinet)],
        technician,
      );
    }
    for (const daysAgo of [25, 18, 11, 4])
      plan(daysAgo, 5, () => count(org, VAULT, [org.admin, technician]));
    plan(5, 1, () =>
      org.record([org.admin], [{ type: 'expired', ...on(org.itemIn(VAULT, DIAZEPAM)) }]),
    );
  },
};
