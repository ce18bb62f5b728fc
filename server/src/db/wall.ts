import { sql } from 'kysely';
import { SetupError } from '../settings/setup-error.ts';
import type { Database, Queries } from './database.ts';

/** For migrations: the SQL that confines a table to the transaction's company. */
export function wall(table: string, column = 'company_id'): string {
  return `
    alter table ${table} enable row level security, force row level security;
    create policy company_wall on ${table} using (
      ${column} = (select nullif(current_setting('app.company_id', true), '')::uuid)
      or (select current_setting('app.all_companies', true) = 'on')
    );`;
}

/** Every table with a `company_id`, and whether row-level security binds this connection on it. */
export async function companyTables(queries: Queries): Promise<{ name: string; walled: boolean }[]> {
  const { rows } = await sql<{ name: string; walled: boolean }>`
    select relname as name, row_security_active(c.oid) as walled
    from pg_class c join pg_attribute on attrelid = c.oid and attname = 'company_id'
    where relnamespace = current_schema()::regnamespace and relkind in ('r', 'p') and not relispartition
    order by relname`.execute(queries);
  return rows;
}

/** Refuses to serve unless row-level security binds this server's transactions on every company table. */
export async function probeWall(database: Database): Promise<void> {
  const open = await database.inCompany(crypto.randomUUID(), async (tx) => {
    const tables = (await companyTables(tx)).filter((table) => !table.walled).map((table) => table.name);
    const stranger = await tx.selectFrom('companies').select('id').limit(1).executeTakeFirst();
    return stranger ? ['companies', ...tables] : tables;
  });
  if (open.length > 0) {
    throw new SetupError(
      `Row-level security does not protect: ${open.join(', ')}. The server won't run without it.`,
    );
  }
}
