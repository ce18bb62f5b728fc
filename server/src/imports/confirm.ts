import type { Output, Parsed, Topic } from '@cab/core/api/endpoint';
import { type confirmImport, type ImportRecord, type ImportRecords } from '@cab/core/imports/schema';
import { insertCustomers } from '../customers/customers.ts';
import { lockByName } from '../db/company-lock.ts';
import { insertCars } from '../fleet/cars.ts';
import { insertDrivers } from '../fleet/drivers.ts';
import { lockFleet, requireInService } from '../fleet/in-service.ts';
import type { Work } from '../live/work.ts';
import { bookTrips } from '../trips/book.ts';
import { lockDrivers } from '../trips/trip-locks.ts';
import { withCustomerIds } from './customers.ts';
import { findKnown, importedBefore } from './known.ts';

type Batch = Parsed<typeof confirmImport>['body'];

const topics: Record<Batch['kind'], Topic[]> = {
  drivers: ['drivers'],
  cars: ['cars', 'drivers'],
  customers: ['customers'],
  trips: ['trips', 'customers'],
};

const adders: { [K in keyof ImportRecords]: (work: Work, records: ImportRecords[K][]) => Promise<unknown> } =
  {
    customers: insertCustomers,
    async drivers(work, drivers) {
      await lockFleet(work);
      for (const carId of new Set(drivers.map((driver) => driver.carId)))
        await requireInService(work, 'cars', carId);
      await insertDrivers(work, drivers);
    },
    async cars(work, cars) {
      await lockFleet(work);
      await lockDrivers(
        work,
        cars.map((car) => car.defaultDriverId),
      );
      for (const driverId of new Set(cars.flatMap((car) => car.defaultDriverId ?? []))) {
        await requireInService(work, 'drivers', driverId);
        work.publish({ driverId }, { type: 'changed', topics: ['me'] });
      }
      await insertCars(work, cars);
    },
    trips: async (work, trips) => bookTrips(work, await withCustomerIds(work, trips)),
  };

/** A trip goes by its id alone: the preview has told apart two cars for one journey, which a batch can't. */
async function alreadyThere(work: Work, { kind, records }: Batch): Promise<Set<string>> {
  if (kind === 'trips') return new Set(await importedBefore(work, kind, records));
  const findings = await findKnown(work, kind, records);
  return new Set([...findings].filter(([, { same }]) => same).map(([id]) => id));
}

/** Adds what is not there yet. A company's batches go one at a time, so two people importing one file add it once. */
export async function addBatch(work: Work, batch: Batch): Promise<Output<typeof confirmImport>> {
  await lockByName(work, 'import');
  const there = await alreadyThere(work, batch);
  const fresh = (batch.records as ImportRecord[]).filter(({ id }) => !there.has(id) && there.add(id));
  if (fresh.length > 0) {
    await adders[batch.kind](work, fresh as never);
    work.publish('office', {
      type: 'changed',
      topics: topics[batch.kind],
    });
  }
  return { added: fresh.length, duplicates: batch.records.length - fresh.length };
}
