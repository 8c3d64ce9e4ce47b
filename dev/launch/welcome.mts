import { ROLE_LABELS } from '@vialtrail/core/words/labels';

import type { SampleLogin } from '../samples/loadSamples.mts';

function columns(rows: string[][]): string {
  const widthOf = (column: number): number =>
    Math.max(...rows.map((row) => row[column]?.length ?? 0));
  return rows
    .map((row) =>
      `  ${row.map((cell, column) => cell.padEnd(widthOf(column))).join('   ')}`.trimEnd(),
    )
    .join('\n');
}

export const LOGIN_HEADINGS = ['User ID', 'Password', 'Role', 'Organization'];

export function loginCells({ userId, password, role, organisation }: SampleLogin): string[] {
  return [userId, password, ROLE_LABELS[role], organisation ?? 'None yet: set up your own'];
}

export function welcomeText(addresses: Record<string, string>, logins: SampleLogin[]): string {
  return [
    '\nVialtrail is running.',
    columns(Object.entries(addresses)),
    'Test logins:',
    columns([LOGIN_HEADINGS, ...logins.map(loginCells)]),
    'Press Ctrl-C to stop.',
  ].join('\n\n');
}
