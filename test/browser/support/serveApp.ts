import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { extname, join } from 'node:path';

import type { FullConfig } from '@playwright/test';

import { DEV_ROOT, runExpo } from '../../../dev/expo.mts';

const EXPORT = join(DEV_ROOT, 'dist');

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
  '.wasm': 'application/wasm',
};

/**
 * Exports the app once and serves it to every test. APP_URL names a running Metro to use instead,
 * and REUSE_EXPORT=1 serves the last export.
 */
export default async function serveApp({ metadata }: FullConfig) {
  if (process.env.APP_URL) return;
  if (!process.env.REUSE_EXPORT) {
    // Metro's default on two cores is one worker.
    const exportArgs = ['export', '--platform', 'web', '--max-workers', '2'];
    // Minifying is slow, and only the benchmark needs it.
    await runExpo(DEV_ROOT, metadata.minify ? exportArgs : [...exportArgs, '--no-minify']);
  }

  const site = createServer(async (request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://app');
    const file = join(EXPORT, pathname === '/' ? 'index.html' : pathname);
    const content = await readFile(file).catch(() => null);
    response.writeHead(content ? 200 : 404, {
      'content-type': CONTENT_TYPES[extname(file)] ?? 'application/octet-stream',
      // From the cache, the app starts with no network, as an installed one does.
      'cache-control': 'max-age=3600',
    });
    response.end(content);
  });
  await once(site.listen(0, '127.0.0.1'), 'listening');
  process.env.APP_URL = `http://127.0.0.1:${(site.address() as AddressInfo).port}`;
  return () => void site.close();
}
