import type { Triage } from '@vialtrail/core/vocabulary';

import type { Tone } from '../../theme/theme';

export const TRIAGE_TONES: Record<Triage, Tone> = {
  red: 'red',
  yellow: 'amber',
  green: 'green',
  black: 'dark',
};
