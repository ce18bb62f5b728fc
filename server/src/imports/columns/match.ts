import { fieldsOf, type ImportField, type ImportKind, mayRepeat } from '@cab/core/imports/columns';
import { hasDate, hasTime } from '../values/moments.ts';
import { conceptsOf } from './concepts.ts';
import type { Concept } from './vocabulary.ts';

export interface Column {
  header: string;
  /** Its first values that are not empty. */
  samples: string[];
}

const PERSON = 'customer? contact? people?';
const PHONES = [
  `mobile phone? number? ${PERSON}`,
  `phone number? ${PERSON}`,
  `phone second? landline? mobile? organisation? number? ${PERSON}`,
  'landline number?',
  `number? ${PERSON} !`,
];

function stop(end: 'pickup' | 'drop'): Record<string, string[]> {
  return {
    [end]: [`${end} address`, `${end} name? !`, `${end} town`, `${end} postcode`],
    [`${end}Town`]: [`${end} town address?`],
    [`${end}Postcode`]: [`${end} postcode address?`],
    [`${end}Lat`]: [`${end} latitude address?`],
    [`${end}Lng`]: [`${end} longitude address?`],
  };
}

/**
 * The headers that name each field, best first, as the concepts that they must have, or may (`?`). With `!` the
 * column's values must look the part too. `*` stands for a header that is unknown.
 */
const patterns: Partial<Record<ImportField, string[]>> = {
  name: [`name ${PERSON}`, 'customer contact? !', 'first last name?', 'contact !', 'people !'],
  firstName: [`first name? ${PERSON}`],
  middleName: [`middle name? ${PERSON}`],
  lastName: [`last name? ${PERSON}`],
  organisation: ['organisation name? customer?', 'second name'],
  phone: [...PHONES, '* !'],
  otherPhone: PHONES,
  licenceNo: ['licence number? customer? car?'],
  plate: ['plate licence? number? car?', 'car number?', 'licence number?'],
  make: ['make car?'],
  model: ['model make? car? name?', 'type car?', 'car name?'],
  seats: ['seats people? number? count? car?', 'people number? count?'],
  driver: ['driver name?', 'driver phone number?', 'driver mobile number?'],
  archived: ['archived'],
  date: [
    'pickup date time?',
    'pickup time? !',
    'date time? trip?',
    'time trip? !',
    'date time? booking',
    '* !',
  ],
  time: ['pickup time', 'time trip?', 'pickup !', 'time booking', '* !'],
  ...stop('pickup'),
  ...stop('drop'),
  state: ['state trip? booking?'],
  passengers: ['people number? count? total?', 'customer count', 'seats number? count?'],
  flightNumber: ['flight number?'],
  fare: ['total fare trip? currency?', 'fare trip? currency?', 'total trip? currency?'],
  payment: ['payment type?'],
  billTo: ['payer name? customer? contact?'],
  notes: ['notes trip? booking? driver? pickup?'],
};

const isPhoneLike = (value: string): boolean => /^[+(]?\d[\d ()/-]{7,18}\d$/.test(value) && !hasDate(value);
const isWording = (value: string): boolean => /\p{L}{3}|[^\P{L}\p{sc=Latin}]/u.test(value) && !hasDate(value);

const looks: Partial<Record<ImportField, (value: string) => boolean>> = {
  name: isWording,
  phone: isPhoneLike,
  otherPhone: isPhoneLike,
  date: hasDate,
  time: hasTime,
  pickup: (value) => !hasDate(value) && !hasTime(value),
  drop: (value) => !hasDate(value) && !hasTime(value),
};

function fits(field: ImportField, pattern: string, { samples }: Column, concepts?: Set<string>): boolean {
  const terms = pattern.split(' ');
  const named = concepts?.size
    ? terms.every((term) => /[?!]$/.test(term) || concepts.has(term)) &&
      [...concepts].every((concept) => terms.includes(concept) || terms.includes(`${concept}?`))
    : terms.includes('*');
  if (!named || !terms.includes('!')) return named;
  return samples.filter((value) => looks[field]?.(value)).length >= Math.max(1, samples.length / 2);
}

/** Among columns with like headers, "Phone 1" goes before "Phone 2", and a fuller one before its short copy. */
function byPromise(a: Column, b: Column): number {
  const ordinal = ({ header }: Column): number => Number(/\d+/.exec(header)?.[0] ?? 0);
  return ordinal(a) - ordinal(b) || b.samples.join('').length - a.samples.join('').length;
}

/** The field that each column holds, or null. */
export function matchColumns(kind: ImportKind, columns: Column[]): (ImportField | null)[] {
  // On a sheet of drivers, "Driver name" is what "Customer name" is elsewhere.
  const asPerson = (concept: Concept): Concept =>
    kind === 'drivers' && concept === 'driver' ? 'customer' : concept;
  const concepts = new Map(
    columns.map((one) => [one, new Set([...(conceptsOf(one.header) ?? [])].map(asPerson))]),
  );
  const fields = new Map<Column, ImportField>();
  const ranked = columns.toSorted(byPromise);
  for (const field of fieldsOf[kind]) {
    const candidates = (patterns[field] ?? []).flatMap((pattern) =>
      ranked.filter((column) => !fields.has(column) && fits(field, pattern, column, concepts.get(column))),
    );
    const column = candidates.find(({ samples }) => samples.length > 0) ?? candidates[0];
    for (const one of candidates) if (one === column || mayRepeat(field)) fields.set(one, field);
  }
  return columns.map((column) => fields.get(column) ?? null);
}
