import { clockTimeOf, DAY, dayOf, HOUR, instantsAt, MINUTE, toInstant } from '@cab/core/time/calendar';
import { LRUCache } from 'lru-cache';

/** Gives the date and time on a zone's clocks. A time that they show twice carries its offset: `01:30 UTC+01:00`. */
export type WallClock = (instant: string) => { date: string; time: string };

function spellOffset(offset: number): string {
  return (offset < 0 ? '-' : '+') + toInstant(Math.abs(offset)).slice(11, 16);
}

/** Asking for a zone's offset is slow, so it is asked once for each day on which the clocks don't change. */
export function wallClock(zone: string): WallClock {
  const offsetAt = (ms: number): number =>
    Date.parse(`${dayOf(ms, zone)}T${clockTimeOf(ms, zone)}Z`) - (ms - (ms % MINUTE));
  const offsetsAround = new LRUCache<number, [number, number]>({
    max: 1000,
    memoMethod: (midnight) => [offsetAt(midnight - 3 * HOUR), offsetAt(midnight + DAY + 3 * HOUR)],
  });
  return (instant) => {
    const ms = Date.parse(instant);
    const [before, after] = offsetsAround.memo(ms - (ms % DAY));
    const offset = before === after ? before : offsetAt(ms);
    const local = toInstant(ms + offset);
    const [date, time] = [local.slice(0, 10), local.slice(11, 16)];
    const shownTwice = before !== after && instantsAt(date, time, zone).length > 1;
    return { date, time: shownTwice ? `${time} UTC${spellOffset(offset)}` : time };
  };
}
