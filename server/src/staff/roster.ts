import type { LineError } from '@vialtrail/core/contract/imports';
import { type NewStaff, newStaffSchema } from '@vialtrail/core/contract/staff';
import { ROLES } from '@vialtrail/core/vocabulary';
import { ROLE_LABELS } from '@vialtrail/core/words/labels';
import { and, eq } from 'drizzle-orm';

import { tidyCell } from '../csv/readTable';
import type { Queryable } from '../db/connection';
import { units } from '../directory/tables';

import { hasUserId } from './queries';
import { staff } from './tables';

/** One person, as a file or the app spells them. */
export interface RosterRow {
  line: number;
  name: string;
  role: string;
  unit: string;
  userId?: string | null;
}

interface Directory {
  units: { id: string; name: string; key: string }[];
  takenUserIds: Set<string>;
}

type Checked = { person: NewStaff; unitName: string } | { problem: string };

export const nameKey = (name: string): string => tidyCell(name).toLowerCase();

export const takenUserId = (userId?: string): string => `The user ID "${userId}" is already taken`;

function checkRow(row: RosterRow, directory: Directory): Checked {
  const roleKey = nameKey(row.role);
  const role = ROLES.find((known) => roleKey === known || roleKey === nameKey(ROLE_LABELS[known]));
  const unitKey = nameKey(row.unit);
  const [unit, namesake] = directory.units.filter(({ key }) => key === unitKey);
  if (!row.name.trim()) return { problem: 'The name is missing' };
  if (!role) return { problem: `The role must be ${ROLES.join(' or ')}, not "${row.role}"` };
  if (unitKey && !unit) return { problem: `Unknown unit "${row.unit}"` };
  if (namesake) return { problem: `Two units are called "${row.unit}". Rename one of them.` };

  const { data: person, error } = newStaffSchema.safeParse({
    name: row.name,
    role,
    unitId: unit?.id,
    userId: row.userId || undefined,
  });
  if (error) {
    const [issue] = error.issues;
    return { problem: `${issue?.path[0] === 'name' ? 'Name' : 'User ID'}: ${issue?.message}` };
  }
  if (person.userId && directory.takenUserIds.has(person.userId.toLowerCase())) {
    return { problem: takenUserId(person.userId) };
  }
  return { person, unitName: unit?.name ?? '' };
}

async function loadDirectory(
  db: Queryable,
  companyId: string,
  rows: RosterRow[],
): Promise<Directory> {
  const active = await db
    .select({ id: units.id, name: units.name })
    .from(units)
    .where(and(eq(units.companyId, companyId), units.active));
  const wanted = rows.flatMap(
    ({ userId }) => (userId && newStaffSchema.shape.userId.safeParse(userId).data) || [],
  );
  const taken = await db
    .select({ userId: staff.userId })
    .from(staff)
    .where(hasUserId(...wanted));
  return {
    units: active.map((unit) => ({ ...unit, key: nameKey(unit.name) })),
    takenUserIds: new Set(taken.map(({ userId }) => userId.toLowerCase())),
  };
}

/** Sorts rows into people who can be added, and the reason for each of the rest. */
export async function checkRoster<Row extends RosterRow>(
  db: Queryable,
  companyId: string,
  rows: Row[],
): Promise<{ valid: { row: Row; person: NewStaff; unitName: string }[]; errors: LineError[] }> {
  const directory = await loadDirectory(db, companyId, rows);
  const valid = [];
  const errors = [];
  for (const row of rows) {
    const checked = checkRow(row, directory);
    if ('problem' in checked) {
      errors.push({ line: row.line, message: checked.problem });
    } else {
      valid.push({ row, ...checked });
      if (checked.person.userId) directory.takenUserIds.add(checked.person.userId.toLowerCase());
    }
  }
  return { valid, errors };
}
