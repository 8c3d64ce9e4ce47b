import type { Victim } from '@vialtrail/core/contract/victims';

import { handOver, inTurn } from '../crew/entries.mts';
import type { CrewMember } from '../crew/signing.mts';

import type { Organisation } from './organisation.mts';
import {
  count,
  type Delivery,
  FENTANYL,
  FENTANYL_TRAY,
  fillToPar,
  give,
  HYDROMORPHONE,
  KETAMINE,
  MIDAZOLAM,
  receive,
  standingOrder,
} from './routines.mts';
import { DAYS_AGO, HISTORY_DAYS, type Plan, type Sample } from './sample.mts';

const VAULT = 'Vault';
const DOSES = [
  [FENTANYL, 75],
  [MIDAZOLAM, 2],
  [FENTANYL, 100],
  [HYDROMORPHONE, 0.5],
] as const;

function numberedVials(drug: string, firstNumber: number, vials: number): Delivery {
  return Array.from({ length: vials }, (_, index) => [
    drug,
    1,
    { bagSeal: `${drug.charAt(0)}-${firstNumber + index}` },
  ]);
}

function planShifts(
  org: Organisation,
  plan: Plan,
  rig: number,
  medic: CrewMember,
  partner: CrewMember,
): void {
  const pouch = `Pouch ${rig}`;
  const move = (from: CrewMember, to: CrewMember, unit: string): Promise<unknown> =>
    org.record(
      [from, to],
      handOver(
        org.stockIn(pouch),
        { toUnitId: org.unit(unit).id, toStaffId: to.id },
        org.kit(pouch),
      ),
    );

  for (const daysAgo of DAYS_AGO.filter((day) => day % rig === 0)) {
    plan(daysAgo, rig * 0.1, () => move(org.admin, medic, `Ambulance ${rig}`));
    plan(daysAgo, 11.8 + rig * 0.1, () => move(medic, org.admin, VAULT));
    if (daysAgo % 3 !== 1) continue;
    const [drug, amount] = inTurn(DOSES, daysAgo + rig);
    plan(daysAgo, 4 + rig, async () => {
      const wasteRest = await give(org, medic, org.itemIn(pouch, drug), {
        amount,
        ...standingOrder(org, 980 - daysAgo * 14 + rig),
      });
      await wasteRest(partner);
    });
    plan(daysAgo, 12.2, () => fillToPar(org, pouch, VAULT, medic));
  }
}

export const ems: Sample = {
  company: {
    setup: 'ems',
    name: 'Sample County EMS',
    licenseNo: 'EMS-7731',
    deaNumber: 'FS3456781',
    address: '220 Sample Avenue, Springfield',
  },
  admin: { name: 'Renee Abbott', userId: 'emsadmin' },

  async prepare(org, plan) {
    await org.linkPack(FENTANYL, FENTANYL_TRAY, 25);
    const { id: vendorId } = await org.addVendor('Sample Supply', 'RS2345672');
    const hospital = await org.addVendor('Sample General Hospital', 'BS4567890');
    const supervisor = await org.hire('Owen Pratt', 'Supervisor car', { role: 'admin' });
    const [ivy, caleb] = [
      await org.hire('Ivy Tanaka', 'Ambulance 1'),
      await org.hire('Caleb Moreau', 'Ambulance 2'),
    ];

    const trays = [
      ...numberedVials(FENTANYL, 101, 25),
      ...numberedVials(MIDAZOLAM, 201, 40),
      ...numberedVials(HYDROMORPHONE, 301, 20),
      ...numberedVials(KETAMINE, 401, 10),
    ];
    plan(HISTORY_DAYS, 0, () =>
      receive(org, VAULT, trays, { vendorId, orderNo: '222-118204', unsealed: true }),
    );
    for (const number of [1, 2, 3])
      plan(HISTORY_DAYS, number, () => fillToPar(org, `Pouch ${number}`, VAULT, supervisor));
    planShifts(org, plan, 1, ivy, await org.hire('Ben Achterberg', 'Ambulance 1'));
    planShifts(org, plan, 2, caleb, await org.hire('Maya Sandoval', 'Ambulance 2'));
    for (const daysAgo of [23, 16, 9, 2])
      plan(daysAgo, 3, () => count(org, VAULT, [org.admin, supervisor]));
    plan(8, 7, () =>
      receive(org, VAULT, numberedVials(FENTANYL, 126, 2), {
        source: 'hospital_restock',
        vendorId: hospital.id,
        unsealed: true,
      }),
    );

    const atCrash = async (tag: string, triage: Victim['triage']): Promise<string> =>
      (
        await org.api.post<Victim>('/victims', {
          tag,
          triage,
          locationText: 'Bus crash, Route 9 northbound',
        })
      ).id;
    plan(0, 1.5, async () =>
      give(org, ivy, org.itemIn('Pouch 1', FENTANYL), {
        amount: 75,
        ...standingOrder(org, 984),
        victimId: await atCrash('B-201', 'red'),
      }),
    );
    plan(0, 1.7, async () =>
      give(org, caleb, org.itemIn('Pouch 2', MIDAZOLAM), {
        amount: 5,
        ...standingOrder(org, 985),
        authorisedBy: undefined,
        orderType: 'verbal',
        victimId: await atCrash('B-202', 'yellow'),
      }),
    );
    plan(0, 1.8, () => atCrash('B-203', 'green'));
  },
};
