/** A whole number as typed. Anything else is NaN, which the field's schema refuses in its own words. */
export function typedInteger(text: string): number {
  return /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
}
