import { z } from 'zod';
import { limits } from './limits.ts';

// With the u flag the range matches lone surrogates only. PostgreSQL can store neither those nor NUL.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Text that may be empty. */
export function text(most: number, missing = 'Enter some text.'): z.ZodString {
  return z
    .string(missing)
    .trim()
    .max(most, `Use ${most} characters at most.`)
    .refine((value) => !UNSTORABLE.test(value), "This has a character that can't be saved.");
}

export function requiredText(most: number, missing: string): z.ZodString {
  return text(most, missing).min(1, missing);
}

function inEra(value: string): boolean {
  return value >= '2000' && value < '2100';
}
const ERA = 'Use a year from 2000 to 2099.';

/** ISO 8601 lets a program leave out zero seconds, as Java does, and an offset's colon, as `strftime` does. */
function inFull(value: string): string {
  return value.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

export const id = z.guid('This is not a valid id.').toLowerCase();
export const byId = z.object({ id });
export const instant = z
  .string('Enter a date and time.')
  .overwrite(inFull)
  .check(z.iso.datetime({ offset: true, error: 'Enter a date and time.' }))
  .max(35, 'Enter a date and time.')
  .refine(inEra, ERA)
  .refine((value) => !/[+-](1[5-9]|2\d):\d\d$/.test(value), 'No time zone has this offset.');
/** A calendar day in the company's time zone. */
export const day = z.iso.date('Enter a date.').refine(inEra, ERA);
// PostgreSQL raises an error where arithmetic on a vanishingly small number underflows.
const degrees = z.number().overwrite((value) => (Math.abs(value) < 1e-9 ? 0 : value));
export const latitude = degrees.min(-90).max(90);
export const longitude = degrees.min(-180).max(180);
/** A yes or no in a query string. */
export const flag = z.union([z.boolean(), z.stringbool()]);

/** In replies, where the database has already vouched for the format. */
export const storedId = z.string().meta({ format: 'uuid' });
export const storedInstant = z.string().meta({ format: 'date-time' });

export const pageQuery = z.object({
  cursor: text(1000).optional(),
  // Whoever asks for more gets a full page, and a cursor for the rest.
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .overwrite((asked) => Math.min(asked, limits.page.most))
    .default(limits.page.usual),
});
export const searchText = text(limits.text.search);
export const directoryQuery = pageQuery.extend({ q: searchText.optional(), archived: flag.default(false) });
export type DirectoryQuery = z.output<typeof directoryQuery>;

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export function pageOf<S extends z.ZodType>(item: S): z.ZodType<Page<z.output<S>>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export function itemsOf<S extends z.ZodType>(item: S): z.ZodObject<{ items: z.ZodArray<S> }> {
  return z.object({ items: z.array(item) });
}

/** A record with trips is archived; one without is deleted. */
export const removal = z.object({ archived: z.boolean() });
export type Removal = z.infer<typeof removal>;
