import { fieldNames, type ImportField } from '@cab/core/imports/columns';
import { wordsOf } from '@cab/core/text/words';
import { Fault, quoted } from '../values/fault.ts';
import { readPhones } from '../values/phones.ts';

/** What programs put in a cell that is empty. */
const NOTHING = /^(NULL|\\N)$/i;
/** What people put there. Where a form wants some text, they type the same, and it stays. */
const DASH = /^([-–—?]+|n\/a)$/i;
const FORMULA_ERROR = /^#(N\/A|NV|[\p{Lu}/0]{3,}[!?])$/u;
const KEEPS_DASH: ImportField[] = ['name', 'model', 'pickup', 'drop'];

/** A record as far as the sheet alone can tell. */
export interface Draft {
  /** What makes two records the same. */
  identity: unknown[];
  fields: Record<string, unknown>;
  /** Other records, as the sheet names them. */
  links?: Partial<Record<'driver' | 'car' | 'billTo', string>>;
}

/** A sheet's row, read by field. It gathers all that is wrong with it, so that one round of mending is enough. */
export class Row {
  readonly faults: string[] = [];
  readonly notes: string[] = [];
  readonly #cells: string[];
  readonly #fields: (ImportField | null)[];

  constructor(cells: string[], fields: (ImportField | null)[]) {
    this.#cells = cells;
    this.#fields = fields;
  }

  /** With its line breaks turned into `between`. */
  text(field: ImportField, between = ' '): string {
    const isEmpty = (cell: string): boolean =>
      !cell || NOTHING.test(cell) || (DASH.test(cell) && !KEEPS_DASH.includes(field));
    const cells = this.#cells.filter((cell, at) => this.#fields[at] === field && !isEmpty(cell));
    return cells.join('\n').replace(/ ?\n ?/g, between);
  }

  /** A formula that failed hides a value that somebody meant to be there. */
  formulaErrors(): string[] {
    return this.#cells.flatMap((cell, at) => {
      const field = this.#fields[at];
      if (!field || !FORMULA_ERROR.test(cell)) return [];
      return `${fieldNames[field]}: ${quoted(cell)} is a formula's error. Mend the cell, or empty it.`;
    });
  }

  take<T>(value: T | Fault): T | undefined {
    if (!(value instanceof Fault)) return value;
    this.faults.push(value.message);
    return undefined;
  }

  required(value: string, what: string): string {
    if (value === '') this.faults.push(`There is no ${what}.`);
    return value;
  }

  /** Takes `4`, `4.0`, `4 seats`, and `4+1`, where the one is the driver's. */
  count(field: 'seats' | 'passengers'): number | undefined {
    const typed = this.text(field);
    if (typed === '') return undefined;
    const digits = /^(\d+)(?:[.,]0+| ?\+ ?1)?[ -]?\p{L}*\.?$/u.exec(typed.normalize('NFKC'))?.[1];
    return this.take(
      digits ? Number(digits) : new Fault(`${fieldNames[field]}: ${quoted(typed)} is not a whole number.`),
    );
  }

  person(country: string): { name: string; phone: string | undefined } {
    const [whole, first, last] = [this.text('name'), this.text('firstName'), this.text('lastName')];
    // Beside "Vorname", a column "Name" is the last name, and beside "Surname" the first.
    const known = wordsOf(whole);
    const isWhole =
      whole !== '' && ((!!first && !!last) || wordsOf(first + last).every((word) => known.includes(word)));
    const name = isWhole
      ? whole
      : [first || whole, this.text('middleName'), last || (first && whole)].filter(Boolean).join(' ');
    return {
      name: this.required(name || this.text('organisation'), 'name'),
      phone: this.take(readPhones([this.text('phone', '\n'), this.text('otherPhone', '\n')], country)),
    };
  }
}
