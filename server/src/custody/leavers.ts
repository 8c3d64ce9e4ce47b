// A statement is stored as it was signed, so a deleted account's name is hidden as it is read.
import type { Action, Signer } from '@vialtrail/core/contract/actions';
import type { CustodyEvent } from '@vialtrail/core/contract/events';
import { DELETED_USER } from '@vialtrail/core/vocabulary';
import { and, eq, inArray, isNotNull, type SQL } from 'drizzle-orm';

import type { Queryable } from '../db/connection';
import { staff } from '../staff/tables';

async function nameHider(db: Queryable, among: SQL): Promise<(statement: string) => string> {
  const leavers = await db
    .select({ name: staff.retainedName })
    .from(staff)
    .where(and(among, isNotNull(staff.retainedName)));
  const patterns = leavers
    .map(({ name }) => name?.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'))
    .map((name) => new RegExp(`(?<![\\p{L}\\d])${name}(?![\\p{L}\\d])`, 'gu'));
  return (statement) =>
    patterns.reduce((text, pattern) => text.replace(pattern, DELETED_USER), statement);
}

export async function hideLeaversInEvents(
  db: Queryable,
  events: CustodyEvent[],
): Promise<CustodyEvent[]> {
  const leaverIds = events.flatMap((event) =>
    (['actor', 'witness', 'fromStaff', 'toStaff'] as const)
      .filter((part) => event[`${part}Name`] === DELETED_USER)
      .flatMap((part) => event[`${part}Id`] ?? []),
  );
  if (leaverIds.length === 0) return events;
  const hide = await nameHider(db, inArray(staff.id, [...new Set(leaverIds)]));
  return events.map((event) => ({
    ...event,
    actorStatement: event.actorStatement && hide(event.actorStatement),
    witnessStatement: event.witnessStatement && hide(event.witnessStatement),
  }));
}

export async function hideLeaversInAction(
  db: Queryable,
  companyId: string,
  action: Action,
): Promise<Action> {
  const hide = await nameHider(db, eq(staff.companyId, companyId));
  const shown = (signer: Signer): Signer => ({
    ...signer,
    statement: signer.statement && hide(signer.statement),
  });
  return {
    ...action,
    actor: shown(action.actor),
    witness: action.witness && shown(action.witness),
  };
}
