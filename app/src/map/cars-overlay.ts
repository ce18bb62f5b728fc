import type { OverlayLayer } from '@cab/core/map/style';
import type { Car, Ink, Overlay } from './canvas-contract';
import { collection, ICON_SCALE, marker, ON_TOP } from './overlays';

/** With more cars than this, names are written only close up, where there is room for them. */
const CROWD = 150;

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
        // Names keep clear of the cars, but not of the empty margin of their icons.
        'icon-padding': [-12],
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

/** The cars on a phone's map. A browser paints them on a sheet of their own. */
export function carsOverlay(cars: readonly Car[], ink: Ink): Overlay {
  const features = cars.map((car) => {
    const { id, tone, headingDeg, name = '', note = '', selected = false } = car;
    return marker(car, {
      id,
      colour: ink.colors[tone],
      headingDeg,
      name,
      note,
      selected,
    });
  });
  return {
    id: 'cars',
    data: collection(features),
    layers: carLayers(ink, cars.length > CROWD),
  };
}
