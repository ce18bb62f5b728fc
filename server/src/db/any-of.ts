import { type RawBuilder, sql } from 'kysely';

/** The right side of an `=`. Unlike `in`, it is one parameter however many values there are, and takes none too. */
export function anyOf(values: string[]): RawBuilder<string> {
  return sql`any(${values})`;
}
