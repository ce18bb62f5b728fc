import { problemOf } from '@cab/core/api/problem';
import type { DriverCommand } from '@cab/core/duty/commands';
import type { Verdict } from '@cab/core/sync/schema';
import { sql } from 'kysely';
import { isBadData } from '../db/statement.ts';
import type { Work } from '../live/work.ts';
import { applyCommand } from './commands.ts';

const UNSTORABLE = problemOf(422, 'unstorable', "This can't be saved. Tell the office.");

/** The driver was at work from a refused Start to its End, so the fixes between them are kept. */
async function recordRefusedDuty(
  { tx, companyId, now }: Work,
  driverId: string,
  command: DriverCommand,
): Promise<void> {
  const at = sql<string>`least(${command.at}::timestamptz, ${now})`;
  if (command.type === 'start') {
    await tx
      .insertInto('refusedStarts')
      .values({ companyId, driverId, at, tripId: command.tripId, clientId: command.clientId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } else if (command.type === 'end') {
    await tx
      .updateTable('refusedStarts')
      .set({ endedAt: sql`greatest(at, ${at})` })
      .where((is) => is.and({ companyId, driverId, tripId: command.tripId, endedAt: null }))
      .execute();
  }
}

/** Applies one tap. One that the database will never take is refused alone, or it would block its outbox for ever. */
export async function applyTap(work: Work, driverId: string, command: DriverCommand): Promise<Verdict> {
  const messages: Parameters<Work['publish']>[] = [];
  await sql`savepoint tap`.execute(work.tx);
  try {
    const verdict = await applyCommand({ ...work, publish: (...message) => messages.push(message) }, command);
    if (verdict.outcome === 'refused') await recordRefusedDuty(work, driverId, command);
    await sql`release savepoint tap`.execute(work.tx);
    for (const message of messages) work.publish(...message);
    return verdict;
  } catch (error) {
    if (!isBadData(error)) throw error;
    await sql`rollback to savepoint tap`.execute(work.tx);
    return { clientId: command.clientId, outcome: 'refused', problem: UNSTORABLE };
  }
}
