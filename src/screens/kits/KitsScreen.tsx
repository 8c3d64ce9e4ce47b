import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Kit } from '@vialtrail/core/contract/stock';
import { kitStatus } from '@vialtrail/core/stock/kitStatus';
import { capitalised, dotted, midSentence } from '@vialtrail/core/words/phrases';
import { countText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useCallback } from 'react';

import { DirectoryPage, type DirectoryRow } from '../../components/directory/DirectoryPage';
import { kitPill } from '../../components/stock/pills';
import { useLedger } from '../../hooks/ledger/useLedger';
import { useNow, useToday } from '../../hooks/useNow';
import type { CustodyRoutes } from '../../navigation/routes';

import { KitDetail } from './components/KitDetail';
import { KitSheet } from './components/KitSheet';

export function KitsScreen({
  navigation,
  route,
}: NativeStackScreenProps<CustodyRoutes, 'Kits'>): ReactElement {
  const ledger = useLedger();
  const now = useNow();
  const today = useToday();
  const { words } = ledger.company.policy;
  const [one, many] = [midSentence(words.kit), midSentence(words.kits)];

  const rowOf = useCallback(
    (kit: Kit): DirectoryRow => ({
      title: kit.name,
      subtitle:
        kit.itemIds.length > 0
          ? dotted(
              ledger.staff.get(kit.custodianId ?? '')?.name,
              ledger.units.get(kit.unitId)?.name,
            )
          : 'Ready to be packed',
      keywords: kit.seal ?? undefined,
      pill: kitPill(kitStatus(kit, ledger, now, today), ledger),
      inactive: !kit.active,
    }),
    [ledger, now, today],
  );

  return (
    <DirectoryPage
      title={capitalised(many)}
      subtitle={countText(ledger.kits.size, one, many)}
      addLabel={`Add ${one}`}
      searchHint="Name, holder or seal"
      empty={{
        icon: 'briefcase-outline',
        title: `No ${many} yet`,
        message: `Each ${one} holds several drugs under one seal, and changes hands as one.`,
        addLabel: `Add your first ${one}`,
      }}
      records={ledger.kits}
      rowOf={rowOf}
      selectedId={route.params?.kitId}
      onSelect={(kitId) => navigation.setParams({ kitId })}
      renderSheet={(kit, events) => <KitSheet kit={kit} {...events} />}
      renderDetail={(kit, onEdit) => <KitDetail kit={kit} onEdit={onEdit} />}
    />
  );
}
