import { expect } from '@playwright/test';
import { PHONE, test } from '../support/browser.ts';
import { inMinutes, inUse, regular } from '../support/desk.ts';
import { registerFirm } from '../support/firm.ts';

test('the warning of missing fares leads to just those trips', async ({ site, signedIn }) => {
  const firm = await registerFirm(site);
  const driver = await firm.inviteDriver();
  await regular(firm, 'Test Customer A', driver.id, { fare: 0 });
  await regular(firm, 'Test Customer B', driver.id);
  const page = await signedIn(firm.owner, PHONE);
  const [from, to] = [-4, 0].map((days) => inMinutes(days * 1440).slice(0, 10));
  await page.goto(`/reports?from=${from}&to=${to}`);
  await expect(page.getByText('1 completed trip has no fare yet.')).toBeVisible();

  await page.getByRole('button', { name: 'Show trips with no fare' }).click();
  const rows = inUse(page).getByRole('button', { name: 'Test Customer' });
  await expect(rows).toHaveText([/Test Customer B/]);
  await page.getByRole('button', { name: 'Remove filter: No fare' }).click();
  await expect(rows).toHaveCount(2);
});
