import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { flag, id, itemsOf, requiredText, text } from '../api/fields.ts';
import { limits } from '../api/limits.ts';
import { customerFields } from '../customers/schema.ts';
import { carFields } from '../fleet/cars.ts';
import { driverFields } from '../fleet/drivers.ts';
import { place } from '../geo/schema.ts';
import { tripFields } from '../trips/schema.ts';
import { importField, importKind } from './columns.ts';

export const encodingNames = {
  'utf-8': 'Unicode (UTF-8)',
  'windows-1252': 'Western European (Windows-1252)',
  'windows-1250': 'Central European (Windows-1250)',
  'windows-1251': 'Cyrillic (Windows-1251)',
  'windows-1253': 'Greek (Windows-1253)',
  'windows-1254': 'Turkish (Windows-1254)',
  'windows-1255': 'Hebrew (Windows-1255)',
  'windows-1256': 'Arabic (Windows-1256)',
  'windows-1257': 'Baltic (Windows-1257)',
  'utf-16le': 'Unicode text (UTF-16)',
  macintosh: 'Western European (Mac)',
  shift_jis: 'Japanese (Shift JIS)',
  gb18030: 'Simplified Chinese (GB 18030)',
  big5: 'Traditional Chinese (Big5)',
  'euc-kr': 'Korean (EUC-KR)',
};
export type Encoding = keyof typeof encodingNames;

const dateOrder = z.enum(['day_first', 'month_first']);
export type DateOrder = z.infer<typeof dateOrder>;
const decimalMark = z.enum(['point', 'comma']);
export type DecimalMark = z.infer<typeof decimalMark>;

const corrections = z.object({
  columns: z
    .string()
    .transform((list) => list.split(',').map((field) => field || null))
    .pipe(z.array(importField.nullable()).max(limits.importColumns))
    .optional()
    .describe('The field of each column in turn, with commas between; leave one empty to ignore its column'),
  dateOrder: dateOrder.optional().describe("Used where the file's own dates don't settle it"),
  decimalMark: decimalMark.optional().describe("Used where the file's own amounts don't settle it"),
  encoding: z.enum(Object.keys(encodingNames) as Encoding[]).default('utf-8'),
  sheet: text(limits.text.name)
    .optional()
    .describe('The tab of a workbook; by default the one that fits best'),
  lookUp: flag.default(true).describe('With false, addresses are left to `POST /imports/addresses`'),
});
export type Corrections = z.output<typeof corrections>;

export const importRecords = {
  drivers: driverFields.extend({ id }),
  cars: carFields.extend({ id }),
  customers: customerFields.extend({ id }),
  trips: tripFields.omit({ customerId: true }).extend({ id, customer: customerFields }),
};
/** A record as it will be added. Its id follows from its content, so that importing twice adds nothing. */
export type ImportRecords = { [K in keyof typeof importRecords]: z.output<(typeof importRecords)[K]> };
export type ImportRecord = ImportRecords[keyof ImportRecords];

const rowOutcome = z.enum(['new', 'duplicate', 'skipped', 'rejected']);

const previewRow = z.object({
  /** As a spreadsheet numbers it. */
  row: z.number(),
  outcome: rowOutcome,
  /** Null on a skipped or rejected row, which has `text`. */
  record: z.looseObject({}).nullable() as z.ZodType<ImportRecord | null>,
  text: z.string().optional(),
  /** Why the row is not added or, on a new one, what to know about it. */
  messages: z.array(z.string()),
  /** The names of the records that `record` refers to by id. */
  names: z.object({ driver: z.string(), car: z.string(), billTo: z.string() }).partial().optional(),
});
export type PreviewRow = z.infer<typeof previewRow>;

/** `places` is null until it is looked up. Only an `exact` first place is used without asking. */
const address = z.object({ text: z.string(), places: z.array(place).nullable() });
export type Address = z.infer<typeof address>;

const preview = z.object({
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  columns: z.array(z.object({ header: z.string(), sample: z.string(), field: importField.nullable() })),
  /** Fields that need a column. There are no rows until each has one. */
  missing: z.array(importField),
  /** A value that can be read in two ways, under the name of the correction that settles it. */
  ambiguous: z.object({ dateOrder: z.string(), decimalMark: z.string() }).partial(),
  counts: z.record(rowOutcome, z.number()),
  rows: z.array(previewRow),
  addresses: z.array(address),
  /** The rejected rows, each with its reason, to mend and import again. */
  rejectedCsv: z.string().nullable(),
});
export type Preview = z.infer<typeof preview>;

const call = { method: 'POST', access: 'office' } as const;

export const previewImport = endpoint({
  ...call,
  path: '/imports/:kind/preview',
  summary: 'What each row of a CSV or .xlsx file would become. Writes nothing',
  params: z.object({ kind: importKind }),
  query: corrections,
  upload: true,
  response: preview,
});

export const lookUpAddresses = endpoint({
  ...call,
  path: '/imports/addresses',
  summary: "Look up some of a preview's addresses, to show progress through a long sheet",
  body: z.object({
    texts: z.array(requiredText(limits.text.address, 'Enter an address.')).max(limits.importAddresses),
  }),
  response: itemsOf(address),
});

function batchOf<K extends keyof ImportRecords>(
  kind: K,
): z.ZodObject<{ kind: z.ZodLiteral<K>; records: z.ZodArray<(typeof importRecords)[K]> }> {
  return z.object({ kind: z.literal(kind), records: z.array(importRecords[kind]).max(limits.importBatch) });
}

export const confirmImport = endpoint({
  ...call,
  path: '/imports',
  summary: "Add a batch of a preview's new records. Those that are there already are passed over",
  body: z.discriminatedUnion('kind', [
    batchOf('drivers'),
    batchOf('cars'),
    batchOf('customers'),
    batchOf('trips'),
  ]),
  response: z.object({ added: z.number(), duplicates: z.number() }),
  topics: ['drivers', 'cars', 'customers', 'trips'],
});
