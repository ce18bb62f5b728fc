import type { LastSeen } from '@cab/core/tracking/schema';
import { useAppSelector } from './hooks';
import { withPosition } from './positions';

/** One driver, with a position that follows the car. */
export function useLiveDriver<D extends LastSeen & { id: string }>(driver: D): D {
  return withPosition(
    driver,
    useAppSelector(({ positions }) => positions[driver.id]),
  );
}
