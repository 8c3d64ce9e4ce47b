import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, Card, Row, type RowProps } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { inSettings, useOpenPlace } from '../../../navigation/places';
import { useHasReceivedStock } from '../hooks/useHasReceivedStock';

/** Leads a new company up to its first receipt, and to a second person who can witness. */
export function FirstRunCard(): ReactElement | null {
  const { units, staff, vendors, drugs } = useLedger();
  const { navigate } = useNavigation();
  const open = useOpenPlace();
  const hasReceived = useHasReceivedStock();
  const hasWitness = staff.size > 1;
  if (hasWitness && hasReceived !== false) return null;

  const listed = (
    screen: 'Units' | 'Staff' | 'Vendors' | 'Drugs',
    done: boolean,
  ): { done: boolean; onPress: () => void } => ({
    done,
    onPress: () => open(inSettings({ screen, params: { add: !done } })),
  });
  const steps: (RowProps & { done: boolean })[] = [
    {
      icon: 'business',
      title: 'Add your units',
      subtitle: 'Where stock is kept',
      ...listed('Units', units.size > 0),
    },
    {
      icon: 'people',
      title: 'Add your staff',
      subtitle: 'Each gets a badge to sign with',
      ...listed('Staff', hasWitness),
    },
    {
      icon: 'storefront',
      title: 'Add your vendors',
      subtitle: 'Who you order from',
      ...listed('Vendors', vendors.size > 0),
    },
    {
      icon: 'flask',
      title: 'Add your drugs',
      subtitle: 'Name, strength and schedule',
      ...listed('Drugs', drugs.size > 0),
    },
    {
      icon: 'download',
      title: 'Receive your first stock',
      subtitle: 'A delivery, or what you already hold',
      done: hasReceived === true,
      onPress: () => navigate('Receive'),
    },
  ];

  return (
    <Card
      flush
      heading="Get started"
      aside={`${steps.filter((step) => step.done).length} of ${steps.length} done`}
    >
      {steps.map(({ done, ...step }) =>
        done ? (
          <Row
            key={step.title}
            {...step}
            icon="checkmark"
            tone="green"
            pill={{ label: 'Done', tone: 'green' }}
          />
        ) : (
          <Row key={step.title} {...step} chevron />
        ),
      )}
      <Button
        variant="quiet"
        label="Review company settings"
        onPress={() => open(inSettings({ screen: 'Company' }))}
      />
    </Card>
  );
}
