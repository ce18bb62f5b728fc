import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

/** Serves Prometheus metrics about `app` on a loopback port of their own, which no proxy of the app reaches. */
export async function serveMetrics(app: FastifyInstance, port: number): Promise<void> {
  const register = new Registry();
  collectDefaultMetrics({ register });
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time from a request to the end of its reply',
    labelNames: ['method', 'route', 'status'],
    registers: [register],
  });
  new Gauge({
    name: 'live_sockets',
    help: 'Open WebSockets',
    registers: [register],
    collect() {
      this.set(app.websocketServer.clients.size);
    },
  });
  app.addHook('onResponse', (request, reply, done) => {
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? 'none',
      status: reply.statusCode,
    };
    durations.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  const metrics = Fastify().get('/metrics', async (_request, reply) =>
    reply.type(register.contentType).send(await register.metrics()),
  );
  app.addHook('onClose', () => metrics.close());
  await metrics.listen({ host: '127.0.0.1', port });
}
