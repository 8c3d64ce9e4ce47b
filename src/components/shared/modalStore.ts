import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

interface Layer {
  label: string;
  content: ReactNode;
  onRequestClose: () => void;
}

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface ToastMessage {
  message: string;
  tone: 'green' | 'red';
}

interface Modals {
  /** Lowest first. */
  layers: ReadonlyMap<string, Layer>;
  question: (Confirmation & { answer: (confirmed: boolean) => void }) | null;
  toast: ToastMessage | null;
}

export const useModals = create<Modals>(() => ({ layers: new Map(), question: null, toast: null }));

export function putLayer(id: string, layer: Layer): void {
  useModals.setState(({ layers }) => ({ layers: new Map(layers).set(id, layer) }));
}

export function dropLayer(id: string): void {
  useModals.setState(({ layers }) => ({
    layers: new Map([...layers].filter(([key]) => key !== id)),
  }));
}

export function askToConfirm(confirmation: Confirmation): Promise<boolean> {
  useModals.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useModals.setState({ question: null });
      resolve(confirmed);
    };
    useModals.setState({ question: { ...confirmation, answer } });
  });
}

export function askToDiscard(): Promise<boolean> {
  return askToConfirm({
    title: 'Discard what you entered?',
    message: 'It has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
  });
}

export function showToast(message: string, tone: ToastMessage['tone'] = 'green'): void {
  AccessibilityInfo.announceForAccessibility(message);
  useModals.setState({ toast: { message, tone } });
}
