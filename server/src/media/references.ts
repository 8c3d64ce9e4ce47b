import { id } from '@vialtrail/core/contract/common';

const PREFIX = '/media/';
const SIGNATURE_MIN_INK_PX = 24;

/** Relative, so that a record outlives a change of the server's address. */
export function mediaUrl(mediaId: string): string {
  return PREFIX + mediaId;
}

export function mediaIdOf(url: string): string | undefined {
  return url.startsWith(PREFIX) ? id.safeParse(url.slice(PREFIX.length)).data : undefined;
}

/** A blank pad or a dot is no signature. */
export function isSignature(picture: { inkSpan: number }): boolean {
  return picture.inkSpan >= SIGNATURE_MIN_INK_PX;
}
