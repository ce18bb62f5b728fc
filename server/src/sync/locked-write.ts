import { refusal } from '@cab/core/api/problem';
import { runWithin } from '../db/statement.ts';
import { lockDriver } from '../fleet/driver-queries.ts';
import type { Work } from '../live/work.ts';
import { lockPosition } from '../tracking/positions.ts';
import { storeReports, toPosition } from '../tracking/store-reports.ts';
import { remeasureTrip } from '../trips/remeasure.ts';
import { tripsOnPhones } from '../trips/trips-on-phone.ts';
import { attempt } from './attempt.ts';
import {
  admitFixes,
  type Answer,
  answerTo,
  type Batch,
  lacksTrips,
  markDuplicates,
  questionOf,
  reportOf,
  tripsToRemeasure,
} from './batch.ts';
import { markDelivered } from './commands.ts';
import { type Entry, type FixEntry, isFix } from './items.ts';
import { readStandings, type Standing } from './standing.ts';
import { tapJudge } from './taps.ts';

async function lockMember(work: Work, driverId: string): Promise<void> {
  const { tx, companyId, actor } = work;
  await lockDriver(work, driverId);
  // The driver may have been removed while this waited for the lock.
  await tx
    .selectFrom('members')
    .select('id')
    .where((is) => is.and({ companyId, id: actor.id }))
    .executeTakeFirstOrThrow(() =>
      refusal(403, 'no_membership', 'You are no longer a member of this company.'),
    );
  await lockPosition(work, driverId);
}

async function confirmAlerts(work: Work, driverId: string, ids: string[] = []): Promise<void> {
  if (ids.length === 0) return;
  await work.tx
    .updateTable('alerts')
    .set({ delivered: true })
    .where((is) =>
      is.and({ companyId: work.companyId, recipientId: driverId, forDriver: true, delivered: false }),
    )
    .where('id', 'in', ids)
    .execute();
  await markDelivered(work);
}

async function readStanding(work: Work, batch: Batch, entries: FixEntry[]): Promise<Standing> {
  const [standing] = await readStandings(runWithin(work.tx), [questionOf(batch, entries)]);
  if (!standing) throw new Error('A locked driver has no position.');
  return standing;
}

async function storeFixes(work: Work, batch: Batch, entries: FixEntry[]): Promise<void> {
  const standing = await readStanding(work, batch, entries);
  const report = await reportOf(batch, admitFixes(batch, entries, standing), standing);
  const [stored] = await storeReports(runWithin(work.tx), [report]);
  if (!stored) throw new Error('A locked position has changed.');
  markDuplicates(entries, stored.duplicates);
  for (const tripId of tripsToRemeasure(report.fixes, standing)) await remeasureTrip(work, tripId);
  work.publish('office', { type: 'positions', positions: [toPosition(report)] });
}

/** End takes a fix, which the phone queues behind it. Stored first, it is part of the distance that End announces. */
function withEndsAfterTheirFixes(entries: Entry[]): Entry[] {
  const ordered: Entry[] = [];
  for (const entry of entries) {
    const tap = ordered.at(-1)?.command;
    const belongsToEnd = tap?.type === 'end' && entry.fix && entry.fix.at <= Date.parse(tap.at);
    ordered.splice(belongsToEnd ? -1 : ordered.length, 0, entry);
  }
  return ordered;
}

async function writeInOrder(work: Work, batch: Batch, entries: Entry[]): Promise<void> {
  const commands = entries.flatMap((entry) => entry.command ?? []);
  const taps = await tapJudge(work, batch.driverId, commands);
  const fixes: FixEntry[] = [];
  for (const entry of entries) {
    if (isFix(entry)) fixes.push(entry);
    if (!entry.command) continue;
    if (fixes.length > 0) await storeFixes(work, batch, fixes.splice(0));
    entry.verdict = { clientId: entry.verdict.clientId, ...(await taps.judge(entry.command)) };
  }
  await taps.finish();
  // Also with no fix left, for the phone's permission and battery.
  await storeFixes(work, batch, fixes);
}

/** Works through a batch in order, under its driver's lock. */
export async function writeLocked(work: Work, batch: Batch): Promise<Answer> {
  const { driverId } = batch;
  await lockMember(work, driverId);
  await confirmAlerts(work, driverId, batch.body.deliveredAlertIds);
  await attempt(work, withEndsAfterTheirFixes(batch.entries), (within, some) =>
    writeInOrder(within, batch, some),
  );

  const standing = await readStanding(work, batch, []);
  const [trips = []] = lacksTrips(batch, standing) ? await tripsOnPhones(work.tx, [batch]) : [];
  return answerTo(batch, standing, trips);
}
