import { readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const HERE = fileURLToPath(new URL('.', import.meta.url));

export const keptVersions = () => readdirSync(HERE).filter((name) => /^\d/.test(name));

export function filesOf(version: string) {
  const folder = path.join(HERE, version);
  return {
    folder,
    database: path.join(folder, 'database.dump'),
    outbox: path.join(folder, 'outbox.json'),
    expected: path.join(folder, 'expected.json'),
    picture: (name: string) => path.join(folder, 'pictures', name),
  };
}
