import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card, Row } from '../../../components/shared';
import type { ReportsRoutes } from '../../../navigation/routes';
import { radii, space, type Tone } from '../../../theme/theme';
import { ACTIVITY_REPORTS, FEDERAL_RECORDS, OVERSIGHT, type ReportListing } from '../catalogue';

interface Props {
  selected: ReportListing | undefined;
  onSelect: (listing: ReportListing) => void;
}

export function ReportMenu({ selected, onSelect }: Props): ReactElement {
  const { navigate } = useNavigation<NativeStackNavigationProp<ReportsRoutes>>();
  const rowsOf = (listings: ReportListing[], tone: Tone): ReactElement[] =>
    listings.map((listing) => {
      const { key, path, ...words } = listing;
      return (
        <Row
          key={key}
          {...words}
          tone={tone}
          selected={listing === selected}
          onPress={() => onSelect(listing)}
        />
      );
    });

  return (
    <ScrollView style={styles.menu} contentContainerStyle={styles.groups}>
      <Card flush heading="Activity">
        {rowsOf(ACTIVITY_REPORTS, 'blue')}
      </Card>
      <Card flush heading="Federal records">
        {rowsOf(FEDERAL_RECORDS, 'amber')}
      </Card>
      <Card flush heading="Oversight">
        {OVERSIGHT.map(({ screen, ...words }) => (
          <Row key={screen} {...words} tone="green" chevron onPress={() => navigate(screen)} />
        ))}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { borderRadius: radii.card },
  groups: { gap: space.gap },
});
