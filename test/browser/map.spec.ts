import { expect, type Page } from '@playwright/test';
import { expectAccessible, PHONE, test } from '../support/browser.ts';
import { HIGH_STREET } from '../support/desk.ts';
import { registerFirm } from '../support/firm.ts';
import { assignTrip, roadFrom, upload, verdictsOn } from '../support/road.ts';

const STATION_ROAD = { lat: 52.603549, lng: -0.899135 };
const NAME = 'Test Driver A';

const mapOf = (page: Page) => page.getByRole('region', { name: 'Map of the cars' });
const cardOf = (page: Page) => page.getByRole('region', { name: NAME });

async function firmWithCar(site, where: object) {
  const firm = await registerFirm(site, { distanceUnit: 'km' });
  const driver = await firm.addDriver({ name: NAME });
  const road = roadFrom(Date.now());
  await upload(driver, [road.fix(0, 1, { ...where, headingDeg: 90 })], { batteryPct: 64 });
  return { firm, driver, road };
}

test('a marker opens its card, follows the car, and turns grey as time passes', async ({
  site,
  signedIn,
}) => {
  const { firm, driver, road } = await firmWithCar(site, HIGH_STREET);
  const page = await signedIn(firm.owner, PHONE);
  await page.goto('/map');
  // A lone car is framed in the middle of the map.
  await expect(async () => {
    await mapOf(page).hover();
    await expect(mapOf(page)).toHaveCSS('cursor', 'pointer', { timeout: 1000 });
  }).toPass();
  await mapOf(page).click();
  for (const text of ['High Street', '36 km/h', 'E 90°', '64%', 'just now'])
    await expect(cardOf(page)).toContainText(text);
  await expect(cardOf(page).getByRole('link', { name: /^Call/ })).toHaveAttribute('href', /^tel:\+44/);
  await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();
  await expectAccessible(page);

  const trip = await assignTrip(firm, driver.id, road.at(0));
  const moved = road.fix(0, 50, { ...STATION_ROAD, tripId: trip.id, speedKmh: 51, headingDeg: -1 });
  await upload(driver, [roadFrom(Date.now()).tap('start', trip.id, 0), moved]);
  for (const text of ['On Trip', '51 km/h', '—', 'To 99 Test Road'])
    await expect(cardOf(page)).toContainText(text);
  await expect(page.getByText('1 On Trip')).toBeVisible();

  await upload(driver, [], { permission: 'denied' });
  await expect(cardOf(page)).toContainText('Tracking off');
  await page.clock.setFixedTime(Date.now() + 7 * 60_000);
  await expect(page.getByText('1 Off or silent')).toBeVisible();
});

test('when tiles fail the screen says so, lists the drivers, and can try again', async ({
  site,
  signedIn,
}) => {
  const page = await signedIn((await firmWithCar(site, HIGH_STREET)).firm.owner, {
    ...PHONE,
    serviceWorkers: 'block',
  });
  await page.context().route('**/map/tiles/**', (route) => route.fulfill({ status: 500 }));
  await page.goto('/map');
  await expect(page.getByText('The map didn’t load')).toBeVisible();
  await page.getByRole('button', { name: NAME }).press('Enter');
  await expect(cardOf(page)).toContainText('High Street');

  await page.context().unrouteAll();
  const tile = page
    .context()
    .waitForEvent('response', (reply) => reply.url().includes('/map/tiles/') && reply.ok());
  await page.getByRole('button', { name: 'Try again' }).click();
  await tile;
  await expect(mapOf(page)).toBeVisible();
});

test('a browser without WebGL gets the list of drivers', async ({ site, signedIn }) => {
  const page = await signedIn((await firmWithCar(site, HIGH_STREET)).firm.owner, PHONE);
  await page.addInitScript('HTMLCanvasElement.prototype.getContext = () => null');
  await page.goto('/map');
  await expect(page.getByText('The map didn’t load')).toBeVisible();
  await expect(page.getByRole('button', { name: NAME })).toContainText('High Street');
});

test('where no map covers the cars the screen says so and lists the drivers', async ({ site, signedIn }) => {
  const page = await signedIn((await firmWithCar(site, { lat: 55.95, lng: -3.19 })).firm.owner, PHONE);
  await page.goto('/map');
  await expect(page.getByText('No map covers this area')).toBeVisible();
  await expect(page.getByRole('button', { name: NAME })).toContainText('Available');
  await page.getByRole('button', { name: 'Show without streets' }).click();
  await expect(mapOf(page)).toBeVisible();
});

test("a trip and a driver's day replay along a time slider", async ({ site, signedIn }) => {
  const firm = await registerFirm(site, { distanceUnit: 'km', timezone: 'Atlantic/Reykjavik' });
  const driver = await firm.addDriver({ name: NAME });
  const date = new Date(Date.now() - 2 * 86_400_000).toISOString().slice(0, 10);
  const road = roadFrom(Date.parse(`${date}T10:00:00Z`));
  const { id: tripId } = await assignTrip(firm, driver.id, road.at(0));
  const verdicts = await verdictsOn(driver, [
    road.tap('start', tripId, 0),
    road.fix(0, 0, { ...HIGH_STREET, tripId, speedKmh: 12 }),
    road.fix(0, 60, { ...STATION_ROAD, tripId, speedKmh: 47 }),
    road.tap('end', tripId, 60),
    road.fix(0, 7200, HIGH_STREET),
  ]);
  expect(new Set(verdicts)).toEqual(new Set(['applied']));

  const page = await signedIn(firm.owner, PHONE);
  await page.goto(`/replay?tripId=${tripId}`);
  const slider = page.getByRole('slider', { name: 'Time' });
  await expect(page.getByText('On a trip · 12 km/h')).toBeVisible();
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await expect(page.getByText('On a trip · 47 km/h')).toBeVisible();
  await expect(slider).toHaveAttribute('aria-valuetext', '10:01');
  await expectAccessible(page);

  await page.goto(`/replay?driverId=${driver.id}&date=${date}`);
  await slider.fill('300');
  await expect(page.getByText('No fix until 12:00')).toBeVisible();
  await slider.press('End');
  await expect(page.getByText('Between trips · 36 km/h')).toBeVisible();
  await page.getByRole('button', { name: 'Day before' }).click();
  await expect(page.getByText('No route on this day')).toBeVisible();
});
