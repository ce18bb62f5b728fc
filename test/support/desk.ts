import { MINUTE, toInstant } from '@cab/core/time/calendar';
import { listTrips } from '@cab/core/trips/endpoints';
import { recordAsDone } from '@cab/core/trips/repairs';
import { expect, type Page } from '@playwright/test';
import { type Firm, newPhone } from './firm.ts';
import { fixAt, stamped, verdictsOn } from './road.ts';
import type { Session } from './site.ts';

export const HIGH_STREET = { lat: 52.599898, lng: -0.908296 };

export const inMinutes = (minutes: number) => toInstant(Date.now() + minutes * MINUTE);

/** A trip across the made-up town, booked through the API. */
export function book(firm: Firm, name: string, fields = {}) {
  return firm.bookTrip({
    customer: { name, phone: newPhone() },
    ...{ pickupText: '12 High Street', pickupLat: HIGH_STREET.lat, pickupLng: HIGH_STREET.lng },
    ...{ dropText: 'Corn Exchange', dropLat: 52.600332, dropLng: -0.903772 },
    scheduledAt: inMinutes(120),
    ...fields,
  });
}

/** A customer who travelled two days ago. */
export async function regular(firm: Firm, name: string, driverId: string, fields = {}) {
  const startedAt = inMinutes(-2880);
  const { id } = await book(firm, name, { scheduledAt: startedAt, ...fields });
  return firm.owner.call(recordAsDone, {
    params: { id },
    body: { driverId, startedAt, endedAt: inMinutes(-2870) },
  });
}

export async function openTrips(firm: Firm) {
  return (await firm.owner.call(listTrips, { query: { state: 'unassigned,assigned,started' } })).items;
}

/** One tap or fix from a driver's phone. */
export async function fromPhone(driver: Session, item: object) {
  expect(await verdictsOn(driver, [stamped(item)])).toEqual(['applied']);
}

/** An Available driver with a car. A higher number stands further from the High Street. */
export async function driverOnDuty(firm: Firm, number: number) {
  const code = String(number).padStart(2, '0');
  const driver = await firm.addDriver({ name: `Test Driver ${code}` });
  await firm.addCar({ plate: `TEST ${code}`, defaultDriverId: driver.id });
  const place = {
    lat: HIGH_STREET.lat + 0.0004 * number * Math.sin(number),
    lng: HIGH_STREET.lng + 0.00066 * number * Math.cos(number),
  };
  await fromPhone(driver, fixAt(place, { speedKmh: 0, headingDeg: -1 }));
  return driver;
}

/** Types with no pause for anything: `⏎` is Enter and `↓` the down arrow. */
export async function keys(page: Page, sequence: string) {
  for (const part of sequence.split(/([⏎↓])/)) {
    if (part === '⏎' || part === '↓') await page.keyboard.press(part === '⏎' ? 'Enter' : 'ArrowDown');
    else await page.keyboard.type(part);
  }
}

/** The screen in use, without those that it covers. */
export const inUse = (page: Page) => page.locator('main:not([inert] *)');

export const field = (page: Page, label: string) =>
  inUse(page)
    .locator('input, textarea')
    .and(page.getByLabel(label, { exact: true }));
