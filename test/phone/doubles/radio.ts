import { MINUTE } from '@cab/core/time/calendar';
import type { Hardware } from './hardware.ts';
import { running, step } from './runtime.ts';

const realFetch = fetch;

/** A phone's requests meet its network. All others go straight through. */
export async function radio(url: string, init?: RequestInit) {
  if (!running.getStore()) return realFetch(url, init);
  const hardware = step();
  hardware.requests.push({ at: hardware.now(), items: JSON.parse(String(init?.body ?? '{}')).items });
  const network = typeof hardware.network === 'function' ? hardware.network() : hardware.network;
  if (network === 'none') throw new TypeError('Network request failed');
  if (network === 'captive portal') return new Response('<html>Sign in to Wi-Fi</html>');
  if (network === 'server error') return new Response('Bad Gateway', { status: 502 });

  const reply = await realFetch(url, init);
  const body = await reply.text();
  step();
  if (network === 'lost replies') throw new TypeError('Network request failed');
  return new Response(body || null, reply);
}

/** Whether the system may run the task that waits for a network. iOS can take hours longer. */
export function isNetworkTaskDue({ networkTask, network, appState, uptime }: Hardware) {
  if (!networkTask || network === 'none' || appState === 'active') return false;
  return uptime() - networkTask.since >= networkTask.everyMs;
}

export const expoBackgroundTask = {
  BackgroundTaskResult: { Success: 1 },
  unregisterTaskAsync: async () => void (step().networkTask = null),

  async registerTaskAsync(name: string, { minimumInterval = 12 * 60 }) {
    const hardware = step();
    if (!running.getStore()!.tasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
    hardware.networkTask ??= { name, everyMs: minimumInterval * MINUTE, since: hardware.uptime() };
  },
};
