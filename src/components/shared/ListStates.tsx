import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, space, type Tone, tones } from '../../theme/theme';

import { Button, type ButtonProps } from './Button';
import { type IconName, IconNode } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({
  title,
  message,
  icon = 'file-tray-outline',
  tone,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.empty}>
      <IconNode icon={icon} tone={tone} size={56} />
      <View style={styles.words}>
        <Text variant="lead" style={styles.title}>
          {title}
        </Text>
        {message ? (
          <Text tone="neutral" style={styles.message}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

interface FailureProps {
  error: { message: string };
  onRetry?: () => void;
}

export function LoadFailure({ error, onRetry }: FailureProps): ReactElement {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="red"
      title="This didn’t load"
      message={error.message}
      action={onRetry && { label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}

export function Skeleton({ rows = 5 }: { rows?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} style={[styles.ghostRow, { opacity: 1 - index / (rows + 1) }]}>
          <View style={[styles.ghost, styles.ghostNode]} />
          <View style={styles.ghostWords}>
            <View style={[styles.ghost, styles.ghostTitle]} />
            <View style={[styles.ghost, styles.ghostCaption]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    flexGrow: 1,
    gap: space.md,
    justifyContent: 'center',
    padding: space.lg,
  },
  words: { gap: space.xs, maxWidth: 360 },
  title: { fontWeight: '600', textAlign: 'center' },
  message: { textAlign: 'center' },
  ghostRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.gap,
    height: 63,
    paddingHorizontal: space.inset,
  },
  ghost: { backgroundColor: tones.neutral.tint, borderRadius: radii.round },
  ghostNode: { height: sizes.node, width: sizes.node },
  ghostWords: { flex: 1, gap: space.sm },
  ghostTitle: { height: 12, width: '60%' },
  ghostCaption: { height: 10, width: '35%' },
});
