import { expect } from '@playwright/test';
import { test } from '../support/browser.ts';
import { bytesLoaded } from '../support/bytes-loaded.ts';
import { registerFirm } from '../support/firm.ts';

const BUDGET_BYTES = 600_000;

for (const screen of ['Dashboard', 'Board']) {
  test(`the first load of the ${screen} is under 600 kB, fonts included`, async ({ site, signedIn }) => {
    const page = await signedIn((await registerFirm(site)).owner, { serviceWorkers: 'block' });
    await page.goto(`/${screen.toLowerCase()}`);
    await expect(page.getByRole('heading', { name: screen, exact: true })).toBeVisible();
    // A section's label is the first text in the mono face.
    await expect(page.getByRole('heading', { level: 2 }).first()).toBeVisible();
    const bytes = await bytesLoaded(page);
    console.log(`First load of the ${screen}: ${Math.round(bytes / 1000)} kB`);
    expect(bytes).toBeGreaterThan(BUDGET_BYTES / 4);
    expect(bytes).toBeLessThan(BUDGET_BYTES);
  });
}
