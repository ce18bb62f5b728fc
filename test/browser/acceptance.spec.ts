import { drivers } from '@cab/core/fleet/drivers';
import { listTripPoints } from '@cab/core/tracking/endpoints';
import { getTrip } from '@cab/core/trips/endpoints';
import { expect, type Page } from '@playwright/test';
import { DRIVER_PHONE, expectAccessible, PHONE, test as base } from '../support/browser.ts';
import { busyFirm } from '../support/busy-firm.ts';
import { book, inUse } from '../support/desk.ts';
import { type Firm, registerFirm } from '../support/firm.ts';
import { roadFrom, verdictsOn } from '../support/road.ts';
import {
  bookOnScreen,
  button,
  driveEast,
  endTripOnScreen,
  expectAlert,
  joinOnScreen,
  LEG_KM,
  openTab,
  registerOnScreen,
  signInByMail,
} from '../support/steps.ts';

type OnDuty = { page: Page; id: string; name: string };

// The owner and each driver have a browser of their own.
const test = base.extend<{ firm: Firm; owner: Page; newDriver(): Promise<OnDuty>; driver: OnDuty }>({
  firm: async ({ site }, use) => use(await registerFirm(site, { distanceUnit: 'km' })),
  owner: async ({ firm, signedIn }, use) => {
    const page = await signedIn(firm.owner);
    await page.goto('/');
    await use(page);
  },
  newDriver: ({ firm, browserDriver }, use) =>
    use(async () => {
      const driver = await browserDriver(firm);
      await driver.page.goto('/');
      await button(driver.page, 'Allow location').click();
      await expect(driver.page.getByRole('tab', { name: 'Status' })).toBeVisible();
      return driver;
    }),
  driver: async ({ newDriver }, use) => use(await newDriver()),
});

async function startTrip(firm: Firm, driver: OnDuty) {
  const params = await book(firm, 'Test Customer', {
    driverId: driver.id,
    scheduledAt: new Date().toISOString(),
  });
  await button(driver.page, 'Start trip').click();
  await expect.poll(async () => (await firm.owner.call(getTrip, { params })).state).toBe('started');
  return params;
}

/** Drives trips of these lengths, one after another, as a phone that was offline reports them. */
async function completeTrips(firm: Firm, kilometres: number[], fields = {}) {
  const driver = await firm.addDriver();
  const road = roadFrom(Date.now() - 3_600_000);
  const trips = [];
  for (const [index, km] of kilometres.entries()) {
    const { id: tripId } = await book(firm, 'Test Customer', { driverId: driver.id, ...fields });
    const [start, end] = [index * 900, index * 900 + 600];
    const items = [
      road.tap('start', tripId, start),
      road.fix(0, start, { tripId }),
      road.fix(km * 1000, end, { tripId }),
      road.tap('end', tripId, end),
    ];
    expect(await verdictsOn(driver, items)).toEqual(items.map(() => 'applied'));
    trips.push(tripId);
  }
  return { driver, trips };
}

test('Acceptance 1: a new company sees zero counts and is asked for its first driver', async ({
  site,
  newDevice,
}) => {
  const page = await newDevice(PHONE);
  await signInByMail(page, site);
  await registerOnScreen(page);
  await expect(button(page, 'Add your first driver')).toBeVisible();
  await expect(button(page, /^\d+ /)).toHaveText(Array(8).fill(/^0/));
});

test('Acceptance 2: an invalid phone number blocks saving, and a valid one gives an invite code', async ({
  firm,
  owner,
}) => {
  await button(owner, 'Add your first driver').click();
  await owner.getByLabel('Name').fill('Test Driver');
  await owner.getByLabel('Phone').fill('020 7946');
  await button(owner, 'Save').click();
  await expect(owner.getByLabel('Phone')).toHaveAccessibleDescription(/valid phone number/);
  expect((await firm.owner.call(drivers.list)).items).toEqual([]);

  await owner.getByLabel('Phone').fill('020 7946 0123');
  await button(owner, 'Save').click();
  await expect(owner.getByTestId('invite-code')).toHaveText(/^[A-Z2-9]{8}$/);
});

test("Acceptance 3: a driver who joins and grants location appears on the owner's map", async ({
  site,
  firm,
  owner,
  newDevice,
}) => {
  const { name, inviteCode } = await firm.inviteDriver();
  await openTab(owner, 'Map');
  const phone = await newDevice(DRIVER_PHONE);
  await signInByMail(phone, site);
  await joinOnScreen(phone, inviteCode!);

  await inUse(owner).getByRole('button', { name }).click();
  await expect(owner.getByRole('region', { name })).toContainText(/Available.*High Street.*Updated/);
  await expect(inUse(owner).locator('canvas').first()).toBeVisible();
});

test('Acceptance 4: an assigned trip alerts its driver, and lists a number to call', async ({
  owner,
  driver,
}) => {
  const pickup = { typed: 'crown hot', found: /The Crown Hotel/ };
  await bookOnScreen(owner, {
    pickup,
    drop: { typed: 'airport', found: /Wrenford Airport/ },
    driver: driver.name,
  });
  await expectAlert(driver.page, 'New trip');
  await expect(inUse(driver.page)).toContainText(/The Crown Hotel.*Wrenford Airport.*Test Customer/);
  await expect(driver.page.getByRole('link', { name: /Test Customer/ })).toHaveAttribute(
    'href',
    'tel:+442079460456',
  );
  await expectAccessible(driver.page);
});

