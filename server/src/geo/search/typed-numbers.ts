import { digitsOf, houseNumberKey, isPartOfNumber } from '../language/house-numbers.ts';
import type { Token } from './tokens.ts';

/** A run of typed words that may be a house number. */
export interface TypedNumber {
  tokens: Token[];
  written: string;
  key: string;
}

const LONGEST_RUN = 4;

export function isNumberSuffix(token: Token, before: Token | undefined): boolean {
  return Boolean(before?.isNumber) && isPartOfNumber(token.plain);
}

/** Every reading, longest first: "750 E Pratt St" may be at 750 E or at 750. */
export function typedNumbers(tokens: Token[], text: string): TypedNumber[] {
  return tokens.flatMap((first, start) => {
    const readings: TypedNumber[] = [];
    const run: Token[] = [];
    for (const token of tokens.slice(start, start + LONGEST_RUN)) {
      if (!token.isNumber && !isNumberSuffix(token, run[0])) break;
      run.push(token);
      const written = text.slice(first.start, token.start + token.written.length);
      readings.unshift({ tokens: [...run], written, key: houseNumberKey(written) });
    }
    return readings;
  });
}

/** Whether a number that no known house has could be one all the same, and is no postcode or "724 S". */
export function looksLikeHouseNumber({ written, tokens }: TypedNumber): boolean {
  if (/ [nsew]$/i.test(written) && tokens[0]?.start === 0) return false;
  const mostDigits = tokens[0]?.start === 0 ? 5 : 4;
  const shape = String.raw`^[1-9]\d{0,${mostDigits - 1}}( ?\p{L}| ?bis| ?ter)?( ?[-/] ?[\p{L}\d]{1,4})?$`;
  return new RegExp(shape, 'iu').test(written);
}

/** The digits of each typed number, and of so many doors each way on the same side of the street. */
export function digitsAround(numbers: TypedNumber[], doors: number): number[] {
  const steps = Array.from({ length: 2 * doors + 1 }, (_, index) => 2 * (index - doors));
  return [...new Set(numbers.flatMap(({ key }) => steps.map((step) => digitsOf(key) + step)))];
}
