import type {
  FillImport,
  FillPreview,
  FillPreviewQuery,
  FillsImported,
} from '@vialtrail/core/contract/fills';

import { client } from '../client';

const timeout = 60_000;

/** Takes a device's `uploadPart`. */
export async function postFillFile(part: Blob, params: FillPreviewQuery): Promise<FillPreview> {
  const form = new FormData();
  form.append('file', part);
  const reply = await client.postForm<FillPreview>('/fills/import/preview', form, {
    params,
    timeout,
  });
  return reply.data;
}

export async function postFills(fills: FillImport): Promise<FillsImported> {
  return (await client.post<FillsImported>('/fills/import', fills, { timeout })).data;
}
