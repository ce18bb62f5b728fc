import type { LatLng } from '@cab/core/geo/schema';
import type { Reading } from '@cab/core/tracking/cadence';
import { journeyAlong, type Whereabouts } from './journey.ts';
import type { Roads } from './roads.ts';

export interface SimulatedCar {
  reading(): Reading;
  /** Sets off for a place unless already bound there, and says whether it has arrived. With none, it pulls over. */
  headFor(place: LatLng | null): boolean;
}

export function parkCar(roads: Roads, at: LatLng): SimulatedCar {
  let journey = journeyAlong(roads.route(at, at), Date.now());
  let bound: LatLng | null = null;
  const where = (): Whereabouts => journey.at(Date.now());
  return {
    reading() {
      const { lat, lng, speedKmh, headingDeg } = where();
      return { time: Date.now(), lat, lng, speedMs: speedKmh / 3.6, headingDeg, accuracyM: 6 };
    },
    headFor(place) {
      if (place?.lat !== bound?.lat || place?.lng !== bound?.lng) {
        bound = place;
        journey = journeyAlong([where(), ...(place ? roads.route(where(), place) : [])], Date.now());
      }
      return Date.now() >= journey.endsAt;
    },
  };
}
