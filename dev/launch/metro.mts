import { setTimeout as pause } from 'node:timers/promises';

import { DEV_ROOT, runExpo } from '../expo.mts';

import { LOOPBACK } from './ports.mts';

const POLL_MS = 300;

/** Asks for the bundle ahead of the browser, which would show a blank page while it is built. */
async function buildBundle(address: string): Promise<void> {
  let page: Response | null;
  while (!(page = await fetch(address).catch(() => null))) await pause(POLL_MS);
  const [, script = ''] = /<script src="([^"]+)"/.exec(await page.text()) ?? [];
  const bundle = await fetch(new URL(script, address));
  const content = await bundle.text();
  if (!bundle.ok) console.error('The app does not build:', content);
}

/** Serves the app for as long as this process runs, and gives its address once it is built. */
export async function startMetro(
  port: number,
  serverUrl: string,
  onCrash: (error: unknown) => void,
): Promise<string> {
  const metro = runExpo(DEV_ROOT, ['start', '--localhost', '--port', String(port)], {
    EXPO_PUBLIC_SERVER_ADDRESS: serverUrl,
  });
  metro.catch(onCrash);
  process.on('exit', () => metro.child.kill());

  const address = `http://${LOOPBACK}:${port}`;
  await buildBundle(address);
  return address;
}
