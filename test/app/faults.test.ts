import type { CustodyEvent } from '@vialtrail/core/contract/events';
import type { Item } from '@vialtrail/core/contract/stock';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';

import { arrangeCustody, breakage, type Custody, dose } from '../../server/test/support/custody';
import { startServer } from '../../server/test/support/server';
import { noConnection } from '../../src/api/apiError';

import { createDisk } from './support/disk';
import { type Network, startTablet } from './support/tablet';
import { signed } from './support/work';

const SEED = Number(process.env.FAULT_SEED ?? 2027);
const ACTIONS_BY_TABLET = [334, 333, 333];
const BAGS = 6;
const BAG_SIZE = 500;

const forever = new Promise<never>(() => undefined);

function diceOf(seed: number) {
  const rolls = fc.sample(fc.noBias(fc.nat(99)), { seed, numRuns: 10_000 });
  let rolled = 0;
  return () => rolls[rolled++ % rolls.length] as number;
}

/** Signs actions on a tablet with a bad network, which also dies at random points of its work. */
async function workAShift(agency: Custody, actions: number, seed: number) {
  const admin = await agency.addStaff({ role: 'admin' });
  const roll = diceOf(seed);
  const disk = createDisk();
  const suffered = { upload: 0, post: 0, fetch: 0, reply: 0, crash: 0 };
  let calm = true;
  const strikes = (fault: keyof typeof suffered, percent: number) =>
    !calm && roll() < percent && ++suffered[fault];

  async function boot() {
    let dead = false;
    let booted = false;
    let die: (value: 'crashed') => void;
    const crashed = new Promise<'crashed'>((resolve) => (die = resolve));
    const stayAlive = () => {
      dead ||= booted && Boolean(strikes('crash', 1));
      if (!dead) return;
      die('crashed');
      return forever;
    };
    const network: Network = async (call, request) => {
      await stayAlive();
      if (strikes(call, 15)) throw noConnection();
      const reply = await request();
      if (strikes('reply', 15)) throw noConnection();
      return reply;
    };
    const tablet = await startTablet(admin, agency.company.id, disk.mount(stayAlive), network);
    booted = true;
    return { ...tablet, crashed };
  }

  let tablet = await boot();
  await tablet.replica.refresh();
  calm = false;

  /** Does it again after a crash, as a person does who has not seen "saved". */
  async function persist(step: () => Promise<unknown>) {
    while ((await Promise.race([step(), tablet.crashed])) === 'crashed') tablet = await boot();
  }

  const bags: { itemId: string; balance: number; actionIds: string[] }[] = [];
  for (let done = 0; done < actions; done++) {
    let work: ReturnType<typeof signed>;
    let bag = bags[roll() % BAGS];
    if (bag) {
      const item = tablet.ledger.getState()?.items.get(bag.itemId) as Item;
      work =
        roll() < 25
          ? signed([breakage(item)], admin, agency.medic)
          : signed([dose(item, { amount: 100 })], admin);
      bag.balance -= 1;
    } else {
      const receipt = agency.receipt({ qty: BAG_SIZE, toStaffId: admin.id });
      work = signed([receipt], admin);
      bag = { itemId: receipt.itemId, balance: BAG_SIZE, actionIds: [] };
      bags.push(bag);
    }
    const { itemId, balance, actionIds } = bag;
    actionIds.push(work[0].body.id);

    if (roll() < 20) void tablet.replica.refresh();
    await persist(
      async () => tablet.balanceOf(itemId) === balance || tablet.outbox.submit(...work),
    );
    expect(bags.map(({ itemId }) => tablet.balanceOf(itemId))).toEqual(
      bags.map(({ balance }) => balance),
    );
  }

  calm = true;
  await persist(() => tablet.outbox.send().then(tablet.replica.refresh));
  tablet.outbox.sendAs(null);
  return { bags, suffered, leftOver: tablet.statuses() };
}

test(
  '1,000 actions from three failing tablets each arrive once, in order',
  { timeout: 240_000 },
  async () => {
    const server = await startServer();
    onTestFinished(() => server.stop());
    const agency = await arrangeCustody(server);
    const shifts = await Promise.all(
      ACTIONS_BY_TABLET.map((actions, index) => workAShift(agency, actions, SEED + index)),
    );

    let arrived = 0;
    for (const { bags, suffered, leftOver } of shifts) {
      expect(Math.min(...Object.values(suffered))).toBeGreaterThan(0);
      expect(leftOver).toEqual([]);
      for (const { itemId, balance, actionIds } of bags) {
        const events: CustodyEvent[] = (
          await agency.admin.read(`/custody-events?itemId=${itemId}&limit=200`)
        ).rows;
        expect(events.sort((a, b) => a.seq - b.seq).map(({ actionId }) => actionId)).toEqual(
          actionIds,
        );
        expect(await agency.current({ id: itemId })).toMatchObject({
          qtyUnits: balance,
          state: 'in_stock',
        });
        arrived += events.length;
      }
    }
    expect(arrived).toBe(1000);
  },
);
