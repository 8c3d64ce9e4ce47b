import type { Device } from '../../src/device/device';

import { alerts } from './alerts';
import { DateTimeInput } from './DateTimeInput';
import { documents } from './documents';
import { files } from './files';
import { secrets } from './secrets';
import { SignaturePad } from './SignaturePad';

export const browserDevice: Device = {
  secrets,
  files,
  documents,
  alerts,
  // A browser caches pictures under the token that fetched them, and its downloads are the user's.
  clearTraces: () => Promise.resolve(),
  SignaturePad,
  DateTimeInput,
};
