import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { palette, space, surfaces } from '../../theme/theme';

import { FormScrollView } from './FormScrollView';
import { Text } from './Text';

export interface CardProps {
  heading?: string;
  /** Stands at the right of the heading. */
  aside?: ReactNode;
  /** No padding, for ruled rows and tables. */
  flush?: boolean;
  /** Fills its parent and scrolls inside. */
  scroll?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({ heading, aside, flush, scroll, style, children }: CardProps): ReactElement {
  const body = flush ? styles.flush : [styles.padded, heading !== undefined && styles.underHeading];
  return (
    <View style={[surfaces.card, scroll && styles.fill, style]}>
      {heading !== undefined && (
        <View style={[styles.header, flush && styles.ruled]}>
          <SectionHeading title={heading} aside={aside} />
        </View>
      )}
      {scroll ? (
        <FormScrollView contentContainerStyle={[styles.grow, body]}>{children}</FormScrollView>
      ) : (
        <View style={[styles.grow, styles.shrink, body]}>{children}</View>
      )}
    </View>
  );
}

export function SectionHeading({
  title,
  aside,
}: {
  title: string;
  aside?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="caps" style={styles.shrink}>
        {title}
      </Text>
      {typeof aside === 'string' ? <Text variant="caption">{aside}</Text> : aside}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  header: {
    justifyContent: 'center',
    minHeight: 52,
    paddingHorizontal: space.inset,
    paddingVertical: space.gap,
  },
  ruled: { borderBottomColor: palette.line, borderBottomWidth: 1 },
  heading: {
    alignItems: 'center',
    columnGap: space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  padded: { gap: space.md, padding: space.inset },
  underHeading: { paddingTop: 0 },
  // Tucks the last row's rule under the card's own edge.
  flush: { marginBottom: -1 },
});
