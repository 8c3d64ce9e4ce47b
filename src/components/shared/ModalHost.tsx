import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { ConfirmDialog } from './ConfirmDialog';
import { useModals } from './modalStore';
import { Toast } from './Toast';

/** iOS drops a second Modal, so every sheet, picker and dialog is a layer in this one. */
export function ModalHost({ children }: { children: ReactNode }): ReactElement {
  const covered = useModals(({ layers }) => layers.size > 0);
  return (
    <View style={styles.fill}>
      <View aria-hidden={covered} style={styles.fill}>
        {children}
      </View>
      <ConfirmDialog />
      {covered ? <Layers /> : <Toast />}
    </View>
  );
}

function Layers(): ReactElement {
  const layers = [...useModals((modals) => modals.layers)];
  const top = layers.at(-1)?.[1];
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={top?.label}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={top?.onRequestClose}
    >
      {layers.map(([id, layer]) => (
        <View key={id} aria-hidden={layer !== top} style={StyleSheet.absoluteFill}>
          {layer.content}
        </View>
      ))}
      <Toast />
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
