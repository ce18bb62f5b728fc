import { isMinor, nameKey } from '../language/abbreviations.ts';
import type { Candidate } from './candidates.ts';
import { mayBeUnfinished, MINOR_WEIGHT, type Token } from './tokens.ts';

/** How the typed words line up with one place. */
export interface Alignment {
  /** For each word that the place accounts for: 1 if as typed, less if completed or corrected. */
  qualities: Map<Token, number>;
  ofName: number;
  inName: number;
}

const RESPACED = 0.9;
const CORRECTED = 0.75;
const OUT_OF_ORDER = 0.9;

function qualityOf(token: Token, word: string): number {
  if (token.forms.some((form) => form.word === word)) return 1;
  const completed =
    word.startsWith(token.plain) && mayBeUnfinished(token) && !/\d/.test(word)
      ? (token.isLast ? 0.85 : 0.65) + (0.1 * token.plain.length) / word.length
      : 0;
  return Math.max(completed, token.corrections.some((entry) => entry.word === word) ? CORRECTED : 0);
}

/** The run of typed words that spells the whole name, with spaces in other places. */
function respacedRun(tokens: Token[], words: string[]): Token[] | undefined {
  const names = [words.join(''), nameKey(words)];
  for (let start = 0; start < tokens.length; start++) {
    let typed = '';
    for (let end = start; end < tokens.length && names.some((name) => name.startsWith(typed)); end++) {
      typed += tokens[end]!.plain;
      if (names.includes(typed)) return tokens.slice(start, end + 1);
    }
  }
  return undefined;
}

function alignName(tokens: Token[], words: string[], context: string[]): Omit<Alignment, 'inName'> {
  const pairs = tokens
    .flatMap((token) => words.map((word, position) => ({ token, position, quality: qualityOf(token, word) })))
    .filter(({ quality }) => quality > 0)
    .sort((a, b) => b.quality - a.quality);
  const qualities = new Map<Token, number>();
  const typedAs: (Token | undefined)[] = [];
  for (const { token, position, quality } of pairs) {
    if (qualities.has(token) || typedAs[position]) continue;
    qualities.set(token, quality);
    typedAs[position] = token;
  }

  const run =
    qualities.size < words.length || pairs[0]?.quality !== 1 ? respacedRun(tokens, words) : undefined;
  if (run) return { qualities: new Map(run.map((token) => [token, RESPACED])), ofName: RESPACED };

  // Nobody in Leipzig says the "Leipzig" of "Leipzig Hauptbahnhof".
  const weights = words.map((word) => (isMinor(word) || context.includes(word) ? MINOR_WEIGHT : 1));
  const typed = weights.map((weight, position) => weight * (qualities.get(typedAs[position]!) ?? 0));
  const starts = typedAs.flatMap((token) => token?.start ?? []);
  const inOrder = starts.every((start, index) => start >= (starts[index - 1] ?? 0));
  return { qualities, ofName: (sum(typed) / sum(weights)) * (inOrder ? 1 : OUT_OF_ORDER) };
}

function sum(numbers: number[]): number {
  return numbers.reduce((a, b) => a + b, 0);
}

export function shareOfText(tokens: Token[], qualities: Map<Token, number>): number {
  const accounted = tokens.map((token) => token.weight * (qualities.get(token) ?? 0));
  return sum(accounted) / (sum(tokens.map(({ weight }) => weight)) || 1);
}

/** Lines the words up with each spelling of a place's name, then with its kind and surroundings. */
export function alignments(tokens: Token[], place: Candidate): Alignment[] {
  const context = place.context.split(' ');
  const besideName = tokens.map((token) => {
    const quality =
      token.kind === place.kind ? 1 : Math.max(...context.map((word) => qualityOf(token, word)));
    return { token, quality };
  });
  // "airport" is as good as a name for a big airport, and "hotel" is not for any one hotel.
  const byKind = tokens.some(({ kind }) => kind === place.kind) ? place.importance : 0;

  return place.spellings.split('|').map((spelling) => {
    const { qualities, ofName } = alignName(tokens, spelling.split(' '), context);
    const inName = shareOfText(tokens, qualities);
    for (const { token, quality } of besideName) {
      if (quality > (qualities.get(token) ?? 0)) qualities.set(token, quality);
    }
    return { qualities, inName, ofName: Math.max(ofName, byKind) };
  });
}
