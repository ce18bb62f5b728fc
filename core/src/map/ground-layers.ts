import type { LayerSpecification, LineLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { byZoom, kindIs, tileLayer } from './expressions.ts';
import type { MapPalette } from './palette.ts';

type Widths = Record<number, number>;

/** From the lowest class up, so that a main road runs over the streets that meet it. */
const ROADS: { kinds: string[]; fill: keyof MapPalette; edge: keyof MapPalette; widths: Widths }[] = [
  { kinds: ['service'], fill: 'street', edge: 'streetEdge', widths: { 14: 0.4, 16: 2.5, 19: 14 } },
  { kinds: ['pedestrian'], fill: 'street', edge: 'streetEdge', widths: { 13: 0.6, 16: 4, 19: 18 } },
  { kinds: ['street'], fill: 'street', edge: 'streetEdge', widths: { 11: 0.5, 14: 3, 16: 9, 19: 34 } },
  { kinds: ['tertiary'], fill: 'main', edge: 'mainEdge', widths: { 11: 0.8, 14: 4.5, 16: 11, 19: 38 } },
  { kinds: ['link'], fill: 'primary', edge: 'mainEdge', widths: { 11: 0.6, 14: 3, 16: 8, 19: 30 } },
  { kinds: ['secondary'], fill: 'main', edge: 'mainEdge', widths: { 10: 0.9, 14: 5.5, 16: 13, 19: 42 } },
  { kinds: ['primary'], fill: 'primary', edge: 'mainEdge', widths: { 8: 0.8, 14: 7, 16: 15, 19: 46 } },
  { kinds: ['motorway'], fill: 'motorway', edge: 'mainEdge', widths: { 6: 1, 14: 7.5, 16: 15, 19: 46 } },
];

function fill(layer: string, kind: string, colour: string, smooth = true): LayerSpecification {
  const paint = { 'fill-color': colour, 'fill-antialias': smooth };
  return { id: `${layer}-${kind}`, type: 'fill', ...tileLayer(layer), filter: kindIs(kind), paint };
}

function line(
  layer: string,
  kinds: string[],
  colour: string,
  widths: Widths,
  paint?: LineLayerSpecification['paint'],
): LineLayerSpecification {
  return {
    id: `${layer}-${kinds.join('-')}`,
    type: 'line',
    ...tileLayer(layer),
    filter: kindIs(...kinds),
    layout: { 'line-join': 'round', 'line-cap': paint?.['line-dasharray'] ? 'butt' : 'round' },
    paint: { 'line-color': colour, 'line-width': byZoom(widths), ...paint },
  };
}

function roads(palette: MapPalette): LayerSpecification[] {
  const edges = ROADS.map(({ kinds, edge, widths }) => {
    const wider = Object.fromEntries(Object.entries(widths).map(([zoom, width]) => [zoom, width + 1.5]));
    const minzoom = Math.min(...Object.keys(widths).map(Number));
    const fadeIn = { 'line-opacity': byZoom({ [minzoom]: 0.15, [minzoom + 2]: 1 }) };
    return { ...line('road', kinds, palette[edge], wider, fadeIn), id: `road-${kinds[0]}-edge` };
  });
  return [...edges, ...ROADS.map((road) => line('road', road.kinds, palette[road.fill], road.widths))];
}

export function groundLayers(palette: MapPalette): LayerSpecification[] {
  const sleepers = line('rail', ['rail'], palette.rail, { 15: 4, 18: 8 }, { 'line-dasharray': [0.2, 3] });
  return [
    { id: 'ground', type: 'background', paint: { 'background-color': palette.ground } },
    fill('sea', 'offing', palette.water),
    // A smoothed edge would show as a hairline across the water.
    fill('sea', 'mainland', palette.ground, false),
    fill('sea', 'sea', palette.water),
    fill('sea', 'island', palette.ground),
    ...(['grounds', 'grass', 'park', 'wood', 'paved'] as const).map((kind) =>
      fill('land', kind, palette[kind]),
    ),
    line('waterway', ['stream'], palette.water, { 13: 0.6, 18: 4 }),
    line('waterway', ['river'], palette.water, { 9: 0.8, 14: 3, 18: 12 }),
    fill('water', 'water', palette.water),
    fill('pier', 'pier', palette.ground),
    line('runway', ['taxiway'], palette.paved, { 12: 1, 17: 18 }),
    line('runway', ['runway'], palette.path, { 10: 2, 17: 60 }),
    {
      id: 'building',
      type: 'fill',
      ...tileLayer('building'),
      paint: {
        'fill-color': palette.building,
        'fill-outline-color': palette.buildingEdge,
        'fill-opacity': byZoom({ 14: 0.5, 16: 1 }),
      },
    },
    line('road', ['path'], palette.path, { 15: 0.7, 19: 2 }, { 'line-dasharray': [3, 2] }),
    line('rail', ['minor'], palette.rail, { 14: 0.4, 18: 1.2 }, { 'line-opacity': 0.5 }),
    line('rail', ['rail'], palette.rail, { 9: 0.4, 14: 1, 18: 2 }, { 'line-opacity': 0.65 }),
    { ...sleepers, id: 'rail-sleepers', minzoom: 15 },
    line(
      'road',
      ['tunnel'],
      palette.main,
      { 8: 0.6, 14: 3, 19: 26 },
      { 'line-dasharray': [1.2, 0.6], 'line-opacity': 0.55 },
    ),
    ...roads(palette),
  ];
}
