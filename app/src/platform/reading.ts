import type { Reading } from '@cab/core/tracking/cadence';

/** The shape that expo-location took from the browser's Geolocation API. */
type Position = {
  timestamp: number;
  coords: Record<'latitude' | 'longitude', number> & Record<'speed' | 'heading' | 'accuracy', number | null>;
};

export function readingOf({ timestamp, coords }: Position): Reading {
  return {
    time: timestamp,
    lat: coords.latitude,
    lng: coords.longitude,
    speedMs: coords.speed,
    headingDeg: coords.heading,
    accuracyM: coords.accuracy,
  };
}
