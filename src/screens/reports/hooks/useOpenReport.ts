import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';

import { useIsWide } from '../../../components/shared';
import type { ReportsRoutes } from '../../../navigation/routes';
import {
  ACTIVITY_REPORTS,
  FEDERAL_RECORDS,
  INVENTORIES,
  type ReportListing,
  USAGE,
} from '../catalogue';

export interface OpenReport {
  listing: ReportListing | undefined;
  /** Which one of the stored daily reports or inventories is open, as its request names it. */
  stored: { date: string } | { inventoryId: string } | undefined;
  open: (listing?: ReportListing, stored?: { date?: string; inventoryId?: string }) => void;
}

export function useOpenReport(): OpenReport {
  const navigation = useNavigation<NativeStackNavigationProp<ReportsRoutes, 'ReportsHome'>>();
  const { report, date } = useRoute<RouteProp<ReportsRoutes, 'ReportsHome'>>().params ?? {};
  const [inventoryId, setInventoryId] = useState<string>();
  const wide = useIsWide();
  const chosen = [...ACTIVITY_REPORTS, ...FEDERAL_RECORDS].find(({ key }) => key === report);
  const inventory = chosen === INVENTORIES && inventoryId ? { inventoryId } : undefined;
  const isDefault = wide && !chosen;
  // Stores the default, so that it stays open when a rotation makes the window narrow.
  useEffect(() => {
    if (isDefault) navigation.setParams({ report: USAGE.key });
  }, [isDefault, navigation]);

  return {
    listing: isDefault ? USAGE : chosen,
    stored: date ? { date } : inventory,
    open(listing, stored) {
      setInventoryId(stored?.inventoryId);
      navigation.setParams({ report: listing?.key, date: stored?.date });
    },
  };
}
