import type { DrugForm } from '@vialtrail/core/vocabulary';
import { formNoun } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Inline, NumberField, useIsWide } from '../../../components/shared';
import type { Bag } from '../receiptFields';
import { validateBagQty } from '../validatePacking';

interface Props {
  value: Bag[];
  onChange: (bags: Bag[]) => void;
  /** Any error turns on each bag's own. */
  error?: string;
  drugForm: DrugForm;
}

export function BagList({ value: bags, onChange, error, drugForm }: Props): ReactElement {
  const wide = useIsWide();
  return (
    <Inline gap="md" style={styles.grid}>
      {bags.map((bag, index) => {
        const name = bag.seal ?? `container ${index + 1}`;
        return (
          <NumberField
            key={bag.key}
            style={wide ? styles.half : styles.whole}
            label={`Quantity in ${name}`}
            malformedValue={null}
            suffix={formNoun(drugForm)}
            value={bag.qty}
            error={error && validateBagQty(bag)}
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
    </Inline>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start', justifyContent: 'space-between' },
  half: { width: '47.5%' },
  whole: { width: '100%' },
});
