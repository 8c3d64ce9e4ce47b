import type { ErrorBody } from '@vialtrail/core/contract/common';
import { isAxiosError } from 'axios';

// A proxy answers with these while the server behind it is down.
const GATEWAY_STATUSES = [502, 503, 504];

export class ApiError extends Error {
  /** 0 when no answer came. */
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
  }

  get unreachable(): boolean {
    return this.status === 0 || GATEWAY_STATUSES.includes(this.status);
  }
}

export function noConnection(): ApiError {
  return new ApiError(0, { code: 'unreachable', message: 'No connection to the server' });
}

/** Only a body in our own shape is the server's word: a Wi-Fi portal's 404 refuses nothing. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const response = isAxiosError<Partial<ErrorBody> | null>(error) ? error.response : undefined;
  const { code, message, fields } = response?.data ?? {};
  if (!response || !code || !message) return noConnection();
  // A 400's message starts with a field path, such as "entries.0.qty"; `fields` has it without.
  const [fieldMessage] = response.status === 400 ? Object.values(fields ?? {}) : [];
  return new ApiError(response.status, { code, message: fieldMessage ?? message, fields });
}
