import type { LatLng, Place } from '@cab/core/geo/schema';
import type pg from 'pg';
import { describePlace, type StoredPlace } from './describe.ts';
import { metresApart, nearestOnLine, toLatLng, toPoint, type Point } from './mercator.ts';

type SpotKind = 'door' | 'street' | 'locality';

interface Spot extends StoredPlace {
  asked: number;
  spotKind: SpotKind;
  outline: string;
}

export const REACH_M: Record<SpotKind, number> = { door: 250, street: 250, locality: 5000 };
/** A car at the kerb is nearer to the street than to the door that it waits at. */
const KERB_TO_DOOR_M = 40;

const NEAREST_OF_EACH_KIND = Object.keys(REACH_M)
  .map((kind) => `(SELECT * FROM geo_spots WHERE kind = '${kind}' ORDER BY outline <-> point(x, y) LIMIT 1)`)
  .join(' UNION ALL ');

const NEAREST_SPOTS = `
  SELECT asked::integer - 1 AS asked, spot.kind AS "spotKind", spot.outline, place.kind, place.name,
         place.street, coalesce(spot.house_number, place.house_number) AS "houseNumber", NULL AS district,
         coalesce(spot.city, place.city) AS city, place.country
  FROM unnest($1::float8[], $2::float8[]) WITH ORDINALITY AS position (x, y, asked),
       LATERAL (${NEAREST_OF_EACH_KIND}) AS spot,
       LATERAL (SELECT * FROM geo_places WHERE (region_id, id) = (spot.region_id, spot.place_id) LIMIT 1) AS place`;

function parseOutline(polygon: string): Point[] {
  return JSON.parse(polygon.replaceAll('(', '[').replaceAll(')', ']')) as Point[];
}

function choose(spots: Spot[], point: Point): Place | null {
  const inReach = spots
    .map((spot) => {
      const nearest = nearestOnLine(parseOutline(spot.outline), point);
      return { ...spot, ...toLatLng(nearest), metres: metresApart(nearest, point) };
    })
    .filter((spot) => spot.metres <= REACH_M[spot.spotKind]);
  const [door, street, locality] = Object.keys(REACH_M).map((kind) =>
    inReach.find((spot) => spot.spotKind === kind),
  );
  if (door) {
    const atItsKerb = door.street === street?.street && door.metres <= KERB_TO_DOOR_M;
    if (!street || door.metres <= street.metres || atItsKerb) {
      return describePlace({ ...door, kind: door.kind === 'street' ? 'address' : door.kind }, false);
    }
  }
  const spot = street ?? locality;
  return spot ? describePlace(spot, false) : null;
}

/** For each position, in one query: the nearest address or street, else the locality, else nothing. */
export async function namePositions(pool: pg.Pool, positions: readonly LatLng[]): Promise<(Place | null)[]> {
  const points = positions.map(toPoint);
  const { rows } = await pool.query<Spot>({
    name: 'geo-reverse',
    text: NEAREST_SPOTS,
    values: [points.map(([x]) => x), points.map(([, y]) => y)],
  });
  const spots = Map.groupBy(rows, (row) => row.asked);
  return points.map((point, index) => choose(spots.get(index) ?? [], point));
}
