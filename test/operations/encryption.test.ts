import { execFileSync } from 'node:child_process';
import { mkdtempDisposableSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { Agent, fetch } from 'undici';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startMailbox } from '../support/mailbox.ts';
import { startProduction, startServerProcess } from '../support/production.ts';
import { newEmail } from '../support/site.ts';

const folder = mkdtempDisposableSync(join(tmpdir(), 'tls-'));
const [TLS_CERT, TLS_KEY] = ['cert.pem', 'key.pem'].map((name) => join(folder.path, name));
const selfSigned =
  'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
execFileSync('openssl', [...selfSigned.split(' '), '-out', TLS_CERT, '-keyout', TLS_KEY], {
  stdio: 'ignore',
});
const [cert, key] = [TLS_CERT, TLS_KEY].map((file) => readFileSync(file));

const site = await startProduction();
afterAll(() => site.close().then(folder.remove));

async function startWith(settings) {
  const server = await startServerProcess({ ...site.environment, ...settings });
  onTestFinished(() => server.stop());
  return server;
}

test("off loopback, with neither TLS nor a proxy, the server won't start", async () => {
  await expect(startWith({ HOST: '0.0.0.0' })).rejects.toThrow('would serve plain HTTP');
});

test('given a certificate, the server speaks TLS and nothing else', async () => {
  const { url } = await startWith({ TLS_CERT, TLS_KEY });
  const dispatcher = new Agent({ connect: { ca: cert } });
  expect((await fetch(`${url}/api/v1/health`, { dispatcher })).status).toBe(200);
  await expect(fetch(`${url.replace('https', 'http')}/api/v1/health`)).rejects.toThrow();
});

test.each([
  ['has no TLS', {}, {}, 0],
  ['has a certificate that nobody vouches for', { cert, key }, {}, 0],
  ['has a trusted certificate', { cert, key }, { NODE_EXTRA_CA_CERTS: TLS_CERT }, 1],
])(
  'a code goes to a mail server that %s only if TLS is verified',
  async (_what, smtpOptions, trust, mails) => {
    const smtp = await startMailbox(smtpOptions);
    onTestFinished(smtp.close);
    const { url } = await startWith({ SMTP_PORT: String(smtp.port), SMTP_TLS: 'verify', ...trust });
    const body = JSON.stringify({ email: newEmail() });
    const reply = await fetch(`${url}/api/v1/auth/code`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body,
    });
    expect([reply.status, smtp.mails.length]).toEqual([mails ? 204 : 503, mails]);
  },
);

test('metrics are on a port of their own, and not on the public one', async () => {
  const METRICS_PORT = await getPort().then(String);
  const { url } = await startWith({ METRICS_PORT });
  await fetch(`${url}/api/v1/health`);
  const page = async (address) => (await fetch(`${address}/metrics`)).text();
  expect(await page(`http://127.0.0.1:${METRICS_PORT}`)).toContain(
    '_count{method="GET",route="/api/v1/health",status="200"} 1',
  );
  expect(await page(url)).not.toContain('http_request');
});
