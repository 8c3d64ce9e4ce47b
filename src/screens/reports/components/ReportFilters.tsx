import {
  SCHEDULE_GROUP_LABELS,
  SCHEDULE_GROUPS,
  SCHEDULES_IN,
} from '@vialtrail/core/records/schedules';
import { drugLabel, listText } from '@vialtrail/core/words/phrases';
import { naturalOrder } from '@vialtrail/core/words/search';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { sortTableByName } from '../../../components/directory/sortedBy';
import { Chip, type Choice, ChoiceSheet, Inline, Notice } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { inSettings, useOpenPlace } from '../../../navigation/places';
import type { ReportChoices } from '../hooks/useReportChoices';

interface PickerProps {
  title: string;
  /** The one with the empty value is the default. */
  options: Choice<string>[];
  value: string | undefined;
  onChange: (value: string) => void;
}

function PickerChip({ title, options, value = '', onChange }: PickerProps): ReactElement {
  const [open, setOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        role="button"
        label={label}
        icon="chevron-down"
        selected={value !== ''}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const byLabel = (a: Choice<string>, b: Choice<string>): number => naturalOrder(a.label, b.label);

export function ScheduleFilter({ schedule, setSchedule }: ReportChoices): ReactElement {
  return (
    <Inline role="radiogroup" aria-label="Schedules" style={styles.schedules}>
      {SCHEDULE_GROUPS.map((group) => (
        <Chip
          key={group}
          role="radio"
          label={SCHEDULE_GROUP_LABELS[group]}
          selected={group === schedule}
          onPress={() => setSchedule(group)}
        />
      ))}
    </Inline>
  );
}

export function DrugFilter({ drugId, schedule, change }: ReportChoices): ReactElement {
  const drugs = [...useLedger().drugs.values()]
    .filter((drug) => SCHEDULES_IN[schedule].includes(drug.schedule))
    .map((drug) => ({ value: drug.id, label: drugLabel(drug) }));
  const options = [{ value: '', label: 'All drugs' }, ...drugs.sort(byLabel)];
  return (
    <PickerChip
      title="Drug"
      options={options}
      value={drugId}
      onChange={(id) => change({ drugId: id || undefined })}
    />
  );
}

export function PersonFilter({ staffId, change }: ReportChoices): ReactElement {
  const people = sortTableByName(useLedger().staff).map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  const options = [{ value: '', label: 'Everyone' }, ...people];
  return (
    <PickerChip
      title="Person"
      options={options}
      value={staffId}
      onChange={(id) => change({ staffId: id || undefined })}
    />
  );
}

export function LocationFilter({
  location,
  locations,
  change,
}: ReportChoices): ReactElement | null {
  if (locations.length === 1) return null;
  const options = locations.map(({ key, name, deaNumber }) => ({
    value: key,
    label: name,
    detail: deaNumber ?? undefined,
  }));
  return (
    <PickerChip
      title="Registered location"
      options={options}
      value={location}
      onChange={(key) => change({ location: key })}
    />
  );
}

export function RegistrantNotice({ location, locations }: ReportChoices): ReactElement | null {
  const openPlace = useOpenPlace();
  const { address, deaNumber } = locations.find(({ key }) => key === location) ?? {};
  const missing = [...(address ? [] : ['address']), ...(deaNumber ? [] : ['DEA number'])];
  if (missing.length === 0) return null;
  return (
    <Notice
      tone="amber"
      message={`Add the ${listText(missing)} that federal records print.`}
      onPress={() => openPlace(inSettings({ screen: location ? 'Units' : 'Company' }))}
    />
  );
}

const styles = StyleSheet.create({
  schedules: { flexShrink: 1 },
});
