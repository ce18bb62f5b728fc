import { AxeBuilder } from '@axe-core/playwright';
import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';
import { withoutAddressBar } from './chromium.ts';
import type { Firm } from './firm.ts';
import { importTown, type Production, startProduction } from './production.ts';
import { mailedCode, newEmail } from './site.ts';

export const PHONE = { viewport: { width: 390, height: 844 } };
export const DESK = { viewport: { width: 1440, height: 900 } };
/** A phone in the made-up town's High Street, whose user lets it share its location. */
export const DRIVER_PHONE = {
  ...PHONE,
  permissions: ['geolocation'],
  geolocation: { latitude: 52.5999, longitude: -0.9083, accuracy: 8 },
};

interface Fixtures {
  /** A page in a browser of its own, signed out and not yet at any address. */
  newDevice(options?: BrowserContextOptions): Promise<Page>;
  /** The same, with this user's session cookie. */
  signedIn(user: { email: string }, options?: BrowserContextOptions): Promise<Page>;
  /** A new driver of the firm, joined in a browser and on no phone, so that the browser tracks. */
  browserDriver(
    firm: Firm,
    fields?: object,
    options?: BrowserContextOptions,
  ): Promise<{ page: Page; id: string; name: string; email: string }>;
}

/** Collects what fails any test: an uncaught error, a breach of the content security policy, a request to another host. */
function watch(context: BrowserContext, ownHost: string, faults: string[]) {
  const check = (address: string) => {
    if (/^(http|ws)/.test(address) && new URL(address).host !== ownHost) faults.push(`Request to ${address}`);
  };
  context.on('request', (request) => check(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => check(socket.url())));
  context.on('weberror', (error) => faults.push(error.error().stack || error.error().message));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
  });
}

/** Each worker has one production server with the made-up town. Each test registers its own firm on it. */
export const test = base.extend<Fixtures, { site: Production }>({
  launchOptions: [
    async ({ launchOptions }, use) => use(await withoutAddressBar(launchOptions)),
    { scope: 'worker' },
  ],

  site: [
    async ({}, use) => {
      const site = await startProduction();
      await importTown(site);
      await use(site);
      await site.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  newDevice: async ({ browser, site }, use) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await use(async (options) => {
      const context = await browser.newContext({ baseURL: site.url, ...DESK, ...options });
      contexts.push(context);
      watch(context, new URL(options?.baseURL ?? site.url).host, faults);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },

  signedIn: ({ newDevice, site }, use) =>
    use(async ({ email }, options) => {
      const page = await newDevice(options);
      const data = { email, code: await mailedCode(site, email), cookie: true };
      await expect(
        await page.request.post('/api/v1/auth/session', {
          data,
          headers: { origin: options?.baseURL ?? site.url },
        }),
      ).toBeOK();
      return page;
    }),

  browserDriver: ({ signedIn, site }, use) =>
    use(async (firm, fields, options) => {
      const { id, name, inviteCode } = await firm.inviteDriver(fields);
      const email = newEmail();
      const page = await signedIn({ email }, { ...DRIVER_PHONE, ...options });
      await expect(
        await page.request.post('/api/v1/join', {
          data: { code: inviteCode },
          headers: { origin: site.url },
        }),
      ).toBeOK();
      return { page, id, name, email };
    }),
});

/** Fails on anything that axe rates serious or critical. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`)),
  ).toEqual([]);
}
