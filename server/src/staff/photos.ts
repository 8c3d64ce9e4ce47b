import { and, eq, isNull } from 'drizzle-orm';

import type { Edit } from '../activity/log';
import { invalidField } from '../http/errors';
import { mediaIdOf } from '../media/references';
import { media } from '../media/tables';

import { staff } from './tables';

export async function checkPhoto({ tx, companyId }: Edit, photoUrl: string): Promise<void> {
  const id = mediaIdOf(photoUrl);
  const isOurs =
    id && (await tx.$count(media, and(eq(media.id, id), eq(media.companyId, companyId))));
  if (!isOurs) throw invalidField('photoUrl', 'This photo was not found. Upload it again.');
}

/** A photo stays while it is someone's staff photo, or evidence for an action. */
export async function discardUnusedPhoto({ tx, companyId }: Edit, photoUrl: string): Promise<void> {
  const id = mediaIdOf(photoUrl);
  const isShown = await tx.$count(
    staff,
    and(eq(staff.companyId, companyId), eq(staff.photoUrl, photoUrl)),
  );
  if (id && !isShown) await tx.delete(media).where(and(eq(media.id, id), isNull(media.actionId)));
}
