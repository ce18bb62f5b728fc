import { MINUTE } from '../time/calendar.ts';
import type { Fix } from './fix-rules.ts';

const NAME_EVERY_MS = MINUTE;
const PLACE_LASTS_MS = 5 * MINUTE;

/** A driver's newest fix and last known place, with times in milliseconds. All null before the first fix. */
export interface Marker {
  lat: number | null;
  lng: number | null;
  speedKmh: number | null;
  headingDeg: number | null;
  fixAt: number | null;
  place: string | null;
  /** The time of the fix that gave `place`. */
  placeFoundAt: number | null;
  /** The time of the newest fix that was looked up, found or not. */
  placeSoughtAt: number | null;
}

/** Of fixes in time order, those whose place is to be looked up: one per minute of fix time at most. */
export function fixesToName(marker: Marker, fixes: Fix[]): Fix[] {
  let soughtAt = marker.placeSoughtAt ?? -Infinity;
  return fixes.filter(({ at }) => {
    const due = at - soughtAt >= NAME_EVERY_MS;
    if (due) soughtAt = at;
    return due;
  });
}

/** The marker after these fixes, of which `sought` were looked up. Both are in time order. Only a newer fix moves it. */
export function moveMarker(marker: Marker, fixes: Fix[], sought: Fix[]): Marker {
  let { lat, lng, speedKmh, headingDeg, fixAt, place, placeFoundAt, placeSoughtAt } = marker;
  const newest = fixes[fixes.length - 1];
  if (newest && newest.at > (fixAt ?? -Infinity)) ({ lat, lng, speedKmh, headingDeg, at: fixAt } = newest);
  for (const fix of sought) {
    placeSoughtAt = fix.at;
    if (fix.place) ({ place, at: placeFoundAt } = fix);
  }
  if (fixAt && placeFoundAt && fixAt - placeFoundAt > PLACE_LASTS_MS) place = null;
  return { lat, lng, speedKmh, headingDeg, fixAt, place, placeFoundAt, placeSoughtAt };
}
