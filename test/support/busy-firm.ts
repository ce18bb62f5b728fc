import { drivers } from '@cab/core/fleet/drivers';
import { savedPlaces } from '@cab/core/places/schema';
import { companyTables } from '@cab/server/db/wall';
import { newPhone, registerFirm } from './firm.ts';
import { fixAt, stamped, upload } from './road.ts';
import { rowsOf, type Site } from './site.ts';

export type BusyFirm = Awaited<ReturnType<typeof busyFirm>>;

/** A firm with a record of every kind. Each name and address in it contains `mark`. */
export async function busyFirm(site: Site, mark: string) {
  const firm = await registerFirm(site, { name: `${mark} Cabs` });
  const { owner } = firm;
  const [driver, otherDriver, removedDriver, dispatcher] = await Promise.all([
    ...['A', 'B', 'C'].map((letter) => firm.addDriver({ name: `${mark} Driver ${letter}` })),
    firm.addStaff('dispatcher', `${mark} Dispatcher`),
  ]);
  await owner.call(drivers.remove, { params: removedDriver });
  const car = await firm.addCar({ plate: `${mark} 1`, defaultDriverId: driver.id });
  const place = await owner.call(savedPlaces.create, {
    body: { name: `${mark} Depot`, lat: 52.6, lng: -0.9 },
  });

  const book = (fields = {}) =>
    firm.bookTrip({
      customer: { name: `${mark} Passenger`, phone: newPhone() },
      ...{ pickupText: `${mark} Depot`, pickupLat: 52.6, pickupLng: -0.9, dropText: `${mark} Airport` },
      ...{ driverId: driver.id, fare: 12.5, payment: 'cash' },
      ...fields,
    });

  /** Sends these items from the first driver's phone, a millisecond apart. */
  const send = (...items: object[]) =>
    upload(
      driver,
      items.map((item, index) => stamped(item, Date.now() + index)),
    );
  const fix = (tripId: string | null) =>
    fixAt({ lat: 52.612345, lng: -0.912345 }, { tripId, speedKmh: 30, headingDeg: 90 });

  const done = await book();
  await send({ type: 'start', tripId: done.id }, fix(done.id), { type: 'end', tripId: done.id });
  return {
    ...firm,
    driver,
    otherDriver,
    removedDriver,
    dispatcher,
    car,
    place,
    done,
    trip: await book(),
    book,
    send,
    fix,
  };
}

/** Every row that belongs to a company, by table. */
export async function rowsOfCompany(site: Site, companyId: string) {
  const rows = { companies: await rowsOf(site, 'select t::text from companies t where id = $1', companyId) };
  for (const { name } of await companyTables(site.database.acrossCompanies)) {
    rows[name] = await rowsOf(
      site,
      `select t::text from ${name} t where company_id = $1 order by 1`,
      companyId,
    );
  }
  return rows;
}
