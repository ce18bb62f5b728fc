import type { LayerSpecification, SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { mapFonts } from './endpoints.ts';
import { byZoom, kindIs, tileLayer } from './expressions.ts';
import type { MapPalette } from './palette.ts';

type Layout = SymbolLayerSpecification['layout'];

const BOLD: Layout = { 'text-font': [mapFonts.bold] };
const ALONG: Layout = { 'symbol-placement': 'line', 'symbol-spacing': 320, 'text-max-angle': 30 };

/** Where two labels collide, the later layer's stays. */
export function labelLayers(palette: MapPalette): LayerSpecification[] {
  const label = (
    layer: string,
    kinds: string[],
    [minzoom, maxzoom = 24]: [number, number?],
    colour: string,
    layout: Layout,
  ): LayerSpecification => ({
    id: `${layer}-${kinds[0]}-name`,
    type: 'symbol',
    ...tileLayer(layer),
    filter: kindIs(...kinds),
    minzoom,
    maxzoom,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [mapFonts.regular],
      'text-size': 12,
      'text-max-width': 8,
      ...layout,
    },
    paint: { 'text-color': colour, 'text-halo-color': palette.halo, 'text-halo-width': 1.2 },
  });
  const { text, strongText } = palette;
  return [
    label('number', ['number'], [17], text, { 'text-size': 11 }),
    label('landmark', ['park'], [14], palette.parkText, { 'text-padding': 10 }),
    label('landmark', ['hotel', 'venue'], [15], text, { ...BOLD, 'text-size': 11, 'text-padding': 8 }),
    label('waterway', ['river'], [12], palette.waterText, { ...ALONG, 'text-letter-spacing': 0.12 }),
    label('road', ['street', 'pedestrian', 'service'], [14], text, {
      ...ALONG,
      'text-size': byZoom({ 14: 10.5, 18: 14 }),
    }),
    label('road', ['secondary', 'tertiary'], [13], text, {
      ...ALONG,
      'text-size': byZoom({ 13: 11, 18: 15 }),
    }),
    label('road', ['motorway', 'primary'], [12], text, { ...ALONG, 'text-size': byZoom({ 12: 11, 18: 15 }) }),
    label('place', ['suburb'], [11, 16], text, {
      'text-size': byZoom({ 11: 10, 15: 13 }),
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.14,
      'text-padding': 10,
    }),
    label('place', ['village'], [10, 16], strongText, {
      'text-size': byZoom({ 10: 11, 15: 15 }),
      'text-padding': 14,
    }),
    label('landmark', ['station', 'hospital'], [12], text, { ...BOLD, 'text-size': 11, 'text-padding': 6 }),
    label('landmark', ['airport'], [9], strongText, BOLD),
    label('place', ['town'], [7, 13], strongText, { ...BOLD, 'text-size': byZoom({ 7: 11, 13: 17 }) }),
    label('place', ['city'], [3, 13], strongText, { ...BOLD, 'text-size': byZoom({ 4: 12, 12: 20 }) }),
  ];
}
