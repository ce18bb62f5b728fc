import { drivers } from '@cab/core/fleet/drivers';
import { addDays, DAY, dayOf, toInstant } from '@cab/core/time/calendar';
import { listTripPoints } from '@cab/core/tracking/endpoints';
import { cancelTrip, createTrip, getTimeline, getTrip } from '@cab/core/trips/endpoints';
import { expect, type Page } from '@playwright/test';
import { DRIVER_PHONE, expectAccessible, test } from '../support/browser.ts';
import { type Firm, registerFirm } from '../support/firm.ts';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const inDialog = (page: Page, name: string) => page.getByRole('dialog').getByRole('button', { name });
const tab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();

async function enter(page: Page) {
  await page.goto('/');
  await button(page, 'Allow location').click();
  await expect(page.getByRole('tab', { name: 'Status' })).toBeVisible();
}

async function assign({ owner }: Firm, driverId: string, fields = {}) {
  const customer = { name: 'Test Customer A', phone: '020 7946 0321' };
  const stops = { pickupText: '12 High Street', dropText: 'Wrenford Airport' };
  const body = { customer, ...stops, scheduledAt: toInstant(Date.now()), driverId, ...fields };
  const params = { id: (await owner.call(createTrip, { body })).id };
  return {
    params,
    read: () => owner.call(getTrip, { params }),
    events: async () => (await owner.call(getTimeline, { params })).items,
  };
}

test('offline, a driver starts a trip, reloads, ends it in a second tab, and it arrives once', async ({
  site,
  browserDriver,
}) => {
  const firm = await registerFirm(site);
  const { page, id } = await browserDriver(firm);
  const browser = page.context();
  const trip = await assign(firm, id);
  await enter(page);
  await expect(button(page, 'Start trip')).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  const statusSays = async (...texts: (string | RegExp)[]) => {
    await tab(page, 'Status');
    for (const text of texts) await expect(shown(page, text)).toBeVisible();
    await tab(page, 'Trips');
  };
  await statusSays('Tracking on', 'Nothing');

  await browser.setOffline(true);
  await button(page, 'Start trip').click();
  await expect(shown(page, 'Not sent yet')).toBeVisible();
  await statusSays(/^1 change and \d+ fix/);
  await page.reload();
  await expect(button(page, 'End trip')).toBeVisible();

  await browser.setGeolocation({ ...DRIVER_PHONE.geolocation, latitude: 52.6 });
  const second = await browser.newPage();
  await second.goto('/');
  await button(second, 'End trip').click();
  await second.getByLabel('Fare (GBP)').fill('a tenner');
  await inDialog(second, 'End trip').click();
  await expect(second.getByText('Enter an amount.')).toBeVisible();
  await second.getByLabel('Fare (GBP)').fill('12,50');
  await inDialog(second, 'End trip').click();
  await expect(page.getByText('No trips for now')).toBeVisible();
  await tab(page, 'Status');
  await expect(page.getByText(/^2 changes and \d+ fix/)).toBeVisible();
  await expectAccessible(page);

  const reconnectedAt = Date.now();
  await browser.setOffline(false);
  await expect(page.getByText('Tracking on')).toBeVisible();
  await expect.poll(trip.read).toMatchObject({ state: 'completed', fare: 12.5 });
  const { endedAt } = await trip.read();
  expect(Date.parse(endedAt!)).toBeLessThan(reconnectedAt);
  expect((await trip.events()).filter(({ byOffice }) => !byOffice).map(({ type }) => type)).toEqual([
    'trip_started',
    'trip_ended',
  ]);
  const { items } = await firm.owner.call(listTripPoints, { params: trip.params });
  expect([items[0], items.at(-1)]).toMatchObject([{ lat: 52.5999 }, { recordedAt: endedAt, lat: 52.6 }]);

  await tab(page, 'History');
  await page.getByLabel('Search your trips').fill('harbour');
  await expect(page.getByText('No trip matches')).toBeVisible();
  await page.getByLabel('Search your trips').fill('airport');
  await page.getByRole('button', { name: /Wrenford Airport.*£12\.50/ }).click();
  await expect(page.getByText('Distance')).toBeVisible();
  await expectAccessible(page);
});

