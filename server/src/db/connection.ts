import pg from 'pg';
import { isLoopback } from '../settings/loopback.ts';
import { SetupError } from '../settings/setup-error.ts';

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const readTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);

/** Respells `2031-07-14 09:00:00.5+00`. Going by way of a Date took a fifth of the time of a list of trips. */
function readInstant(text: string): string {
  if (text[10] !== ' ' || !text.endsWith('+00')) return readTimestamp(text).toISOString();
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0').slice(0, 3)}Z`;
}

// Rows come out as the API spells them: instants and days as ISO text, counts and money as numbers.
const types = new pg.TypeOverrides();
types.setTypeParser(TIMESTAMPTZ, readInstant);
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);

export const CONNECT_WITHIN_MS = 10_000;

/** How every connection is made. Off loopback TLS is verified, unless the address has an `sslmode` of its own. */
export function connectionOptions(url: string): pg.ClientConfig {
  const { host } = new pg.Client(url);
  return {
    connectionString: url,
    ssl: !isLoopback(host),
    types,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_WITHIN_MS,
  };
}

/** One connection as the login role, for commands. */
export async function connect(url: string): Promise<pg.Client> {
  const client = new pg.Client(connectionOptions(url));
  try {
    await client.connect();
    return client;
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new SetupError(
      `PostgreSQL at ${client.host}:${client.port} can't be used: ${message || code}.\n` +
        "Start it, make the role as the README says, or set DATABASE_URL to your server's address.",
      { cause },
    );
  }
}
