import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LoadFailure, Skeleton } from '../../../components/shared';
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
        <View>
          <LoadFailure error={error} onRetry={refetch} />
        </View>
      )}
    </>
  );
}
