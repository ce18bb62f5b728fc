import { refusal } from '@cab/core/api/problem';
import { addDays, clockTimeOf, dayOf, daysBetween } from '@cab/core/time/calendar';
import { seriesClock, stopErrors } from '@cab/core/trips/booking';
import type { SeriesScope } from '@cab/core/trips/endpoints';
import type { Trip, TripFields } from '@cab/core/trips/schema';
import { changesBetween } from '@cab/core/trips/timeline';
import type { Work } from '../live/work.ts';
import { refuseErrors } from './book.ts';
import { giveWay } from './give-way.ts';
import { loadNamedRecords, withCustomerId } from './named-records.ts';
import { eventsOfEdit, revise } from './revise.ts';
import { saveTrips, type TripChange } from './save-trips.ts';
import { lockTrip, requireState } from './trip-locks.ts';

type TripEdit = Partial<TripFields> & { version: number; scope: SeriesScope };

const MONEY = ['fare', 'payment', 'billToName'];
const CREW = ['driverName', 'carPlate'];

function requireAllowed(before: Trip, after: Trip): void {
  const fields = changesBetween(before, after).map(({ field }) => field);
  if (fields.some((field) => !MONEY.includes(field))) requireState(before, 'edit');
  if (fields.some((field) => CREW.includes(field))) requireState(before, 'assign');
}

/** A later trip of a series takes the edited one's new time of day, and moves by as many days. */
function movingAlike(from: string, to: string, zone: string): (later: string) => string {
  if (from === to) return (later) => later;
  const days = daysBetween(dayOf(from, zone), dayOf(to, zone));
  const instantOn = seriesClock(clockTimeOf(to, zone), zone);
  return (later) => instantOn(addDays(dayOf(later, zone), days));
}

export async function editTrip(work: Work, id: string, sent: TripEdit): Promise<Trip> {
  refuseErrors(stopErrors(sent));
  const edit = await withCustomerId(work, sent);
  const { trip, following } = await lockTrip(work, id, edit);
  if (trip.version !== edit.version) {
    throw refusal(
      409,
      'stale_version',
      'Someone else has changed this trip. Check what changed, then save again.',
    );
  }
  const records = await loadNamedRecords(work, [edit, trip, ...following]);
  const edited = (before: Trip, scheduledAt?: string): TripChange => {
    const after = revise(before, { ...edit, scheduledAt }, records, work.now);
    return { before, after, events: eventsOfEdit(before, after) };
  };

  const first = edited(trip, edit.scheduledAt);
  requireAllowed(trip, first.after);
  await giveWay(following.length);
  const moved = movingAlike(trip.scheduledAt, first.after.scheduledAt, work.company.timezone);
  const rest = following.map((later) => edited(later, moved(later.scheduledAt)));
  const [saved] = await saveTrips(work, [first, ...rest]);
  return saved;
}
