import {
  fieldsOf,
  type ImportField,
  type ImportKind,
  mayRepeat,
  missingFields,
} from '@cab/core/imports/columns';
import { hasDate, hasTime } from '../values/moments.ts';
import { conceptsOf, hintsOf } from './concepts.ts';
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
 * column's values must look the part too.
 */
const patterns: Partial<Record<ImportField, string[]>> = {
  name: [`name ${PERSON}`, 'customer contact? !', 'first last name?', 'contact !', 'people !'],
  firstName: [`first name? ${PERSON}`],
  middleName: [`middle name? ${PERSON}`],
  lastName: [`last name? ${PERSON}`],
  organisation: ['organisation name? customer?', 'second name'],
  phone: PHONES,
  otherPhone: PHONES,
  licenceNo: ['licence number? customer? car?'],
  plate: ['plate licence? number? car?', 'car number', 'car !', 'licence number?'],
  make: ['make car?'],
  model: ['model make? car? name?', 'type car?', 'car name?'],
  seats: ['seats people? customer? number? count? car?', 'people number? count?'],
  driver: ['driver name?', 'driver phone number?', 'driver mobile number?'],
  archived: ['archived'],
  date: ['pickup date time?', 'pickup time? !', 'date time? trip?', 'time trip? !', 'date time? booking'],
  time: ['pickup time', 'time trip?', 'pickup !', 'time booking'],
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
const isWording = (value: string): boolean => /\p{L}/u.test(value) && !/\d{3}/.test(value);

const looks: Partial<Record<ImportField, (value: string) => boolean>> = {
  name: isWording,
  phone: isPhoneLike,
  otherPhone: isPhoneLike,
  plate: (value) => !/\p{Lu}\p{Ll}{2}/u.test(value),
  date: hasDate,
  time: hasTime,
  pickup: (value) => !hasDate(value) && !hasTime(value),
  drop: (value) => !hasDate(value) && !hasTime(value),
};

/** These are known by their values, under a header in any language. */
const SELF_EVIDENT: ImportField[] = ['date', 'time', 'phone'];

function looksLike(field: ImportField, { samples }: Column): boolean {
  return samples.filter((value) => looks[field]?.(value)).length >= Math.max(1, samples.length / 2);
}

function fits(field: ImportField, pattern: string, column: Column, concepts: string[]): boolean {
  const terms = pattern.split(' ');
  return (
    concepts.length > 0 &&
    concepts.every((concept) => terms.includes(concept) || terms.includes(`${concept}?`)) &&
    terms.every((term) =>
      term === '!' ? looksLike(field, column) : term.endsWith('?') || concepts.includes(term),
    )
  );
}

function ordinal({ header }: Column): number {
  return Number(/\d+/.exec(header)?.[0] ?? 0);
}

/** Among columns with like headers, "Phone 1" goes before "Phone 2", and a fuller one before its short copy. */
function byPromise(a: Column, b: Column): number {
  return ordinal(a) - ordinal(b) || b.samples.join('').length - a.samples.join('').length;
}

/** The field that each column holds, or null. */
export function matchColumns(kind: ImportKind, columns: Column[]): (ImportField | null)[] {
  // On a sheet of drivers, "Driver name" is what "Customer name" is elsewhere.
  const asPerson = (concept: Concept): Concept =>
    kind === 'drivers' && concept === 'driver' ? 'customer' : concept;
  const fields = new Map<Column, ImportField>();
  const ranked = columns.toSorted(byPromise);
  const matched = (): (ImportField | null)[] => columns.map((column) => fields.get(column) ?? null);

  function matchByHeader(wanted: ImportField[], read: typeof conceptsOf): void {
    const headers = ranked.map((column) => ({ column, concepts: [...read(column.header)].map(asPerson) }));
    for (const field of wanted) {
      const candidates = (patterns[field] ?? [])
        .flatMap((pattern) =>
          headers.filter(({ column, concepts }) => fits(field, pattern, column, concepts)),
        )
        .flatMap(({ column }) => (fields.has(column) ? [] : [column]));
      const first = candidates.find(({ samples }) => samples.length > 0) ?? candidates[0];
      // Of several address columns, only numbered ones are its lines. The others are its parts or copies.
      const joins = (column: Column): boolean =>
        mayRepeat(field) && (ordinal(column) > 1 || !['pickup', 'drop'].includes(field));
      for (const column of candidates) if (column === first || joins(column)) fields.set(column, field);
    }
  }

  matchByHeader(fieldsOf[kind], conceptsOf);
  // What a sheet can't do without is worth a looser match.
  matchByHeader(missingFields(kind, matched()), hintsOf);
  for (const field of SELF_EVIDENT.filter(
    (one) => fieldsOf[kind].includes(one) && !matched().includes(one),
  )) {
    const dates = columns[matched().indexOf('date')]?.samples;
    if (field === 'time' && dates?.some((date) => date.includes(':'))) continue;
    const unknown = columns.filter((one) => !fields.has(one) && conceptsOf(one.header).size === 0);
    const column = unknown.find((one) => looksLike(field, one));
    if (column) fields.set(column, field);
  }
  return matched();
}
