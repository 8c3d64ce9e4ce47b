import type { Page } from '@playwright/test';

import { drawSignature } from '../../../server/test/support/pictures';
import type { Parcel, Sender } from '../../../src/sync/outbox/parcel';
import { PAD, type signed } from '../../app/support/work';

let lastSeq = 0;

function parcelOf(maker: Sender, [work, pictures]: ReturnType<typeof signed>): Parcel {
  return {
    version: 1,
    id: work.body.id,
    seq: ++lastSeq,
    maker,
    senderId: maker.id,
    work: JSON.parse(JSON.stringify(work).replaceAll(PAD, 'kept:')),
    subjects: work.body.entries.map(({ itemId }) => itemId),
    pictures: pictures.map(({ uri }) => uri.replace(PAD, '')),
    uploads: {},
    posted: false,
    status: 'waiting',
    reason: null,
  };
}

/**
 * Leaves work on a tablet as if it had been signed there offline, which is too slow to do by hand
 * many times. The app finds it at its next start.
 */
export async function seedOutbox(page: Page, maker: Sender, works: ReturnType<typeof signed>[]) {
  const stored = {
    parcels: works.map((work) => parcelOf(maker, work)),
    png: [...(await drawSignature())],
  };
  await (
    await filesOf(page)
  ).evaluate(async (files, { parcels, png }) => {
    for (const parcel of parcels)
      localStorage.setItem(`outbox/${parcel.id}`, JSON.stringify(parcel));
    const writing = files.transaction('files', 'readwrite');
    const picture = new Blob([new Uint8Array(png)], { type: 'image/png' });
    for (const name of parcels.flatMap(({ pictures }) => pictures))
      writing.objectStore('files').put(picture, name);
    await new Promise((written) => (writing.oncomplete = written));
  }, stored);
}

/** The text of one of the tablet's files; empty if there is none. */
export async function readStoredFile(page: Page, name: string) {
  return (await filesOf(page)).evaluate(async (files, name): Promise<string> => {
    const reading = files.transaction('files').objectStore('files').get(name);
    await new Promise((read) => (reading.onsuccess = read));
    return reading.result ?? '';
  }, name);
}

function filesOf(page: Page) {
  return page.evaluateHandle(async () => {
    const opening = indexedDB.open('vialtrail');
    await new Promise((opened) => (opening.onsuccess = opened));
    return opening.result;
  });
}
