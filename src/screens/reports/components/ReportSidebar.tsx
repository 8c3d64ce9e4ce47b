import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Card, Icon, SectionHeading, Text } from '../../../components/shared';
import { palette, radii, sizes, space, surfaces, tones } from '../../../theme/theme';
import { REPORT_GROUPS, type ReportListing } from '../catalogue';

interface Props {
  selected: ReportListing | undefined;
  onSelect: (listing: ReportListing) => void;
}

/** The tablet's report menu. Single-line rows fit every report on a landscape screen. */
export function ReportSidebar({ selected, onSelect }: Props): ReactElement {
  return (
    <Card scroll flush>
      {REPORT_GROUPS.map(({ heading, tone, listings }) => (
        <View key={heading} style={styles.group}>
          <View style={styles.heading}>
            <SectionHeading title={heading} />
          </View>
          {listings.map((listing) => {
            const isSelected = listing === selected;
            return (
              <Pressable
                key={listing.key}
                role="button"
                aria-current={isSelected}
                accessibilityState={{ selected: isSelected }}
                accessibilityHint={listing.subtitle}
                onPress={() => onSelect(listing)}
                style={({ pressed }) => [
                  styles.row,
                  isSelected && styles.selected,
                  pressed && surfaces.pressed,
                ]}
              >
                <Icon
                  name={listing.icon}
                  size={18}
                  color={tones[isSelected ? 'accent' : tone].ink}
                />
                <Text
                  variant={isSelected ? 'strong' : 'body'}
                  tone={isSelected ? 'accent' : undefined}
                  style={styles.title}
                >
                  {listing.title}
                </Text>
              </Pressable>
            );
          })}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: space.sm },
  heading: { paddingBottom: space.xs, paddingHorizontal: space.gap, paddingTop: space.inset },
  row: {
    alignItems: 'center',
    borderRadius: radii.control,
    flexDirection: 'row',
    gap: space.gap,
    minHeight: sizes.target,
    paddingHorizontal: space.gap,
  },
  selected: { backgroundColor: palette.wash },
  title: { flex: 1 },
});
