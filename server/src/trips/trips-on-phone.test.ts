import { DAY } from '@cab/core/time/calendar';
import { startMorning } from '@cab/test/support/dispatch';
import { startServer } from '@cab/test/support/server';
import { afterAll, expect, test } from 'vitest';
import { tripsOnPhones } from './trips-on-phone.ts';

const server = await startServer();
afterAll(server.close);

test('of very many trips a phone gets the started one, the last 100 overdue and the next 500', async () => {
  const firm = await startMorning(server);
  const driver = await firm.addDriver();
  const daily = { driverId: driver.id, repeat: { weekdays: [1, 2, 3, 4, 5, 6, 7], until: '2032-07-01' } };
  const [oldest] = await Promise.all([firm.book(daily), firm.book(daily)]);
  await firm.tap(driver, 'start', oldest);
  server.clock.advance(60 * DAY);

  const asking = { companyId: firm.company.id, driverId: driver.id, now: server.clock.now() };
  const [trips] = await tripsOnPhones(server.database.acrossCompanies, [asking, asking]);
  expect(trips).toHaveLength(601);
  expect(trips[0]).toEqual(await firm.read(oldest));
  expect([trips[100], trips[101]].map((trip) => trip.scheduledAt.slice(0, 10))).toEqual([
    '2031-09-11',
    '2031-09-12',
  ]);
});
