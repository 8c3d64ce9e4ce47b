import Papa from 'papaparse';

import type { Client } from './client';

/** Follows a report's cursor to its end. */
export async function everyRow(client: Client, path: string, limit: number) {
  const rows = [];
  let cursor = '';
  do {
    const page = await client.read(`${path}&limit=${limit}${cursor && `&cursor=${cursor}`}`);
    if (page.rows.length > limit) throw new Error(`A page of ${path} is over its limit`);
    rows.push(...page.rows);
    cursor = page.next;
  } while (cursor);
  return rows;
}

export async function csvRows(client: Client, path: string) {
  const text: string = await client.read(`${path}&format=csv`);
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

/** The values under some keys, to compare rows as a table. */
export function cells(rows: Record<string, unknown>[], ...keys: string[]) {
  return rows.map((row) => keys.map((key) => row[key] ?? null));
}
