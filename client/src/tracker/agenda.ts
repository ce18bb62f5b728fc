import { startedTrip } from '@cab/core/duty/duty';
import { endOfDay } from '@cab/core/time/calendar';
import type { Trip } from '@cab/core/trips/schema';

export interface AgendaEntry {
  trip: Trip;
  /** On the first trip of each part of the list. */
  heading?: 'Today' | 'Later';
  /** The trip to work now. */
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
  const main = startedTrip({ trips }) ?? trips.find(({ declinedAt, noShowAt }) => !declinedAt && !noShowAt);
  const entries: AgendaEntry[] = [];
  const nextOfSeries = new Map<string | null, AgendaEntry>();
  let lastPart: AgendaEntry['heading'];

  for (const trip of trips) {
    const part = Date.parse(trip.scheduledAt) < midnight ? 'Today' : 'Later';
    const next = nextOfSeries.get(trip.seriesId);
    if (next && trip !== main) {
      next.folded++;
      continue;
    }
    const entry: AgendaEntry = {
      trip,
      heading: part === lastPart ? undefined : part,
      main: trip === main,
      folded: 0,
    };
    if (part === 'Later' && trip.seriesId && !unfolded.includes(trip.seriesId))
      nextOfSeries.set(trip.seriesId, entry);
    entries.push(entry);
    lastPart = part;
  }
  return entries;
}
