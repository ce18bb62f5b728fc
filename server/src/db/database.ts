import { Socket } from 'node:net';
import { limits } from '@cab/core/api/limits';
import { type IsolationLevel, Kysely, PostgresDialect, PostgresDriver, sql, type Transaction } from 'kysely';
import pg from 'pg';
import { CamelCaseColumns } from './camel-case.ts';
import { CONNECT_WITHIN_MS, connectionOptions } from './connection.ts';
import type { DB } from './schema.ts';
import { takingTurns } from './turns.ts';

export type Tx = Transaction<DB>;
export type Queries = Kysely<DB>;

/** An open transaction, and the company whose rows its queries name. */
export interface Scope {
  tx: Tx;
  companyId: string;
}

export interface Database {
  url: string;
  /** A transaction that sees one company's rows, whatever its queries ask for. */
  inCompany<T>(companyId: string, work: (tx: Tx) => Promise<T>, isolation?: IsolationLevel): Promise<T>;
  /** Sees every company. Only for sessions, joining, ingest and housekeeping. */
  acrossCompanies: Queries;
  /** The connections of `acrossCompanies`, for prepared statements and COPY. */
  crossingPool: pg.Pool;
  /** Sees no company. A pool apart, so that a lookup inside a transaction never waits for itself. */
  geoPool: pg.Pool;
  close(): Promise<void>;
}

/** A superuser skips row-level security. This role made the tables, and is bound by it. */
export const PLAIN_ROLE = 'set role pg_database_owner';
export const ALL_COMPANIES = "set app.all_companies = 'on'";
const SHORT_WORK =
  "set statement_timeout = '30s'; set idle_in_transaction_session_timeout = '40s'; set jit = off";
const SILENCE_MS = 45_000;

// pg's own query_timeout would hand a connection back to the pool in the middle of its transaction.
function socketThatGivesUp(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SILENCE_MS, () => socket.destroy());
}

function ignore(): void {}

function openPool(url: string, max: number, ...setUp: string[]): pg.Pool {
  const pool = new pg.Pool({
    ...connectionOptions(url),
    max,
    idleTimeoutMillis: 30_000,
    stream: socketThatGivesUp,
    onConnect: async (client) => {
      // A broken connection fails its next query, and the pool replaces it.
      client.on('error', ignore);
      await client.query([PLAIN_ROLE, SHORT_WORK, "set timezone = 'UTC'", ...setUp].join(';'));
    },
  });
  return pool.on('error', ignore);
}

/** Leaves `begin` to the caller, who can then send more in the same round trip. */
class LateBeginner extends PostgresDriver {
  override async beginTransaction(): Promise<void> {}
}

function queriesOn(pool: pg.Pool, Driver = PostgresDriver): Queries {
  class Dialect extends PostgresDialect {
    override createDriver(): PostgresDriver {
      return new Driver({ pool });
    }
  }
  return new Kysely<DB>({ dialect: new Dialect({ pool }), plugins: [new CamelCaseColumns()] });
}

export function openDatabase(url: string): Database {
  const companyPool = openPool(url, limits.connections.shared);
  const crossingPool = openPool(url, 6, ALL_COMPANIES);
  const geoPool = openPool(url, 6);
  const companies = queriesOn(companyPool, LateBeginner);
  const inTurn = takingTurns(limits.connections.perCompany, CONNECT_WITHIN_MS);
  return {
    url,
    inCompany: (companyId, work, isolation = 'read committed') =>
      inTurn(companyId, () =>
        companies.transaction().execute(async (tx) => {
          const confine = `select set_config('app.company_id', ${pg.escapeLiteral(companyId)}, true)`;
          await sql.raw(`begin isolation level ${isolation}; ${confine}`).execute(tx);
          return work(tx);
        }),
      ),
    acrossCompanies: queriesOn(crossingPool),
    crossingPool,
    geoPool,
    close: async () => {
      await Promise.all([companyPool, crossingPool, geoPool].map((pool) => pool.end()));
    },
  };
}
