import { stringify } from 'csv-stringify/sync';
import { markAsText } from './spreadsheet-text.ts';

/** A string stays text in a spreadsheet. `{ value }` is ours, and meant to be read as a date or time. */
export type Cell = string | number | boolean | { value: string } | null | undefined;

export interface Dialect {
  delimiter: string;
  decimalMark: string;
}

export const COMMAS: Dialect = { delimiter: ',', decimalMark: '.' };
export const SEMICOLONS: Dialect = { delimiter: ';', decimalMark: ',' };

/** Excel takes a file for UTF-8 only if it starts with this. */
export const BYTE_ORDER_MARK = '\ufeff';

export function csvLines(rows: Cell[][], { delimiter, decimalMark }: Dialect): string {
  return stringify(rows, {
    delimiter,
    record_delimiter: 'windows',
    // Quoted at any separator, since a spreadsheet that splits on another one would start a new cell there.
    quoted_match: /[,;\t\r\n](?!\d+$)/,
    cast: {
      string: markAsText,
      number: (number) => String(number).replace('.', decimalMark),
      boolean: (yes) => (yes ? 'Yes' : 'No'),
      object: ({ value }) => String(value),
    },
  });
}
