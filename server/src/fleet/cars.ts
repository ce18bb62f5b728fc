import type { DirectoryQuery, Page, Removal } from '@cab/core/api/fields';
import { notFound, refusal } from '@cab/core/api/problem';
import { type Car, type CarFields, plateKey } from '@cab/core/fleet/cars';
import { wordsOf } from '@cab/core/text/words';
import type { SelectQueryBuilder } from 'kysely';
import type { Scope } from '../db/database.ts';
import { directoryPage, hasTrips, wordsColumn } from '../db/directories.ts';
import type { DB } from '../db/schema.ts';
import type { Work } from '../live/work.ts';
import { lockDriver, publishDriver } from './driver-queries.ts';
import { lockFleet, requireInService } from './in-service.ts';

type CarColumns = Required<CarFields> & { sortKey: string; words: string };

function columnsOf({ plate, model, seats, defaultDriverId = null }: CarFields): CarColumns {
  const sortKey = plateKey(plate);
  const plateTails = Array.from(sortKey, (_, start) => sortKey.slice(start));
  const words = wordsColumn(wordsOf([model, ...plateTails].join(' ')));
  return { plate, model, seats, defaultDriverId, sortKey, words };
}

/** A company's cars as the API gives them. */
export function selectCars({ tx, companyId }: Scope): SelectQueryBuilder<DB, 'cars', Car> {
  return tx
    .selectFrom('cars')
    .select(['id', 'companyId', 'plate', 'model', 'seats', 'defaultDriverId', 'archived'])
    .select(({ selectFrom }) =>
      selectFrom('drivers')
        .select('name')
        .where('drivers.companyId', '=', companyId)
        .whereRef('drivers.id', '=', 'cars.defaultDriverId')
        .as('defaultDriverName'),
    )
    .where('companyId', '=', companyId);
}

export function listCars(scope: Scope, query: DirectoryQuery): Promise<Page<Car>> {
  return directoryPage('cars', selectCars(scope).select('sortKey'), query);
}

export function getCar(scope: Scope, id: string): Promise<Car> {
  return selectCars(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('car'));
}

/** Adds cars and tells no one. Each default driver is given the car. Takes a thousand at a time. */
export async function insertCars(work: Work, cars: (CarFields & { id: string })[]): Promise<void> {
  const { tx, companyId } = work;
  await tx
    .insertInto('cars')
    .values(cars.map((car) => ({ companyId, id: car.id, ...columnsOf(car) })))
    .execute();
  for (const { id, defaultDriverId } of cars) if (defaultDriverId) await handOver(work, id, defaultDriverId);
}

async function handOver({ tx, companyId }: Scope, carId: string, driverId: string): Promise<void> {
  await tx
    .updateTable('drivers')
    .set({ carId })
    .where((is) => is.and({ companyId, id: driverId }))
    .execute();
  await tx
    .updateTable('cars')
    .set({ defaultDriverId: null })
    .where((is) => is.and({ companyId, defaultDriverId: driverId }))
    .where('id', '!=', carId)
    .execute();
}

/** Locks the driver before any car, as removing a driver does. */
async function lockAndCheck(
  work: Work,
  id: string,
  { plate, defaultDriverId }: Partial<CarFields>,
): Promise<void> {
  if (defaultDriverId) await lockDriver(work, defaultDriverId);
  await requireInService(work, 'drivers', defaultDriverId);
  const twin =
    plate &&
    (await selectCars(work).where('sortKey', '=', plateKey(plate)).where('id', '!=', id).executeTakeFirst());
  if (!twin) return;
  const [code, detail] = twin.archived
    ? ['plate_archived', `An archived car has the plate ${twin.plate}. You can restore it.`]
    : ['plate_taken', `Another car already has the plate ${twin.plate}.`];
  throw refusal(409, code, detail, { errors: { plate: detail }, recordId: twin.id });
}

async function changed(work: Work, id: string, newDriverId?: string | null): Promise<Car> {
  if (newDriverId) await publishDriver(work, newDriverId);
  work.publish('office', { type: 'changed', topics: ['cars', 'drivers'] });
  return getCar(work, id);
}

export async function createCar(work: Work, id: string, fields: CarFields): Promise<Car> {
  await lockFleet(work);
  await lockAndCheck(work, id, fields);
  await insertCars(work, [{ id, ...fields }]);
  return changed(work, id, fields.defaultDriverId);
}

export async function changeCar(work: Work, id: string, changes: Partial<CarFields>): Promise<Car> {
  const { tx, companyId } = work;
  await lockFleet(work);
  const before = await getCar(work, id);
  await lockAndCheck(work, id, changes);
  await tx
    .updateTable('cars')
    .set(columnsOf({ ...before, ...changes }))
    .where((is) => is.and({ companyId, id }))
    .execute();
  if (changes.defaultDriverId && !before.archived) await handOver(work, id, changes.defaultDriverId);
  return changed(work, id, changes.defaultDriverId);
}

export async function removeCar(work: Work, id: string): Promise<Removal> {
  const { tx, companyId } = work;
  await lockFleet(work);
  await changed(work, id);
  const drivers = await tx
    .selectFrom('drivers')
    .select('id')
    .where((is) => is.and({ companyId, carId: id }))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await tx
    .updateTable('drivers')
    .set({ carId: null })
    .where((is) => is.and({ companyId, carId: id }))
    .execute();
  for (const driver of drivers) await publishDriver(work, driver.id);
  const archived = await hasTrips(work, 'carId', id);
  if (archived) {
    await tx
      .updateTable('cars')
      .set({ archived, defaultDriverId: null })
      .where((is) => is.and({ companyId, id }))
      .execute();
  } else {
    await tx
      .deleteFrom('cars')
      .where((is) => is.and({ companyId, id }))
      .execute();
  }
  return { archived };
}

export async function restoreCar(work: Work, id: string): Promise<Car> {
  const { tx, companyId } = work;
  await tx
    .updateTable('cars')
    .set({ archived: false })
    .where((is) => is.and({ companyId, id }))
    .execute();
  return changed(work, id);
}
