import { problemOf } from '@cab/core/api/problem';
import { sql } from 'kysely';
import { isBadData } from '../db/statement.ts';
import type { Work } from '../live/work.ts';
import { type Entry, refuse } from './items.ts';

const UNSTORABLE = problemOf(422, 'unstorable', "This can't be saved. Tell the office.");

/**
 * Writes items together or, if the database refuses their values, in halves. An item that it will never take is
 * refused, since a failed request would be sent again for ever and block the outbox.
 */
export async function attempt<E extends Entry>(
  work: Work,
  entries: E[],
  write: (work: Work, entries: E[]) => Promise<void>,
): Promise<void> {
  const messages: Parameters<Work['publish']>[] = [];
  await sql`savepoint attempt`.execute(work.tx);
  try {
    await write({ ...work, publish: (...message) => messages.push(message) }, entries);
    for (const message of messages) work.publish(...message);
  } catch (error) {
    if (!isBadData(error)) throw error;
    await sql`rollback to savepoint attempt`.execute(work.tx);
    const half = Math.floor(entries.length / 2);
    if (half === 0) for (const entry of entries) refuse(entry, UNSTORABLE);
    else for (const some of [entries.slice(0, half), entries.slice(half)]) await attempt(work, some, write);
  }
  await sql`release savepoint attempt`.execute(work.tx);
}
