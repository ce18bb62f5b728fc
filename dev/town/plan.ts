import { eastScaleAt, METRES_PER_DEGREE } from '@cab/core/geo/earth';
import type { Feature, Position } from 'geojson';

/** The town is laid out on squared paper, one unit a block, and then bent so that no street is straight. */
export type Spot = readonly [x: number, y: number];
export type Tags = Record<string, string>;
export type Plot = readonly [west: number, south: number, east: number, north: number];

export const TOWN_NAME = 'Wrenford';
export const RADIUS = { x: 14, y: 11 };

const CENTRE = { lat: 52.6, lng: -0.9 };
const BLOCK_METRES = { x: 170, y: 140 };

export const riverY = (x: number): number => -3.5 + 0.9 * Math.sin(x / 2.7) + 0.35 * Math.sin(x / 1.1 + 1);
export const railY = (x: number): number => 4.5 + 0.00002 * x ** 3 * Math.abs(x);

function position([x, y]: Spot): Position {
  const turn = 0.22 + 0.25 * Math.tanh(Math.hypot(x, y) / 14);
  const bentX = x + 0.75 * Math.sin(y / 3.1 + 0.6) + 0.3 * Math.sin(x / 1.7 + y / 2.9);
  const bentY = y + 0.8 * Math.sin(x / 3.7 + 2) + 0.28 * Math.sin(y / 1.5 - x / 2.3);
  const east = (bentX * Math.cos(turn) - bentY * Math.sin(turn)) * BLOCK_METRES.x;
  const north = (bentX * Math.sin(turn) + bentY * Math.cos(turn)) * BLOCK_METRES.y;
  const lng = CENTRE.lng + east / (METRES_PER_DEGREE * eastScaleAt(CENTRE.lat));
  return [Number(lng.toFixed(6)), Number((CENTRE.lat + north / METRES_PER_DEGREE).toFixed(6))];
}

/** Adds spots along each side, since a straight side on paper is a curve on the ground. */
function traced(spots: readonly Spot[]): Position[] {
  return spots.flatMap(([x, y], index) => {
    const [nextX, nextY] = spots[index + 1] ?? [x, y];
    const steps = Math.max(1, Math.round(Math.hypot(nextX - x, nextY - y) * 3));
    return Array.from({ length: steps }, (_, step) =>
      position([x + ((nextX - x) * step) / steps, y + ((nextY - y) * step) / steps]),
    );
  });
}

export function range(from: number, to: number, step = 1): number[] {
  return Array.from({ length: Math.round((to - from) / step) + 1 }, (_, index) => from + index * step);
}

export function corners([west, south, east, north]: Plot, inset = 0): Spot[] {
  return [
    [west + inset, south + inset],
    [east - inset, south + inset],
    [east - inset, north - inset],
    [west + inset, north - inset],
  ];
}

export function blob([x, y]: Spot, width: number, height: number): Spot[] {
  return range(0, 23).map((step) => {
    const angle = (step * Math.PI) / 12;
    const swell = 1 + 0.16 * Math.sin(3 * angle + x) + 0.09 * Math.sin(5 * angle + y);
    return [x + width * swell * Math.cos(angle), y + height * swell * Math.sin(angle)];
  });
}

export function node(spot: Spot, properties: Tags): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: position(spot) }, properties };
}

export function way(spots: readonly Spot[], properties: Tags): Feature {
  return { type: 'Feature', geometry: { type: 'LineString', coordinates: traced(spots) }, properties };
}

export function area(spots: readonly Spot[], properties: Tags): Feature {
  const ring = traced([...spots, spots[0]!]);
  return { type: 'Feature', geometry: { type: 'MultiPolygon', coordinates: [[ring]] }, properties };
}
