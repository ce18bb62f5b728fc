import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { byId, id, instant, text } from '../api/fields.ts';
import { limits } from '../api/limits.ts';
import { trip, tripFields } from './schema.ts';

const repair = {
  method: 'POST',
  access: 'office',
  params: byId,
  response: trip,
  topics: ['trips', 'drivers'],
} as const;

const takings = tripFields.pick({ fare: true, payment: true });
const reason = z.object({ reason: text(limits.text.notes).optional() });

export const endForDriver = endpoint({
  ...repair,
  path: '/trips/:id/end',
  summary: "End a started trip for a driver who can't, now or at `endedAt`",
  body: takings.extend({ endedAt: instant.optional() }),
});

export const recordAsDone = endpoint({
  ...repair,
  path: '/trips/:id/record-done',
  summary: 'Complete a trip that was driven but never started. One with no driver needs `driverId`',
  body: takings.extend({ startedAt: instant, endedAt: instant, driverId: id.optional() }),
});

export const undoStart = endpoint({
  ...repair,
  path: '/trips/:id/undo-start',
  summary: 'Take back a mistaken Start: the trip is assigned again',
});

export const rebookTrip = endpoint({
  ...repair,
  path: '/trips/:id/rebook',
  summary: 'Cancel a trip and get a copy of it: due now, with no driver, but for the fields that you send',
  body: tripFields.omit({ customerId: true, customer: true }).partial().extend(reason.shape),
  status: 201,
});

export const settleConflict = endpoint({
  ...repair,
  path: '/trips/:id/settle',
  summary: "Mark a trip's offline conflict as dealt with",
  body: reason,
});
