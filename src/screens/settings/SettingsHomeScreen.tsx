import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { numberText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';

import { Columns } from '../../components/directory/Columns';
import { Card, Page, Row, type RowProps, Stack } from '../../components/shared';
import { useLedger } from '../../hooks/ledger/useLedger';
import type { SettingsRoutes } from '../../navigation/routes';

import { AccountCard } from './components/AccountCard';
import { NotificationsSheet } from './components/NotificationsSheet';

type Props = NativeStackScreenProps<SettingsRoutes, 'SettingsHome'>;

export function SettingsHomeScreen({ navigation }: Props): ReactElement {
  const root = useNavigation();
  const { company, staff, units, vendors, drugs } = useLedger();
  const [choosingAlerts, setChoosingAlerts] = useState(false);

  const linkTo = (screen: keyof SettingsRoutes, records?: { size: number }): Partial<RowProps> => ({
    chevron: true,
    meta: records && numberText(records.size),
    onPress: () => navigation.navigate(screen),
  });

  return (
    <Page scroll title="Settings" subtitle={company.name}>
      <Columns>
        <Stack>
          <Card flush heading="Directory">
            <Row
              icon="people"
              title="Staff"
              subtitle="Accounts, badges and import"
              {...linkTo('Staff', staff)}
            />
            <Row
              icon="business"
              title="Units"
              subtitle="The places that hold stock"
              {...linkTo('Units', units)}
            />
            <Row
              icon="storefront"
              title="Vendors"
              subtitle="Who supplies you"
              {...linkTo('Vendors', vendors)}
            />
            <Row
              icon="flask"
              title="Drugs"
              subtitle="Strengths and barcodes"
              {...linkTo('Drugs', drugs)}
            />
          </Card>
          <Card flush heading="Organization">
            <Row
              icon="briefcase"
              title="Company"
              subtitle="Your profile, and how you work"
              {...linkTo('Company')}
            />
            <Row
              icon="time"
              title="Activity log"
              subtitle="Who changed what"
              {...linkTo('Activity')}
            />
          </Card>
        </Stack>
        <Stack>
          <AccountCard />
          <Card flush heading="Alerts and sync">
            <Row
              chevron
              icon="notifications"
              title="Notifications"
              subtitle="Choose what alerts you"
              onPress={() => setChoosingAlerts(true)}
            />
            <Row
              chevron
              icon="cloud-upload"
              title="Outbox"
              subtitle="Signed work waiting on this device"
              onPress={() => root.navigate('Outbox')}
            />
          </Card>
        </Stack>
      </Columns>
      {choosingAlerts && <NotificationsSheet onClose={() => setChoosingAlerts(false)} />}
    </Page>
  );
}
