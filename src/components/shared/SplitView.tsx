import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useContext, useLayoutEffect } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { palette, space } from '../../theme/theme';

import { Card } from './Card';
import { EmptyState, type EmptyStateProps } from './ListStates';
import { OverrideBackContext } from './Page';
import { useIsWide } from './useIsWide';

interface Props {
  list: ReactNode;
  /** Null while nothing is selected. */
  detail: ReactNode;
  /** Shown on a tablet while nothing is selected. Without it, the list takes the full width. */
  placeholder?: EmptyStateProps;
  /** The page's back button takes this label, such as "All items", while the detail covers the list. */
  backLabel: string;
  onBack: () => void;
  /** Leaves the most room for the detail. */
  slimList?: boolean;
}

/** Both panes keep their place in the tree at every width, so rotating loses nothing in them. */
export function SplitView({
  list,
  detail,
  placeholder,
  backLabel,
  onBack,
  slimList,
}: Props): ReactElement {
  const wide = useIsWide();
  const covered = !wide && Boolean(detail);
  const isSideBySide = wide && Boolean(detail || placeholder);

  const overrideBack = useContext(OverrideBackContext);
  useLayoutEffect(() => {
    if (!covered) return;
    overrideBack?.({ label: backLabel, onPress: onBack });
    return () => overrideBack?.(null);
  }, [covered, backLabel, onBack, overrideBack]);

  useFocusEffect(
    useCallback(() => {
      if (!covered || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => listener.remove();
    }, [covered, onBack]),
  );

  return (
    <View style={styles.split}>
      <View
        aria-hidden={covered}
        style={[
          isSideBySide ? styles.beside : styles.pane,
          isSideBySide && slimList && styles.slim,
          covered && styles.covered,
        ]}
      >
        {list}
      </View>
      {(isSideBySide || covered) && (
        <View style={wide ? styles.pane : styles.over}>
          {detail}
          {!detail && placeholder && (
            <Card scroll>
              <EmptyState {...placeholder} />
            </Card>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row', gap: space.md },
  pane: { flex: 1, gap: space.gap },
  beside: { gap: space.gap, maxWidth: 430, minWidth: 310, width: '38%' },
  slim: { maxWidth: 272, minWidth: 272 },
  covered: { opacity: 0, pointerEvents: 'none' },
  over: {
    backgroundColor: palette.page,
    bottom: 0,
    left: 0,
    position: 'absolute',
    right: 0,
    top: 0,
  },
});
