import type { WorkingSet } from '@vialtrail/core/contract/workingSet';

import type { DurableFiles } from '../../device/device';

const VERSION = 1;
const WHOLE_FILE = 'working-set.json';
const CHANGES_FILE = 'working-set-changes.json';
const AGE_PRECISION_MS = 60_000;

export type TextFiles = Pick<DurableFiles, 'readText' | 'writeText' | 'remove'>;

/** A whole working set and the changes since, as the server sent them. */
export interface Fetched {
  whole: WorkingSet;
  changes: WorkingSet[];
  cursor: string;
  syncedAt: string;
  /** The outbox's parcels that these rows already show. */
  included: string[];
}

type WholeFile = Fetched & { version: number };
type ChangesFile = Omit<Fetched, 'whole'> & { after: string };

/** A fetch that found nothing new is worth a write only now and then, for its time. */
function addsLittle(fetched: Fetched, written: Fetched): boolean {
  return (
    fetched.changes === written.changes &&
    fetched.included.length === 0 &&
    Date.parse(fetched.syncedAt) - Date.parse(written.syncedAt) < AGE_PRECISION_MS
  );
}

/** Two files, so that a small change never rewrites ten thousand items. */
export class RecordsCache {
  private written: Fetched | null = null;

  constructor(private readonly files: TextFiles) {}

  async read(): Promise<Fetched | null> {
    const first = await this.readFile<WholeFile>(WHOLE_FILE);
    if (first?.version !== VERSION) return null;
    const later = await this.readFile<ChangesFile>(CHANGES_FILE);
    this.written = later?.after === first.whole.cursor ? { ...later, whole: first.whole } : first;
    return this.written;
  }

  async write(fetched: Fetched): Promise<void> {
    if (this.written && addsLittle(fetched, this.written)) return;
    const { whole, ...rest } = fetched;
    if (whole === this.written?.whole) {
      await this.writeFile(CHANGES_FILE, { ...rest, after: whole.cursor });
    } else {
      await this.writeFile(WHOLE_FILE, { ...fetched, version: VERSION });
      await this.files.remove(CHANGES_FILE);
    }
    this.written = fetched;
  }

  async clear(): Promise<void> {
    this.written = null;
    await Promise.all([this.files.remove(WHOLE_FILE), this.files.remove(CHANGES_FILE)]);
  }

  private async readFile<Content>(name: string): Promise<Content | null> {
    return JSON.parse((await this.files.readText(name)) ?? 'null') as Content | null;
  }

  private writeFile(name: string, content: WholeFile | ChangesFile): Promise<void> {
    return this.files.writeText(name, JSON.stringify(content));
  }
}
