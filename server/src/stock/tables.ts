import type { Paperwork } from '@vialtrail/core/contract/actions';
import type { Par } from '@vialtrail/core/contract/directory';
import type { Dose } from '@vialtrail/core/contract/stock';
import type { EndState, ItemState } from '@vialtrail/core/vocabulary';
import { isNotNull, type SQL, sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { companies } from '../company/tables';
import { changed, instant } from '../db/columns';
import { drugs, units, vendors } from '../directory/tables';
import { staff } from '../staff/tables';

/** A dose's reference as a search compares it: in any case, with or without leading zeros. */
export const searchable = (reference: SQL): SQL => sql`ltrim(upper(${reference}), '0')`;

const amount = () => numeric({ mode: 'number' });

export const kits = pgTable(
  'kits',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    name: text().notNull(),
    homeUnitId: uuid()
      .notNull()
      .references(() => units.id),
    par: jsonb().$type<Par>().notNull().default([]),
    active: boolean().notNull().default(true),
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    custodianId: uuid().references(() => staff.id),
    seal: text(),
    opened: boolean().notNull().default(false),
    itemIds: uuid().array().notNull().default([]),
    inTransit: boolean().notNull().default(false),
    handedOverAt: instant(),
    changed: changed(),
  },
  (table) => [index('kits_by_name').on(table.companyId, table.name, table.id)],
);

export const items = pgTable(
  'items',
  {
    id: uuid().primaryKey(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    drugId: uuid()
      .notNull()
      .references(() => drugs.id),
    vendorId: uuid().references(() => vendors.id),
    gtin: text(),
    lotNo: text().notNull(),
    expiry: date().notNull(),
    bagSeal: text().notNull(),
    unsealed: boolean().notNull(),
    qtyUnits: integer().notNull(),
    state: text().$type<ItemState>().notNull(),
    // As in `events`, holders have no foreign keys: each check would lock a row that writers share.
    unitId: uuid().notNull(),
    custodianId: uuid().notNull(),
    kitId: uuid().references(() => kits.id),
    releasedAt: instant(),
    toUnitId: uuid(),
    toStaffId: uuid(),
    confirmedExpired: boolean().notNull(),
    endedAs: text().$type<EndState>(),
    openDiscrepancies: integer().notNull(),
    lastCountedQty: integer().notNull(),
    lastCountedAt: instant().notNull(),
    lastGoodCountAt: instant().notNull(),
    correctedAt: instant(),
    writtenOff: integer().notNull().default(0),
    receivedAt: instant().notNull(),
    eventCount: integer().notNull(),
    /** The hash of its last event, which the next one is chained to. */
    lastHash: text().notNull(),
    changed: changed(),
  },
  (table) => [
    index('items_by_receipt').on(table.companyId, table.receivedAt, table.id),
    index('items_by_expiry').on(table.companyId, table.expiry, table.id),
    index('items_of_state').on(table.companyId, table.state, table.receivedAt, table.id),
    index('items_of_unit').on(table.unitId, table.receivedAt, table.id),
    index('items_of_drug').on(table.drugId, table.receivedAt, table.id),
    index('items_of_custodian').on(table.custodianId, table.receivedAt, table.id),
    index('items_of_lot').on(table.companyId, sql`upper(${table.lotNo})`),
    index('items_on_hand')
      .on(table.companyId, table.expiry, table.id)
      .where(sql`${table.qtyUnits} > 0`),
    index('items_on_hand_by_receipt')
      .on(table.companyId, table.receivedAt, table.id)
      .where(sql`${table.qtyUnits} > 0`),
    index('items_in_transit')
      .on(table.companyId, table.releasedAt)
      .where(isNotNull(table.releasedAt)),
    index('items_changed').on(table.companyId, table.changed),
    // Every search reads the pending list whole, so it is kept short.
    index('items_search')
      .using('gin', sql`(${table.bagSeal} || ' ' || ${table.lotNo}) gin_trgm_ops`)
      .with({ gin_pending_list_limit: 256 }),
  ],
);

/** Every seal and label that a company has ever used, in the form in which seals compare. */
export const usedSeals = pgTable(
  'used_seals',
  {
    companyId: uuid().notNull(),
    key: text().notNull(),
    /** Null for a kit's seal. */
    itemId: uuid(),
  },
  (table) => [primaryKey({ name: 'used_seals_key', columns: [table.companyId, table.key] })],
);

export const doses = pgTable(
  'doses',
  {
    id: uuid().primaryKey(),
    companyId: uuid().notNull(),
    type: text().$type<Dose['type']>().notNull(),
    actionId: uuid().notNull(),
    itemId: uuid()
      .notNull()
      .references(() => items.id),
    drugId: uuid().notNull(),
    unitId: uuid().notNull(),
    staffId: uuid().notNull(),
    victimId: uuid(),
    fromDoseId: uuid(),
    at: instant().notNull(),
    qty: integer().notNull(),
    drawn: amount(),
    given: amount(),
    redosed: amount().notNull(),
    wasted: amount().notNull(),
    lost: amount().notNull(),
    owed: amount().notNull(),
    paperwork: jsonb().$type<Paperwork>().notNull(),
    fillKey: text(),
    missing: text().array().$type<Dose['missing']>().notNull(),
    changed: changed(),
  },
  (table) => [
    index('doses_by_time').on(table.companyId, table.at, table.id),
    index('doses_of_item').on(table.itemId, table.at, table.id),
    index('doses_of_victim').on(table.victimId).where(isNotNull(table.victimId)),
    index('doses_of_fill').on(table.companyId, table.fillKey).where(isNotNull(table.fillKey)),
    index('doses_of_reference').on(
      table.companyId,
      searchable(sql`${table.paperwork} ->> 'reference'`),
      table.at,
      table.id,
    ),
    index('doses_owed')
      .on(table.companyId, table.at, table.id)
      .where(sql`${table.owed} > 0`),
    index('doses_incomplete')
      .on(table.companyId, table.at, table.id)
      .where(sql`${table.missing} <> '{}'`),
    index('doses_changed').on(table.companyId, table.changed),
  ],
);
