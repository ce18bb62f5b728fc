import { limits } from '@cab/core/api/limits';
import { sync } from '@cab/core/sync/schema';
import { toInstant } from '@cab/core/time/calendar';
import type { Api, Asked, Confirm } from '../http/api.ts';
import { overloadGate } from '../http/overload.ts';
import { publishing } from '../live/work.ts';
import { placeNamer } from '../tracking/name-places.ts';
import type { Answer, Batch } from './batch.ts';
import { readItem } from './items.ts';
import { writeLocked } from './locked-write.ts';
import { sharedWriter } from './shared-write.ts';

export function syncRoutes(api: Api): void {
  const { database, geo, clock } = api.services;
  const shared = sharedWriter(database);
  const gate = overloadGate(limits.syncItemsInFlight);

  // The shared write crosses companies, so company and driver come from the session alone.
  function batchOf({ caller, body, now }: Asked<typeof sync>): Batch {
    return {
      companyId: caller.member.companyId,
      driverId: caller.member.driverId as string,
      sessionId: caller.sessionId,
      now: Date.parse(now),
      trackedUntil: caller.trackedUntil ? Date.parse(caller.trackedUntil) : Infinity,
      body,
      entries: body.items.map(readItem),
      namePlaces: placeNamer(geo),
    };
  }

  function underLock(asked: Asked<typeof sync>): Promise<Answer> {
    const { caller, now } = asked;
    const batch = batchOf(asked);
    const scope = { companyId: batch.companyId, company: caller.company, actor: caller.member, now };
    return database.inCompany(batch.companyId, (tx) =>
      publishing({ ...scope, tx }, (work) => writeLocked(work, batch)),
    );
  }

  async function write(presumed: Asked<typeof sync>, confirm: Confirm<typeof sync>): Promise<Answer> {
    const batch = batchOf(presumed);
    const onlyFixes = !batch.body.deliveredAlertIds?.length && !batch.entries.some((entry) => entry.command);
    const answer = onlyFixes && (await shared.fromMemory(presumed.caller, batch));
    if (answer) return answer;
    const asked = await confirm();
    // Each attempt reads the items afresh, without the verdicts of the last.
    return (onlyFixes && (await shared.afresh(asked.caller, batchOf(asked)))) || underLock(asked);
  }

  api.presumingRoute(sync, async (asked, confirm) => {
    const { results, driver, alerts } = await gate(() => write(asked, confirm), asked.body.items.length);
    return { results, driver, alerts, serverTime: toInstant(clock()) };
  });
}
