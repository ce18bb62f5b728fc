import { toPlain } from './words.ts';

const LATIN = [...'abcdefghijklmnopqrstuvwxyz', 'ss'];
const BLOCK_SIZE = 128;
const SHORTEST = 2;
const LONGEST = 32;

/** The plain forms of the letters in this one's Unicode block, which is near enough its alphabet. */
function alphabetOf(letter: string): string[] {
  if (/\p{sc=Latin}/u.test(letter)) return LATIN;
  const first = Math.floor((letter.codePointAt(0) ?? 0) / BLOCK_SIZE) * BLOCK_SIZE;
  const block = Array.from({ length: BLOCK_SIZE }, (_, offset) => String.fromCodePoint(first + offset));
  return [...new Set(block.filter((other) => /[\p{L}\p{M}]/u.test(other)).map(toPlain))];
}

/** Every plain word that is one slip away: a letter missing, added, wrong, or swapped with the next. */
export function oneSlipFrom(written: string): string[] {
  const letters = [...written].map(toPlain);
  const sample = (/[\p{L}--\p{sc=Latin}]/v.exec(written) ?? /\p{L}/u.exec(written))?.[0];
  if (!sample || letters.length < SHORTEST || letters.length > LONGEST) return [];
  const alphabet = alphabetOf(sample);
  const words = new Set<string>();
  for (let at = 0; at <= letters.length; at++) {
    const before = letters.slice(0, at).join('');
    const [here = '', next = ''] = letters.slice(at);
    const after = letters.slice(at + 2).join('');
    words.add(before + next + after).add(before + next + here + after);
    for (const letter of alphabet) {
      words.add(before + letter + next + after).add(before + letter + here + next + after);
    }
  }
  words.delete(letters.join(''));
  return [...words];
}

/** The pairs of words that this one would be had the space between them been missed or mistyped. */
export function splitsOf(plain: string): [string, string][] {
  const cuts = [...plain.slice(0, LONGEST)].map((_, index) => index + 1);
  return [0, 1]
    .flatMap((skipped) => cuts.map((at): [string, string] => [plain.slice(0, at), plain.slice(at + skipped)]))
    .filter(([, second]) => second.length > 1);
}

/** For each beginning of `word`, from none of it to all, how many slips would turn it into `typed`. */
export function slipsToBeginnings(typed: string, word: string): number[] {
  let older: number[] = [];
  let old = Array.from({ length: word.length + 1 }, (_, length) => length);
  for (let i = 1; i <= typed.length; i++) {
    const row = [i];
    for (let j = 1; j <= word.length; j++) {
      const swapped = i > 1 && j > 1 && typed[i - 1] === word[j - 2] && typed[i - 2] === word[j - 1];
      const changed = old[j - 1]! + Number(typed[i - 1] !== word[j - 1]);
      row[j] = Math.min(changed, old[j]! + 1, row[j - 1]! + 1, swapped ? older[j - 2]! + 1 : changed);
    }
    [older, old] = [old, row];
  }
  return old;
}
