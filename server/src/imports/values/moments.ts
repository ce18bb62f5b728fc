import { day } from '@cab/core/api/fields';
import type { DateOrder } from '@cab/core/imports/schema';
import { fold } from '@cab/core/text/words';
import { addDays, DAY, instantsAt, MINUTE, toInstant } from '@cab/core/time/calendar';
import { wallClock } from '../../exports/wall-clock.ts';
import { isIdleInDate, monthNamed } from './calendar-words.ts';
import { Fault, quoted } from './fault.ts';

const TIME =
  /^(?:klo?\.? ?|t)?(?<hour>\d\d?)(?:(?:[:.]| ?h ?)?(?<minute>\d\d)(?:[:.]\d\d(?:[.,]\d+)?)?)? ?(?:(?<half>[ap])\.? ?m?\.?|h|hrs?|uhr|uur)? ?(?<utc>z|utc)?(?:gmt(?=[+-]))?(?:(?<sign>[+-])(?<zoneHours>0\d|1[0-4]):?(?<zoneMinutes>[0-5]\d)?)?$/;
const TIME_AFTER_DATE =
  /(?:(?<=[ ,])|(?<=\d)t)(?:\d\d?(?::\d\d| ?h ?\d\d|(?:\.\d\d)? ?(?:[ap]\.?m\b|uhr|h\b)).*|\d\d?\.\d\d|(?<=\d[./-]\d+[./-]\d+ )\d{4})$/;
/** "07:00-08:00" is a span of time. An offset comes after seconds, a "T" or "UTC". */
const SPAN = /^[^t\d]*\d+(?:[:. h]+\d+)?[^t\d]*-/;
/** A spreadsheet's own count of days, which shows when a cell loses its format. */
const SERIAL = /^(?:[3-7]\d{4}(?:[.,]\d+)?|0[.,](?:\d|\d{3,}))$/;
const SERIAL_ZERO = Date.UTC(1899, 11, 30);
const END_OF_DAY = /^(\D*)24(?=(?:[:.]| ?h ?)?00(?![\d:. ]*[ap]))/;

const longDate = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

function timeOf(text: string): { clock: string; offset?: string } | undefined {
  const {
    hour,
    minute = '00',
    half,
    utc,
    sign,
    zoneHours,
    zoneMinutes = '00',
  } = TIME.exec(text)?.groups ?? {};
  const hours = half && Number(hour) <= 12 ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  if (!(hours < 24) || Number(minute) > 59 || (half === 'a' && hours > 12) || SPAN.test(text))
    return undefined;
  const offset = sign ? `${sign}${zoneHours}:${zoneMinutes}` : utc && 'Z';
  return { clock: `${String(hours).padStart(2, '0')}:${minute}`, offset };
}

/** A cell may hold a date, a time, or both. */
function split(typed: string): { date: string; time: string } {
  const text = fold(typed).replace(/\p{Pd}/gu, '-');
  if (SERIAL.test(text)) {
    const serial = Number(text.replace(',', '.'));
    const iso = toInstant(SERIAL_ZERO + Math.round((serial * DAY) / MINUTE) * MINUTE);
    return { date: serial < 1 ? '' : iso.slice(0, 10), time: serial % 1 === 0 ? '' : iso.slice(11, 16) };
  }
  if (TIME.test(text)) return { date: '', time: text };
  const at = TIME_AFTER_DATE.exec(text)?.index ?? text.length;
  return { date: text.slice(0, at), time: text.slice(at) };
}

/** Where a date is expected, `14.07.31` is one, and not a time with seconds. */
function splitDate(typed: string): ReturnType<typeof split> {
  return /^\d\d?\.\d\d\.\d\d$/.test(fold(typed)) ? { date: fold(typed), time: '' } : split(typed);
}

function dayFrom(year = '', month = '', date = ''): string | undefined {
  const fullYear = year.length === 2 ? `20${year}` : year;
  return day.safeParse(`${fullYear}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`).data;
}

