import type { Par } from '@vialtrail/core/contract/directory';
import { drugLabel } from '@vialtrail/core/words/phrases';
import { formNoun } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';

import { useLedger } from '../../hooks/ledger/useLedger';
import { Button, ChoiceSheet, Field, FieldRow, Stack } from '../shared';

import { CountLine } from './CountLine';
import { sortedBy } from './sortedBy';

/** A line whose quantity is not filled in yet holds 0. */
export function parProblem(par: Par): string | false {
  return par.some(({ qty }) => qty === 0) && 'Give each drug a quantity, or remove it';
}

interface Props {
  value: Par;
  onChange: (par: Par) => void;
  error?: string;
}

/** The par levels of a unit or a kit. */
export function ParEditor({ value: par, onChange, error }: Props): ReactElement {
  const { drugs } = useLedger();
  const [choosing, setChoosing] = useState(false);
  const unlisted = [...drugs.values()].filter(({ id }) => !par.some((line) => line.drugId === id));

  return (
    <Field optional label="Par levels" hint="How much of each drug belongs here." error={error}>
      <Stack>
        {par.length > 0 && (
          <FieldRow>
            {par.map((line) => {
              const drug = drugs.get(line.drugId);
              return (
                drug && (
                  <CountLine
                    key={drug.id}
                    autoFocus={line.qty === 0}
                    label={drugLabel(drug)}
                    suffix={formNoun(drug.form, line.qty)}
                    malformedValue={null}
                    value={line.qty || null}
                    onChange={(qty) =>
                      onChange(
                        par.map((each) => (each === line ? { ...line, qty: qty ?? 0 } : each)),
                      )
                    }
                    onRemove={() => onChange(par.filter((each) => each !== line))}
                  />
                )
              );
            })}
          </FieldRow>
        )}
        <Button
          variant="secondary"
          icon="add"
          label="Add a par level"
          onPress={() => setChoosing(true)}
        />
      </Stack>
      {choosing && (
        <ChoiceSheet
          title="Which drug?"
          options={sortedBy(unlisted, drugLabel).map((drug) => ({
            value: drug.id,
            label: drugLabel(drug),
          }))}
          emptyMessage="Add more drugs under Settings, Drugs."
          onChange={(drugId) => onChange([...par, { drugId, qty: 0 }])}
          onClose={() => setChoosing(false)}
        />
      )}
    </Field>
  );
}
