import { problemOf } from '@cab/core/api/problem';
import { sql } from 'kysely';
import { isBadData } from '../db/statement.ts';
import type { Work } from '../live/work.ts';
import { type Entry, refuse } from './items.ts';

const UNSTORABLE = problemOf(422, 'unstorable', "This can't be saved. Tell the office.");

/**
 * Writes items together or, if the database refuses their values, one by one. An item that it will never take is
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
    for (const entry of entries) {
      if (entries.length === 1) refuse(entry, UNSTORABLE);
      else await attempt(work, [entry], write);
    }
  }
  await sql`release savepoint attempt`.execute(work.tx);
}
