// Each is spelled as its partial index is, with no parameter, so that the planner can use that index.
import { sql } from 'drizzle-orm';

import { doses, items } from './tables';

export const isOnHand = sql`${items.qtyUnits} > 0`;
export const isOwed = sql`${doses.owed} > 0`;
export const isIncomplete = sql`${doses.missing} <> '{}'`;
