import { LIMITS } from '@vialtrail/core/limits';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createFirstAdmin } from '../../src/staff/create';
import { enrolPerson } from '../support/agency';
import { type Client, clientOf } from '../support/client';
import { startServer, type TestServer } from '../support/server';

import { call, type Operation, operationsOf } from './operations';
import { NOW, sampleOf, variationsOf } from './samples';
import { arrangeTenant, type Tenant } from './tenant';

// Opening a route to more than admins is a decision, so it takes a line here.
const FOR_ANYONE = [
  'GET /health',
  'GET /openapi.json',
  'POST /auth/signin',
  'POST /auth/enrol',
  'POST /auth/refresh',
];
const WITH_TEMPORARY_PASSWORD = [...FOR_ANYONE, 'POST /auth/change-password', 'POST /auth/signout'];
const WITHOUT_COMPANY = [
  ...WITH_TEMPORARY_PASSWORD,
  'GET /setups',
  'GET /time-zones',
  'GET /company',
  'POST /company',
];
const FOR_FIELD_STAFF = [
  ...WITH_TEMPORARY_PASSWORD,
  ...['GET /account', 'DELETE /account', 'GET /account/preferences', 'PUT /account/preferences'],
  ...['GET /units', 'GET /units/{id}', 'GET /drugs', 'GET /drugs/{id}'],
  ...['GET /items', 'GET /items/{id}', 'GET /kits', 'GET /kits/{id}', 'GET /waste-owed'],
  ...['GET /victims', 'GET /victims/{id}', 'POST /victims', 'PATCH /victims/{id}'],
  ...['POST /scans', 'POST /media', 'POST /custody-events', 'POST /abandoned-counts'],
];

let server: TestServer;
let operations: Operation[];
let ours: Tenant;
let theirs: Tenant;

beforeAll(async () => {
  server = await startServer({ now: NOW });
  operations = await operationsOf(server.url);
  [ours, theirs] = await Promise.all([
    arrangeTenant(server, 'OUR-AGENCY'),
    arrangeTenant(server, 'THEIR-AGENCY'),
  ]);
});
afterAll(() => server.stop());

async function routesNotRefused(client: Client, status: number) {
  const open = new Set<string>();
  const goesLast = ({ name }: Operation) => Number(name === 'POST /auth/signout');
  for (const operation of operations.toSorted((a, b) => goesLast(a) - goesLast(b))) {
    // With no body, a route that is open stops at validation and changes nothing.
    const request = { ...sampleOf(operation.request, ours.hint), body: undefined };
    if ((await call(client, operation, request)).status !== status) open.add(operation.name);
  }
  return open;
}

test('every route is described', () => {
  expect(operations.filter(({ summary }) => !summary).map(({ name }) => name)).toEqual([]);
});

test('with no token', async () => {
  expect(await routesNotRefused(clientOf(server.url), 401)).toEqual(new Set(FOR_ANYONE));
});

test("with a deactivated admin's token", async () => {
  const former = await ours.addStaff({ role: 'admin' });
  await ours.admin.patch(`/staff/${former.id}`, { active: false });
  expect(await routesNotRefused(former, 401)).toEqual(new Set(FOR_ANYONE));
});

test('with a temporary password', async () => {
  const { userId, temporaryPassword: password } = await ours.admin.create('/staff', {
    name: 'New Admin',
    role: 'admin',
  });
  const { accessToken } = await clientOf(server.url).create('/auth/signin', { userId, password });
  expect(await routesNotRefused(clientOf(server.url, accessToken), 403)).toEqual(
    new Set(WITH_TEMPORARY_PASSWORD),
  );
});

test('as an admin with no company', async () => {
  const founder = await enrolPerson(server.url, await createFirstAdmin(server, 'Fran Founder'));
  expect(await routesNotRefused(founder, 403)).toEqual(new Set(WITHOUT_COMPANY));
});

test('with a field token', async () => {
  expect(await routesNotRefused(await ours.addStaff(), 403)).toEqual(new Set(FOR_FIELD_STAFF));
});

test("another company's record is a 404", async () => {
  const theirIds = await theirs.recordIds();
  for (const operation of operations.filter(({ path }) => path.includes('{id}'))) {
    const sample = sampleOf(operation.request, ours.hint);
    for (const id of theirIds) {
      const answer = await call(ours.admin, operation, { ...sample, path: { ...sample.path, id } });
      expect(answer, operation.name).toMatchObject({ status: 404 });
    }
  }
});

test("another company's ids in any field reveal nothing and change nothing", async () => {
  const [theirIds, theirRows] = [await theirs.recordIds(), await theirs.storedRows()];
  const theirReference = (field: string) => [theirs.referenceFor(field)].filter(Boolean);
  const reads = operations.filter(({ method }) => method === 'GET');
  const writes = operations.filter(
    ({ method, path }) => method !== 'GET' && path !== '/auth/signout',
  );

  const faults = [];
  function check(what: string, { status, body }, other: Tenant) {
    const isShown = [other.company.name, other.company.id].some((mark) =>
      JSON.stringify(body).includes(mark),
    );
    if (isShown || status >= 500) faults.push(`${what}: ${status}`);
  }

  for (const operation of [...writes, ...reads]) {
    const sample = sampleOf(operation.request, ours.hint);
    const deviceMadeIds = operation.request.properties.body?.properties?.id ? theirIds : [];
    for (const request of [
      ...variationsOf(operation.request, ours.hint, theirReference),
      ...deviceMadeIds.map((id) => ({
        where: '.body.id',
        value: { ...sample, body: { ...sample.body, id } },
      })),
    ]) {
      check(`${operation.name} ${request.where}`, await ours.send(operation, request), theirs);
    }
  }
  // An id made on a device is stored even when nothing is known by it yet. No list may follow it.
  for (const operation of reads) {
    for (const [reader, other] of [
      [ours, theirs],
      [theirs, ours],
    ]) {
      const { path, query } = sampleOf(operation.request, reader.hint);
      check(
        operation.name,
        await call(reader.admin, operation, { path, query: { ...query, limit: LIMITS.pageRows } }),
        other,
      );
    }
  }

  expect(faults).toEqual([]);
  expect(await theirs.storedRows()).toEqual(theirRows);
});
