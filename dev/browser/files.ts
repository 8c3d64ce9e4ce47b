import type { DurableFiles, Picture } from '../../src/device/device';

const STORE = 'files';

const database = new Promise<IDBDatabase>((resolve, reject) => {
  const request = indexedDB.open('vialtrail');
  request.onupgradeneeded = () => request.result.createObjectStore(STORE);
  request.onsuccess = () => resolve(request.result);
  request.onerror = () => reject(request.error);
});

/** Resolves once the transaction has committed, which is later than its request's success. */
async function transact<Result>(
  mode: IDBTransactionMode,
  ask: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const transaction = (await database).transaction(STORE, mode);
  const request = ask(transaction.objectStore(STORE));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

async function save(name: string, content: Blob | string): Promise<void> {
  await transact('readwrite', (store) => store.put(content, name));
}

async function load<Content>(name: string): Promise<Content | null> {
  return (await transact<Content | undefined>('readonly', (store) => store.get(name))) ?? null;
}

async function bytesOf({ uri }: { uri: string }): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export const files: DurableFiles = {
  async keepPicture(picture) {
    const name = crypto.randomUUID();
    await save(name, await bytesOf(picture));
    return name;
  },

  async openPicture(name) {
    const blob = await load<Blob>(name);
    return blob && { uri: URL.createObjectURL(blob), mimeType: blob.type as Picture['mimeType'] };
  },

  uploadPart: bytesOf,
  readText: load<string>,
  writeText: save,
  remove: (name) => transact('readwrite', (store) => store.delete(name)),
};
