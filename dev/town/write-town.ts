import { writeFile } from 'node:fs/promises';
import { seededChance } from './chance.ts';
import { buildHouses } from './houses.ts';
import { landmarks } from './landmarks.ts';
import { way } from './plan.ts';
import { layStreets } from './streets.ts';

const RECORD_SEPARATOR = '\x1e';

/** Writes the made-up town of Wrenford as the GeoJSON sequence that `osmium export` would. */
export async function writeTown(file: string): Promise<void> {
  const chance = seededChance(7);
  const streets = layStreets(chance);
  const features = [
    ...landmarks(),
    ...streets.map((street) => way(street.spots, street.tags)),
    ...buildHouses(streets, chance),
  ];
  await writeFile(
    file,
    features.map((feature) => `${RECORD_SEPARATOR}${JSON.stringify(feature)}\n`).join(''),
  );
}