/** The day that a cell names under each order in which it makes sense. */
function readings(typed: string): Partial<Record<DateOrder, string>> {
  const text = splitDate(typed).date.replace(/^(20\d\d)(\d\d)(\d\d)(?!\d)/, '$1-$2-$3');
  const numbers: string[] = text.match(/\d+/g) ?? [];
  const words: string[] = text.match(/\p{L}+/gu) ?? [];
  if (numbers.length < 2 || numbers.length > 3) return {};
  if (words.some((word) => !monthNamed(word) && !isIdleInDate(word))) return {};

  const [first = '', second, third] = numbers;
  const certain = (date?: string): Partial<Record<DateOrder, string>> => ({
    day_first: date,
    month_first: date,
  });
  if (third === undefined) {
    const month = words.map(monthNamed).findLast(Boolean)?.toString();
    return certain(first.length === 4 ? dayFrom(first, month, second) : dayFrom(second, month, first));
  }
  if (first.length === 4) return certain(dayFrom(first, second, third));
  return { day_first: dayFrom(third, second, first), month_first: dayFrom(third, first, second) };
}

export function dateOrderOf(typed: string): DateOrder | undefined {
  const { day_first, month_first } = readings(typed);
  if (!day_first === !month_first) return undefined;
  return day_first ? 'day_first' : 'month_first';
}

export function isAmbiguousDate(typed: string): boolean {
  const { day_first, month_first } = readings(typed);
  return !!day_first && !!month_first && day_first !== month_first;
}

/** Whether this is plainly a date, which a whole number is not. */
export function hasDate(typed: string): boolean {
  return !/^\d+$/.test(typed) && Object.values(readings(typed)).some(Boolean);
}

/** Whether this is plainly a time and no more, which `12.50` is not. */
export function hasTime(typed: string): boolean {
  const { date, time } = split(typed);
  return date === '' && /[:hm]/i.test(typed) && timeOf(time) !== undefined;
}

function readDay(typed: string, order: DateOrder | undefined): string | Fault {
  if (typed === '') return new Fault('There is no date.');
  const days = readings(typed);
  const [one, other] = new Set(Object.values(days).filter(Boolean));
  if (!one) return new Fault(`${quoted(typed)} is not a date. Write its day, month and year.`);
  if (!other) return one;
  const either = [one, other].map((date) => longDate.format(new Date(date))).join(' or ');
  return (
    (order && days[order]) ??
    new Fault(`${quoted(typed)} could be ${either}. Say whether the day or the month comes first.`)
  );
}

/** The instant of a date and time on the zone's clocks. With no cell of its own, the time is taken from the date's. */
export function readMoment(
  typed: { date: string; time: string },
  order: DateOrder | undefined,
  zone: string,
): string | Fault {
  const written = readDay(typed.date, order);
  if (written instanceof Fault) return written;
  const timeText = (typed.time ? split(typed.time) : splitDate(typed.date)).time;
  const date = END_OF_DAY.test(timeText) ? addDays(written, 1) : written;
  const time = timeOf(timeText.replace(END_OF_DAY, (_, before: string) => `${before}00`));
  if (!time) {
    const shown = typed.time || timeText;
    return new Fault(
      shown ? `${quoted(shown)} is not a time. Write one such as 07:15.` : 'There is no time.',
    );
  }
  if (time.offset) return toInstant(`${date}T${time.clock}${time.offset}`);

  const [instant, again] = instantsAt(date, time.clock, zone);
  if (instant && !again) return instant;
  const when = `${time.clock} on ${longDate.format(new Date(date))}`;
  if (!instant || !again) return new Fault(`${when} doesn't exist, because the clocks go forward.`);
  const [first, second] = [instant, again].map((one) => quoted(wallClock(zone)(one).time));
  return new Fault(
    `${when} comes twice, because the clocks go back. Write ${first} for the first or ${second} for the second.`,
  );
}
