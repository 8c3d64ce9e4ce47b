import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

export const LOOPBACK = '127.0.0.1';

async function tryPort(port: number): Promise<number> {
  const probe = createServer().listen(port, LOOPBACK);
  await once(probe, 'listening');
  const address = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return address.port;
}

/** The port that a setting names, else the usual one, else any that is free. */
export async function choosePort(setting: string, usual: number): Promise<number> {
  const named = process.env[setting];
  if (!named) return tryPort(usual).catch(() => tryPort(0));
  return tryPort(Number(named)).catch(() => {
    throw new Error(`${setting} is ${named}, which is not a free port.`);
  });
}
