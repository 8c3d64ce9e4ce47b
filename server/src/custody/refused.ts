import type { Refusal } from '@vialtrail/core/custody/refusals';

import { HttpError } from '../http/errors';

export function refused({ status, code, message }: Refusal): HttpError {
  return new HttpError(status, code, message);
}
