import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/** Keeps uploads in a temp folder, and names them by file URL. */
export class TempMedia {
  private readonly folder = mkdtempSync(path.join(tmpdir(), 'vialtrail-media-'));

  save(content: Uint8Array) {
    const file = path.join(this.folder, randomUUID());
    writeFileSync(file, content);
    return pathToFileURL(file).href;
  }

  read(url: string) {
    return readFileSync(fileURLToPath(url));
  }

  remove() {
    rmSync(this.folder, { recursive: true });
  }
}
