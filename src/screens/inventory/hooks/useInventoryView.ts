import { type RouteProp, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import type { TabRoutes } from '../../../navigation/routes';
import type { StockFilters } from '../stockFilters';

export interface InventoryView {
  search: string;
  filters: StockFilters;
  itemId?: string;
  /** The item that the latest link opened. The list scrolls to it once. */
  linkedItemId?: string;
}

export const WHOLE_INVENTORY: InventoryView = { search: '', filters: {}, itemId: undefined };

function viewOf({
  itemId,
  state,
  drugId,
  expiringSoon,
}: TabRoutes['Inventory'] = {}): InventoryView {
  return {
    search: '',
    itemId,
    linkedItemId: itemId,
    filters: { state, drugId, expiry: expiringSoon ? 'soon' : undefined },
  };
}

/** What is searched, filtered and selected. A link from another screen replaces all three. */
export function useInventoryView(): [InventoryView, (change: Partial<InventoryView>) => void] {
  const { params } = useRoute<RouteProp<TabRoutes, 'Inventory'>>();
  const [view, setView] = useState(() => viewOf(params));
  const [followed, setFollowed] = useState(params);
  if (params !== followed) {
    setFollowed(params);
    setView(viewOf(params));
  }
  return [view, (change) => setView((current) => ({ ...current, ...change }))];
}
