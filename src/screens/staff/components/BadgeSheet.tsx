import type { Staff } from '@vialtrail/core/contract/staff';
import type { ReactElement } from 'react';

import {
  askToConfirm,
  Button,
  LoadFailure,
  Notice,
  Sheet,
  Skeleton,
} from '../../../components/shared';
import { useBadge, useBadgeReplacement } from '../../../hooks/staff/useBadge';

import { BadgeCard, Credential } from './BadgeCard';
import { PrintButton } from './PrintButton';

export function BadgeSheet({
  person,
  onClose,
}: {
  person: Staff;
  onClose: () => void;
}): ReactElement {
  const { data: badge, error, refetch } = useBadge(person.id);
  const replacement = useBadgeReplacement(person.id);
  const holder = badge && { ...person, ...badge };

  const replace = async (): Promise<void> => {
    const confirmed = await askToConfirm({
      title: 'Replace this badge?',
      message:
        'The old badge stops working immediately. Do this when it is lost or has been copied.',
      confirmLabel: 'Replace',
      danger: true,
    });
    if (confirmed) replacement.mutate();
  };

  return (
    <Sheet
      title="Badge"
      subtitle={person.name}
      onClose={onClose}
      error={replacement.error?.message}
      footer={
        holder && (
          <>
            <Button
              variant="secondary"
              label="Replace badge"
              busy={replacement.isPending}
              onPress={replace}
            />
            <PrintButton label="Print" people={[holder]} />
          </>
        )
      }
    >
      {replacement.isSuccess && (
        <Notice tone="green" message="This is the new badge. The old one no longer works." />
      )}
      {holder && (
        <BadgeCard person={holder}>
          <Credential label="User ID" value={person.userId} />
        </BadgeCard>
      )}
      {!holder && (error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton rows={4} />)}
    </Sheet>
  );
}
