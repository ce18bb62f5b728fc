import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { byId, day, flag, id, itemsOf, pageOf, pageQuery, searchText, text } from '../api/fields.ts';
import { limits } from '../api/limits.ts';
import { booking } from './booking.ts';
import { tripEvent } from './events.ts';
import { fare, payment, trip, tripFields, tripState } from './schema.ts';

const states = z
  .union([z.string().transform((list) => list.split(',')), z.array(z.string())])
  .pipe(z.array(tripState).min(1).max(tripState.options.length));

export const tripFilters = z.object({
  state: states.optional().describe('One state, or several with commas between'),
  from: day.optional(),
  to: day.optional(),
  by: z
    .enum(['scheduled', 'finished'])
    .default('scheduled')
    .describe('What `from`, `to` and `order` go by. Reports go by when a trip ended or was cancelled'),
  order: z.enum(['asc', 'desc']).default('asc'),
  q: searchText.optional().describe("The customer's name or number, an address, a flight or the reference"),
  driverId: z.union([id, z.literal('none')]).optional(),
  customerId: id.optional(),
  payerId: id.optional().describe('Trips billed to this customer, and their own that nobody else pays for'),
  seriesId: id.optional(),
  fare: z.literal('none').optional().describe('Only trips with no fare'),
  foldSeries: flag.default(false).describe('After today, give only the next trip of each series'),
});
export type TripFilters = z.output<typeof tripFilters>;

export const listTrips = endpoint({
  method: 'GET',
  path: '/trips',
  summary: 'List or search trips. A driver gets only their own',
  access: 'member',
  query: pageQuery.extend(tripFilters.shape),
  response: pageOf(trip),
  topics: ['trips'],
});

export const createTrip = endpoint({
  method: 'POST',
  path: '/trips',
  summary:
    "Book a trip or, with `repeat`, a series, and get its first trip. The car defaults to the driver's",
  access: 'office',
  body: booking,
  response: trip,
  status: 201,
  topics: ['trips', 'customers'],
});

const one = { path: '/trips/:id', params: byId, response: trip, topics: ['trips'] } as const;

export const getTrip = endpoint({ ...one, method: 'GET', summary: 'Read a trip', access: 'member' });

export const getTimeline = endpoint({
  ...one,
  method: 'GET',
  path: '/trips/:id/events',
  summary: "A trip's timeline, oldest first",
  access: 'member',
  response: itemsOf(tripEvent),
});

/** With `following`, also the later trips of the series that have not started. */
const scope = z.enum(['this', 'following']).default('this');
export type SeriesScope = z.output<typeof scope>;

export const updateTrip = endpoint({
  ...one,
  method: 'PATCH',
  summary:
    'Edit, assign or unassign a trip. On a final trip only `fare`, `payment` and `billToId` can change',
  access: 'office',
  body: tripFields.partial().extend({ version: z.int('Send the version that you edited.'), scope }),
  topics: ['trips', 'customers'],
});

export const NO_SHOW = 'No-show';
export const CANCEL_REASONS = [
  'Customer cancelled',
  NO_SHOW,
  'No driver free',
  'Breakdown',
  'Booked by mistake',
];

export const cancellation = z.object({
  reason: text(limits.text.notes).optional(),
  /** Takes the place of the fare, on this trip alone. Without it nothing is charged. */
  fee: fare.nullish(),
  payment: payment.nullish(),
  scope,
});
export type Cancellation = z.output<typeof cancellation>;

export const cancelTrip = endpoint({
  ...one,
  method: 'POST',
  path: '/trips/:id/cancel',
  summary: 'Cancel a trip, with a reason and any no-show fee',
  access: 'office',
  body: cancellation.nullish(),
  topics: ['trips', 'drivers'],
});
