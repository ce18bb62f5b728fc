import { live } from '@cab/core/live/messages';
import type { Api } from '../http/api.ts';
import { createHub } from './hub.ts';
import { listen } from './listen.ts';
import { admissionChecker } from './still-admitted.ts';

export function liveRoutes(api: Api): void {
  const { database, log } = api.services;
  const hub = createHub(admissionChecker(database));
  const shutdown = new AbortController();

  function onLost(err: unknown): void {
    log.warn({ err }, 'live_updates_interrupted');
    hub.pause();
  }

  api.socketRoute(live, hub.subscribe);
  api.app.addHook('onReady', async () => {
    void listen(database.url, { onListening: hub.resume, onDelivery: hub.deliver, onLost }, shutdown.signal);
  });
  api.app.addHook('preClose', async () => {
    shutdown.abort();
    hub.close();
  });
}
