import { ApiError, noConnection } from '../../api/apiError';
import type { Picture } from '../../device/device';

import type { Parcel } from './parcel';
import type { ParcelShelf } from './parcelShelf';
import { type PictureFiles, withUploads } from './pictures';
import { type Answer, stamped, type Work } from './work';

/** A failed request rejects with an `ApiError`. */
export interface Transport {
  /** Whether the server answered last time. */
  isOnline(): boolean;
  upload(picture: Picture): Promise<string>;
  post(work: Work): Promise<void>;
}

interface Delivery {
  shelf: ParcelShelf;
  files: PictureFiles;
  transport: Transport;
  /** Whether someone is still in the flow, waiting for the answer. */
  isAwaited(): boolean;
  isSenderSignedIn(): boolean;
}

type Verdict = Exclude<Answer, { outcome: 'pending' }>;

const REFUSING_STATUSES = [400, 403, 404, 409, 413, 415, 422];
const PICTURE_MISSING = {
  code: 'picture_missing',
  message: 'One of its pictures is missing from this device',
};

/** Uploads, posts and stores the server's verdict. Rejects when there is no verdict yet. */
export async function deliver(waiting: Parcel, delivery: Delivery): Promise<Verdict> {
  const { shelf, files, transport } = delivery;
  let parcel = waiting;

  async function save(change: Partial<Parcel>): Promise<void> {
    parcel = { ...parcel, ...change };
    await shelf.put(parcel);
  }

  function checkSender(): void {
    if (!delivery.isSenderSignedIn()) throw noConnection();
  }

  async function uploadPicture(name: string): Promise<[name: string, url: string]> {
    const picture = await files.openPicture(name);
    if (!picture) throw new ApiError(422, PICTURE_MISSING);
    checkSender();
    return [name, await transport.upload(picture)];
  }

  /** Uploads concurrently. The URLs that arrive are stored even if another upload fails. */
  async function uploadPictures(names: string[]): Promise<void> {
    const results = await Promise.allSettled(names.map(uploadPicture));
    const uploaded = results
      .filter((result) => result.status === 'fulfilled')
      .map(({ value }) => value);
    if (uploaded.length > 0)
      await save({ uploads: { ...parcel.uploads, ...Object.fromEntries(uploaded) } });
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }

  async function uploadMissingPictures(): Promise<void> {
    const names = parcel.pictures.filter((name) => !parcel.uploads[name]);
    if (delivery.isAwaited()) return uploadPictures(names);
    // Retries are sequential: on a slow link, concurrent uploads could all time out, every time.
    for (const name of names) await uploadPictures([name]);
  }

  async function post(): Promise<void> {
    const { work, uploads, maker, senderId } = parcel;
    const queued = !delivery.isAwaited();
    const madeBy = senderId === maker.id ? undefined : maker.id;
    checkSender();
    try {
      const { deviceId } = work.body;
      await transport.post(stamped(withUploads(work, uploads), { deviceId, queued, madeBy }));
    } catch (error) {
      // They left before the refusal came and cannot fix it now. Queued, it can be held instead.
      const cameLate = !queued && !delivery.isAwaited();
      if (cameLate && verdictOf(error, work)?.outcome === 'refused') return post();
      throw error;
    }
  }

  let verdict: Verdict | null = { outcome: 'recorded' };
  try {
    await uploadMissingPictures();
    if (!parcel.posted) await save({ posted: true });
    await post();
  } catch (error) {
    verdict = verdictOf(error, parcel.work);
    if (!verdict) throw error;
  }
  await save({ status: verdict.outcome, reason: 'reason' in verdict ? verdict.reason : null });
  return verdict;
}

function verdictOf(error: unknown, work: Work): Verdict | null {
  if (!(error instanceof ApiError) || !REFUSING_STATUSES.includes(error.status)) return null;
  const outcome = error.status === 409 && work.kind === 'action' ? 'held' : 'refused';
  return { outcome, reason: { code: error.code, message: error.message } };
}
