const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const SOURCES = '\\.[jt]sx?$';

function projectOn({ watchPlugins, ...preset }) {
  const [transformer, options] = preset.transform[SOURCES];
  return {
    ...preset,
    testMatch: ['<rootDir>/test/native/*.test.ts'],
    modulePaths: ['<rootDir>/node_modules/expo/node_modules'],
    // A platform's preset leaves this to a Babel config, which the app has no need of.
    transform: {
      ...preset.transform,
      [SOURCES]: [transformer, { ...options, presets: ['module:expo/internal/babel-preset'] }],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('|expo|', '|expo|gifted-charts-core|'),
    ),
    // React Native's networking globals go in before Expo's, as on a device.
    setupFiles: preset.setupFiles.toSpliced(
      -1,
      0,
      require.resolve('react-native/Libraries/Core/setUpXHR'),
    ),
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
  };
}

module.exports = {
  projects: [getIOSPreset(), getAndroidPreset()].map(projectOn),
  maxWorkers: 2,
  testTimeout: 120_000,
};