test('Acceptance 5: Start starts the trip, puts the driver On Trip and alerts the owner', async ({
  firm,
  owner,
  driver,
}) => {
  await startTrip(firm, driver);
  await expectAlert(owner, 'Trip started');
  await expect(button(owner, /^1 On Trip/i)).toBeVisible();
  await expect(button(driver.page, 'End trip')).toBeVisible();
});

test('Acceptance 6: Not Available is refused during a trip, with a message', async ({ firm, driver }) => {
  await startTrip(firm, driver);
  await openTab(driver.page, 'Status');
  await driver.page.getByRole('radio', { name: /^Not Available/ }).click();
  await expect(driver.page.getByText(/End (your|the) .*trip/).first()).toBeVisible();
  await expect(driver.page.getByRole('radio', { name: /^On Trip/ })).toBeChecked();
  expect((await firm.owner.call(drivers.get, { params: driver })).status).toBe('on_trip');
});

test('Acceptance 7, with the app open: after 500 m the marker has moved, with speed, heading and place', async ({
  firm,
  owner,
  driver,
}) => {
  await owner.goto(`/map?driverId=${driver.id}`);
  await startTrip(firm, driver);
  await driveEast(driver.page, DRIVER_PHONE.geolocation, 2);
  const longitude = async () => (await firm.owner.call(drivers.get, { params: driver })).lastLng;
  await expect.poll(longitude, { timeout: 45_000 }).toBeCloseTo(-0.9009, 4);
  await expect(owner.getByRole('region', { name: driver.name })).toContainText(
    /High Street.*150\skm\/h.*E.*90/,
  );
});

test('Acceptance 8: a trip ended offline completes with that time, and no point twice', async ({
  firm,
  owner,
  driver,
}) => {
  const params = await startTrip(firm, driver);
  await owner.goto(`/trips/${params.id}`);
  await driver.page.context().setOffline(true);
  await driveEast(driver.page, DRIVER_PHONE.geolocation, 1);
  const before = new Date().toISOString();
  await endTripOnScreen(driver.page);
  const after = new Date().toISOString();
  expect((await firm.owner.call(getTrip, { params })).state).toBe('started');

  await driver.page.context().setOffline(false);
  await expect(inUse(owner).getByText('Completed', { exact: true })).toBeVisible();
  const { endedAt, distanceKm } = await firm.owner.call(getTrip, { params });
  expect([before, endedAt, after]).toEqual([before, endedAt, after].sort());
  expect(distanceKm).toBeCloseTo(LEG_KM, 2);
  const times = (await firm.owner.call(listTripPoints, { params })).items.map(({ recordedAt }) => recordedAt);
  expect(times).toEqual([...new Set(times)]);
});

test('Acceptance 9: reassigning alerts the first driver to a cancellation and the second to a new trip', async ({
  firm,
  owner,
  driver,
  newDriver,
}) => {
  const second = await newDriver();
  const { id } = await book(firm, 'Test Customer', { driverId: driver.id });
  await expect(inUse(driver.page)).toContainText('Test Customer');
  await owner.goto(`/trips/${id}`);
  await button(owner, /^Reassign/).click();
  await owner.getByRole('dialog').getByRole('button', { name: second.name }).click();

  await Promise.all([expectAlert(driver.page, 'Trip cancelled'), expectAlert(second.page, 'New trip')]);
  await expect(inUse(driver.page)).not.toContainText('Test Customer');
  await expect(inUse(second.page)).toContainText('Test Customer');
});

test('Acceptance 10: a deleted car leaves the lists, and its past trip keeps the plate', async ({
  firm,
  owner,
}) => {
  const car = await firm.addCar({ plate: 'OLD 123' });
  const { trips } = await completeTrips(firm, [1], { carId: car.id });
  await owner.goto('/manage/cars');
  await button(owner, /OLD 123/).click();
  await button(owner, /^Delete/).click();
  await owner
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await expect(button(owner, /OLD 123/)).toBeHidden();
  await expect(owner.getByText('No cars yet')).toBeVisible();

  await owner.goto(`/trips/${trips[0]}`);
  await expect(inUse(owner)).toContainText('OLD 123');
});

test('Acceptance 11: a report over two completed trips has their count and distance', async ({
  firm,
  owner,
}) => {
  const { driver } = await completeTrips(firm, [3.2, 4.5]);
  const day = (offset: number) => new Date(Date.now() + offset * 86_400_000).toISOString().slice(0, 10);
  await owner.goto(`/reports?from=${day(-1)}&to=${day(1)}`);
  await expect(inUse(owner)).toContainText(/Completed\s*2\D.*Distance\s*7\.7\skm/i);
  await expect(inUse(owner)).toContainText(new RegExp(`${driver.name}.*7\\.7\\skm`));
});

test("Acceptance 12: a driver sees nothing of another company's trips, drivers or locations", async ({
  site,
  firm,
  driver,
}) => {
  const { page } = driver;
  const received: (string | Promise<string>)[] = [];
  page.on(
    'response',
    (reply) => reply.url().includes('/api/') && received.push(reply.text().catch(() => '')),
  );
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => received.push(String(payload))),
  );
  await page.reload();
  const other = await busyFirm(site, 'Faraway');
  await book(firm, 'Own Customer', { driverId: driver.id });
  await expect(inUse(page)).toContainText('Own Customer');

  for (const tab of ['Status', 'History', 'Profile']) await openTab(page, tab);
  await page.goto(`/trips/${other.done.id}`);
  await expect(page.getByText(/not found|no longer/i).first()).toBeVisible();
  const all = (await Promise.all(received)).join();
  expect(all).toContain('Own Customer');
  expect(all).not.toMatch(new RegExp(`Faraway|52\\.612345|${other.driver.id}`));
});
