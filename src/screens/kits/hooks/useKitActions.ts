import { useNavigation } from '@react-navigation/native';
import { isOffered } from '@vialtrail/core/custody/conditions';
import type { KitStatus } from '@vialtrail/core/stock/kitStatus';

import { usePrintLabels } from '../../../components/labels/usePrintLabels';
import { arrangeOffers, type Offer, type Offers } from '../../../components/stock/offers';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { inCustody, useOpenPlace } from '../../../navigation/places';

/** What can be done with a kit as it stands. */
export function useKitActions({ kit, items, shortfalls, checkedOut }: KitStatus): Offers {
  const { navigate } = useNavigation();
  const open = useOpenPlace();
  const printLabels = usePrintLabels();
  const { company, openDiscrepancies } = useLedger();
  const { capabilities } = company.policy;
  const { id: kitId, itemIds, inTransit } = kit;
  const inHand = items.length > 0 && !inTransit;
  const takesStock = kit.active && !inTransit;
  const discrepancy = items.flatMap(({ id }) => openDiscrepancies.get(id) ?? [])[0];
  const labelled = items.filter(({ unsealed }) => unsealed);

  const reseal: Offer = items.length > 0 && {
    label: 'Reseal',
    hint: 'Open, count and put on a new seal',
    icon: 'lock-closed-outline',
    onPress: () => navigate('ReplaceSeal', { kitId }),
  };
  const pack: Offer = takesStock && {
    label: 'Pack',
    hint: 'Put in stock that you scan or choose',
    icon: 'add-circle-outline',
    onPress: () => navigate('PackKit', { kitId, mode: 'pack' }),
  };

  const common: Offer[] = [
    discrepancy && {
      label: 'Review discrepancy',
      icon: 'alert-circle-outline',
      onPress: () =>
        open(inCustody({ screen: 'Discrepancies', params: { discrepancyId: discrepancy.id } })),
    },
    inTransit && {
      label: 'Accept',
      icon: 'checkmark',
      onPress: () => navigate('AcceptTransfer', { itemIds }),
    },
    inTransit && {
      label: 'Take back',
      icon: 'arrow-undo-outline',
      onPress: () => navigate('AcceptTransfer', { itemIds, takeBack: true }),
    },
    takesStock &&
      shortfalls.length > 0 && {
        label: 'Fill to par',
        icon: 'layers-outline',
        onPress: () => navigate('PackKit', { kitId, mode: 'fillToPar' }),
      },
    kit.opened && reseal,
    inHand &&
      capabilities.includes('checkOut') && {
        label: checkedOut ? 'Check in' : 'Check out',
        icon: checkedOut ? 'log-in-outline' : 'log-out-outline',
        onPress: () =>
          navigate('Transfer', { kitId, purpose: checkedOut ? 'checkIn' : 'checkOut' }),
      },
    inHand && {
      label: 'Hand over',
      icon: 'swap-horizontal',
      onPress: () => navigate('Transfer', { kitId }),
    },
    inHand && { label: 'Count', icon: 'eye-outline', onPress: () => navigate('Count', { kitId }) },
    !inHand && pack,
  ];

  const rare: Offer[] = [
    capabilities.includes('doses') &&
      items.some((item) => isOffered('administered', item)) && {
        label: 'Record a dose',
        icon: 'pulse',
        onPress: () => navigate('RecordDose', { kitId }),
      },
    !kit.opened && reseal,
    inHand && pack,
    inHand && {
      label: 'Unpack',
      hint: 'Take stock out, such as what has expired',
      icon: 'remove-circle-outline',
      onPress: () => navigate('PackKit', { kitId, mode: 'unpack' }),
    },
    labelled.length > 0 && {
      label: 'Print labels',
      icon: 'print-outline',
      onPress: () => printLabels(labelled),
    },
  ];

  return arrangeOffers(common, rare);
}
