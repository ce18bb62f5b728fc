import { plainWords, toPlain } from '../language/words.ts';

const ALSO_CALLED: Record<string, string> = { US: 'USA America', GB: 'UK England Scotland Wales', AE: 'UAE' };

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

const english = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });

function namesOf(code: string): string[] {
  const { language } = new Intl.Locale('und', { region: code }).maximize();
  const local = new Intl.DisplayNames(language, { type: 'region' }).of(code) ?? code;
  return [code, english.of(code) ?? code, local, ...(ALSO_CALLED[code]?.split(' ') ?? [])];
}

// Intl lists no countries, but it knows which codes are in use today.
const countries = LETTERS.flatMap((first) => LETTERS.map((second) => first + second))
  .filter((code) => english.of(code) && new Intl.Locale(`und-${code}`).region === code)
  .map((code) => ({ code, names: namesOf(code) }));
const codesByName = new Map(
  countries.flatMap(({ code, names }) => names.map((name) => [toPlain(name), code])),
);
const wordsByCode = new Map(countries.map(({ code, names }) => [code, names.flatMap(plainWords)]));

/** "DE" for "de", "Germany" or "Deutschland". */
export function countryCode(written: string): string | undefined {
  return codesByName.get(toPlain(written));
}

/** The words by which an address may name its country, in English and in its own language. */
export function countryWords(code: string): string[] {
  return wordsByCode.get(code) ?? [];
}
