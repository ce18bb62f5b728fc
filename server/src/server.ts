import { alertRoutes } from './alerts/routes.ts';
import { attentionRoutes } from './attention/routes.ts';
import { authRoutes } from './auth/routes.ts';
import { companyRoutes } from './companies/routes.ts';
import { customerRoutes } from './customers/routes.ts';
import { dashboardRoutes } from './dashboard/routes.ts';
import { drainOnClose } from './drain.ts';
import { exportRoutes } from './exports/routes.ts';
import { fleetRoutes } from './fleet/routes.ts';
import { mapRoutes } from './geo/map/routes.ts';
import { type Api, createApi } from './http/api.ts';
import { createApp } from './http/create-app.ts';
import { serviceRoutes } from './http/service-routes.ts';
import { importRoutes } from './imports/routes.ts';
import { liveRoutes } from './live/routes.ts';
import { placeRoutes } from './places/routes.ts';
import { reportRoutes } from './reports/routes.ts';
import type { Services } from './services.ts';
import { staffRoutes } from './staff/routes.ts';
import { syncRoutes } from './sync/routes.ts';
import { trackingRoutes } from './tracking/routes.ts';
import { tripRoutes } from './trips/routes.ts';

const features: ((api: Api) => void | Promise<void>)[] = [
  serviceRoutes,
  authRoutes,
  companyRoutes,
  staffRoutes,
  fleetRoutes,
  customerRoutes,
  tripRoutes,
  attentionRoutes,
  dashboardRoutes,
  syncRoutes,
  trackingRoutes,
  alertRoutes,
  liveRoutes,
  placeRoutes,
  mapRoutes,
  reportRoutes,
  importRoutes,
  exportRoutes,
];

/** The whole server, not yet listening. */
export async function buildServer(services: Services): Promise<Api> {
  const api = createApi(await createApp(services), services);
  for (const register of features) await register(api);
  drainOnClose(api.app);
  return api;
}
