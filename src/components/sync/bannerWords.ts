import { countText } from '@vialtrail/core/words/quantities';

import { standingOf } from '../../sync/outbox/parcel';
import type { OutboxState } from '../../sync/outbox/parcelShelf';
import type { Tone } from '../../theme/theme';

export function storageTrouble({ full, unreadable }: OutboxState): string | null {
  if (full) return 'This device is out of storage. Free some so that signed work can be saved.';
  if (!unreadable) return null;
  return 'Some saved work on this device cannot be read. Update the app, and do not delete it.';
}

export function outboxSummary(
  outbox: OutboxState,
  accountId: string,
): { tone: Tone; text: string } | null {
  const trouble = storageTrouble(outbox);
  if (trouble) return { tone: 'red', text: trouble };

  const { parcels } = outbox;
  const troubled = parcels.filter((parcel) => standingOf(parcel, accountId) !== 'waiting').length;
  if (troubled > 0) {
    return {
      tone: 'red',
      text: `${countText(troubled, 'action needs', 'actions need')} attention`,
    };
  }
  if (parcels.length === 0) return null;
  return { tone: 'blue', text: `${countText(parcels.length, 'action')} waiting to be sent` };
}
