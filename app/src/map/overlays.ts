import type { LatLng } from '@cab/core/geo/schema';
import type { OverlayLayer } from '@cab/core/map/style';
import type { Feature, FeatureCollection } from 'geojson';
import type { Colors, Tone } from '../ui/theme';
import type { Overlay } from './canvas-contract';

export type Ink = { colors: Colors; font: string };

export type Car = LatLng & {
  id: string;
  tone: Tone;
  /** Negative when unknown, as for a standing car. */
  headingDeg: number;
  name?: string;
  note?: string;
  selected?: boolean;
};

const ICON_SCALE = 0.68;
const ON_TOP = { 'icon-allow-overlap': true, 'icon-size': ICON_SCALE, 'icon-padding': 0 };
/** With more cars than this, names are written only close up, where there is room for them. */
const CROWD = 150;
const LONG_NAME = /^(.{21}).{2,}$/su;

function collection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

function marker({ lat, lng }: LatLng, properties: object): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lng, lat] }, properties };
}

function carLayers({ colors, font }: Ink, crowded: boolean): OverlayLayer[] {
  const names = (id: string, selected: boolean): OverlayLayer => ({
    id,
    type: 'symbol',
    filter: ['all', ['!=', ['get', 'name'], ''], ['==', ['get', 'selected'], selected]],
    minzoom: crowded && !selected ? 14 : 0,
    maxzoom: 24,
    layout: {
      'text-field': ['format', ['get', 'name'], {}, '\n', {}, ['get', 'note'], { 'font-scale': 0.88 }],
      'text-font': [font],
      'text-size': 12.5,
      'text-max-width': 14,
      'text-line-height': 1.1,
      'text-justify': 'auto',
      'text-variable-anchor': ['left', 'right', 'top', 'bottom'],
      'text-radial-offset': selected ? 2 : 1.3,
      'text-allow-overlap': selected,
    },
    paint: { 'text-color': ['get', 'colour'], 'text-halo-color': colors.paper, 'text-halo-width': 2 },
  });
  return [
    names('car-name', false),
    {
      id: 'car-selected',
      type: 'circle',
      filter: ['==', ['get', 'selected'], true],
      paint: {
        'circle-radius': 19,
        'circle-color': colors.paper,
        'circle-stroke-color': colors.ink,
        'circle-stroke-width': 2,
      },
    },
    {
      id: 'car',
      type: 'symbol',
      layout: {
        ...ON_TOP,
        'icon-size': [
          'interpolate',
          ['linear'],
          ['zoom'],
          10,
          crowded ? 0.28 : 0.6,
          crowded ? 17 : 14,
          ICON_SCALE,
        ],
        'icon-ignore-placement': true,
        'icon-image': ['case', ['<', ['get', 'headingDeg'], 0], 'cab-disc', 'cab-arrow'],
        'icon-rotate': ['get', 'headingDeg'],
        'symbol-z-order': 'source',
      },
      paint: {
        'icon-color': ['get', 'colour'],
        'icon-halo-color': colors.paper,
        'icon-halo-width': crowded ? 1 : 2,
      },
    },
    names('car-selected-name', true),
  ];
}

export function carsOverlay(cars: Car[], ink: Ink): Overlay {
  const features = cars.map((car) => {
    const { id, tone, headingDeg, name = '', note = '', selected = false } = car;
    return marker(car, {
      id,
      colour: ink.colors[tone],
      headingDeg,
      name: name.replace(LONG_NAME, '$1…'),
      note,
      selected,
    });
  });
  return {
    id: 'cars',
    data: collection(features),
    layers: carLayers(ink, cars.length > CROWD),
    pressable: true,
  };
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
