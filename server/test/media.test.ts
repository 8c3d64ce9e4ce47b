import { createHash } from 'node:crypto';

import { DAY_MS } from '@vialtrail/core/time';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { runCompanyJobs } from '../src/jobs/runJobs';
import { isSignature, mediaIdOf } from '../src/media/references';
import { media } from '../src/media/tables';

import { arrangeAgency, type Person } from './support/agency';
import { fileForm } from './support/client';
import { arrangeCustody } from './support/custody';
import { drawBlankPad, drawDot, drawPhoto, drawSignature } from './support/pictures';
import { startServer, type TestServer } from './support/server';

let server: TestServer;
let admin: Person;

beforeAll(async () => {
  server = await startServer();
  ({ admin } = await arrangeAgency(server));
});
afterAll(() => server.stop());

const rowOf = async (url: string) =>
  (
    await server.db
      .select()
      .from(media)
      .where(eq(media.id, mediaIdOf(url)))
  )[0];

test('a picture comes back byte for byte, and its hash is kept', async () => {
  const photo = await drawPhoto();
  const url = await admin.upload(photo);
  const response = await fetch(server.url + url, {
    headers: { authorization: `Bearer ${admin.accessToken}` },
  });
  expect(Buffer.from(await response.arrayBuffer())).toEqual(photo);
  expect(response.headers.get('content-type')).toBe('image/jpeg');
  expect(response.headers.get('cache-control')).toMatch(/^private, max-age/);
  expect((await rowOf(url)).sha256).toBe(createHash('sha256').update(photo).digest('hex'));
});

test('a stroke across a very small picture is a signature', async () => {
  const picture = await sharp(await drawSignature())
    .resize(24)
    .png()
    .toBuffer();
  expect(isSignature(await rowOf(await admin.upload(picture)))).toBe(true);
});

test.each([
  ['a stroke', drawSignature, true],
  ['a blank pad', drawBlankPad, false],
  ['a dot', drawDot, false],
])('tells whether %s is a signature, on clear or tinted paper', async (_what, draw, expected) => {
  const clear = await draw();
  const tinted = await sharp(clear)
    .flatten({ background: '#c8d0e0' })
    .resize(900)
    .jpeg({ quality: 60 })
    .toBuffer();
  for (const picture of [clear, tinted]) {
    expect(isSignature(await rowOf(await admin.upload(picture)))).toBe(expected);
  }
});

test.each([
  ['an SVG', async () => '<svg xmlns="http://www.w3.org/2000/svg"/>', /PNG or JPEG/],
  [
    'a WebP',
    async () =>
      sharp(await drawPhoto())
        .webp()
        .toBuffer(),
    /PNG or JPEG/,
  ],
  ['a cut-off PNG', async () => (await drawSignature()).subarray(0, 400), /damaged/],
  ['a cut-off JPEG', async () => (await drawPhoto()).subarray(0, -300), /damaged/],
  [
    'a small file of 36 megapixels',
    () =>
      sharp({ create: { width: 6000, height: 6000, channels: 3, background: 'white' } })
        .png()
        .toBuffer(),
    /megapixels/,
  ],
])('refuses %s', async (_what, make, message) => {
  const { status, body } = await admin.post('/media', fileForm(await make()));
  expect(status).toBe(422);
  expect(body.message).toMatch(message);
});

test('an upload that nothing uses is dropped after 90 days', async () => {
  const own = await arrangeCustody(server);
  const [unused, photoUrl] = [await own.admin.uploadPhoto(), await own.admin.uploadPhoto()];
  await own.admin.patch(`/staff/${own.medic.id}`, { photoUrl });
  const [{ signatureUrl }] = (await own.record([own.receipt()])).events;
  async function keptAfter(days: number) {
    server.clock.advance(days * DAY_MS);
    await runCompanyJobs(server, own.company.id);
    return (await Promise.all([unused, photoUrl, signatureUrl].map(rowOf))).map(Boolean);
  }
  expect(await keptAfter(89)).toEqual([true, true, true]);
  expect(await keptAfter(2)).toEqual([false, true, true]);
});

test('an account with 500 MB of unused uploads must wait a day, and others need not', async () => {
  const own = await arrangeCustody(server);
  await server.db.$client.query(
    `with uploads as (
       insert into media (company_id, uploaded_by, uploaded_at, sha256, ink_span)
       select $1, $2, $3, '', 0 from generate_series(1, 100) returning id)
     insert into media_files select id, 'filler', repeat('x', 5 << 20)::bytea from uploads limit 1`,
    [own.company.id, own.medic.id, server.clock.now()],
  );
  // Copied as stored, compressed, so that the test writes next to nothing.
  await server.db.$client.query(
    `insert into media_files select id, content_type, content from media, media_files
     where sha256 = '' and content_type = 'filler' on conflict do nothing`,
  );
  const upload = async (person: Person) =>
    (await person.post('/media', fileForm(await drawPhoto()))).status;
  expect([await upload(own.medic), await upload(own.partner)]).toEqual([429, 201]);
  server.clock.advance(DAY_MS);
  expect(await upload(own.medic)).toBe(201);
});
