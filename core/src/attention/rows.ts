import type { Format } from '../text/format.ts';
import { MINUTE } from '../time/calendar.ts';
import type { Trip } from '../trips/schema.ts';
import type { AttentionRow, Remedy } from './schema.ts';

/** Something wrong with a trip, before it is put into words. */
export interface Trouble extends Pick<AttentionRow, 'kind' | 'urgent' | 'trip' | 'driver'> {
  /** So long overdue that nobody is still waiting: it is the record that needs mending. */
  missed: boolean;
  heardAt: string | null;
  /** How many other trips of its series have the same trouble, and share its row. */
  alike: number;
}

type Advice = [sentence: string, remedies: Remedy[]];

function overruledBy({ state, driverId }: Trip, tappedBy?: string): string {
  if (driverId !== tappedBy) return 'taken it from them';
  if (state === 'cancelled') return 'cancelled it';
  return state === 'completed' ? 'ended it' : 'changed it';
}

function adviceOn({ kind, trip, driver, missed, heardAt }: Trouble, now: string, format: Format): Advice {
  const since = (instant: string | null): number => (Date.parse(now) - Date.parse(instant ?? now)) / MINUTE;
  const name = driver?.name ?? 'The driver';
  const overdue = Math.round(since(trip.scheduledAt));
  const ahead = overdue === 0 ? 'due now' : `due in ${format.duration(-overdue)}`;
  const due = overdue > 0 ? `${format.duration(overdue)} overdue` : ahead;
  const started = trip.state === 'started';
  const during = started ? 'during a trip' : `with a pickup ${due}`;
  const reach: Remedy[] = ['call_driver', started ? 'end' : 'reassign'];

  switch (kind) {
    case 'no_driver':
      if (missed) return ['This trip never had a driver.', ['record_done', 'cancel', 'assign']];
      return [`No driver for a pickup ${due}.`, ['assign', 'call_customer']];
    case 'late':
      if (missed) return [`${name} never started this trip.`, ['record_done', 'cancel', 'call_driver']];
      return [`${name} has not arrived at a pickup ${due}.`, [...reach, 'call_customer']];
    case 'declined':
      return [`${name} can't do this trip.`, ['reassign', 'call_driver']];
    case 'no_show':
      return [`${name} can't find ${trip.customerName}.`, ['call_customer', 'cancel', 'call_driver']];
    case 'driver_off_duty':
      return [`${name} is off duty ${during}.`, [started ? 'end' : 'reassign', 'call_driver']];
    case 'driver_silent':
      return [`${name}'s phone has been silent for ${format.duration(since(heardAt))}, ${during}.`, reach];
    case 'not_delivered':
      return [`A pickup ${due} has not reached ${name}'s phone.`, reach];
    case 'not_accepted':
      return [`${name} has not accepted a pickup ${due}.`, reach];
    case 'left_running':
      return [`${name} has been on this trip for ${format.duration(since(trip.startedAt))}.`, reach];
    case 'offline_conflict':
      return [
        `${name} drove this trip offline, but the office had ${overruledBy(trip, driver?.id)}.`,
        ['call_driver', 'settle'],
      ];
  }
}

export function toAttentionRow(trouble: Trouble, now: string, format: Format): AttentionRow {
  const { kind, urgent, trip, driver, alike } = trouble;
  const [sentence, remedies] = adviceOn(trouble, now, format);
  const others = alike > 0 ? ` The same goes for ${format.count(alike, 'more trip')} of its series.` : '';
  return {
    key: [kind, trip.id, driver?.id].join(':'),
    kind,
    urgent,
    sentence: sentence + others,
    remedies,
    trip,
    driver,
  };
}
