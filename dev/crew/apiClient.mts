import type { SignedIn } from '@vialtrail/core/contract/auth';
import type { ErrorBody, Page } from '@vialtrail/core/contract/common';
import { LIMITS } from '@vialtrail/core/limits';

class ApiFailure extends Error {
  constructor(readonly body: ErrorBody) {
    super(body.message);
  }
}

export async function request<Answer>(
  url: string,
  method: string,
  body?: unknown,
  token = '',
): Promise<Answer> {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    headers: {
      authorization: `Bearer ${token}`,
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
  });
  const answer: unknown = await response.json();
  if (!response.ok) throw new ApiFailure(answer as ErrorBody);
  return answer as Answer;
}

/** One account's use of the public API. */
export class ApiClient {
  private refreshing?: Promise<SignedIn>;

  constructor(
    readonly serverUrl: string,
    public signedIn: SignedIn,
  ) {}

  async call<Answer>(method: string, path: string, body?: unknown): Promise<Answer> {
    const { accessToken, refreshToken } = this.signedIn;
    try {
      return await request(this.serverUrl + path, method, body, accessToken);
    } catch (error) {
      if (!(error instanceof ApiFailure) || error.body.code !== 'token_expired') throw error;
      if (this.signedIn.accessToken === accessToken) {
        this.refreshing ??= request<SignedIn>(`${this.serverUrl}/auth/refresh`, 'POST', {
          refreshToken,
        });
        this.signedIn = await this.refreshing.finally(() => (this.refreshing = undefined));
      }
      return request(this.serverUrl + path, method, body, this.signedIn.accessToken);
    }
  }

  post<Answer>(path: string, body: unknown): Promise<Answer> {
    return this.call('POST', path, body);
  }

  async firstPage<Row>(path: string, filters: Record<string, string> = {}): Promise<Row[]> {
    const query = new URLSearchParams({ ...filters, limit: String(LIMITS.pageRows) });
    return (await this.call<Page<Row>>('GET', `${path}?${query}`)).rows;
  }

  async upload(picture: Promise<Buffer>): Promise<string> {
    const form = new FormData();
    form.append('file', new Blob([new Uint8Array(await picture)]));
    return (await this.post<{ url: string }>('/media', form)).url;
  }
}
