import { fold } from '@cab/core/text/words';

const LANGUAGES = [
  'en',
  'de',
  'de-AT',
  'fr',
  'es',
  'it',
  'pt',
  'nl',
  'sv',
  'nb',
  'da',
  'fi',
  'pl',
  'tr',
  'ru',
];

function namesOf(part: 'month' | 'weekday', dates: number[]): string[][] {
  const formats = LANGUAGES.map(
    (language) => new Intl.DateTimeFormat(language, { dateStyle: 'full', timeZone: 'UTC' }),
  );
  return dates.map((date) =>
    formats.map((format) => fold(format.formatToParts(date).find(({ type }) => type === part)?.value ?? '')),
  );
}

const months = namesOf(
  'month',
  Array.from({ length: 12 }, (_, month) => Date.UTC(2001, month)),
);
const weekdays = namesOf(
  'weekday',
  Array.from({ length: 7 }, (_, day) => Date.UTC(2001, 0, day + 1)),
).flat();
const JOINERS = new Set('st nd rd th er o of the at t de del a um kl klo г 年 月 日 년 월 일'.split(' '));

/** The month, from 1, that a folded word names or abbreviates in any of the languages. */
export function monthNamed(word: string): number | undefined {
  if (word === 'mrz') return 3;
  const found = months.flatMap((names, index) =>
    names.some((name) => name.startsWith(word)) ? [index + 1] : [],
  );
  // "Mar" also starts November in Finnish, but is March wherever months are abbreviated.
  return word.length >= 3 && (found.length === 1 || word === 'mar') ? found[0] : undefined;
}

/** A word that a date may carry without changing it: a weekday, the "th" of "14th". */
export function isIdleInDate(word: string): boolean {
  return JOINERS.has(word) || (word.length >= 2 && weekdays.some((name) => name.startsWith(word)));
}
