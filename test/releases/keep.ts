// Keeps a database and a tablet's outbox as this release writes them, for later releases to open.
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';

import { verifyLedger } from '../../server/src/verification/verify';
import { dumpDatabase } from '../../server/test/support/backups';
import { breakage, count, dose } from '../../server/test/support/custody';
import { arrangeHistory } from '../../server/test/support/history';
import { drawPhoto, drawSignature } from '../../server/test/support/pictures';
import { startServer } from '../../server/test/support/server';
import { noConnection } from '../../src/api/apiError';
import type { Picture } from '../../src/device/device';
import { createDisk } from '../app/support/disk';
import { type Network, startTablet } from '../app/support/tablet';
import { PAD, signed } from '../app/support/work';

import { filesOf } from './files';

const PHOTO: Picture = { uri: `${PAD}bag.jpg`, mimeType: 'image/jpeg' };
const BYTES = { 'image/png': await drawSignature(), 'image/jpeg': await drawPhoto() };
const bytesOf = ({ mimeType }: Picture) => BYTES[mimeType];

/** The signal goes just as the server has recorded the first action, so its answer is lost. */
function failingNetwork(): Network {
  let online = true;
  return async (call, request) => {
    const reply = online && (await request());
    online &&= call !== 'post';
    if (!online) throw noConnection();
    return reply;
  };
}

const { version } = JSON.parse(
  await readFile(new URL('../../package.json', import.meta.url), 'utf8'),
);
const files = filesOf(version);
const writeJson = (file: string, value: unknown) =>
  writeFile(file, `${JSON.stringify(value, null, 2)}\n`);

const server = await startServer();
try {
  const agency = await arrangeHistory(server);
  const { admin, medic, company } = agency;
  const [bag, short] = [await agency.receive(), await agency.receive()];
  const { discrepancies } = await agency.record([count(short, 9)]);
  const receipt = agency.receipt({ qty: 5 });

  const disk = createDisk();
  const { outbox } = await startTablet(admin, company.id, disk.mount(), failingNetwork(), bytesOf);
  await outbox.submit(...signed([dose(bag, { amount: 100 })], admin));
  const [broken, signatures] = signed([breakage(bag, 2, { photoUrl: PHOTO.uri })], admin, medic);
  await outbox.submit(broken, [...signatures, PHOTO]);
  await outbox.submit(...signed([receipt], admin));
  const [{ body }, pictures] = signed([], admin);
  const { id, at, deviceId, actor } = body;
  await outbox.submit(
    {
      kind: 'resolution',
      discrepancyId: discrepancies[0].id,
      body: { id, at, deviceId, note: 'Not found', signatureUrl: actor.signatureUrl },
    },
    pictures,
  );
  outbox.sendAs(null);

  await rm(files.folder, { recursive: true, force: true });
  await mkdir(files.picture(''), { recursive: true });
  await dumpDatabase(server.databaseUrl, files.database);
  await writeJson(files.outbox, Object.fromEntries(disk.rows));
  for (const [name, picture] of disk.pictures)
    await writeFile(files.picture(name), bytesOf(picture));
  const verified = await verifyLedger(server, { companyId: company.id });
  await writeJson(files.expected, {
    keptAt: new Date().toISOString(),
    userId: admin.userId,
    inTheDump: {
      events: verified.events,
      items: verified.items,
      pictures: verified.pictures,
      lastCheckpoint: verified.lastCheckpoint,
    },
    onceSent: {
      [bag.id]: { qtyUnits: 7, eventCount: 3, state: 'in_stock' },
      [receipt.itemId]: { qtyUnits: 5, eventCount: 1, state: 'in_stock' },
      [short.id]: { qtyUnits: 9, eventCount: 3, state: 'in_stock' },
    },
  });
  console.log(`Kept in ${files.folder}`);
} finally {
  await server.stop();
}
