import { getDashboard } from '@cab/core/dashboard/schema';
import type { Api } from '../http/api.ts';
import { readDashboard } from './dashboard.ts';

export function dashboardRoutes(api: Api): void {
  api.route(getDashboard, readDashboard);
}
