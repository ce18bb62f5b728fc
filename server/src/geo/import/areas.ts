import Flatbush from 'flatbush';
import type { Point } from '../mercator.ts';

export type Box = [minX: number, minY: number, maxX: number, maxY: number];

export interface Outline {
  box: Box;
  /** x and y in turn: a country's boundaries fit in memory this way. */
  rings: Float32Array[];
}

const THINNED_TO_M = 20;

export function emptyBox(): Box {
  return [Infinity, Infinity, -Infinity, -Infinity];
}

export function widen([minX, minY, maxX, maxY]: Box, [x, y]: Point): Box {
  return [Math.min(minX, x), Math.min(minY, y), Math.max(maxX, x), Math.max(maxY, y)];
}

function thin(ring: Point[]): Point[] {
  let kept: Point = [Infinity, Infinity];
  return ring.filter((point) => {
    if (Math.hypot(point[0] - kept[0], point[1] - kept[1]) < THINNED_TO_M) return false;
    kept = point;
    return true;
  });
}

export function toOutline(rings: Point[][]): Outline {
  return {
    box: rings.flat().reduce(widen, emptyBox()),
    rings: rings.map((ring) => Float32Array.from(thin(ring).flat())),
  };
}

export function contains({ rings }: Outline, [x, y]: Point): boolean {
  let inside = false;
  for (const ring of rings) {
    for (let to = 0, from = ring.length - 2; to < ring.length; from = to, to += 2) {
      const fromY = ring[from + 1]!;
      const toY = ring[to + 1]!;
      if (fromY > y === toY > y) continue;
      if (x < ring[from]! + ((ring[to]! - ring[from]!) * (y - fromY)) / (toY - fromY)) inside = !inside;
    }
  }
  return inside;
}

export interface BoxIndex<Item> {
  at(point: Point): Item[];
  nearest(point: Point, count: number): Item[];
}

export function indexByBox<Item>(items: Item[], boxOf: (item: Item) => Box): BoxIndex<Item> {
  if (items.length === 0) return { at: () => [], nearest: () => [] };
  const index = new Flatbush(items.length);
  for (const item of items) index.add(...boxOf(item));
  index.finish();
  return {
    at: ([x, y]) => index.search(x, y, x, y).map((found) => items[found]!),
    nearest: ([x, y], count) => index.neighbors(x, y, count).map((found) => items[found]!),
  };
}
