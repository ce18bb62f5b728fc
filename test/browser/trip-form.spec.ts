import { customers } from '@cab/core/customers/schema';
import { expect, type Page } from '@playwright/test';
import { expectAccessible, PHONE, test } from '../support/browser.ts';
import { book, driverOnDuty, field, fromPhone, inMinutes, inUse, keys, openTrips } from '../support/desk.ts';
import { registerFirm } from '../support/firm.ts';

const save = (page: Page) => inUse(page).getByRole('button', { name: 'Save', exact: true }).click();

test('a fast typist never books a guessed caller, address, time or driver', async ({ site, signedIn }) => {
  const firm = await registerFirm(site);
  const [, offDuty] = await Promise.all([driverOnDuty(firm, 2), driverOnDuty(firm, 1)]);
  await fromPhone(offDuty, { type: 'status', status: 'not_available' });
  for (const name of ['Test Guest A', 'Test Guest B']) {
    await firm.owner.call(customers.create, { body: { name, phone: '020 7946 0999' } });
  }
  const page = await signedIn(firm.owner);
  await page.goto('/trips/form');
  await expect(field(page, 'Phone')).toBeFocused();

  await keys(page, '02079460999⏎⏎hotle⏎qqqq yard⏎20⏎test driver⏎⏎');
  await expect(inUse(page).getByRole('alert')).toHaveText([
    "Enter the customer's name.",
    'Pick an address from the list, drop a pin, or use it as typed.',
    'Pick an address from the list, drop a pin, or use it as typed.',
    'Type a time such as 0630, or +20 for in 20 minutes.',
    'Pick a driver from the list, or clear this.',
  ]);
  expect(await openTrips(firm)).toEqual([]);
  await expectAccessible(page);

  await page.getByRole('option', { name: 'Test Guest B' }).click();
  await field(page, 'Pickup').click();
  await page.getByRole('option', { name: 'Railway Hotel' }).click();
  await page.getByRole('option', { name: 'Use as typed' }).click();
  await field(page, 'Time').fill('+20');
  await field(page, 'Driver').fill('');
  await expect(page.getByRole('option')).toHaveText([
    /Test Driver 02.*away.*4 seats.*Available/,
    /Test Driver 01.*Not Available/,
  ]);
  await page.getByRole('option', { name: 'Test Driver 01' }).click();
  await expect(field(page, 'Car')).toHaveValue('TEST 01');
  await expect(inUse(page).getByRole('status')).toContainText('off duty');
  await save(page);

  await expect(page.getByText('Trip booked: Test Guest B')).toBeVisible();
  const trips = await openTrips(firm);
  expect(trips).toMatchObject([
    { pickupLat: expect.closeTo(52.6059, 3), dropText: 'qqqq yard', dropLat: null },
  ]);
  expect(trips[0]!.scheduledAt > inMinutes(18) && trips[0]!.scheduledAt <= inMinutes(20)).toBe(true);
});

test("a time is the company's: a skipped one is refused, and a doubled one is asked about", async ({
  site,
  signedIn,
}) => {
  const firm = await registerFirm(site);
  const { id } = await book(firm, 'Test Customer A', { flightNumber: 'TS 1', passengers: 2 });
  const page = await signedIn(firm.owner, { ...PHONE, timezoneId: 'Asia/Tokyo' });
  await page.goto(`/trips/${id}`);
  await page.getByRole('button', { name: 'Book return' }).click();

  await field(page, 'Time').fill('0130');
  await field(page, 'Date').fill('2090-03-26');
  await save(page);
  await expect(inUse(page).getByRole('alert')).toHaveText(
    'There is no 01:30 on that day: the clocks go forward past it.',
  );
  await field(page, 'Date').fill('2090-10-29');
  await expect(inUse(page).getByRole('alert')).toHaveText('01:30 occurs twice on that day. Choose which.');
  await page.getByRole('radio', { name: 'After' }).click();
  await inUse(page).getByRole('button', { name: 'Save' }).dblclick();

  await expect(page.getByText('Trip booked')).toBeVisible();
  expect(await openTrips(firm)).toMatchObject([
    { id },
    {
      scheduledAt: '2090-10-29T01:30:00.000Z',
      pickupText: 'Corn Exchange',
      dropText: '12 High Street',
      passengers: 2,
      flightNumber: null,
    },
  ]);
});

