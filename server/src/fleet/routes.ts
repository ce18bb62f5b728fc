import { cars } from '@cab/core/fleet/cars';
import { clockOff, drivers, renewInvite } from '@cab/core/fleet/drivers';
import type { Api } from '../http/api.ts';
import { changeCar, createCar, getCar, listCars, removeCar, restoreCar } from './cars.ts';
import { renewDriverInvite } from './driver-access.ts';
import { getDriver, listDrivers } from './driver-queries.ts';
import { clockDriverOff } from './driver-status.ts';
import { changeDriver, createDriver, restoreDriver } from './drivers.ts';

/** Removing a driver changes trips, so that route is among the trips'. */
export function fleetRoutes(api: Api): void {
  api.route(drivers.list, (work, { query }) => listDrivers(work, query));
  api.route(drivers.create, (work, { body, newId }) => createDriver(work, newId(), body));
  api.route(drivers.get, (work, { params }) => getDriver(work, params.id));
  api.route(drivers.update, (work, { params, body }) => changeDriver(work, params.id, body));
  api.route(drivers.restore, (work, { params }) => restoreDriver(work, params.id));
  api.route(renewInvite, (work, { params }) => renewDriverInvite(work, params.id));
  api.route(clockOff, (work, { params }) => clockDriverOff(work, params.id));

  api.route(cars.list, (work, { query }) => listCars(work, query));
  api.route(cars.create, (work, { body, newId }) => createCar(work, newId(), body));
  api.route(cars.get, (work, { params }) => getCar(work, params.id));
  api.route(cars.update, (work, { params, body }) => changeCar(work, params.id, body));
  api.route(cars.remove, (work, { params }) => removeCar(work, params.id));
  api.route(cars.restore, (work, { params }) => restoreCar(work, params.id));
}
