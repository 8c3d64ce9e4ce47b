import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '../../theme/theme';

import { Button } from './Button';
import { ModalLayer } from './ModalLayer';
import { useModals } from './modalStore';
import { Inline } from './Stack';
import { Text } from './Text';

export function ConfirmDialog(): ReactElement | null {
  const question = useModals((modals) => modals.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger, answer } = question;

  return (
    <ModalLayer
      label={title}
      placement="centre"
      onRequestClose={() => answer(false)}
      style={styles.dialog}
    >
      <ScrollView contentContainerStyle={styles.body}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {message ? <Text tone="neutral">{message}</Text> : null}
        <Inline gap="gap" style={styles.buttons}>
          <Button
            variant="secondary"
            label={cancelLabel}
            onPress={() => answer(false)}
            style={styles.button}
          />
          <Button
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
            style={styles.button}
          />
        </Inline>
      </ScrollView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  dialog: { maxWidth: 420 },
  body: { gap: space.sm, padding: space.lg },
  buttons: { marginTop: space.md },
  button: { flexGrow: 1 },
});
