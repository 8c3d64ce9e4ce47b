import { LIMITS } from '@vialtrail/core/limits';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { fileForm } from '../support/client';
import { drawPhoto, drawSignature } from '../support/pictures';
import { startServer, type TestServer } from '../support/server';

import { call, type Operation, operationsOf } from './operations';
import { NOW, sampleOf, type Schema, variationsOf } from './samples';
import { arrangeTenant, type Tenant } from './tenant';

const cursorOf = (values: unknown) => Buffer.from(JSON.stringify(values)).toString('base64url');
const NIL_ID = '00000000-0000-0000-0000-000000000000';
const BAD_VALUES = {
  cursor: [
    '!',
    cursorOf(null),
    cursorOf(['\0', NIL_ID]),
    cursorOf([1e30, 1e30]),
    cursorOf(['2027-01-07T00:00:00+23:59', NIL_ID]),
  ],
  uuid: ['x', NIL_ID],
  date: ['2027-02-30', '0000-01-01', '1970-01-01', '2199-12-31'],
  'date-time': ['2027-02-30T25:00:00Z', '1970-01-01T00:00:00+23:59', '2199-12-31T23:59:59-23:59'],
  string: ['', 'a\0', '\ud800', `'"%_\\`.padStart(LIMITS.code, 'ß'), '駅'.repeat(LIMITS.scan)],
  integer: [-1, 0, 0.5, LIMITS.quantity, 2 ** 31],
  number: [-1, 0.0001, LIMITS.amount, 1e300],
  array: [[], {}],
  object: [null, {}],
};
const INTERNALS = /Failed query|syntax error|invalid input|violates|node_modules|\.ts:\d/;
const SEED = 20270107;

let server: TestServer;
let operations: Operation[];
let tenant: Tenant;

beforeAll(async () => {
  server = await startServer({ now: NOW });
  operations = (await operationsOf(server.url)).filter(({ name }) => name !== 'POST /auth/signout');
  tenant = await arrangeTenant(server, 'OURS');
});
afterAll(() => server.stop());

function faultsIn(what: string, { status, body }) {
  const isClear = status < 400 || (body.code && body.message && !INTERNALS.test(body.message));
  return status < 500 && isClear ? [] : [`${what}: ${status} ${body.message}`];
}

function badValuesFor(field: string, schema: Schema) {
  if (['', 'path', 'query'].includes(field)) return [];
  if (schema.enum || schema.const) return ['constructor'];
  return (
    BAD_VALUES[field === 'cursor' ? field : (schema.format ?? [schema.type].flat()[0])] ?? ['x']
  );
}

const sendBody = (operation: Operation, body: unknown) =>
  call(tenant.admin, operation, { ...sampleOf(operation.request, tenant.hint), body });

test('a bad value in any one field gets a clear answer', { timeout: 180_000 }, async () => {
  const faults = [];
  for (const operation of operations) {
    for (const request of variationsOf(operation.request, tenant.hint, badValuesFor)) {
      faults.push(
        ...faultsIn(`${operation.name} ${request.where}`, await tenant.send(operation, request)),
      );
    }
  }
  expect(faults).toEqual([]);
  expect((await tenant.admin.get('/staff')).status, 'the caller was an admin throughout').toBe(200);
});

test('so does any scanned code', async () => {
  const piece = fc.oneof(
    fc.constantFrom(']d2', '\x1d', '0100304099094224', '17', '10', '(01)', 'VTB:', ':'),
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.nat().map(String),
  );
  for (const pieces of fc.sample(fc.array(piece), { seed: SEED, numRuns: 150 })) {
    const code = pieces.join('');
    expect(faultsIn(code, await tenant.admin.post('/scans', { code }))).toEqual([]);
  }
});

test('so does a damaged file', async () => {
  const whole = [
    await drawSignature(),
    await drawPhoto(),
    Buffer.from('name,role,unit,userId\n"Lee, Kim",field,OURS,kimlee1\n'),
  ];
  const damage = fc.tuple(
    fc.constantFrom(...whole),
    fc.nat(),
    fc.uint8Array({ minLength: 1, maxLength: 3 }),
  );
  for (const [file, offset, noise] of fc.sample(damage, { seed: SEED, numRuns: 60 })) {
    const at = offset % file.length;
    const damaged = Buffer.concat([file.subarray(0, at), noise, file.subarray(at + 1)]);
    for (const operation of operations.filter(({ takesFile }) => takesFile)) {
      expect(faultsIn(operation.name, await sendBody(operation, fileForm(damaged)))).toEqual([]);
    }
  }
});

test.each([
  ['application/json', '{"name":'],
  ['application/json', '{"__proto__":{"role":"admin"}}'],
  ['application/json', '['.repeat(20_000) + ']'.repeat(20_000)],
  ['application/xml', '<name/>'],
  ['multipart/form-data', 'no boundary'],
  [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="f"\r\n\r\ncut off',
  ],
])('a broken %s body is refused (%#)', async (type, body) => {
  const headers = { 'content-type': type, authorization: `Bearer ${tenant.admin.accessToken}` };
  for (const { name, method, path, takesFile, request } of operations) {
    if (!takesFile && !request.properties.body) continue;
    const response = await fetch(server.url + path.replace(/{\w+}/g, NIL_ID), {
      method,
      headers,
      body,
    });
    expect(response.ok, name).toBe(false);
    expect(faultsIn(name, { status: response.status, body: await response.json() })).toEqual([]);
  }
});

test('an oversized body or file is refused, with the limit', async () => {
  const headers = { authorization: `Bearer ${tenant.admin.accessToken}` };
  for (const { name, method, path, takesFile, request } of operations) {
    if (!takesFile && !request.properties.body) continue;
    const payload = takesFile
      ? fileForm('x'.repeat(LIMITS.fileBytes + 1))
      : { name: 'x'.repeat(LIMITS.bodyBytes) };
    // Injected, since over a socket the refusal races the rest of the upload.
    const response = await server.app.inject({
      method,
      url: path.replace(/{\w+}/g, NIL_ID),
      headers,
      payload,
    });
    expect(response.statusCode, name).toBe(413);
    expect(response.json().message).toContain(takesFile ? '5 MB' : '2 MB');
  }
});
