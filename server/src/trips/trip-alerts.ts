import { dayOf } from '@cab/core/time/calendar';
import type { EventType, TripEvent } from '@cab/core/trips/events';
import { OPEN_STATES, type Trip } from '@cab/core/trips/schema';
import { describeEvent } from '@cab/core/trips/timeline';
import { type Addressed, forDriver, forOffice, type News } from '../alerts/raise.ts';
import type { Work } from '../live/work.ts';
import { formatOf } from './company-format.ts';

/** An event, and its trip as the driver whom it names last knew it. */
export interface Happening {
  event: TripEvent;
  trip: Trip;
}

/** What the office does that a driver must hear of. */
const driverTitles: Partial<Record<EventType, string>> = {
  trip_assigned: 'New trip',
  trip_unassigned: 'Trip cancelled',
  trip_cancelled: 'Trip cancelled',
  trip_updated: 'Trip updated',
  trip_ended: 'Trip ended by the office',
  start_undone: 'Start undone by the office',
};

/** What a driver does that the office must hear of. */
const officeTitles: Partial<Record<EventType, string>> = {
  trip_accepted: 'Trip accepted',
  trip_declined: 'Trip declined',
  driver_arrived: 'Driver arrived',
  no_show: 'No-show',
  trip_started: 'Trip started',
  trip_ended: 'Trip ended',
  offline_conflict: 'Offline conflict',
};

function summaryOf({ company, now }: Work, { scheduledAt, pickupText, dropText }: Trip): string {
  const format = formatOf(company);
  // An alert may be read a day later, so it never says "Tomorrow".
  const sameDay = dayOf(scheduledAt, company.timezone) === dayOf(now, company.timezone);
  const date = sameDay ? '' : `${format.date(scheduledAt)} `;
  return `${date}${format.time(scheduledAt)} · ${pickupText} → ${dropText}`;
}

function newsForDriver(work: Work, title: string, alike: Happening[]): News {
  const { event, trip } = alike.reduce((a, b) => (b.trip.scheduledAt < a.trip.scheduledAt ? b : a));
  const format = formatOf(work.company);
  const lines = [summaryOf(work, trip), ...describeEvent(event, format).details];
  if (alike.length > 1) lines.push(`And ${format.count(alike.length - 1, 'later trip')}`);
  const type = event.type === 'trip_unassigned' ? 'trip_cancelled' : event.type;
  return { type, tripId: trip.id, title, body: lines.join('\n') };
}

/** One alert for each driver and kind of news, however many trips of a series or an import it is about. */
function driversAlerts(work: Work, happenings: Happening[]): Addressed[] {
  const justAssigned = new Set(
    happenings.filter(({ event }) => event.type === 'trip_assigned').map(({ trip }) => trip.id),
  );
  const news = happenings.filter(({ event: { type }, trip }) => {
    if (type === 'trip_updated' && justAssigned.has(trip.id)) return false;
    // A corrected fare, or the driver of a trip that is recorded as done, is nothing to act on.
    return OPEN_STATES.includes(trip.state) || (type !== 'trip_updated' && type !== 'trip_assigned');
  });
  return [...Map.groupBy(news, ({ event }) => event.driverId)].flatMap(([driverId, own]) =>
    [...Map.groupBy(own, ({ event }) => event.type)].flatMap(([type, alike]) => {
      const title = driverTitles[type];
      return driverId && title ? forDriver(driverId, newsForDriver(work, title, alike)) : [];
    }),
  );
}

async function alertsOfTap(work: Work, { event, trip }: Happening): Promise<Addressed[]> {
  const { type, tripId, driverId } = event;
  const title = officeTitles[type];
  if (!title) return [];
  const summary = summaryOf(work, trip);
  const line = describeEvent(event, formatOf(work.company));
  const alerts = await forOffice(work, {
    type,
    tripId,
    title,
    body: [line.title, ...line.details, summary].join('\n'),
  });
  if (type !== 'offline_conflict' || !driverId) return alerts;
  const body = `${summary}\nThe office had changed this trip before your tap reached it, and has been told.`;
  return [
    ...alerts,
    forDriver(driverId, { type, tripId, title: 'Trip changed while you were offline', body }),
  ];
}

/** Each side hears of what the other did. */
export async function alertsAbout(work: Work, happenings: Happening[]): Promise<Addressed[]> {
  if (!work.actor.driverId) return driversAlerts(work, happenings);
  return (await Array.fromAsync(happenings, (happening) => alertsOfTap(work, happening))).flat();
}
