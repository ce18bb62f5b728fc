import { sql } from 'kysely';
import type { Database, Tx } from '../db/database.ts';
import { companyTables } from '../db/wall.ts';

export interface Table {
  name: string;
  columns: string[];
  key: string[];
}

const ROWS_AT_ONCE = 2000;
// Search indexes and the memory of repeated requests are not the company's data, and an invite code is a secret.
const MACHINERY = /^(search_.+|customer_words|write_outcomes|command_verdicts)$/;
const LEFT_OUT = ['company_id', 'words', 'sort_key', 'invite_code'];

/** Read from the catalogue, so that a table added later is exported too. */
export async function exportedTables(tx: Tx): Promise<Table[]> {
  const names = (await companyTables(tx)).map(({ name }) => name).filter((name) => !MACHINERY.test(name));
  const { rows } = await sql<Table>`
    select name,
      array_agg(attname::text order by attnum) as columns,
      array_agg(attname::text order by array_position(conkey, attnum)) filter (where attnum = any(conkey)) as key
    from unnest(${['companies', ...names]}::text[]) name
    join pg_attribute on attrelid = name::regclass and attnum > 0 and not attisdropped
    left join pg_constraint on conrelid = attrelid and contype = 'p'
    where attname <> all(${LEFT_OUT})
    group by name order by name`.execute(tx);
  return rows;
}

/** The company's rows in the order of their key, each page in a transaction of its own. */
export async function* pagesOfTable(
  database: Database,
  companyId: string,
  table: Table,
): AsyncGenerator<unknown[]> {
  const key = sql.join(table.key.map((column) => sql.id(column)));
  // As text, since a timestamp would lose its microseconds on the way here and back.
  const position = sql.join(table.key.map((column) => sql`${sql.id(column)}::text`));
  let after: string[] | undefined;
  do {
    const page = sql<{ position: string[] }>`
      select ${sql.join(table.columns.map((column) => sql.id(column)))}, array[${position}] as position
      from ${sql.id(table.name)}
      where ${sql.id(table.name === 'companies' ? 'id' : 'company_id')} = ${companyId}
        and ${after ? sql`(${key}) > (${sql.join(after)})` : sql`true`}
      order by ${key} limit ${ROWS_AT_ONCE}`;
    const { rows } = await database.inCompany(companyId, (tx) => page.execute(tx.withoutPlugins()));
    yield rows;
    after = rows[ROWS_AT_ONCE - 1]?.position;
  } while (after);
}
