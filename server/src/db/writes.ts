import { type Insertable, type RawBuilder, sql } from 'kysely';
import type { Tx } from './database.ts';
import type { DB } from './schema.ts';

/** An insert or update that is yet to be sent, or nothing. */
export type Write = RawBuilder<unknown> | undefined;

/** SQL for these fields of any number of rows. It is one parameter, where a list of values has one for each cell. */
export function recordsOf<Row>(
  table: keyof DB,
  rows: Row[],
  fields: (keyof Row & string)[],
): RawBuilder<Row> {
  const columns = fields.map((field) => ({ field, name: field.replace(/[A-Z]/g, '_$&').toLowerCase() }));
  const blank = Object.fromEntries(columns.map(({ name }) => [name, undefined]));
  const records = rows.map((row) => {
    const record: Record<string, unknown> = { ...blank };
    for (const { field, name } of columns) record[name] = row[field] ?? undefined;
    return record;
  });
  return sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})`;
}

/** Adds rows in their order. All have the first one's fields. */
export function inserting<Table extends keyof DB>(
  table: Table,
  rows: { [Field in keyof Insertable<DB[Table]>]: unknown }[],
): Write {
  if (!rows[0]) return undefined;
  const fields = Object.keys(rows[0]);
  const columns = sql.join(fields.map((field) => sql.id(field)));
  return sql`insert into ${sql.table(table)} (${columns}) select ${columns} from ${recordsOf(table, rows, fields as never[])}`;
}

/** Sends writes as one statement, since each round trip waits its turn in a busy process. None sees another's rows. */
export async function writeTogether(tx: Tx, ...writes: Write[]): Promise<void> {
  const parts = writes.filter(Boolean).map((write, index) => sql`${sql.raw(`write${index}`)} as (${write})`);
  if (parts.length > 0) await sql`with ${sql.join(parts)} select`.execute(tx);
}
