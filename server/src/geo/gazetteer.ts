import type { GeoService, LatLng, Place } from '@cab/core/geo/schema';
import { metresBetween } from '@cab/core/tracking/haversine';
import DataLoader from 'dataloader';
import { LRUCache } from 'lru-cache';
import type pg from 'pg';
import { namePositions, REACH_M } from './reverse.ts';
import { searchGazetteer } from './search/search.ts';

type Bounds = Record<'west' | 'south' | 'east' | 'north', number>;

/** How long a running server may take to notice a newly imported region. */
const REGIONS_FRESH_MS = 1000;
const POSITIONS_PER_QUERY = 100;

function isInReach(position: LatLng, { west, south, east, north }: Bounds): boolean {
  const lat = Math.max(south, Math.min(north, position.lat));
  const lng = Math.max(west, Math.min(east, position.lng));
  return metresBetween(position, { lat, lng }) <= REACH_M.locality;
}

export function createGazetteer(pool: pg.Pool): GeoService {
  const regions = new LRUCache<'all', Bounds[]>({
    max: 1,
    ttl: REGIONS_FRESH_MS,
    fetchMethod: async () =>
      (await pool.query<Bounds>('SELECT west, south, east, north FROM geo_regions')).rows,
  });

  async function nameCovered(positions: readonly LatLng[]): Promise<(Place | null)[]> {
    const all = await regions.forceFetch('all');
    const isCovered = (position: LatLng): boolean => all.some((bounds) => isInReach(position, bounds));
    const covered = positions.filter(isCovered);
    const places = covered.length > 0 ? await namePositions(pool, covered) : [];
    return positions.map((position) => places[covered.indexOf(position)] ?? null);
  }
  const names = new DataLoader(nameCovered, { cache: false, maxBatchSize: POSITIONS_PER_QUERY });

  return {
    search: (text, near) => searchGazetteer(pool, text, near),
    reverse: (lat, lng) => names.load({ lat, lng }),
  };
}
