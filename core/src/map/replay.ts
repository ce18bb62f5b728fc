import { MINUTE } from '../time/calendar.ts';
import type { LocationPoint } from '../tracking/schema.ts';

/** On duty there is a fix every two minutes. A longer silence is a break or a dead phone, and no route. */
const GAP_MS = 10 * MINUTE;

export type Step = Pick<LocationPoint, 'lat' | 'lng' | 'speedKmh' | 'headingDeg' | 'place' | 'tripId'> & {
  at: number;
};

/** A point that isn't counted (a jump, or jitter at the kerb) keeps its time and leaves the car where it was. */
export function stepsOf(points: readonly LocationPoint[]): Step[] {
  let where = points.find((point) => point.counted) ?? points[0];
  let named: LocationPoint | undefined;
  return points.map((point) => {
    const at = Date.parse(point.recordedAt);
    if (point.counted || !where) where = point;
    if (point.place) named = point;
    const place = named && at - Date.parse(named.recordedAt) <= GAP_MS / 2 ? named.place : null;
    const { speedKmh, headingDeg, tripId } = point;
    return { at, lat: where.lat, lng: where.lng, speedKmh, headingDeg, tripId, place };
  });
}

export function stretchesOf(steps: readonly Step[]): Step[][] {
  const stretches: Step[][] = [];
  steps.forEach((step, index) => {
    if (step.at - (steps[index - 1]?.at ?? -Infinity) > GAP_MS) stretches.push([]);
    stretches.at(-1)!.push(step);
  });
  return stretches;
}

/** Where the car was at a time. Within a gap it waits at the last fix, and `resumesAt` is the next one's time. */
export function stepAt(steps: readonly Step[], at: number): Step & { resumesAt?: number } {
  const ahead = steps.findIndex((step) => step.at > at);
  const next = steps[ahead];
  const last = (next ? steps[Math.max(0, ahead - 1)] : steps.at(-1))!;
  if (!next || next === last || at === last.at) return last;
  if (next.at - last.at > GAP_MS) return { ...last, resumesAt: next.at };
  const share = (at - last.at) / (next.at - last.at);
  return {
    ...last,
    lat: last.lat + (next.lat - last.lat) * share,
    lng: last.lng + (next.lng - last.lng) * share,
  };
}
