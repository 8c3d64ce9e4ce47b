import { client } from '../client';

const UPLOAD_TIMEOUT_MS = 60_000;

/** Takes a device's `uploadPart` and gives the picture's URL. */
export async function uploadPicture(part: Blob): Promise<string> {
  const form = new FormData();
  form.append('file', part);
  const reply = await client.postForm<{ url: string }>('/media', form, {
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return reply.data.url;
}
