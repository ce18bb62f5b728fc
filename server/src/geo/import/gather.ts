import { metresApart, partWay, scaleAt, type Point } from '../mercator.ts';
import type { Piece } from './pieces.ts';
import type { Atlas } from './surroundings.ts';

/** Pieces in the same or in touching cells of this size belong together. */
const CELL_M = 150;
/** A street may be broken by a park, a square or a stretch with another name. */
const WIDEST_GAP_M = 2000;

export function mostCommon(values: (string | undefined)[]): string | undefined {
  const groups = Map.groupBy(values.filter(Boolean), (value) => value);
  return [...groups.values()].sort((a, b) => b.length - a.length)[0]?.[0];
}

/** A piece's points, with more put in so that a long straight stretch skips no cell. */
function footprint(piece: Piece): Point[] {
  return (piece.lines ?? [[piece.at]]).flatMap((line) =>
    line.flatMap((from, index) => {
      const to = line[index + 1] ?? from;
      const steps = Math.min(100, Math.ceil(metresApart(from, to) / CELL_M)) || 1;
      return Array.from({ length: steps }, (_, step) => partWay(from, to, step / steps));
    }),
  );
}

/** Groups the items that are linked by a chain of touching grid cells. */
function touching<Item>(items: Item[], pointsOf: (item: Item) => Point[], cellM: number): Item[][] {
  if (items.length < 2) return items.map((item) => [item]);
  const size = cellM * scaleAt(pointsOf(items[0]!)[0]!);
  const ROW = 2 ** 22;
  const cellsOf = (item: Item): Set<number> =>
    new Set(pointsOf(item).map(([x, y]) => Math.floor(y / size) * ROW + Math.floor(x / size)));
  const placed = items.flatMap((item) => [...cellsOf(item)].map((cell) => ({ cell, item })));
  const unvisited = Map.groupBy(placed, ({ cell }) => cell);
  const around = [-ROW, 0, ROW].flatMap((row) => [row - 1, row, row + 1]);

  const left = new Set(items);
  const groups: Item[][] = [];
  for (const first of left) {
    left.delete(first);
    const group = [first];
    for (const member of group) {
      for (const cell of [...cellsOf(member)].flatMap((own) => around.map((step) => own + step))) {
        for (const { item } of unvisited.get(cell) ?? []) if (left.delete(item)) group.push(item);
        unvisited.delete(cell);
      }
    }
    groups.push(group);
  }
  return groups;
}

function groupsBy<Item>(items: Item[], keyOf: (item: Item) => unknown): Item[][] {
  return [...Map.groupBy(items, keyOf).values()];
}

/** The town that most of a street's pieces lie in, by boundary or else by their own word. */
export function townOf(pieces: Piece[], at: Point, atlas: Atlas): string | undefined {
  return atlas.boundedTown(at) ?? mostCommon(pieces.map(({ city }) => city));
}

/** Villages of one municipality each have their own Church Lane. */
function settlementOf(stretch: Piece[], atlas: Atlas): string {
  const { at } = stretch[0]!;
  const { town, district } = atlas.around(at);
  return `${townOf(stretch, at, atlas) ?? town}/${district?.standsAlone ? district.name : ''}`;
}

function gatherStreets(pieces: Piece[], atlas: Atlas): Piece[][] {
  const stretches = groupsBy(pieces, ({ at }) => atlas.boundedTown(at)).flatMap((inTown) =>
    touching(inTown, footprint, CELL_M * 2),
  );
  if (stretches.length < 2) return stretches;
  return groupsBy(stretches, (stretch) => settlementOf(stretch, atlas))
    .flatMap((inTown) => touching(inTown, (stretch) => stretch.flatMap(footprint), WIDEST_GAP_M / 2))
    .map((street) => street.flat());
}

/**
 * Sorts the pieces that share one name into the places that they make up. A street is mapped in many
 * stretches and houses, and a hotel as a point, a line and an area; each becomes one place.
 */
export function gatherPlaces(pieces: Piece[], atlas: Atlas): Piece[][] {
  const {
    street = [],
    locality = [],
    stop = [],
    other = [],
  } = Object.groupBy(pieces, ({ kind }) => {
    if (kind === 'address') return 'street';
    if (kind === 'postcode') return 'locality';
    return kind === 'street' || kind === 'locality' || kind === 'stop' ? kind : 'other';
  });
  // A stop that is named after its street or its village would only show that result twice.
  const stops = touching(stop.length > 0 ? pieces : [], footprint, CELL_M * 2).filter((group) =>
    group.every(({ kind }) => kind === 'stop'),
  );
  return [
    ...gatherStreets(street, atlas),
    ...touching(locality, footprint, WIDEST_GAP_M / 2),
    ...touching(other, footprint, CELL_M).flatMap(byAddress),
    ...stops,
  ];
}

/** Two branches of one chain can stand a street apart. */
function byAddress(pieces: Piece[]): Piece[][] {
  const addressed = pieces.filter(({ houseNumber }) => houseNumber);
  const branches = groupsBy(addressed, ({ street, houseNumber }) => `${street} ${houseNumber}`);
  return branches.length > 1 ? branches : [pieces];
}
