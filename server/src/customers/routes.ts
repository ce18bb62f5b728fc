import { customers } from '@cab/core/customers/schema';
import type { Api } from '../http/api.ts';
import { getCustomer, listCustomers } from './customer-queries.ts';
import { changeCustomer, createCustomer, removeCustomer, setCustomerArchived } from './customers.ts';

export function customerRoutes(api: Api): void {
  api.route(customers.list, (work, { query }) => listCustomers(work, query));
  api.route(customers.create, (work, { body, newId }) => createCustomer(work, newId(), body));
  api.route(customers.get, (work, { params }) => getCustomer(work, params.id));
  api.route(customers.update, (work, { params, body }) => changeCustomer(work, params.id, body));
  api.route(customers.remove, (work, { params }) => removeCustomer(work, params.id));
  api.route(customers.restore, (work, { params }) => setCustomerArchived(work, params.id, false));
}
