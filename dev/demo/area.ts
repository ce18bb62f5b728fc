import type { GeoService, LatLng } from '@cab/core/geo/schema';
import type { Coverage } from '@cab/core/map/endpoints';
import { frameAround } from '@cab/core/map/frame';
import { readCoverage } from '@cab/server/geo/map/coverage';
import { SetupError } from '@cab/server/settings/setup-error';
import type pg from 'pg';
import { seededChance } from '../town/chance.ts';
import { loadRoads, WORKING_AREA_METRES, type Roads } from './roads.ts';

export interface Stop extends LatLng {
  text: string;
  kind: string;
}

/** Where the demo company works. */
export interface Area {
  region: Coverage['regions'][number];
  roads: Roads;
  stops: Stop[];
}

const HOMES = 24;
const LANDMARKS_OF_A_KIND = 3;

export async function surveyArea(pool: pg.Pool, geo: GeoService): Promise<Area> {
  const [region] = (await readCoverage(pool)).regions;
  const roads = region && (await loadRoads(pool, region.centre));
  if (!region || !roads?.waypoints.length) {
    throw new SetupError(
      'The demo needs streets to drive on. Give --region an OpenStreetMap extract, or use --reset.',
    );
  }
  const landmarks = await pool.query<Stop>(
    `SELECT name AS text, kind, (center(bounds))[0] AS lng, (center(bounds))[1] AS lat
     FROM (SELECT *, row_number() OVER (PARTITION BY kind ORDER BY min_zoom, md5(name)) AS rank FROM geo_shapes
           WHERE layer = 'landmark' AND kind <> 'park' AND bounds && box(point($2, $3), point($4, $5))) AS near
     WHERE rank <= $1`,
    [LANDMARKS_OF_A_KIND, ...frameAround([region.centre], WORKING_AREA_METRES)!],
  );
  const chance = seededChance(11);
  const homes = await Promise.all(
    Array.from({ length: HOMES }, async (): Promise<Stop> => {
      const kerb = chance.pick(roads.waypoints);
      const place = await geo.reverse(kerb.lat, kerb.lng);
      return { lat: kerb.lat, lng: kerb.lng, text: place?.label ?? region.name, kind: 'home' };
    }),
  );
  return { region, roads, stops: [...landmarks.rows, ...homes] };
}
