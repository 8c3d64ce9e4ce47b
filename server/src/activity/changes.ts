import { isDeepStrictEqual } from 'node:util';

import type { Deed } from './log';

function shown(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return value === null || value === '' ? 'none' : String(value);
}

/** The log line for an edit, naming each labelled field that changed. No line if none did. */
export function editOf<Row>(
  { topic, name }: { topic: Deed['topic']; name: string },
  before: Row,
  after: Row,
  labels: Partial<Record<keyof Row, string>>,
): Deed[] {
  const changes = (Object.keys(labels) as (keyof Row)[])
    .filter((field) => !isDeepStrictEqual(before[field], after[field]))
    .map((field) =>
      after[field] instanceof Object
        ? labels[field]
        : `${labels[field]} from ${shown(before[field])} to ${shown(after[field])}`,
    );
  if (changes.length === 0) return [];
  return [{ topic, did: `changed the ${topic} ${name}`, detail: changes.join(', ') }];
}
