import type { Removal } from '@cab/core/api/fields';
import type { Driver, DriverFields } from '@cab/core/fleet/drivers';
import { phoneWords, requirePhone } from '@cab/core/text/phone';
import { sortKeyOf, wordsOf } from '@cab/core/text/words';
import { hasTrips, wordsColumn } from '../db/directories.ts';
import type { Work } from '../live/work.ts';
import { lockFleet, requireInService } from './in-service.ts';
import { endDriverAccess } from './driver-access.ts';
import { lockDriver, publishDriver } from './driver-queries.ts';
import { newInvite, NO_INVITE } from './invites.ts';

type DriverColumns = Required<DriverFields> & { sortKey: string; words: string };

function columnsOf(
  { name, phone: typed, licenceNo = '', carId = null }: DriverFields,
  country: string,
): DriverColumns {
  const phone = requirePhone(typed, country);
  const words = wordsColumn([...wordsOf(`${name} ${licenceNo}`), ...phoneWords(phone)]);
  return { name, phone, licenceNo, carId, words, sortKey: sortKeyOf(name) };
}

/** Adds drivers, each with an invite, and tells no one. Takes a thousand at a time. */
export async function insertDrivers(
  { tx, companyId, company, now }: Work,
  drivers: (DriverFields & { id: string })[],
): Promise<void> {
  const rows = drivers.map((driver) => ({
    companyId,
    id: driver.id,
    ...columnsOf(driver, company.country),
    ...newInvite(now),
  }));
  await tx.insertInto('drivers').values(rows).execute();
  await tx
    .insertInto('driverPositions')
    .values(drivers.map(({ id }) => ({ companyId, driverId: id })))
    .execute();
}

export async function createDriver(work: Work, id: string, fields: DriverFields): Promise<Driver> {
  if (fields.carId) await lockFleet(work);
  await requireInService(work, 'cars', fields.carId);
  await insertDrivers(work, [{ id, ...fields }]);
  return publishDriver(work, id);
}

/** A car's default driver has that car, so a driver who leaves it is its default no longer. */
async function leaveCar({ tx, companyId, publish }: Work, defaultDriverId: string): Promise<void> {
  await tx
    .updateTable('cars')
    .set({ defaultDriverId: null })
    .where((is) => is.and({ companyId, defaultDriverId }))
    .execute();
  publish('office', { type: 'changed', topics: ['cars'] });
}

export async function changeDriver(work: Work, id: string, changes: Partial<DriverFields>): Promise<Driver> {
  const { tx, companyId, company } = work;
  await lockFleet(work);
  const before = await lockDriver(work, id);
  const columns = columnsOf({ ...before, ...changes }, company.country);
  if (columns.carId !== before.carId) {
    await requireInService(work, 'cars', columns.carId);
    await leaveCar(work, id);
  }
  await tx
    .updateTable('drivers')
    .set(columns)
    .where((is) => is.and({ companyId, id }))
    .execute();
  return publishDriver(work, id);
}

/** Archives or deletes a driver who has no open trip left. One who ever had a trip is archived. */
export async function retireDriver(work: Work, id: string, hadTrips = false): Promise<Removal> {
  const { tx, companyId } = work;
  await endDriverAccess(work, id);
  await leaveCar(work, id);
  await tx
    .deleteFrom('alerts')
    .where((is) => is.and({ companyId, recipientId: id, forDriver: true }))
    .execute();
  const archived = hadTrips || (await hasTrips(work, 'driverId', id));
  if (archived) {
    await tx
      .updateTable('drivers')
      .set({ archived, carId: null, ...NO_INVITE })
      .where((is) => is.and({ companyId, id }))
      .execute();
  } else {
    await tx
      .deleteFrom('drivers')
      .where((is) => is.and({ companyId, id }))
      .execute();
  }
  work.publish('office', { type: 'changed', topics: ['drivers'] });
  return { archived };
}

export async function restoreDriver(work: Work, id: string): Promise<Driver> {
  const { tx, companyId, now } = work;
  await tx
    .updateTable('drivers')
    .set({ archived: false, ...newInvite(now) })
    .where((is) => is.and({ companyId, id, archived: true }))
    .execute();
  return publishDriver(work, id);
}
