import { type FormFields, useFormFields } from '../../../components/shared';
import { useHolderChoices } from '../../../hooks/ledger/useHolderChoices';
import { useLedger } from '../../../hooks/ledger/useLedger';
import type { Delivery } from '../receiptFields';

const getOnlyId = ([id, secondId]: string[]): string | null => (id && !secondId ? id : null);

export function useDeliveryForm(defaults: Partial<Delivery>): FormFields<Delivery> {
  const { account, units, vendors } = useLedger();
  const unitIds = useHolderChoices().units.map(({ value }) => value);
  const vaultIds = unitIds.filter((id) => units.get(id)?.type === 'vault');

  return useFormFields<Delivery>({
    vendorId: defaults.source === 'hospital_restock' ? null : getOnlyId([...vendors.keys()]),
    orderNo: '',
    toUnitId:
      unitIds.find((id) => id === account.unitId) ?? getOnlyId(vaultIds) ?? getOnlyId(unitIds),
    toStaffId: account.id,
    ...defaults,
    source: defaults.source ?? 'vendor',
    orderedQty: {},
    reference: '',
  });
}
