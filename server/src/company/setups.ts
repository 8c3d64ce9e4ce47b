import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { type Setup, setupFileSchema } from '@vialtrail/core/contract/setups';

const corePackage = createRequire(import.meta.url).resolve('@vialtrail/core/package.json');
const folder = path.join(path.dirname(corePackage), 'setups');

/** Each file in core/setups is a setup. */
export const SETUPS: Setup[] = readdirSync(folder)
  .filter((file) => file.endsWith('.json'))
  .map((file) => ({
    id: path.basename(file, '.json'),
    ...setupFileSchema.parse(JSON.parse(readFileSync(path.join(folder, file), 'utf8'))),
  }))
  .sort((a, b) => a.order - b.order);
