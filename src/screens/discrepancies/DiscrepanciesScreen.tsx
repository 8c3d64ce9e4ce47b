import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { Page, SplitView } from '../../components/shared';
import { useOpenDiscrepancies } from '../../hooks/discrepancies/useDiscrepancies';
import type { CustodyRoutes } from '../../navigation/routes';

import { DiscrepancyList } from './components/DiscrepancyList';
import { DiscrepancyPane } from './components/DiscrepancyPane';

export function DiscrepanciesScreen({
  navigation,
  route,
}: NativeStackScreenProps<CustodyRoutes, 'Discrepancies'>): ReactElement {
  const open = useOpenDiscrepancies().length;
  const selectedId = route.params?.discrepancyId;
  const select = (discrepancyId?: string): void => navigation.setParams({ discrepancyId });

  return (
    <Page title="Discrepancies" subtitle={`${open || 'None'} open`} onBack={navigation.goBack}>
      <SplitView
        list={<DiscrepancyList selectedId={selectedId} onSelect={select} />}
        detail={selectedId ? <DiscrepancyPane key={selectedId} discrepancyId={selectedId} /> : null}
        placeholder={{
          icon: 'alert-circle-outline',
          title: 'Discrepancy details',
          message: 'See what was counted, the evidence, and who handled the stock.',
        }}
        backLabel="All discrepancies"
        onBack={() => select()}
      />
    </Page>
  );
}
