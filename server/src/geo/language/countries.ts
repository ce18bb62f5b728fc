import { plainWords } from './words.ts';

const NUMBER_FIRST = new Set(
  'US CA GB IE AU NZ ZA IN PK LK SG MY PH TH VN HK FR MC LU MA DZ TN NG KE'.split(' '),
);
const ALSO_CALLED: Record<string, string> = { US: 'USA America', GB: 'UK England Scotland Wales', AE: 'UAE' };

const english = new Intl.DisplayNames('en', { type: 'region' });
const wordsByCountry = new Map<string, string[]>();

function isCode(country: string): boolean {
  return /^[A-Z]{2}$/.test(country);
}

/** A country is stored as its ISO code, or as a CSV file wrote it. */
export function countryName(country: string): string {
  return (isCode(country) && english.of(country)) || country;
}

function localName(code: string): string {
  const { language } = new Intl.Locale('und', { region: code }).maximize();
  return new Intl.DisplayNames(language, { type: 'region' }).of(code) ?? '';
}

/** The words by which an address may name its country, in English and in its own language. */
export function countryWords(country: string): string[] {
  if (!isCode(country)) return plainWords(country);
  const words =
    wordsByCountry.get(country) ??
    plainWords([country, countryName(country), localName(country), ALSO_CALLED[country]].join(' '));
  wordsByCountry.set(country, words);
  return words;
}

/** "Gerberstraße 15" or "750 East Pratt Street", as the country writes it. */
export function streetLine(street: string, houseNumber: string | null, country: string | null): string {
  if (!houseNumber) return street;
  return NUMBER_FIRST.has(country ?? '') ? `${houseNumber} ${street}` : `${street} ${houseNumber}`;
}
