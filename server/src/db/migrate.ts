import { Kysely, PostgresDialect, sql } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';
import pg from 'pg';
import { SetupError } from '../settings/setup-error.ts';
import { connect, connectionOptions } from './connection.ts';
import { ALL_COMPANIES, PLAIN_ROLE } from './database.ts';
import { accounts } from './migrations/001-accounts.ts';
import { fleet } from './migrations/002-fleet.ts';
import { trips } from './migrations/003-trips.ts';
import { tracking } from './migrations/004-tracking.ts';
import { gazetteer } from './migrations/005-gazetteer.ts';
import { map } from './migrations/006-map.ts';
import { places } from './migrations/007-places.ts';
import { reports } from './migrations/008-reports.ts';
import { search } from './migrations/009-search.ts';
import { standings } from './migrations/010-standings.ts';

const steps = [accounts, fleet, trips, tracking, gazetteer, map, places, reports, search, standings];

const migrations = Object.fromEntries(
  steps.map((step, index): [string, Migration] => [
    String(index + 1).padStart(3, '0'),
    { up: async (db) => void (await sql.raw(step).execute(db)) },
  ]),
);

async function requireOwner(url: string): Promise<void> {
  const client = await connect(url);
  const { rows } = await client
    .query("select pg_has_role('pg_database_owner', 'member') as owns")
    .finally(() => client.end());
  if (!rows[0].owns)
    throw new SetupError(`The role ${client.user} must own the database ${client.database}.`);
}

/** Brings the database up to date, under a lock and in one transaction. A backfill sees every company. */
export async function migrate(url: string): Promise<void> {
  await requireOwner(url);
  const pool = new pg.Pool({
    ...connectionOptions(url),
    onConnect: async (client) => void (await client.query(`${PLAIN_ROLE}; ${ALL_COMPANIES}`)),
  });
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  await db.destroy();
  if (error) throw error;
}
