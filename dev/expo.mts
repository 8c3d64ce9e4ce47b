import { execFile, type PromiseWithChild } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

export const DEV_ROOT = import.meta.dirname;

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line in a project, with no account, telemetry or desktop debugger. */
export function runExpo(
  project: string,
  args: string[],
  settings: Record<string, string> = {},
): PromiseWithChild<unknown> {
  return promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
    cwd: project,
    maxBuffer: Infinity,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...settings,
    },
  });
}
