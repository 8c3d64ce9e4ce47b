import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { Columns } from '../../components/directory/Columns';
import { Card, Page, Row, Stack } from '../../components/shared';
import { useOpenDiscrepancies } from '../../hooks/discrepancies/useDiscrepancies';
import type { CustodyRoutes } from '../../navigation/routes';
import { DiscrepancyRow } from '../discrepancies/components/DiscrepancyRow';

import { ActionTiles } from './components/ActionTiles';
import { TransitCard } from './components/TransitCard';
import { useCustodyLinks } from './useCustodyLinks';

const NEWEST_DISCREPANCIES = 3;

export function CustodyHomeScreen({
  navigation,
}: NativeStackScreenProps<CustodyRoutes, 'CustodyHome'>): ReactElement {
  const { mainAction, otherActions, places } = useCustodyLinks();
  const open = useOpenDiscrepancies();
  const review = (discrepancyId?: string): void =>
    navigation.navigate('Discrepancies', { discrepancyId });

  return (
    <Page scroll title="Custody" subtitle="Every move of stock is signed for">
      <ActionTiles mainAction={mainAction} otherActions={otherActions} />
      <Columns>
        <Stack>
          <Card flush heading="Discrepancies" aside={`${open.length || 'None'} open`}>
            {open.slice(0, NEWEST_DISCREPANCIES).map((row) => (
              <DiscrepancyRow key={row.id} discrepancy={row} onPress={() => review(row.id)} />
            ))}
            <Row title="All discrepancies" subtitle="Open and resolved" chevron onPress={review} />
          </Card>
          <TransitCard />
        </Stack>
        <Card flush heading="Manage stock">
          {places.map(({ needs, ...place }) => (
            <Row key={place.title} {...place} chevron />
          ))}
        </Card>
      </Columns>
    </Page>
  );
}
