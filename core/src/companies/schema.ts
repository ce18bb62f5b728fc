import { isSupportedCountry } from 'libphonenumber-js/max';
import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { requiredText, storedId, storedInstant } from '../api/fields.ts';
import { limits } from '../api/limits.ts';
import { typedPhone } from '../text/phone.ts';

function isTimeZone(timeZone: string): boolean {
  try {
    return /^[A-Za-z]/.test(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

const MINUTES = 'Enter whole minutes, from 1 to 1,440.';
const minutes = z.int(MINUTES).min(1, MINUTES).max(1440, MINUTES);

/** When a trip or driver starts to need the office's attention. */
export const thresholds = z.object({
  dueSoonMinutes: minutes,
  acceptWithinMinutes: minutes,
  lateAfterMinutes: minutes,
  silentAfterMinutes: minutes,
  longTripMinutes: minutes,
});

export const companyFields = z.object({
  name: requiredText(limits.text.name, "Enter the company's name."),
  phone: typedPhone,
  country: z
    .string('Choose a country.')
    .trim()
    .toUpperCase()
    .refine((code): boolean => isSupportedCountry(code), 'Choose a country.'),
  timezone: requiredText(limits.text.short, 'Choose a time zone.').refine(isTimeZone, 'Choose a time zone.'),
});

const distanceUnit = z.enum(['km', 'mi']);
const preferences = z.object({
  distanceUnit,
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Enter a currency code, such as EUR.'),
  ...thresholds.shape,
});

export const companySettings = companyFields.extend(preferences.shape);

export const company = z.object({
  id: storedId,
  name: z.string(),
  phone: z.string(),
  country: z.string(),
  timezone: z.string(),
  ownerUserId: storedId,
  createdAt: storedInstant,
  distanceUnit,
  currency: z.string(),
  ...thresholds.shape,
});
export type Company = z.infer<typeof company>;

export const registerCompany = endpoint({
  method: 'POST',
  path: '/companies',
  summary: "Register a company and become its owner. Unit and currency default to the country's",
  access: 'user',
  body: companyFields.extend(preferences.partial().shape),
  response: company,
  status: 201,
  topics: ['me'],
});

export const updateCompany = endpoint({
  method: 'PATCH',
  path: '/company',
  summary: "Change the company's settings",
  access: 'owner',
  body: companySettings.partial(),
  response: company,
  topics: ['me', 'trips'],
});

export const deleteCompany = endpoint({
  method: 'DELETE',
  path: '/company',
  summary: 'Delete the company and all of its data. Its name confirms this',
  access: 'owner',
  body: companyFields.pick({ name: true }),
  topics: ['me'],
});
