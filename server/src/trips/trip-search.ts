import { searchWords } from '@cab/core/text/words';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Scope } from '../db/database.ts';
import { hasWord } from '../db/directories.ts';
import { withoutLeadingZeros } from './trip-words.ts';

/** One word of a search, as the range of stored words that it matches. */
interface Term {
  low: string;
  high: string;
}

const MOST_TERMS_WEIGHED = 4;
/** A term with no more stored words than this is read word by word, each already in order of time. */
const FEW_WORDS = 8;
/** Any other must be sorted. Past this many trips, matches are dense enough that a scan in order is quicker. */
const MOST_SORTED = 5000;
const SAMPLE = 100;

export function termsOf(query = ''): Term[] {
  const words = searchWords(query).map(withoutLeadingZeros);
  // "12 High Street" means number 12: not 120, nor any phone number with 12 in it.
  return words.map((word) => ({ low: word, high: /^\d{1,3}$/.test(word) ? word : `${word}\u{10ffff}` }));
}

/** Whether a row of trips has the term. */
export function hasTerm({ low, high }: Term): Expression<SqlBool> {
  return low === high ? sql`strpos(trips.words || ' ', ${` ${low} `}) > 0` : hasWord('trips.words', low);
}

/** A term's first stored words, and about how many trips have it, judged by how long a sample of them took to book. */
function weigh(companyId: string, { low, high }: Term): RawBuilder<unknown> {
  const stored = sql`trip_words t where t.company_id = ${companyId}`;
  const times = sql`select scheduled_at from ${stored} and t.word = found.word`;
  return sql`(
    with recursive found (word, place) as (
      (select word, 1 from ${stored} and word between ${low} and ${high} order by word limit 1)
      union all
      select next.word, place + 1 from found, lateral (
        select word from ${stored} and t.word > found.word and t.word <= ${high} order by word limit 1
      ) next where place <= ${FEW_WORDS}
    )
    select ${low} as low, ${high} as high, coalesce(array_agg(word), '{}') as words, case
      when count(*) > ${FEW_WORDS} then (
        select nullif(count(*), ${MOST_SORTED})
        from (select from ${stored} and word between ${low} and ${high} order by word limit ${MOST_SORTED}) counted
      )
      else (
        select coalesce(sum(size * (1 + extract(epoch from newest - oldest)) / (1 + extract(epoch from newest - reach))), 0)
        from found, lateral (${times} order by 1 limit 1) first (oldest), lateral (
          select count(*), min(scheduled_at), max(scheduled_at) from (${times} order by 1 desc limit ${SAMPLE}) recent
        ) sample (size, reach, newest)
      ) end as trips
    from found
  )`;
}

/**
 * Conditions on `trip_words` that together cover the rarest term of a search. There are none if nothing matches, and
 * the answer is undefined if every term is too common to be worth the index.
 */
export async function rarestTerm(
  { tx, companyId }: Scope,
  terms: Term[],
): Promise<Expression<SqlBool>[] | undefined> {
  const longest = terms.toSorted((a, b) => b.low.length - a.low.length).slice(0, MOST_TERMS_WEIGHED);
  const weighed = sql.join(
    longest.map((term) => weigh(companyId, term)),
    sql` union all `,
  );
  const { rows } = await sql<Term & { words: string[] }>`
    select * from (${weighed} offset 0) terms where trips is not null order by trips limit 1`.execute(tx);
  const [rarest] = rows;
  if (!rarest) return undefined;
  const { words, low, high } = rarest;
  return words.length > FEW_WORDS
    ? [sql`word between ${low} and ${high}`]
    : words.map((word) => sql`word = ${word}`);
}
