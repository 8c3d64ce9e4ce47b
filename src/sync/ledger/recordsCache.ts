import type { WorkingSet } from '@vialtrail/core/contract/workingSet';

import type { DurableFiles } from '../../device/device';

const VERSION = 1;
const WHOLE_FILE = 'working-set.json';
const CHANGES_FILE = 'working-set-changes.json';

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

/** Two files, so that a small change never rewrites ten thousand items. */
export class RecordsCache {
  private written: WorkingSet | null = null;

  constructor(private readonly files: TextFiles) {}

  async read(): Promise<Fetched | null> {
    const first = await this.readFile<WholeFile>(WHOLE_FILE);
    if (first?.version !== VERSION) return null;
    const later = await this.readFile<ChangesFile>(CHANGES_FILE);
    this.written = first.whole;
    return later?.after === first.whole.cursor ? { ...later, whole: first.whole } : first;
  }

  async write(fetched: Fetched): Promise<void> {
    const { whole, ...rest } = fetched;
    if (whole === this.written) {
      await this.writeFile(CHANGES_FILE, { ...rest, after: whole.cursor });
      return;
    }
    await this.writeFile(WHOLE_FILE, { ...fetched, version: VERSION });
    await this.files.remove(CHANGES_FILE);
    this.written = whole;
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
