// Parts for statements that read or write several tables in one round trip, with rows as JSON.
import { fillPlaceholders, getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { type PgColumn, PgDialect, type PgTable } from 'drizzle-orm/pg-core';

import { casing, type Database, type Transaction } from './connection';

export type Columns = Record<string, PgColumn>;
export type Statement<Row> = (
  db: Database | Transaction,
  values: Record<string, unknown>,
) => Promise<Row>;

const dialect = new PgDialect({ casing });

/** A statement that gives one row. Each connection parses and plans it once. */
export function prepare<Row>(name: string, statement: SQL): Statement<Row> {
  const { sql: text, params } = dialect.sqlToQuery(statement);
  return async (db, values) => {
    const { rows } = await db.$client.query({
      name,
      text,
      values: fillPlaceholders(params, values),
    });
    return rows[0] as Row;
  };
}

/**
 * Returns a function that gives the prepared statement for a subset of `parts`. PostgreSQL
 * initializes every part of a plan on each call, even a part that has no rows to process.
 */
export function prepareVariants<Part extends string, Row>(
  name: string,
  parts: Record<Part, SQL>,
  assemble: (included: [Part, SQL][]) => SQL,
): (isIncluded: (part: Part) => boolean) => Statement<Row> {
  const entries = Object.entries(parts) as [Part, SQL][];
  const variants = new Map<string, Statement<Row>>();
  return (isIncluded) => {
    const variantName = `${name}_${entries.map(([part]) => Number(isIncluded(part))).join('')}`;
    const statement =
      variants.get(variantName) ??
      prepare<Row>(variantName, assemble(entries.filter(([part]) => isIncluded(part))));
    variants.set(variantName, statement);
    return statement;
  };
}

/** The table's columns for the fields of a contract schema. */
export function columnsOf<Table extends PgTable, Field extends keyof Table['_']['columns']>(
  table: Table,
  schema: { shape: Record<Field, unknown> },
): Pick<Table['_']['columns'], Field> {
  const columns = Object.entries(getTableColumns(table)).filter(([field]) => field in schema.shape);
  return Object.fromEntries(columns) as Pick<Table['_']['columns'], Field>;
}

function each(columns: Columns, write: (field: SQLWrapper, column: PgColumn) => SQLWrapper): SQL {
  const parts = Object.entries(columns).map(([field, column]) =>
    write(sql.identifier(field), column),
  );
  return sql.join(parts, sql`, `);
}

const nameOf = (column: PgColumn): SQLWrapper => sql.identifier(toSnakeCase(column.name));

export function toContractValue(column: PgColumn): SQLWrapper {
  const type = column.getSQLType();
  if (type.startsWith('timestamp')) {
    return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  }
  return type.startsWith('numeric') ? sql`${column}::float8` : column;
}

/** A select list that gives names, instants and amounts in the contract's form. */
export function fields(columns: Columns): SQL {
  return each(columns, (field, column) => sql`${toContractValue(column)} as ${field}`);
}

/** The rows with these ids, of the company in the parameter `companyId`. */
export function selectByIds(table: PgTable, columns: Columns, ids: SQL): SQL {
  // Unlike `=`, this operator is not indexable, so the planner always uses the primary key.
  return sql`
    select ${fields(columns)} from ${table}
    where id = any(${ids}) and company_id is not distinct from ${sql.placeholder('companyId')}`;
}

export function jsonRows(query: SQL): SQL {
  return sql`(select coalesce(json_agg(found), '[]') from (${query}) found)`;
}

/** A parameter that the planner cannot see. A null or a short list would make it plan each call anew. */
export function unseen(name: string, type: string): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})::${sql.raw(type)}`;
}

export function list(name: string, type: 'uuid' | 'text' = 'uuid'): SQL {
  return unseen(name, `${type}[]`);
}

function givenRows(name: string, columns: Columns): SQL {
  const types = each(columns, (field, column) => sql`${field} ${sql.raw(column.getSQLType())}`);
  return sql`json_to_recordset(${sql.placeholder(name)}) as given(${types})`;
}

/** Inserts the rows of the JSON parameter `name`. */
export function insertGiven(name: string, table: PgTable, columns: Columns): SQL {
  const names = each(columns, (_, column) => nameOf(column));
  return sql`insert into ${table} (${names}) select * from ${givenRows(name, columns)}`;
}

/** Overwrites rows with those of the JSON parameter `name`, whose ids are in `<name>Ids`. */
export function updateGiven(name: string, table: PgTable, columns: Columns): SQL {
  const assignments = each(columns, (field, column) => sql`${nameOf(column)} = given.${field}`);
  return sql`
    update ${table} set ${assignments}, changed = default from ${givenRows(name, columns)}
    where ${table}.id = given.id and ${table}.id = any(${list(`${name}Ids`)})`;
}
