import type { DirectoryQuery, Page } from '@cab/core/api/fields';
import { notFound } from '@cab/core/api/problem';
import type { Driver } from '@cab/core/fleet/drivers';
import { lastSeen } from '@cab/core/tracking/schema';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Scope } from '../db/database.ts';
import { directoryPage } from '../db/directories.ts';
import type { DB, Drivers } from '../db/schema.ts';
import type { CompanyWork } from '../live/work.ts';

const gone = (): Error => notFound('driver');

/** A company's drivers as the API gives them. */
export function selectDrivers({ tx, companyId }: Scope): SelectQueryBuilder<DB, 'drivers', Driver> {
  return tx
    .selectFrom('drivers')
    .innerJoin('driverPositions as seen', (on) =>
      on.onRef('seen.companyId', '=', 'drivers.companyId').onRef('seen.driverId', '=', 'drivers.id'),
    )
    .select([
      'drivers.id',
      'drivers.companyId',
      'name',
      'phone',
      'licenceNo',
      'inviteCode',
      'inviteExpiresAt',
    ])
    .select(['drivers.status', 'drivers.statusAt', 'carId', 'archived'])
    .select(lastSeen.keyof().options)
    .select(({ selectFrom }) => [
      selectFrom('members')
        .select('userId')
        .where('members.companyId', '=', companyId)
        .whereRef('members.driverId', '=', 'drivers.id')
        .as('userId'),
      selectFrom('cars')
        .select('plate')
        .where('cars.companyId', '=', companyId)
        .whereRef('cars.id', '=', 'drivers.carId')
        .as('carPlate'),
    ])
    .where('drivers.companyId', '=', companyId) as unknown as SelectQueryBuilder<DB, 'drivers', Driver>;
}

export function listDrivers(scope: Scope, query: DirectoryQuery): Promise<Page<Driver>> {
  return directoryPage('drivers', selectDrivers(scope).select('drivers.sortKey'), query);
}

export function getDriver(scope: Scope, id: string): Promise<Driver> {
  return selectDrivers(scope).where('drivers.id', '=', id).executeTakeFirstOrThrow(gone);
}

/** Whatever changes a driver or their trips takes this lock first, and the trip's second. */
export function lockDriver({ tx, companyId }: Scope, id: string): Promise<Selectable<Drivers>> {
  return tx
    .selectFrom('drivers')
    .selectAll()
    .where((is) => is.and({ companyId, id }))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(gone);
}

/** Tells the office and the driver that the record changed, and gives it. */
export async function publishDriver(work: CompanyWork, id: string): Promise<Driver> {
  const driver = await getDriver(work, id);
  work.publish('office', { type: 'driver', driver });
  work.publish({ driverId: id }, { type: 'changed', topics: ['me'] });
  return driver;
}
