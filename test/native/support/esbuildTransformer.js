const path = require('node:path');

const { transformSync } = require('esbuild');

const LOADERS = { '.js': 'jsx', '.jsx': 'jsx', '.ts': 'ts', '.tsx': 'tsx' };

/** A Jest transformer for sources that need neither Flow nor `jest.mock` hoisting. */
module.exports = {
  process(source, sourcefile, { transformerConfig: { platform } }) {
    return transformSync(source, {
      sourcefile,
      loader: LOADERS[path.extname(sourcefile)],
      format: 'cjs',
      jsx: 'automatic',
      sourcemap: true,
      supported: { 'dynamic-import': false },
      // These two match babel-preset-expo.
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    });
  },
};
