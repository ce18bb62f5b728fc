import { eastScaleAt } from '@cab/core/geo/earth';
import type { LatLng } from '@cab/core/geo/schema';
import { HOUR } from '@cab/core/time/calendar';
import { metresBetween } from '@cab/core/tracking/haversine';
import type { Waypoint } from './roads.ts';

export interface Whereabouts extends Waypoint {
  /** −1 while standing. */
  headingDeg: number;
}

export interface Journey {
  endsAt: number;
  /** Before the journey the car stands at its start, and after it at its end. */
  at(time: number): Whereabouts;
}

function headingOf(from: LatLng, to: LatLng): number {
  const east = (to.lng - from.lng) * eastScaleAt(from.lat);
  return Math.round((Math.atan2(east, to.lat - from.lat) * 180) / Math.PI + 360) % 360;
}

export function journeyAlong(route: readonly Waypoint[], startsAt: number): Journey {
  let endsAt = startsAt;
  const legs = route.slice(1).map((to, index) => {
    const from = route[index]!;
    const traffic = 0.8 + 0.2 * Math.sin(endsAt / 20_000);
    const speedKmh = Math.round(to.speedKmh * traffic);
    const begins = endsAt;
    endsAt += (metresBetween(from, to) / 1000 / speedKmh) * HOUR;
    return { from, to, speedKmh, begins, ends: endsAt };
  });
  return {
    endsAt: Math.ceil(endsAt),
    at(time) {
      const leg = time > startsAt && legs.find(({ ends }) => time < ends);
      if (!leg) return { ...route.at(time > startsAt ? -1 : 0)!, speedKmh: 0, headingDeg: -1 };
      const { from, to, speedKmh, begins, ends } = leg;
      const share = (time - begins) / (ends - begins);
      return {
        lat: from.lat + (to.lat - from.lat) * share,
        lng: from.lng + (to.lng - from.lng) * share,
        street: from.street,
        speedKmh,
        headingDeg: headingOf(from, to),
      };
    },
  };
}
