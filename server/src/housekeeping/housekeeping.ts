import { DAY, MINUTE, toInstant } from '@cab/core/time/calendar';
import { sql } from 'kysely';
import type { Queries, Tx } from '../db/database.ts';
import { remindOfLongShifts } from '../fleet/long-shifts.ts';
import { SESSION_LIFE_MS } from '../http/find-caller.ts';
import type { Services } from '../services.ts';
import { purgeOffTripPoints } from '../tracking/purge.ts';
import { indexLongQueues } from '../trips/search/blocks.ts';

const PERIOD_MS = 5 * MINUTE;
const KEPT_MS = 30 * DAY;

/** True for one process in each period. */
async function claimPeriod(tx: Tx, now: number): Promise<boolean> {
  const at = toInstant(now - (now % PERIOD_MS));
  const { rows } = await sql`
    insert into housekeeping_runs select ${at} where pg_try_advisory_xact_lock(hashtext('housekeeping'))
    on conflict do nothing returning at`.execute(tx);
  return rows.length > 0;
}

/** Each in its own transaction: its end locks its driver's position, and two such locks could deadlock with a desk. */
async function endExpiredSessions(queries: Queries, now: number): Promise<void> {
  const expired = queries.selectFrom('sessions').where('lastUsedAt', '<', toInstant(now - SESSION_LIFE_MS));
  for (const { id } of await expired.select('id').execute())
    await queries.deleteFrom('sessions').where('id', '=', id).execute();
}

async function forgetExpired(tx: Tx, now: number): Promise<void> {
  await tx
    .deleteFrom('writeOutcomes')
    .where('createdAt', '<', toInstant(now - KEPT_MS))
    .execute();
  await tx
    .deleteFrom('alerts')
    .where('createdAt', '<', toInstant(now - KEPT_MS))
    .execute();
  await tx.deleteFrom('signInCodes').where('expiresAt', '<', toInstant(now)).execute();
  await tx.deleteFrom('rateLimits').where('expire', '<', now).execute();
  await tx
    .deleteFrom('housekeepingRuns')
    .where('at', '<', toInstant(now - DAY))
    .execute();
}

/** Does this period's housekeeping unless another process has, and says whether it did. */
export async function keepHouse(
  { database, clock, settings }: Services,
  stop?: AbortSignal,
): Promise<boolean> {
  const now = clock();
  const claimed = await database.acrossCompanies.transaction().execute(async (tx) => {
    if (!(await claimPeriod(tx, now))) return false;
    await forgetExpired(tx, now);
    await remindOfLongShifts(tx, toInstant(now));
    return true;
  });
  if (!claimed) return false;
  await endExpiredSessions(database.acrossCompanies, now);
  await purgeOffTripPoints(database.acrossCompanies, toInstant(now - settings.OFF_TRIP_RETENTION_DAYS * DAY));
  await indexLongQueues(database, stop);
  return true;
}

/** Keeps house now and from here on. The function that it gives stops that, and leaves indexing to a later run. */
export function startHousekeeping(services: Services): () => Promise<unknown> {
  const stop = new AbortController();
  let underWay: Promise<unknown> = Promise.resolve();
  function run(): void {
    const done = keepHouse(services, stop.signal).catch((err) =>
      services.log.warn({ err }, 'Housekeeping failed'),
    );
    underWay = underWay.then(() => done);
  }
  run();
  const timer = setInterval(run, MINUTE);
  return () => {
    clearInterval(timer);
    stop.abort();
    return underWay;
  };
}
