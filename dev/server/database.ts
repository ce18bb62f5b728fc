import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connect, connectionOptions } from '@cab/server/db/connection';
import { administer, ensureDatabase } from '@cab/server/db/create-database';
import { importRegion } from '@cab/server/geo/import/import-region';
import pg from 'pg';
import { dropDatabase } from '../database/throwaway.ts';
import { TOWN_NAME } from '../town/plan.ts';
import { writeTown } from '../town/write-town.ts';

const SEEDED = 'Seeded by npm run dev';

/** False for a database whose seeding was interrupted, too. */
export async function isSeeded(url: string): Promise<boolean> {
  await ensureDatabase(url);
  const client = await connect(url);
  const { rows } = await client
    .query<{ note: string }>(
      "SELECT shobj_description(oid, 'pg_database') AS note FROM pg_database WHERE datname = current_database()",
    )
    .finally(() => client.end());
  return rows[0]?.note === SEEDED;
}

export function markSeeded(url: string): Promise<void> {
  return administer(url, (name) => `COMMENT ON DATABASE ${name} IS '${SEEDED}'`);
}

export async function emptyDatabase(url: string): Promise<void> {
  await dropDatabase(url);
  await ensureDatabase(url);
}

/** Imports the extract or, given none, the made-up town. */
export async function importStreets(url: string, extract?: string): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'cab-demo-'));
  const town = join(folder, `${TOWN_NAME}.geojsonseq`);
  const pool = new pg.Pool(connectionOptions(url));
  try {
    if (!extract) await writeTown(town);
    await importRegion(pool, extract ?? town, extract ? { onProgress: console.log } : {});
  } finally {
    await Promise.all([pool.end(), rm(folder, { recursive: true })]);
  }
}
