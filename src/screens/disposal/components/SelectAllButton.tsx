import type { ReactElement } from 'react';

import { Button } from '../../../components/shared';
import type { Ticks } from '../hooks/useTicks';

interface Props {
  ticks: Ticks;
  variant: 'secondary' | 'quiet';
}

export function SelectAllButton({ ticks, variant }: Props): ReactElement {
  const isSelectionEmpty = ticks.ids.length === 0;
  return (
    <Button
      variant={variant}
      label={isSelectionEmpty ? 'Select all' : 'Select none'}
      onPress={() => ticks.tickAll(isSelectionEmpty)}
    />
  );
}