test('a series is booked from a pin with a fare, and is edited or cancelled from any trip on', async ({
  site,
  signedIn,
}) => {
  const firm = await registerFirm(site);
  await firm.owner.call(customers.create, { body: { name: 'Test School', phone: '020 7946 0998' } });
  const page = await signedIn(firm.owner, { serviceWorkers: 'block' });
  const pressed = Promise.withResolvers<void>();
  await page.route('**/maplibre-gl-*.js', (route) => pressed.promise.then(() => route.continue()));
  await page.goto('/trips');
  await page.getByRole('button', { name: 'New trip' }).click();
  await expect(field(page, 'Phone')).toBeFocused();

  await keys(page, '020 7946 0997⏎Test Pupil⏎Rear gate');
  await page.getByRole('option', { name: 'Drop a pin' }).click();
  await page.getByRole('button', { name: 'Pin the centre' }).click();
  await expect(page.getByRole('button', { name: 'Pin the centre' })).toHaveAttribute('aria-busy', 'true');
  pressed.resolve();
  await page.getByRole('button', { name: 'Use this pin' }).click();
  await field(page, 'Drop').fill('wrenford college');
  await keys(page, '⏎8am');
  await field(page, 'Date').fill('2090-03-20');
  await field(page, 'Fare (GBP)').fill('£12,50');
  await page.getByRole('radio', { name: 'Account' }).click();
  await field(page, 'Bill to').fill('school');
  await page.getByRole('option', { name: 'Test School' }).click();
  await page.getByRole('switch', { name: 'Repeat this trip' }).click();
  await field(page, 'Until').fill('2090-03-31');
  await save(page);
  await expect(inUse(page).getByRole('alert')).toHaveText('Choose at least one day of the week.');
  for (const name of ['Mon', 'Fri']) await page.getByRole('checkbox', { name }).click();
  await expect(page.getByText('4 trips.')).toBeVisible();
  await save(page);

  await expect(page.getByRole('button', { name: 'Test Pupil' })).toHaveCount(1);
  const series = await openTrips(firm);
  expect(series.map(({ scheduledAt }) => scheduledAt.slice(5, 16))).toEqual([
    '03-20T08:00',
    '03-24T08:00',
    '03-27T07:00',
    '03-31T07:00',
  ]);
  expect(series[3]).toMatchObject({
    pickupText: 'Rear gate',
    pickupLat: expect.closeTo(52.6, 1),
    fare: 12.5,
    payment: 'account',
    billToName: 'Test School',
  });

  await page.getByRole('button', { name: 'Test Pupil' }).click();
  await page.getByRole('button', { name: 'All trips of this series' }).click();
  await page.getByRole('button', { name: '24 Mar 2090' }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('radio', { name: 'All that follow too' }).click();
  await field(page, 'Notes').fill('Booster seat');
  await page.keyboard.press('Control+Enter');
  await expect(page.getByRole('list', { name: 'Timeline' })).toContainText('Notes: Booster seat');

  await page.getByRole('button', { name: '27 Mar 2090' }).click();
  await page.getByRole('button', { name: 'Cancel trip' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('radio', { name: 'All that follow too' }).click();
  await dialog.getByRole('button', { name: 'Cancel trip' }).click();
  await expect(dialog.getByRole('alert')).toHaveText('Choose a reason, or write one.');
  await dialog.getByRole('radio', { name: 'Customer cancelled' }).click();
  await dialog.getByRole('button', { name: 'Cancel trip' }).click();
  await expect(dialog).toBeHidden();
  expect((await openTrips(firm)).map(({ notes }) => notes)).toEqual(['', 'Booster seat']);
});
