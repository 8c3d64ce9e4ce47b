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
  SignaturePad,
  DateTimeInput,
};
