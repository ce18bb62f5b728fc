import type { DriverStatus } from '../fleet/drivers.ts';

/** A driver's past, with times in milliseconds. */
export interface DutyHistory {
  /** Newest first. */
  statuses: { at: number; status: DriverStatus }[];
  refusedStarts: { at: number; endedAt: number | null }[];
}

/** A driver is on duty unless Not Available. A Start, even a refused one, is duty until its End or the next status. */
export function wasOnDuty({ statuses, refusedStarts }: DutyHistory, at: number): boolean {
  const standing = statuses.find((status) => status.at <= at);
  if (standing?.status !== 'not_available') return true;
  return refusedStarts.some(
    (start) => standing.at <= start.at && start.at <= at && at <= (start.endedAt ?? at),
  );
}
