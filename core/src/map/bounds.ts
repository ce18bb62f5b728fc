import type { LatLng } from '../geo/schema.ts';

export type Bounds = [west: number, south: number, east: number, north: number];

/** Tiles hold every detail at this zoom, and the map enlarges them beyond it. */
export const MAX_TILE_ZOOM = 15;

/** Takes GeoJSON positions, longitude first. */
export function boundsOf(positions: readonly (readonly number[])[]): Bounds {
  const bounds: Bounds = [180, 90, -180, -90];
  for (const [lng = 0, lat = 0] of positions) {
    bounds[0] = Math.min(bounds[0], lng);
    bounds[1] = Math.min(bounds[1], lat);
    bounds[2] = Math.max(bounds[2], lng);
    bounds[3] = Math.max(bounds[3], lat);
  }
  return bounds;
}

export function contains([west, south, east, north]: Bounds, { lat, lng }: LatLng): boolean {
  return west <= lng && lng <= east && south <= lat && lat <= north;
}
