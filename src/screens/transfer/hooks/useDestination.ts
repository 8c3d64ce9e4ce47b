import { type FormFields, useFormFields } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import type { RootRoutes } from '../../../navigation/routes';
import type { Stock } from '../../witnessing';
import { holderWords } from '../shipments';

type Purpose = NonNullable<RootRoutes['Transfer']>['purpose'];

interface Fields {
  faceToFace: boolean;
  toStaffId: string | null;
  toUnitId: string | null;
}

export interface Destination extends Fields {
  form: FormFields<Fields>;
  /** "Medic C at Medic 3" */
  words: string;
}

/** Where a transfer goes. The unit follows from the receiver until one is chosen. */
export function useDestination(stock: Stock | null, purpose: Purpose): Destination {
  const { account, staff, units } = useLedger();
  const form = useFormFields<Fields>({
    faceToFace: true,
    toStaffId: purpose === 'checkIn' ? account.id : null,
    toUnitId: null,
  });
  const receiver = staff.get(form.values.toStaffId ?? '');

  const usualUnitId = (): string | undefined => {
    if (stock?.kit && purpose === 'checkIn') return stock.kit.homeUnitId;
    if (!receiver) return undefined;
    // A box that was packed in the vault goes to its own vehicle.
    const leavesVault = units.get(stock?.kit?.unitId ?? '')?.type === 'vault';
    if (
      stock?.kit &&
      stock.kit.unitId !== stock.kit.homeUnitId &&
      (leavesVault || !stock.kit.handedOverAt) &&
      !purpose
    )
      return stock.kit.homeUnitId;
    // At a change of shift the box stays on its vehicle, whichever station the relief is from.
    const staysPut = stock?.kit && !purpose && !leavesVault && form.values.faceToFace;
    const own = units.get(receiver.unitId ?? '');
    return own?.active && !staysPut ? own.id : stock?.items[0].unitId;
  };
  const toUnitId = form.values.toUnitId ?? usualUnitId() ?? null;
  const words = holderWords({ staff, units }, receiver?.id, toUnitId);
  return { ...form.values, toUnitId, form, words };
}
