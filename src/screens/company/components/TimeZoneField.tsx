import { type ReactElement, useMemo } from 'react';

import { type Choice, Select } from '../../../components/shared';
import { useTimeZones } from '../../../hooks/company/useCompany';

const US_ZONES: Record<string, string> = {
  'America/New_York': 'Eastern Time',
  'America/Chicago': 'Central Time',
  'America/Denver': 'Mountain Time',
  'America/Phoenix': 'Arizona Time',
  'America/Los_Angeles': 'Pacific Time',
  'America/Anchorage': 'Alaska Time',
  'Pacific/Honolulu': 'Hawaii Time',
};

function choiceOf(zone: string): Choice<string> {
  const [city = zone, ...regions] = zone.replace(/_/g, ' ').split('/').reverse();
  const name = US_ZONES[zone];
  return { value: zone, label: name ?? city, detail: name ? city : regions.join(', ') };
}

interface Props {
  value: string;
  onChange: (zone: string) => void;
  error?: string;
}

export function TimeZoneField(props: Props): ReactElement {
  const { data: zones } = useTimeZones();
  const options = useMemo(
    () => [...new Set([...Object.keys(US_ZONES), props.value, ...(zones ?? [])])].map(choiceOf),
    [zones, props.value],
  );
  return <Select label="Headquarters time zone" options={options} {...props} />;
}
