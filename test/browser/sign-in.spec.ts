import { expect } from '@playwright/test';
import { expectAccessible, PHONE, test } from '../support/browser.ts';
import { registerFirm } from '../support/firm.ts';
import { forgetRateLimits, newEmail } from '../support/site.ts';
import { askForCode, enterCode } from '../support/sign-in.ts';

test('a newcomer signs in, registers with the device’s region, and is asked for a first driver', async ({
  site,
  newDevice,
}) => {
  const page = await newDevice({ ...PHONE, timezoneId: 'Europe/Berlin', locale: 'en-US' });
  const email = newEmail();
  await page.goto('/');
  await askForCode(page, site, email);
  await enterCode(page, '0000 0000');
  await expect(page.getByLabel('Code', { exact: true })).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await enterCode(page, site.mailbox.codeFor(email));

  await page.getByRole('button', { name: 'Register a company' }).click();
  await expect(page.getByRole('combobox', { name: 'Country' })).toHaveText('Germany');
  await expect(page.getByRole('combobox', { name: 'Time zone' })).toContainText('Berlin');
  await page.getByRole('combobox', { name: 'Country' }).click();
  await page.getByRole('searchbox').fill('finl');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Finland' }).click();
  await expect(page.getByRole('combobox', { name: 'Time zone' })).toContainText('Helsinki');
  await page.getByLabel('Company name').fill('Test Taksi');
  await page.getByLabel('Contact phone').fill('09 1234567');
  await page.getByRole('button', { name: 'Register', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Add your first driver' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^0 / })).toHaveCount(8);
  await expect(page).toHaveURL('/dashboard');
  await expectAccessible(page);
});

test('sign-in says when it is unavailable, and sends another code after a minute', async ({
  site,
  newDevice,
}) => {
  const page = await newDevice();
  const email = newEmail();
  await page.clock.install();
  await page.goto('/');
  await page.getByLabel('Email').fill(email);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Sign-in unavailable, retry')).toBeVisible();

  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('button', { name: /Resend in/ })).toBeDisabled();
  const first = site.mailbox.codeFor(email);
  await forgetRateLimits(site);
  await page.clock.fastForward('01:01');
  await page.getByRole('button', { name: 'Resend code' }).click();
  await expect.poll(() => site.mailbox.codeFor(email)).not.toBe(first);
});

test('a reload keeps the code step for as long as the code is awaited', async ({ site, newDevice }) => {
  const page = await newDevice(PHONE);
  const email = newEmail();
  const afterReload = async (heading: string) => {
    await page.reload();
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  };
  await page.clock.install();
  await page.goto('/');
  await askForCode(page, site, email);
  await page.getByRole('button', { name: 'Change email' }).click();
  await afterReload('Sign in');
  await askForCode(page, site, email);
  await page.clock.fastForward('10:01');
  await afterReload('Sign in');

  await askForCode(page, site, email);
  await afterReload('Check your email');
  await enterCode(page, site.mailbox.codeFor(email));
  await expect(page).toHaveURL('/welcome');
  expect(await page.evaluate('JSON.stringify(history.state)')).not.toContain(email);
});

test('an invite link leads through sign-in into the company, and removal shuts the dispatcher out at once', async ({
  site,
  newDevice,
  signedIn,
}) => {
  const firm = await registerFirm(site);
  const owner = await signedIn(firm.owner, { permissions: ['clipboard-read', 'clipboard-write'] });
  await owner.goto('/staff');
  await owner.getByRole('button', { name: 'Invite someone' }).click();
  await owner.getByLabel('Name').fill('Test Dispatcher');
  await owner.keyboard.press('Enter');
  await owner.getByRole('button', { name: 'Copy link' }).click();
  await expectAccessible(owner);

  const page = await newDevice();
  const email = newEmail();
  await page.goto(await owner.evaluate<string>('navigator.clipboard.readText()'));
  await askForCode(page, site, email);
  await enterCode(page, site.mailbox.codeFor(email));
  await page.getByRole('button', { name: 'Join', exact: true }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('An owner can change these.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete company' })).toBeHidden();

  await expect(owner.getByRole('dialog').getByText(email)).toBeVisible();
  await owner.getByRole('button', { name: 'Remove from staff' }).click();
  await owner.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByText(`${email} is not part of a company.`)).toBeVisible();
});

test('nothing of one company stays in the browser for the next user', async ({ site, signedIn }) => {
  const [first, second] = [await registerFirm(site), await registerFirm(site)];
  await first.inviteDriver({ name: 'Test Driver Private' });
  const page = await signedIn(first.owner);
  const stored = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await page.goto('/manage');
  await expect.poll(stored).toContain('Test Driver Private');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await askForCode(page, site, second.owner.email);
  expect(await stored()).not.toMatch(/Test Driver Private|example\.com/);

  await enterCode(page, site.mailbox.codeFor(second.owner.email));
  await expect(page).toHaveURL('/dashboard');
  await page.getByRole('tab', { name: 'Manage' }).click();
  await expect(page.getByText('No drivers yet')).toBeVisible();
});

test('an owner changes the settings, deletes the company, and then the account', async ({
  site,
  signedIn,
}) => {
  const page = await signedIn((await registerFirm(site)).owner, { colorScheme: 'dark' });
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Edit company settings' }).click();
  await page.getByRole('radio', { name: 'Kilometres' }).click();
  await page.getByLabel('Late after').fill('soon');
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Late after')).toHaveAccessibleDescription(/whole minutes/);
  await expectAccessible(page);
  await page.getByLabel('Late after').fill('17');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/settings');
  await expect(page.getByText('17 min')).toBeVisible();
  await expect(page.getByText('Kilometres')).toBeVisible();

  await page.getByRole('button', { name: 'Delete company' }).click();
  await page.getByLabel('Company name').fill('Another name');
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Company name')).toHaveAttribute('aria-invalid', 'true');
  await page.getByLabel('Company name').fill('Test Cabs');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
