import type { Parsed } from '@cab/core/api/endpoint';
import type { sync, SyncReply } from '@cab/core/sync/schema';
import { toInstant } from '@cab/core/time/calendar';
import { type Fix, objectionTo } from '@cab/core/tracking/fix-rules';
import { fixesToName, moveMarker } from '@cab/core/tracking/marker';
import type { Trip } from '@cab/core/trips/schema';
import { toAlert } from '../alerts/unread.ts';
import type { Report } from '../tracking/store-reports.ts';
import { type Entry, type FixEntry, refuse } from './items.ts';
import type { Question, Standing } from './standing.ts';

/** One request to `/sync`, with times in milliseconds. */
export interface Batch {
  companyId: string;
  driverId: string;
  sessionId: string;
  now: number;
  /** Infinity for the session that tracks. */
  trackedUntil: number;
  body: Parsed<typeof sync>['body'];
  entries: Entry[];
  namePlaces(fixes: Fix[]): Promise<void> | undefined;
}

export function questionOf({ companyId, driverId, sessionId }: Batch, entries: FixEntry[]): Question {
  return { companyId, driverId, sessionId, fixes: entries.map(({ fix }) => fix) };
}

/** Refuses the fixes that break a rule, and gives the rest in time order. */
export function admitFixes({ now, trackedUntil }: Batch, entries: FixEntry[], standing: Standing): Fix[] {
  const { statuses = [], refusedStarts = [] } = standing.history ?? {};
  const circumstances = { now, trackedUntil, statuses, refusedStarts };
  const admitted: Fix[] = [];
  for (const entry of entries) {
    const { fix } = entry;
    if (fix.tripId && fix.tripId !== standing.startedTripId && !standing.otherTrips?.[fix.tripId])
      fix.tripId = null;
    const objection = objectionTo(fix, circumstances);
    if (objection) refuse(entry, objection);
    else admitted.push(fix);
  }
  return admitted.sort((a, b) => a.at - b.at);
}

/** The trips that were measured before these fixes of theirs came. */
export function tripsToRemeasure(fixes: Fix[], { otherTrips }: Standing): string[] {
  if (!otherTrips) return [];
  return Object.keys(otherTrips).filter(
    (id) => otherTrips[id]?.measured && fixes.some((fix) => fix.tripId === id),
  );
}

/** Names the places of admitted fixes, and works out what the office is to see. */
export async function reportOf(batch: Batch, fixes: Fix[], { position }: Standing): Promise<Report> {
  const { companyId, driverId, now, trackedUntil, body } = batch;
  const { permission, hindrances = [], batteryPct = null } = body;
  const sought = fixesToName(position.marker, fixes);
  await batch.namePlaces(sought);
  return {
    companyId,
    driverId,
    version: position.version,
    receivedAt: now,
    fixes,
    marker: moveMarker(position.marker, fixes, sought),
    phone:
      trackedUntil === Infinity ? { permission, hindrances, batteryPct, contactAt: now } : position.phone,
  };
}

export function markDuplicates(entries: FixEntry[], duplicates: Fix[]): void {
  if (duplicates.length === 0) return;
  const known = new Set(duplicates);
  for (const { fix, verdict } of entries) if (known.has(fix)) verdict.outcome = 'duplicate';
}

export type Answer = Omit<SyncReply, 'serverTime'>;

/** Whether the driver has open trips, and the phone may not have them as they are. */
export function lacksTrips({ body }: Batch, { hasOpenTrips, revision }: Standing): boolean {
  return hasOpenTrips && body.revision !== revision;
}

export function answerTo(batch: Batch, standing: Standing, openTrips: Trip[]): Answer {
  const { status, startedTripId, revision, alerts } = standing;
  const trips = batch.body.revision === revision ? undefined : openTrips;
  return {
    results: batch.entries.map(({ verdict }) => verdict),
    driver: { status, startedTripId, tracks: batch.trackedUntil === Infinity, revision, trips },
    alerts: alerts?.map((row) => toAlert({ ...row, createdAt: toInstant(row.createdAt) })) ?? [],
  };
}
