import type { Drug, Par } from '@vialtrail/core/contract/directory';
import type { AmountUnit, DrugForm, Schedule, UnitType } from '@vialtrail/core/vocabulary';
import {
  boolean,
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
import { changed } from '../db/columns';

const entry = () => ({
  id: uuid().primaryKey().defaultRandom(),
  companyId: uuid()
    .notNull()
    .references(() => companies.id),
  name: text().notNull(),
  changed: changed(),
});
const amount = () => numeric({ precision: 12, scale: 3, mode: 'number' });

export const units = pgTable(
  'units',
  {
    ...entry(),
    type: text().$type<UnitType>().notNull(),
    active: boolean().notNull().default(true),
    deaNumber: text(),
    address: text(),
    countEveryHours: integer(),
    par: jsonb().$type<Par>().notNull().default([]),
  },
  (table) => [index('units_by_name').on(table.companyId, table.name, table.id)],
);

export const vendors = pgTable(
  'vendors',
  { ...entry(), registrationNo: text().notNull(), contactRole: text().notNull(), address: text() },
  (table) => [index('vendors_by_name').on(table.companyId, table.name, table.id)],
);

export const drugs = pgTable(
  'drugs',
  {
    ...entry(),
    concentration: text().notNull(),
    schedule: text().$type<Schedule>().notNull(),
    packageBarcode: text().notNull().default(''),
    barcodes: jsonb().$type<Drug['barcodes']>().notNull().default([]),
    form: text().$type<DrugForm>().notNull().default('unit'),
    amountPerUnit: amount(),
    amountUnit: text().$type<AmountUnit>(),
    volumeMl: amount(),
    recalls: jsonb().$type<Drug['recalls']>().notNull().default([]),
  },
  (table) => [index('drugs_by_name').on(table.companyId, table.name, table.id)],
);

/** Every barcode of every drug in the form in which codes compare, so that each has one drug. */
export const drugBarcodes = pgTable(
  'drug_barcodes',
  {
    companyId: uuid().notNull(),
    key: text().notNull(),
    drugId: uuid()
      .notNull()
      .references(() => drugs.id),
  },
  (table) => [
    primaryKey({ name: 'drug_barcodes_key', columns: [table.companyId, table.key] }),
    index('drug_barcodes_drug').on(table.drugId),
  ],
);
