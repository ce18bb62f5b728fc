import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { clockTimeOf, DAY, dayOf, HOUR, MINUTE, toInstant } from './calendar.ts';
import { passOf, readTypedTime, type TypedTime } from './typed-time.ts';

const ZONE = 'Europe/Berlin';
const NOON = '2031-07-14T12:00+02:00';

function read(time: string, more: Partial<TypedTime> = {}, now = NOON, leaning?: 'behind') {
  return readTypedTime({ time, day: '', pass: null, ...more }, ZONE, Date.parse(now), leaning);
}

test.each([
  ['', '14T12:00'],
  [' Now ', '14T12:00'],
  ['+20', '14T12:20'],
  ['+ 90 min', '14T13:30'],
  ['+2h', '14T14:00'],
  ['+1:15', '14T13:15'],
  ['-10', '14T11:50'],
  ['1830', '14T18:30'],
  ['18.30', '14T18:30'],
  ['6:30 PM', '14T18:30'],
  ['6p', '14T18:00'],
  ['12am', '15T00:00'],
  ['0630', '15T06:30'],
  ['630', '15T06:30'],
  ['1150', '14T11:50'],
])('at noon, "%s" is the %s', (typed, local) => {
  expect(read(typed).instant).toBe(toInstant(`2031-07-${local}+02:00`));
});

test.each(['20', '2460', '24:00', '13pm', '+', '+h', '6:3', 'soon', '2 High Street'])(
  '"%s" is refused, not guessed at',
  (typed) => {
    expect(read(typed)).toEqual({ day: '2031-07-14', error: expect.stringContaining('such as 0630') });
  },
);

test('another day needs a clock time', () => {
  expect(read('', { day: '2031-07-20' }).error).toMatch(/time on that day/);
  expect(read('0630', { day: '2031-07-14' }).instant).toBe('2031-07-14T04:30:00.000Z');
});

test('just after midnight, a time just before it is yesterday’s', () => {
  expect(read('2350', {}, '2031-07-15T00:10+02:00').day).toBe('2031-07-14');
});

test('a record of what happened takes the last such time', () => {
  expect(read('1830', {}, NOON, 'behind').day).toBe('2031-07-13');
  expect(read('0630', {}, NOON, 'behind').day).toBe('2031-07-14');
});

test("a time that doesn't exist is refused with the reason, and never moved to another day", () => {
  const refusal = { day: '2031-03-30', error: expect.stringContaining('the clocks go forward') };
  expect(read('0230', { day: '2031-03-30' })).toEqual(refusal);
  expect(read('0230', {}, '2031-03-29T22:00+01:00')).toEqual(refusal);
  expect(read('0230', {}, '2031-03-30T01:30+01:00')).toEqual(refusal);
  expect(read('0230', {}, '2031-03-30T22:00+02:00').instant).toBe('2031-03-31T00:30:00.000Z');
});

test('a time that occurs twice asks which', () => {
  const day = '2031-10-26';
  expect(read('0230', { day })).toEqual({ day, occursTwice: true, error: expect.stringContaining('twice') });
  expect(read('0230', { day, pass: 'first' }).instant).toBe('2031-10-26T00:30:00.000Z');
  expect(read('0230', { day, pass: 'second' }).instant).toBe('2031-10-26T01:30:00.000Z');
});

const changes = [
  ['Europe/Berlin', '2031-10-26T01:00Z'],
  ['Europe/Berlin', '2031-03-30T01:00Z'],
  ['America/Havana', '2031-11-02T05:00Z'],
  ['Australia/Lord_Howe', '2031-04-05T15:00Z'],
  ['Asia/Kolkata', '2031-12-31T18:30Z'],
] as const;
const nearAChange = fc
  .tuple(fc.constantFrom(...changes), fc.integer({ min: -1500, max: 1500 }))
  .map(([[zone, change], minutes]) => ({ zone, at: Date.parse(change) + minutes * MINUTE }));

test("a trip's time, put into the form and left alone, is the same instant", async () => {
  const property = fc.property(nearAChange, ({ zone, at }) => {
    const local = { time: clockTimeOf(at, zone), day: dayOf(at, zone) };
    const typed = { ...local, pass: passOf(toInstant(at), local, zone) };
    expect(readTypedTime(typed, zone, 0).instant).toBe(toInstant(at));
  });
  await fc.assert(property, { seed: 1, numRuns: 400 });
});

test('a clock time with no day is never more than an hour ago or a day ahead', async () => {
  const property = fc.property(nearAChange, fc.nat(1439), ({ zone, at }, minute) => {
    const time = toInstant(minute * MINUTE).slice(11, 16);
    const { instant, error } = readTypedTime({ time, day: '', pass: 'second' }, zone, at);
    if (!instant) return void expect(error).toMatch(/clocks go forward/);
    expect(clockTimeOf(instant, zone)).toBe(time);
    expect(Date.parse(instant) - at).toBeGreaterThanOrEqual(-HOUR);
    expect(Date.parse(instant) - at).toBeLessThanOrEqual(DAY);
  });
  await fc.assert(property, { seed: 1, numRuns: 400 });
});
