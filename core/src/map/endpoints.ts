import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { MAX_TILE_ZOOM } from './bounds.ts';

export const mapFonts = { regular: 'IBM Plex Sans Regular', bold: 'IBM Plex Sans SemiBold' } as const;

const coverage = z.object({
  /** Changes with each import, and is part of each tile's address. */
  version: z.string(),
  regions: z.array(
    z.object({
      name: z.string(),
      bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
      centre: z.object({ lat: z.number(), lng: z.number() }),
      country: z.string().nullable(),
    }),
  ),
});
export type Coverage = z.infer<typeof coverage>;

// These hold OpenStreetMap's data and a font, and nothing of any company.
const open = { method: 'GET', access: 'public' } as const;
const whole = z.coerce.number<number>().int().min(0);

export const getCoverage = endpoint({
  ...open,
  path: '/map/coverage',
  summary: 'The regions that the built-in map covers',
  response: coverage,
});

export const getTile = endpoint({
  ...open,
  path: '/map/tiles/:z/:x/:y',
  summary: 'A vector tile of the built-in map. With the current `version` it may be cached',
  params: z
    .object({ z: whole.max(MAX_TILE_ZOOM), x: whole, y: whole })
    .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'There is no such tile at this zoom.'),
  query: z.object({ version: z.string().max(40).optional() }),
  download: 'application/vnd.mapbox-vector-tile',
});

export const getGlyphs = endpoint({
  ...open,
  path: '/map/fonts/:font/:range',
  summary: "256 glyphs for the map's labels, such as the range 0-255",
  params: z.object({
    font: z.enum(mapFonts),
    range: z.string().refine((range) => {
      const first = parseInt(range);
      return first >= 0 && first < 65536 && first % 256 === 0 && range === `${first}-${first + 255}`;
    }, 'Ask for a range such as 0-255 or 256-511.'),
  }),
  download: 'application/x-protobuf',
});
