import type { Checkpoint } from '@vialtrail/core/contract/verification';
import { dateTimeText } from '@vialtrail/core/words/dates';
import { dotted } from '@vialtrail/core/words/phrases';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  EmptyState,
  type EmptyStateProps,
  ListCard,
  LoadFailure,
  Row,
  Sheet,
  Skeleton,
  Text,
} from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useCheckpoints } from '../../../hooks/verification/useVerification';
import { space } from '../../../theme/theme';

const TITLE = 'Daily checkpoints';
const LATEST = 3;
const NONE: EmptyStateProps = {
  icon: 'key-outline',
  title: 'No checkpoint yet',
  message: 'The first one comes with the first daily report.',
};

export function CheckpointsCard(): ReactElement {
  const { timeZone } = useLedger().company;
  const { rows, isLoading, isLoadingMore, error, refetch, loadMore } = useCheckpoints();
  const [showsAll, setShowsAll] = useState(false);
  const rowOf = ({ number, at, code }: Checkpoint): ReactElement => (
    <Row
      key={number}
      icon="key"
      title={code}
      subtitle={dotted(`No. ${number}`, dateTimeText(at, timeZone))}
    />
  );

  return (
    <Card flush heading={TITLE} style={styles.card}>
      <Text variant="caption" style={styles.advice}>
        Keep a code on paper, away from the server. If it is still listed here and verification
        passes, nothing recorded before it has changed.
      </Text>
      {rows.slice(0, LATEST).map(rowOf)}
      {isLoading && <Skeleton rows={LATEST} />}
      {error && <LoadFailure error={error} onRetry={refetch} />}
      {rows.length === 0 && !isLoading && !error && <EmptyState {...NONE} />}
      {rows.length > LATEST && (
        <Button variant="quiet" label="Show all checkpoints" onPress={() => setShowsAll(true)} />
      )}
      {showsAll && (
        <Sheet fill title={TITLE} onClose={() => setShowsAll(false)}>
          <ListCard
            rows={rows}
            keyOf={({ code }) => code}
            renderRow={rowOf}
            loadingMore={isLoadingMore}
            error={error}
            onRetry={refetch}
            onEndReached={loadMore}
            empty={NONE}
          />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  advice: { paddingBottom: space.xs, paddingHorizontal: space.inset, paddingTop: space.gap },
});
