import type { onRequestAsyncHookHandler } from 'fastify';

/** Addresses, and names that public DNS can't hold. */
const OWN_HOST = /^(localhost|[\w.-]+\.(localhost|local)|\d+(\.\d+){3}|\[[\da-f:]+\])(:\d+)?$/i;

/** Any web page could otherwise point its own name at this machine, and walk in by the demo's entrance. */
export const refuseOtherHosts: onRequestAsyncHookHandler = async (request, reply) => {
  if (!OWN_HOST.test(request.headers.host ?? ''))
    return reply.code(403).send('The demo answers only at localhost, an IP address or a .local name.');
};
