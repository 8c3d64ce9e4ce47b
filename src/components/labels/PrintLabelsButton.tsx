import type { Item } from '@vialtrail/core/contract/stock';
import type { ReactElement } from 'react';

import { Button } from '../shared';

import { usePrintLabels } from './usePrintLabels';

export function PrintLabelsButton({ items }: { items: Item[] }): ReactElement {
  const print = usePrintLabels();
  return (
    <Button
      variant="secondary"
      icon="print-outline"
      label={items.length === 1 ? 'Print label' : 'Print labels'}
      onPress={() => print(items)}
    />
  );
}
