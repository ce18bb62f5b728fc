import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The system's Chromium: the one that CHROMIUM names, or the first on PATH. */
export function chromiumOptions(): LaunchOptions {
  const onPath = NAMES.flatMap((name) =>
    (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name)),
  );
  const executablePath = process.env.CHROMIUM || onPath.find((path) => existsSync(path));
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its executable.');
  // Software WebGL, so that the map is drawn on a machine with no GPU.
  return { executablePath, args: ['--enable-unsafe-swiftshader'] };
}

/** For each context Chromium loads two hidden pages for its address bar, which cost about as much as the app. */
export async function withoutAddressBar(options: LaunchOptions): Promise<LaunchOptions> {
  // Only the last such switch counts, and Playwright's own keeps Chromium from calling Google, so ours extends it.
  const probe = await chromium.launchServer({ ...options, host: '127.0.0.1' });
  const disabled = probe.process().spawnargs.findLast((arg) => arg.startsWith('--disable-features='));
  await probe.close();
  return { ...options, args: [...options.args!, `${disabled},WebUIOmniboxPopup,WebUIOmniboxAimPopup`] };
}
