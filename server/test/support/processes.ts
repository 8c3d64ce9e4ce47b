import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import packageJson from '../../../package.json' with { type: 'json' };

import { TEST_SECRET } from './server';

type Environment = Record<string, string | undefined>;

const HEAP_LIMIT_FLAG = `--max-old-space-size=${packageJson.config.serverHeapLimitMb}`;

function fromSource(entry: string) {
  return ['--import', 'tsx', fileURLToPath(new URL(`../../src/${entry}.ts`, import.meta.url))];
}

function launch(nodeArguments: string[], environment: Environment) {
  const env = {
    ...process.env,
    SERVER_SECRET: TEST_SECRET,
    HOST: '127.0.0.1',
    PORT: '0',
    DATABASE_POOL_SIZE: '4',
    ...environment,
  };
  const child = spawn(process.execPath, [HEAP_LIMIT_FLAG, ...nodeArguments], { env });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  return { child, ended };
}

export const runAdminCommand = (environment: Environment, ...args: string[]) =>
  launch([...fromSource('admin'), ...args], environment).ended;

/** The production entry point in a process of its own. Rejects with its message if it cannot start. */
export async function spawnServer(environment: Environment, bundle?: string) {
  const { child, ended } = launch(bundle ? [bundle] : fromSource('main'), environment);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (text) => {
      const address = /listening at (http:[^"]+)/.exec(text)?.[1];
      if (address) resolve(address);
    });
    ended.then(({ stderr }) => reject(new Error(stderr)));
  });
  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }
  return { url, pid: child.pid, stop };
}
