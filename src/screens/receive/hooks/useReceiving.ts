import type { Policy } from '@vialtrail/core/contract/company';
import { isPastExpiry } from '@vialtrail/core/custody/expiry';

import { type FormFields, useFormFields } from '../../../components/shared';
import { useHolderChoices } from '../../../hooks/ledger/useHolderChoices';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useToday } from '../../../hooks/useNow';
import type { Flow } from '../../witnessing';
import type { Delivery, Lot, Packing } from '../receiptFields';

interface Receiving {
  lot: FormFields<Lot>;
  packing: FormFields<Packing>;
  delivery: FormFields<Delivery>;
  /** Takes all that the pack's code said, and moves past what it answered. */
  identify: (found: Lot) => void;
}

export const UNKNOWN_LOT: Lot = {
  drugId: null,
  gtin: null,
  packCount: null,
  lotNo: '',
  expiry: '',
};

function usualPacking({ capabilities }: Policy): Packing['way'] {
  if (capabilities.includes('numberedVials')) return 'numbered';
  return capabilities.includes('unsealedStock') ? 'unsealed' : 'sealed';
}

const theOnly = ([id, another]: string[]): string | null => (id && !another ? id : null);

export function useReceiving(flow: Flow, known: Partial<Delivery>): Receiving {
  const { account, company, units, vendors } = useLedger();
  const unitIds = useHolderChoices().units.map(({ value }) => value);
  const vaultIds = unitIds.filter((id) => units.get(id)?.type === 'vault');
  const today = useToday();

  const lot = useFormFields(UNKNOWN_LOT);
  const packing = useFormFields<Packing>({
    way: usualPacking(company.policy),
    sealed: [],
    unsealed: [{ key: 'first', qty: null }],
    firstNo: '',
    lastNo: '',
  });
  const delivery = useFormFields<Delivery>({
    vendorId: theOnly([...vendors.keys()]),
    orderNo: '',
    toUnitId: unitIds.find((id) => id === account.unitId) ?? theOnly(vaultIds) ?? theOnly(unitIds),
    toStaffId: account.id,
    ...known,
    source: known.source ?? 'vendor',
    ordered: null,
    reference: '',
  });

  const identify = (found: Lot): void => {
    lot.change(found);
    packing.change({
      unsealed: packing.values.unsealed.map((bag) => ({ ...bag, qty: bag.qty ?? found.packCount })),
    });
    flow.pass('pack');
    if (found.lotNo && !isPastExpiry(found.expiry, today)) flow.pass('lot');
    else flow.reopen('lot');
  };

  return { lot, packing, delivery, identify };
}
