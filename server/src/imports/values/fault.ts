const LONGEST_QUOTE = 40;

/** Why a value can't be read, as a sentence for the user. */
export class Fault {
  readonly message: string;

  constructor(message: string) {
    this.message = message;
  }
}

export function quoted(value: string): string {
  return `"${value.length > LONGEST_QUOTE ? `${value.slice(0, LONGEST_QUOTE).toWellFormed()}…` : value}"`;
}

/** What a column's values prove, if all that prove anything agree. */
export function settledBy<T>(values: string[], proves: (value: string) => T | undefined): T | undefined {
  const proven = new Set([...new Set(values)].map(proves).filter((proof) => proof !== undefined));
  return proven.size === 1 ? [...proven][0] : undefined;
}
