import type { NewLossMark } from '@vialtrail/core/contract/lossCases';
import { type LossStep, nextFiling } from '@vialtrail/core/lossCases/steps';
import { dateIn } from '@vialtrail/core/time';
import { dateText } from '@vialtrail/core/words/dates';
import { dotted } from '@vialtrail/core/words/phrases';
import { eq } from 'drizzle-orm';

import type { Edit } from '../activity/log';
import { companyById } from '../company/queries';
import { found, HttpError, invalidField } from '../http/errors';

import { isCase } from './queries';
import { type LossCaseRow, lossCases } from './tables';

const CLAIMS: Record<LossStep, string> = {
  notice: 'written notice of a loss was sent',
  form106: 'Form 106 was filed',
  notSignificant: 'a loss is not significant',
};

interface LockedCase extends LossCaseRow {
  today: string;
  discoveredOn: string;
  /** Names the case in the activity log. */
  title: string;
}

async function lockCase({ tx, companyId, now }: Edit, id: string): Promise<LockedCase> {
  const rows = await tx.select().from(lossCases).where(isCase(companyId, id)).for('update');
  const row = found(rows, 'loss case');
  const { timeZone } = await companyById(tx, companyId);
  const discoveredOn = dateIn(timeZone, row.discoveredAt);
  const title = `${row.stock}, discovered ${dateText(discoveredOn)}`;
  return { ...row, today: dateIn(timeZone, now), discoveredOn, title };
}

async function saveMarks(
  { tx }: Edit,
  row: LossCaseRow,
  marks: LossCaseRow['marks'],
): Promise<void> {
  const next = nextFiling(marks);
  await tx
    .update(lossCases)
    .set({ marks, status: next ? 'open' : 'closed', dueOn: next && row.deadlines[next] })
    .where(eq(lossCases.id, row.id));
}

export async function addMark(
  edit: Edit,
  id: string,
  staffId: string,
  mark: NewLossMark,
): Promise<void> {
  const row = await lockCase(edit, id);
  const { step, note, doneOn = row.today } = mark;
  if (row.marks[step]) throw new HttpError(409, 'already_marked', 'This is already recorded');
  if (row.status === 'closed') throw new HttpError(409, 'case_closed', 'This case is closed');
  if (step === 'notSignificant' && !note)
    throw invalidField('note', 'Say why this loss is not significant');
  if (doneOn > row.today) throw invalidField('doneOn', 'This day has not come yet');
  if (doneOn < row.discoveredOn)
    throw invalidField('doneOn', `The loss was discovered on ${dateText(row.discoveredOn)}`);

  await saveMarks(edit, row, { ...row.marks, [step]: { doneOn, note, staffId, at: edit.now } });
  await edit.log({
    topic: 'records',
    did: `recorded that ${CLAIMS[step]}`,
    detail: dotted(row.title, doneOn !== row.today && `done ${dateText(doneOn)}`, note),
  });
}

export async function withdrawMark(edit: Edit, id: string, step: LossStep): Promise<void> {
  const row = await lockCase(edit, id);
  const { [step]: withdrawn, ...marks } = row.marks;
  if (!withdrawn) return;
  await saveMarks(edit, row, marks);
  await edit.log({
    topic: 'records',
    did: `withdrew the record that ${CLAIMS[step]}`,
    detail: row.title,
  });
}
