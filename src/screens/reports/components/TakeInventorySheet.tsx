import { useNavigation } from '@react-navigation/native';
import { INVENTORY_MOMENT_LABELS, type InventoryMoment } from '@vialtrail/core/records/inventory';
import type { RegisteredLocation } from '@vialtrail/core/records/locations';
import { choicesOf } from '@vialtrail/core/words/labels';
import type { ReactElement } from 'react';

import {
  Button,
  Card,
  ChoiceChips,
  Notice,
  Row,
  Sheet,
  showToast,
  useFormFields,
  TruncatedRows,
} from '../../../components/shared';
import { useTakeInventory } from '../../../hooks/reports/useInventories';
import { useUncountedStock } from '../hooks/useUncountedStock';

interface Props {
  location: RegisteredLocation;
  onTaken: (inventoryId: string) => void;
  onClose: () => void;
}

export function TakeInventorySheet({ location, onTaken, onClose }: Props): ReactElement {
  const { navigate } = useNavigation();
  const uncounted = useUncountedStock(location);
  const form = useFormFields<{ moment: InventoryMoment | null }>({ moment: null });
  const { mutate, isPending } = useTakeInventory();

  const record = (): void => {
    const { moment } = form.values;
    if (!form.check({ moment: !moment && 'Choose opening or close of business' }) || !moment)
      return;
    mutate(
      { location: location.key, moment },
      {
        onError: form.fail,
        onSuccess: (inventory) => {
          showToast('Inventory recorded');
          onTaken(inventory.id);
        },
      },
    );
  };

  return (
    <Sheet
      title="Take inventory"
      subtitle={location.name}
      onClose={onClose}
      error={form.failure}
      footer={
        <Button
          label="Record inventory"
          busy={isPending}
          disabled={uncounted.length > 0}
          onPress={record}
        />
      }
    >
      {uncounted.length > 0 ? (
        <>
          <Notice
            tone="amber"
            message="An inventory is made from today’s signed counts. Count these first."
          />
          <Card flush>
            <TruncatedRows
              pageSize={20}
              rows={uncounted}
              renderRow={({ key, name, detail, target }) => (
                <Row
                  key={key}
                  title={name}
                  subtitle={detail}
                  value="Count"
                  chevron
                  onPress={() => navigate('Count', target)}
                />
              )}
            />
          </Card>
        </>
      ) : (
        <>
          <Notice
            tone="green"
            message="Nothing is left to count today. The inventory records the stock as it stands now."
          />
          <ChoiceChips
            label="Taken at"
            options={choicesOf(INVENTORY_MOMENT_LABELS)}
            {...form.field('moment')}
          />
        </>
      )}
    </Sheet>
  );
}
