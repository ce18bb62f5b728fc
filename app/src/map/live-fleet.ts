import { isStale } from '@cab/core/map/sighting';
import { SECOND } from '@cab/core/time/calendar';
import { getFleet, type FleetDriver } from '@cab/core/tracking/endpoints';
import { use, useCallback, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';
import { withPosition } from '../store/positions';
import { InViewContext, useRead, type Read } from '../store/read';
import type { RootState } from '../store/state';
import { driverStamps } from '../ui/Stamp';
import type { Tone } from '../ui/theme';

/** Every driver with their latest position. It looks once a second, however many cars report in between. */
export function useLiveFleet(): Read<FleetDriver[]> {
  const store = useStore<RootState>();
  const inView = use(InViewContext);
  const fleet = useRead(getFleet, {});
  const watch = useCallback(
    (look: () => void) => {
      const timer = setInterval(() => inView && look(), SECOND);
      return () => clearInterval(timer);
    },
    [inView],
  );
  const positions = useSyncExternalStore(watch, () => store.getState().positions);
  const drivers = fleet.data?.items;
  const data = useMemo(
    () => drivers?.map((driver) => withPosition(driver, positions[driver.id])),
    [drivers, positions],
  );
  return { ...fleet, data };
}

export function markerTone(driver: FleetDriver, now: number): Tone {
  return isStale(driver, now) ? 'grey' : driverStamps[driver.status].tone;
}
