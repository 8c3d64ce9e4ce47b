import { packKey, packsOf } from '@vialtrail/core/codes/catalogue';
import type { Drug, NewDrug } from '@vialtrail/core/contract/directory';
import { and, eq, inArray, ne } from 'drizzle-orm';

import { editOf } from '../activity/changes';
import type { Edit } from '../activity/log';
import { pauseWriters } from '../custody/positions';
import { companyTable } from '../db/companyTable';
import type { Queryable } from '../db/connection';
import { found, HttpError, invalidField } from '../http/errors';
import { items } from '../stock/tables';

import { drugBarcodes, drugs } from './tables';

const LABELS = {
  name: 'name',
  concentration: 'concentration',
  schedule: 'schedule',
  packageBarcode: 'package barcode',
  barcodes: 'barcodes',
  form: 'form',
  amountPerUnit: 'amount in each',
  amountUnit: 'unit of amount',
  volumeMl: 'volume in mL',
};
const STRENGTH_AND_FORM = [
  'concentration',
  'form',
  'amountPerUnit',
  'amountUnit',
  'volumeMl',
] as const;

export const drugRecords = companyTable(drugs, 'drug');

const titleOf = ({ name, concentration }: Drug): string => `${name} ${concentration}`;

function checkStrength({ amountPerUnit, amountUnit }: Drug): void {
  if (amountPerUnit !== null && amountUnit === null) {
    throw invalidField('amountUnit', "Choose the amount's unit");
  }
}

/** Quantities in the ledger mean "so many of this", so what was set when stock came in must stay. */
async function checkFrozenFields(tx: Queryable, before: Drug, after: Drug): Promise<void> {
  const altered = STRENGTH_AND_FORM.filter(
    (field) => before[field] !== (drugs[field].default ?? null) && before[field] !== after[field],
  );
  if (altered.length === 0) return;
  // A first receipt may have read the old strength and not committed yet.
  await pauseWriters(tx, before.companyId);
  const [item] = await tx
    .select({ id: items.id })
    .from(items)
    .where(eq(items.drugId, before.id))
    .limit(1);
  if (!item) return;
  throw new HttpError(
    409,
    'drug_in_use',
    'This drug has been received, so its strength and form are fixed. Add a new drug instead.',
    Object.fromEntries(altered.map((field) => [field, 'Fixed once stock has been received'])),
  );
}

async function claimBarcodes(tx: Queryable, drug: Drug): Promise<void> {
  const { id: drugId, companyId } = drug;
  await tx.delete(drugBarcodes).where(eq(drugBarcodes.drugId, drugId));
  const keys = packsOf(drug)
    .map(({ code }) => packKey(code))
    .sort();
  if (keys.length === 0) return;
  await tx
    .insert(drugBarcodes)
    .values(keys.map((key) => ({ companyId, key, drugId })))
    .onConflictDoNothing();

  const [taken] = await tx
    .select({ key: drugBarcodes.key, owner: drugs })
    .from(drugBarcodes)
    .innerJoin(drugs, eq(drugs.id, drugBarcodes.drugId))
    .where(
      and(
        eq(drugBarcodes.companyId, companyId),
        inArray(drugBarcodes.key, keys),
        ne(drugs.id, drugId),
      ),
    );
  if (!taken) return;
  const message = `This barcode already belongs to ${titleOf(taken.owner)}`;
  const isListed = drug.barcodes.some(({ code }) => packKey(code) === taken.key);
  throw new HttpError(409, 'barcode_taken', message, {
    [isListed ? 'barcodes' : 'packageBarcode']: message,
  });
}

export async function addDrug({ tx, companyId, log }: Edit, fields: NewDrug): Promise<Drug> {
  const drug = found(
    await tx
      .insert(drugs)
      .values({ ...fields, companyId })
      .returning(),
    'drug',
  );
  checkStrength(drug);
  await claimBarcodes(tx, drug);
  await log({ topic: 'drug', did: `added the drug ${titleOf(drug)}` });
  return drug;
}

export async function changeDrug(
  { tx, companyId, log }: Edit,
  id: string,
  change: Partial<NewDrug>,
): Promise<Drug> {
  const before = await drugRecords.lock(tx, companyId, id);
  const after = await drugRecords.update(tx, id, change);
  checkStrength(after);
  await checkFrozenFields(tx, before, after);
  await claimBarcodes(tx, after);
  await log(...editOf({ topic: 'drug', name: titleOf(after) }, before, after, LABELS));
  return after;
}
