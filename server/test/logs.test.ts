import { expect, onTestFinished, test } from 'vitest';

import { arrangeAgency, enrolPerson, PASSWORD } from './support/agency';
import { clientOf } from './support/client';
import { startServer } from './support/server';

test('no password, token or badge code reaches the log, even when a query fails', async () => {
  let log = '';
  const server = await startServer({
    log: { level: 'debug', stream: { write: (line) => (log += line) } },
  });
  onTestFinished(server.stop);
  const { admin } = await arrangeAgency(server);
  const anonymous = clientOf(server.url);

  const account = await admin.create('/staff', { name: 'Sam Secret', role: 'field' });
  const { badge, accessToken, refreshToken } = await enrolPerson(server.url, account);
  await anonymous.post('/auth/signin', { userId: PASSWORD, password: account.temporaryPassword });
  await anonymous.post('/auth/refresh', { refreshToken });
  await admin.post('/scans', { code: account.qr });
  await admin.get(`/items?search=${badge}`);
  await anonymous.get(`/nowhere/${badge}?accessToken=${accessToken}`);

  await server.db.$client.query('alter table credentials rename to mislaid');
  expect(await anonymous.post('/auth/signin', { badge, password: PASSWORD })).toMatchObject({
    status: 500,
    body: { code: 'server_error', message: 'Something went wrong on the server. Try again.' },
  });

  expect(log).toContain('/auth/enrol');
  expect(log).toContain('does not exist');
  for (const secret of [
    PASSWORD,
    account.temporaryPassword,
    account.enrolToken,
    badge,
    accessToken,
    admin.accessToken,
    refreshToken,
    server.secret,
  ]) {
    expect(log).not.toContain(secret);
  }
});
