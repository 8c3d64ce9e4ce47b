import { drawPhoto, drawSignature } from './pictures';

export function fileForm(content: Buffer | string) {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(content)]), 'upload');
  return form;
}

export async function send(
  url: string,
  method: string,
  body?: unknown,
  headers: Record<string, string> = {},
) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
    body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
  });
  const text = await response.text();
  const answersJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: answersJson ? JSON.parse(text) : text,
  };
}

export function bodyOrThrow({ status, body }: Awaited<ReturnType<typeof send>>) {
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Calls the API over HTTP. `renew` gives a new access token when a moved clock has expired it. */
export function clientOf(serverUrl: string, accessToken = '', renew?: () => Promise<string>) {
  const client = {
    accessToken,
    async call(method: string, path: string, body?: unknown) {
      const attempt = () =>
        send(
          serverUrl + path,
          method,
          body,
          client.accessToken ? { authorization: `Bearer ${client.accessToken}` } : {},
        );
      const answer = await attempt();
      if (!renew || answer.body?.code !== 'token_expired') return answer;
      client.accessToken = await renew();
      return attempt();
    },
    get: (path: string) => client.call('GET', path),
    post: (path: string, body?: unknown) => client.call('POST', path, body),
    put: (path: string, body?: unknown) => client.call('PUT', path, body),
    patch: (path: string, body?: unknown) => client.call('PATCH', path, body),
    delete: (path: string, body?: unknown) => client.call('DELETE', path, body),
    /** The body of a GET that must succeed. */
    read: async (path: string) => bodyOrThrow(await client.get(path)),
    /** The body of a POST that must succeed. */
    create: async (path: string, body?: unknown) => bodyOrThrow(await client.post(path, body)),
    upload: async (picture: Buffer): Promise<string> =>
      (await client.create('/media', fileForm(picture))).url,
    uploadSignature: async () => client.upload(await drawSignature()),
    uploadPhoto: async () => client.upload(await drawPhoto()),
  };
  return client;
}

export type Client = ReturnType<typeof clientOf>;
