import type { LatLng } from '@cab/core/geo/schema';
import type { Bounds } from '@cab/core/map/bounds';
import type { MapStyle, OverlayLayer } from '@cab/core/map/style';
import type { FeatureCollection } from 'geojson';
import type { Ref } from 'react';
import type { Colors, Tone } from '../ui/theme';
import arrow from './icons/arrow.png';
import disc from './icons/disc.png';
import square from './icons/square.png';

/** Prefixed, because MapTiler's style brings icons of its own. */
export const icons = { 'cab-arrow': arrow, 'cab-disc': disc, 'cab-square': square };

export const ZOOM_RANGE = { minZoom: 1, maxZoom: 19 };
export const FIT_PADDING = { top: 44, right: 68, bottom: 52, left: 52 };
export const GLIDE_MS = 400;
export const FAILURES_IN_A_ROW = 4;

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

export type Overlay = { id: string; data: FeatureCollection; layers: OverlayLayer[] };

export type Camera = {
  fit: (bounds: Bounds, glideMs: number) => void;
  /** `covered` is how much of the map's foot something else hides. */
  centreOn: (point: LatLng, covered: number, leastZoom: number, glideMs: number) => void;
  zoomBy: (levels: number) => void;
  centre: () => Promise<LatLng | undefined>;
};

/** What the phone's map and the browser's both take. */
export type CanvasProps = {
  label: string;
  mapStyle: MapStyle | string;
  initialBounds: Bounds;
  overlays: Overlay[];
  cars?: readonly Car[];
  ink: Ink;
  onPress?: (point: LatLng, carId: string | null) => void;
  onUserMove?: () => void;
  onFail: () => void;
  ref: Ref<Camera>;
};
