import { searchWords, withoutLeadingZeros } from '@cab/core/text/words';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Scope } from '../db/database.ts';
import { endOfPrefix, hasWord } from '../db/directories.ts';

/** One word of a search, as the range of stored words that it matches. */
interface Term {
  low: string;
  high: string;
}

const MOST_TERMS_WEIGHED = 6;
/** A term with no more stored words than this is read word by word, each already in order of time. */
const FEW_WORDS = 8;
/** Any other must be sorted. Past this many trips, matches are dense enough that a scan in order is quicker. */
const MOST_SORTED = 5000;
const SAMPLE = 100;
const MARKED_LETTERS = 3;

export function termsOf(query = ''): Term[] {
  const words = searchWords(query).map(withoutLeadingZeros);
  // "12 High Street" means number 12: not 120, nor any phone number with 12 in it.
  return words.map((word) => ({ low: word, high: /^\d{1,3}$/.test(word) ? word : endOfPrefix(word) }));
}

/** Whether a row of trips has the term. */
export function hasTerm({ low, high }: Term): Expression<SqlBool> {
  return low === high ? sql`strpos(trips.words || ' ', ${` ${low} `}) > 0` : hasWord('trips.words', low);
}

/** Whether the trip behind a row of `trip_words` may have all these terms. If not, it certainly lacks one. */
export function mayHaveTerms(terms: Term[]): Expression<SqlBool> {
  const marked = terms.filter(({ low, high }) => low === high || Array.from(low).length >= MARKED_LETTERS);
  const wanted = sql`(
    select coalesce(bit_or(word_mark(term)), B'0'::bit(128)) from unnest(${marked.map(({ low }) => low)}::text[]) term
  )`;
  return sql`marks & ${wanted} = ${wanted}`;
}

/** A term as the index knows it. */
interface IndexedTerm {
  /** About how many trips have it. */
  trips: number;
  /** Conditions on `trip_words` that together cover it. None, if no trip has it. */
  stretches: Expression<SqlBool>[];
}

/**
 * A search's rarest term, unless all are too common to be worth the index. A word's trips are not counted but
 * estimated, from the share of its whole span of time that its newest ones take up.
 */
export async function rarestTerm({ tx, companyId }: Scope, terms: Term[]): Promise<IndexedTerm | undefined> {
  if (terms.length === 0) return undefined;
  const longest = terms.toSorted((a, b) => b.low.length - a.low.length).slice(0, MOST_TERMS_WEIGHED);
  const stored = sql`trip_words t where t.company_id = ${companyId}`;
  const inTerm = sql`select word from ${stored} and word between low and high order by word`;
  const times = sql`select scheduled_at from ${stored} and t.word = found.word`;
  const { rows } = await sql<Term & { words: string[]; trips: number | null }>`
    select * from json_to_recordset(${JSON.stringify(longest)}) term (low text, high text), lateral (
      with recursive found (word, place) as (
        select word, 1 from (${inTerm} limit 1) first
        union all
        select next.word, place + 1 from found, lateral (
          select word from ${stored} and t.word > found.word and t.word <= high order by word limit 1
        ) next where place <= ${FEW_WORDS}
      )
      select coalesce(array_agg(word), '{}') as words, case
        when count(*) > ${FEW_WORDS} then (
          select nullif(count(*), ${MOST_SORTED}) from (${inTerm} limit ${MOST_SORTED}) counted
        )
        else (
          select coalesce(sum(size * (1 + extract(epoch from newest - oldest)) / (1 + extract(epoch from newest - reach))), 0)
          from found, lateral (${times} order by 1 limit 1) first (oldest), lateral (
            select count(*), min(scheduled_at), max(scheduled_at) from (${times} order by 1 desc limit ${SAMPLE}) recent
          ) sample (size, reach, newest)
        ) end as trips
      from found
    ) weighed
    order by trips limit 1`.execute(tx);

  const [rarest] = rows;
  if (!rarest || rarest.trips === null) return undefined;
  const { low, high, words, trips } = rarest;
  if (words.length > FEW_WORDS) return { trips, stretches: [sql`word between ${low} and ${high}`] };
  return { trips, stretches: words.map((word) => sql`word = ${word}`) };
}
