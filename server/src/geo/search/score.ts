import type { LatLng } from '@cab/core/geo/schema';
import { metresBetween } from '@cab/core/tracking/haversine';

// A place that accounts for every typed word scores 1. These add to that or take from it.
const NAME_SHARE = 0.35;
const IN_NAME_SHARE = 0.12;
export const IMPORTANCE_SHARE = 0.45;
/** Lost each time the distance grows about 2.7 times past what counts as nearby. */
export const DISTANCE_COST = 0.06;
export const NEARBY_KM = 3;

export interface Fit {
  /** How much of the typed text the place accounts for, from 0 to 1. */
  ofText: number;
  /** How much of the place's name was typed, from 0 to 1. */
  ofName: number;
  /** How much of the typed text is in the name itself, and not in the town or district. */
  inName: number;
}

export function textScore({ ofText, ofName, inName }: Fit): number {
  return ofText + NAME_SHARE * ofName + IN_NAME_SHARE * inName;
}

export function kmFrom(near: LatLng | undefined, place: LatLng): number {
  return near ? metresBetween(near, place) / 1000 : 0;
}

export function scoreOf(fit: Fit, importance: number, place: LatLng, near?: LatLng): number {
  // Fame must not lift a city above the address in it that accounts for more of the text.
  const fame = IMPORTANCE_SHARE * importance * fit.ofText;
  return textScore(fit) + fame - DISTANCE_COST * Math.log1p(kmFrom(near, place) / NEARBY_KM);
}
