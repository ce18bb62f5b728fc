import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { byId, day, itemsOf, storedId } from '../api/fields.ts';
import { driver } from '../fleet/drivers.ts';
import { locationPoint } from './schema.ts';

const fleetDriver = driver
  .omit({
    companyId: true,
    licenceNo: true,
    inviteCode: true,
    inviteExpiresAt: true,
    userId: true,
    archived: true,
  })
  .extend({ startedTripId: storedId.nullable() });
export type FleetDriver = z.infer<typeof fleetDriver>;

export const getFleet = endpoint({
  method: 'GET',
  path: '/fleet',
  summary: 'Every driver who has joined, with status and last position, for the map',
  access: 'office',
  response: itemsOf(fleetDriver),
  topics: ['drivers'],
});

export const listTripPoints = endpoint({
  method: 'GET',
  path: '/trips/:id/points',
  summary: 'Every stored point of a trip, in time order',
  access: 'member',
  params: byId,
  response: itemsOf(locationPoint),
  topics: ['trips'],
});

export const listDriverPoints = endpoint({
  method: 'GET',
  path: '/drivers/:id/points',
  summary: "Every stored point of a driver's day, in time order",
  access: 'office',
  params: byId,
  query: z.object({ date: day }),
  response: itemsOf(locationPoint),
});
