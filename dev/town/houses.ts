import type { Feature } from 'geojson';
import type { Chance } from './chance.ts';
import { area, corners, TOWN_NAME } from './plan.ts';
import type { Spot } from './plan.ts';
import { blocksOf, isBuiltUp } from './streets.ts';
import type { Street } from './streets.ts';

const UNIT_LETTERS = 'ABDEFGHJLNPQRSTUWXYZ';
const SETBACK = 0.16;

function postcode([x, y]: Spot, streetIndex: number): string {
  const district = 1 + Number(x >= 0) + 2 * Number(y < 0);
  const unit = UNIT_LETTERS.charAt(streetIndex / 20) + UNIT_LETTERS.charAt(streetIndex % 20);
  return `WX${district} ${1 + (streetIndex % 9)}${unit}`;
}

const cellOf = ([x, y]: Spot): string => String([Math.floor(x), Math.floor(y)]);

/** Odd numbers on one side and even on the other, three houses to a side of a block. */
export function buildHouses(streets: Street[], chance: Chance): Feature[] {
  const cutAcross = new Set(
    streets
      .flatMap((street) => blocksOf(street.spots))
      .filter(([from, to]) => from[0] !== to[0] && from[1] !== to[1])
      .map(([from, to]) => cellOf([(from[0] + to[0]) / 2, (from[1] + to[1]) / 2])),
  );
  return streets.flatMap((street, streetIndex) => {
    const sites = blocksOf(street.spots).flatMap(([[x, y], [toX, toY]]) => {
      const [dx, dy] = [toX - x, toY - y];
      if (Math.hypot(dx, dy) !== 1) return [];
      return [0.31, 0.5, 0.69].flatMap((along) =>
        [SETBACK, -SETBACK].map((side): Spot => [x + dx * along - dy * side, y + dy * along + dx * side]),
      );
    });
    return sites.flatMap((site, index) => {
      if (!isBuiltUp(site) || cutAcross.has(cellOf(site))) return [];
      const [x, y] = site;
      const [width, depth] = [chance.between(0.045, 0.072), chance.between(0.045, 0.072)];
      return area(corners([x - width, y - depth, x + width, y + depth]), {
        building: 'house',
        'addr:housenumber': String(index + 1),
        'addr:street': street.tags.name,
        'addr:postcode': postcode(street.spots[0]!, streetIndex),
        'addr:city': TOWN_NAME,
        'addr:country': 'GB',
      });
    });
  });
}
