import { cancelTrip, getTrip, updateTrip } from '@cab/core/trips/endpoints';
import { expect } from '@playwright/test';
import { expectAccessible, PHONE, test } from '../support/browser.ts';
import { book, driverOnDuty, field, fromPhone, inMinutes, inUse, keys, openTrips } from '../support/desk.ts';
import { registerFirm } from '../support/firm.ts';

test("the board's panes follow one selection, a stale choice overwrites nobody, and a new problem is heard anywhere", async ({
  site,
  signedIn,
}) => {
  const firm = await registerFirm(site);
  const [one, two] = await Promise.all([driverOnDuty(firm, 1), driverOnDuty(firm, 2)]);
  await book(firm, 'Test Customer A', { driverId: two.id, scheduledAt: inMinutes(300) });
  const open = await book(firm, 'Test Customer B', { scheduledAt: inMinutes(600) });
  const page = await signedIn(firm.owner);
  await page.addInitScript(
    `window.sounds = 0; HTMLMediaElement.prototype.play = async () => void window.sounds++`,
  );
  await page.goto('/board');
  const rows = (name: string) => page.getByRole('region', { name, exact: true }).getByRole('button');

  await rows('Drivers').filter({ hasText: two.name }).click();
  await expect(rows('Trips')).toHaveText([/Test Customer A/]);
  await page.keyboard.press('Escape');
  await expect(rows('Trips')).toHaveCount(2);
  await keys(page, '↓');
  await expect(rows('Drivers').and(page.locator('[aria-current=true]'))).toContainText(two.name);

  await keys(page, '↓a');
  await expect(page.getByRole('dialog').getByRole('button', { name: one.name })).toBeVisible();
  await firm.owner.call(updateTrip, { params: open, body: { version: open.version, driverId: two.id } });
  await keys(page, '⏎');
  await expect(page.getByRole('dialog')).toContainText(`Driver: ${two.name}`);
  expect(await firm.owner.call(getTrip, { params: open })).toMatchObject({ driverId: two.id });
  await page.keyboard.press('Escape');

  await page.getByRole('tab', { name: 'Manage' }).click();
  expect(await page.evaluate('sounds')).toBe(0);
  await book(firm, 'Test Customer C', { scheduledAt: inMinutes(5) });
  await expect.poll(() => page.evaluate('sounds')).toBe(1);
});

test('a small laptop shows five trips beside a selected one, and a new problem moves none', async ({
  site,
  signedIn,
}) => {
  const firm = await registerFirm(site);
  for (const letter of 'ABCDE') await book(firm, `Test Customer ${letter}`, { passengers: 2 });
  const page = await signedIn(firm.owner, { viewport: { width: 1280, height: 720 } });
  await page.goto('/board');
  const pane = page.getByRole('region', { name: 'Trips', exact: true });
  const rows = pane.getByRole('button', { name: 'Test Customer' });
  await rows.filter({ hasText: 'Test Customer A' }).click();
  await expect(page.getByRole('region', { name: /^Trip / })).toBeVisible();
  await expect(rows.filter({ hasText: 'Test Customer E' })).toBeInViewport({ ratio: 0.8 });

  const before = await pane.boundingBox();
  await book(firm, 'Test Customer F', { scheduledAt: inMinutes(5) });
  await expect(page.getByRole('group', { name: 'No driver: Test Customer F' })).toBeVisible();
  expect(await pane.boundingBox()).toEqual(before);
});

test('each repair is made from the trip, and stands on its timeline', async ({ site, signedIn }) => {
  const firm = await registerFirm(site);
  const [driver, staff] = await Promise.all([driverOnDuty(firm, 1), firm.addStaff()]);
  const unmapped = { pickupLat: null, pickupLng: null, dropLat: null, dropLng: null, driverId: driver.id };
  const mistaken = await book(firm, 'Test Customer A', { ...unmapped, scheduledAt: inMinutes(-60) });
  const broken = await book(firm, 'Test Customer B', unmapped);
  await fromPhone(driver, { type: 'start', tripId: mistaken.id });
  const page = await signedIn(staff, PHONE);
  const choose = (name: string) => inUse(page).getByRole('button', { name }).click();

  await page.goto(`/trips/${mistaken.id}`);
  await choose('Undo Start');
  await page.getByRole('dialog').getByRole('button', { name: 'Undo Start' }).click();
  await choose('Record as done');
  await page.getByLabel('Minutes it took').fill('25');
  await page.getByLabel('Fare (GBP)').fill('14');
  await keys(page, '⏎');
  await choose('Correct fare');
  await page.getByLabel('Fare (GBP)').fill('16.50');
  await keys(page, '⏎');
  await expect(page.getByRole('list', { name: 'Timeline' }).getByRole('listitem')).toContainText([
    `${staff.name} undid the Start`,
    'Fare: £14.00 → £16.50',
  ]);
  await expect(page.getByText('25 min', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await fromPhone(driver, { type: 'start', tripId: broken.id });
  await page.goto(`/trips/${broken.id}`);
  await choose('Cancel and rebook');
  await field(page, 'Pickup').fill('riverside inn');
  await keys(page, '⏎');
  await choose('Cancel and rebook');
  await expect(page.getByText('Rebooked as trip')).toBeVisible();
  expect(await firm.owner.call(getTrip, { params: broken })).toMatchObject({
    cancelReason: expect.stringMatching(/^Breakdown/),
  });
  expect(await openTrips(firm)).toMatchObject([
    { state: 'unassigned', customerId: broken.customerId, pickupText: 'Riverside Inn, Wrenford' },
  ]);
});

test('Trips filters by state and text, and marks a booking made offline until it is sent', async ({
  site,
  signedIn,
}) => {
  const firm = await registerFirm(site);
  const driver = await driverOnDuty(firm, 1);
  const kept = await book(firm, 'Test Customer A');
  await firm.owner.call(cancelTrip, { params: await book(firm, 'Test Customer B') });
  const page = await signedIn(firm.owner, PHONE);
  await page.goto('/trips');
  const rows = page.getByRole('button', { name: 'Test Customer' });

  await page.getByRole('radio', { name: 'Cancelled' }).click();
  await expect(rows).toHaveText([/Test Customer B/]);
  await field(page, 'Search trips').fill(kept.reference);
  await page.getByRole('button', { name: 'Show all trips' }).click();
  await expect(rows).toHaveCount(2);
  await expect(field(page, 'Search trips')).toHaveValue('');
  await expectAccessible(page);

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'New trip' }).click();
  await field(page, 'Phone').fill('020 7946 0996');
  await keys(page, '⏎Test Customer C');
  for (const label of ['Pickup', 'Drop']) {
    await field(page, label).fill(`${label} Yard`);
    await page.getByRole('option', { name: 'Use as typed' }).click();
  }
  await field(page, 'Driver').click();
  await page.getByRole('option', { name: driver.name }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(rows.filter({ hasText: 'Test Customer C' })).toContainText('Not sent yet');

  await page.context().setOffline(false);
  await expect(rows.filter({ hasText: 'Test Customer C' })).toContainText('Assigned');
  expect(await openTrips(firm)).toMatchObject([
    { pickupText: 'Pickup Yard', carPlate: 'TEST 01' },
    { id: kept.id },
  ]);
});
