import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, radii, sizes, space, surfaces, tones } from '../../theme/theme';

import { Icon } from './Icon';
import { useModals } from './modalStore';
import { Text } from './Text';

const SHOWN_MS = { green: 3500, red: 7000 };

export function Toast(): ReactElement | null {
  const toast = useModals((modals) => modals.toast);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useModals.setState({ toast: null }), SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  return (
    <View style={[styles.lane, { top: insets.top + space.lg }]}>
      <View role="status" style={styles.toast}>
        <Icon
          name={toast.tone === 'red' ? 'alert-circle' : 'checkmark-circle'}
          color={tones[toast.tone].tint}
        />
        <Text variant="strong" tone="dark" style={styles.message}>
          {toast.message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    flexDirection: 'row',
    justifyContent: 'center',
    left: space.md,
    pointerEvents: 'none',
    position: 'absolute',
    right: space.md,
  },
  toast: {
    ...surfaces.floating,
    alignItems: 'center',
    backgroundColor: palette.bar,
    borderRadius: radii.control,
    flexDirection: 'row',
    flexShrink: 1,
    gap: space.sm,
    maxWidth: sizes.sheet,
    padding: space.md,
  },
  message: { flexShrink: 1 },
});
