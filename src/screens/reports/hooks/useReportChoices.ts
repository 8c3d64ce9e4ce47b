import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import {
  COMPANY_LOCATION,
  type RegisteredLocation,
  registeredLocations,
} from '@vialtrail/core/records/locations';
import { type ScheduleGroup, SCHEDULES_IN } from '@vialtrail/core/records/schedules';
import { useMemo, useState } from 'react';

import type { RangeChoice } from '../../../components/reports/RangePicker';
import { useLedger } from '../../../hooks/ledger/useLedger';
import type { ReportsRoutes } from '../../../navigation/routes';

interface Chosen {
  range: RangeChoice;
  location: string;
  drugId?: string;
  staffId?: string;
}

export interface ReportChoices extends Chosen {
  /** A route parameter, so that a link from another screen can set it. */
  schedule: ScheduleGroup;
  setSchedule: (schedule: ScheduleGroup) => void;
  locations: RegisteredLocation[];
  change: (changes: Partial<Chosen>) => void;
}

/** Kept from one report to the next, since an inspection asks for several records of one range. */
export function useReportChoices(): ReportChoices {
  const navigation = useNavigation<NativeStackNavigationProp<ReportsRoutes, 'ReportsHome'>>();
  const { schedule = 'II' } = useRoute<RouteProp<ReportsRoutes, 'ReportsHome'>>().params ?? {};
  const { company, drugs, units } = useLedger();
  const [chosen, setChosen] = useState<Chosen>({
    range: '30 days',
    location: COMPANY_LOCATION,
  });
  const locations = useMemo(() => registeredLocations(company, units.values()), [company, units]);
  const stillRegistered = locations.some(({ key }) => key === chosen.location);
  const drug = drugs.get(chosen.drugId ?? '');
  return {
    ...chosen,
    schedule,
    setSchedule: (nextSchedule) => navigation.setParams({ schedule: nextSchedule }),
    drugId: drug && SCHEDULES_IN[schedule].includes(drug.schedule) ? drug.id : undefined,
    location: stillRegistered ? chosen.location : COMPANY_LOCATION,
    locations,
    change: (changes) => setChosen((current) => ({ ...current, ...changes })),
  };
}
