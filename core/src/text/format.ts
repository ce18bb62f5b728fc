import type { Company } from '../companies/schema.ts';
import { inUnit } from '../reports/figures.ts';
import { formatPhone } from './phone.ts';
import { DAY, dayOf, daysBetween, HOUR, MINUTE, type Moment } from '../time/calendar.ts';

const COMPASS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** `NE`, or a dash when the phone gave no heading. */
export function compassPoint(degrees: number | null): string {
  return (degrees !== null && degrees >= 0 && COMPASS[Math.round(degrees / 45) % COMPASS.length]) || '—';
}

/** Values as this company writes them, in its own time zone whatever the device's. */
export type Format = {
  /** `06:30` or `6:30 AM`. */
  time: (moment: Moment) => string;
  /** `Today`, `Fri 8 Jan`, or `8 Jan 2026` in another year. Like `date`, it takes a calendar day too. */
  day: (moment: Moment) => string;
  /** `8 Jan 2027`. */
  date: (moment: Moment) => string;
  /** `Today 06:30`. */
  dateTime: (moment: Moment) => string;
  /** `just now`, `5 min ago`, `3 h ago` or `2 d ago`. */
  ago: (moment: Moment, now: number) => string;
  /** `45 min` or `2 h 05 min`. */
  duration: (minutes: number) => string;
  distance: (km: number) => string;
  speed: (kmh: number) => string;
  money: (amount: number) => string;
  number: (value: number) => string;
  /** `1 trip`, `1,200 trips`. */
  count: (value: number, one: string, many?: string) => string;
  phone: (phone: string) => string;
  /** The company's calendar day, as `2027-01-08`. */
  today: () => string;
};

type Habits = Pick<Company, 'country' | 'timezone' | 'distanceUnit' | 'currency'>;

export function formatFor({ country, timezone, distanceUnit, currency }: Habits): Format {
  // The words are English. Their order and the clock are the country's.
  const locale = `en-${country}`;
  const clock = new Intl.DateTimeFormat(locale, { timeStyle: 'short', timeZone: timezone });
  const calendar = { day: 'numeric', month: 'short', timeZone: 'UTC' } as const;
  const withWeekday = new Intl.DateTimeFormat(locale, { ...calendar, weekday: 'short' });
  const withYear = new Intl.DateTimeFormat(locale, { ...calendar, year: 'numeric' });
  const whole = new Intl.NumberFormat('en', { maximumFractionDigits: 0 });
  const tenths = new Intl.NumberFormat('en', { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  const money = new Intl.NumberFormat('en', { style: 'currency', currency });

  const today = (): string => dayOf(Date.now(), timezone);
  const asDay = (moment: Moment): string =>
    typeof moment === 'string' && moment.length === 10 ? moment : dayOf(moment, timezone);
  const time = (moment: Moment): string => clock.format(new Date(moment));
  const day = (moment: Moment): string => {
    const [then, now] = [asDay(moment), today()];
    const spelling =
      then.slice(0, 4) === now.slice(0, 4)
        ? withWeekday.format(new Date(then)).replace(',', '')
        : withYear.format(new Date(then));
    return NEAR_DAYS[daysBetween(now, then)] ?? spelling;
  };
  const dateTime = (moment: Moment): string => `${day(moment)} ${time(moment)}`;

  return {
    today,
    time,
    day,
    dateTime,
    date: (moment) => withYear.format(new Date(asDay(moment))),
    ago(moment, now) {
      const age = now - new Date(moment).getTime();
      if (age < MINUTE) return 'just now';
      if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
      return age < DAY ? `${Math.floor(age / HOUR)} h ago` : `${Math.floor(age / DAY)} d ago`;
    },
    duration(exact) {
      const minutes = Math.round(exact);
      if (minutes < 60) return `${minutes} min`;
      return `${whole.format(Math.floor(minutes / 60))} h ${String(minutes % 60).padStart(2, '0')} min`;
    },
    distance: (km) => `${tenths.format(inUnit(km, distanceUnit))} ${distanceUnit}`,
    speed: (kmh) => `${whole.format(inUnit(kmh, distanceUnit))} ${distanceUnit === 'mi' ? 'mph' : 'km/h'}`,
    money: (amount) => money.format(amount),
    number: (value) => whole.format(value),
    count: (value, one, many = `${one}s`) => `${whole.format(value)} ${value === 1 ? one : many}`,
    phone: (phone) => formatPhone(phone, country),
  };
}
