import { drugLabel } from '@vialtrail/core/words/phrases';
import { type ReactElement, useMemo } from 'react';

import { sortedBy, sortTableByName } from '../../../components/directory/sortedBy';
import {
  Button,
  type Choice,
  ChoiceChips,
  FieldRow,
  Select,
  Sheet,
} from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { EXPIRY_CHOICES, isEnded, STATE_CHOICES, type StockFilters } from '../stockFilters';

function orAny<Value>(label: string, choices: Choice<Value>[]): Choice<Value | undefined>[] {
  return [{ value: undefined, label }, ...choices];
}

function listNames(table: ReadonlyMap<string, { id: string; name: string }>): Choice<string>[] {
  return sortTableByName(table).map(({ id, name }) => ({ value: id, label: name }));
}

interface Props {
  filters: StockFilters;
  onChange: (filters: StockFilters) => void;
  onClose: () => void;
}

export function StockFilterSheet({ filters, onChange, onClose }: Props): ReactElement {
  const { units, drugs, staff } = useLedger();
  const options = useMemo(
    () => ({
      units: orAny('All units', listNames(units)),
      drugs: orAny(
        'All drugs',
        sortedBy(drugs.values(), drugLabel).map((drug) => ({
          value: drug.id,
          label: drugLabel(drug),
        })),
      ),
      staff: orAny('Anyone', listNames(staff)),
    }),
    [units, drugs, staff],
  );
  const change = (part: StockFilters): void => onChange({ ...filters, ...part });

  return (
    <Sheet
      title="Filter inventory"
      onClose={onClose}
      footer={
        <>
          <Button variant="secondary" label="Clear all" onPress={() => onChange({})} />
          <Button label="Show items" onPress={onClose} />
        </>
      }
    >
      <Select
        label="Drug"
        options={options.drugs}
        value={filters.drugId}
        onChange={(drugId) => change({ drugId })}
      />
      <FieldRow>
        <Select
          label="Unit"
          options={options.units}
          value={filters.unitId}
          onChange={(unitId) => change({ unitId })}
        />
        <Select
          label="Held by"
          options={options.staff}
          value={filters.custodianId}
          onChange={(custodianId) => change({ custodianId })}
        />
      </FieldRow>
      <ChoiceChips
        label="State"
        options={orAny('All on hand', STATE_CHOICES)}
        value={filters.state}
        onChange={(state) => change({ state, expiry: isEnded(state) ? undefined : filters.expiry })}
      />
      <ChoiceChips
        label="Expiry"
        options={orAny('Any date', EXPIRY_CHOICES)}
        value={filters.expiry}
        disabled={isEnded(filters.state)}
        onChange={(expiry) => change({ expiry })}
      />
    </Sheet>
  );
}
