import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native/pure';
import { File, Paths } from 'expo-file-system';
import { launchCameraAsync } from 'expo-image-picker';
import { cloneElement } from 'react';
import { AppRegistry, Dimensions } from 'react-native';

import type { Notifier } from '../../../src/sync/alerts/notifier';

import { ADMIN, PASSWORD } from './agency';
import { PadWebView } from './PadWebView';

const WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 };
Dimensions.set({ window: WINDOW, screen: WINDOW });

const register = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../../index');
const [, provideRoot] = register.mock.calls.find(([name]) => name === 'main');

/** Starts what the production entry registered. */
export function launch(notifier?: Notifier) {
  return renderAsync(cloneElement(provideRoot()(), { notifier }));
}

export const quit = () => screen.unmountAsync();

/** Leaves the keychain, as iOS does. */
export async function uninstall() {
  await quit();
  await AsyncStorage.clear();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
}

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}

export async function type(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const heading = (name: string | RegExp) => screen.findByRole('heading', { name });

export async function chooseServer() {
  await type('Server address', 'vialtrail.test');
  await tap('Connect');
  await screen.findByRole('button', { name: 'Server: vialtrail.test' });
}

export async function signIn(password = PASSWORD) {
  await type('User ID', ADMIN.userId);
  await type('Password', password);
  await tap('Sign in');
}

let scans = 0;

/** Holds a code before the camera of the scanner that has this label. */
export async function scan(label: string, data: string) {
  await screen.findByLabelText(label);
  // A minute on each time, since a code that was in view a moment ago is not read again.
  const later = Date.now() + ++scans * 60_000;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(later);
  fireEvent(screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', { data });
  clock.mockRestore();
}

export async function photograph({ name }: { name: string }) {
  const photo = new File(Paths.cache, `${name}.jpg`);
  photo.write(`face of ${name}`);
  jest.mocked(launchCameraAsync).mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: photo.uri, width: 3000, height: 4000 }],
  });
  await tap(`Take photo: Photo of ${name}`);
  await screen.findByRole('button', { name: `Retake: Photo of ${name}` });
}

export async function penDown({ name }: { name: string }) {
  const layout = { width: 600, height: 220 };
  fireEvent(await screen.findByLabelText('Signature pad'), 'layout', { nativeEvent: { layout } });
  const pad = screen.UNSAFE_getByType(PadWebView);
  // A touch reaches every view around the pad, where fireEvent stops at the first.
  const touch = (handler: string) =>
    act(() => {
      for (let view = pad; view; view = view.parent) {
        if (typeof view.type === 'string') view.props[handler]?.();
      }
    });
  touch('onTouchStart');
  act(() => pad.instance.startStroke(`signature of ${name}`));
  return {
    lift() {
      touch('onTouchEnd');
      act(() => pad.instance.endStroke());
    },
    interrupt: () => touch('onTouchCancel'),
  };
}
