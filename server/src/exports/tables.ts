import type { Page } from '@cab/core/api/fields';
import { sql } from 'kysely';
import type { Scope, Tx } from '../db/database.ts';
import { companyTables } from '../db/wall.ts';
import type { PageWanted } from './sheets.ts';

interface Table {
  name: string;
  columns: string[];
  key: string[];
}

// Search indexes and the memory of repeated requests are not the company's data, and an invite code is a secret.
const MACHINERY = /^(search_.+|customer_words|write_outcomes|command_verdicts)$/;
const LEFT_OUT = ['company_id', 'words', 'sort_key', 'invite_code'];

/** Read from the catalogue, so that a table added later is exported too. Fixes come last, as they take longest. */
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
    group by name order by name = 'location_points', name`.execute(tx);
  return rows;
}

/** The company's rows in the order of their key. */
export async function pageOfTable(
  { tx, companyId }: Scope,
  table: Table,
  { cursor, limit }: PageWanted,
): Promise<Page<unknown>> {
  const key = sql.join(table.key.map((column) => sql.id(column)));
  // As text, since a timestamp would lose its microseconds on the way here and back.
  const { rows } = await sql<{ position: string }>`
    select ${sql.join(table.columns.map((column) => sql.id(column)))}, json_build_array(${key})::text as position
    from ${sql.id(table.name)}
    where ${sql.id(table.name === 'companies' ? 'id' : 'company_id')} = ${companyId}
      and ${cursor ? sql`(${key}) > (${sql.join(JSON.parse(cursor))})` : sql`true`}
    order by ${key} limit ${limit}`.execute(tx.withoutPlugins());
  return { items: rows, nextCursor: rows[limit - 1]?.position ?? null };
}
