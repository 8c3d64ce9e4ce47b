import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Capability } from '@vialtrail/core/vocabulary';
import { capitalised } from '@vialtrail/core/words/phrases';

import type { IconName } from '../../components/shared';
import { useLedger } from '../../hooks/ledger/useLedger';
import type { CustodyRoutes, RootRoutes } from '../../navigation/routes';

export interface CustodyLink {
  title: string;
  subtitle: string;
  icon: IconName;
  onPress: () => void;
  needs?: Capability;
}

interface CustodyLinks {
  /** The flow that the company uses most. */
  mainAction: CustodyLink;
  otherActions: CustodyLink[];
  places: CustodyLink[];
}

/** The flows to start and the lists to open, as far as the company's capabilities go. */
export function useCustodyLinks(): CustodyLinks {
  const { navigate } = useNavigation<NativeStackNavigationProp<RootRoutes & CustodyRoutes>>();
  const { capabilities, words } = useLedger().company.policy;
  const offered = (links: CustodyLink[]): CustodyLink[] =>
    links.filter(({ needs }) => !needs || capabilities.includes(needs));

  const transfer: CustodyLink = {
    title: 'Transfer',
    subtitle: 'Hand over or send',
    icon: 'swap-horizontal',
    onPress: () => navigate('Transfer'),
  };
  const dispense: CustodyLink = {
    title: 'Dispense',
    subtitle: 'Fill a prescription',
    icon: 'receipt',
    needs: 'dispensing',
    onPress: () => navigate('Dispense'),
  };
  const mainAction =
    capabilities.includes('dispensing') && !capabilities.includes('kits') ? dispense : transfer;

  return {
    mainAction,
    otherActions: offered([
      transfer,
      {
        title: 'Receive',
        subtitle: 'Take in new stock',
        icon: 'download',
        onPress: () => navigate('Receive'),
      },
      {
        title: 'Record loss',
        subtitle: 'Waste or breakage',
        icon: 'trash',
        onPress: () => navigate('RecordLoss'),
      },
      {
        title: 'Count',
        subtitle: 'See what is due',
        icon: 'eye',
        onPress: () => navigate('Counts'),
      },
      {
        title: 'Check out',
        subtitle: 'Start of a shift',
        icon: 'log-out',
        needs: 'checkOut',
        onPress: () => navigate('Transfer', { purpose: 'checkOut' }),
      },
      {
        title: 'Check in',
        subtitle: 'End of a shift',
        icon: 'log-in',
        needs: 'checkOut',
        onPress: () => navigate('Transfer', { purpose: 'checkIn' }),
      },
      {
        title: 'Record dose',
        subtitle: 'Given to a patient',
        icon: 'pulse',
        needs: 'doses',
        onPress: () => navigate('RecordDose'),
      },
      dispense,
      {
        title: 'Replace seal',
        subtitle: 'Open, count, reseal',
        icon: 'lock-open',
        onPress: () => navigate('ReplaceSeal'),
      },
      {
        title: 'Split',
        subtitle: 'Divide an item',
        icon: 'git-branch',
        onPress: () => navigate('Split'),
      },
    ]).filter((action) => action !== mainAction),
    places: offered([
      {
        title: capitalised(words.kits),
        subtitle: 'Pack, fill to par and seal',
        icon: 'briefcase',
        needs: 'kits',
        onPress: () => navigate('Kits'),
      },
      {
        title: 'Restock',
        subtitle: 'What is below par, and a pick list',
        icon: 'layers',
        needs: 'parLevels',
        onPress: () => navigate('Restock'),
      },
      {
        title: 'Doses',
        subtitle: 'Waste owed and incomplete records',
        icon: 'medkit',
        needs: 'doses',
        onPress: () => navigate('Doses'),
      },
      {
        title: 'Fills',
        subtitle: 'Find one, or return it to stock',
        icon: 'receipt',
        needs: 'dispensing',
        onPress: () => navigate('Doses', { view: 'all' }),
      },
      {
        title: 'Import fills',
        subtitle: 'From the dispensing system’s file',
        icon: 'document-attach',
        needs: 'fillImport',
        onPress: () => navigate('FillImport'),
      },
      {
        title: 'Disposal',
        subtitle: 'Expired stock to return or destroy',
        icon: 'exit',
        onPress: () => navigate('Disposal'),
      },
      {
        title: 'Recall',
        subtitle: 'Every item and dose of a lot',
        icon: 'search',
        onPress: () => navigate('Recall'),
      },
    ]),
  };
}
