import { randomUUID } from 'node:crypto';

import type { Item } from '@vialtrail/core/contract/stock';

import { foldReview } from '../../src/review/fold';
import { arrangeCustody, count, dose, newSeal } from '../support/custody';
import type { TestServer } from '../support/server';

import { call, type Operation } from './operations';

const RECEIPT_BATCH_SIZE = 50;

/** A company with a record of each kind. Every text in it holds `mark`. */
export async function arrangeTenant(server: TestServer, mark: string) {
  const custody = await arrangeCustody(server, { name: mark });
  const { admin, medic, vault, drug, vendor } = custody;
  for (const path of [
    `/units/${vault.id}`,
    `/drugs/${drug.id}`,
    `/vendors/${vendor.id}`,
    `/staff/${admin.id}`,
  ]) {
    await admin.patch(path, { name: mark });
  }
  const buildReceipt = (qty: number) =>
    custody.receipt({ qty, lotNo: mark, bagSeal: `${mark}-${newSeal()}` });
  const receive = (qty: number) => custody.receive(buildReceipt(qty));
  const item = await receive(100_000);
  const { kit } = await custody.packKit([await receive(1)], mark);
  const victim = await medic.create('/victims', { tag: mark, triage: 'red', locationText: mark });
  const [given] = (await custody.record([dose(item, { amount: 1, victimId: victim.id })])).events;
  await custody.record([count(await receive(2), 1)]);
  const [short] = (await custody.record([count(await receive(2), 1)])).discrepancies;
  await custody.resolve(short.id, { note: mark });
  await foldReview(server.db, custody.company.id);

  const references: [RegExp, string][] = [
    [/unitIds?$/i, vault.id],
    [/(staff|custodian|witness)Ids?$/i, admin.id],
    [/drugIds?$/i, drug.id],
    [/vendorId$/i, vendor.id],
    [/^itemIds?$/, item.id],
    [/kitId$/i, kit.id],
    [/victimId$/i, victim.id],
    [/(dose|event)Id$/i, given.id],
    [/actionId$/i, given.actionId],
    [/Url$/, await admin.uploadSignature()],
  ];
  /** This company's record for a field that refers to one. */
  const referenceFor = (field: string) => references.find(([names]) => names.test(field))?.[1];
  const plain = { timeZone: 'UTC', reportTime: '07:00', scannedSeal: item.bagSeal };

  async function fromEachTable(column: string, query: (table: string) => string) {
    const pool = server.db.$client;
    const { rows: tables } = await pool.query(
      `select table_name as name from information_schema.columns
       where table_schema = 'public' and column_name in ('company_id', $1) and data_type = 'uuid'
       group by 1 having bool_or(column_name = 'company_id') and bool_or(column_name = $1) order by 1`,
      [column],
    );
    const results = await Promise.all(
      tables.map(({ name }) => pool.query(query(name), [custody.company.id])),
    );
    return results.flatMap(({ rows }) => rows.map(({ value }): string => value));
  }

  const unusedItems: Item[] = [];
  async function takeUnusedItem() {
    if (unusedItems.length === 0) {
      const receipts = Array.from({ length: RECEIPT_BATCH_SIZE }, () => buildReceipt(2));
      unusedItems.push(...(await custody.record(receipts)).items);
    }
    return unusedItems.pop();
  }

  return {
    ...custody,
    referenceFor,
    hint: (field: string) => referenceFor(field) ?? plain[field],
    /** One id from each table, later tables included. */
    recordIds: () =>
      fromEachTable(
        'id',
        (table) => `select id as value from ${table} where company_id = $1 limit 1`,
      ),
    storedRows: () =>
      fromEachTable(
        'company_id',
        (table) => `select t::text as value from ${table} t where company_id = $1 order by 1`,
      ),
    /** A well-formed custody entry is sent again, signed and on a fresh bag, to reach the rules. */
    async send(operation: Operation, { where, value: request }) {
      const answer = await call(admin, operation, request);
      if (answer.status === 400 || !where.startsWith('.body.entries[0].')) return answer;
      const [entry] = request.body.entries;
      const fresh =
        entry.type === 'received' ? { id: randomUUID(), bagSeal: '' } : await takeUnusedItem();
      const renamed = JSON.stringify(entry)
        .replaceAll(item.id, fresh.id)
        .replaceAll(item.bagSeal, fresh.bagSeal);
      return custody.attempt([JSON.parse(renamed)], { witness: medic });
    },
  };
}

export type Tenant = Awaited<ReturnType<typeof arrangeTenant>>;
