import { EARTH_RADIUS_M, RADIANS } from '../geo/earth.ts';
import type { LatLng } from '../geo/schema.ts';

/** The distance over the ground, as the crow flies. */
export function metresBetween(from: LatLng, to: LatLng): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
  const haversine = north ** 2 + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
