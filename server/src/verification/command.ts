import type { Fault, Verification } from '@vialtrail/core/contract/verification';
import { countText } from '@vialtrail/core/words/quantities';

import { companies } from '../company/tables';

import { type Verifier, verifyLedger } from './verify';

function faultLine({ record, id, itemId, seal, message }: Fault): string {
  const ofItem = itemId && record !== 'item' ? ` of item ${itemId}` : '';
  return `  ${record} ${id}${ofItem}${seal ? ` (${seal})` : ''}: ${message}`;
}

function report(name: string, result: Verification): string[] {
  const { sound, events, items, pictures, faultCount, faults, lastCheckpoint: last } = result;
  const verdict = sound ? 'sound' : `FAILED with ${countText(faultCount, 'fault')}`;
  const read = [
    countText(events, 'event'),
    countText(items, 'item'),
    countText(pictures, 'picture'),
  ];
  return [
    `${name}: ${verdict} (${read.join(', ')})`,
    last ? `  Last checkpoint: ${last.number}, ${last.at}, ${last.code}` : '  No checkpoint yet',
    ...faults.map(faultLine),
    ...(faultCount > faults.length ? [`  and ${faultCount - faults.length} more`] : []),
  ];
}

/** Prints a report on each company's ledger. True if all of them are sound. */
export async function verifyEveryLedger(
  verifier: Verifier,
  print: (line: string) => void,
): Promise<boolean> {
  const all = await verifier.db.select().from(companies).orderBy(companies.name);
  if (all.length === 0) print('This database holds no company.');
  let allSound = true;
  for (const { id, name } of all) {
    const result = await verifyLedger(verifier, { companyId: id });
    // Stored text must not be able to redraw the terminal, or add lines to the report.
    for (const line of report(name, result)) print(line.replace(/\p{Control}/gu, ' '));
    allSound &&= result.sound;
  }
  return allSound;
}
