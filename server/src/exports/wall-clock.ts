import { clockTimeOf, DAY, dayOf, HOUR, instantsAt, MINUTE, toInstant } from '@cab/core/time/calendar';
import { LRUCache } from 'lru-cache';

/** Gives the date and time on a zone's clocks. A time that they show twice carries its offset: `01:30 UTC+01:00`. */
export type WallClock = (instant: string) => { date: string; time: string };

const CLOCK_TIMES = Array.from({ length: DAY / MINUTE }, (_, minute) =>
  toInstant(minute * MINUTE).slice(11, 16),
);

function spellOffset(offset: number): string {
  return (offset < 0 ? '-' : '+') + CLOCK_TIMES[Math.abs(offset) / MINUTE];
}

/** Asking for a zone's offset is slow, so it is asked once for each day on which the clocks don't change. */
export function wallClock(zone: string): WallClock {
  const offsetAt = (ms: number): number =>
    Date.parse(`${dayOf(ms, zone)}T${clockTimeOf(ms, zone)}Z`) - (ms - (ms % MINUTE));
  const offsetsAround = new LRUCache<number, [number, number]>({
    max: 1000,
    memoMethod: (midnight) => [offsetAt(midnight - 3 * HOUR), offsetAt(midnight + DAY + 3 * HOUR)],
  });
  const dates = new LRUCache<number, string>({
    max: 1000,
    memoMethod: (day) => toInstant(day * DAY).slice(0, 10),
  });
  return (instant) => {
    const ms = Date.parse(instant);
    const [before, after] = offsetsAround.memo(ms - (ms % DAY));
    const offset = before === after ? before : offsetAt(ms);
    const minute = Math.floor((ms + offset) / MINUTE);
    const day = Math.floor(minute / CLOCK_TIMES.length);
    const [date, time] = [dates.memo(day), CLOCK_TIMES[minute - day * CLOCK_TIMES.length] as string];
    const shownTwice = before !== after && instantsAt(date, time, zone).length > 1;
    return { date, time: shownTwice ? `${time} UTC${spellOffset(offset)}` : time };
  };
}
