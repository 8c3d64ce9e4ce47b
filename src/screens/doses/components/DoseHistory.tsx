import type { ReactElement } from 'react';

import { Notice, Skeleton } from '../../../components/shared';
import { Timeline } from '../../../components/stock/Timeline';
import { useDoseEvents } from '../../../hooks/doses/useDoses';

/** The original record, under whatever was wasted, repeated or amended since. */
export function DoseHistory({ doseId }: { doseId: string }): ReactElement {
  const { rows, isLoading, error, refetch } = useDoseEvents(doseId);
  const hasOriginal = rows.some(({ id }) => id === doseId);
  return (
    <>
      <Timeline events={rows} />
      {isLoading && !hasOriginal && <Skeleton rows={2} />}
      {error && !hasOriginal && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          title={error.message}
          message="The original record shows once the server can be reached."
          onPress={refetch}
        />
      )}
    </>
  );
}
