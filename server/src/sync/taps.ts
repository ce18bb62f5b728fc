import type { Problem } from '@cab/core/api/problem';
import type { DriverCommand } from '@cab/core/duty/commands';
import { type Duty, notAfter } from '@cab/core/duty/duty';
import type { Verdict } from '@cab/core/sync/schema';
import { sql } from 'kysely';
import { anyOf } from '../db/any-of.ts';
import { inserting, writeTogether } from '../db/writes.ts';
import { publishDriver } from '../fleet/driver-queries.ts';
import type { Work } from '../live/work.ts';
import { carryOut, readDuty } from './commands.ts';

/** By `clientId`, why each tap was refused, or null if it was applied. */
type Judged = Map<string, Problem | null>;

interface TapJudge {
  judge(command: DriverCommand): Promise<Omit<Verdict, 'clientId'>>;
  /** Stores the verdicts, and tells the office of the driver's status. */
  finish(): Promise<void>;
}

const CHANGE_STATUS: DriverCommand['type'][] = ['status', 'start', 'end'];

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

async function judgedBefore(
  { tx, companyId }: Work,
  driverId: string,
  commands: DriverCommand[],
): Promise<Judged> {
  if (commands.length === 0) return new Map();
  const rows = await tx
    .selectFrom('commandVerdicts')
    .select(['clientId', 'problem'])
    .where((is) => is.and({ companyId, driverId }))
    .where('clientId', '=', anyOf(commands.map(({ clientId }) => clientId)))
    .execute();
  return new Map(rows.map(({ clientId, problem }) => [clientId, problem as Problem | null]));
}

/** Judges each of a batch's taps once. Under the driver's lock nobody else changes their duty, so it is read once. */
export async function tapJudge(work: Work, driverId: string, commands: DriverCommand[]): Promise<TapJudge> {
  const { tx, companyId, now } = work;
  const earlier = await judgedBefore(work, driverId, commands);
  const fresh: Judged = new Map();
  let duty: Duty | undefined;
  let statusTapped = false;

  async function judgeAfresh(command: DriverCommand): Promise<void> {
    duty ??= await readDuty(work, commands);
    const outcome = await carryOut(work, duty, { ...command, at: notAfter(command.at, now) });
    fresh.set(command.clientId, outcome.refused ? outcome.problem : null);
    if (outcome.refused) return;
    duty = outcome.duty;
    statusTapped ||= CHANGE_STATUS.includes(command.type);
  }

  return {
    async judge(command) {
      const { clientId } = command;
      const repeated = earlier.has(clientId) || fresh.has(clientId);
      if (!repeated) await judgeAfresh(command);
      const problem = earlier.get(clientId) ?? fresh.get(clientId);
      if (!problem) return { outcome: repeated ? 'duplicate' : 'applied' };
      await recordRefusedDuty(work, driverId, command);
      return { outcome: 'refused', problem };
    },
    async finish() {
      const rows = [...fresh].map(([clientId, problem]) => ({ companyId, driverId, clientId, problem }));
      await writeTogether(tx, inserting('commandVerdicts', rows));
      if (statusTapped) await publishDriver(work, driverId);
    },
  };
}
