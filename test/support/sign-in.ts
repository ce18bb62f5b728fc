import { expect, type Page } from '@playwright/test';
import { forgetRateLimits, type Site } from './site.ts';

export async function askForCode(page: Page, site: Site, email: string) {
  await forgetRateLimits(site);
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}

export async function enterCode(page: Page, code: string | undefined) {
  await page.getByLabel('Code', { exact: true }).fill(code!);
  await page.keyboard.press('Enter');
}
