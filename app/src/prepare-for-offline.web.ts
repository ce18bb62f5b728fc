/** A browser that refuses, as in some private windows, still works while it is online. */
export function prepareForOffline(): void {
  if ('serviceWorker' in navigator)
    navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
}
