import { readFile } from 'node:fs/promises';
import { addDays, dayOf, MINUTE, periodOf, toInstant } from '@cab/core/time/calendar';
import { listTrips } from '@cab/core/trips/endpoints';
import { recordAsDone } from '@cab/core/trips/repairs';
import { expect, type Page } from '@playwright/test';
import writeWorkbook from 'write-excel-file/node';
import { expectAccessible, test } from '../support/browser.ts';
import { registerFirm } from '../support/firm.ts';

const DRIVERS =
  'Drivers 2031\n\nFirst name,Surname,Mobile,Badge No\nTest,Driver A,020 7946 0001,0017\nTest,Driver B,020 7946 0002,0018';
const CARS = [
  ['Reg', 'Make', 'Model', 'Seats', 'Driver'],
  ['TE51 AAA', 'Test', 'Saloon', 4, 'Test Driver A'],
  ['TE51 BBB', 'Test', 'Van', 8, 'Test Driver B'],
];
const CUSTOMERS =
  'Company;Tel\nTest Hôtel;020 7946 0100\nTest School;020 7946 0200\nTest Surgery;4,42079E+11';

/** Weekday from Monday, driver, pence, payment, payer. */
const JOBS = [
  [0, 'Test Driver A', 4850, 'Account', 'Test Hôtel'],
  [0, 'Test Driver B', 1210, 'Cash', ''],
  [2, 'Test Driver A', 720, 'Cash', ''],
  [3, 'Test Driver B', 101_205, 'Account', 'Test Hôtel'],
  [4, 'Test Driver A', 1999, 'Card', ''],
  [6, 'Test Driver B', 3333, 'Account', 'Test School'],
] as const;

const pounds = (pence: number) =>
  (pence / 100).toLocaleString('en-GB', { style: 'currency', currency: 'GBP' });

/** The sum of the jobs that have all of these values, worked out apart from the product. */
function sumOf(...values: string[]) {
  const jobs = JOBS.filter((job) => values.every((value) => job.some((cell) => cell === value)));
  return pounds(jobs.reduce((sum, job) => sum + job[2], 0));
}

function bookingsFrom(monday: string) {
  const rows = JOBS.map(([weekday, driver, pence, payment, payer], index) => {
    const pickup = index === 0 ? 'Crwn Hotel' : '12 High Street';
    return [
      addDays(monday, weekday),
      `${9 + index}:30`,
      `Test Guest ${index}`,
      '020 7946 0300',
      pickup,
      'Wrenford Airport',
      driver,
      `"${pounds(pence)}"`,
      payment,
      payer,
    ];
  });
  return ['Date,Time,Passenger,Phone,Collect at,Where they go,Driver,Price,Paid by,Bill to', ...rows].join(
    '\n',
  );
}

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function chooseFile(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

async function select(page: Page, name: string, option: string) {
  await page.getByRole('combobox', { name }).fill(option);
  await page.getByRole('option', { name: option }).first().click();
}

async function finish(page: Page, what: string) {
  await button(page, 'Continue').click();
  await button(page, `Import ${what}`).click();
  await expect(page.getByText(new RegExp(`^${what} (added|booked)$`))).toBeVisible();
}

async function downloaded(page: Page, name: string) {
  const download = page.waitForEvent('download');
  await button(page, name).click();
  return readFile(await (await download).path(), 'utf8');
}

test("a new company goes from four sheets to a week's statements", async ({ site, signedIn }) => {
  const { owner, company } = await registerFirm(site);
  const week = periodOf(addDays(dayOf(Date.now(), company.timezone), -14), 'week');
  const page = await signedIn(owner);
  await page.goto('/import');

  await test.step('drivers from CSV, and cars from a workbook', async () => {
    await chooseFile(page, 'drivers.csv', Buffer.from(DRIVERS));
    await finish(page, '2 drivers');
    await button(page, 'Import cars next').click();
    await chooseFile(page, 'cars.xlsx', await writeWorkbook(CARS).toBuffer());
    await finish(page, '2 cars');
  });

  await test.step("customers in Excel's encoding, one of them rejected", async () => {
    await button(page, 'Import customers next').click();
    await chooseFile(page, 'accounts.csv', Buffer.from(CUSTOMERS, 'latin1'));
    await select(page, 'Encoding', 'Windows-1252');
    await finish(page, '2 customers');
    expect(await downloaded(page, 'Download rejected rows')).toMatch(
      /Test Surgery;.*spreadsheet has shortened/,
    );
  });

  await test.step('bookings with an unknown column and a doubtful address', async () => {
    await button(page, 'Import bookings next').click();
    await chooseFile(page, 'bookings.csv', Buffer.from(bookingsFrom(week.from)));
    await expect(page.getByText('Still needed: Drop')).toBeVisible();
    await expectAccessible(page);
    await select(page, 'Where they go', 'Drop');
    await button(page, 'Continue').click();
    await expect(page.getByRole('radio', { name: 'Keep as typed' })).toBeChecked();
    await page.getByRole('radio', { name: 'The Crown Hotel' }).click();
    await expectAccessible(page);
    await button(page, 'Continue').click();
    await expect(page.getByTestId('row-2')).toContainText(
      /The Crown Hotel.*Test Driver A.*£48\.50.*Bill to Test Hôtel/,
    );
    await expectAccessible(page);
    expect((await owner.call(listTrips)).items).toEqual([]);
    await button(page, 'Import 6 trips').click();
    await expect(page.getByText('6 trips booked')).toBeVisible();
  });

  await page.goto('/reports');
  await expect(page.getByText('No trips in this period')).toBeVisible();
  for (const { id, scheduledAt } of (await owner.call(listTrips)).items) {
    const endedAt = toInstant(Date.parse(scheduledAt) + 25 * MINUTE);
    await owner.call(recordAsDone, { params: { id }, body: { startedAt: scheduledAt, endedAt } });
  }
  await page.getByRole('radio', { name: 'Other dates' }).click();
  await page.getByLabel('First day').fill(week.from);
  await page.getByLabel('Last day').fill(week.to);
  await button(page, 'Show').click();

  async function expectTakings(...of: string[]) {
    await expect(page.getByRole('group', { name: 'Total' })).toContainText(sumOf(...of));
    for (const name of ['Cash', 'Card', 'Account'])
      await expect(page.getByRole('group', { name })).toContainText(sumOf(name, ...of));
  }
  await expectTakings();
  await expect(page.getByRole('group', { name: 'On trip' })).toContainText('2 h 30 min');
  await expectAccessible(page);
  expect(await downloaded(page, 'Export')).toContain('Test Driver A,3,0,0,75,25,100,7.2,19.99,48.5,0,75.69,');

  for (const name of ['Test Driver A', 'Test Driver B', 'Test School', 'Test Hôtel']) {
    if (name === 'Test School') await page.getByRole('radio', { name: 'Customers' }).click();
    await button(page, `Statement for ${name}`).click();
    await expect(button(page, 'Print')).toBeVisible();
    await expectTakings(name);
    if (name !== 'Test Hôtel') await button(page, 'Back').click();
  }
  await expectAccessible(page);
  await button(page, 'Print').click();
  await expect(page.frameLocator('iframe').locator('.total')).toContainText(sumOf('Test Hôtel'));

  await page.goto(`/reports?from=${week.from}&to=${week.to}`);
  await page.getByRole('button', { name: /^Test Driver A/ }).click();
  await expect(page.getByRole('button', { name: /Test Guest/ })).toHaveCount(3);
});
