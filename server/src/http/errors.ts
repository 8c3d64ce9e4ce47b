/** A refusal whose message is fit to show to the caller. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export function notFound(what: string): HttpError {
  return new HttpError(404, 'not_found', `This ${what} was not found`);
}

/** The first row of a query, or a 404 that names what was looked for. */
export function found<Row>(rows: Row[], what: string): Row {
  const [row] = rows;
  if (row === undefined) throw notFound(what);
  return row;
}

export function invalidField(field: string, message: string, status = 422): HttpError {
  return new HttpError(status, 'invalid', message, { [field]: message });
}

export class TooManyRequests extends HttpError {
  readonly retryAfterSeconds: number;

  constructor(code: string, reason: string, waitMs: number) {
    const minutes = Math.ceil(waitMs / 60_000);
    super(429, code, `${reason}. Try again in ${minutes > 1 ? `${minutes} minutes` : 'a minute'}.`);
    this.retryAfterSeconds = Math.ceil(waitMs / 1000);
  }
}
