import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const candidates = COMMANDS.flatMap((command) => folders.map((folder) => join(folder, command)));
  const found = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!found) throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its program file.');
  return found;
}
