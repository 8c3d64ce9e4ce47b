import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';
import { staff } from '../staff/tables';

/** Apart from `staff`, so that no query for a person can bring their secrets along. */
export const credentials = pgTable('credentials', {
  staffId: uuid()
    .primaryKey()
    .references(() => staff.id),
  passwordHash: text().notNull(),
  mustChangePassword: boolean().notNull(),
  /** Set only for a temporary password. */
  passwordExpires: instant(),
  enrolToken: text().unique('credentials_enrol_token'),
  enrolTokenExpires: instant(),
});

/** One row for each device that is signed in. Removing it ends that sign-in at once. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: uuid().primaryKey().defaultRandom(),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    mustChangePassword: boolean().notNull(),
    /** How many times the refresh token has been replaced. */
    rotation: integer().notNull().default(0),
    /** The token that was last presented, which stays good until its successor is used. */
    spentRotation: integer(),
    rotatedAt: instant().notNull(),
  },
  (table) => [index('sign_ins_staff').on(table.staffId)],
);

export const passwordGuesses = pgTable(
  'password_guesses',
  { key: text().primaryKey(), count: integer().notNull(), expiresAt: instant().notNull() },
  (table) => [index('password_guesses_expiry').on(table.expiresAt)],
);
