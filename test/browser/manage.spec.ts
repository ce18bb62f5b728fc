import { drivers } from '@cab/core/fleet/drivers';
import { savedPlaces } from '@cab/core/places/schema';
import { createTrip, listTrips } from '@cab/core/trips/endpoints';
import { expect } from '@playwright/test';
import { expectAccessible, PHONE, test } from '../support/browser.ts';
import { type Firm, newPhone, registerFirm } from '../support/firm.ts';
import { importSheet } from '../support/sheets.ts';
import { refusalOf } from '../support/site.ts';

function book(firm: Firm, fields: object) {
  const customer = { name: 'Test Customer A', phone: newPhone() };
  const body = {
    customer,
    pickupText: 'Depot',
    dropText: 'Station',
    scheduledAt: new Date().toISOString(),
    ...fields,
  };
  return firm.owner.call(createTrip, { body });
}

test('a wrong number is marked beside its field, and a double tap on Save makes one driver with an invite', async ({
  site,
  signedIn,
}) => {
  const firm = await registerFirm(site);
  const page = await signedIn(firm.owner, PHONE);
  await page.goto('/manage');
  await page.getByRole('button', { name: 'Add driver' }).click();
  await page.getByLabel('Name').fill('Test Driver A');
  await page.getByLabel('Phone').fill('12345');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByLabel('Phone')).toHaveAccessibleDescription(/valid phone number/);
  await expect(page.getByLabel('Phone')).toBeFocused();

  await page.getByLabel('Phone').fill('020 7946 0123');
  await page.getByRole('button', { name: 'Save' }).dblclick();
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  const { items } = await firm.owner.call(drivers.list);
  expect(items).toMatchObject([
    { phone: '+442079460123', inviteCode: await page.getByTestId('invite-code').textContent() },
  ]);
  await expectAccessible(page);

  await page.reload();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Manage' }).click();
  await expect(page.getByRole('button', { name: /Test Driver A.*Not joined/ })).toBeVisible();
  await expectAccessible(page);
});

test('typing outlives a live update, Back asks before discarding it, and a colleague’s change stays', async ({
  site,
  signedIn,
}) => {
  const firm = await registerFirm(site);
  const { id } = await firm.inviteDriver({ name: 'Test Driver A' });
  const car = await firm.addCar({ plate: 'ZX 99' });
  const page = await signedIn(firm.owner);
  await page.goto('/manage');
  await page.getByRole('button', { name: 'Test Driver A' }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Name').fill('Test Driver B');
  await firm.owner.call(drivers.update, { params: { id }, body: { licenceNo: 'L-7' } });

  await page.goBack();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page).toHaveURL(`/drivers/form?id=${id}`);
  await page.getByRole('combobox', { name: 'Usual car' }).fill('zx');
  await expect(page.getByRole('option', { name: 'ZX 99', selected: true })).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Test Driver B' })).toBeVisible();
  expect(await firm.owner.call(drivers.get, { params: { id } })).toMatchObject({
    licenceNo: 'L-7',
    carId: car.id,
  });
});

test('a car with trips is archived, and typing its plate again offers Restore', async ({
  site,
  signedIn,
}) => {
  const firm = await registerFirm(site);
  await book(firm, { carId: (await firm.addCar({ plate: 'AB12CD' })).id });
  const page = await signedIn(firm.owner, { colorScheme: 'dark' });
  await page.goto('/manage/cars');
  await page.getByRole('button', { name: 'AB12CD' }).click();
  await page.getByRole('button', { name: 'Delete car' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No cars yet')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Add car' }).click();
  await page.getByLabel('Plate').fill('ab-12 cd');
  await page.getByLabel('Model').fill('Test Estate');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Restore AB12CD' }).click();
  await expect(page.getByRole('button', { name: 'AB12CD Test Saloon' })).toBeVisible();
});

test('a driver is found by search, and deleting counts the trips that lose their driver', async ({
  site,
  signedIn,
}) => {
  const firm = await registerFirm(site);
  const { id } = await firm.inviteDriver({ name: 'Test Müller' });
  await firm.inviteDriver({ name: 'Test Other' });
  await book(firm, { driverId: id });
  await book(firm, { driverId: id });
  const page = await signedIn(firm.owner, PHONE);
  await page.goto('/manage');
  await expect(page.getByRole('button', { name: 'Test Other' })).toBeVisible();
  await page.getByRole('searchbox').fill('mull');
  await expect(page.getByRole('button', { name: 'Test Other' })).toBeHidden();
  await page.getByRole('button', { name: 'Test Müller' }).click();
  await page.getByRole('button', { name: 'Delete driver' }).click();
  await expect(page.getByRole('dialog')).toContainText('2 assigned trips go back to Unassigned.');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Nothing matches')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Archived' }).click();
  await expect(page.getByRole('button', { name: /Test Müller.*Archived/ })).toBeVisible();
});

test('a saved place needs a position, and takes it from the address search', async ({ site, signedIn }) => {
  const firm = await registerFirm(site);
  const page = await signedIn(firm.owner);
  await page.goto('/places');
  await page.getByRole('button', { name: 'Add place' }).click();
  await page.getByLabel('Name').fill('Depot');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Pick an address from the list, or drop a pin.')).toBeVisible();
  await page.getByRole('combobox', { name: 'Address' }).fill('12 mill road');
  await page.getByRole('option', { name: '12 Mill Road' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Depot 12 Mill Road' })).toBeVisible();
  expect((await firm.owner.call(savedPlaces.list)).items).toMatchObject([{ lat: expect.closeTo(52.587) }]);
});

test('a long list loads as it scrolls, and keeps its place behind a record and through a change', async ({
  site,
  signedIn,
}) => {
  const firm = await registerFirm(site);
  const rows = Array.from({ length: 120 }, (_, n) => `Test Customer ${100 + n},020 7946 0${100 + n}`);
  await importSheet(firm.owner, 'customers', ['Name,Phone', ...rows].join('\n'));
  const page = await signedIn(firm.owner, PHONE);
  await page.goto('/manage/customers');
  await page.getByRole('button', { name: 'Test Customer 101' }).hover();
  const last = page.getByRole('button', { name: 'Test Customer 219' });
  await expect(async () => {
    await page.mouse.wheel(0, 9000);
    await expect(last).toBeInViewport({ timeout: 200 });
  }).toPass();

  await last.click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Name').fill('Test Customer 219 Renamed');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Renamed' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Renamed' })).toBeInViewport();
});

test('the office clocks a driver off, and a lost phone gets a new invite and loses access', async ({
  site,
  signedIn,
}) => {
  const firm = await registerFirm(site);
  const driver = await firm.addDriver();
  const page = await signedIn(firm.owner, PHONE);
  await page.goto(`/drivers/${driver.id}`);
  await page.getByRole('button', { name: 'Clock off' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Clock off' }).click();
  await expect(page.getByRole('main').getByText('Not Available')).toBeVisible();

  await page.getByRole('button', { name: 'Lost phone' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'New invite' }).click();
  await expect(page.getByTestId('invite-code')).toHaveText(/^\w{8}$/);
  expect([401, 403]).toContain((await refusalOf(driver.call(listTrips))).status);
});
