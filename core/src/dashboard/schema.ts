import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { driverStatus } from '../fleet/drivers.ts';
import { tripEvent } from '../trips/events.ts';
import { trip, tripState } from '../trips/schema.ts';

const aboutTrip = trip.pick({ reference: true, customerName: true, pickupText: true, dropText: true });

const dashboard = z.object({
  /** The company's calendar day. */
  today: z.string(),
  drivers: z.record(driverStatus, z.number()),
  /** Those scheduled for today. */
  trips: z.record(tripState, z.number()),
  /** The last ten Starts and Ends, newest first. */
  events: z.array(tripEvent.extend(aboutTrip.shape)),
  hasDrivers: z.boolean(),
  hasCars: z.boolean(),
});
export type Dashboard = z.infer<typeof dashboard>;

export const getDashboard = endpoint({
  method: 'GET',
  path: '/dashboard',
  summary: "Drivers by status, today's trips by state, and the last Starts and Ends",
  access: 'office',
  response: dashboard,
  topics: ['trips', 'drivers', 'cars'],
});
