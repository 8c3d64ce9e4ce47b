import { useCallback, useEffect } from 'react';

import type { AlertSubject } from '../../device/device';
import { useDevice } from '../../device/useDevice';
import { atItem, inCustody, inReports, type Place, useOpenPlace } from '../../navigation/places';

function placeOf({ type, id }: AlertSubject): Place {
  switch (type) {
    case 'discrepancy':
      return inCustody({ screen: 'Discrepancies', params: { discrepancyId: id } });
    case 'dose':
      return inCustody({ screen: 'Doses', params: { doseId: id } });
    case 'item':
      return atItem(id);
    case 'expiring':
      return { screen: 'Inventory', params: { expiringSoon: true } };
    case 'daily_report':
      return {
        screen: 'Reports',
        params: { screen: 'ReportsHome', pop: true, params: { report: 'daily', date: id } },
      };
    case 'loss_case':
      return inReports({ screen: 'LossCases', params: { caseId: id } });
  }
}

export function useOpenSubject(): (subject: AlertSubject) => void {
  const openPlace = useOpenPlace();
  return useCallback((subject) => openPlace(placeOf(subject)), [openPlace]);
}

/** Opens the subject of a system alert that is tapped. */
export function useAlertTaps(): void {
  const { alerts } = useDevice();
  const openSubject = useOpenSubject();
  useEffect(() => alerts.onTap(openSubject), [alerts, openSubject]);
}
