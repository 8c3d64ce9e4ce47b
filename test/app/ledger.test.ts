import { randomUUID } from 'node:crypto';

import { kitStatus } from '@vialtrail/core/stock/kitStatus';
import { afterAll, assert, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import {
  arrangeCustody,
  breakage,
  count,
  type Custody,
  handOver,
  newSeal,
  on,
} from '../../server/test/support/custody';
import { startServer, type TestServer } from '../../server/test/support/server';
import { ApiError, noConnection } from '../../src/api/apiError';
import { kitPill } from '../../src/components/stock/pills';
import { workHeadline } from '../../src/screens/outbox/parcelWords';

import { createDisk } from './support/disk';
import { type Network, startTablet } from './support/tablet';
import { signed } from './support/work';

let server: TestServer;
let agency: Custody;

beforeAll(async () => {
  server = await startServer();
  agency = await arrangeCustody(server);
});
afterAll(() => server.stop());

const OFFLINE: Network = () => Promise.reject(noConnection());
const LOSING_REPLIES: Network = async (call, request) => {
  const reply = await request();
  if (call === 'post') throw noConnection();
  return reply;
};
const FAILING_POSTS: Network = async (call, request) => {
  if (call !== 'post') return request();
  throw new ApiError(500, { code: 'server_error', message: 'Something went wrong' });
};

/** A tablet that knows a bag of ten, and notes every balance that it ever shows for it. */
async function setUp() {
  const item = await agency.receive();
  const disk = createDisk();
  const diskCall = vi.fn<(call: string) => unknown>();
  const network = vi.fn<Network>((_, request) => request());
  const shown: (number | undefined)[] = [];

  async function start(admin = agency.admin) {
    const tablet = await startTablet(admin, agency.company.id, disk.mount(diskCall), network);
    const note = () =>
      tablet.balanceOf(item.id) === shown.at(-1) || shown.push(tablet.balanceOf(item.id));
    note();
    tablet.ledger.subscribe(note);
    onTestFinished(() => tablet.outbox.sendAs(null));
    return tablet;
  }
  const tablet = await start();
  await tablet.replica.refresh();
  const breakTwo = () =>
    tablet.outbox.submit(...signed([breakage(item, 2)], agency.admin, agency.medic));
  return { ...tablet, item, disk, diskCall, network, shown, start, breakTwo };
}

test('an action counts once when the refetch comes before its lost reply is made up', async () => {
  const { outbox, replica, network, shown, breakTwo, statuses } = await setUp();
  network.mockImplementation(LOSING_REPLIES);
  expect(await breakTwo()).toEqual({ outcome: 'pending' });
  await replica.refresh();

  network.mockReset();
  await outbox.send();
  await replica.refresh();
  expect(shown).toEqual([10, 8]);
  expect(statuses()).toEqual([]);
});

test.each(['before', 'after'])(
  'an action counts once when a slow refetch reads %s it',
  async (when) => {
    const { replica, network, shown, breakTwo, statuses } = await setUp();
    network.mockImplementationOnce(async (_, request) => {
      const early = when === 'before' ? await request() : undefined;
      expect(await breakTwo()).toEqual({ outcome: 'recorded' });
      return early ?? request();
    });
    await replica.refresh();
    await replica.refresh();
    expect(shown).toEqual([10, 8]);
    expect(statuses()).toEqual([]);
  },
);

test.each(['writeText', 'removeItem'])(
  'an action counts once after a crash at %s',
  async (step) => {
    const { replica, diskCall, network, shown, start, breakTwo } = await setUp();
    await breakTwo();
    await new Promise((crashed) => {
      diskCall.mockImplementation((call) => call === step && new Promise(crashed));
      void replica.refresh();
    });
    network.mockImplementation(OFFLINE);
    expect((await start()).statuses()).toEqual(['recorded']);
    expect(shown).toEqual([10, 8]);
  },
);

test('an action that the server keeps failing on does not hold the records back', async () => {
  const { outbox, replica, item, network, shown, breakTwo } = await setUp();
  network.mockImplementation(FAILING_POSTS);
  await breakTwo();
  await outbox.send();
  await agency.record([breakage(item, 1)], { witness: agency.medic });
  await replica.refresh();
  expect(shown).toEqual([10, 8, 7]);
});

test('an action counts once when its reply is lost and the server then keeps failing', async () => {
  const { outbox, replica, network, shown, breakTwo, statuses } = await setUp();
  network.mockImplementation(LOSING_REPLIES);
  await breakTwo();
  network.mockImplementation(FAILING_POSTS);
  await outbox.send();
  await outbox.send();
  await replica.refresh();

  network.mockReset();
  await outbox.send();
  await replica.refresh();
  expect(shown).toEqual([10, 8]);
  expect(statuses()).toEqual([]);
});

test('offline after a restart, seals and badges resolve and waiting work shows', async () => {
  const { item, network, start, breakTwo } = await setUp();
  network.mockImplementation(OFFLINE);
  await breakTwo();

  const ledger = (await start()).ledger.getState();
  expect(ledger?.itemBySeal(` ${item.bagSeal.toLowerCase()} `)).toMatchObject({
    id: item.id,
    qtyUnits: 8,
  });
  expect(ledger?.staffByBadge(agency.medic.badge)?.id).toBe(agency.medic.id);
  expect(ledger?.pendingItemIds).toEqual(new Set([item.id]));
  expect(ledger?.pendingEvents).toMatchObject([{ type: 'broken', witnessName: 'Morgan Medic' }]);
});

test('a replaced seal stops resolving while its reseal is still waiting', async () => {
  const { outbox, ledger, item, network } = await setUp();
  network.mockImplementation(OFFLINE);
  const reseal = { ...on(item), newSeal: newSeal(), countedQty: 10, note: 'Torn' };
  await outbox.submit(
    ...signed([{ type: 'seal_replaced', ...reseal }], agency.admin, agency.medic),
  );
  expect(ledger.getState()?.itemBySeal(item.bagSeal)).toBeUndefined();
  expect(ledger.getState()?.itemBySeal(reseal.newSeal)?.id).toBe(item.id);
});

test('a discrepancy is opened and resolved offline, and the server agrees', async () => {
  const { outbox, replica, ledger, item, network, shown } = await setUp();
  const shownItem = () => ledger.getState()?.items.get(item.id);
  network.mockImplementation(OFFLINE);
  const discrepancyId = randomUUID();
  await outbox.submit(
    ...signed([{ ...count(item, 9), id: discrepancyId }], agency.admin, agency.medic),
  );
  expect(shownItem()?.state).toBe('quarantined');

  const body = {
    id: randomUUID(),
    at: new Date().toISOString(),
    deviceId: 'tablet',
    note: 'One short',
    signatureUrl: 'file:///pad.png',
  };
  await outbox.submit(
    { kind: 'resolution', discrepancyId, body },
    [{ uri: body.signatureUrl, mimeType: 'image/png' }],
    [item.id],
  );
  expect(shownItem()?.state).toBe('in_stock');

  network.mockReset();
  await outbox.send();
  await replica.refresh();
  expect(shownItem()).toMatchObject({ state: 'in_stock', eventCount: 3 });
  expect(await agency.current(item)).toMatchObject({ state: 'in_stock', qtyUnits: 9 });
  expect(shown).toEqual([10, 9]);
});

test('a held action stays in the outbox until it has been reviewed', async () => {
  const { outbox, replica, ledger, item, network, breakTwo, statuses, balanceOf } = await setUp();
  network.mockImplementationOnce(OFFLINE);
  await breakTwo();
  await agency.record(handOver(item, agency.medic), { witness: agency.medic });
  await outbox.send();
  await replica.refresh();
  expect([statuses(), balanceOf(item.id)]).toEqual([['held'], 10]);

  const [review] = ledger.getState()?.openDiscrepancies.get(item.id) ?? [];
  await agency.resolve(review?.id ?? '', { heldAction: 'apply' });
  await replica.refresh();
  expect([statuses(), balanceOf(item.id)]).toEqual([[], 8]);
});

test.each([
  ['arrives held', OFFLINE, 'held', 10],
  ['is not doubled if it had arrived', LOSING_REPLIES, 'recorded', 8],
])('what a signed-out account left %s', async (_, fault, status, qtyUnits) => {
  const { outbox, replica, item, disk, network, start, breakTwo } = await setUp();
  network.mockImplementation(fault);
  await breakTwo();
  outbox.sendAs(null);
  await replica.clear();
  expect([disk.texts.size, disk.rows.size]).toEqual([0, 1]);

  network.mockReset();
  const next = await start(await agency.addStaff({ role: 'admin' }));
  await next.outbox.takeOver();
  expect(next.statuses()).toEqual([status]);
  expect(await agency.current(item)).toMatchObject({ qtyUnits });
});

test('a recall reaches a tablet with its next fetch of changes', async () => {
  const { replica, ledger, item } = await setUp();
  await agency.admin.post(`/drugs/${item.drugId}/recalls`, { lotNo: item.lotNo, recalled: true });
  await replica.refresh();
  expect(ledger.getState()?.drugs.get(item.drugId)?.recalls).toMatchObject([{ lotNo: item.lotNo }]);
});

test('a working set cached by 0.1.0 opens offline, with no recalls', async () => {
  const { disk, network, start, item } = await setUp();
  const cached = JSON.parse(disk.texts.get('working-set.json') ?? '');
  for (const drug of cached.whole.drugs) delete drug.recalls;
  disk.texts.set('working-set.json', JSON.stringify(cached));

  network.mockImplementation(OFFLINE);
  const { ledger } = await start();
  expect(ledger.getState()?.drugs.get(item.drugId)?.recalls).toEqual([]);
});

test('the outbox names the kit that an action covers', async () => {
  const items = [await agency.receive(), await agency.receive()];
  await agency.packKit(items, 'Pouch 4');
  const { ledger } = await setUp();
  const [work] = signed(
    items.map((item) => count(item, 10)),
    agency.admin,
  );
  const records = ledger.getState();
  assert(records);
  expect(workHeadline(work, records)).toBe('Counted: 2 items in Pouch 4');
});

test('an overdue kit in the vault asks for a count, not a hand-over', async () => {
  const { kit } = await agency.packKit([await agency.receive()], 'Pouch 5');
  const records = (await setUp()).ledger.getState();
  assert(records);
  const status = kitStatus(kit, records, server.clock.now());
  expect(kitPill({ ...status, condition: 'overdue' }, records).label).toBe('Count overdue');
});
