import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Columns } from '../../components/directory/Columns';
import { Card, LoadFailure, Page } from '../../components/shared';
import { useVerification } from '../../hooks/verification/useVerification';

import { BlindSpotsCard } from './components/BlindSpotsCard';
import { CheckpointsCard } from './components/CheckpointsCard';
import { FaultsCard } from './components/FaultsCard';
import { ResultCard } from './components/ResultCard';

export function VerificationScreen(): ReactElement {
  const { goBack } = useNavigation();
  const { data: status, error, refetch } = useVerification();
  return (
    <Page
      scroll
      title="Verification"
      subtitle="Check that no signed record was edited"
      onBack={goBack}
    >
      {!status && error ? (
        <Card>
          <LoadFailure error={error} onRetry={refetch} />
        </Card>
      ) : (
        <>
          <ResultCard />
          {status?.last?.sound === false && <FaultsCard result={status.last} />}
          <Columns>
            <CheckpointsCard />
            <BlindSpotsCard />
          </Columns>
        </>
      )}
    </Page>
  );
}
