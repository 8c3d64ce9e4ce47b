import { afterAll, beforeAll, expect, test } from 'vitest';

import { reviewOfWorld } from '../../core/test/review/reviewOfWorld';
import { generateYear, YEAR } from '../../core/test/review/year';
import { runCompanyJobs } from '../src/jobs/runJobs';
import { foldReview } from '../src/review/fold';

import { arrangeAgency } from './support/agency';
import { arrangeCustody, breakage, count, dose, handOver, waste } from './support/custody';
import { csvRows, everyRow } from './support/reports';
import { startServer, type TestServer } from './support/server';
import { storeYear } from './support/year';

const JANUARY = 'from=2027-01-10&to=2027-01-10';

let server: TestServer;
beforeAll(async () => {
  server = await startServer({ now: '2027-01-10T15:00:00Z' });
});
afterAll(() => server.stop());

/** By name, "hits/occasions" of everyone who had an occasion. */
async function figures({ admin }, measure: string, range = JANUARY) {
  const { rows } = await admin.read(`/diversion-review?${range}`);
  const measured = rows.flatMap(({ name, figures }) => {
    const { hits, occasions } = figures.find((figure) => figure.measure === measure);
    return occasions > 0 ? [[name, `${hits}/${occasions}`]] : [];
  });
  return Object.fromEntries(measured);
}

test('a stored year, summed in batches by two servers at once, gives the same review as in memory', async () => {
  const { admin, company } = await arrangeAgency(server);
  const year = generateYear(1, ['wholeWaste', 'shortages', 'sameWitness']);
  await admin.patch('/company', { policy: year.world.company.policy });
  await storeYear(server, company.id, year);
  await Promise.all([foldReview(server.db, company.id), foldReview(server.db, company.id)]);

  const range = new URLSearchParams(YEAR);
  const people = await everyRow(admin, `/diversion-review?${range}`, 25);
  expect(people).toEqual(reviewOfWorld(year.world));

  const exported = await csvRows(admin, `/reports/diversion?${range}`);
  expect(exported.map((row) => row.Person)).toEqual(people.map(({ name }) => name));
  for (const { id, measure } of year.planted) {
    const person = people.slice(0, 5).find((top) => top.id === id);
    const { hits, witnessId } = person.figures.find((figure) => figure.measure === measure);
    const figure = `staffId=${id}&measure=${measure}${witnessId ? `&witnessId=${witnessId}` : ''}`;
    expect(await everyRow(admin, `/diversion-review/events?${range}&${figure}`, 50)).toHaveLength(
      hits,
    );
  }
});

test('an action counts once, even when its events fall in two batches', async () => {
  const agency = await arrangeCustody(server);
  const bag = await agency.receive({ qty: 2000 });
  await agency.record(
    Array.from({ length: 2000 }, () => breakage(bag)),
    { witness: agency.medic },
  );
  expect(await figures(agency, 'breakage')).toEqual({ 'Avery Admin': '1/2' });
});

test('a shortage counts for who held it or took from it, not for who found it, and a miscount for nobody', async () => {
  const agency = await arrangeCustody(server);
  const { medic, partner } = agency;
  const bag = await agency.receive();
  await agency.resolve((await agency.record([count(bag, 9)])).discrepancies[0].id, {
    countedQty: 10,
  });
  await agency.record([dose(bag)], { actor: partner });
  const short = await agency.record(handOver(bag, medic, { countedQty: 8 }), { witness: medic });
  await agency.record([count(short.items[0], 8)], { actor: medic });
  await agency.resolve(short.discrepancies[0].id);

  expect(await figures(agency, 'shortages')).toEqual({
    'Avery Admin': '1/3',
    'Parker Partner': '1/2',
    'Morgan Medic': '0/1',
  });
  expect(await figures(agency, 'selfResolved')).toEqual({ 'Avery Admin': '2/2' });
});

test("waste is late by the company's present deadline, whether or not it was ever done, in the company's months", async () => {
  const agency = await arrangeCustody(server);
  const { admin, medic, company } = agency;
  const bag = await agency.receive();
  const give = async () => (await agency.record([dose(bag, { amount: 50 })])).events[0].id;
  const settle = (doseId) =>
    agency.record([waste(bag, 0, { doseId, amount: 50 })], { witness: medic });

  server.clock.set('2027-01-31T15:00:00Z');
  const [prompt, late] = [await give(), await give(), await give()];
  await settle(prompt);
  await runCompanyJobs(server, company.id);
  expect(await figures(agency, 'lateWaste')).toEqual({ 'Avery Admin': '0/1' });

  // Still January in Chicago.
  server.clock.set('2027-02-01T05:00:00Z');
  await settle(late);
  await admin.patch('/company', { policy: { wasteDueHours: 12 } });
  expect(await figures(agency, 'lateWaste')).toEqual({ 'Avery Admin': '2/3' });
  const { rows } = await admin.read(
    `/diversion-review/events?${JANUARY}&staffId=${admin.id}&measure=lateWaste`,
  );
  expect(rows.map(({ type }) => type)).toEqual(['wasted', 'administered']);
  expect(await figures(agency, 'lateWaste', 'from=2027-02-01&to=2027-02-28')).toEqual({});

  await admin.patch('/company', { policy: { wasteDueHours: 48 } });
  expect(await figures(agency, 'lateWaste')).toEqual({ 'Avery Admin': '0/2' });
});
