import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { administer, databaseName, ensureDatabase, siblingUrl } from '@cab/server/db/create-database';
import { readDatabaseUrl } from '@cab/server/settings/settings';

// Test runners don't load this file, and of production's settings in it only the database's address is wanted.
const SETTINGS_FILE = join(import.meta.dirname, '../../.env');

/** The address of a database beside the one that DATABASE_URL names: its name plus a suffix. */
export function databaseUrlWith(suffix: string): string {
  const saved = existsSync(SETTINGS_FILE) && parseEnv(readFileSync(SETTINGS_FILE, 'utf8'));
  const url = readDatabaseUrl({ ...saved, ...process.env });
  // PostgreSQL would cut a longer name short, suffix first.
  return siblingUrl(url, `${databaseName(url).slice(0, 62 - suffix.length)}_${suffix}`);
}

export function dropDatabase(url: string): Promise<void> {
  return administer(url, (name) => `drop database if exists ${name}`).catch(() =>
    // Only as a second try: a plain role may not force out an autovacuum worker, which the plain form waits for.
    administer(url, (name) => `drop database if exists ${name} with (force)`),
  );
}

/** Makes an empty database with a name of its own, and gives its address. */
export async function createThrowawayDatabase(): Promise<string> {
  const url = databaseUrlWith(`test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(url);
  return url;
}
