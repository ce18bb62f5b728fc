import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

export const STREETS_SOURCE = 'streets';

export function tileLayer(name: string): { source: string; 'source-layer': string } {
  return { source: STREETS_SOURCE, 'source-layer': name };
}

export function kindIs(...kinds: string[]): ExpressionSpecification {
  return ['match', ['get', 'kind'], kinds, true, false];
}

/** Takes values by whole zoom level. */
export function byZoom(stops: Record<number, number>): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.4], ['zoom'], ...Object.entries(stops).flat().map(Number)];
}
