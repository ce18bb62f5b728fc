import { CompiledQuery } from 'kysely';
import type pg from 'pg';
import type { Tx } from './database.ts';

/** SQL that runs so often that building and planning it each time would cost more than running it. */
export interface Statement {
  name: string;
  text: string;
}

export type Run = <Row extends pg.QueryResultRow>(statement: Statement, values: unknown[]) => Promise<Row[]>;

/** Each statement is prepared once per connection, and commits by itself. */
export function runPrepared(pool: pg.Pool): Run {
  return async (statement, values) => (await pool.query({ ...statement, values })).rows;
}

export function runWithin(tx: Tx): Run {
  return async <Row>({ text }: Statement, values: unknown[]) =>
    (await tx.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
}

/** Puts each row where its `n` says, leaving gaps for what was not found. */
export function byPosition<Row extends { n: number }>(rows: Row[]): (Row | undefined)[] {
  const placed: Row[] = [];
  for (const row of rows) placed[row.n] = row;
  return placed;
}

/** SQL for an instant as milliseconds since 1970. */
export const toMs = (instant: string): string => `round(date_part('epoch', ${instant}) * 1000)`;

/** The database refused these very values, so trying them again can't help. */
export function isBadData(error: unknown): boolean {
  return /^2[23]...$/.test((error as pg.DatabaseError).code ?? '');
}
