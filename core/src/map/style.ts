import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { API_ROOT } from '../api/endpoint.ts';
import { MAX_TILE_ZOOM } from './bounds.ts';
import { STREETS_SOURCE } from './expressions.ts';
import { groundLayers } from './ground-layers.ts';
import { labelLayers } from './label-layers.ts';
import { mapPalettes } from './palette.ts';

export type MapStyle = StyleSpecification;

type WithoutSource<Layer> = Layer extends { source: string } ? Omit<Layer, 'source'> : never;
export type OverlayLayer = WithoutSource<LayerSpecification>;

type Scheme = keyof typeof mapPalettes;

/** Made on the device, because a style needs absolute addresses and only the device knows which one reaches the server. */
export function builtInStyle(scheme: Scheme, serverUrl: string, version: string): MapStyle {
  const root = `${serverUrl}${API_ROOT}/map`;
  return {
    version: 8,
    glyphs: `${root}/fonts/{fontstack}/{range}`,
    sources: {
      [STREETS_SOURCE]: {
        type: 'vector',
        tiles: [`${root}/tiles/{z}/{x}/{y}?version=${version}`],
        maxzoom: MAX_TILE_ZOOM,
      },
    },
    layers: [...groundLayers(mapPalettes[scheme]), ...labelLayers(mapPalettes[scheme])],
  };
}

export function mapTilerStyle(scheme: Scheme, key: string): string {
  return `https://api.maptiler.com/maps/streets-v2-${scheme}/style.json?key=${encodeURIComponent(key)}`;
}
