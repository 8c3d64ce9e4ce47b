import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';
import { afterAll } from 'vitest';

const inServer = (file: string) => fileURLToPath(new URL(`../../${file}`, import.meta.url));

/** The production entry point as one file, which starts several times faster than its sources. */
export async function bundleServer() {
  // As deep as src/db, from where the migrations are found.
  const outfile = inServer(`dist/${randomUUID()}/main.mjs`);
  afterAll(() => rm(path.dirname(outfile), { recursive: true }));
  await build({
    entryPoints: [inServer('src/main.ts')],
    outfile,
    bundle: true,
    minify: true,
    platform: 'node',
    format: 'esm',
    external: ['sharp', '@node-rs/argon2'],
    banner: {
      js: `const require = process.getBuiltinModule('module').createRequire(import.meta.url);`,
    },
  });
  return outfile;
}
