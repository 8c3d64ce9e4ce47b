import sharp from 'sharp';

import { invalidField } from '../http/errors';

const MAX_MEGAPIXELS = 25;
const MEASURED_SIDE_PX = 640;
/** A smaller picture is measured as if enlarged to this, or a stroke across it would count as a dot. */
const MIN_SIDE_PX = 64;
/** How far, of 255, a pixel must differ from the background to be ink and not JPEG noise. */
const INK_CONTRAST = 32;

// Checked before decoding, so that no other decoder of sharp's ever sees an upload.
const FILE_OPENINGS = { 'image/png': '89504e470d0a1a0a', 'image/jpeg': 'ffd8ff' };

function inkSpanOf(greys: Buffer, width: number): number {
  const tally = new Uint32Array(256);
  for (const grey of greys) tally[grey] = (tally[grey] ?? 0) + 1;
  const background = tally.indexOf(Math.max(...tally));
  const isInk = (grey: number): boolean => Math.abs(grey - background) > INK_CONTRAST;

  const inkedRows: number[] = [];
  let left = width;
  let right = 0;
  for (let y = 0; y * width < greys.length; y++) {
    const row = greys.subarray(y * width, (y + 1) * width);
    const first = row.findIndex(isInk);
    if (first < 0) continue;
    inkedRows.push(y);
    left = Math.min(left, first);
    right = Math.max(right, row.findLastIndex(isInk));
  }
  if (inkedRows.length === 0) return 0;
  return Math.max(right - left, Math.max(...inkedRows) - Math.min(...inkedRows)) + 1;
}

async function measureInk(content: Buffer): Promise<number> {
  const picture = sharp(content, { limitInputPixels: MAX_MEGAPIXELS * 1e6, failOn: 'error' });
  const { width, height } = await picture.metadata();
  const { data, info } = await picture
    .flatten({ background: 'white' })
    .resize(MEASURED_SIDE_PX, MEASURED_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const scale = Math.max(width, height, MIN_SIDE_PX) / Math.max(info.width, info.height);
  return Math.round(inkSpanOf(data, info.width) * scale);
}

/** Decodes the whole picture, so a file that is damaged or only looks like one is refused. */
export async function inspectPicture(
  content: Buffer,
): Promise<{ contentType: string; inkSpan: number }> {
  const opening = content.toString('hex', 0, 8);
  const [contentType] =
    Object.entries(FILE_OPENINGS).find(([, hex]) => opening.startsWith(hex)) ?? [];
  if (!contentType) throw invalidField('file', 'Send a PNG or JPEG picture');
  try {
    return { contentType, inkSpan: await measureInk(content) };
  } catch {
    throw invalidField(
      'file',
      `This picture is damaged, or has more than ${MAX_MEGAPIXELS} megapixels`,
    );
  }
}
