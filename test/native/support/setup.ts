// The parts of the system that jest-expo's presets leave out, or leave without any behaviour.
import 'react-native-gesture-handler/jestSetup';

import * as matchers from '@testing-library/react-native/matchers';
import { configure } from '@testing-library/react-native/pure';
import { NativeModules } from 'react-native';

expect.extend(matchers);
configure({ asyncUtilTimeout: 20_000 });

// The app rests for seconds between fetches, which must not keep Jest from exiting.
const startTimer = setTimeout;
globalThis.setTimeout = (...timer) => startTimer(...timer).unref();

for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${picker}Picker`] = { open: jest.fn(), dismiss: jest.fn() };
}

// As in a release build.
jest.mock('expo/src/launch/withDevTools', () => ({ withDevTools: (root) => root }));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [{ granted: true }, async () => ({ granted: true })],
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri) => ({
      resize: () => ({ renderAsync: async () => ({ saveAsync: async () => ({ uri }) }) }),
    }),
  },
}));

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('./notificationCentre').notificationCentre,
}));

jest.mock('react-native-webview', () => ({
  WebView: jest.requireActual('./PadWebView').PadWebView,
}));
