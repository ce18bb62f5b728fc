import { listAlerts } from '@cab/core/alerts/schema';
import { expect } from '@playwright/test';
import { expectAccessible, test } from '../support/browser.ts';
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
  await page.getByRole('button', { name: 'Alerts, 1 unread' }).click();
  expect(await banners.getByRole('button').count()).toBe(0);
  await expect(page.getByRole('button', { name: 'Trip ended' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(page.getByText('No unread alerts')).toBeVisible();
});
