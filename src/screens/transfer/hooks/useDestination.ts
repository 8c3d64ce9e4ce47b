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
    const kit = stock?.kit;
    if (kit && purpose === 'checkIn') return kit.homeUnitId;
    if (!receiver) return undefined;
    const inVault = units.get(kit?.unitId ?? '')?.type === 'vault';
    // A box that was packed somewhere else goes to its own vehicle.
    const goesHome = kit && kit.unitId !== kit.homeUnitId && (inVault || !kit.handedOverAt);
    if (goesHome && !purpose) return kit.homeUnitId;
    // At a change of shift the box stays on its vehicle, whichever station the relief is from.
    const staysPut = kit && !purpose && !inVault && form.values.faceToFace;
    const own = units.get(receiver.unitId ?? '');
    return own?.active && !staysPut ? own.id : stock?.items[0].unitId;
  };
  const toUnitId = form.values.toUnitId ?? usualUnitId() ?? null;
  const words = holderWords({ staff, units }, receiver?.id, toUnitId);
  return { ...form.values, toUnitId, form, words };
}
