import { drivers, previewDriverRemoval } from '@cab/core/fleet/drivers';
import {
  cancelTrip,
  createTrip,
  getTimeline,
  getTrip,
  listTrips,
  updateTrip,
} from '@cab/core/trips/endpoints';
import { endForDriver, rebookTrip, recordAsDone, settleConflict, undoStart } from '@cab/core/trips/repairs';
import { checkAssignment, suggestDrivers } from '@cab/core/trips/suggestions';
import type { Api } from '../http/api.ts';
import { book } from './book.ts';
import { cancel } from './cancel.ts';
import { editTrip } from './edit.ts';
import { listTripsPage } from './list-trips.ts';
import { previewRemoval, removeDriver } from './remove-driver.ts';
import { endFor, rebook, recordDone, settle, takeBackStart } from './repairs.ts';
import { suggest } from './suggest.ts';
import { readTimeline, readTrip } from './trip-queries.ts';
import { checkCrew } from './warnings.ts';

export function tripRoutes(api: Api): void {
  api.route(listTrips, (work, { query }) => listTripsPage(work, query));
  api.route(createTrip, (work, { body, newId }) => book(work, newId(), body));
  api.route(getTrip, (work, { params }) => readTrip(work, params.id));
  api.route(getTimeline, async (work, { params }) => ({ items: await readTimeline(work, params.id) }));
  api.route(updateTrip, (work, { params, body }) => editTrip(work, params.id, body));
  api.route(cancelTrip, (work, { params, body }) => cancel(work, params.id, body ?? {}));

  api.route(endForDriver, (work, { params, body }) => endFor(work, params.id, body));
  api.route(recordAsDone, (work, { params, body }) => recordDone(work, params.id, body));
  api.route(undoStart, (work, { params }) => takeBackStart(work, params.id));
  api.route(rebookTrip, (work, { params, body, newId }) => rebook(work, params.id, newId(), body));
  api.route(settleConflict, (work, { params, body }) => settle(work, params.id, body.reason));

  api.route(suggestDrivers, async (work, { query }) => ({ items: await suggest(work, query) }));
  api.route(checkAssignment, async (work, { query }) => ({ items: await checkCrew(work, query) }));

  api.route(previewDriverRemoval, (work, { params }) => previewRemoval(work, params.id));
  api.route(drivers.remove, (work, { params }) => removeDriver(work, params.id));
}
