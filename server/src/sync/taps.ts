import type { DriverCommand } from '@cab/core/duty/commands';
import type { Verdict } from '@cab/core/sync/schema';
import { sql } from 'kysely';
import type { Work } from '../live/work.ts';
import { applyCommand } from './commands.ts';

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

export async function applyTap(work: Work, driverId: string, command: DriverCommand): Promise<Verdict> {
  const verdict = await applyCommand(work, command);
  if (verdict.outcome === 'refused') await recordRefusedDuty(work, driverId, command);
  return verdict;
}
