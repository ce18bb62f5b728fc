import { spawn } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import getPort from 'get-port';
import { DRIVER_PHONE, test } from '../support/browser.ts';
import { doMainJob } from '../support/main-job.ts';
import { ROOT, startServerProcess } from '../support/production.ts';

// For localhost Caddy signs its own certificate. These options keep it off the network and out of the trust store.
const CONFINED =
  '{\n admin off\n skip_install_trust\n auto_https disable_redirects\n default_bind 127.0.0.1\n}\n';

test("the main job runs over HTTPS and WSS behind Caddy, with the manual's config", async ({
  site,
  newDevice,
}, { outputDir }) => {
  test.setTimeout(300_000);
  await using cleanUp = new AsyncDisposableStack();
  const PUBLIC_URL = `https://localhost:${await getPort()}`;
  const server = await startServerProcess({ ...site.environment, PUBLIC_URL, TRUST_PROXY: 'loopback' });
  cleanUp.defer(async () => void (await server.stop()));

  const config = test.info().outputPath('Caddyfile');
  await writeFile(config, `${CONFINED}import ${join(ROOT, 'deploy/Caddyfile')}\n`);
  const env = { PATH: process.env.PATH, HOME: outputDir, PUBLIC_URL, UPSTREAMS: new URL(server.url).host };
  cleanUp.use(spawn('caddy', ['run', '--config', config], { env, stdio: 'ignore' }));

  const secure = { baseURL: PUBLIC_URL, ignoreHTTPSErrors: true };
  const owner = await newDevice({ ...secure, timezoneId: 'Europe/Dublin' });
  const driver = await newDevice({ ...secure, ...DRIVER_PHONE });
  await expect(async () => expect(await owner.request.get('/api/v1/health')).toBeOK()).toPass();
  const socket = owner.waitForEvent('websocket');
  await doMainJob(site, owner, driver, {
    pickup: { typed: '12 high st', found: /12 High Street/ },
    drop: { typed: 'XWR', found: /Wrenford Airport/ },
    start: DRIVER_PHONE.geolocation,
    place: /High Street/,
  });

  expect((await socket).url()).toMatch(/^wss:/);
  expect(await owner.context().cookies()).toMatchObject([{ secure: true, httpOnly: true }]);
});
