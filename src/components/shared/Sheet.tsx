import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, sizes, space } from '../../theme/theme';

import { IconButton } from './Button';
import { ButtonBar } from './ButtonBar';
import { FormScrollView } from './FormScrollView';
import { ModalLayer } from './ModalLayer';
import { askToDiscard } from './modalStore';
import { Notice } from './Notice';
import { Text } from './Text';
import { useIsWide } from './useIsWide';

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Asks before closing. */
  dirty?: boolean;
  /** Buttons that stay in view. */
  footer?: ReactNode;
  /** A failed save, shown above the footer's buttons. */
  error?: string | null;
  /** A tall body that does not scroll, for a ListCard. */
  fill?: boolean;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Sheet({
  title,
  subtitle,
  onClose,
  dirty,
  footer,
  error,
  fill,
  children,
}: Props): ReactElement {
  const wide = useIsWide();
  const close = async (): Promise<void> => {
    if (!dirty || (await askToDiscard())) onClose();
  };

  return (
    <ModalLayer
      label={title}
      placement={wide ? 'centre' : 'bottom'}
      onRequestClose={close}
      style={[styles.sheet, fill && styles.tall]}
    >
      <View style={styles.header}>
        <View style={styles.fill}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
        <IconButton icon="close" label="Close" onPress={close} />
      </View>
      {fill ? (
        <View style={[styles.body, styles.fill]}>{children}</View>
      ) : (
        <FormScrollView contentContainerStyle={styles.body}>{children}</FormScrollView>
      )}
      {footer ? (
        <View style={styles.footer}>
          <Notice tone="red" message={error} />
          <ButtonBar>{footer}</ButtonBar>
        </View>
      ) : null}
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  sheet: { maxWidth: sizes.sheet },
  tall: { height: 680 },
  fill: { flex: 1 },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.gap,
    padding: space.inset,
    paddingBottom: space.gap,
  },
  body: { gap: space.md, padding: space.inset, paddingTop: space.xs },
  footer: {
    borderTopColor: palette.line,
    borderTopWidth: 1,
    gap: space.gap,
    paddingHorizontal: space.inset,
    paddingVertical: space.md,
  },
});
