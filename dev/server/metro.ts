import { spawn } from 'node:child_process';
import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { SetupError } from '@cab/server/settings/setup-error';
import proxy from '@fastify/http-proxy';
import type { FastifyPluginAsync } from 'fastify';
import getPort from 'get-port';
import { createWebSocketStream, WebSocket } from 'ws';

interface Metro {
  ready(): Promise<void>;
  /** Serves the app from Metro at the server's own address, with live reload. */
  proxy: FastifyPluginAsync;
}

const BUNDLE_PATIENCE_MS = 300_000;

/** The proxy can't carry sockets itself, because the API's own plugin answers every upgrade. */
function relay(browser: WebSocket, metroUrl: string): void {
  const asText = { readableObjectMode: true, decodeStrings: false };
  const near = createWebSocketStream(browser, asText);
  pipeline(near, createWebSocketStream(new WebSocket(metroUrl), asText), near, () => browser.terminate());
}

/** Starts Expo's development server for dev/app. It ends when this process does. */
export async function startMetro(): Promise<Metro> {
  const port = await getPort({ host: '127.0.0.1' });
  const upstream = `http://localhost:${port}`;
  const expo = fileURLToPath(import.meta.resolve('expo/bin/cli'));
  const child = spawn(process.execPath, [expo, 'start', '--localhost', '--port', String(port)], {
    cwd: join(import.meta.dirname, '../app'),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      CI: '0',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      // A chunk outside dev/app would have no address, so the app comes as one bundle.
      EXPO_NO_METRO_LAZY: '1',
    },
  });
  process.once('exit', () => child.kill());

  const read = (path: string): Promise<string | null> =>
    fetch(upstream + path)
      .then((reply) => reply.text())
      .catch(() => null);

  return {
    async ready() {
      let page: string | null;
      while ((page = await read('/')) === null) {
        if (child.exitCode !== null)
          throw new SetupError("Expo's development server did not start. See its message above.");
        await sleep(200);
      }
      // Asking now has the bundle under way while the visitor reads the demo's page.
      void read(/<script src="([^"]+)"/.exec(page)?.[1] ?? '/');
    },
    async proxy(scope) {
      // Live reload runs new code with eval, which the release's policy forbids.
      scope.addHook(
        'onRequest',
        async (_request, reply) => void reply.removeHeader('content-security-policy'),
      );
      scope.get('/maplibre-gl-worker.mjs', (_request, reply) =>
        reply
          .type('text/javascript')
          .send(createReadStream(new URL(import.meta.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs')))),
      );
      for (const path of ['/hot', '/message']) {
        scope.get(path, { websocket: true }, (browser) => relay(browser, `ws://localhost:${port}${path}`));
      }
      await scope.register(proxy, {
        upstream,
        proxyPayloads: false,
        // Expo compares a request's origin with its host, so it is told the one that the browser asked for.
        replyOptions: {
          rewriteRequestHeaders: ({ host }, headers) => ({ ...headers, 'x-forwarded-host': host }),
        },
        undici: { headersTimeout: BUNDLE_PATIENCE_MS },
      });
    },
  };
}
