import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { driverStatus } from '../fleet/drivers.ts';
import type { Trip } from '../trips/schema.ts';
import type { DriverCommand } from './commands.ts';
import { applyToDuty, type Duty, startedTrip } from './duty.ts';

const assigned = (id: string) =>
  ({ id, state: 'assigned', startedAt: null, fare: 20, payment: 'account' }) as Trip;
const atMinute = (minute: number) => new Date(Date.UTC(2031, 6, 14, 9, minute)).toISOString();

const command = fc.record({
  clientId: fc.constant(''),
  at: fc.nat(59).map(atMinute),
  type: fc.constantFrom('status', 'start', 'end', 'accept', 'decline', 'arrived', 'no_show'),
  status: fc.constantFrom(...driverStatus.options),
  tripId: fc.constantFrom('a', 'b', 'c', 'unknown'),
}) as fc.Arbitrary<DriverCommand>;

test('whatever a driver taps, one trip at most is started, they are On Trip for it, and it ends after it starts', async () => {
  const property = fc.property(fc.array(command, { minLength: 20 }), (commands) => {
    let duty: Duty = { status: 'not_available', trips: ['a', 'b', 'c'].map(assigned) };
    for (const each of commands) {
      const before = structuredClone(duty);
      const outcome = applyToDuty(duty, each);
      expect(duty).toEqual(before);
      if (outcome.refused) continue;
      duty = outcome.duty;
      expect(duty.trips.filter((trip) => trip.state !== 'assigned').length).toBeLessThanOrEqual(1);
      if (startedTrip(duty)) expect(duty.status).toBe('on_trip');
      if (each.type !== 'end') continue;
      expect(duty.status).toBe('available');
      expect(outcome.trip!.endedAt! >= outcome.trip!.startedAt!).toBe(true);
    }
  });
  await fc.assert(property, { seed: 1 });
});

test("End keeps the office's fare and payment, but for what the driver enters", () => {
  const duty: Duty = {
    status: 'on_trip',
    trips: [{ ...assigned('a'), state: 'started', startedAt: atMinute(0) }],
  };
  const end = { type: 'end', clientId: '', tripId: 'a', at: '2031-07-14T11:30:00+02:00' } as const;
  expect(applyToDuty(duty, end)).toMatchObject({
    duty: { trips: [] },
    trip: { fare: 20, endedAt: atMinute(30) },
  });
  expect(applyToDuty(duty, { ...end, fare: 0 })).toMatchObject({ trip: { fare: 0, payment: 'account' } });
});
