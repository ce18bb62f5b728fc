import { listAttention } from '@cab/core/attention/schema';
import { updateCompany } from '@cab/core/companies/schema';
import { startMorning } from '@cab/test/support/dispatch';
import { upload } from '@cab/test/support/road';
import { startServer } from '@cab/test/support/server';
import { afterAll, expect, test } from 'vitest';

const server = await startServer();
afterAll(server.close);

async function desk() {
  const firm = await startMorning(server);
  const rows = async () => (await firm.owner.call(listAttention)).items;
  return {
    firm,
    driver: await firm.addDriver(),
    rows,
    kinds: async () => (await rows()).map((row) => row.kind),
  };
}

test("a trip with no driver needs attention once it is due soon by the company's setting, until it has one", async () => {
  const { firm, driver, rows, kinds } = await desk();
  const trip = await firm.book({ scheduledAt: firm.inMinutes(45) });
  expect(await kinds()).toEqual([]);
  await firm.owner.call(updateCompany, { body: { dueSoonMinutes: 60 } });
  const [row] = await rows();
  expect(row).toMatchObject({ sentence: 'No driver for a pickup due in 45 min.', urgent: true, trip });
  firm.wait(50);
  expect(await rows()).toMatchObject([{ key: row!.key, sentence: 'No driver for a pickup 5 min overdue.' }]);
  await upload(driver, []);
  await firm.edit(trip, { driverId: driver.id });
  expect(await kinds()).toEqual([]);
});

test('an assignment is chased until it is delivered, accepted and the driver has arrived', async () => {
  const { firm, driver, rows, kinds } = await desk();
  const trip = await firm.book({ driverId: driver.id, scheduledAt: firm.inMinutes(10) });
  firm.wait(4);
  expect(await rows()).toMatchObject([
    { kind: 'not_delivered', driver: { phone: expect.stringMatching(/^\+44/) } },
  ]);
  await upload(driver, [], { deliveredAlertIds: (await upload(driver, [])).alerts.map(({ id }) => id) });
  expect(await kinds()).toEqual(['not_accepted']);
  await firm.tap(driver, 'accept', trip);
  expect(await kinds()).toEqual([]);
  firm.wait(12);
  expect(await kinds()).toEqual(['driver_silent']);
  await upload(driver, []);
  expect(await kinds()).toEqual(['late']);
  await firm.tap(driver, 'arrived', trip);
  expect(await kinds()).toEqual([]);
  await firm.tap(driver, 'no_show', trip);
  expect(await kinds()).toEqual(['no_show']);
  await firm.cancel(trip);
  expect(await kinds()).toEqual([]);
});

test('a decline shows at once, however far off the trip, until the driver is asked again', async () => {
  const { firm, driver, rows } = await desk();
  const trip = await firm.book({ driverId: driver.id, scheduledAt: firm.inMinutes(3000) });
  await firm.tap(driver, 'decline', trip);
  await firm.edit(trip, { notes: 'Two cases' });
  expect(await rows()).toMatchObject([
    { kind: 'declined', urgent: false, remedies: ['reassign', 'call_driver'] },
  ]);
  await firm.edit(trip, { driverId: driver.id });
  expect(await rows()).toEqual([]);
});

test('an off-duty driver matters only with a trip due', async () => {
  const { firm, driver, kinds } = await desk();
  await firm.book({ driverId: driver.id });
  await firm.pick(driver, 'not_available');
  expect(await kinds()).toEqual([]);
  firm.wait(45);
  expect(await kinds()).toEqual(['driver_off_duty']);
});

test('a started trip shows when the phone dies, and when it is left running', async () => {
  const { firm, driver, rows, kinds } = await desk();
  await firm.tap(driver, 'start', await firm.book({ driverId: driver.id }));
  expect(await kinds()).toEqual([]);
  firm.wait(6);
  expect(await rows()).toMatchObject([{ kind: 'driver_silent', remedies: ['call_driver', 'end'] }]);
  firm.wait(180);
  await upload(driver, []);
  expect(await kinds()).toEqual(['left_running']);
});

test("the longest wait comes first, and a series' missed trips share the last row", async () => {
  const { firm, rows } = await desk();
  await firm.book({
    scheduledAt: '2031-06-30T07:00:00Z',
    repeat: { weekdays: [1, 2, 3, 4, 5], until: '2031-07-11' },
  });
  await firm.book({ scheduledAt: firm.inMinutes(5) });
  await firm.book({ scheduledAt: firm.inMinutes(-15) });
  expect((await rows()).map((row) => row.sentence)).toEqual([
    'No driver for a pickup 15 min overdue.',
    'No driver for a pickup due in 5 min.',
    'This trip never had a driver. The same goes for 9 more trips of its series.',
  ]);
});
