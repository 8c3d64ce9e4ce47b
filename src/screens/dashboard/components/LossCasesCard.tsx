import type { ReactElement } from 'react';

import { LossCaseRow } from '../../../components/lossCases/LossCaseRow';
import { Button, Card, Notice } from '../../../components/shared';
import { useLossCases } from '../../../hooks/lossCases/useLossCases';
import { inReports, useOpenPlace } from '../../../navigation/places';

const MOST_ROWS = 2;

export function LossCasesCard(): ReactElement | null {
  const { rows, hasMore, error, refetch } = useLossCases('open');
  const openPlace = useOpenPlace();
  const open = (caseId?: string): void =>
    openPlace(inReports({ screen: 'LossCases', params: { caseId } }));

  // Offline, the sync banner already says why something may be missing.
  if (error && !error.unreachable)
    return (
      <Notice tone="amber" message="Loss cases didn’t load. Tap to try again." onPress={refetch} />
    );
  if (rows.length === 0) return null;
  return (
    <Card flush heading="Loss cases" aside={`${rows.length}${hasMore ? '+' : ''} open`}>
      {rows.slice(0, MOST_ROWS).map((row) => (
        <LossCaseRow key={row.id} lossCase={row} onPress={() => open(row.id)} />
      ))}
      {rows.length > MOST_ROWS && (
        <Button variant="quiet" label="Show all loss cases" onPress={open} />
      )}
    </Card>
  );
}
