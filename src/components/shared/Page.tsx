import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, sizes, space } from '../../theme/theme';

import { IconButton } from './Button';
import { ButtonBar } from './ButtonBar';
import { FormScrollView } from './FormScrollView';
import { Inline } from './Stack';
import { Text } from './Text';
import { useIsWide } from './useIsWide';

/** What every page shows under its header. */
export const PageBannerContext = createContext<ReactNode>(null);

interface BackAction {
  label: string;
  onPress: () => void;
}

/** Lets a page's content override the header's back button; null restores it. */
export const OverrideBackContext = createContext<((action: BackAction | null) => void) | null>(
  null,
);

interface Props {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** A cross in place of the back arrow, for leaving a flow. */
  onClose?: () => void;
  actions?: ReactNode;
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  scroll?: boolean;
  /** Keeps a form to a readable width. */
  narrow?: boolean;
  hideBanner?: boolean;
  children?: ReactNode;
}

export function Page({
  title,
  subtitle,
  onBack,
  onClose,
  actions,
  footer,
  scroll,
  narrow,
  hideBanner,
  children,
}: Props): ReactElement {
  const banner = useContext(PageBannerContext);
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const [backOverride, setBackOverride] = useState<BackAction | null>(null);
  const backAction = backOverride ?? (onBack && { label: 'Back', onPress: onBack });
  const margin = wide ? space.lg : space.md;
  const column = [{ paddingHorizontal: margin }, narrow && styles.narrow];
  const safeArea = {
    paddingTop: insets.top + margin,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabBar ? space.sm : Math.max(insets.bottom, margin),
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.fill, safeArea]}>
        <View style={[styles.top, column]}>
          <View style={styles.header}>
            <View style={styles.lead}>
              {backAction && <IconButton icon="chevron-back" {...backAction} />}
              {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
              <View style={styles.shrink}>
                <Text
                  role="heading"
                  aria-level={1}
                  variant={wide || !(backAction ?? onClose) ? 'title' : 'heading'}
                  maxFontSizeMultiplier={1.5}
                  numberOfLines={2}
                >
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="caption" maxFontSizeMultiplier={1.3} numberOfLines={2}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
            </View>
            {actions ? (
              <Inline gap={wide ? 'gap' : 'sm'} style={styles.shrink}>
                {actions}
              </Inline>
            ) : null}
          </View>
          {!hideBanner && banner}
        </View>
        {scroll ? (
          <FormScrollView contentContainerStyle={[styles.scrolled, column]}>
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.fill, column]}>
            <OverrideBackContext value={setBackOverride}>{children}</OverrideBackContext>
          </View>
        )}
        {footer ? <ButtonBar style={column}>{footer}</ButtonBar> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: palette.page, flex: 1 },
  fill: { flex: 1, gap: space.md },
  narrow: { alignSelf: 'center', maxWidth: sizes.column + 2 * space.lg, width: '100%' },
  top: { gap: space.gap },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.gap,
    justifyContent: 'space-between',
  },
  lead: {
    alignItems: 'center',
    flexBasis: 160,
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: space.gap,
    minHeight: 52,
  },
  shrink: { flexShrink: 1 },
  scrolled: { flexGrow: 1, gap: space.md, paddingBottom: space.xs },
});
