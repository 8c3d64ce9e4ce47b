import { type FormFields, useFormFields } from '../../../components/shared';
import { useHolderChoices } from '../../../hooks/ledger/useHolderChoices';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { findShelfId } from '../findShelfId';
import type { Delivery, ReceiptLine } from '../receiptFields';

interface DeliveryForm extends FormFields<Delivery> {
  /** Sets the default unit for `lines`, unless the form was edited or `defaults` has a unit. */
  suggestUnit: (lines: ReceiptLine[]) => void;
}

const getOnlyId = ([id, secondId]: string[]): string | null => (id && !secondId ? id : null);

export function useDeliveryForm(defaults: Partial<Delivery>): DeliveryForm {
  const { account, items, units, vendors } = useLedger();
  const unitIds = useHolderChoices().units.map(({ value }) => value);
  const vaultIds = unitIds.filter((id) => units.get(id)?.type === 'vault');
  const defaultUnitId =
    unitIds.find((id) => id === account.unitId) ?? getOnlyId(vaultIds) ?? getOnlyId(unitIds);

  const form = useFormFields<Delivery>({
    vendorId: defaults.source === 'hospital_restock' ? null : getOnlyId([...vendors.keys()]),
    orderNo: '',
    toUnitId: defaultUnitId,
    toStaffId: account.id,
    ...defaults,
    source: defaults.source ?? 'vendor',
    orderedQty: {},
    reference: '',
    fillDate: '',
  });

  return {
    ...form,
    suggestUnit(lines) {
      if (form.dirty || defaults.toUnitId) return;
      const shelfId = findShelfId(
        lines.map(({ drug }) => drug.id),
        { items, units },
      );
      form.reset({
        ...form.values,
        toUnitId: unitIds.find((id) => id === shelfId) ?? defaultUnitId,
      });
    },
  };
}
