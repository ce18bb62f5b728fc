import { isStale } from '@cab/core/map/sighting';
import { getFleet, type FleetDriver } from '@cab/core/tracking/endpoints';
import { use, useMemo } from 'react';
import { useAppSelector } from '../store/hooks';
import { withPosition } from '../store/positions';
import { InViewContext, useRead, type Read } from '../store/read';
import { driverStamps } from '../ui/Stamp';
import type { Tone } from '../ui/theme';

/** Every driver with their latest position. On a screen that is out of view, the cars stand still. */
export function useLiveFleet(): Read<FleetDriver[]> {
  const inView = use(InViewContext);
  const fleet = useRead(getFleet, {});
  const positions = useAppSelector(
    (state) => state.positions,
    (shown, latest) => !inView || shown === latest,
  );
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
