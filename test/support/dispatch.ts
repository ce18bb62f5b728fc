import { listAlerts, markAlertsRead } from '@cab/core/alerts/schema';
import { drivers } from '@cab/core/fleet/drivers';
import { MINUTE } from '@cab/core/time/calendar';
import { cancelTrip, getTimeline, getTrip, listTrips, updateTrip } from '@cab/core/trips/endpoints';
import { registerFirm } from './firm.ts';
import { stamped, verdictsOn } from './road.ts';
import type { TestServer } from './server.ts';
import type { Session } from './site.ts';

type WithId = { id: string };

/** A new firm at 10:00 in London on Monday 14 July 2031, with short ways to work its trips. */
export async function startMorning(server: TestServer, company = {}) {
  server.clock.set('2031-07-14T09:00:00Z');
  const firm = await registerFirm(server, company);
  const { call } = firm.owner;
  const inMinutes = (minutes: number) => server.clock.at(minutes * MINUTE);
  const read = ({ id }: WithId) => call(getTrip, { params: { id } });

  async function send(driver: Session, item: object) {
    return (await verdictsOn(driver, [stamped(item, inMinutes(0))]))[0];
  }

  return {
    ...firm,
    inMinutes,
    wait: (minutes: number) => server.clock.advance(minutes * MINUTE),
    read,
    book: (fields = {}, clientId?: string) =>
      firm.bookTrip({ scheduledAt: inMinutes(60), ...fields }, clientId),
    /** Edits the trip as it stands now, unless the fields name a version. */
    edit: async ({ id }: WithId, fields: object) =>
      call(updateTrip, { params: { id }, body: { version: (await read({ id })).version, ...fields } }),
    cancel: ({ id }: WithId, body?: object) => call(cancelTrip, { params: { id }, body }),
    list: async (query = {}, as = firm.owner) => (await as.call(listTrips, { query })).items,
    timeline: async ({ id }: WithId, as = firm.owner) =>
      (await as.call(getTimeline, { params: { id } })).items,
    statusOf: async ({ id }: WithId) => (await call(drivers.get, { params: { id } })).status,
    /** These two give the verdict's outcome or, if it is refused, the code of the reason. */
    tap: (driver: Session, type: string, trip: WithId, fields = {}) =>
      send(driver, { type, tripId: trip.id, ...fields }),
    pick: (driver: Session, status: string, fields = {}) =>
      send(driver, { type: 'status', status, ...fields }),
  };
}

/** Unread alerts, oldest first, which are then read. */
export async function takeAlerts(session: Session) {
  const { items } = await session.call(listAlerts);
  await session.call(markAlertsRead, { body: {} });
  return items.toReversed();
}

export async function takeTitles(session: Session) {
  return (await takeAlerts(session)).map((alert) => alert.title);
}
