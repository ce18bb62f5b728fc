import { startedTrip } from '@cab/core/duty/duty';
import { endOfDay } from '@cab/core/time/calendar';
import type { Trip } from '@cab/core/trips/schema';

export interface AgendaEntry {
  trip: Trip;
  /** The first trip after today. */
  opensLater: boolean;
  /** The trip to work now. Tomorrow's is never that, unless it has been started. */
  main: boolean;
  /** How many later trips of its series this one stands for. */
  folded: number;
}

interface Outlook {
  today: string;
  timezone: string;
  /** Series that the driver has asked to see whole. */
  unfolded: (string | null)[];
}

/** A driver's open trips by time, so that none moves when it is started. After today a series shows its next trip only. */
export function agendaOf(trips: Trip[], { today, timezone, unfolded }: Outlook): AgendaEntry[] {
  const midnight = Date.parse(endOfDay(today, timezone));
  const isLater = (trip: Trip): boolean => Date.parse(trip.scheduledAt) >= midnight;
  const firstLater = trips.find(isLater);
  const main =
    startedTrip({ trips }) ?? trips.find((trip) => !isLater(trip) && !trip.declinedAt && !trip.noShowAt);
  const entries: AgendaEntry[] = [];
  const nextOfSeries = new Map<string | null, AgendaEntry>();

  for (const trip of trips) {
    const next = nextOfSeries.get(trip.seriesId);
    if (next && trip !== main) {
      next.folded++;
      continue;
    }
    const entry = { trip, opensLater: trip === firstLater, main: trip === main, folded: 0 };
    if (isLater(trip) && trip.seriesId && !unfolded.includes(trip.seriesId))
      nextOfSeries.set(trip.seriesId, entry);
    entries.push(entry);
  }
  return entries;
}
