import { contextTerm, kindTerm, LONGEST_INDEXED_PREFIX, prefixTerm, wholeNameTerm } from '../terms.ts';
import { isKnown, isTelling, type Token } from './tokens.ts';
import { isNumberSuffix } from './typed-numbers.ts';

/** A `tsquery`, and roughly how many places it may match. */
export interface Query {
  text: string;
  size: number;
}

/** How many matches of one query are read. A query with more is also asked for the area around. */
export const MOST_READ = 300;
/** Past this many matches, even listing them in the index takes too long. */
export const MOST_LISTED = 30_000;
const LONGEST_NAME = 6;
const MOST_RARE_WORDS = 4;

const term = (text: string, size: number): Query => ({ text: `'${text}'`, size });
const NOTHING = term('-', 0);

function anyOf(queries: Query[]): Query {
  const sizes = new Map(queries.filter(({ size }) => size > 0).map(({ text, size }) => [text, size]));
  if (sizes.size === 0) return NOTHING;
  return { text: `(${[...sizes.keys()].join('|')})`, size: [...sizes.values()].reduce((a, b) => a + b) };
}

function allOf(queries: Query[]): Query {
  return {
    text: `(${queries.map(({ text }) => text).join('&')})`,
    size: Math.min(...queries.map(({ size }) => size)),
  };
}

function inName({ plain, kind, forms, corrections, completions }: Token): Query {
  const queries = [...forms, ...corrections].map(({ word, inNames }) => term(word, inNames));
  if (kind) queries.push(term(kindTerm(kind), MOST_LISTED));
  if (!completions) return anyOf([...queries, term(prefixTerm(plain), Infinity)]);

  const listed = anyOf(completions.commonest.map(({ word, inNames }) => term(word, inNames)));
  const size = listed.size + completions.inOtherNames;
  if (completions.inOtherNames === 0) queries.push(listed);
  else if (plain.length <= LONGEST_INDEXED_PREFIX) queries.push(term(prefixTerm(plain), size));
  // The index gathers every match of a `:*` before it looks at the other words.
  else queries.push(size <= MOST_LISTED / 10 ? { text: `'${plain}':*`, size } : listed);
  return anyOf(queries);
}

function anywhere(token: Token): Query {
  const entries = [...token.forms, ...token.corrections, ...(token.completions?.commonest ?? [])];
  return anyOf([inName(token), ...entries.map(({ word, inContext }) => term(contextTerm(word), inContext))]);
}

/** Places whose whole name is a run of the typed words, wherever the spaces were put. */
function namedByRun(tokens: Token[], isWanted: (run: Token[]) => boolean): Query {
  const runs = tokens.flatMap((_, start) =>
    tokens.slice(start, start + LONGEST_NAME).map((_, length) => tokens.slice(start, start + length + 1)),
  );
  return anyOf(
    runs.filter(isWanted).flatMap((run) => {
      const typed = run.map(({ plain }) => plain);
      const mended = run.map(({ plain, forms, corrections }) =>
        forms[0] ? plain : (corrections[0]?.word ?? plain),
      );
      return [term(wholeNameTerm(typed), 1), term(wholeNameTerm(mended), 1)];
    }),
  );
}

/** Places that have all of `words`, and more in their name than a "Street" of what was typed. */
function havingAll(words: Token[], tokens: Token[]): Query {
  if (words.length < 2) return anyOf(words.map(inName));
  const telling = words.some(isTelling) ? words.filter(isTelling) : words;
  const likeFifthAvenue = namedByRun(tokens, (run) => run.length > 1 && !run.some(isTelling));
  return allOf([...words.map(anywhere), anyOf([...telling.map(inName), likeFifthAvenue])]);
}

/** The words that a place must have. A house number, or the first letter of a town, is not indexed. */
function essential(tokens: Token[]): Token[] {
  const known = tokens.filter((token, index) => isKnown(token) && !isNumberSuffix(token, tokens[index - 1]));
  const words = known.filter(({ isNumber }) => !isNumber);
  return [words.filter(({ completions }) => completions), words].find(({ length }) => length > 0) ?? known;
}

/** Queries for the places that have every typed word. */
export function strictQueries(tokens: Token[]): Query[] {
  const words = essential(tokens);
  const all = havingAll(words, tokens);
  if (all.size <= MOST_READ) return [all];
  // Among so many, "5th Avenue" or plain "Markt" must be asked for by itself.
  const others = anyOf(tokens.filter((token) => !words.includes(token)).map(anywhere));
  return [
    all,
    allOf([...words.map(anywhere), others, anyOf(tokens.map(inName))]),
    namedByRun(tokens, (run) => words.every((word) => run.includes(word))),
  ];
}

/** Queries for the places that would be meant if some typed words were wrong or beside the point. */
export function looseQueries(tokens: Token[]): Query[] {
  const words = essential(tokens);
  const rarest = words
    .filter(isTelling)
    .sort((a, b) => anywhere(a).size - anywhere(b).size)
    .slice(0, MOST_RARE_WORDS);
  const anchors = rarest.filter((token, rank) => rank === 0 || inName(token).size <= MOST_LISTED);
  return [
    havingAll(words, tokens),
    ...anchors.map((anchor) =>
      allOf([inName(anchor), anyOf(rarest.filter((other) => other !== anchor).map(anywhere))]),
    ),
    ...anchors.map(inName).filter(({ size }, rank) => rank === 0 || size <= MOST_READ),
    namedByRun(tokens, (run) => run.length > 1 || run.some(isTelling)),
  ];
}

/** What makes one match likelier than another, as queries with the share of a full score that each adds. */
export function preferences(tokens: Token[]): { text: string; share: number }[] {
  const total = tokens.reduce((sum, { weight }) => sum + weight, 0);
  return [
    ...tokens.map((token) => ({ text: anywhere(token).text, share: token.weight / total })),
    { text: anyOf(tokens.filter(isTelling).map(inName)).text, share: 0.15 },
    { text: namedByRun(tokens, () => true).text, share: 0.2 },
  ];
}
