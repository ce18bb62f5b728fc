/* global self, caches, BUILD */
// Lets the web app open with no network. It keeps the app's own files, and never a reply of the API.
// The build puts BUILD above this: its `name`, and the `files` to keep.

const NAMED_BY_CONTENT = /^\/(_expo|assets)\//;

self.addEventListener('install', (event) => {
  event.waitUntil(caches.open(BUILD.name).then((cache) => cache.addAll(BUILD.files)));
  void self.skipWaiting();
});

self.addEventListener('activate', (event) => event.waitUntil(takeOver()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== self.location.origin || pathname.startsWith('/api/')) return;
  if (request.mode === 'navigate') event.respondWith(newestPage(request));
  else if (NAMED_BY_CONTENT.test(pathname)) event.respondWith(keptFile(request));
});

async function takeOver() {
  const others = (await caches.keys()).filter((name) => name !== BUILD.name);
  await Promise.all([self.clients.claim(), ...others.map((name) => caches.delete(name))]);
}

async function newestPage(request) {
  const reply = await fetch(request).catch(() => undefined);
  // A proxy answers 502 while the server behind it is down.
  return reply && reply.status < 500 ? reply : ((await caches.match('/', { ignoreVary: true })) ?? reply);
}

async function keptFile(request) {
  const cache = await caches.open(BUILD.name);
  const kept = await cache.match(request, { ignoreVary: true });
  if (kept) return kept;
  const reply = await fetch(request);
  if (reply.status === 200) void cache.put(request, reply.clone());
  return reply;
}
