import { Children, type ReactElement, type ReactNode } from 'react';

import { Card, Text } from '../shared';

interface Props {
  heading: string;
  aside?: string;
  /** Stands in for the rows when there are none. */
  empty: string;
  children: ReactNode;
}

export function RecordSection({ heading, aside, empty, children: rows }: Props): ReactElement {
  return Children.toArray(rows).length > 0 ? (
    <Card flush heading={heading} aside={aside}>
      {rows}
    </Card>
  ) : (
    <Card heading={heading}>
      <Text tone="neutral">{empty}</Text>
    </Card>
  );
}
