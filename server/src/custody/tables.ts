import type { Action } from '@vialtrail/core/contract/actions';
import type { ErrorBody } from '@vialtrail/core/contract/common';
import type { Recorded } from '@vialtrail/core/contract/discrepancies';
import type { EventDetails } from '@vialtrail/core/contract/events';
import type {
  AmountUnit,
  DrugForm,
  EventFlag,
  EventType,
  Schedule,
} from '@vialtrail/core/vocabulary';
import { isNotNull, sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  json,
  jsonb,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';
import { items } from '../stock/tables';

// These tables name staff, units and drugs without foreign keys: the rules have just looked each one
// up, none is ever deleted, and the checks would make every writer share locks on the same few rows.

/** A first answer. Its events never change, so their ids stand for them. */
export interface KeptAnswer extends Omit<Recorded, 'events'> {
  eventIds: string[];
  heldBecause?: ErrorBody;
}

/** Every action, resolution and abandoned count that was taken in, by the id its device gave it. */
export const actions = pgTable('actions', {
  id: uuid().primaryKey(),
  companyId: uuid().notNull(),
  sentBy: uuid().notNull(),
  receivedAt: instant().notNull(),
  /** Tells a resend from another request under the same id. */
  contentHash: text().notNull(),
  answer: json().$type<KeptAnswer>().notNull(),
  /** The whole action, if it was held for review. */
  held: jsonb().$type<Action>(),
});

export const events = pgTable(
  'events',
  {
    /** The order of writing. See `settledPosition` before resuming from one. */
    position: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    id: uuid().primaryKey(),
    companyId: uuid().notNull(),
    itemId: uuid()
      .notNull()
      .references(() => items.id),
    actionId: uuid().notNull(),
    at: instant().notNull(),
    recordedAt: instant().notNull(),
    effectiveAt: instant().notNull(),
    seq: integer().notNull(),
    qty: integer().notNull(),
    delta: integer().notNull(),
    balance: integer().notNull(),
    drugId: uuid().notNull(),
    unitId: uuid().notNull(),
    custodianId: uuid().notNull(),
    actorId: uuid().notNull(),
    recordedBy: uuid().notNull(),
    type: text().$type<EventType>().notNull(),
    witnessId: uuid(),
    kitId: uuid(),
    fromUnitId: uuid(),
    fromStaffId: uuid(),
    toUnitId: uuid(),
    toStaffId: uuid(),
    doseId: uuid(),
    victimId: uuid(),
    countedQty: integer(),
    expectedQty: integer(),
    amount: numeric({ mode: 'number' }),
    amountUnit: text().$type<AmountUnit>(),
    drugName: text().notNull(),
    concentration: text().notNull(),
    schedule: text().$type<Schedule>().notNull(),
    form: text().$type<DrugForm>().notNull(),
    flags: text().array().$type<EventFlag[]>().notNull(),
    details: jsonb().$type<EventDetails>().notNull(),
    note: text(),
    deviceId: text().notNull(),
    photoUrl: text(),
    signatureUrl: text().notNull(),
    actorPhotoUrl: text(),
    actorStatement: text(),
    witnessSignatureUrl: text(),
    witnessPhotoUrl: text(),
    witnessStatement: text(),
    /** Covers the id and content of every picture of its action. */
    picturesHash: text().notNull(),
    hashVersion: integer().notNull(),
    hash: text().notNull(),
  },
  (table) => {
    const byTime = [table.effectiveAt, table.position] as const;
    return [
      uniqueIndex('events_chain').on(table.itemId, table.seq),
      index('events_by_position').on(table.companyId, table.position),
      index('events_by_time').on(table.companyId, ...byTime),
      index('events_of_type').on(table.companyId, table.type, ...byTime),
      index('events_of_action').on(table.actionId),
      index('events_of_actor').on(table.actorId, ...byTime),
      index('events_of_witness')
        .on(table.witnessId, ...byTime)
        .where(isNotNull(table.witnessId)),
      index('events_from_other')
        .on(table.fromStaffId, ...byTime)
        .where(sql`${table.fromStaffId} <> ${table.actorId}`),
      index('events_to_other')
        .on(table.toStaffId, ...byTime)
        .where(sql`${table.toStaffId} <> ${table.actorId}`),
      index('events_of_dose').on(table.doseId).where(isNotNull(table.doseId)),
      index('events_of_victim').on(table.victimId).where(isNotNull(table.victimId)),
      index('events_of_kit')
        .on(table.kitId, ...byTime)
        .where(isNotNull(table.kitId)),
      index('events_of_flag')
        .using('gin', table.flags)
        .where(sql`${table.flags} <> '{}'`),
      index('events_flagged_by_time')
        .on(table.companyId, ...byTime, table.flags, table.type)
        .where(sql`${table.flags} <> '{}'`),
      index('events_zero_balance')
        .on(table.companyId, table.effectiveAt, table.itemId)
        .where(sql`${table.balance} = 0`),
      index('events_moving_drug')
        .on(table.drugId, ...byTime)
        .where(sql`${table.delta} <> 0 or ${table.fromUnitId} <> ${table.unitId}`),
    ];
  },
);
