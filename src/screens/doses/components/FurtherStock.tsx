import type { Item } from '@vialtrail/core/contract/stock';
import { isRecalled } from '@vialtrail/core/stock/recalls';
import { dateText } from '@vialtrail/core/words/dates';
import { dotted } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';

import { FieldRow, Select } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import type { DoseDraft } from '../hooks/useDoseDraft';

/** Asks where the rest came from, one item at a time, when a dose is more than `item` holds. */
export function FurtherStock({
  draft,
  item,
}: {
  draft: DoseDraft;
  item: Item;
}): ReactElement | null {
  const { kits, drugs } = useLedger();
  const { measure, nearby, draws, lacking } = draft;
  const usedIds = draws.map((draw) => draw.item.id).filter((id) => id !== item.id);
  const slots = lacking > 0 && usedIds.length < nearby.length ? [...usedIds, null] : usedIds;
  if (slots.length === 0) return null;

  return (
    <FieldRow>
      {slots.map((chosenId, place) => {
        const before = usedIds.slice(0, place);
        return (
          <Select
            key={place}
            label={place === 0 ? 'Also taken from' : 'And from'}
            options={nearby
              .filter(({ id }) => !before.includes(id))
              .map(({ id, drugId, bagSeal, kitId, lotNo, expiry }) => ({
                value: id,
                label: bagSeal,
                detail: dotted(
                  isRecalled({ drugId, lotNo }, drugs) && 'Recalled',
                  kits.get(kitId ?? '')?.name,
                  `lot ${lotNo}`,
                  `expires ${dateText(expiry)}`,
                ),
              }))}
            value={chosenId}
            error={chosenId ? undefined : measure.errors.furtherIds}
            onChange={(id) => measure.change({ furtherIds: [...before, id] })}
          />
        );
      })}
    </FieldRow>
  );
}
