import type { GeoService } from '@cab/core/geo/schema';
import { SECOND } from '@cab/core/time/calendar';
import type { Fix } from '@cab/core/tracking/fix-rules';

const PATIENCE_MS = 2 * SECOND;

/** Fills in the places of one request's fixes. A lookup that fails or is slow leaves its place null. */
export function placeNamer(geo: GeoService): (fixes: Fix[]) => Promise<void> {
  let gaveUp = false;

  async function name(fix: Fix): Promise<void> {
    const place = await geo.reverse(fix.lat, fix.lng);
    if (place && !gaveUp) fix.place = place.label;
  }

  return async (fixes) => {
    if (gaveUp || fixes.length === 0) return;
    gaveUp = await new Promise((resolve) => {
      const timer = setTimeout(resolve, PATIENCE_MS, true);
      void Promise.allSettled(fixes.map(name)).then(() => {
        clearTimeout(timer);
        resolve(false);
      });
    });
  };
}
