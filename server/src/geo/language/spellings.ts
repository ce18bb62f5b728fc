import { isJoinedStreetType, splitStreetType } from './abbreviations.ts';
import { plainWords } from './words.ts';

const TWO_LETTERS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', å: 'aa', ø: 'oe' };

function joinStreetType(words: string[]): string[] {
  const [stem, type] = words.slice(-2);
  return type && isJoinedStreetType(type) ? [...words.slice(0, -2), stem + type] : words;
}

/**
 * The ways in which people type a name, each as plain words with spaces between. Indexing them all
 * lets a search take each typed word as it comes.
 */
export function spellingsOf(name: string): string[] {
  const lower = name.normalize().toLowerCase();
  const texts = new Set([
    lower,
    lower.replace(/[äöüåø]/g, (letter) => TWO_LETTERS[letter] ?? letter),
    lower.replace(/['’]/g, ' '),
  ]);
  const spellings = [...texts]
    .map(plainWords)
    .flatMap((words) => [words, words.flatMap(splitStreetType), joinStreetType(words)]);
  return [...new Set(spellings.map((words) => words.join(' ')))].filter(Boolean);
}

/** Every word of every spelling. */
export function spelledWords(text: string): string[] {
  return [...new Set(spellingsOf(text).flatMap((spelling) => spelling.split(' ')))];
}
