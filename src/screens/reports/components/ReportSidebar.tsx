import { type ReactElement, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Button, Icon, SectionHeading, Text } from '../../../components/shared';
import { palette, radii, sizes, space, surfaces, tones } from '../../../theme/theme';
import { REPORT_GROUPS, type ReportListing } from '../catalogue';

// The last row's padding, which can be clipped without hiding its title.
const MAX_LEGIBLE_OVERFLOW = space.gap;

interface Props {
  selected: ReportListing | undefined;
  onSelect: (listing: ReportListing) => void;
}

/** The tablet's report menu. A banner or large text can push its last rows out of view. */
export function ReportSidebar({ selected, onSelect }: Props): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [isAtTop, setIsAtTop] = useState(true);
  const isLastRowHidden = contentHeight - viewportHeight > MAX_LEGIBLE_OVERFLOW;

  return (
    <View style={styles.card}>
      <ScrollView
        ref={scrollView}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0)}
      >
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
      </ScrollView>
      {isLastRowHidden && isAtTop && (
        <View style={styles.more}>
          <Button
            variant="quiet"
            icon="chevron-down"
            label="More reports"
            onPress={() => scrollView.current?.scrollToEnd()}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.card, flex: 1 },
  more: {
    backgroundColor: palette.card,
    borderTopColor: palette.line,
    borderTopWidth: 1,
    bottom: 0,
    left: 0,
    position: 'absolute',
    right: 0,
  },
  group: { paddingHorizontal: space.sm },
  heading: { paddingBottom: space.xs, paddingHorizontal: space.gap, paddingTop: space.md },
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
