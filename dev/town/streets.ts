import type { Chance } from './chance.ts';
import { GROUNDS } from './landmarks.ts';
import { RADIUS, railY, range, riverY } from './plan.ts';
import type { Spot, Tags } from './plan.ts';

export interface Street {
  spots: Spot[];
  tags: Tags & { name: string };
}

type Block = [from: Spot, to: Spot];

const BYPASS_SCALE = 1.14;
const VILLAGES: Spot[] = [
  [-23, 0],
  [0, -19],
];

const STEMS =
  `Abbey Acacia Albion Alder Anchor Ash Barley Beacon Beech Birch Bramble Brewery Brook Canal Castle
  Cedar Chapel Cherry Chestnut Church Clover Cooper Copse Cromwell Dovecote Elm Falcon Fern Forge Foundry Foxglove
  Garden Glebe Granary Grange Harvest Hawthorn Hazel Heather Heron Holly Ivy Juniper Kestrel Kingfisher Larch
  Laurel Lavender Lime Linden Malthouse Manor Maple Meadow Mulberry Nursery Oak Orchard Paddock Poplar Pottery
  Primrose Priory Quarry Rectory Rowan Saddler Spring Sycamore Tannery Thistle Vicarage Walnut Weaver Willow
  Windmill Yew`.split(/\s+/);
const ENDINGS = ['Road', 'Street', 'Lane', 'Avenue', 'Drive'];

const row = (y: number, from: number, to: number): Spot[] => range(from, to).map((x) => [x, y]);
const column = (x: number, from: number, to: number): Spot[] => range(from, to).map((y) => [x, y]);
const slant = (from: number, to: number, y: (x: number) => number): Spot[] =>
  range(from, to).map((x) => [x, y(x)]);
const remoteness = ([x, y]: Spot): number => Math.hypot(x / RADIUS.x, y / RADIUS.y);
const bearing = ([x, y]: Spot): number => Math.atan2(y, x);

function onBypass(spot: Spot): Spot {
  const scale = BYPASS_SCALE / remoteness(spot);
  return [spot[0] * scale, spot[1] * scale];
}

function mainRoads(): Street[] {
  const junctions: Spot[] = [];
  const junction = (x: number, y: number): Spot => {
    junctions.push(onBypass([x, y]));
    return onBypass([x, y]);
  };
  const [west, east, north, south] = [junction(-1, 0), junction(1, 0), junction(0, 1), junction(0, -1)];
  const roads: [highway: string, name: string, spots: Spot[]][] = [
    ['primary', 'High Street', row(0, -5, 5)],
    ['primary', 'Westgate Road', [west, ...row(0, -14, -5)]],
    ['primary', 'Infirmary Road', [...row(0, 5, 14), east]],
    ['primary', 'Airport Way', [east, ...row(0, 17, 32)]],
    ['primary', 'Bridge Street', column(0, -7, 0)],
    ['primary', 'Station Road', column(0, 0, 7)],
    ['primary', 'Northcote Road', [...column(0, 7, 11), north, ...column(0, 14, 22)]],
    ['primary', 'London Road', [...column(0, -24, -14), south, ...column(0, -11, -7)]],
    ['secondary', 'Harden Road', [...row(0, -30, -17), west]],
    ['secondary', 'Queens Road', [junction(-11, 7), ...row(7, -10, 10), junction(11, 7)]],
    ['secondary', 'Mill Road', [junction(-11, -7), ...row(-7, -10, 10), junction(11, -7)]],
    ['secondary', 'Park Road', column(-5, -10, 10)],
    ['secondary', 'Kiln Hill Road', column(5, -10, 10)],
    ['tertiary', 'Market Street', row(3, -13, 13)],
    ['tertiary', 'Ferry Lane', column(10, -7, 7)],
    ['tertiary', 'Cemetery Road', column(-10, -7, 7)],
    ['tertiary', 'Sheep Street', slant(2, 5, (x) => x - 2)],
    ['tertiary', 'Drovers Way', slant(-9, -6, (x) => -6 - x)],
  ];
  const bends = range(0.05, 6.25, 0.1).map((angle) => onBypass([Math.cos(angle), Math.sin(angle)]));
  const ring = [...bends, ...junctions].sort((a, b) => bearing(a) - bearing(b));
  return [
    ...roads.map(([highway, name, spots]) => ({ spots, tags: { highway, name } })),
    { spots: [...ring, ring[0]!], tags: { highway: 'trunk', name: 'Wrenford Bypass', ref: 'A6990' } },
  ];
}

export function isBuiltUp(spot: Spot): boolean {
  const [x, y] = spot;
  const settled = remoteness(spot) < 1 || VILLAGES.some(([vx, vy]) => Math.hypot(x - vx, y - vy) < 2.3);
  const reserved = GROUNDS.some(
    ([[west, south, east, north]]) => x > west && x < east && y > south && y < north,
  );
  return settled && !reserved && Math.abs(y - riverY(x)) > 0.6 && Math.abs(y - railY(x)) > 0.2;
}

export function blocksOf(spots: Spot[]): Block[] {
  return spots.slice(1).map((to, index) => [spots[index]!, to]);
}

/** Keeps the streets that a car can reach from a main road. */
function reachable(runs: Spot[][], roads: Street[]): Spot[][] {
  const reached = new Set(roads.flatMap((road) => road.spots.map(String)));
  const waiting = new Set(runs);
  for (let before = Infinity; waiting.size < before;) {
    before = waiting.size;
    for (const run of waiting) {
      if (!run.some((spot) => reached.has(String(spot)))) continue;
      run.forEach((spot) => reached.add(String(spot)));
      waiting.delete(run);
    }
  }
  return runs.filter((run) => !waiting.has(run));
}

function sideStreets(roads: Street[], chance: Chance): Street[] {
  const taken = new Set(roads.flatMap((road) => blocksOf(road.spots).map(String)));
  const lines = [
    ...range(-21, 11).map((y) => row(y, -25, 14)),
    ...range(-25, 14).map((x) => column(x, -21, 11)),
  ];
  const runs: Spot[][] = [];
  for (const block of lines.flatMap(blocksOf)) {
    const [from, to] = block;
    const middle: Spot = [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
    if (taken.has(String(block)) || ![from, middle, to].every(isBuiltUp)) continue;
    if (chance.odds(0.08 + 0.2 * Math.min(1, remoteness(middle)))) continue;
    const last = runs.at(-1);
    if (last?.at(-1) === from && last.length < 6) last.push(to);
    else runs.push([from, to]);
  }
  // 31 shares no factor with either list's length, so neighbours differ and no name comes twice.
  return reachable(runs, roads).map((spots, index) => ({
    spots,
    tags: {
      highway: 'residential',
      name: `${STEMS[(index * 31) % STEMS.length]} ${ENDINGS[index % ENDINGS.length]}`,
    },
  }));
}

export function layStreets(chance: Chance): Street[] {
  const roads = mainRoads();
  return [...roads, ...sideStreets(roads, chance)];
}
