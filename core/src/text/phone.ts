import {
  type CountryCode,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import { z } from 'zod';
import { requiredText } from '../api/fields.ts';
import { limits } from '../api/limits.ts';
import { invalid } from '../api/problem.ts';

const NOT_A_NUMBER = 'Enter a valid phone number, with its area code. Start a foreign one with +.';

/** A number as typed. Whether it is valid depends on the company's country: see `phoneIn`. */
export const typedPhone = requiredText(limits.text.short, 'Enter a phone number.');

/**
 * A home number that has lost its +, as in a spreadsheet. Where lengths vary it may also pass for one that has lost
 * its 0: 491712345678 would be a landline in Leer.
 */
function withLostPlus(typed: string, asNational: PhoneNumber): PhoneNumber | undefined {
  const digits = parseIncompletePhoneNumber(typed);
  if (!digits.startsWith(asNational.countryCallingCode)) return undefined;
  if (digits === parseIncompletePhoneNumber(asNational.formatNational())) return undefined;
  const number = parsePhoneNumberFromString(`+${digits}`);
  return number?.getType() === 'MOBILE' ? number : undefined;
}

/** The number in E.164, or null if it is not a valid one. */
export function readPhone(typed: string, country: string): string | null {
  const number = parsePhoneNumberFromString(typed, country as CountryCode);
  return number?.isValid() ? (withLostPlus(typed, number) ?? number).number : null;
}

/** For a service: the number in E.164, or a refusal that names the field. */
export function requirePhone(typed: string, country: string, field = 'phone'): string {
  const phone = readPhone(typed, country);
  if (phone === null) throw invalid({ [field]: NOT_A_NUMBER });
  return phone;
}

/** For a form: the same check, as a field. */
export function phoneIn(country: string): z.ZodString {
  return typedPhone.refine((typed) => readPhone(typed, country) !== null, NOT_A_NUMBER);
}

/** As people of this country write it: a home number in national form, a foreign one with its +. */
export function formatPhone(phone: string, country: string): string {
  const number = parsePhoneNumberFromString(phone);
  if (!number) return phone;
  const national = number.formatNational();
  return readPhone(national, country) === phone ? national : number.formatInternational();
}

/** Each tail of four digits or more, so that a number is found with or without its country and area codes. */
export function phoneWords(phone: string): string[] {
  const digits = phone.slice(1);
  return Array.from({ length: digits.length - 3 }, (_, start) => digits.slice(start));
}
