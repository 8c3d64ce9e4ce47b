import {
  COMPANY_LOCATION,
  type RegisteredLocation,
  registeredLocations,
} from '@vialtrail/core/records/locations';
import type { ScheduleGroup } from '@vialtrail/core/records/schedules';
import { useMemo, useState } from 'react';

import type { RangeChoice } from '../../../components/reports/RangePicker';
import { useLedger } from '../../../hooks/ledger/useLedger';

interface Chosen {
  range: RangeChoice;
  schedule: ScheduleGroup;
  location: string;
  drugId?: string;
  staffId?: string;
}

export interface ReportChoices extends Chosen {
  locations: RegisteredLocation[];
  change: (changes: Partial<Chosen>) => void;
}

/** Kept from one report to the next, since an inspection asks for several records of one range. */
export function useReportChoices(): ReportChoices {
  const { company, units } = useLedger();
  const [chosen, setChosen] = useState<Chosen>({
    range: '30 days',
    schedule: 'II',
    location: COMPANY_LOCATION,
  });
  const locations = useMemo(() => registeredLocations(company, units.values()), [company, units]);
  const stillRegistered = locations.some(({ key }) => key === chosen.location);
  return {
    ...chosen,
    location: stillRegistered ? chosen.location : COMPANY_LOCATION,
    locations,
    change: (changes) => setChosen((current) => ({ ...current, ...changes })),
  };
}
