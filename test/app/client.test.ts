import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { HOUR_MS } from '@vialtrail/core/time';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { type Agency, arrangeAgency, type Person } from '../../server/test/support/agency';
import { drawSignature } from '../../server/test/support/pictures';
import { startServer, type TestServer } from '../../server/test/support/server';
import { client } from '../../src/api/client';
import { uploadPicture } from '../../src/api/endpoints/media';
import { useConnection } from '../../src/store/connection';
import { acceptSignIn, loadSession, useSession } from '../../src/store/session';

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: { getItem: async () => null, setItem: vi.fn() },
}));

const secrets = { read: async () => null, write: vi.fn(), remove: vi.fn() };
let server: TestServer;
let agency: Agency;
let person: Person;

beforeAll(async () => {
  server = await startServer();
  agency = await arrangeAgency(server);
});
afterAll(() => server.stop());

beforeEach(async () => {
  person = await agency.addStaff({ role: 'admin' });
  await loadSession(secrets, server.url);
  const { userId, password } = person;
  await acceptSignIn((await client.post('/auth/signin', { userId, password })).data);
  vi.clearAllMocks();
});

test('requests that meet an expired token share one renewal, and then go through', async () => {
  server.clock.advance(HOUR_MS);
  const picture = new Blob([new Uint8Array(await drawSignature())]);
  const [url] = await Promise.all([
    uploadPicture(picture),
    client.get('/units'),
    client.get('/drugs'),
  ]);
  expect(url).toMatch(/^\/media\//);
  expect(secrets.write).toHaveBeenCalledOnce();
});

test('a deactivated account is signed out', async () => {
  await agency.admin.patch(`/staff/${person.id}`, { active: false });
  await expect(client.get('/units')).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState()).toMatchObject({ account: null, endedByServer: true });
  expect(secrets.remove).toHaveBeenCalledOnce();
});

test('a refusal carries a message for each bad field', async () => {
  await expect(client.post('/units', { type: 'station' })).rejects.toMatchObject({
    unreachable: false,
    fields: { name: 'This is required' },
  });
});

test.each([200, 401, 404])(
  "a Wi-Fi portal's %i is no connection, and signs nobody out",
  async (status) => {
    const portal = createServer((_, response) =>
      response.writeHead(status, { 'content-type': 'text/html' }).end('<p>Accept our terms'),
    );
    await once(portal.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void portal.close());
    useSession.setState({
      serverAddress: `http://127.0.0.1:${(portal.address() as AddressInfo).port}`,
    });

    await expect(client.post('/custody-events', {})).rejects.toMatchObject({ unreachable: true });
    expect(useConnection.getState().online).toBe(false);
    expect(useSession.getState().account?.id).toBe(person.id);
  },
);
