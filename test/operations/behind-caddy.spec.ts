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

/** Two server processes behind the manual's Caddyfile. */
async function deploy(site, cleanUp) {
  const PUBLIC_URL = `https://localhost:${await getPort()}`;
  const settings = { ...site.environment, PUBLIC_URL, TRUST_PROXY: 'loopback' };
  const servers = [await startServerProcess(settings), await startServerProcess(settings)];
  cleanUp.defer(() => Promise.all(servers.map((server) => server.stop())));

  const config = test.info().outputPath('Caddyfile');
  await writeFile(config, `${CONFINED}import ${join(ROOT, 'deploy/Caddyfile')}\n`);
  const UPSTREAMS = servers.map(({ url }) => new URL(url).host).join(' ');
  const env = { PATH: process.env.PATH, HOME: test.info().outputDir, PUBLIC_URL, UPSTREAMS };
  cleanUp.use(spawn('caddy', ['run', '--config', config], { env, stdio: 'ignore' }));
  return { servers, secure: { baseURL: PUBLIC_URL, ignoreHTTPSErrors: true } };
}

test("the main job runs over HTTPS and WSS behind Caddy, with the manual's config", async ({
  site,
  newDevice,
}) => {
  test.setTimeout(300_000);
  await using cleanUp = new AsyncDisposableStack();
  const { secure } = await deploy(site, cleanUp);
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

test('behind Caddy, the phones of a process that stops move to another', async ({ site, newDevice }) => {
  await using cleanUp = new AsyncDisposableStack();
  const { servers, secure } = await deploy(site, cleanUp);
  const { request } = await newDevice(secure);
  await expect(async () => expect(await request.get('/api/v1/health')).toBeOK()).toPass();
  await servers[0].stop();
  for (let phone = 0; phone < 30; phone++) {
    const headers = { authorization: `Bearer ${crypto.randomUUID()}` };
    const status = async () => (await request.post('/api/v1/sync', { headers, data: {} })).status();
    await expect.poll(status).toBe(401);
  }
});
