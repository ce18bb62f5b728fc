import type { Page } from '@playwright/test';

/** The page, scripts, styles and fonts as they were sent, without the map's and without data. */
export async function bytesLoaded(page: Page) {
  const files = await page.evaluate<{ name: string; encodedBodySize?: number }[]>(
    'document.fonts.ready.then(() => performance.getEntries().map((entry) => entry.toJSON()))',
  );
  return files
    .filter(({ name }) => !/\/api\/|maplibre-gl.*js$|BrowserCanvas|\/map\/icons\//.test(name))
    .reduce((sum, { encodedBodySize = 0 }) => sum + encodedBodySize, 0);
}
