import type { DurableFiles, Picture } from '../../device/device';

import type { Work } from './work';

const KEPT = 'kept:';
const PICTURE_FIELDS = ['signatureUrl', 'photoUrl'];

export type PictureFiles = Pick<DurableFiles, 'keepPicture' | 'openPicture' | 'remove'>;

/** The file that a URL names, if its picture is still only on this device. */
export function keptName(url: string): string | null {
  return url.startsWith(KEPT) ? url.slice(KEPT.length) : null;
}

function replaceUrls(work: Work, urls: ReadonlyMap<unknown, string>): Work {
  return JSON.parse(JSON.stringify(work), (field, value: unknown) =>
    PICTURE_FIELDS.includes(field) ? (urls.get(value) ?? value) : value,
  ) as Work;
}

export async function removePictures(files: PictureFiles, names: string[]): Promise<void> {
  await Promise.allSettled(names.map((name) => files.remove(name)));
}

/** Copies the pictures into lasting files, all or none, and points the work at them. */
export async function keepPictures(
  files: PictureFiles,
  work: Work,
  pictures: Picture[],
): Promise<{ work: Work; pictures: string[] }> {
  const names: string[] = [];
  const urls = new Map<string, string>();
  try {
    for (const picture of pictures) {
      if (urls.has(picture.uri)) continue;
      const name = await files.keepPicture(picture);
      names.push(name);
      urls.set(picture.uri, KEPT + name);
    }
  } catch (error) {
    await removePictures(files, names);
    throw error;
  }
  return { work: replaceUrls(work, urls), pictures: names };
}

export function withUploads(work: Work, uploads: Record<string, string>): Work {
  return replaceUrls(
    work,
    new Map(Object.entries(uploads).map(([name, url]) => [KEPT + name, url])),
  );
}
