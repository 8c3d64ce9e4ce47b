import type { Entry } from '@vialtrail/core/contract/actions';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { ApiError, noConnection } from '../../src/api/apiError';
import { Outbox, PATIENCE_MS } from '../../src/sync/outbox/outbox';
import type { Work } from '../../src/sync/outbox/work';

import { createDisk } from './support/disk';
import { signed } from './support/work';

const AVERY = { id: 'avery', companyId: 'agency' };
const BLAKE = { id: 'blake', companyId: 'agency' };
const BELOW_ZERO = new ApiError(422, { code: 'below_zero', message: 'Only 1 is left' });
const MOVED = new ApiError(409, { code: 'moved', message: 'It has been handed over' });
const BROKEN_SERVER = new ApiError(500, { code: 'server_error', message: 'Something went wrong' });

const dose = (itemId: string): Entry => ({
  type: 'administered',
  itemId,
  fromUnitId: 'unit',
  fromStaffId: AVERY.id,
  qty: 1,
});
const action = (id: string, ...itemIds: string[]) =>
  signed(itemIds.map(dose), AVERY, undefined, id);
const createWitnessedAction = () => signed([dose('bag')], AVERY, BLAKE, 'a');

function setUp() {
  const disk = createDisk();
  const diskCall = vi.fn<(call: string) => unknown>();
  let uploads = 0;
  const transport = {
    isOnline: vi.fn(() => true),
    upload: vi.fn(async () => `/media/${++uploads}`),
    post: vi.fn<(work: Work) => Promise<void>>(async () => undefined),
  };
  let running: Outbox | undefined;
  async function start(sender = AVERY) {
    running?.sendAs(null);
    running = await Outbox.open({ ...disk.mount(diskCall), transport });
    running.sendAs(sender);
    await running.send();
    return running;
  }
  const posted = () => transport.post.mock.calls.map(([work]) => work.body);
  const standings = () =>
    running?.state.getState().parcels.map(({ id, status }) => `${id} ${status}`);
  return { disk, diskCall, ...transport, start, posted, standings };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('work and its pictures are on the disk before anything is sent', async () => {
  const { disk, upload, start, posted } = setUp();
  const storedAtUpload: number[] = [];
  upload.mockImplementation(async () => {
    storedAtUpload.push(disk.rows.size, disk.pictures.size);
    return '/media/1';
  });
  expect(await (await start()).submit(...action('a', 'bag'))).toEqual({ outcome: 'recorded' });
  expect(storedAtUpload).toEqual([1, 1]);
  expect(posted()).toMatchObject([{ queued: false, actor: { signatureUrl: '/media/1' } }]);
});

test('pictures upload concurrently while someone waits', async () => {
  const { upload, start } = setUp();
  upload.mockReturnValue(new Promise(() => undefined));
  void (await start()).submit(...createWitnessedAction());
  await vi.advanceTimersByTimeAsync(0);
  expect(upload).toHaveBeenCalledTimes(2);
});

test('after one upload fails, only that picture is uploaded again', async () => {
  const { upload, start, posted } = setUp();
  upload.mockRejectedValueOnce(noConnection());
  await (await start()).submit(...createWitnessedAction());
  await start();
  expect(posted()).toMatchObject([
    { actor: { signatureUrl: '/media/2' }, witness: { signatureUrl: '/media/1' } },
  ]);
});

test('a retry uploads one picture at a time', async () => {
  const { upload, start } = setUp();
  upload.mockRejectedValue(noConnection());
  const outbox = await start();
  await outbox.submit(...createWitnessedAction());

  upload.mockReset().mockReturnValue(new Promise(() => undefined));
  void outbox.send();
  await vi.advanceTimersByTimeAsync(0);
  expect(upload).toHaveBeenCalledTimes(1);
});

test('a double tap is one action', async () => {
  const { start, posted } = setUp();
  const outbox = await start();
  const answers = await Promise.all([1, 2].map(() => outbox.submit(...action('a', 'bag'))));
  expect(answers).toEqual([{ outcome: 'recorded' }, { outcome: 'recorded' }]);
  expect(posted()).toHaveLength(1);
});

test('after a lost reply and a restart, the same content is sent again, queued', async () => {
  const { post, start, posted, standings } = setUp();
  post.mockRejectedValueOnce(noConnection());
  expect(await (await start()).submit(...action('a', 'bag'))).toEqual({ outcome: 'pending' });
  await start();
  const [first, second] = posted();
  expect(second).toEqual({ ...first, queued: true });
  expect(standings()).toEqual(['a recorded']);
});

test.each([
  ['no connection', noConnection()],
  ['an ended sign-in', new ApiError(401, { code: 'signed_out', message: 'Sign in' })],
  ['a rate limit', new ApiError(429, { code: 'too_many', message: 'Wait' })],
  ['a server error', BROKEN_SERVER],
])('it keeps trying by itself through a day of %s', async (_, error) => {
  const { upload, start, standings } = setUp();
  upload.mockRejectedValue(error);
  await (await start()).submit(...action('a', 'bag'));
  await vi.advanceTimersByTimeAsync(24 * 3_600_000);
  expect(standings()).toEqual(['a waiting']);

  upload.mockResolvedValue('/media/1');
  await vi.advanceTimersByTimeAsync(30_000);
  expect(standings()).toEqual(['a recorded']);
});

test.each([
  ['fails', BROKEN_SERVER],
  ['times out', noConnection()],
])('an action that always %s delays only later work on its items', async (_, error) => {
  const { post, start, posted, standings } = setUp();
  post.mockImplementation(async ({ body }) =>
    body.id === 'a' ? Promise.reject(error) : undefined,
  );
  const outbox = await start();
  await outbox.submit(...action('a', 'bag 1'));
  await outbox.submit(...action('b', 'bag 1', 'bag 2'));
  await outbox.submit(...action('c', 'bag 2'));
  await outbox.submit(...action('d', 'bag 3'));
  expect(standings()).toEqual(['a waiting', 'b waiting', 'c waiting', 'd recorded']);

  post.mockReset();
  await outbox.send();
  expect(posted().map(({ id }) => id)).toEqual(['a', 'b', 'c']);
});

test('nobody waits for a server that is known to be away', async () => {
  const { isOnline, upload, start } = setUp();
  isOnline.mockReturnValue(false);
  upload.mockReturnValue(new Promise(() => undefined));
  expect(await (await start()).submit(...action('a', 'bag'))).toEqual({ outcome: 'pending' });
});

test('a refusal that comes after the person has left is sent again, queued, and held', async () => {
  const { post, start, posted, standings } = setUp();
  post.mockImplementationOnce(
    () => new Promise((_, reject) => setTimeout(reject, PATIENCE_MS + 1, BELOW_ZERO)),
  );
  post.mockRejectedValueOnce(MOVED);
  const answer = (await start()).submit(...action('a', 'bag'));
  await vi.advanceTimersByTimeAsync(2 * PATIENCE_MS);
  expect(await answer).toEqual({ outcome: 'pending' });
  expect(posted().map(({ queued }) => queued)).toEqual([false, true]);
  expect(standings()).toEqual(['a held']);
});

test('refused work stays with its reason until the corrected work replaces it', async () => {
  const { disk, post, start, standings } = setUp();
  const reason = { code: 'below_zero', message: 'Only 1 is left' };
  post.mockRejectedValueOnce(BELOW_ZERO);
  const outbox = await start();
  expect(await outbox.submit(...action('a', 'bag'))).toEqual({ outcome: 'refused', reason });
  expect(JSON.parse(disk.rows.get('outbox/a') ?? '')).toMatchObject({ status: 'refused', reason });

  expect(await outbox.submit(...action('a', 'bag'))).toEqual({ outcome: 'recorded' });
  expect(standings()).toEqual(['a recorded']);
  expect(disk.pictures.size).toBe(1);
});

test('waiting work cannot be discarded, and answered work leaves nothing behind', async () => {
  const { disk, post, start, standings } = setUp();
  post.mockRejectedValueOnce(noConnection());
  const outbox = await start();
  await outbox.submit(...action('a', 'bag'));
  await outbox.discard('a');
  expect(standings()).toEqual(['a waiting']);

  await outbox.send();
  await outbox.discard('a');
  expect([disk.rows.size, disk.pictures.size]).toEqual([0, 0]);
});

test("another account's work is sent only when an admin of its company takes it over", async () => {
  const { upload, start, posted } = setUp();
  upload.mockRejectedValueOnce(noConnection());
  await (await start()).submit(...action('a', 'bag'));

  await (await start({ id: 'stranger', companyId: 'other agency' })).takeOver();
  const outbox = await start(BLAKE);
  expect(posted()).toEqual([]);
  await outbox.takeOver();
  expect(posted()).toMatchObject([{ id: 'a', madeBy: AVERY.id, queued: true }]);
});

test('a change of account in mid-upload stops the sending', async () => {
  const { upload, start, posted, standings } = setUp();
  const outbox = await start();
  upload.mockImplementationOnce(async () => {
    outbox.sendAs(BLAKE);
    return '/media/1';
  });
  await outbox.submit(...action('a', 'bag'));
  expect(posted()).toEqual([]);
  expect(standings()).toEqual(['a waiting']);
});

test.each(['setItem', 'keepPicture'])(
  'a full disk (%s) is reported and harms nothing',
  async (failing) => {
    const { disk, diskCall, upload, start, standings } = setUp();
    upload.mockRejectedValue(noConnection());
    const outbox = await start();
    await outbox.submit(...action('a', 'bag'));
    const before = structuredClone([disk.rows, disk.pictures]);

    diskCall.mockImplementation((call) => call === failing && Promise.reject(new Error('ENOSPC')));
    await expect(outbox.submit(...action('b', 'bag'))).rejects.toThrow('Free some storage');
    expect([disk.rows, disk.pictures]).toEqual(before);

    diskCall.mockReset();
    await outbox.submit(...action('b', 'bag'));
    expect(standings()).toEqual(['a waiting', 'b waiting']);
  },
);

test.each(['{"version":1,"wo', '{"version":2}', 'null'])(
  'a stored %s is reported and left as it is',
  async (stored) => {
    const { disk, start } = setUp();
    disk.rows.set('outbox/old', stored);
    const outbox = await start();
    expect(await outbox.submit(...action('a', 'bag'))).toEqual({ outcome: 'recorded' });
    expect(outbox.state.getState().unreadable).toBe(true);
    expect(disk.rows.get('outbox/old')).toBe(stored);
  },
);

test('work whose picture has gone says so, and lets later work through', async () => {
  const { disk, upload, start, standings } = setUp();
  upload.mockRejectedValueOnce(noConnection());
  const outbox = await start();
  await outbox.submit(...action('a', 'bag'));
  disk.pictures.clear();
  await outbox.submit(...action('b', 'bag'));
  expect(standings()).toEqual(['a refused', 'b recorded']);
  expect(outbox.state.getState().parcels[0]?.reason?.code).toBe('picture_missing');
});
