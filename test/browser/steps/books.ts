import type { Page } from '@playwright/test';
import type { WorkingSet } from '@vialtrail/core/contract/workingSet';

import { openRecord, readPrintedRecord } from './records';

/** The printed registers of both schedule groups: by drug, what came in, went out and is left. */
export async function readRegister(page: Page) {
  const lines: Record<string, number[]> = {};
  for (const schedules of ['Schedule II', 'Schedules III–V'] as const) {
    await openRecord(page, 'Register', { schedules });
    for (const row of (await readPrintedRecord(page)).tables.Reconciliation ?? [])
      lines[String(row.drug)] = [row.in, row.out, row.closing].map(Number);
  }
  return lines;
}

/** The server's stock on hand: by kit or unit, the units of each drug. */
export async function balancesOf(admin: { read: (path: string) => Promise<WorkingSet> }) {
  const { items, kits, units, drugs } = await admin.read('/working-set');
  const names = new Map([...kits, ...units, ...drugs].map(({ id, name }) => [id, name]));
  const balances: Record<string, Record<string, number>> = {};
  for (const { kitId, unitId, drugId, qtyUnits } of items.filter((item) => item.qtyUnits > 0)) {
    const place = (balances[String(names.get(kitId ?? unitId))] ??= {});
    const drug = String(names.get(drugId));
    place[drug] = (place[drug] ?? 0) + qtyUnits;
  }
  return balances;
}
