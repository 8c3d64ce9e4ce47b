import type { Device } from '../device';

import { alerts } from './alerts';
import { DateTimeInput } from './DateTimeInput';
import { documents } from './documents';
import { files } from './files';
import { secrets } from './secrets';
import { SignaturePad } from './SignaturePad';
import { clearTraces } from './traces';

export const nativeDevice: Device = {
  secrets,
  files,
  documents,
  alerts,
  clearTraces,
  SignaturePad,
  DateTimeInput,
};
