import { limits } from '@cab/core/api/limits';
import type { PlaceKind } from '@cab/core/geo/schema';
import type pg from 'pg';
import { formsOf, isMinor, splitStreetType } from '../language/abbreviations.ts';
import { kindNamedBy } from '../language/kind-words.ts';
import { oneSlipFrom, slipsToBeginnings, splitsOf } from '../language/typos.ts';
import { splitWords, type Word } from '../language/words.ts';
import { completeWord, lookUpWords, wordsLike, type Completions, type Entry } from './vocabulary.ts';

/** A typed word, with all that it may stand for in the gazetteer. */
export interface Token extends Word {
  isLast: boolean;
  isNumber: boolean;
  /** How much it says about which place is meant. */
  weight: number;
  kind?: PlaceKind;
  /** Itself, abbreviated or in full. */
  forms: Entry[];
  /** Null if it is too short for them to be listed. */
  completions: Completions | null;
  corrections: Entry[];
}

export const MINOR_WEIGHT = 0.3;
const NUMBER_WEIGHT = 0.6;
const MOST_CORRECTIONS = 12;
const SHORTEST_LISTED_PREFIX = 3;
const NO_COMPLETIONS: Completions = { commonest: [], inOtherNames: 0 };
const ORDINAL_ENDINGS: Record<string, string> = { one: 'st', two: 'nd', few: 'rd', other: 'th' };

const ordinals = new Intl.PluralRules('en', { type: 'ordinal' });

/** "W 42 St" is 42nd Street. */
function formsOfWord({ plain }: Word): string[] {
  return /^\d+$/.test(plain)
    ? [plain, plain + ORDINAL_ENDINGS[ordinals.select(Number(plain))]]
    : formsOf(plain);
}

/** The last word may be unfinished. An earlier one may be cut short, as in "Karl Lieb Str". */
export function mayBeUnfinished({
  isLast,
  isNumber,
  plain,
}: Pick<Token, 'isLast' | 'isNumber' | 'plain'>): boolean {
  return !isNumber && (isLast || plain.length >= SHORTEST_LISTED_PREFIX);
}

/** Neither a number nor a word such as "the" or "Street". */
export function isTelling(token: Token): boolean {
  return token.weight === 1;
}

export function isKnown(token: Token): boolean {
  const { kind, forms, completions, corrections } = token;
  return (
    Boolean(kind) || !completions || forms.length + completions.commonest.length + corrections.length > 0
  );
}

async function toTokens(pool: pg.Pool, words: Word[], endsText: boolean): Promise<Token[]> {
  const entries = await lookUpWords(pool, words.flatMap(formsOfWord));
  const tokens: Token[] = [];
  for (const word of words) {
    const { plain } = word;
    const isNumber = /^[a-z]?\d/.test(plain);
    const isLast = endsText && word === words.at(-1);
    const isBarelyBegun = isLast && /^[a-z]{2}$/i.test(word.written);
    const token = {
      ...word,
      isNumber,
      isLast,
      weight: isNumber ? NUMBER_WEIGHT : isMinor(plain) || isBarelyBegun ? MINOR_WEIGHT : 1,
      kind: kindNamedBy(plain),
      forms: entries.filter((entry) => formsOfWord(word).includes(entry.word)),
      corrections: [],
    };
    let completions: Completions | null = NO_COMPLETIONS;
    if (mayBeUnfinished(token) && (token.isLast || token.forms.length === 0)) {
      completions = plain.length < SHORTEST_LISTED_PREFIX ? null : await completeWord(pool, plain);
    }
    tokens.push({ ...token, completions });
  }
  return tokens;
}

function commonest(entries: Entry[]): Entry[] {
  const uses = ({ inNames, inContext }: Entry): number => inNames + inContext;
  return entries.sort((a, b) => uses(b) - uses(a)).slice(0, MOST_CORRECTIONS);
}

async function withOneSlip(pool: pg.Pool, token: Token): Promise<Token> {
  // The wrong street type counts as a slip too: "Gerberweg" for Gerberstraße.
  const meant = [...oneSlipFrom(token.written), ...splitStreetType(token.plain).slice(0, -1)];
  return { ...token, corrections: commonest(await lookUpWords(pool, meant)) };
}

/** Two slips in a long word, or one in a word that is not finished yet. */
async function withWorseSlips(pool: pg.Pool, token: Token): Promise<Token> {
  const { plain, isLast } = token;
  if (plain.length < 5) return token;
  const close = (await wordsLike(pool, plain)).filter(({ word }) => {
    const slips = slipsToBeginnings(plain, word);
    return (plain.length >= 8 && slips.at(-1)! <= 2) || (isLast && Math.min(...slips) <= 1);
  });
  return { ...token, corrections: commonest(close) };
}

async function asTwoWords(pool: pg.Pool, token: Token): Promise<Token[] | null> {
  const splits = splitsOf(token.plain);
  const known = new Set((await lookUpWords(pool, splits.flat())).map(({ word }) => word));
  const split = splits.find((words) => words.every((word) => known.has(word)));
  if (!split) return null;
  const words = split.map((plain) => ({ written: plain, plain, start: token.start }));
  const tokens = await toTokens(pool, words, false);
  return tokens.map((half) => ({ ...half, forms: [], corrections: half.forms }));
}

async function mend(pool: pg.Pool, token: Token): Promise<Token[]> {
  const corrected = await withOneSlip(pool, token);
  if (isKnown(corrected)) return [corrected];
  return (await asTwoWords(pool, token)) ?? [await withWorseSlips(pool, token)];
}

/** Reads typed text, trusting each word that the gazetteer knows and mending the others. */
export async function readTokens(pool: pg.Pool, text: string): Promise<Token[]> {
  const tokens: Token[] = [];
  for (const token of await toTokens(pool, splitWords(text).slice(0, limits.addressSearch.words), true)) {
    const isSuspect = !isKnown(token) && /[a-z]{2}/.test(token.plain);
    tokens.push(...(isSuspect ? await mend(pool, token) : [token]));
  }
  return tokens;
}

/** For a second try: a slip, or stopping short, can also make another real word. */
export async function doubtTokens(pool: pg.Pool, tokens: Token[]): Promise<Token[]> {
  const doubted: Token[] = [];
  for (const token of tokens) {
    const wasTrusted = isTelling(token) && token.corrections.length === 0 && isKnown(token);
    if (wasTrusted) {
      const isCutShort = !token.isLast && mayBeUnfinished(token);
      const completions = isCutShort ? await completeWord(pool, token.plain) : token.completions;
      doubted.push(await withOneSlip(pool, { ...token, completions }));
    } else {
      doubted.push(token);
    }
  }
  return doubted;
}
