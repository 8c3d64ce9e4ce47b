import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card, Row } from '../../../components/shared';
import type { ReportsRoutes } from '../../../navigation/routes';
import { space } from '../../../theme/theme';
import { OVERSIGHT, REPORT_GROUPS, type ReportListing } from '../catalogue';

interface Props {
  onSelect: (listing: ReportListing) => void;
}

/** The phone's menu of reports and oversight screens. */
export function ReportMenu({ onSelect }: Props): ReactElement {
  const { navigate } = useNavigation<NativeStackNavigationProp<ReportsRoutes>>();
  return (
    <ScrollView contentContainerStyle={styles.groups}>
      {REPORT_GROUPS.map(({ heading, tone, listings }) => (
        <Card key={heading} flush heading={heading}>
          {listings.map((listing) => (
            <Row
              key={listing.key}
              chevron
              icon={listing.icon}
              tone={tone}
              title={listing.title}
              subtitle={listing.subtitle}
              onPress={() => onSelect(listing)}
            />
          ))}
        </Card>
      ))}
      <Card flush heading="Oversight">
        {OVERSIGHT.map(({ screen, ...row }) => (
          <Row key={screen} {...row} tone="green" chevron onPress={() => navigate(screen)} />
        ))}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  groups: { gap: space.gap },
});
