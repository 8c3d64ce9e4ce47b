import { rangeQuery } from '@vialtrail/core/contract/reports';
import { type DateRange, rangeText } from '@vialtrail/core/records/ranges';
import { ROLE_LABELS } from '@vialtrail/core/words/labels';
import { numberText } from '@vialtrail/core/words/quantities';
import { and, between, eq, exists, inArray, or, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { events } from '../../custody/tables';
import { keyset } from '../../db/paging';
import { staff } from '../../staff/tables';
import { during, periodOf } from '../days';
import { chartOfLargest, sumOf } from '../machinery/charts';
import { column } from '../machinery/columns';
import { defineReport } from '../machinery/definition';
import { namesOf, type Scope } from '../machinery/scope';
import { staffTotals } from '../tables';
import { UNIT_FIGURES } from '../totals/dayLines';
import { total } from '../totals/measures';
import { BY_STAFF } from '../totals/rollups';
import { currentTotals } from '../totals/store';

const BY_NAME = keyset({ name: staff.name, id: staff.id });
const { expired, ...SIGNED_UNITS } = UNIT_FIGURES;

type Figures = Omit<typeof staffTotals.$inferSelect, 'companyId' | 'date'>;

async function figuresByPerson(
  scope: Scope,
  { from, to }: DateRange,
  staffIds?: string[],
): Promise<Figures[]> {
  const { staffId, date, signed, witnessed, usage, waste, breakage, lost } = staffTotals;
  return scope.db
    .with(await currentTotals(scope, BY_STAFF))
    .select({
      staffId,
      signed: total(signed),
      witnessed: total(witnessed),
      usage: total(usage),
      waste: total(waste),
      breakage: total(breakage),
      lost: total(lost),
    })
    .from(staffTotals)
    .where(and(between(date, from, to), staffIds && inArray(staffId, staffIds)))
    .groupBy(staffId);
}

export const custodyByUser = defineReport({
  path: '/reports/by-user',
  title: 'Custody by user',
  query: rangeQuery,
  table: {
    title: 'People',
    note: '“Signed” and “Witnessed” are numbers of entries. The other figures are whole units.',
    empty: 'Nobody signed anything in this range',
    columns: [
      column.text('name', 'Person', { width: 150 }),
      column.text('role', 'Role', { under: true }),
      column.tally('signed', 'Signed'),
      column.tally('witnessed', 'Witnessed', { width: 96 }),
      ...Object.entries(SIGNED_UNITS).map(([key, label]) => column.tally(key, label)),
    ],
  },

  async summary(scope, range) {
    const people = await figuresByPerson(scope, range);
    const names = await namesOf(
      scope,
      people.map((person) => person.staffId),
    );
    const bars = people.map((person) => ({ label: names[person.staffId] ?? '', ...person }));
    return {
      subtitle: rangeText(range),
      facts: [
        { label: 'People', value: numberText(people.length) },
        { label: 'Entries', value: numberText(sumOf(people, 'signed')) },
        { label: 'With a witness', value: numberText(sumOf(people, 'witnessed')) },
      ],
      chart: chartOfLargest('Who signed for the most units', SIGNED_UNITS, bars),
    };
  },

  async rows(scope, query) {
    const { db, company } = scope;
    const inRange = during(events.effectiveAt, periodOf(company.timeZone, query));
    const signedAs = (signer: PgColumn): SQL =>
      exists(
        db
          .select({ id: events.id })
          .from(events)
          .where(and(eq(signer, staff.id), inRange)),
      );
    const signers = await db
      .select({ id: staff.id, name: staff.name, role: staff.role })
      .from(staff)
      .where(
        and(
          eq(staff.companyId, company.id),
          BY_NAME.after(query.cursor),
          or(signedAs(events.actorId), signedAs(events.witnessId)),
        ),
      )
      .orderBy(...BY_NAME.orderBy)
      .limit(query.limit + 1);

    const page = BY_NAME.page(signers, query.limit);
    const people = await figuresByPerson(
      scope,
      query,
      page.rows.map((row) => row.id),
    );
    const figures = new Map(people.map((person) => [person.staffId, person]));
    const rows = page.rows.map((row) => ({
      ...row,
      role: ROLE_LABELS[row.role],
      ...figures.get(row.id),
    }));
    return { ...page, rows };
  },
});
