import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { byId, day, pageOf, pageQuery, storedId, storedInstant } from '../api/fields.ts';
import { limits } from '../api/limits.ts';
import { daysBetween } from '../time/calendar.ts';
import { trip } from '../trips/schema.ts';

const period = z
  .object({ from: day, to: day })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: "The last day can't be before the first." });
export type Period = z.infer<typeof period>;

export function daysIn({ from, to }: Period): number {
  return daysBetween(from, to) + 1;
}

export const chartPeriod = period.refine((days) => !(daysIn(days) > limits.chartDays), {
  path: ['to'],
  error: 'Choose a year at most.',
});

/** Fares of completed trips and fees of cancelled ones. `unspecified` has no payment kind. */
const takings = z.object({
  cash: z.number(),
  card: z.number(),
  account: z.number(),
  unspecified: z.number(),
  total: z.number(),
});
export type Takings = z.infer<typeof takings>;

const tripFigures = z.object({
  completedTrips: z.number(),
  cancelledTrips: z.number(),
  distanceKm: z.number(),
  onTripMinutes: z.number(),
  averageTripMinutes: z.number(),
  /** Completed trips whose driver arrived or started within the company's `lateAfterMinutes`. */
  punctualTrips: z.number(),
  /** Completed trips with no fare, which the takings therefore lack. */
  unpricedTrips: z.number(),
  takings,
});
export type TripFigures = z.infer<typeof tripFigures>;

const workFigures = tripFigures.extend({ onDutyMinutes: z.number() });
export type WorkFigures = z.infer<typeof workFigures>;

/** With a null `driverId`, the trips that were cancelled with no driver. */
const driverFigures = z.object({
  driverId: storedId.nullable(),
  driverName: z.string().nullable(),
  archived: z.boolean(),
  ...workFigures.shape,
});
export type DriverFigures = z.infer<typeof driverFigures>;

const dayFigures = z.object({ date: z.string(), ...tripFigures.shape });
export type DayFigures = z.infer<typeof dayFigures>;

const payerFigures = z.object({
  customerId: storedId,
  customerName: z.string(),
  customerPhone: z.string(),
  trips: z.number(),
  takings,
});
export type PayerFigures = z.infer<typeof payerFigures>;

const statementLine = trip
  .pick({
    id: true,
    reference: true,
    state: true,
    scheduledAt: true,
    customerName: true,
    billToName: true,
    driverName: true,
    pickupText: true,
    dropText: true,
    cancelReason: true,
    distanceKm: true,
    fare: true,
    payment: true,
  })
  .extend({ finishedAt: storedInstant });
export type StatementLine = z.infer<typeof statementLine>;

const statement = z.object({
  name: z.string(),
  phone: z.string(),
  totals: tripFigures.extend({ onDutyMinutes: z.number().optional() }),
  items: z.array(statementLine),
});
export type Statement = z.infer<typeof statement>;

const report = { method: 'GET', access: 'office', query: period, topics: ['trips'] } as const;

export const reportDrivers = endpoint({
  ...report,
  path: '/reports/drivers',
  summary: 'Figures per driver and in total, for trips that ended or were cancelled on these days',
  response: z.object({ items: z.array(driverFigures), nextCursor: z.null(), totals: workFigures }),
});

export const reportDays = endpoint({
  ...report,
  path: '/reports/days',
  summary: 'Figures for each day of up to a year',
  query: chartPeriod,
  response: pageOf(dayFigures),
});

export const reportCustomers = endpoint({
  ...report,
  path: '/reports/customers',
  summary: 'What each paying customer was charged, the largest amount on account first',
  query: period.safeExtend(pageQuery.shape),
  response: pageOf(payerFigures),
});

export const getDriverStatement = endpoint({
  ...report,
  path: '/reports/drivers/:id',
  summary: "A driver's statement: completed trips, and cancelled ones with a fee",
  params: byId,
  response: statement,
});

export const getCustomerStatement = endpoint({
  ...getDriverStatement,
  path: '/reports/customers/:id',
  summary: "A customer's statement: trips billed to them, and their own that nobody else pays for",
});
