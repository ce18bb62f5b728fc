import { endpoint } from '../api/endpoint.ts';

/** In an `Accept` header, asks for decimal commas and semicolons between fields, as spreadsheets in many languages expect. */
export const DECIMAL_COMMA = 'decimal=comma';

export const exportCompany = endpoint({
  method: 'GET',
  path: '/company/export',
  summary: "All of the company's data, as CSV files in one ZIP archive",
  access: 'owner',
  download: 'application/zip',
});
