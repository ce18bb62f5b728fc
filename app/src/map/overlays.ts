import type { LatLng } from '@cab/core/geo/schema';
import type { OverlayLayer } from '@cab/core/map/style';
import type { Feature, FeatureCollection } from 'geojson';
import type { Ink, Overlay } from './canvas-contract';

export const ICON_SCALE = 0.68;
// Android crashes on a padding that is not an array.
export const ON_TOP = { 'icon-allow-overlap': true, 'icon-size': ICON_SCALE, 'icon-padding': [0] };

export function collection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export function marker({ lat, lng }: LatLng, properties: object): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lng, lat] }, properties };
}

/** Pickup is a ring and drop is a square, as on a docket. */
export function stopsOverlay(
  pickup: LatLng | null | undefined,
  drop: LatLng | null | undefined,
  { colors, font }: Ink,
): Overlay {
  const stops = [
    pickup && marker(pickup, { icon: 'cab-disc', name: 'PICKUP' }),
    drop && marker(drop, { icon: 'cab-square', name: 'DROP' }),
  ];
  const layers: OverlayLayer[] = [
    {
      id: 'stop',
      type: 'symbol',
      layout: {
        ...ON_TOP,
        'icon-image': ['get', 'icon'],
        'text-field': ['get', 'name'],
        'text-font': [font],
        'text-size': 11,
        'text-letter-spacing': 0.06,
        'text-anchor': 'bottom',
        'text-offset': [0, -1.1],
        'text-optional': true,
      },
      paint: {
        'icon-color': colors.ink,
        'icon-halo-color': colors.paper,
        'icon-halo-width': 2,
        'text-color': colors.ink,
        'text-halo-color': colors.paper,
        'text-halo-width': 2,
      },
    },
    {
      id: 'stop-hole',
      type: 'circle',
      filter: ['==', ['get', 'icon'], 'cab-disc'],
      paint: { 'circle-radius': 4.2, 'circle-color': colors.paper },
    },
  ];
  return { id: 'stops', data: collection(stops.filter((stop) => !!stop)), layers };
}

export function traceOverlay(stretches: readonly (readonly LatLng[])[], { colors }: Ink): Overlay {
  const coordinates = stretches
    .filter(({ length }) => length > 1)
    .map((line) => line.map(({ lat, lng }) => [lng, lat]));
  const stroke = (id: string, colour: string, width: number): OverlayLayer => ({
    id,
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': colour, 'line-width': width },
  });
  return {
    id: 'trace',
    data: collection(
      coordinates.map((line) => ({
        type: 'Feature',
        geometry: { type: 'LineString', coordinates: line },
        properties: {},
      })),
    ),
    layers: [stroke('trace-edge', colors.paper, 7), stroke('trace', colors.ink, 3)],
  };
}
