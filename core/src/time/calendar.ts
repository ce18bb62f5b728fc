// The one module that uses Luxon, and only for arithmetic: on Hermes its own formatting is unreliable.
import { DateTime } from 'luxon';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** An instant, as ISO text, a Date or milliseconds. */
export type Moment = string | number | Date;

export function toInstant(moment: Moment): string {
  return new Date(moment).toISOString();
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
