// Exports the iOS and Android bundles, and fails if one holds code that must not ship.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { runExpo } from '../../dev/expo.mts';

const ROOT = join(import.meta.dirname, '../..');
const MUST_NOT_SHIP =
  /^\/?(dev|test|server|core\/test)\/|node_modules\/(zod|react-native-web|barcode-detector)\//;

const readExported = async (path: string) =>
  JSON.parse(await readFile(join(ROOT, 'dist', path), 'utf8'));

await runExpo(ROOT, ['export', '--no-bytecode', '--no-minify', '--source-maps']);
const { fileMetadata } = await readExported('metadata.json');

for (const platform of ['ios', 'android']) {
  const sources: string[] = (await readExported(`${fileMetadata[platform].bundle}.map`)).sources;
  assert(
    sources.some((source) => /^\/?src\/device\/native\//.test(source)),
    `The ${platform} source map does not list the native device code`,
  );
  const strays = sources.filter((source) => MUST_NOT_SHIP.test(source));
  assert(strays.length === 0, `The ${platform} bundle holds:\n${strays.join('\n')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/, the server or zod`);
}
