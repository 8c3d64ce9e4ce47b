import type { Victim } from '@vialtrail/core/contract/victims';

import { handOver, inTurn, on, transfers } from '../crew/entries.mts';
import type { CrewMember } from '../crew/signing.mts';

import { SIMULATED_CREW } from './logins.mts';
import type { Organisation } from './organisation.mts';
import {
  count,
  type Delivery,
  drawFrom,
  FENTANYL,
  FENTANYL_TRAY,
  fillToPar,
  give,
  KETAMINE,
  MIDAZOLAM,
  oneShort,
  receive,
  reseal,
  standingOrder,
} from './routines.mts';
import { DAYS_AGO, HISTORY_DAYS, type Plan, type Sample } from './sample.mts';

const VAULT = 'HQ vault';
const DIAZEPAM = 'Diazepam 10 mg/2 mL';
const MORPHINE = 'Morphine 10 mg/1 mL';
const DOSES = [
  [FENTANYL, 50],
  [MIDAZOLAM, 2.5],
  [FENTANYL, 100],
  [KETAMINE, 150],
  [FENTANYL, 75],
] as const;

const CREWS = {
  'Medic 1': ['Elena Ruiz', 'Marcus Bell'],
  'Medic 2': ['Priya Nair', 'Tom Kowalski'],
  'Engine 1': ['Grace Lindqvist', 'Andre Watts'],
  'Engine 4': ['Sam Oyelaran', 'Kate Donnelly'],
};

/** Two people take a box in turns, a day each. */
function planBox(
  org: Organisation,
  plan: Plan,
  rig: string,
  order: number,
  crew: CrewMember[],
): void {
  const box = `${rig} box`;
  const hour = order * 0.05;
  plan(HISTORY_DAYS, 1 + hour, () => fillToPar(org, box, VAULT, inTurn(crew, HISTORY_DAYS)));

  for (const daysAgo of DAYS_AGO) {
    const [onDuty, offDuty] = [inTurn(crew, daysAgo), inTurn(crew, daysAgo + 1)];
    if (daysAgo === 0 && rig === 'Engine 4') continue;
    const isShort = (daysAgo === 0 && rig === 'Medic 2') || (daysAgo === 12 && rig === 'Engine 1');
    const to = { toUnitId: org.unit(rig).id, toStaffId: onDuty.id };
    plan(daysAgo, hour, () =>
      org.record(
        [offDuty, onDuty],
        handOver(oneShort(org, box, isShort ? FENTANYL : undefined), to, org.kit(box)),
      ),
    );

    if ((daysAgo + order) % 5 !== 0) continue;
    const [drug, amount] = inTurn(DOSES, (daysAgo + order) / 5 + order);
    plan(daysAgo, 1.8, async () => {
      const victim =
        daysAgo === 0 &&
        (await org.api.post<Victim>('/victims', {
          tag: 'T-1041',
          triage: 'red',
          locationText: 'Mill Road, second floor',
        }));
      const paperwork = standingOrder(org, 412 - daysAgo * 9 + order);
      const wasteRest = await give(org, onDuty, org.itemIn(box, drug), {
        amount,
        ...paperwork,
        ...(victim && { victimId: victim.id }),
      });
      await wasteRest(org.admin);
      await reseal(org, box, [onDuty, org.admin], 'Opened on a call');
    });
    plan(daysAgo, 9, () => fillToPar(org, box, VAULT, onDuty));
  }
}

export const fire: Sample = {
  company: {
    setup: 'fire',
    name: 'Sample Fire Rescue',
    licenseNo: 'FD-20417',
    deaNumber: 'FS1234563',
    address: '10 Sample Street, Springfield',
  },
  admin: { name: 'Dana Whitfield', userId: 'fireadmin' },

  async prepare(org, plan) {
    await org.linkPack(FENTANYL, FENTANYL_TRAY, 25);
    const { id: vendorId } = await org.addVendor('Sample Supply', 'RS2345672');
    for (const name of ['Medic 2', 'Medic 3']) await org.addUnit({ name, type: 'ambulance' });
    await org.addUnit({ name: 'Engine 4', type: 'engine' });
    for (const rig of ['Medic 2', 'Engine 4']) {
      await org.addKit({
        name: `${rig} box`,
        homeUnitId: org.unit(rig).id,
        par: org.kit('Medic 1 box').par,
      });
    }
    const deputy = await org.hire('Victor Hale', VAULT, { role: 'admin' });
    await org.hire('Nora Castellano', 'Station 1');
    const medic = await org.hire('Jo Brandt', 'Medic 3', { userId: SIMULATED_CREW.medic });
    await org.hire('Luis Ferreira', 'Medic 3', { userId: SIMULATED_CREW.partner });

    const firstOrder: Delivery = [
      [FENTANYL, 25],
      [FENTANYL, 25],
      [MIDAZOLAM, 25],
      [MIDAZOLAM, 25],
      [DIAZEPAM, 20],
      [KETAMINE, 15],
    ];
    plan(HISTORY_DAYS, 0, () =>
      receive(
        org,
        VAULT,
        [...firstOrder, [MORPHINE, 6, { expiry: org.dateIn(HISTORY_DAYS + 12) }]],
        { vendorId, orderNo: '222-260418' },
      ),
    );
    for (const [order, [rig, names]] of Object.entries(CREWS).entries()) {
      planBox(org, plan, rig, order, await Promise.all(names.map((name) => org.hire(name, rig))));
    }
    for (const daysAgo of [24, 17, 10, 3])
      plan(daysAgo, 2.5, () => count(org, VAULT, [org.admin, deputy]));
    plan(19, 4, () =>
      org.record(
        [org.admin, deputy],
        [
          {
            type: 'broken',
            ...on(org.itemIn(VAULT, MIDAZOLAM)),
            qty: 1,
            note: 'Dropped while restocking',
          },
        ],
      ),
    );
    plan(12, 1, () => org.resolveAsMiscount('The vial had slipped under the foam insert.'));
    plan(2, 3, async () => {
      const cache = await receive(
        org,
        VAULT,
        [
          [FENTANYL, 25],
          [MIDAZOLAM, 25],
        ],
        { vendorId, orderNo: '222-260431' },
      );
      await org.record(
        [org.admin, medic],
        handOver(cache, { toUnitId: org.unit('Medic 3').id, toStaffId: medic.id }),
      );
    });
    plan(0, 1, () => receive(org, VAULT, [[FENTANYL, 25]], { vendorId, orderNo: '222-260435' }));
    plan(0, 1.3, async () => {
      const sent = await drawFrom(org, VAULT, [{ drugId: org.drug(MIDAZOLAM).id, qty: 5 }], deputy);
      await org.record(
        [org.admin, deputy],
        transfers('transfer_out', sent, { toUnitId: org.unit('Station 1').id }),
      );
    });
    plan(0, 1.9, () =>
      org.api.post('/victims', {
        tag: 'T-1042',
        triage: 'yellow',
        locationText: 'Mill Road, front lawn',
      }),
    );
  },
};
