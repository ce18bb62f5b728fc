import { boundsOf, type Bounds } from '@cab/core/map/bounds';
import type { Feature, Polygon, Position } from 'geojson';

/** A stretch of coast that runs from one edge of the region to another. */
interface Shore {
  line: Position[];
  from: number;
  to: number;
}

const OFFING_DEGREES = 0.05;

function joinEndToEnd(ways: Position[][]): Position[][] {
  const byStart = new Map(ways.map((way) => [String(way[0]), way]));
  const ends = new Set(ways.map((way) => String(way.at(-1))));
  const heads = ways.filter((way) => !ends.has(String(way[0])));
  return [...heads, ...ways].flatMap((head) => {
    const parts: Position[][] = [];
    for (let way: Position[] | undefined = head; way && byStart.delete(String(way[0]));) {
      parts.push(way);
      way = byStart.get(String(way.at(-1)));
    }
    return parts.length > 0 ? [parts.flat()] : [];
  });
}

/** The nearest point of the edge, as a number that runs clockwise from 0 to 4 with a corner at each whole. */
function toEdge([lng = 0, lat = 0]: Position, [west, south, east, north]: Bounds): number {
  const [across, up] = [(lng - west) / (east - west), (lat - south) / (north - south)];
  const gaps = [north - lat, east - lng, lat - south, lng - west];
  return [across, 2 - up, 3 - across, 3 + up][gaps.indexOf(Math.min(...gaps))]!;
}

function onEdge(along: number, [west, south, east, north]: Bounds): Position {
  const [width, height] = [(east - west) * (along % 1), (north - south) * (along % 1)];
  const sides = [
    [west + width, north],
    [east, north - height],
    [east - width, south],
    [west, south + height],
  ];
  return sides[Math.floor(along) % 4]!;
}

function closeAlongEdge(shores: Shore[], box: Bounds): Position[][] {
  const unused = new Set(shores);
  return shores.flatMap((first) => {
    const parts: Position[][] = [];
    for (let shore = first; unused.delete(shore);) {
      const { from, line, to } = shore;
      const ahead = (other: Shore): number => (other.from - to + 4) % 4;
      shore = shores.reduce((nearest, other) => (ahead(other) < ahead(nearest) ? other : nearest));
      parts.push([onEdge(from, box)], line, [onEdge(to, box)]);
      for (let corner = Math.ceil(to); corner < to + ahead(shore); corner++)
        parts.push([onEdge(corner, box)]);
    }
    return parts.length > 0 ? [[...parts.flat(), onEdge(first.from, box)]] : [];
  });
}

function outlineOf(box: Bounds): Position[] {
  return [0, 1, 2, 3, 4].map((corner) => onEdge(corner, box));
}

function shapes(kind: string, rings: Position[][]): Feature<Polygon>[] {
  return rings.map((ring) => ({
    type: 'Feature',
    properties: { kind },
    geometry: { type: 'Polygon', coordinates: [ring] },
  }));
}

/**
 * OpenStreetMap has no sea, only a coastline with the water on its right. This closes it along the region's
 * edge. The shapes are drawn in order: the offing, which carries the sea on so that it doesn't end in sight
 * of the shore; the mainland, which keeps a neighbour's offing out; the sea; and its islands.
 */
export function seaOf(coastline: Position[][], region: Bounds): Feature<Polygon>[] {
  const mainland = shapes('mainland', [outlineOf(region)]);
  if (coastline.length === 0) return mainland;
  const box = boundsOf([region.slice(0, 2), region.slice(2), ...coastline.flat()]);
  const horizon = box.map(
    (degrees, side) => degrees + (side < 2 ? -OFFING_DEGREES : OFFING_DEGREES),
  ) as Bounds;
  const { islands = [], open = [] } = Object.groupBy(joinEndToEnd(coastline), (line) =>
    String(line[0]) === String(line.at(-1)) ? 'islands' : 'open',
  );
  const shores = open.map((line) => {
    const [from, to] = [toEdge(line[0]!, box), toEdge(line.at(-1)!, box)];
    return { from, to, line: [onEdge(from, box), ...line, onEdge(to, box)] };
  });
  const waterWithin = (edge: Bounds): Position[][] =>
    shores.length > 0 ? closeAlongEdge(shores, edge) : [outlineOf(edge)];
  return [
    ...shapes('offing', waterWithin(horizon)),
    ...mainland,
    ...shapes('sea', waterWithin(box)),
    ...shapes('island', islands),
  ];
}
