import pg from 'pg';
import { SetupError } from '../settings/setup-error.ts';
import { connect } from './connection.ts';

const NO_SUCH_DATABASE = '3D000';
const NOT_ALLOWED = '42501';
const MADE_MEANWHILE = ['42P04', '23505'];

export function databaseName(url: string): string {
  return new pg.Client(url).database ?? '';
}

/** The address of another database on the same server. */
export function siblingUrl(url: string, name: string): string {
  const sibling = new URL(url);
  sibling.pathname = name;
  return sibling.href;
}

/** Runs a statement about the database at `url` from outside it. */
export async function administer(url: string, statement: (quotedName: string) => string): Promise<void> {
  const client = await connect(siblingUrl(url, 'postgres'));
  await client.query(statement(pg.escapeIdentifier(databaseName(url)))).finally(() => client.end());
}

async function exists(url: string): Promise<boolean> {
  try {
    await (await connect(url)).end();
    return true;
  } catch (error) {
    if (((error as Error).cause as pg.DatabaseError).code === NO_SUCH_DATABASE) return false;
    throw error;
  }
}

/** Creates the database if it is missing, and says whether it was. */
export async function ensureDatabase(url: string): Promise<boolean> {
  if (await exists(url)) return false;
  await administer(url, (name) => `create database ${name} template template0 encoding 'UTF8'`).catch(
    (error: pg.DatabaseError) => {
      if (MADE_MEANWHILE.includes(error.code ?? '')) return;
      if (error.code !== NOT_ALLOWED) throw error;
      throw new SetupError(
        `The database ${databaseName(url)} is missing. Create it, or give the role CREATEDB.`,
      );
    },
  );
  return true;
}
