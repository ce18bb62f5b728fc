import { listAlerts } from '@cab/core/alerts/schema';
import { expect } from '@playwright/test';
import { expectAccessible, PHONE, test } from '../support/browser.ts';
import { inUse } from '../support/desk.ts';
import { registerFirm } from '../support/firm.ts';
import { assignTrip, roadFrom, upload } from '../support/road.ts';

test('an alert shows once and opens its trip, and a muted one only waits in the unread list', async ({
  site,
  signedIn,
}) => {
  const firm = await registerFirm(site);
  const driver = await firm.addDriver();
  const trip = await assignTrip(firm, driver.id, new Date().toISOString());
  const tap = (type: string) => upload(driver, [roadFrom(Date.now()).tap(type, trip.id, 0)]);
  const page = await signedIn(firm.owner);
  const banners = page.getByRole('log', { name: 'New alerts' });
  const listening = page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
  await page.goto('/');
  await listening;

  await tap('start');
  await banners.getByRole('button', { name: 'Trip started' }).click();
  await expect(page).toHaveURL(`/trips/${trip.id}`);
  await expect.poll(async () => (await firm.owner.call(listAlerts)).items).toEqual([]);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Mute routine alerts' }).click();
  await expect(page.getByRole('switch')).toBeChecked();
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await tap('end');
  await expect(page.getByRole('button', { name: /Ended/ })).toBeVisible();
  await page.getByRole('button', { name: 'Alerts', exact: true }).click();
  expect(await banners.getByRole('button').count()).toBe(0);
  await expect(page.getByRole('button', { name: 'Trip ended' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(page.getByText('No unread alerts')).toBeVisible();
});

test('on a phone a banner leaves Back free', async ({ site, signedIn }) => {
  const firm = await registerFirm(site);
  const driver = await firm.addDriver();
  const trip = await assignTrip(firm, driver.id, new Date().toISOString());
  const page = await signedIn(firm.owner, PHONE);
  const listening = page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
  await page.goto('/settings');
  await listening;
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  const back = (await page.getByRole('button', { name: 'Back', exact: true }).boundingBox())!;

  await upload(driver, [roadFrom(Date.now()).tap('decline', trip.id, 0)]);
  const banner = page.getByRole('log', { name: 'New alerts' }).getByRole('button', { name: 'Dismiss' });
  expect((await banner.boundingBox())!.y).toBeGreaterThanOrEqual(back.y + back.height);
});

test('the bell counts no routine alert, and the list puts the others first', async ({ site, signedIn }) => {
  const firm = await registerFirm(site);
  const driver = await firm.addDriver();
  const road = roadFrom(Date.now());
  const declined = await assignTrip(firm, driver.id, road.at(0));
  const driven = await assignTrip(firm, driver.id, road.at(0));
  await upload(driver, [
    road.tap('decline', declined.id, 0),
    road.tap('start', driven.id, 0),
    road.tap('end', driven.id, 0),
  ]);
  const page = await signedIn(firm.owner);
  await page.goto('/');

  await page.getByRole('button', { name: 'Alerts, 1 unread' }).click();
  const rows = inUse(page).getByRole('button', { name: '1 Test Road →' });
  await expect(rows).toHaveText([/declined/i, /Trip ended/, /Trip started/]);
  await rows.first().click();
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(page.getByRole('button', { name: 'Alerts, only routine ones unread' })).toBeVisible();
});
