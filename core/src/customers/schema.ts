import { z } from 'zod';
import { directory } from '../api/directory.ts';
import { requiredText, storedId } from '../api/fields.ts';
import { limits } from '../api/limits.ts';
import { typedPhone } from '../text/phone.ts';

export const customerFields = z.object({
  name: requiredText(limits.text.name, "Enter the customer's name."),
  phone: typedPhone,
});
export type CustomerFields = z.output<typeof customerFields>;

export const customer = z.object({
  id: storedId,
  companyId: storedId,
  name: z.string(),
  phone: z.string(),
  archived: z.boolean(),
});
export type Customer = z.infer<typeof customer>;

export const customers = directory({
  topic: 'customers',
  alsoChanges: [],
  record: customer,
  fields: customerFields,
  changes: customerFields.partial(),
});
