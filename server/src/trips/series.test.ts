import { clockTimeOf, dayOf } from '@cab/core/time/calendar';
import { startMorning, takeAlerts, takeTitles } from '@cab/test/support/dispatch';
import { upload } from '@cab/test/support/road';
import { startServer } from '@cab/test/support/server';
import { refusalOf } from '@cab/test/support/site';
import { afterAll, expect, test } from 'vitest';

const server = await startServer();
afterAll(server.close);

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const thisWeek = { repeat: { weekdays: EVERY_DAY, until: '2031-07-18' } };
const local = ({ scheduledAt }: { scheduledAt: string }) =>
  `${dayOf(scheduledAt, 'Europe/London')} ${clockTimeOf(scheduledAt, 'Europe/London')}`;

test('a series keeps its local time across a clock change, and after an edit of all that follow', async () => {
  const firm = await startMorning(server);
  await firm.book({
    scheduledAt: '2031-10-19T08:15:00+01:00',
    repeat: { weekdays: [1, 5], until: '2031-10-31' },
  });
  const trips = await firm.list();
  expect(trips.map(local)).toEqual([
    '2031-10-20 08:15',
    '2031-10-24 08:15',
    '2031-10-27 08:15',
    '2031-10-31 08:15',
  ]);

  await firm.edit(trips[1]!, { scheduledAt: '2031-10-24T07:45:00+01:00', scope: 'following' });
  expect((await firm.list()).map(local)).toEqual([
    '2031-10-20 08:15',
    '2031-10-24 07:45',
    '2031-10-27 07:45',
    '2031-10-31 07:45',
  ]);
});

test("a year's series is one alert, whose delivery delivers every trip", async () => {
  const firm = await startMorning(server);
  const driver = await firm.addDriver();
  const first = await firm.book({
    driverId: driver.id,
    repeat: { weekdays: EVERY_DAY, until: '2032-07-13' },
  });
  const { alerts } = await upload(driver, []);
  expect(alerts).toMatchObject([
    { body: expect.stringContaining('365 later trips'), data: { tripId: first.id } },
  ]);
  await upload(driver, [], { deliveredAlertIds: [alerts[0]!.id] });
  expect((await firm.list({ limit: 500 })).filter((trip) => trip.deliveredAt)).toHaveLength(366);
});

test.each([
  ['repeat.until', { weekdays: EVERY_DAY, until: '2032-07-15' }],
  ['repeat.until', { weekdays: EVERY_DAY, until: '2031-07-13' }],
  ['repeat.weekdays', { weekdays: [7], until: '2031-07-16' }],
])('a series of no trips or of over a year is refused at %s', async (field, repeat) => {
  const firm = await startMorning(server);
  expect(Object.keys((await refusalOf(firm.book({ repeat }))).errors!)).toEqual([field]);
});

test('an edit changes one trip of a series, or all that follow with one alert each way', async () => {
  const firm = await startMorning(server);
  const [first, second] = [await firm.addDriver(), await firm.addDriver()];
  await firm.book({ ...thisWeek, driverId: first.id });
  const trips = await firm.list();
  await firm.edit(trips[3]!, { notes: 'Wheelchair' });
  await takeAlerts(first);

  await firm.edit(trips[2]!, { driverId: second.id, scope: 'following' });
  const after = await firm.list();
  expect(after.map((trip) => trip.driverId)).toEqual([first.id, first.id, second.id, second.id, second.id]);
  expect(after.map((trip) => trip.notes)).toEqual(['', '', '', 'Wheelchair', '']);
  expect([await takeTitles(first), await takeTitles(second)]).toEqual([['Trip cancelled'], ['New trip']]);
});

test('cancelling all that follow charges one fee, and spares a trip under way', async () => {
  const firm = await startMorning(server);
  const driver = await firm.addDriver();
  await firm.book({ ...thisWeek, driverId: driver.id, fare: 20 });
  const trips = await firm.list();
  await firm.tap(driver, 'start', trips[3]!);
  await firm.cancel(trips[1]!, { reason: 'No-show', fee: 5, scope: 'following' });
  expect((await firm.list()).map(({ state, fare }) => `${state} ${fare}`)).toEqual([
    'assigned 20',
    'cancelled 5',
    'cancelled null',
    'started 20',
    'cancelled null',
  ]);
});

test("a folded list has a series' trip of today and its next, and no more", async () => {
  const firm = await startMorning(server);
  const { seriesId } = await firm.book(thisWeek);
  await firm.book({ scheduledAt: '2031-07-17T12:00:00+01:00' });
  expect((await firm.list({ foldSeries: true })).map(local)).toEqual([
    '2031-07-14 11:00',
    '2031-07-15 11:00',
    '2031-07-17 12:00',
  ]);
  expect((await firm.list({ foldSeries: true, from: '2031-07-17' })).map(local)).toEqual([
    '2031-07-17 11:00',
    '2031-07-17 12:00',
  ]);
  expect(await firm.list({ seriesId })).toHaveLength(5);
});
