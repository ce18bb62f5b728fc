// The columns of each list and report. The import knows the headers of drivers, cars, customers and trips.
import type { Endpoint, ItemOf } from '@cab/core/api/endpoint';
import type { Company } from '@cab/core/companies/schema';
import { customers } from '@cab/core/customers/schema';
import { cars } from '@cab/core/fleet/cars';
import { drivers, statusNames } from '@cab/core/fleet/drivers';
import { inUnit, NO_DRIVER, percentPunctual, TAKINGS_KINDS, takingsNames } from '@cab/core/reports/figures';
import * as reports from '@cab/core/reports/schema';
import { listTrips } from '@cab/core/trips/endpoints';
import { paymentNames, stateNames } from '@cab/core/trips/schema';
import { z } from 'zod';
import type { Cell } from './csv.ts';
import { wallClock } from './wall-clock.ts';

/** Each column's header, and what it holds for an item. */
export type Layout<Item = never> = Record<string, (item: Item) => Cell>;
function of<E extends Endpoint>(list: E, layout: Layout<ItemOf<E>>): [Endpoint, Layout] {
  return [list, layout];
}

/** The names of an item's fields, if the endpoint gives a list. */
export function listedFields({ method, response }: Endpoint): string[] | undefined {
  const items: unknown = method === 'GET' && response instanceof z.ZodObject && response.shape.items;
  const isList = items instanceof z.ZodArray && items.element instanceof z.ZodObject;
  return isList ? Object.keys((items.element as z.ZodObject).shape) : undefined;
}

/** One column for each field, under its own name. What is nested is written as JSON. */
export function plainLayout(fields: string[]): Layout<Record<string, unknown>> {
  const cellOf = (value: unknown): Cell =>
    value instanceof Object ? JSON.stringify(value) : (value as Cell);
  return Object.fromEntries(fields.map((field) => [field, (item) => cellOf(item[field])]));
}

export function layoutOf(list: Endpoint, { timezone, distanceUnit, currency }: Company): Layout {
  const clock = wallClock(timezone);
  const moment = (instant: string | null): Cell =>
    instant && { value: Object.values(clock(instant)).join(' ') };

  const distance: Layout<{ distanceKm: number }> = {
    [`Distance (${distanceUnit})`]: ({ distanceKm }) => Number(inUnit(distanceKm, distanceUnit).toFixed(2)),
  };
  const takings: Layout<{ takings: reports.Takings }> = Object.fromEntries(
    ([...TAKINGS_KINDS, 'total'] as const).map((kind) => [
      `${kind === 'total' ? 'Total' : takingsNames[kind]} (${currency})`,
      (item) => item.takings[kind],
    ]),
  );
  const figures: Layout<reports.TripFigures> = {
    'Completed trips': (item) => item.completedTrips,
    'Cancelled trips': (item) => item.cancelledTrips,
    ...distance,
    'On-trip minutes': (item) => item.onTripMinutes,
    'Average trip minutes': (item) => item.averageTripMinutes,
    'On time (%)': percentPunctual,
    ...takings,
    'Trips with no fare': (item) => item.unpricedTrips,
  };
  const line: Layout<Omit<reports.StatementLine, 'finishedAt'>> = {
    Reference: (trip) => trip.reference,
    Date: (trip) => ({ value: clock(trip.scheduledAt).date }),
    Time: (trip) => ({ value: clock(trip.scheduledAt).time }),
    State: (trip) => stateNames[trip.state],
    Pickup: (trip) => trip.pickupText,
    Drop: (trip) => trip.dropText,
    ...distance,
    [`Fare (${currency})`]: (trip) => trip.fare,
    Payment: (trip) => trip.payment && paymentNames[trip.payment],
    'Bill to': (trip) => trip.billToName,
    Driver: (trip) => trip.driverName,
    Customer: (trip) => trip.customerName,
  };

  const layouts = new Map([
    of(drivers.list, {
      Name: (driver) => driver.name,
      Phone: (driver) => driver.phone,
      'Licence number': (driver) => driver.licenceNo,
      Car: (driver) => driver.carPlate,
      Status: (driver) => statusNames[driver.status],
      Archived: (driver) => driver.archived,
    }),
    of(cars.list, {
      Plate: (car) => car.plate,
      Model: (car) => car.model,
      Seats: (car) => car.seats,
      'Default driver': (car) => car.defaultDriverName,
      Archived: (car) => car.archived,
    }),
    of(customers.list, {
      Name: (customer) => customer.name,
      Phone: (customer) => customer.phone,
      Archived: (customer) => customer.archived,
    }),
    of(listTrips, {
      ...line,
      Phone: (trip) => trip.customerPhone,
      Car: (trip) => trip.carPlate,
      Passengers: (trip) => trip.passengers,
      'Flight number': (trip) => trip.flightNumber,
      Notes: (trip) => trip.notes,
      Started: (trip) => moment(trip.startedAt),
      Ended: (trip) => moment(trip.endedAt),
      Cancelled: (trip) => moment(trip.cancelledAt),
      'Reason for cancelling': (trip) => trip.cancelReason,
      'Pickup latitude': (trip) => trip.pickupLat,
      'Pickup longitude': (trip) => trip.pickupLng,
      'Drop latitude': (trip) => trip.dropLat,
      'Drop longitude': (trip) => trip.dropLng,
    }),
    of(reports.reportDrivers, {
      Driver: (row) => row.driverName ?? NO_DRIVER,
      ...figures,
      'Hours on duty': (row) => Number((row.onDutyMinutes / 60).toFixed(2)),
    }),
    of(reports.reportDays, { Date: (row) => ({ value: row.date }), ...figures }),
    of(reports.reportCustomers, {
      Customer: (row) => row.customerName,
      Phone: (row) => row.customerPhone,
      Trips: (row) => row.trips,
      ...takings,
    }),
    of(reports.getDriverStatement, line),
    of(reports.getCustomerStatement, line),
  ]);
  return layouts.get(list) ?? plainLayout(listedFields(list) ?? []);
}
