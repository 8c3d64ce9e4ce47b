import { useNavigation } from '@react-navigation/native';
import type { Item } from '@vialtrail/core/contract/stock';
import { isOffered, type Move } from '@vialtrail/core/custody/conditions';
import { isPastExpiry } from '@vialtrail/core/custody/expiry';

import { usePrintLabels } from '../../../components/labels/usePrintLabels';
import { arrangeOffers, type Offer, type Offers } from '../../../components/stock/offers';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useCustodyRecordExport } from '../../../hooks/reports/useReportExport';
import { useToday } from '../../../hooks/useNow';
import { inCustody, useOpenPlace } from '../../../navigation/places';

/** What can be done with an item: buttons, the most pressing first, and the rest for a menu. */
export function useItemActions(item: Item): Offers {
  const { navigate } = useNavigation();
  const open = useOpenPlace();
  const { company, kits, openDiscrepancies } = useLedger();
  const outOfDate = isPastExpiry(item.expiry, useToday());
  const printLabels = usePrintLabels();
  const exportRecord = useCustodyRecordExport();
  const { capabilities } = company.policy;
  const itemId = item.id;
  const kit = kits.get(item.kitId ?? '');
  const discrepancy = openDiscrepancies.get(itemId)?.[0];
  const can = (move: Move): boolean => isOffered(move, item);

  const dispose: Offer = can('disposed') && {
    label: 'Dispose',
    hint: 'Send back, or destroy before a witness',
    icon: 'exit-outline',
    onPress: () => navigate('Dispose', { itemIds: [itemId] }),
  };

  const common: Offer[] = [
    discrepancy && {
      label: 'Review discrepancy',
      icon: 'alert-circle-outline',
      onPress: () =>
        open(inCustody({ screen: 'Discrepancies', params: { discrepancyId: discrepancy.id } })),
    },
    can('transfer_in') && {
      label: 'Accept',
      icon: 'checkmark',
      onPress: () => navigate('AcceptTransfer', { itemIds: kit?.itemIds ?? [itemId] }),
    },
    can('transfer_in') && {
      label: 'Take back',
      icon: 'arrow-undo-outline',
      onPress: () =>
        navigate('AcceptTransfer', { itemIds: kit?.itemIds ?? [itemId], takeBack: true }),
    },
    outOfDate &&
      can('expired') && {
        label: 'Confirm expiry',
        icon: 'time-outline',
        onPress: () => navigate('RecordLoss', { itemId, type: 'expired' }),
      },
    item.confirmedExpired && dispose,
    can('transfer_out') && {
      label: 'Transfer',
      icon: 'swap-horizontal',
      onPress: () => navigate('Transfer', kit ? { kitId: kit.id } : { itemId }),
    },
    can('lost') && {
      label: 'Record loss',
      icon: 'trash-outline',
      onPress: () => navigate('RecordLoss', { itemId }),
    },
    can('count') &&
      item.qtyUnits > 0 && {
        label: 'Count',
        icon: 'eye-outline',
        onPress: () => navigate('Count', { itemId }),
      },
  ];

  const rare: Offer[] = [
    capabilities.includes('doses') &&
      can('administered') && {
        label: 'Record a dose',
        icon: 'pulse',
        onPress: () => navigate('RecordDose', { itemId }),
      },
    capabilities.includes('dispensing') &&
      can('dispensed') && {
        label: 'Dispense',
        icon: 'receipt-outline',
        onPress: () => navigate('Dispense', { itemId }),
      },
    item.qtyUnits === 0 && {
      label: 'Count',
      hint: 'If some of it has turned up',
      icon: 'eye-outline',
      onPress: () => navigate('Count', { itemId }),
    },
    can('seal_replaced') && {
      label: item.unsealed ? 'Replace label' : 'Replace seal',
      icon: 'lock-open-outline',
      onPress: () => navigate('ReplaceSeal', { itemId }),
    },
    can('split') &&
      item.qtyUnits > 1 && {
        label: 'Split',
        hint: 'Move part of it into a new item',
        icon: 'git-branch-outline',
        onPress: () => navigate('Split', { itemId }),
      },
    kit && {
      label: `Go to ${kit.name}`,
      icon: 'briefcase-outline',
      onPress: () => open(inCustody({ screen: 'Kits', params: { kitId: kit.id } })),
    },
    !item.confirmedExpired && dispose,
    {
      label: 'Correct lot or expiry',
      hint: 'The original stays on the record',
      icon: 'create-outline',
      onPress: () => navigate('Amend', { itemId }),
    },
    {
      label: 'Trace this lot',
      hint: 'Every item and dose of it, for a recall',
      icon: 'search-outline',
      onPress: () => open(inCustody({ screen: 'Recall', params: { lotNo: item.lotNo } })),
    },
    item.unsealed &&
      item.qtyUnits > 0 && {
        label: 'Print label',
        icon: 'qr-code-outline',
        onPress: () => printLabels([item]),
      },
    {
      label: 'Custody record (PDF)',
      hint: 'With every signature and photo',
      icon: 'document-text-outline',
      onPress: () => exportRecord(itemId),
    },
  ];

  return arrangeOffers(common, rare);
}
