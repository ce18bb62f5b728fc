import { expect } from '@playwright/test';
import { PHONE, test } from '../support/browser.ts';
import { driverOnDuty, fromPhone } from '../support/desk.ts';
import { registerFirm } from '../support/firm.ts';

const COUNT_DRAWINGS = `{
  const { prototype } = WebGL2RenderingContext;
  const { clear } = prototype;
  window.drawings = 0;
  prototype.clear = function (mask) { drawings++; clear.call(this, mask); };
}`;

test('a change of status repaints its car, and neither fetches the fleet nor draws the streets', async ({
  site,
  signedIn,
}) => {
  const firm = await registerFirm(site);
  const driver = await driverOnDuty(firm, 1);
  const page = await signedIn(firm.owner, PHONE);
  let fetches = 0;
  page.on('request', (request) => request.url().endsWith('/fleet') && fetches++);
  await page.addInitScript(COUNT_DRAWINGS);
  await page.goto('/map');
  await expect(page.getByText('1 Available')).toBeVisible();
  await page.waitForFunction(() => globalThis.drawings > 0);
  const cars = () => page.locator('.car-sheet[width]').evaluate((sheet) => sheet.toDataURL());
  const costs = async () => [fetches, await page.evaluate('drawings')];

  // The first rounds may meet a map that is still loading.
  let onTrip = false;
  await expect(async () => {
    const [carsBefore, costsBefore] = [await cars(), await costs()];
    onTrip = !onTrip;
    await fromPhone(driver, { type: 'status', status: onTrip ? 'on_trip' : 'available' });
    await expect(page.getByText(onTrip ? '1 On Trip' : '1 Available')).toBeVisible();
    await expect.poll(cars).not.toBe(carsBefore);
    expect(await costs()).toEqual(costsBefore);
  }).toPass();
  expect(fetches).toBeGreaterThan(0);
});
