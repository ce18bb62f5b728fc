import type { GeoService } from '@cab/core/geo/schema';
import { SECOND } from '@cab/core/time/calendar';
import type { Fix } from '@cab/core/tracking/fix-rules';

const PATIENCE_MS = 2 * SECOND;

/** Fills in the places of one request's fixes. A lookup that fails or is slow leaves its place null. */
export function placeNamer(geo: GeoService): (fixes: Fix[]) => Promise<void> | undefined {
  let gaveUp = false;

  function nameAll(fixes: Fix[], done: () => void): void {
    let left = fixes.length;
    const timer = setTimeout(() => {
      gaveUp = true;
      done();
    }, PATIENCE_MS);
    const settle = (): void => {
      if (--left > 0) return;
      clearTimeout(timer);
      done();
    };
    for (const fix of fixes) {
      geo.reverse(fix.lat, fix.lng).then((place) => {
        if (place && !gaveUp) fix.place = place.label;
        settle();
      }, settle);
    }
  }

  return (fixes) => (gaveUp || fixes.length === 0 ? undefined : new Promise((done) => nameAll(fixes, done)));
}
