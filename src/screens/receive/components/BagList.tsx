import { LIMITS } from '@vialtrail/core/limits';
import type { DrugForm } from '@vialtrail/core/vocabulary';
import { formNoun, numberText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { FieldRow, IconButton, NumberField } from '../../../components/shared';
import type { Bag } from '../receiptFields';

export function quantityProblem({ qty }: Bag): string | undefined {
  if (!qty) return 'Enter how many are in it';
  return qty > LIMITS.quantity ? `Enter at most ${numberText(LIMITS.quantity)}` : undefined;
}

interface Props {
  value: Bag[];
  onChange: (bags: Bag[]) => void;
  /** Any error turns on each bag's own. */
  error?: string;
  drugForm: DrugForm;
}

export function BagList({ value: bags, onChange, error, drugForm }: Props): ReactElement {
  return (
    <FieldRow>
      {bags.map((bag, index) => {
        const name = bag.seal ?? `container ${index + 1}`;
        return (
          <NumberField
            key={bag.key}
            label={`Quantity in ${name}`}
            suffix={formNoun(drugForm)}
            value={bag.qty}
            error={error && quantityProblem(bag)}
            onChange={(qty) =>
              onChange(bags.map((other) => (other === bag ? { ...bag, qty } : other)))
            }
            trailing={
              (bag.seal !== undefined || bags.length > 1) && (
                <IconButton
                  variant="quiet"
                  icon="trash-outline"
                  label={`Remove ${name}`}
                  onPress={() => onChange(bags.filter((other) => other !== bag))}
                />
              )
            }
          />
        );
      })}
    </FieldRow>
  );
}
