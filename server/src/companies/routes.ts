import { deleteCompany, registerCompany, updateCompany } from '@cab/core/companies/schema';
import type { Api } from '../http/api.ts';
import { changeCompany, createCompany } from './companies.ts';
import { eraseCompany } from './erase-company.ts';

export function companyRoutes(api: Api): void {
  api.userRoute(registerCompany, (tx, { caller, body, now }) => createCompany(tx, caller.userId, body, now));
  api.route(updateCompany, (work, { body }) => changeCompany(work, body));
  api.route(deleteCompany, (work, { body }) => eraseCompany(work, body.name));
}
