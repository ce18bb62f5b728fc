import { EARTH_RADIUS_M, RADIANS } from '@cab/core/geo/earth';
import type { LatLng } from '@cab/core/geo/schema';

/** Mercator metres. The projection keeps shapes, so nearby distances need only one scale factor. */
export type Point = [x: number, y: number];

export function toPoint({ lat, lng }: LatLng): Point {
  const belowPole = Math.max(-89, Math.min(89, lat));
  const x = EARTH_RADIUS_M * lng * RADIANS;
  const y = EARTH_RADIUS_M * Math.asinh(Math.tan(belowPole * RADIANS));
  return [Math.round(x * 100) / 100, Math.round(y * 100) / 100];
}

export function toLatLng([x, y]: Point): LatLng {
  const lat = Math.atan(Math.sinh(y / EARTH_RADIUS_M)) / RADIANS;
  const lng = x / EARTH_RADIUS_M / RADIANS;
  return { lat: Math.round(lat * 1e6) / 1e6, lng: Math.round(lng * 1e6) / 1e6 };
}

/** How many Mercator metres make one on the ground here. */
export function scaleAt(point: Point): number {
  return Math.cosh(point[1] / EARTH_RADIUS_M);
}

export function metresApart(a: Point, b: Point): number {
  return Math.hypot(a[0] - b[0], a[1] - b[1]) / scaleAt([0, (a[1] + b[1]) / 2]);
}

export function nearestOf(points: Point[], target: Point): Point {
  const squared = ([x, y]: Point): number => (x - target[0]) ** 2 + (y - target[1]) ** 2;
  return points.reduce((best, point) => (squared(point) < squared(best) ? point : best));
}

export function partWay([ax, ay]: Point, [bx, by]: Point, share: number): Point {
  return [ax + (bx - ax) * share, ay + (by - ay) * share];
}

export function nearestOnLine(line: Point[], target: Point): Point {
  const feet = line.map((from, index) => {
    const to = line[index + 1] ?? from;
    const [dx, dy] = [to[0] - from[0], to[1] - from[1]];
    const share = ((target[0] - from[0]) * dx + (target[1] - from[1]) * dy) / (dx * dx + dy * dy || 1);
    return partWay(from, to, Math.max(0, Math.min(1, share)));
  });
  return nearestOf(feet, target);
}

export function middleOf(points: Point[]): Point {
  const mean = (axis: 0 | 1): number => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return [mean(0), mean(1)];
}
