import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Card, LoadFailure, Page, Skeleton } from '../shared';

interface Props {
  error: { message: string } | null;
  onRetry: () => void;
}

export function AwaitedRecord({ error, onRetry }: Props): ReactElement {
  return (
    <Card scroll>{error ? <LoadFailure error={error} onRetry={onRetry} /> : <Skeleton />}</Card>
  );
}

interface GateProps<Subject> extends Props {
  title: string;
  record: Subject | undefined;
  children: (record: Subject) => ReactElement;
}

/** Holds a flow back until its record is known, then keeps it open whatever saving does to that. */
export function RecordGate<Subject>({
  title,
  record,
  children,
  ...awaited
}: GateProps<Subject>): ReactElement {
  const navigation = useNavigation();
  const [asOpened, setAsOpened] = useState(record);
  if (record && !asOpened) setAsOpened(record);
  const known = record ?? asOpened;

  return known ? (
    children(known)
  ) : (
    <Page title={title} onClose={() => navigation.goBack()}>
      <AwaitedRecord {...awaited} />
    </Page>
  );
}
