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
