import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { CustodyRoutes, ReportsRoutes, SettingsRoutes, TabRoutes } from './routes';

/** A screen under one of the tabs. */
export type Place = NavigatorScreenParams<TabRoutes>;

type Named<Routes> = Extract<NavigatorScreenParams<Routes & object>, { screen: string }>;

// The tab's home stays underneath, so that Back has somewhere to go.
const OVER_HOME = { initial: false, pop: true };

export const atItem = (itemId: string): Place => ({ screen: 'Inventory', params: { itemId } });

export function inCustody(target: Named<CustodyRoutes>): Place {
  return { screen: 'Custody', params: { ...target, ...OVER_HOME } };
}

export function inReports(target: Named<ReportsRoutes>): Place {
  return { screen: 'Reports', params: { ...target, ...OVER_HOME } };
}

export function inSettings(target: Named<SettingsRoutes>): Place {
  return { screen: 'Settings', params: { ...target, ...OVER_HOME } };
}

export function useOpenPlace(): (place: Place) => void {
  const navigation = useNavigation();
  // A screen follows a link only when its params are a new object, hence the copy.
  return useCallback(
    (place) => navigation.navigate('Tabs', structuredClone(place), { pop: true }),
    [navigation],
  );
}
