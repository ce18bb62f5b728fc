import type { Trip } from '@cab/core/trips/schema';
import { lockDriver } from '../fleet/driver-queries.ts';
import { assumeAvailable } from '../fleet/driver-status.ts';
import type { CompanyWork } from '../live/work.ts';

/** The office has stopped a trip. If it was under way its driver is Available, unless they have signed out. */
export async function releaseDriver(work: CompanyWork, { state, driverId }: Trip): Promise<void> {
  if (state !== 'started' || !driverId) return;
  const { status } = await lockDriver(work, driverId);
  if (status === 'on_trip') await assumeAvailable(work, driverId);
  else work.publish('office', { type: 'changed', topics: ['drivers'] });
}
