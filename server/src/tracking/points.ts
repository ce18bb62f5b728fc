import { limits } from '@cab/core/api/limits';
import { notFound, refusal } from '@cab/core/api/problem';
import { endOfDay, startOfDay } from '@cab/core/time/calendar';
import { measureRoute } from '@cab/core/tracking/distance';
import type { LocationPoint } from '@cab/core/tracking/schema';
import type { SelectQueryBuilder } from 'kysely';
import type { Scope } from '../db/database.ts';
import type { DB } from '../db/schema.ts';
import { getDriver } from '../fleet/driver-queries.ts';
import type { Work } from '../live/work.ts';
import { duringTrip } from './measure-trip.ts';

type StoredPoint = Omit<LocationPoint, 'counted'>;

function selectPoints({ tx, companyId }: Scope): SelectQueryBuilder<DB, 'locationPoints', StoredPoint> {
  return tx
    .selectFrom('locationPoints')
    .select(['clientId as id', 'companyId', 'driverId', 'tripId', 'recordedAt', 'clientId'])
    .select(['lat', 'lng', 'speedKmh', 'headingDeg', 'accuracyM', 'place'])
    .where('companyId', '=', companyId);
}

function markCounted(points: StoredPoint[], route: StoredPoint[]): LocationPoint[] {
  if (points.length > limits.pointsPerRoute)
    throw refusal(
      422,
      'too_many_points',
      "This route has too many points to show. The company's export has them all.",
    );
  const counted = new Set(measureRoute(route).counted);
  return points.map((point) => ({ ...point, counted: counted.has(point) }));
}

/** A driver reads only their own trip, and on it only their own points: an earlier driver's may be there too. */
export async function pointsOfTrip(work: Work, id: string): Promise<LocationPoint[]> {
  const { tx, companyId, actor } = work;
  const own = actor.driverId ? { driverId: actor.driverId } : {};
  const trip = await tx
    .selectFrom('trips')
    .select(['id', 'driverId', 'startedAt', 'endedAt', 'cancelledAt'])
    .where((is) => is.and({ companyId, id, ...own }))
    .executeTakeFirstOrThrow(() => notFound('trip'));
  const points = await selectPoints(work)
    .select(duringTrip(companyId, trip).as('during'))
    .where((is) => is.and({ tripId: id, ...own }))
    .orderBy('recordedAt')
    .orderBy('clientId')
    .limit(limits.pointsPerRoute + 1)
    .execute();
  const route = points.filter((point) => point.during);
  return markCounted(points, route);
}

export async function pointsOfDay(work: Work, driverId: string, day: string): Promise<LocationPoint[]> {
  await getDriver(work, driverId);
  const { timezone } = work.company;
  const ofDay = selectPoints(work)
    .where('driverId', '=', driverId)
    .where('recordedAt', '>=', startOfDay(day, timezone))
    .where('recordedAt', '<', endOfDay(day, timezone));
  // Each half has its own index.
  const points = await ofDay
    .where('tripId', 'is', null)
    .unionAll(ofDay.where('tripId', 'is not', null))
    .orderBy('recordedAt')
    .orderBy('clientId')
    .limit(limits.pointsPerRoute + 1)
    .execute();
  return markCounted(points, points);
}
