import { expect, type Page } from '@playwright/test';
import { inUse } from './desk.ts';
import type { Site } from './site.ts';
import {
  alertBanners,
  bookOnScreen,
  button,
  driveEast,
  endTripOnScreen,
  expectAlert,
  joinOnScreen,
  openTab,
  registerOnScreen,
  signInByMail,
  type Stop,
} from './steps.ts';

interface Job {
  pickup: Stop;
  drop: Stop;
  /** Where the driver's phone is. */
  start: { latitude: number; longitude: number };
  /** The place name 500 m east of there. */
  place: RegExp;
}

/** From two signed-out browsers to a completed trip, by the screens alone. The owner's device must suggest kilometres. */
export async function doMainJob(site: Site, owner: Page, driver: Page, { pickup, drop, start, place }: Job) {
  await signInByMail(owner, site);
  await registerOnScreen(owner);
  await button(owner, 'Add your first driver').click();
  await owner.getByLabel('Name').fill('Test Driver');
  await owner.getByLabel('Phone').fill('+44 20 7946 0123');
  await button(owner, 'Save').click();
  const inviteCode = await owner.getByTestId('invite-code').textContent();

  await openTab(owner, 'Dashboard');
  await button(owner, 'Add a car').click();
  await owner.getByLabel('Plate').fill('TEST 1');
  await owner.getByLabel('Model').fill('Test Saloon');
  await owner.getByRole('combobox', { name: 'Default driver' }).fill('test');
  await owner.getByRole('option', { name: 'Test Driver' }).click();
  await button(owner, 'Save').click();

  await signInByMail(driver, site);
  await joinOnScreen(driver, inviteCode!);
  await bookOnScreen(owner, { pickup, drop, driver: 'Test Driver' });
  await expectAlert(driver, 'New trip');

  await openTab(owner, 'Map');
  await inUse(owner).getByRole('button', { name: 'Test Driver' }).click();
  await expect(inUse(owner).locator('canvas').first()).toBeVisible();
  await button(driver, 'Start trip').click();
  await expectAlert(owner, 'Trip started');
  await driveEast(driver, start, 2);
  const card = owner.getByRole('region', { name: 'Test Driver' });
  await expect(card).toContainText(place, { timeout: 45_000 });
  await expect(card).toContainText(/150\skm\/h.*E.*90/);

  await endTripOnScreen(driver);
  await expectAlert(owner, 'Trip ended');
  await alertBanners(owner).getByText('Trip ended').click();
  await expect(inUse(owner)).toContainText(/Completed.*TEST 1/);
  await expect(inUse(owner)).toContainText(/Distance.*0\.50?\skm/);
  await expect(inUse(owner).locator('canvas').first()).toBeVisible();
}
