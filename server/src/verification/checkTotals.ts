import { dateText } from '@vialtrail/core/words/dates';

import type { Transaction } from '../db/connection';
import { openScope } from '../reports/machinery/scope';
import { selectMismatchedDates } from '../reports/totals/store';

import type { Findings } from './findings';

/** Checks the stored daily totals, which give a register its opening balance, against the events. */
export async function checkTotals(
  tx: Transaction,
  companyId: string,
  findings: Findings,
): Promise<void> {
  const query = await selectMismatchedDates(await openScope(tx, companyId));
  await findings.addEach<{ date: string }>(tx, query, ({ date }) => ({
    record: 'report',
    id: date,
    itemId: null,
    message: `The totals of ${dateText(date)} are not what that day’s events give`,
  }));
}
