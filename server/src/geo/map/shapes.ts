import { eastScaleAt } from '@cab/core/geo/earth';
import type { Feature, Geometry, Position } from 'geojson';
import { boundsOf, MAX_TILE_ZOOM } from '@cab/core/map/bounds';
import type { Bounds } from '@cab/core/map/bounds';
import type { Tags } from '../tags.ts';
import { classifyArea, classifyLabel, classifyLine } from './classify.ts';
import type { Drawing } from './classify.ts';

type Row = (string | number | null)[];

const HOUSE_NUMBER: Drawing = { layer: 'number', kind: 'number', minZoom: MAX_TILE_ZOOM };
const SMALLEST_AREA_PIXELS = 5;
const TILE_PIXELS = 512;

function row(drawing: Drawing, name: string | undefined, bounds: Bounds, geometry: Geometry): Row {
  const [west, south, east, north] = bounds;
  const box = `(${west},${south}),(${east},${north})`;
  return [drawing.layer, drawing.kind, name ?? null, drawing.minZoom, box, JSON.stringify(geometry)];
}

/** The zoom from which an area is more than a speck. */
function visibleFrom([west, south, east, north]: Bounds): number {
  const degrees = Math.sqrt(((east - west) * (north - south)) / eastScaleAt(south));
  const zoom = Math.ceil(Math.log2((SMALLEST_AREA_PIXELS * 360) / (TILE_PIXELS * degrees)));
  return Math.min(zoom, MAX_TILE_ZOOM);
}

function labelRows(tags: Tags, [west, south, east, north]: Bounds, isArea: boolean): Row[] {
  const label = tags.name ? classifyLabel(tags) : undefined;
  // A settlement has a node at its centre as well as an outline, and would be named twice.
  const named = isArea && label?.layer === 'place' ? undefined : label;
  const text = named ? tags.name : tags['addr:housenumber'];
  if (!text) return [];
  const coordinates = [(west + east) / 2, (south + north) / 2].map((value) => Number(value.toFixed(6)));
  return [row(named ?? HOUSE_NUMBER, text, boundsOf([coordinates]), { type: 'Point', coordinates })];
}

function lineRows(tags: Tags, lines: Position[][]): Row[] {
  const drawing = classifyLine(tags);
  if (!drawing) return [];
  const name = drawing.kind === 'motorway' ? (tags.ref ?? tags.name) : (tags.name ?? tags.ref);
  return lines.map((coordinates) =>
    row(drawing, name, boundsOf(coordinates), { type: 'LineString', coordinates }),
  );
}

function areaRows(tags: Tags, polygons: Position[][][]): Row[] {
  const labels = labelRows(tags, boundsOf(polygons.flatMap(([outline]) => outline ?? [])), true);
  const drawing = classifyArea(tags);
  if (!drawing) return labels;
  const fills = polygons.map((coordinates) => {
    const bounds = boundsOf(coordinates[0] ?? []);
    const minZoom = Math.max(drawing.minZoom, visibleFrom(bounds));
    return row({ ...drawing, minZoom }, undefined, bounds, { type: 'Polygon', coordinates });
  });
  return [...fills, ...labels];
}

function rows({ geometry, properties }: Feature): Row[] {
  const tags: Tags = properties ?? {};
  switch (geometry.type) {
    case 'Point':
      return labelRows(tags, boundsOf([geometry.coordinates]), false);
    case 'LineString':
      return lineRows(tags, [geometry.coordinates]);
    case 'MultiLineString':
      return lineRows(tags, geometry.coordinates);
    case 'Polygon':
      return areaRows(tags, [geometry.coordinates]);
    case 'MultiPolygon':
      return areaRows(tags, geometry.coordinates);
    default:
      return [];
  }
}

/** What the importer copies for the map from each OpenStreetMap feature. */
export const shapeCopy = {
  table: 'geo_shapes',
  columns: ['layer', 'kind', 'name', 'min_zoom', 'bounds', 'geometry'],
  rows,
};
