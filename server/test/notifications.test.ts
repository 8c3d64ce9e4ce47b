import { afterAll, beforeAll, expect, test } from 'vitest';

import { type Notice, notifyAdmins } from '../src/notifications/notify';

import { arrangeAgency } from './support/agency';
import { startServer, type TestServer } from './support/server';

const NOTICE: Notice = {
  kind: 'expiry',
  dedupeKey: '2027-01-07',
  title: '1 item has expired',
  body: 'Confirm it in Inventory',
  subject: { type: 'expiring', id: '2027-01-07' },
};

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

test('a notice that is raised twice at once is stored and announced once', async () => {
  const { company, admin } = await arrangeAgency(server);
  const raise = () => notifyAdmins(server.db, server, company.id, [NOTICE]);
  for (const announce of await Promise.all([raise(), raise()])) announce();

  expect((await admin.read('/notifications')).rows).toMatchObject([{ title: NOTICE.title }]);
  const announced = server.announced.filter(
    ({ companyId, message }) => companyId === company.id && message.type === 'notification',
  );
  expect(announced).toHaveLength(1);
  expect((await (await arrangeAgency(server)).admin.read('/notifications')).rows).toEqual([]);
});

test('a kind is muted only for the admin who turned it off', async () => {
  const { company, admin, addStaff } = await arrangeAgency(server);
  const colleague = await addStaff({ role: 'admin' });
  await admin.put('/account/preferences', { mutedNotifications: ['expiry'] });
  await notifyAdmins(server.db, server, company.id, [NOTICE]);

  expect((await admin.read('/notifications')).rows).toMatchObject([{ muted: true }]);
  expect((await colleague.read('/notifications')).rows).toMatchObject([{ muted: false }]);
});
