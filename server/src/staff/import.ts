import { randomUUID } from 'node:crypto';

import type { LineError } from '@vialtrail/core/contract/imports';
import type {
  StaffImport,
  StaffImported,
  StaffPreview,
} from '@vialtrail/core/contract/staffImport';
import { and, eq, inArray, isNull } from 'drizzle-orm';

import { type Edit, editRecords } from '../activity/log';
import type { Caller } from '../auth/access';
import { keyedDigest } from '../auth/digest';
import { PASSWORD_BYTES, temporaryPasswordFrom } from '../auth/issue';
import { passwordMatches } from '../auth/passwords';
import { credentials } from '../auth/tables';
import { lockCompany } from '../company/queries';
import { readTable } from '../csv/readTable';
import type { Queryable } from '../db/connection';
import type { Services } from '../services';

import { badgeOf } from './badges';
import { additionOf, openAccounts } from './create';
import { checkRoster, nameKey, type RosterRow, takenUserId } from './roster';
import { staff } from './tables';

interface Identity {
  id: string;
  temporaryPassword: string;
}

const inLineOrder = (...lists: LineError[][]): LineError[] =>
  lists.flat().sort((a, b) => a.line - b.line);

export async function previewStaffImport(
  db: Queryable,
  companyId: string,
  file: Buffer,
): Promise<StaffPreview> {
  const table = readTable(file, {
    name: { headings: ['name', 'full name', 'staff name', 'employee name'] },
    role: { headings: ['role'] },
    unit: { headings: ['unit', 'unit name'] },
    userId: { headings: ['user ID'], optional: true },
  });
  const { valid, errors } = await checkRoster(
    db,
    companyId,
    table.rows.map(({ line, cells }) => ({ line, ...cells })),
  );
  const present = await db
    .select({ name: staff.name })
    .from(staff)
    .where(and(eq(staff.companyId, companyId), isNull(staff.deletedAt)));
  const presentNames = new Set(present.map(({ name }) => nameKey(name)));

  return {
    rows: valid.map(({ row, person: { name, role, userId = null }, unitName }) => ({
      line: row.line,
      key: randomUUID(),
      name,
      role,
      unit: unitName,
      userId,
      exists: presentNames.has(nameKey(name)),
    })),
    errors: inLineOrder(table.errors, errors),
  };
}

/**
 * Both come from the row's key, which only the importing device holds. A batch sent again thus
 * meets its own people and gets their passwords again, though no password was stored.
 */
function identityOf(secret: string, companyId: string, key: string = randomUUID()): Identity {
  const digest = keyedDigest(secret, 'staff import', companyId + key);
  return {
    id: digest
      .toString('hex', PASSWORD_BYTES)
      .replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-'),
    temporaryPassword: temporaryPasswordFrom(digest.subarray(0, PASSWORD_BYTES)),
  };
}

async function answerResentRows<Row extends RosterRow & Identity>(
  { tx, now }: Edit,
  rows: Row[],
): Promise<StaffImported & { unseen: Row[] }> {
  const accounts = await tx
    .select()
    .from(staff)
    .leftJoin(credentials, eq(credentials.staffId, staff.id))
    .where(
      inArray(
        staff.id,
        rows.map(({ id }) => id),
      ),
    );
  const accountsById = new Map(accounts.map((account) => [account.staff.id, account]));

  const unseen = [];
  const created = [];
  const errors = [];
  for (const row of rows) {
    const { line, temporaryPassword } = row;
    const { staff: person, credentials: issued } = accountsById.get(row.id) ?? {};
    if (!person) {
      unseen.push(row);
    } else if (issued?.mustChangePassword && (await passwordMatches(issued, temporaryPassword))) {
      created.push({ ...person, ...badgeOf(person, issued, now), temporaryPassword });
    } else {
      errors.push({
        line,
        message: `${person.name} was imported before, and that password no longer applies`,
      });
    }
  }
  return { unseen, created, errors };
}

export function importStaff(
  services: Services,
  caller: Caller,
  batch: StaffImport,
): Promise<StaffImported> {
  return editRecords(services, caller, async (edit) => {
    const { tx, companyId, now } = edit;
    // A batch sent twice at once waits for its twin.
    await lockCompany(tx, companyId);
    const rows = batch.rows.map(({ key, line, ...cells }, index) => ({
      ...cells,
      line: line ?? index + 1,
      ...identityOf(services.secret, companyId, key),
    }));
    const resent = await answerResentRows(edit, rows);

    const { valid, errors } = await checkRoster(tx, companyId, resent.unseen);
    const recruits = valid.map(({ row: { id, temporaryPassword }, person }) => ({
      ...person,
      id,
      companyId,
      temporaryPassword,
    }));
    const created = await openAccounts(tx, recruits, now);
    await edit.log(...created.map((person) => additionOf(person, 'imported')));

    const createdIds = new Set(created.map(({ id }) => id));
    const takenMeanwhile = valid
      .filter(({ row }) => !createdIds.has(row.id))
      .map(({ row, person }) => ({ line: row.line, message: takenUserId(person.userId) }));
    return {
      created: [...resent.created, ...created],
      errors: inLineOrder(resent.errors, errors, takenMeanwhile),
    };
  });
}
