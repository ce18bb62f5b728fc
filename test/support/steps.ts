// What users do on screen, step by step.
import { eastScaleAt, METRES_PER_DEGREE } from '@cab/core/geo/earth';
import { expect, type Page } from '@playwright/test';
import { field, inUse } from './desk.ts';
import { newEmail, type Site } from './site.ts';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function signInByMail(page: Page, site: Site) {
  const email = newEmail();
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await button(page, 'Send code').click();
  const code = page.getByLabel('Code', { exact: true });
  await code.waitFor();
  await code.fill(site.mailbox.codeFor(email)!);
  await page.keyboard.press('Enter');
}

/** In the country and time zone of the device. */
export async function registerOnScreen(page: Page) {
  await button(page, /^Register a company/).click();
  await page.getByLabel('Company name').fill('Test Cabs');
  await page.getByLabel('Contact phone').fill('+44 20 7946 0000');
  await button(page, 'Register').click();
}

export async function joinOnScreen(page: Page, inviteCode: string) {
  await button(page, /^Join with invite code/).click();
  await page.getByLabel('Invite code', { exact: true }).fill(inviteCode);
  await button(page, 'Join').click();
  await button(page, 'Allow location').click();
}

export interface Stop {
  typed: string;
  /** The suggestion to pick. */
  found: RegExp;
}

export async function bookOnScreen(page: Page, trip: { pickup: Stop; drop: Stop; driver: string }) {
  await openTab(page, 'Trips');
  await button(page, /^New trip/)
    .first()
    .click();
  await field(page, 'Phone').fill('+44 20 7946 0456');
  await field(page, 'Name').fill('Test Customer');
  const picks = { Pickup: trip.pickup, Drop: trip.drop, Driver: { typed: trip.driver, found: trip.driver } };
  for (const [label, { typed, found }] of Object.entries(picks)) {
    await field(page, label).fill(typed);
    await page.getByRole('option', { name: found }).filter({ hasNotText: 'Use as typed' }).first().click();
  }
  await button(page, /^Save/).click();
}

export const alertBanners = (page: Page) => page.getByRole('log', { name: 'New alerts' });
export const expectAlert = (page: Page, title: string) => expect(alertBanners(page)).toContainText(title);

export async function endTripOnScreen(page: Page) {
  await button(page, 'End trip').click();
  await page.getByRole('dialog').getByRole('button', { name: 'End trip' }).click();
  await expect(inUse(page).getByRole('button', { name: 'End trip' })).toBeHidden();
}

export const LEG_KM = 0.25;

/** Drives due east through the browser's own geolocation. It takes real time, since a faster car would be a jump. */
export async function driveEast(page: Page, from: { latitude: number; longitude: number }, legs: number) {
  const secondsPerLeg = 6;
  const legDegrees = (LEG_KM * 1000) / (METRES_PER_DEGREE * eastScaleAt(from.latitude));
  const devTools = await page.context().newCDPSession(page);
  for (let leg = 1; leg <= legs; leg++) {
    await page.waitForTimeout(secondsPerLeg * 1000);
    await devTools.send('Emulation.setGeolocationOverride', {
      ...{ latitude: from.latitude, longitude: from.longitude + leg * legDegrees },
      ...{ accuracy: 8, heading: 90, speed: (LEG_KM * 1000) / secondsPerLeg },
    });
  }
}
