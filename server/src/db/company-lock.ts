import { sql } from 'kysely';
import type { Scope } from './database.ts';

/** A lock for what has no row of its own. The company's transactions that name it go one at a time. */
export async function lockByName({ tx, companyId }: Scope, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${companyId}), hashtext(${name}))`.execute(tx);
}
