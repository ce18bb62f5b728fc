import { Refusal } from '@cab/core/api/problem';
import { clockOff, drivers as driverCalls } from '@cab/core/fleet/drivers';
import type { TripEvent } from '@cab/core/trips/events';
import { endForDriver, rebookTrip, recordAsDone, settleConflict, undoStart } from '@cab/core/trips/repairs';
import { FINAL_STATES, type Trip, type TripState } from '@cab/core/trips/schema';
import { startMorning } from '@cab/test/support/dispatch';
import { roadFrom, upload } from '@cab/test/support/road';
import { startServer } from '@cab/test/support/server';
import { rowsOf } from '@cab/test/support/site';
import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

const server = await startServer();
afterAll(server.close);

const DRIVERS = 3;
const OFFICE_MOVES = [
  'assign',
  'assign',
  'assign',
  'unassign',
  'move',
  'cancel',
  'end',
  'done',
  'undo',
  'rebook',
  'settle',
  'clockOff',
] as const;
const STATUSES = ['available', 'on_trip', 'not_available'];
const TAPS = [
  'start',
  'start',
  'start',
  'end',
  'end',
  'accept',
  'decline',
  'arrived',
  'no_show',
  'fix',
  ...STATUSES,
];

const driver = fc.nat(DRIVERS - 1);
const trip = fc.nat(2 * DRIVERS - 1);
const officeMove = fc.record({
  move: fc.oneof(
    { arbitrary: fc.constantFrom(...OFFICE_MOVES), weight: 30 },
    { arbitrary: fc.constant('remove' as const), weight: 1 },
  ),
  driver,
  trip,
  scope: fc.constantFrom('this', 'following'),
});
const batch = fc.record({
  driver,
  taps: fc.array(
    fc.record({ type: fc.constantFrom(...TAPS), trip, seconds: fc.constantFrom(0, 0, 0, -30, -900, 600) }),
    { minLength: 1, maxLength: 4 },
  ),
  sentTwice: fc.boolean(),
});
/** Rounds of steps. The steps of one round run at once. */
const rounds = fc.array(fc.array(fc.oneof(officeMove, batch), { minLength: 2, maxLength: 6 }), {
  minLength: 4,
  maxLength: 7,
});

type Generated<A> = A extends fc.Arbitrary<infer Value> ? Value : never;

/** The ordinary moves and the office's repairs: from which states, and to which. */
const MOVES: Partial<Record<TripEvent['type'], [TripState[], TripState]>> = {
  trip_assigned: [['unassigned', 'assigned'], 'assigned'],
  trip_unassigned: [['assigned'], 'unassigned'],
  trip_accepted: [['assigned'], 'assigned'],
  trip_declined: [['assigned'], 'assigned'],
  trip_started: [['assigned'], 'started'],
  start_undone: [['started'], 'assigned'],
  trip_ended: [['started'], 'completed'],
  trip_cancelled: [['unassigned', 'assigned', 'started'], 'cancelled'],
};

async function expectLawfulHistory(stored: Trip) {
  const events = await rowsOf(
    server,
    'select * from events where company_id = $1 and trip_id = $2 order by ordinal',
    stored.companyId,
    stored.id,
  );
  const replayed = { state: 'unassigned', driverId: null };
  for (const { type, driver_id } of events) {
    const [from, to] = MOVES[type as TripEvent['type']] ?? [];
    if (!to) continue;
    expect(from, type).toContain(replayed.state);
    expect(driver_id, type).toBe(replayed.driverId ?? driver_id);
    Object.assign(replayed, { state: to, driverId: to === 'unassigned' ? null : driver_id });
  }
  expect(stored).toMatchObject(replayed);
  expect(stored.endedAt !== null).toBe(stored.state === 'completed');
  expect(stored.cancelledAt !== null).toBe(stored.state === 'cancelled');
  const times = [stored.startedAt, stored.endedAt, stored.cancelledAt, server.clock.at()].filter(Boolean);
  expect(times).toEqual(times.toSorted());
}

