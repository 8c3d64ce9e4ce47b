import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from 'expo/config-plugins';

import { version } from './package.json';

const appId = process.env.VIALTRAIL_APP_ID ?? 'app.vialtrail.admin';
const allowHttp = process.env.VIALTRAIL_ALLOW_HTTP === '1';

const cameraPermission =
  'Vialtrail uses the camera to scan seals, badges and drug packs, and to photograph staff and bags for the custody record.';
const photosPermission =
  'Vialtrail adds the photo that you choose to a staff profile or the custody record.';

const config: ExpoConfig = {
  name: 'Vialtrail',
  slug: 'vialtrail',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: allowHttp },
      NSLocalNetworkUsageDescription:
        "Vialtrail connects to your organisation's server when it is on this network.",
    },
  },
  android: {
    package: appId,
    // Unsent signatures and the staff list stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#78350F',
    },
    // Expo's template and libraries declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Before Android 10, expo-image-picker cannot open the camera without the storage permission.
    ['expo-build-properties', { android: { minSdkVersion: 29, usesCleartextTraffic: allowHttp } }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-notifications', { icon: './assets/alert-icon.png', color: '#92400E' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: '#FAF7F2' },
    ],
  ],
};

// expo-notifications claims the push entitlement, which local alerts do not need.
const withoutPush: ConfigPlugin = (app) =>
  withEntitlementsPlist(app, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

// Else Android restarts the screen, and drops a half-signed flow, when a Bluetooth scanner wakes.
const withScanners: ConfigPlugin = (app) =>
  withAndroidManifest(app, (manifest) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults).$;
    const handled = activity['android:configChanges']?.split('|') ?? [];
    activity['android:configChanges'] = [...new Set([...handled, 'navigation'])].join('|');
    return manifest;
  });

export default withScanners(withoutPush(config));
