import type { LatLng } from '@cab/core/geo/schema';
import { useMemo, type ReactNode } from 'react';
import type { Tone } from '../ui/theme';
import { MapPanel } from './MapPanel';
import { stopsOverlay, traceOverlay } from './overlays';
import { useStreets } from './streets';

type Props = {
  trace: readonly LatLng[];
  /** The trace in pieces, where it has gaps that no line should bridge. */
  stretches?: readonly (readonly LatLng[])[];
  pickup?: LatLng | null;
  drop?: LatLng | null;
  car?: (LatLng & { headingDeg: number; tone?: Tone }) | null;
};

export function RouteMap({ trace, stretches, pickup, drop, car }: Props): ReactNode {
  const streets = useStreets();
  const { ink } = streets;
  const line = useMemo(() => traceOverlay(stretches ?? [trace], ink), [stretches, trace, ink]);
  const points = [pickup, drop].filter((stop) => !!stop).concat(trace);
  const cars = car ? [{ id: 'car', ...car, tone: car.tone ?? 'blue', selected: true }] : [];
  return (
    <MapPanel
      label="Map of the route"
      streets={streets}
      everything={points}
      aim={{ points, subject: JSON.stringify(points.slice(0, 2)), revision: trace.length }}
      overlays={[line, stopsOverlay(pickup, drop, ink)]}
      cars={cars}
    />
  );
}
