import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import type { AlertSubject } from '../../device/device';
import { useDevice } from '../../device/useDevice';
import type { TabRoutes } from '../../navigation/routes';

function tabOf({ type, id }: AlertSubject): NavigatorScreenParams<TabRoutes> {
  // `initial: false` puts the tab's first screen underneath, for Back.
  const initial = false;
  switch (type) {
    case 'discrepancy':
      return {
        screen: 'Custody',
        params: { screen: 'Discrepancies', initial, params: { discrepancyId: id } },
      };
    case 'dose':
      return { screen: 'Custody', params: { screen: 'Doses', initial, params: { doseId: id } } };
    case 'item':
      return { screen: 'Inventory', params: { itemId: id } };
    case 'expiring':
      return { screen: 'Inventory', params: { expiringSoon: true } };
    case 'daily_report':
      return {
        screen: 'Reports',
        params: { screen: 'ReportsHome', pop: true, params: { report: 'daily', date: id } },
      };
    case 'loss_case':
      return {
        screen: 'Reports',
        params: { screen: 'LossCases', initial, params: { caseId: id } },
      };
  }
}

export function useOpenSubject(): (subject: AlertSubject) => void {
  const navigation = useNavigation();
  return useCallback(
    (subject) => navigation.navigate('Tabs', tabOf(subject), { pop: true }),
    [navigation],
  );
}

/** Opens the subject of a system alert that is tapped. */
export function useAlertTaps(): void {
  const { alerts } = useDevice();
  const openSubject = useOpenSubject();
  useEffect(() => alerts.onTap(openSubject), [alerts, openSubject]);
}
