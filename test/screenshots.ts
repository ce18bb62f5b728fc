// Makes the README's pictures, from a demo of its own.
import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { join } from 'node:path';
import { databaseUrlWith, dropDatabase } from '@cab/dev/database/throwaway';
import { type BrowserContextOptions, chromium, type Page } from '@playwright/test';
import { DESK, PHONE } from './support/browser.ts';
import { chromiumOptions } from './support/chromium.ts';
import { inUse } from './support/desk.ts';
import { ROOT } from './support/production.ts';
import { button, openTab } from './support/steps.ts';

const TIME_TO_DRAW_MS = 8000;

const demo = spawn(process.execPath, ['dev/server/main.ts', '--reset'], {
  cwd: ROOT,
  env: { ...process.env, DATABASE_URL: databaseUrlWith('pictures'), PORT: '0' },
  stdio: ['ignore', 'pipe', 'inherit'],
});
const ended = once(demo, 'close');

async function demoPage() {
  for await (const [text] of on(demo.stdout, 'data', { close: ['end'] })) {
    const [address] = String(text).match(/http:\S+/) ?? [];
    if (address) return address;
  }
  throw new Error('The demo did not start.');
}

const entrance = await demoPage();
const browser = await chromium.launch(chromiumOptions());

async function enter(role: string, options: BrowserContextOptions) {
  const page = await browser.newPage({ locale: 'en-GB', ...options });
  page.setDefaultTimeout(300_000);
  await page.goto(`${entrance}enter/${role}`);
  return page;
}

async function shoot(page: Page, name: string) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(TIME_TO_DRAW_MS);
  await page.screenshot({
    path: join(ROOT, `docs/screenshots/${name}.png`),
    style: '[role=log] { display: none }',
  });
}

try {
  const driver = await enter('driver', { ...PHONE, deviceScaleFactor: 1.5 });
  await button(driver, 'Allow location').click();
  await shoot(driver, 'driver-trips');
  await driver.emulateMedia({ colorScheme: 'dark' });
  await openTab(driver, 'Status');
  await shoot(driver, 'driver-status');

  const owner = await enter('owner', { ...PHONE, deviceScaleFactor: 1.5 });
  await openTab(owner, 'Reports');
  await shoot(owner, 'reports');
  await owner.emulateMedia({ colorScheme: 'dark' });
  await openTab(owner, 'Map');
  await button(owner, 'List drivers').click();
  await inUse(owner)
    .getByRole('button', { name: /Demo Driver.*On Trip/ })
    .first()
    .click();
  await shoot(owner, 'map');

  await owner.emulateMedia({ colorScheme: 'light' });
  await owner.setViewportSize(DESK.viewport);
  await owner.goto(new URL('/board', entrance).href);
  await shoot(owner, 'board');
} finally {
  await browser.close();
  demo.kill();
  await ended;
  await dropDatabase(databaseUrlWith('pictures_demo'));
}
