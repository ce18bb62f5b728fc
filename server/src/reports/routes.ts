import {
  getCustomerStatement,
  getDriverStatement,
  reportCustomers,
  reportDays,
  reportDrivers,
} from '@cab/core/reports/schema';
import type { Api } from '../http/api.ts';
import { figuresByCustomer } from './by-customer.ts';
import { figuresByDay } from './by-day.ts';
import { figuresByDriver } from './by-driver.ts';
import { customerStatement, driverStatement } from './statements.ts';

export function reportRoutes(api: Api): void {
  api.bareRoute(reportDrivers, ({ caller: { company }, now, query }) =>
    figuresByDriver(api.services.database, { company, now }, query),
  );
  api.route(reportDays, (work, { query }) => figuresByDay(work, query));
  api.route(reportCustomers, (work, { query }) => figuresByCustomer(work, query));
  api.route(getDriverStatement, (work, { params, query }) => driverStatement(work, params.id, query));
  api.route(getCustomerStatement, (work, { params, query }) => customerStatement(work, params.id, query));
}
