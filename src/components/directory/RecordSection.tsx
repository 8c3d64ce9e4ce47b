import type { ReactElement } from 'react';

import { Card, Text } from '../shared';

interface Props {
  heading: string;
  aside?: string;
  /** Stands in for the rows when there are none. */
  empty: string;
  children: ReactElement[];
}

export function RecordSection({ heading, aside, empty, children: rows }: Props): ReactElement {
  return rows.length > 0 ? (
    <Card flush heading={heading} aside={aside}>
      {rows}
    </Card>
  ) : (
    <Card heading={heading}>
      <Text tone="neutral">{empty}</Text>
    </Card>
  );
}
