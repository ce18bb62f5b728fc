import { expect } from '@playwright/test';
import { expectAccessible, PHONE, test } from '../support/browser.ts';
import { book, field, fromPhone, inMinutes } from '../support/desk.ts';
import { newPhone, registerFirm } from '../support/firm.ts';

test('the Dashboard lists pickups soonest first, until they start', async ({ site, signedIn }) => {
  const firm = await registerFirm(site);
  const driver = await firm.addDriver();
  await book(firm, 'Test Customer B', { scheduledAt: inMinutes(180) });
  const sooner = await book(firm, 'Test Customer A', { driverId: driver.id });
  const page = await signedIn(firm.owner);
  await page.goto('/');
  const pickups = page.getByRole('button', { name: /Corn Exchange/ });
  await expect(pickups).toHaveText([/Test Customer A/, /Test Customer B/]);
  await expectAccessible(page);
  await fromPhone(driver, { type: 'start', tripId: sooner.id });
  await expect(pickups).toHaveText([/Test Customer B/]);
});

test('a dialog leaves with its screen on Back, and returns with its typing', async ({ site, signedIn }) => {
  const firm = await registerFirm(site);
  await book(firm, 'Test Customer A');
  const page = await signedIn(firm.owner);
  await page.goto('/');
  await page.getByRole('tab', { name: 'Trips' }).click();
  await page.getByRole('button', { name: 'Test Customer A' }).click();
  await page.getByRole('button', { name: 'Cancel trip' }).click();
  const details = page.getByRole('dialog').getByLabel('Details');
  await details.fill('Flight delayed');
  await page.goBack();
  await expect(page).toHaveURL('/dashboard');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goForward();
  await expect(details).toHaveValue('Flight delayed');
});

test('at 200% zoom on a small laptop, the list of trips keeps room for a trip', async ({
  site,
  signedIn,
}) => {
  const firm = await registerFirm(site);
  await book(firm, 'Test Customer A');
  const page = await signedIn(firm.owner, { viewport: { width: 640, height: 360 } });
  await page.goto('/trips');
  await expect(page.getByRole('button', { name: 'Test Customer A' })).toBeInViewport({ ratio: 0.7 });
  await expect(page.getByRole('button', { name: 'New trip' })).toBeInViewport({ ratio: 1 });
});

test('the second tap of a double tap presses nothing that the first uncovered', async ({
  site,
  signedIn,
}) => {
  const page = await signedIn((await registerFirm(site)).owner, PHONE);
  await page.goto('/manage/customers');
  await page.getByRole('button', { name: 'Add customer' }).last().click();
  await field(page, 'Name').fill('Test Customer A');
  await field(page, 'Phone').fill(newPhone());
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Test Customer A' })).toBeVisible();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await page.getByRole('radio', { name: 'Cars' }).click();
  await expect(page).toHaveURL('/manage/cars');
});

test('a form that closes gives the focus back to the button that opened it', async ({ site, signedIn }) => {
  const page = await signedIn((await registerFirm(site)).owner);
  await page.goto('/');
  const opener = page.getByRole('button', { name: 'New trip' });
  await opener.press('Enter');
  await expect(field(page, 'Phone')).toBeFocused();
  await page.getByRole('button', { name: 'Cancel', exact: true }).press('Enter');
  await expect(opener).toBeFocused();
});

test('a list may shrink while a slow browser still measures its rows', async ({ site, signedIn }) => {
  const firm = await registerFirm(site);
  for (const letter of 'ABCD') await firm.inviteDriver({ name: `Test Driver ${letter}` });
  const page = await signedIn(firm.owner, PHONE);
  // Measuring waits for a timer of no delay. These run only when the test says.
  await page.addInitScript(`
    const start = setTimeout;
    window.held = [];
    window.setTimeout = (work, ms, ...rest) => (ms === 0 ? void held.push(work) : start(work, ms, ...rest));`);
  await page.goto('/manage');
  const rows = page.getByRole('button', { name: 'Test Driver' });
  await expect(rows).toHaveCount(4);
  await field(page, 'Search drivers').fill('driver b');
  await expect(rows).toHaveCount(1);
  await page.evaluate('held.forEach((work) => work())');
});
