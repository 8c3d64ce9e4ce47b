import type { Changes } from '@vialtrail/core/custody/decision';
import type { ReactElement } from 'react';

import { PrintLabelsButton } from '../../components/labels/PrintLabelsButton';

/** Prints the labels of the parts that an action split off. */
export function NewLabelsButton({ changes }: { changes: Changes }): ReactElement | null {
  const partIds = new Set(
    changes.events
      .filter(({ type, delta }) => type === 'split' && delta > 0)
      .map(({ itemId }) => itemId),
  );
  const labelled = changes.items.filter(({ id, unsealed }) => unsealed && partIds.has(id));
  return labelled.length > 0 ? <PrintLabelsButton items={labelled} /> : null;
}
