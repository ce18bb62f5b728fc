import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { storedId, text } from '../api/fields.ts';
import { limits } from '../api/limits.ts';
import { company } from '../companies/schema.ts';
import { car } from '../fleet/cars.ts';
import { driver } from '../fleet/drivers.ts';
import { member, staffFields } from '../staff/schema.ts';

const NO_EMAIL = 'Enter a valid email address.';
const email = text(limits.text.email, NO_EMAIL)
  .toLowerCase()
  .regex(z.regexes.html5Email, NO_EMAIL)
  .regex(/@.+\./, NO_EMAIL);

function typedCode(pattern: RegExp, message: string): z.ZodString {
  return text(limits.text.short, message)
    .overwrite((typed) => typed.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase())
    .regex(pattern, message);
}

export const CODE_LIFE_MINUTES = 10;

/** No I, O, 0 or 1, which are taken for each other. */
export const INVITE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export const me = z.object({
  user: z.object({ id: storedId, email: z.string() }),
  member: member.nullable(),
  company: company.nullable(),
  driver: driver.nullable(),
  /** The driver's usual car. */
  car: car.nullable(),
});
export type Me = z.infer<typeof me>;

export const requestCode = endpoint({
  method: 'POST',
  path: '/auth/code',
  summary: 'Send a sign-in code by email',
  access: 'public',
  body: z.object({ email }),
});

export const signIn = endpoint({
  method: 'POST',
  path: '/auth/session',
  summary: 'Trade a code for a token or, with `cookie`, for an HttpOnly cookie',
  access: 'public',
  body: z.object({
    email,
    code: typedCode(/^\d{8}$/, 'Enter the 8 digits from the email.'),
    cookie: z.boolean().default(false),
  }),
  response: z.object({ token: z.string().optional() }),
});

export const signOut = endpoint({
  method: 'DELETE',
  path: '/auth/session',
  summary: 'Sign out. On the device that tracks, the driver becomes Not Available',
  access: 'user',
});

const self = { path: '/me', topics: ['me'] } as const;

export const getMe = endpoint({
  ...self,
  method: 'GET',
  summary: 'The caller, their company and their role in it',
  access: 'user',
  response: me,
});

export const updateMe = endpoint({
  ...self,
  method: 'PATCH',
  summary: 'Change your own name, or mute routine alerts',
  access: 'office',
  body: z.object({ name: staffFields.shape.name, muteRoutineAlerts: z.boolean() }).partial(),
});

export const deleteAccount = endpoint({
  method: 'DELETE',
  path: '/me',
  summary: "Delete your account. A company's last owner first deletes it or names another",
  access: 'user',
});

export const join = endpoint({
  method: 'POST',
  path: '/join',
  summary: 'Join a company with an invite code',
  access: 'user',
  body: z.object({ code: typedCode(/^[A-Z\d]{8}$/, 'Enter the 8 characters of your invite code.') }),
  response: me,
  topics: ['me'],
});
