import { getCoverage, getGlyphs, getTile } from '@cab/core/map/endpoints';
import type { Api } from '../../http/api.ts';
import { readCoverage } from './coverage.ts';
import { drawGlyphs } from './glyphs.ts';
import { tileCache } from './tiles.ts';

const FOR_A_WEEK = 'public, max-age=604800';

export function mapRoutes(api: Api): void {
  const pool = api.services.database.geoPool;
  const tileAt = tileCache(pool);
  const glyphs = new Map<string, Promise<Uint8Array>>();

  api.bareRoute(getCoverage, () => readCoverage(pool));

  api.bareRoute(getTile, async ({ params, query, reply }) => {
    const coverage = await readCoverage(pool);
    const tile = await tileAt(params, coverage);
    if (query.version === coverage.version) reply.header('cache-control', FOR_A_WEEK);
    return reply.type(getTile.download).header('content-encoding', 'gzip').send(tile);
  });

  api.bareRoute(getGlyphs, async ({ params: { font, range }, reply }) => {
    const key = `${font}/${range}`;
    if (!glyphs.has(key)) glyphs.set(key, drawGlyphs(font, parseInt(range)));
    const drawn = await glyphs.get(key);
    return reply.type(getGlyphs.download).header('cache-control', FOR_A_WEEK).send(drawn);
  });
}