test('a driver’s answers reach the timeline, and a series does not bury today’s trip', async ({
  site,
  browserDriver,
}) => {
  const firm = await registerFirm(site);
  const { page, id } = await browserDriver(firm);
  await enter(page);
  const trip = await assign(firm, id);
  await expect.poll(async () => (await trip.read()).deliveredAt).not.toBeNull();
  await button(page, 'Accept').click();
  await button(page, 'Arrived').click();
  await button(page, 'No-show').click();
  await inDialog(page, 'Report no-show').click();
  const answers = async () => (await trip.events()).map(({ type }) => type).slice(-3);
  await expect.poll(answers).toEqual(['trip_accepted', 'driver_arrived', 'no_show']);

  const scheduledAt = `${dayOf(Date.now() + 3 * DAY, 'utc')}T12:00:00Z`;
  const repeat = { weekdays: [1, 2, 3, 4, 5, 6, 7], until: addDays(dayOf(scheduledAt, 'utc'), 20) };
  const series = await assign(firm, id, { pickupText: 'Millbrook Primary School', scheduledAt, repeat });
  await expect(button(page, 'Show 20 more of this series')).toBeVisible();
  await expect(button(page, 'Start trip')).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'Can’t do it').click();
  await page.getByRole('radio', { name: 'Off duty then' }).click();
  await inDialog(page, 'Tell the office').click();
  await expect
    .poll(async () => (await series.events()).at(-1))
    .toMatchObject({ type: 'trip_declined', note: 'Off duty then' });
});

test('an offline Start of a trip that was cancelled meanwhile is refused with the reason, and the card goes', async ({
  site,
  browserDriver,
}) => {
  const firm = await registerFirm(site);
  const { page, id } = await browserDriver(firm);
  const trip = await assign(firm, id);
  await enter(page);
  await expect(button(page, 'Start trip')).toBeVisible();
  await expect.poll(async () => (await trip.read()).deliveredAt).not.toBeNull();
  await page.context().setOffline(true);
  await button(page, 'Start trip').click();
  await expect(shown(page, 'Not sent yet')).toBeVisible();
  await firm.owner.call(cancelTrip, { params: trip.params, body: { reason: 'Plans changed' } });

  await tab(page, 'Profile');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(/You have a started trip[^]*Not sent yet/);
  await inDialog(page, 'Stay signed in').click();

  await tab(page, 'Trips');
  await page.context().setOffline(false);
  await expect(page.getByText(/Start trip at .*12 High Street.*cancelled/)).toBeVisible();
  await expect(page.getByText('No trips for now')).toBeVisible();
});

test('a parked browser sends a fix every 2 minutes, until the driver signs out', async ({
  site,
  browserDriver,
}) => {
  const firm = await registerFirm(site);
  const { page, id } = await browserDriver(firm);
  const marker = () => firm.owner.call(drivers.get, { params: { id } });
  await page.clock.install();
  await enter(page);
  await expect.poll(marker).toMatchObject({ lastLat: 52.5999, permission: 'while_open' });

  const nextFix = page.waitForRequest((request) => request.postData()?.includes('"type":"fix"') ?? false);
  await page.clock.fastForward('02:01');
  expect((await nextFix).postDataJSON().items[0]).toMatchObject({
    lat: 52.5999,
    speedKmh: 0,
    headingDeg: -1,
  });

  await tab(page, 'Profile');
  await expect(page.getByText('Other positions are deleted after 30 days.')).toBeVisible();
  await expectAccessible(page);
  const watchCleared = page.evaluate(
    () => new Promise((cleared) => (navigator.geolocation.clearWatch = cleared)),
  );
  await button(page, 'Sign out').click();
  await watchCleared;
  expect((await marker()).status).toBe('not_available');
});

test('with location denied the driver gets an explainer, the switch still works and the office is told', async ({
  site,
  browserDriver,
}) => {
  const firm = await registerFirm(site);
  const { page, id } = await browserDriver(firm, {}, { permissions: [] });
  const marker = () => firm.owner.call(drivers.get, { params: { id } });
  await page.goto('/');
  await expect(page.getByText(/shares your location with Test Cabs/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Allow location').click();
  await expect(page.getByText('Location is not allowed')).toBeVisible();
  await button(page, 'Continue').click();
  await button(page, 'Check').click();
  await page.getByRole('radio', { name: 'On Trip' }).click();
  await expect.poll(marker).toMatchObject({ status: 'on_trip', permission: 'denied', lastLat: null });

  await page.context().grantPermissions(['geolocation']);
  await expect(page.getByText('Tracking on')).toBeVisible();
  await expect.poll(marker).toMatchObject({ permission: 'while_open', lastLat: 52.5999 });
});
