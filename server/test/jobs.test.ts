import type { Notification } from '@vialtrail/core/contract/live';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { runCompanyJobs } from '../src/jobs/runJobs';

import {
  arrangeCustody,
  breakage,
  count,
  type Custody,
  dose,
  handOver,
  on,
  waste,
} from './support/custody';
import { cells } from './support/reports';
import { startServer, type TestServer } from './support/server';

const chicago = (day: number, time: string) => `2027-01-${day}T${time}:00-06:00`;

let server: TestServer;
let second: TestServer;
let a: Custody;

beforeAll(async () => {
  server = await startServer();
  second = await startServer({ databaseUrl: server.databaseUrl });
});
afterAll(async () => {
  await second.stop();
  await server.stop();
});
beforeEach(async () => {
  server.clock.set(chicago(10, '10:00'));
  a = await arrangeCustody(server);
});

/** Runs the jobs on both servers at once, and gives the alerts that they sent. */
async function alertsAt(day: number, time: string, kind = 'daily_report'): Promise<Notification[]> {
  const servers = [server, second];
  for (const each of servers) {
    each.clock.set(chicago(day, time));
    each.announced.length = 0;
  }
  await Promise.all(servers.map((each) => runCompanyJobs(each, a.company.id)));
  return servers
    .flatMap((each) => each.announced)
    .flatMap(({ message }) =>
      message.type === 'notification' && message.data.kind === kind ? message.data : [],
    );
}

const stored = async () => (await a.admin.read('/daily-reports')).rows;

test('the daily report is made once, at the report time, with a checkpoint', async () => {
  const bag = await a.receive();
  await a.record([waste(bag, 2), breakage(bag), dose(bag, { qty: 3 })], { witness: a.medic });
  expect(await alertsAt(10, '23:00')).toEqual([]);
  expect(await alertsAt(11, '06:59')).toEqual([]);

  expect(await alertsAt(11, '07:00')).toMatchObject([
    {
      title: 'Daily report for January 10',
      body: '3 units used, 2 wasted, 1 broken.',
      subject: { type: 'daily_report', id: '2027-01-10' },
    },
  ]);
  expect(await alertsAt(11, '07:01')).toEqual([]);

  const reports = await stored();
  expect(reports).toMatchObject([{ date: '2027-01-10', usage: 3, waste: 2, breakage: 1 }]);
  expect(await a.admin.read(reports[0].fileUrl)).toContain('All drugs,,3,2,1,0,0,0');
  expect((await a.admin.read('/checkpoints')).rows).toMatchObject([
    { code: reports[0].checkpoint },
  ]);
});

test('days missed in an outage are made up, and an empty day reports zeros', async () => {
  await a.record([dose(await a.receive())]);
  expect(await alertsAt(13, '09:00')).toMatchObject([
    { body: expect.stringContaining('2 earlier reports are also ready') },
  ]);
  expect(cells(await stored(), 'date', 'usage', 'waste')).toEqual([
    ['2027-01-12', 0, 0],
    ['2027-01-11', 0, 0],
    ['2027-01-10', 1, 0],
  ]);
});

test('moving the report time to later today notifies then', async () => {
  await a.admin.patch('/company', { reportTime: '10:05' });
  expect(await alertsAt(10, '10:05')).toMatchObject([{ subject: { id: '2027-01-09' } }]);

  await a.admin.patch('/company', { reportTime: '15:00' });
  expect(await alertsAt(10, '14:59')).toEqual([]);
  expect(await alertsAt(10, '15:00')).toMatchObject([{ subject: { id: '2027-01-09' } }]);

  await a.admin.patch('/company', { reportTime: '12:00' });
  expect(await alertsAt(10, '15:01')).toEqual([]);
  expect(await stored()).toHaveLength(1);
});

test('late entries, losses and self-resolved discrepancies are listed in the next report only', async () => {
  const bag = await a.receive();
  await alertsAt(11, '07:00');
  await a.record([breakage(bag)], { witness: a.medic, at: chicago(10, '22:00'), queued: true });
  const { discrepancies } = await a.record([count(bag, 7)]);
  await a.resolve(discrepancies[0]?.id ?? '');
  await alertsAt(12, '07:00');
  await alertsAt(13, '07:00');

  expect(
    cells(
      await stored(),
      'date',
      'breakage',
      'lost',
      'discrepancies',
      'lateEntries',
      'selfResolved',
    ),
  ).toEqual([
    ['2027-01-12', 0, 0, 0, 0, 0],
    ['2027-01-11', 0, 2, 1, 1, 1],
    ['2027-01-10', 0, 0, 0, 0, 0],
  ]);
  expect((await a.admin.read('/reports/daily-report?date=2027-01-11')).rows).toMatchObject([
    { type: 'Broken', listedAs: 'Synced late' },
    { listedAs: 'Loss', remarks: expect.stringContaining('Resolved by someone involved') },
  ]);
});

test('expired stock is flagged each night until an admin confirms it', async () => {
  const bag = await a.receive({ expiry: '2027-01-11' });
  expect(await alertsAt(11, '23:59', 'expiry')).toEqual([]);
  expect(await alertsAt(12, '00:00', 'expiry')).toMatchObject([
    { title: '1 item is past its expiry date' },
  ]);
  expect(await alertsAt(12, '00:01', 'expiry')).toEqual([]);
  expect(await alertsAt(13, '00:00', 'expiry')).toHaveLength(1);
  expect((await a.current(bag)).state).toBe('in_stock');

  await a.record([{ type: 'expired', ...on(bag) }]);
  await a.receive({ expiry: '2027-02-14' });
  expect(await alertsAt(14, '00:00', 'expiry')).toEqual([]);
  expect(await alertsAt(15, '00:00', 'expiry')).toMatchObject([
    { title: '1 item expires within 30 days' },
  ]);
});

test('a release raises one alert after 24 hours in transit', async () => {
  const bags = [await a.receive(), await a.receive()];
  await a.record(
    bags.map((bag) => handOver(bag, a.medic)[0]),
    { witness: a.partner },
  );
  expect(await alertsAt(11, '09:59', 'transit_overdue')).toEqual([]);
  expect(await alertsAt(11, '10:00', 'transit_overdue')).toMatchObject([
    { body: '2 items left HQ vault for Ambulance 7 on Jan 10, 10:00 AM.' },
  ]);
  expect(await alertsAt(12, '10:00', 'transit_overdue')).toEqual([]);
});

test('waste raises one alert once it is owed for longer than the company allows', async () => {
  await a.admin.patch('/company', { policy: { wasteDueHours: 2 } });
  const { doses } = await a.record([dose(await a.receive(), { amount: 75 })]);
  expect(await alertsAt(10, '11:59', 'waste_overdue')).toEqual([]);
  expect(await alertsAt(10, '12:00', 'waste_overdue')).toMatchObject([
    { body: expect.stringContaining('25 mcg'), subject: { type: 'dose', id: doses[0]?.id } },
  ]);
  expect(await alertsAt(10, '18:00', 'waste_overdue')).toEqual([]);
});
