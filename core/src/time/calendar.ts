// The one module that uses Luxon, and only for arithmetic: on Hermes its own formatting is unreliable.
import { DateTime } from 'luxon';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** An instant, as ISO text, a Date or milliseconds. */
export type Moment = string | number | Date;

const TWO_DIGITS = Array.from({ length: 100 }, (_, value) => String(value).padStart(2, '0'));
const DAYS_KEPT = 64;
const spelledDays: { day: number; text: string }[] = [];

function digitsOf(ms: number, unit: number, most: number): string | undefined {
  return TWO_DIGITS[Math.floor(ms / unit) % most];
}

/** What `toISOString` gives. That is slow enough to show in ingest, so it spells each day only once. */
export function toInstant(moment: Moment): string {
  const ms = typeof moment === 'number' ? Math.trunc(moment) : new Date(moment).getTime();
  const day = Math.floor(ms / DAY);
  const slot = Math.abs(day) % DAYS_KEPT;
  if (spelledDays[slot]?.day !== day)
    spelledDays[slot] = { day, text: new Date(ms).toISOString().slice(0, -13) };
  const time = ms - day * DAY;
  const clock = `${digitsOf(time, HOUR, 24)}:${digitsOf(time, MINUTE, 60)}:${digitsOf(time, SECOND, 60)}`;
  return `${spelledDays[slot].text}${clock}.${digitsOf(time, 10, 100)}${time % 10}Z`;
}

function localIso(moment: Moment, zone: string): string {
  return DateTime.fromJSDate(new Date(moment), { zone }).toISO() ?? '';
}

/** The calendar day in the zone, as `2031-07-14`. */
export function dayOf(moment: Moment, zone: string): string {
  return localIso(moment, zone).slice(0, 10);
}

/** The time on the zone's clocks, as `06:30`. */
export function clockTimeOf(moment: Moment, zone: string): string {
  return localIso(moment, zone).slice(11, 16);
}

function calendarDay(day: string): DateTime {
  return DateTime.fromISO(day, { zone: 'utc' });
}

export function addDays(day: string, days: number): string {
  return toInstant(calendarDay(day).plus({ days }).toMillis()).slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(day: string): number {
  return calendarDay(day).weekday;
}

/** The first and last day of the week (from Monday) or month around a day. */
export function periodOf(day: string, unit: 'week' | 'month'): { from: string; to: string } {
  const date = calendarDay(day);
  return { from: dayOf(date.startOf(unit).toMillis(), 'utc'), to: dayOf(date.endOf(unit).toMillis(), 'utc') };
}

/** The first instant of a day in the zone. */
export function startOfDay(day: string, zone: string): string {
  return instantsAt(day, '00:00', zone)[0] ?? toInstant(DateTime.fromISO(day, { zone }).toMillis());
}

/** The first instant after a day in the zone: the exclusive end of a range. */
export function endOfDay(day: string, zone: string): string {
  return startOfDay(addDays(day, 1), zone);
}

/** When the zone's clocks show this time: never if they skip it, and twice if they go back over it. */
export function instantsAt(day: string, clockTime: string, zone: string): string[] {
  const typed = `${day}T${clockTime}`;
  return DateTime.fromISO(typed, { zone })
    .getPossibleOffsets()
    .filter((local) => local.toISO()?.startsWith(typed))
    .map((local) => toInstant(local.toMillis()))
    .sort();
}
