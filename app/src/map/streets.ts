import type { LatLng } from '@cab/core/geo/schema';
import { contains, type Bounds } from '@cab/core/map/bounds';
import { getCoverage, mapFonts } from '@cab/core/map/endpoints';
import { frameAround } from '@cab/core/map/frame';
import { builtInStyle, mapTilerStyle, type MapStyle } from '@cab/core/map/style';
import { useMemo } from 'react';
import { useServices } from '../store/hooks';
import { useCompany } from '../store/member';
import { useRead } from '../store/read';
import { useTheme } from '../ui/theme';
import type { Ink } from './canvas-contract';

export type Streets = {
  /** Undefined until the server has said what it covers. */
  mapStyle: MapStyle | string | undefined;
  unreachable: boolean;
  retry: () => unknown;
  ink: Ink;
  credits: { label: string; url: string }[];
  /** Where to look when there is nothing to show yet. */
  home: Bounds;
  /** Whether there are streets under any of these points or, given none, anywhere. */
  covers: (points: readonly LatLng[]) => boolean;
};

const OPEN_STREET_MAP = {
  label: '© OpenStreetMap contributors',
  url: 'https://www.openstreetmap.org/copyright',
};
const MAP_TILER = { label: '© MapTiler', url: 'https://www.maptiler.com/copyright/' };
const MAP_TILER_FONT = 'Noto Sans Bold';
const WORLD: Bounds = [-130, -45, 150, 65];
const TOWN_METRES = 4000;

/** MapTiler's streets when the app has a key, and otherwise the server's own. */
export function useStreets(): Streets {
  const { serverUrl, mapTilerKey } = useServices();
  const { colors, dark } = useTheme();
  const { country } = useCompany();
  const coverage = useRead(getCoverage, {});
  const { version, regions = [] } = coverage.data ?? {};
  const scheme = dark ? 'dark' : 'light';
  const homeRegion = regions.find((region) => region.country === country) ?? regions[0];

  const mapStyle = useMemo(() => {
    if (mapTilerKey) return mapTilerStyle(scheme, mapTilerKey);
    return version === undefined ? undefined : builtInStyle(scheme, serverUrl, version);
  }, [mapTilerKey, scheme, serverUrl, version]);

  return {
    mapStyle,
    unreachable: !mapStyle && !!coverage.error,
    retry: coverage.refetch,
    ink: useMemo(
      () => ({ colors, font: mapTilerKey ? MAP_TILER_FONT : mapFonts.bold }),
      [colors, mapTilerKey],
    ),
    credits: mapTilerKey ? [MAP_TILER, OPEN_STREET_MAP] : [OPEN_STREET_MAP],
    home: (homeRegion && frameAround([homeRegion.centre], TOWN_METRES)) ?? WORLD,
    covers: (points) =>
      !!mapTilerKey ||
      version === undefined ||
      regions.some(({ bounds }) => points.length === 0 || points.some((point) => contains(bounds, point))),
  };
}
