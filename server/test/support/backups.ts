// The commands of docs/operations.md.
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const run = promisify(execFile);

export const dumpDatabase = (url: string, file: string) =>
  run('pg_dump', ['--format=custom', `--file=${file}`, url]);

export const restoreDatabase = (file: string, url: string) =>
  run('pg_restore', [
    '--no-owner',
    '--no-privileges',
    '--single-transaction',
    `--dbname=${url}`,
    file,
  ]);
