import type { FleetDriver } from '@cab/core/tracking/endpoints';
import type { Scope } from '../db/database.ts';
import { selectDrivers } from '../fleet/driver-queries.ts';

/**
 * Waits for the driver's fixes that are being written, and keeps others out until the commit. It is an update, which
 * gives the row a new version, so that fixes that were judged before it are judged again.
 */
export async function lockPosition({ tx, companyId }: Scope, driverId: string): Promise<void> {
  await tx
    .updateTable('driverPositions')
    .set((row) => ({ lastFixAt: row.ref('lastFixAt') }))
    .where((is) => is.and({ companyId, driverId }))
    .execute();
}

export async function listFleet(scope: Scope): Promise<FleetDriver[]> {
  const { tx, companyId } = scope;
  const drivers = await selectDrivers(scope).where('archived', '=', false).orderBy('sortKey').execute();
  const started = await tx
    .selectFrom('trips')
    .select(['driverId', 'id'])
    .where((is) => is.and({ companyId, state: 'started' }))
    .execute();
  const tripOf = new Map(started.map(({ driverId, id }) => [driverId, id]));
  return drivers
    .filter((driver) => driver.userId)
    .map((driver) => Object.assign(driver, { startedTripId: tripOf.get(driver.id) ?? null }));
}
