import { customers } from '@cab/core/customers/schema';
import { cars } from '@cab/core/fleet/cars';
import { expect, type Page } from '@playwright/test';
import { expectAccessible, PHONE, test } from '../support/browser.ts';
import { registerFirm } from '../support/firm.ts';
import { askForCode, enterCode } from '../support/sign-in.ts';

function opensOffline(page: Page) {
  return expect.poll(() => page.evaluate('navigator.serviceWorker.controller?.state')).toBe('activated');
}

test('offline, the office keeps its last data across a restart, and its writes wait and then go once', async ({
  site,
  signedIn,
}) => {
  const firm = await registerFirm(site);
  await firm.owner.call(customers.create, { body: { name: 'Test Customer A', phone: '020 7946 0101' } });
  const page = await signedIn(firm.owner, PHONE);
  await page.goto('/manage/customers');
  await opensOffline(page);
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState({ indexedDB: true })))
    .toContain('Test Customer A');

  await page.context().setOffline(true);
  await expect(page.getByText('Offline — data may be stale')).toBeVisible();
  await page.getByRole('button', { name: 'Test Customer A' }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Name').fill('Test Customer B');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: '1 not sent yet' })).toBeVisible();

  await page.goto('/manage/customers');
  await expect(page.getByText('Offline — data may be stale')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Test Customer A' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Test Customer B Not sent yet' })).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: 'Test Customer B 020' })).toBeVisible();
  await expect(page.getByText(/Offline|not sent yet/i)).toHaveCount(0);
  expect((await firm.owner.call(customers.list)).items).toMatchObject([{ name: 'Test Customer B' }]);
});

test('signing out offline warns of unsent work, ends the session later, and keeps the work for that user', async ({
  site,
  signedIn,
}) => {
  const firm = await registerFirm(site);
  const page = await signedIn(firm.owner);
  await page.goto('/cars/form');
  await opensOffline(page);
  await page.getByLabel('Plate').fill('AB12 CDE');
  await page.getByLabel('Model').fill('Test Minibus');
  await page.context().setOffline(true);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: '1 not sent yet' })).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toContainText('1 of your changes is not sent yet');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(() => page.context().cookies()).toEqual([]);
  expect((await firm.owner.call(cars.list)).items).toEqual([]);
  await askForCode(page, site, firm.owner.email);
  await enterCode(page, site.mailbox.codeFor(firm.owner.email));
  await expect.poll(async () => (await firm.owner.call(cars.list)).items).toHaveLength(1);
});

test('a write that is refused after waiting comes back with its typing', async ({ site, signedIn }) => {
  const firm = await registerFirm(site);
  const page = await signedIn(firm.owner);
  await page.goto('/cars/form');
  await page.getByLabel('Plate').fill('AB12 CDE');
  await page.getByLabel('Model').fill('Test Minibus');
  await page.context().setOffline(true);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: '1 not sent yet' })).toBeVisible();
  await firm.addCar({ plate: 'AB12CDE' });

  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Review' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Edit and resend' }).click();
  await expect(page).toHaveURL(/unsentId/);
  await page.reload();
  await expect(page.getByLabel('Model')).toHaveValue('Test Minibus');
  await page.getByLabel('Plate').fill('AB12 CDF');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Car saved.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Review' })).toBeHidden();
  expect((await firm.owner.call(cars.list)).items).toHaveLength(2);
});
