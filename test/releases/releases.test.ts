import { readdirSync, readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { verifyLedger } from '../../server/src/verification/verify';
import { PASSWORD } from '../../server/test/support/agency';
import { restoreDatabase } from '../../server/test/support/backups';
import { clientOf } from '../../server/test/support/client';
import { createScopedDatabase, startScopedServer } from '../../server/test/support/testScoped';
import { createDisk } from '../app/support/disk';
import { startTablet } from '../app/support/tablet';

import { filesOf, keptVersions } from './files';

const readJson = (file: string) => JSON.parse(readFileSync(file, 'utf8'));

test.each(keptVersions())(
  'the database and the outbox of release %s open whole',
  async (version) => {
    const files = filesOf(version);
    const { keptAt, userId, inTheDump, onceSent } = readJson(files.expected);
    const { url } = await createScopedDatabase();
    await restoreDatabase(files.database, url);
    const server = await startScopedServer(url);
    server.clock.set(keptAt);

    const { accessToken, staff } = await clientOf(server.url).create('/auth/signin', {
      userId,
      password: PASSWORD,
    });
    const admin = { ...staff, ...clientOf(server.url, accessToken) };
    const verify = () => verifyLedger(server, { companyId: staff.companyId });
    expect(await verify()).toMatchObject({ ...inTheDump, faults: [] });

    const disk = createDisk();
    for (const [key, row] of Object.entries<string>(readJson(files.outbox)))
      disk.rows.set(key, row);
    for (const name of readdirSync(files.picture(''))) {
      disk.pictures.set(name, {
        uri: files.picture(name),
        mimeType: name.endsWith('.png') ? 'image/png' : 'image/jpeg',
      });
    }
    const waiting = disk.rows.size;
    const { outbox, replica, ledger, statuses } = await startTablet(
      admin,
      staff.companyId,
      disk.mount(),
      (_call, request) => request(),
      ({ uri }) => readFileSync(uri),
    );
    await outbox.send();
    expect(statuses()).toEqual(Array(waiting).fill('recorded'));

    await replica.refresh();
    expect(Object.fromEntries(ledger.getState().items)).toMatchObject(onceSent);
    expect([disk.rows.size, disk.pictures.size]).toEqual([0, 0]);
    expect((await verify()).faults).toEqual([]);
  },
);
