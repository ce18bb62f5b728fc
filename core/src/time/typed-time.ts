import { addDays, DAY, dayOf, HOUR, instantsAt, MINUTE, toInstant } from './calendar.ts';

/** A time as a dispatcher types it. */
export interface TypedTime {
  /** Empty for now, `+20` for in twenty minutes, or a clock time such as `0630` or `6:30 pm`. */
  time: string;
  /** A calendar day, or empty for the nearest one. */
  day: string;
  /** Which one is meant, when the clocks go back over this time. */
  pass: 'first' | 'second' | null;
}

export interface TimeReading {
  instant?: string;
  error?: string;
  day: string;
  occursTwice?: boolean;
}

/** A booking entered just after its time is still today's, and not tomorrow's. */
const HINDSIGHT_MS = HOUR;

const UNREADABLE = 'Type a time such as 0630, or +20 for in 20 minutes.';

function minutesFromNow(typed: string): number | undefined {
  if (typed === '' || typed === 'now') return 0;
  const [, sign, hours, minutes] = /^([+-])(?:(\d{1,2})[h:])?(?:(\d{1,4})(?:m|mins?)?)?$/.exec(typed) ?? [];
  if (hours === undefined && minutes === undefined) return undefined;
  return (sign === '-' ? -1 : 1) * (Number(hours ?? 0) * 60 + Number(minutes ?? 0));
}

function clockTimeIn(typed: string): string | undefined {
  const [, figures, minutes, half] =
    /^(\d{1,2})(?:[:.h]?([0-5]\d))?(?:([ap])\.?(?:m\.?)?)?$/.exec(typed) ?? [];
  // A bare "20" could be eight in the evening, or "+20" without its sign.
  if (figures === undefined || (minutes === undefined && half === undefined)) return undefined;
  const hour = Number(figures);
  if (half ? hour < 1 || hour > 12 : hour > 23) return undefined;
  const ofDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return `${String(ofDay).padStart(2, '0')}:${minutes ?? '00'}`;
}

type Leaning = 'ahead' | 'behind';

function nearestDay(clockTime: string, zone: string, now: number, leaning: Leaning): string {
  const edge = leaning === 'ahead' ? now - HINDSIGHT_MS : now;
  const day = dayOf(edge, zone);
  // A time that the clocks skip is placed by the day before, so that it is refused and not moved to another day.
  const instants = instantsAt(day, clockTime, zone).map(Date.parse);
  const skipped = Date.parse(instantsAt(addDays(day, -1), clockTime, zone)[0] ?? '') + DAY;
  const moments = instants.length > 0 ? instants : [skipped];
  if (leaning === 'ahead') return moments.some((moment) => moment >= edge) ? day : addDays(day, 1);
  return moments.some((moment) => moment <= edge) ? day : addDays(day, -1);
}

/** Reads it on the zone's clocks. With no day, a booking leans `ahead`, and a record of what happened `behind`. */
export function readTypedTime(
  typed: TypedTime,
  zone: string,
  now: number,
  leaning: Leaning = 'ahead',
): TimeReading {
  const text = typed.time.toLowerCase().replace(/\s/g, '');
  const today = dayOf(now, zone);

  const minutes = minutesFromNow(text);
  if (minutes !== undefined) {
    const instant = toInstant(now + minutes * MINUTE);
    const day = dayOf(instant, zone);
    if (['', today, day].includes(typed.day)) return { instant, day };
    return { day: typed.day, error: 'Type the time on that day, such as 0630.' };
  }

  const clockTime = clockTimeIn(text);
  if (clockTime === undefined) return { day: typed.day || today, error: UNREADABLE };
  const day = typed.day || nearestDay(clockTime, zone, now, leaning);
  const [first, second] = instantsAt(day, clockTime, zone);
  if (!first) return { day, error: `There is no ${clockTime} on that day: the clocks go forward past it.` };
  if (!second) return { day, instant: first };
  if (typed.pass) return { day, occursTwice: true, instant: typed.pass === 'first' ? first : second };
  return { day, occursTwice: true, error: `${clockTime} occurs twice on that day. Choose which.` };
}

/** What to put in `pass` to name this instant again. */
export function passOf(
  instant: string,
  { time, day }: Omit<TypedTime, 'pass'>,
  zone: string,
): TypedTime['pass'] {
  const [, second] = instantsAt(day, time, zone);
  if (!second) return null;
  return toInstant(instant) < second ? 'first' : 'second';
}