async function openFirm() {
  const firm = await startMorning(server);
  const drivers = await Promise.all(Array.from({ length: DRIVERS }, () => firm.addDriver()));
  await firm.book({ repeat: { weekdays: [1, 2, 3, 4, 5, 6], until: '2031-07-19' } });
  const trips = await firm.list();
  await Promise.all(trips.map((each, index) => firm.edit(each, { driverId: drivers[index % DRIVERS]!.id })));
  const verdicts = new Map<string | null, string[]>();
  const finals = new Map<string, string>();

  function act({ move, scope, ...on }: Generated<typeof officeMove>) {
    const { call } = firm.owner;
    const [params, driverId] = [trips[on.trip]!, drivers[on.driver]!.id];
    const times = { startedAt: firm.inMinutes(-9), endedAt: firm.inMinutes(-1) };
    return {
      assign: () => firm.edit(params, { driverId, scope }),
      unassign: () => firm.edit(params, { driverId: null }),
      move: () => firm.edit(params, { pickupText: `${on.driver} Mill Road`, scope }),
      cancel: () => firm.cancel(params, { scope }),
      end: () => call(endForDriver, { params, body: {} }),
      done: () => call(recordAsDone, { params, body: { ...times, driverId } }),
      undo: () => call(undoStart, { params }),
      rebook: () => call(rebookTrip, { params, body: { driverId } }),
      settle: () => call(settleConflict, { params, body: {} }),
      clockOff: () => call(clockOff, { params: { id: driverId } }),
      remove: () => call(driverCalls.remove, { params: { id: driverId } }),
    }[move]();
  }

  function send({ taps, sentTwice, ...by }: Generated<typeof batch>) {
    const road = roadFrom(server.clock.now());
    const items = taps.map(({ type, seconds, ...on }) => {
      // Most taps are on the two trips that the driver was first given.
      const tripId =
        trips[on.trip < 4 ? by.driver + DRIVERS * (on.trip % 2) : (by.driver + on.trip) % trips.length]!.id;
      if (type === 'fix') return road.fix(100 * on.trip, seconds, { tripId });
      return STATUSES.includes(type) ? road.status(type, seconds) : road.tap(type, tripId, seconds);
    });
    const once = async () => {
      const { results } = await upload(drivers[by.driver]!, items);
      for (const { clientId, outcome, problem } of results.filter(
        (_, index) => items[index]!.type !== 'fix',
      )) {
        expect([undefined, 404, 409]).toContain(problem?.status);
        verdicts.set(clientId, [...(verdicts.get(clientId) ?? []), problem?.code ?? outcome].toSorted());
      }
    };
    return sentTwice ? [once(), once()] : [once()];
  }

  async function expectRulesHold() {
    const stored = await firm.list();
    for (const { id, state, driverId, endedAt } of stored) {
      const outcome = [state, driverId, endedAt].join();
      expect(outcome).toBe(finals.get(id) ?? outcome);
      if (FINAL_STATES.includes(state)) finals.set(id, outcome);
    }
    for (const { id, status, archived } of await rowsOf(
      server,
      'select * from drivers where company_id = $1',
      firm.company.id,
    )) {
      const own = stored.filter((each) => each.driverId === id).map((each) => each.state);
      expect(own.filter((state) => state === 'started').length).toBeLessThanOrEqual(
        status === 'on_trip' ? 1 : 0,
      );
      if (archived) expect(own).not.toContain('assigned');
    }
    for (const [first, repeat] of verdicts.values()) {
      if (repeat) expect(repeat).toBe(first === 'applied' ? 'duplicate' : first);
    }
    return stored;
  }

  return { act, send, expectRulesHold, wait: firm.wait };
}

/** A conflict is an answer, and so is a removed driver's loss of access. A deadlock or a broken constraint is not. */
function allowRefusal(error: unknown) {
  if (!(error instanceof Refusal)) throw error;
  expect([403, 404, 409], error.message).toContain(error.problem.status);
  expect(error.problem.code).not.toBe('changed_meanwhile');
}

test('no mix of office and driver commands breaks a rule, however repeated, late or concurrent', async () => {
  const property = fc.asyncProperty(rounds, async (played) => {
    const firm = await openFirm();
    for (const steps of played) {
      firm.wait(2);
      const calls = steps.flatMap<Promise<unknown>>((step) =>
        'move' in step ? firm.act(step) : firm.send(step),
      );
      await Promise.all(calls.map((call) => call.catch(allowRefusal)));
      await firm.expectRulesHold();
    }
    for (const stored of await firm.expectRulesHold()) await expectLawfulHistory(stored);
  });
  await fc.assert(property, {
    seed: 2031,
    numRuns: Number(process.env.RANDOM_RUNS ?? 8),
    endOnFailure: true,
  });
  const seen = await rowsOf(server, 'select distinct type from events');
  expect(seen.map(({ type }) => type)).toEqual(
    expect.arrayContaining(['trip_started', 'trip_ended', 'offline_conflict']),
  );
});
