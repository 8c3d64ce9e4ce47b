import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Parcel } from './parcel';

const PREFIX = 'outbox/';

/** The part of AsyncStorage that the outbox uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface OutboxState {
  /** In the order of sending. */
  parcels: Parcel[];
  /** Something stored could not be read. It is left as it is. */
  unreadable: boolean;
  /** The last write failed. */
  full: boolean;
}

export class StorageFullError extends Error {
  constructor(cause: unknown) {
    super('This device could not save it. Free some storage, then try again.', { cause });
  }
}

/** Parcels in storage, one to a key, so that a bad or failed write can touch no other. */
export class ParcelShelf {
  readonly state: StoreApi<OutboxState> = createStore<OutboxState>(() => ({
    parcels: [],
    unreadable: false,
    full: false,
  }));

  constructor(private readonly storage: KeyValueStorage) {}

  get parcels(): Parcel[] {
    return this.state.getState().parcels;
  }

  find(id: string): Parcel | undefined {
    return this.parcels.find((parcel) => parcel.id === id);
  }

  async load(): Promise<void> {
    const keys = await this.storage.getAllKeys().catch(() => null);
    const reads = await Promise.allSettled(
      (keys ?? []).filter((key) => key.startsWith(PREFIX)).map((key) => this.read(key)),
    );
    const parcels = reads.flatMap((read) => (read.status === 'fulfilled' ? [read.value] : []));
    this.state.setState({
      parcels: inOrder(parcels),
      unreadable: !keys || parcels.length < reads.length,
    });
  }

  async put(parcel: Parcel): Promise<void> {
    try {
      await this.storage.setItem(PREFIX + parcel.id, JSON.stringify(parcel));
    } catch (error) {
      this.state.setState({ full: true });
      throw new StorageFullError(error);
    }
    this.state.setState({ parcels: inOrder([...this.without(parcel.id), parcel]), full: false });
  }

  async remove(id: string): Promise<void> {
    await this.storage.removeItem(PREFIX + id);
    this.state.setState({ parcels: this.without(id) });
  }

  private without(id: string): Parcel[] {
    return this.parcels.filter((parcel) => parcel.id !== id);
  }

  private async read(key: string): Promise<Parcel> {
    const parcel = JSON.parse((await this.storage.getItem(key)) ?? '') as Parcel;
    if (parcel.version !== 1 || PREFIX + parcel.work.body.id !== key) {
      throw new Error(`${key} is not a parcel that this release can read`);
    }
    return parcel;
  }
}

function inOrder(parcels: Parcel[]): Parcel[] {
  return parcels.sort((a, b) => a.seq - b.seq);
}
