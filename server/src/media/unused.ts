// An outbox may upload a picture days before it can post the action, so neither limit is tight.
import { addHours } from '@vialtrail/core/time';
import { and, eq, gt, isNull, lt, min, notExists, type SQL, sql } from 'drizzle-orm';

import type { Caller } from '../auth/access';
import type { Queryable } from '../db/connection';
import { TooManyRequests } from '../http/errors';
import { staff } from '../staff/tables';

import { mediaUrl } from './references';
import { media, mediaFiles } from './tables';

const BYTES_A_DAY = 500 * 2 ** 20;
const KEPT_DAYS = 90;

const unclaimedOf = (companyId: string): SQL | undefined =>
  and(eq(media.companyId, companyId), isNull(media.actionId));

export async function checkUploadQuota(
  db: Queryable,
  { companyId, staffId }: Caller,
  now: string,
): Promise<void> {
  const dayAgo = addHours(now, -24);
  const [unused] = await db
    .select({
      bytes: sql`sum(octet_length(${mediaFiles.content}))`.mapWith(Number),
      firstAt: min(media.uploadedAt),
    })
    .from(media)
    .innerJoin(mediaFiles, eq(mediaFiles.mediaId, media.id))
    .where(
      and(unclaimedOf(companyId), eq(media.uploadedBy, staffId), gt(media.uploadedAt, dayAgo)),
    );
  if (!unused?.firstAt || unused.bytes < BYTES_A_DAY) return;
  throw new TooManyRequests(
    'too_many_uploads',
    'Too many pictures were uploaded and not used',
    Date.parse(unused.firstAt) - Date.parse(dayAgo),
  );
}

export async function dropUnusedUploads(
  db: Queryable,
  companyId: string,
  now: string,
): Promise<void> {
  const wearers = db
    .select({ id: staff.id })
    .from(staff)
    .where(
      and(
        eq(staff.companyId, companyId),
        sql`lower(${staff.photoUrl}) = ${mediaUrl('')} || ${media.id}`,
      ),
    );
  const isOld = lt(media.uploadedAt, addHours(now, -KEPT_DAYS * 24));
  await db.delete(media).where(and(unclaimedOf(companyId), isOld, notExists(wearers)));
}
