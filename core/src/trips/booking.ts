import { z } from 'zod';
import { day } from '../api/fields.ts';
import { limits } from '../api/limits.ts';
import {
  addDays,
  clockTimeOf,
  DAY,
  dayOf,
  daysBetween,
  instantsAt,
  toInstant,
  weekdayOf,
} from '../time/calendar.ts';
import { tripFields } from './schema.ts';

const WEEKDAYS = 'Choose at least one day of the week.';
/** No zone's clocks change and change back within this. Gaza's do after an hour less than a week. */
const STRIDE = 6 * DAY;

const dateAt = (utcMidnight: number): string => toInstant(utcMidnight).slice(0, 10);

const repeat = z.object({
  /** 1 for Monday to 7 for Sunday. */
  weekdays: z.array(z.int().min(1).max(7), WEEKDAYS).min(1, WEEKDAYS).max(7),
  until: day,
});
export type Repeat = z.output<typeof repeat>;

export const booking = tripFields.extend({ repeat: repeat.nullish() });
export type Booking = z.output<typeof booking>;

/**
 * A series' time on one of its days. Nobody is there to ask when the clocks change, so a time that they skip moves
 * forward with them, and a time that occurs twice is the first: a driver who is early can wait.
 */
export function seriesInstant(date: string, clockTime: string, zone: string): string {
  const [first] = instantsAt(date, clockTime, zone);
  return first ?? toInstant(Date.parse(seriesInstant(addDays(date, -1), clockTime, zone)) + DAY);
}

/** Gives a series' time on any day. Asking a zone is slow, so it is asked every few days while its answer stays the same. */
export function seriesClock(clockTime: string, zone: string): (date: string) => string {
  const known = new Map<number, number>();
  function sinceMidnight(midnight: number): number {
    const since =
      known.get(midnight) ?? Date.parse(seriesInstant(dateAt(midnight), clockTime, zone)) - midnight;
    known.set(midnight, since);
    return since;
  }
  return (date) => {
    const midnight = Date.parse(date);
    const before = Math.floor(midnight / STRIDE) * STRIDE;
    const steady = sinceMidnight(before) === sinceMidnight(before + STRIDE);
    return toInstant(midnight + sinceMidnight(steady ? before : midnight));
  };
}

function seriesDays(first: string, { weekdays, until }: Repeat): string[] {
  const [start, weekday] = [Date.parse(first), weekdayOf(first)];
  return Array.from({ length: daysBetween(first, until) + 1 }, (_, index) => index)
    .filter((index) => weekdays.includes(((weekday - 1 + index) % 7) + 1))
    .map((index) => dateAt(start + index * DAY));
}

/** When each trip of a series is due: the chosen weekdays from the booked day on, at the same local time. */
export function seriesTimes(scheduledAt: string, pattern: Repeat, zone: string): string[] {
  const first = dayOf(scheduledAt, zone);
  const instantOn = seriesClock(clockTimeOf(scheduledAt, zone), zone);
  return seriesDays(first, pattern).map((date) =>
    date === first ? toInstant(scheduledAt) : instantOn(date),
  );
}

function repeatErrors(first: string, pattern: Repeat): Record<string, string> {
  if (pattern.until < first) return { 'repeat.until': "The last day can't be before the first trip." };
  if (pattern.until > addDays(first, limits.seriesDays)) {
    return { 'repeat.until': 'A trip can repeat for a year at most.' };
  }
  if (seriesDays(first, pattern).length > 0) return {};
  return { 'repeat.weekdays': 'None of these days falls between the first trip and the last day.' };
}

/** A stop has both of its coordinates, or neither. */
export function stopErrors(fields: Partial<Booking>): Record<string, string> {
  const errors: Record<string, string> = {};
  for (const stop of ['pickup', 'drop'] as const) {
    const [hasLat, hasLng] = [fields[`${stop}Lat`], fields[`${stop}Lng`]].map(Number.isFinite);
    if (hasLat !== hasLng) errors[stop + (hasLat ? 'Lng' : 'Lat')] = 'Give both coordinates, or neither.';
  }
  return errors;
}

/** The rules that span a booking's fields, as a message for each field at fault. For the form and the server. */
export function bookingErrors(fields: Booking, zone: string): Record<string, string> {
  return {
    ...(!fields.customerId && !fields.customer && { customer: 'Choose a customer, or enter a new one.' }),
    ...stopErrors(fields),
    ...(fields.repeat && repeatErrors(dayOf(fields.scheduledAt, zone), fields.repeat)),
  };
}
