import { eastScaleAt, METRES_PER_DEGREE } from '../geo/earth.ts';
import type { LatLng } from '../geo/schema.ts';
import { boundsOf, type Bounds } from './bounds.ts';

const MERCATOR_LIMIT = 85;

/** A view that holds every point, and is wide enough to show the streets round a lone one. */
export function frameAround(points: readonly LatLng[], leastMetres = 900): Bounds | undefined {
  if (points.length === 0) return undefined;
  const [west, south, east, north] = boundsOf(
    points.map(({ lat, lng }) => [lng, Math.max(-MERCATOR_LIMIT, Math.min(MERCATOR_LIMIT, lat))]),
  );
  const least = leastMetres / METRES_PER_DEGREE;
  const taller = Math.max(0, least - (north - south)) / 2;
  const wider = Math.max(0, least / eastScaleAt(south) - (east - west)) / 2;
  return [west - wider, south - taller, east + wider, north + taller];
}

/** Whether moving the map from one frame to the other would show nothing new. */
export function muchTheSame(frame: Bounds, other: Bounds): boolean {
  const [west, south, east, north] = frame;
  return frame.every(
    (edge, side) => Math.abs(edge - other[side]!) <= (side % 2 ? north - south : east - west) / 25,
  );
}

export function pointAt(lat: number | null | undefined, lng: number | null | undefined): LatLng | null {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}
