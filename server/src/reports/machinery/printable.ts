import type {
  PrintableReport,
  ReportOverview,
  ReportRow,
  ReportTable,
} from '@vialtrail/core/contract/reports';
import { numberText } from '@vialtrail/core/words/quantities';
import { inArray } from 'drizzle-orm';
import sharp from 'sharp';

import type { Queryable } from '../../db/connection';
import { HttpError } from '../../http/errors';
import { mediaIdOf, mediaUrl } from '../../media/references';
import { mediaFiles } from '../../media/tables';

export const PRINT_LIMITS = { rows: 50_000, pictures: 10_000 } as const;

const PICTURES_AT_ONCE = 8;
const PRINTED_SIZE = { width: 320, height: 160, fit: 'inside', withoutEnlargement: true } as const;

function checkLimit(what: keyof typeof PRINT_LIMITS, count: number): void {
  if (count <= PRINT_LIMITS[what]) return;
  throw new HttpError(
    422,
    'too_long_to_print',
    `A PDF holds at most ${numberText(PRINT_LIMITS[what])} ${what}. Choose a shorter range, or export the CSV, which has no limit.`,
  );
}

function pictureIdsIn({ columns, rows }: ReportTable): string[] {
  return columns
    .filter((column) => column.kind === 'picture')
    .flatMap(({ key }) => rows.flatMap((row) => mediaIdOf(String(row[key])) ?? []));
}

async function loadPictures(db: Queryable, ids: string[]): Promise<PrintableReport['pictures']> {
  checkLimit('pictures', ids.length);
  const pictures: PrintableReport['pictures'] = {};
  for (let start = 0; start < ids.length; start += PICTURES_AT_ONCE) {
    const batch = ids.slice(start, start + PICTURES_AT_ONCE);
    const files = await db.select().from(mediaFiles).where(inArray(mediaFiles.mediaId, batch));
    await Promise.all(
      files.map(async ({ mediaId, content }) => {
        const small = await sharp(content)
          .autoOrient()
          .resize(PRINTED_SIZE)
          .flatten({ background: 'white' })
          .jpeg({ quality: 70 })
          .toBuffer();
        pictures[mediaUrl(mediaId)] = `data:image/jpeg;base64,${small.toString('base64')}`;
      }),
    );
  }
  return pictures;
}

/**
 * A `PrintableReport` as pieces of JSON: all that a device needs to lay out a PDF. Rows are kept as
 * bytes from the start, which takes a fraction of the memory that their objects would.
 */
export async function printableOf(
  db: Queryable,
  overview: ReportOverview,
  batches: AsyncIterable<ReportRow[]>,
): Promise<Buffer[]> {
  const pieces = [Buffer.from(`{"next":null,"overview":${JSON.stringify(overview)},"rows":[`)];
  const pictureIds = overview.summaries.flatMap(pictureIdsIn);
  let count = 0;
  for await (const rows of batches) {
    pieces.push(
      Buffer.from(rows.map((row) => (count++ > 0 ? ',' : '') + JSON.stringify(row)).join('')),
    );
    pictureIds.push(...pictureIdsIn({ ...overview.table, rows }));
    checkLimit('rows', count);
  }
  const pictures = await loadPictures(db, [...new Set(pictureIds)]);
  return [...pieces, Buffer.from(`],"pictures":${JSON.stringify(pictures)}}`)];
}
