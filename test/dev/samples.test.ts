import { afterAll, beforeAll, expect, test } from 'vitest';

import { loadSamples } from '../../dev/samples/loadSamples.mts';
import { playTurn } from '../../dev/simulator/shift.mts';
import { gatherCrew } from '../../dev/simulator/simulator.mts';
import { clientOf } from '../../server/test/support/client';
import { startServer } from '../../server/test/support/server';

const secret = 'a secret that only the sample tests use';
let server;
let samples;

async function signedInAs({ userId, password }) {
  const { accessToken } = await clientOf(server.url).create('/auth/signin', { userId, password });
  return clientOf(server.url, accessToken);
}

beforeAll(async () => {
  server = await startServer();
  samples = await loadSamples({ db: server.db, secret });
}, 180_000);
afterAll(() => server.stop());

test('each setup has a sample with stock, and one admin has no company', async () => {
  const setups = [];
  for (const login of samples.logins) {
    const { body } = await (await signedInAs(login)).get('/working-set');
    setups.push(body.code ?? (body.items.length > 10 && body.company.setup));
  }
  expect(setups).toEqual(['fire', 'ems', 'hospital', 'pharmacy', 'no_company']);
});

test('a second run loads nothing again', async () => {
  const admin = await signedInAs(samples.logins[0]);
  const before = await admin.read('/custody-events');
  expect(await loadSamples({ db: server.db, secret })).toEqual(samples);
  expect(await admin.read('/custody-events')).toEqual(before);
});

test("the simulator runs a call on its own crew's stock, and leaves nothing owed", async () => {
  const admin = await signedInAs(samples.logins[0]);
  const crew = await gatherCrew({ serverUrl: server.url, ...samples.simulatedCrew });
  for (let turn = 0; turn < 5; turn++) await playTurn(crew, turn);

  const { rows } = await admin.read('/custody-events?limit=4');
  expect(rows.map(({ type, unitName }) => `${type} at ${unitName}`)).toEqual(
    ['transfer_in', 'transfer_out', 'wasted', 'administered'].map((type) => `${type} at Medic 3`),
  );
  expect(await admin.read(`/victims/${rows[3].victimId}`)).toMatchObject({ status: 'transported' });
  expect((await admin.read('/waste-owed')).rows).toEqual([]);
});
