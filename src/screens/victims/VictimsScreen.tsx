import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { Page, SplitView, useIsWide } from '../../components/shared';
import { LivePill } from '../../components/stock/LivePill';
import { useLedger } from '../../hooks/ledger/useLedger';
import { useActiveVictims } from '../../hooks/victims/useActiveVictims';
import type { TabRoutes } from '../../navigation/routes';

import { TriageTotals } from './components/TriageTotals';
import { VictimDetail } from './components/VictimDetail';
import { VictimList } from './components/VictimList';

export function VictimsScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabRoutes, 'Victims'>): ReactElement {
  const open = useLedger().victims.size;
  const active = useActiveVictims().total;
  const wide = useIsWide();
  const selectedId = route.params?.victimId;
  const select = (victimId?: string): void => navigation.setParams({ victimId });

  return (
    <Page
      title="Victims"
      subtitle={`${active} active · ${open - active} transported`}
      actions={<LivePill />}
    >
      {(wide || !selectedId) && <TriageTotals />}
      <SplitView
        list={<VictimList selectedId={selectedId} onSelect={select} />}
        detail={selectedId ? <VictimDetail key={selectedId} victimId={selectedId} /> : null}
        placeholder={{
          icon: 'person-outline',
          title: 'Victim details',
          message: 'See where each one is, and the drugs they were given.',
        }}
        backLabel="All victims"
        onBack={() => select()}
      />
    </Page>
  );
}
