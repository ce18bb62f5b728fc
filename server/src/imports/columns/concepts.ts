import { fold } from '@cab/core/text/words';
import { type Concept, loneWords, vocabulary } from './vocabulary.ts';

const LONGEST_HEADER = 80;
/** A shorter word counts only where it stands alone. */
const SHORTEST_PART = 3;

/** Turns lists of words, keyed by their meaning, into a way to look a folded word up. */
export function byWord<Meaning extends string>(lists: Record<Meaning, string>): Map<string, Meaning> {
  const entries = Object.entries(lists) as [Meaning, string][];
  return new Map(
    entries.flatMap(([meaning, words]) =>
      fold(words)
        .split(' ')
        .map((word) => [word, meaning] as const),
    ),
  );
}

const meanings = byWord(vocabulary);
const loneMeanings = byWord(loneWords);

/** Splits letters into known words, longest first, across spaces ("Pick up") and inside compounds ("Abholadresse"). */
function segment(words: string[]): Concept[] | undefined {
  const letters = words.join('');
  const breaks = words.reduce((ends, word) => [...ends, (ends.at(-1) ?? 0) + word.length], [0]);
  const from = new Map<number, Concept[]>([[letters.length, []]]);
  for (let start = letters.length - 1; start >= 0; start -= 1) {
    for (const [end, rest] of from) {
      const part = letters.slice(start, end);
      const concept = meanings.get(part);
      const stands =
        part.length >= SHORTEST_PART || part === 'nr' || (breaks.includes(start) && breaks.includes(end));
      if (!concept || !stands) continue;
      from.set(start, [concept, ...rest]);
      break;
    }
  }
  return from.get(0);
}

/** What a header has in brackets is passed over. */
function wordsIn(header: string): string[] {
  if (header.length > LONGEST_HEADER) return [];
  const spaced = header
    .replace(/(?<=\S\s?)[([].*?[)\]]/g, ' ')
    .replace(/(?<=\p{Ll})(?=\p{Lu})|(?<=\p{Lu})(?=\p{Lu}\p{Ll})/gu, ' ')
    .replace(/\b([pd])\/([uo])\b/gi, '$1$2')
    .replace('#', ' number ');
  // At the start, "DO" is the trade's word for the drop. Elsewhere it is Portuguese for "of the".
  return (
    fold(spaced)
      .replace(/^do(?!\p{L})/u, 'drop')
      .match(/\p{L}+/gu) ?? []
  );
}

function withoutFiller(concepts: Concept[]): Set<Concept> {
  return new Set(concepts.filter((concept) => concept !== 'filler'));
}

/** What a header speaks of: nothing, unless every word of it is known. */
export function conceptsOf(header: string): Set<Concept> {
  const words = wordsIn(header);
  const lone = loneMeanings.get(words.join(' '));
  return withoutFiller(lone ? [lone] : (segment(words) ?? []));
}

/** What its known words speak of, whatever the others mean. */
export function hintsOf(header: string): Set<Concept> {
  return withoutFiller(
    wordsIn(header).flatMap((word) => (word.length >= SHORTEST_PART && segment([word])) || []),
  );
}
