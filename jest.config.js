const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const SOURCES = '\\.[jt]sx?$';
// Flow syntax and `jest.mock` hoisting need Babel. esbuild transforms the rest many times faster.
const BABEL_SOURCES =
  '/(test/native|node_modules/(react-native|@react-native|@react-native-community|jest-expo))/.*\\.[jt]sx?$';

function createProject({ watchPlugins, ...preset }) {
  const [transformer, options] = preset.transform[SOURCES];
  return {
    ...preset,
    testMatch: ['<rootDir>/test/native/*.test.ts'],
    modulePaths: ['<rootDir>/node_modules/expo/node_modules'],
    // The first matching pattern applies.
    transform: {
      // A platform's preset leaves `presets` to a Babel config, which the app has no need of.
      [BABEL_SOURCES]: [
        transformer,
        { ...options, presets: ['module:expo/internal/babel-preset'] },
      ],
      ...preset.transform,
      [SOURCES]: ['<rootDir>/test/native/support/esbuildTransformer.js', options.caller],
    },
    transformIgnorePatterns: [
      ...preset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('|expo|', '|expo|gifted-charts-core|'),
      ),
      // React's renderers are large and already compiled.
      '/react-native/Libraries/Renderer/implementations/',
    ],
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
  projects: [getIOSPreset(), getAndroidPreset()].map(createProject),
  maxWorkers: 2,
  testTimeout: 120_000,
};
