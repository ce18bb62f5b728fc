import { getFleet, listDriverPoints, listTripPoints } from '@cab/core/tracking/endpoints';
import type { Api } from '../http/api.ts';
import { pointsOfDay, pointsOfTrip } from './points.ts';
import { listFleet } from './positions.ts';

export function trackingRoutes(api: Api): void {
  api.route(getFleet, async (work) => ({ items: await listFleet(work) }));
  api.route(listTripPoints, async (work, { params }) => ({ items: await pointsOfTrip(work, params.id) }));
  api.route(listDriverPoints, async (work, { params, query }) => ({
    items: await pointsOfDay(work, params.id, query.date),
  }));
}
