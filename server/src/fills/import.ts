import { hash } from 'node:crypto';

import type {
  FillImport,
  FillPreview,
  FillPreviewQuery,
  FillsImported,
} from '@vialtrail/core/contract/fills';
import type { RefusalCode } from '@vialtrail/core/custody/refusals';
import { joinParts } from '@vialtrail/core/stock/fillParts';

import type { Sender } from '../custody/facts';
import { recordAction } from '../custody/recordAction';
import { HttpError } from '../http/errors';
import type { Services } from '../services';

import { bookFor, scopeOf } from './book';
import { byLine, planFills } from './plan';
import { readFills } from './readFills';

const ATTEMPTS = 5;
/** What the rules answer when another writer got in between the plan and the write. */
const OVERTAKEN: string[] = ['fill_repeated', 'below_zero', 'id_in_use'] satisfies RefusalCode[];

export async function previewFills(
  services: Services,
  companyId: string,
  file: Buffer,
  { unitId, dateOrder }: FillPreviewQuery,
): Promise<FillPreview> {
  const scope = await scopeOf(services, companyId, unitId);
  const read = readFills(file, { ...scope, dateOrder });
  const { rows, errors } = planFills(read.rows, await bookFor(services.db, scope, read.rows));
  return { ...read, rows, errors: [...read.errors, ...errors].sort(byLine) };
}

/** Lists order records of one moment by id. Ids in sequence keep a fill's bottles together there. */
function entryId(importId: string, place: number): string {
  const digits = hash('sha256', importId).slice(0, 26) + place.toString(16).padStart(6, '0');
  return digits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** Deducts the rows that are still new, as one signed action. */
export async function importFills(
  services: Services,
  sender: Sender,
  { rows, unitId, ...signed }: FillImport,
): Promise<FillsImported> {
  const scope = await scopeOf(services, sender.companyId, unitId);
  for (let attempt = 1; ; attempt += 1) {
    const book = await bookFor(services.db, scope, rows);
    const { entries, errors } = planFills(rows, book);
    const sentBefore = book.fills.filter(({ actionId }) => actionId === signed.id).length;
    if (sentBefore > 0 || entries.length === 0) return { imported: sentBefore, errors };

    try {
      const { doses } = await recordAction(services, sender, {
        ...signed,
        entries: entries.map((entry, place) => ({ ...entry, id: entryId(signed.id, place) })),
      });
      return { imported: joinParts(doses).length, errors };
    } catch (error) {
      const wasOvertaken = error instanceof HttpError && OVERTAKEN.includes(error.code);
      if (!wasOvertaken || attempt === ATTEMPTS) throw error;
    }
  }
}
