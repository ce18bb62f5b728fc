import type { LatLng } from '../geo/schema.ts';
import { HOUR } from '../time/calendar.ts';
import { metresBetween } from './haversine.ts';

const FASTEST_KMH = 200;
const MOST_LEFT_OUT = 5;
const PARKED_KMH = 3;
const SAME_SPOT_M = 50;

export interface RoutePoint extends LatLng {
  recordedAt: string;
  speedKmh: number;
}

interface Stop<P> {
  point: P;
  ms: number;
  /** No car could have made the step to here, and leaving points out did not help. */
  afterJump: boolean;
}
type AnyStop = Stop<RoutePoint>;

function plausible(from: AnyStop, to: AnyStop): boolean {
  return metresBetween(from.point, to.point) <= (FASTEST_KMH * 1000 * (to.ms - from.ms)) / HOUR;
}

function metresAlong(stops: (AnyStop | undefined)[]): number {
  return stops.reduce((sum, stop, index) => {
    const previous = stops[index - 1];
    return previous && stop ? sum + metresBetween(previous.point, stop.point) : sum;
  }, 0);
}

function mayLeaveOut(run: AnyStop[], from?: AnyStop, to?: AnyStop): boolean {
  if (from && to) return plausible(from, to);
  const staysPut = run.every((a) => run.every((b) => metresBetween(a.point, b.point) <= SAME_SPOT_M));
  return staysPut && Boolean(from ?? to);
}

/** How many points to leave out on each side of a jump: the fewest that help, and of those the shorter route. */
function mendJump(before: AnyStop[], after: AnyStop[]): { back: number; ahead: number } | undefined {
  for (let count = 1; count <= MOST_LEFT_OUT; count++) {
    let best: { back: number; ahead: number; saved: number } | undefined;
    for (let back = Math.max(0, count - after.length); back <= Math.min(count, before.length); back++) {
      const ahead = count - back;
      const [from, to] = [before[before.length - back - 1], after[ahead]];
      const run = [...before.slice(before.length - back), ...after.slice(0, ahead)];
      if (!mayLeaveOut(run, from, to)) continue;
      const saved = metresAlong([from, ...run, to]) - metresAlong([from, to]);
      if (!best || saved > best.saved) best = { back, ahead, saved };
    }
    if (best) return best;
  }
  return undefined;
}

function withoutJumps<P extends RoutePoint>(points: readonly P[]): Stop<P>[] {
  const stops = points.map((point) => ({ point, ms: Date.parse(point.recordedAt), afterJump: false }));
  const kept: Stop<P>[] = [];
  let falseStart: Stop<P>[] = [];
  for (let index = 0, stop = stops[0]; stop; stop = stops[index]) {
    const last = kept[kept.length - 1];
    const jumps = last !== undefined && !plausible(last, stop);
    const mend = jumps && mendJump(kept, stops.slice(index, index + MOST_LEFT_OUT + 1));
    if (mend) {
      const leftOut = kept.splice(kept.length - mend.back);
      index += mend.ahead;
      if (kept.length > 0) continue;
      // The trip's first points may have given way to a longer run that has now proved to be the stray one.
      const [from, to] = [falseStart[falseStart.length - 1], stops[index]];
      if (from && to && plausible(from, to)) kept.push(...falseStart);
      falseStart = kept.length > 0 ? [] : leftOut;
    } else {
      stop.afterJump = jumps;
      kept.push(stop);
      index += 1;
    }
  }
  return kept;
}

/** The trace of points given in time order, without jumps and parked jitter, and its length to the metre. */
export function measureRoute<P extends RoutePoint>(points: readonly P[]): { counted: P[]; km: number } {
  const stops = withoutJumps(points);
  const counted: P[] = [];
  let metres = 0;
  stops.forEach(({ point, afterJump }, index) => {
    const last = counted[counted.length - 1];
    const step = last ? metresBetween(last, point) : 0;
    const endsMovingTrip = index === stops.length - 1 && metres > 0;
    if (last && point.speedKmh < PARKED_KMH && step <= SAME_SPOT_M && !endsMovingTrip) return;
    counted.push(point);
    if (!afterJump) metres += step;
  });
  return { counted, km: Math.round(metres) / 1000 };
}
