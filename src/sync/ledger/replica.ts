import type { WorkingSet } from '@vialtrail/core/contract/workingSet';
import { LIMITS } from '@vialtrail/core/limits';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ApiError, toApiError } from '../../api/apiError';
import type { Outbox } from '../outbox/outbox';
import { countsInBalances, type Parcel, type Sender } from '../outbox/parcel';
import { coalesced } from '../pacing';

import { mergeWorkingSet, type Records, rowCount } from './records';
import { type Fetched, RecordsCache, type TextFiles } from './recordsCache';

/** Past this many changed rows a whole set is fetched, which also sheds emptied items. */
const CHANGED_ROWS_KEPT = 1000;

interface ReplicaState {
  account: Sender | null;
  records: Records | null;
  /** The parcels that the records already show. */
  included: string[];
  syncedAt: string | null;
  /** Why the last fetch failed. */
  error: ApiError | null;
}

interface ReplicaParts {
  files: TextFiles;
  outbox: Outbox;
  fetchSet(since: string | undefined, unansweredIds: string[]): Promise<WorkingSet>;
}

const EMPTY: ReplicaState = {
  account: null,
  records: null,
  included: [],
  syncedAt: null,
  error: null,
};

/**
 * The device's copy of the working set. It takes an answer only when it can tell, for every parcel,
 * whether the answer shows it, so that each action counts in the balances exactly once.
 */
export class Replica {
  readonly state: StoreApi<ReplicaState> = createStore(() => EMPTY);
  private readonly cache: RecordsCache;
  private disk = Promise.resolve();
  private fetched: Fetched | null = null;

  constructor(private readonly parts: ReplicaParts) {
    this.cache = new RecordsCache(parts.files);
  }

  /** Never rejects: a failure is in the state. */
  readonly refresh: () => Promise<void> = coalesced(() => this.pull());

  /** Shows what the cache holds for this account's company. */
  open(account: Sender): Promise<void> {
    this.state.setState({ ...EMPTY, account });
    this.fetched = null;
    return this.onDisk(async () => {
      const kept = await this.cache.read();
      if (this.account !== account || kept?.whole.company.id !== account.companyId) return;
      this.show(kept, kept.changes.reduce(mergeWorkingSet, mergeWorkingSet(null, kept.whole)));
    });
  }

  clear(): Promise<void> {
    this.state.setState(EMPTY);
    this.fetched = null;
    return this.onDisk(() => this.cache.clear());
  }

  private get account(): Sender | null {
    return this.state.getState().account;
  }

  private get parcels(): Parcel[] {
    return this.parts.outbox.state.getState().parcels;
  }

  private idsOf(status: Parcel['status']): string[] {
    return this.parcels.filter((parcel) => parcel.status === status).map(({ id }) => id);
  }

  private postedFor(account: Sender): Parcel[] {
    return this.parcels.filter((parcel) => parcel.posted && countsInBalances(parcel, account.id));
  }

  private async pull(): Promise<void> {
    await this.disk;
    const { account, fetched: before } = this;
    if (!account) return;
    const recorded = this.idsOf('recorded');
    const unanswered = this.postedFor(account)
      .filter(({ status }) => status === 'waiting')
      .slice(0, LIMITS.unansweredActions)
      .map(({ id }) => id);
    const held = this.idsOf('held');
    const changedRows = before?.changes.reduce((sum, change) => sum + rowCount(change), 0) ?? 0;

    let set: WorkingSet;
    try {
      const since = changedRows < CHANGED_ROWS_KEPT ? before?.cursor : undefined;
      set = await this.parts.fetchSet(since, unanswered);
    } catch (error) {
      if (this.account === account) this.state.setState({ error: toApiError(error) });
      return;
    }
    if (this.account !== account) return;

    const shown = this.state.getState().records;
    const records = mergeWorkingSet(shown, set);
    const inDoubt = this.postedFor(account).filter(
      ({ id }) => !recorded.includes(id) && !unanswered.includes(id),
    );
    const moved = (id: string): boolean =>
      records.items.get(id)?.eventCount !== shown?.items.get(id)?.eventCount;
    if (inDoubt.some((parcel) => parcel.subjects.some(moved))) {
      // The server's answer to the parcel settles the doubt, and is followed by a refresh.
      void this.parts.outbox.send();
      return;
    }

    const rows =
      set.complete || !before
        ? { whole: set, changes: [] }
        : {
            whole: before.whole,
            changes: records === shown ? before.changes : [...before.changes, set],
          };
    const included = [...recorded, ...set.taken];
    const fetched = { ...rows, cursor: set.cursor, syncedAt: new Date().toISOString(), included };
    this.show(fetched, records);
    await this.onDisk(async () => {
      // First, since a recorded parcel may leave the outbox only once a restart would find it here.
      await this.cache.write(fetched);
      const underReview = [...records.discrepancies.values()].map((open) => open.heldActionId);
      const reviewed = held.filter((id) => !underReview.includes(id));
      await Promise.all([...recorded, ...reviewed].map((id) => this.parts.outbox.discard(id)));
    });
  }

  private show(fetched: Fetched, records: Records): void {
    const { included, syncedAt } = fetched;
    this.fetched = fetched;
    this.state.setState({ records, included, syncedAt, error: null });
  }

  /** One task at a time, so that a late write cannot bring a cleared cache back. */
  private onDisk(task: () => Promise<void>): Promise<void> {
    this.disk = this.disk
      .then(task)
      .catch((error: unknown) => console.warn('The offline cache failed', error));
    return this.disk;
  }
}
