import type pg from 'pg';

/** A word of the gazetteer, with the number of places that have it in their name or around them. */
export interface Entry {
  word: string;
  inNames: number;
  inContext: number;
}

export interface Completions {
  /** The most used words that begin so. */
  commonest: Entry[];
  /** How many names have a word that begins so and is not among the commonest. */
  inOtherNames: number;
}

const MOST_COMPLETIONS = 16;
const MOST_WORDS_READ = 3000;

// "{" sorts after every letter and digit.
const beginningWith = (prefix: string): string => `word >= ${prefix} AND word < ${prefix} || '{'`;
const ENTRY = 'word, sum(in_names)::integer AS "inNames", sum(in_context)::integer AS "inContext"';

export async function lookUpWords(pool: pg.Pool, words: string[]): Promise<Entry[]> {
  if (words.length === 0) return [];
  const { rows } = await pool.query<Entry>({
    name: 'geo-words',
    // As a subquery, the list of slips is not weighed word by word by the planner.
    text: `SELECT ${ENTRY} FROM geo_words
           WHERE word = ANY ((SELECT string_to_array($1, ' '))::text[]) GROUP BY word`,
    values: [words.join(' ')],
  });
  return rows;
}

export async function completeWord(pool: pg.Pool, prefix: string): Promise<Completions> {
  const { rows } = await pool.query<Entry & { inAllNames: number }>({
    name: 'geo-completions',
    text: `SELECT *, (sum("inNames") OVER ())::integer AS "inAllNames"
           FROM (SELECT ${ENTRY} FROM geo_words WHERE ${beginningWith('$1')}
                 GROUP BY word ORDER BY word LIMIT ${MOST_WORDS_READ}) AS entry
           ORDER BY "inNames" + "inContext" DESC LIMIT ${MOST_COMPLETIONS}`,
    values: [prefix],
  });
  const inOtherNames = rows.reduce((left, { inNames }) => left - inNames, rows[0]?.inAllNames ?? 0);
  return { commonest: rows, inOtherNames };
}

/** The words that begin with the same three letters as this one, and are not much shorter. */
export async function wordsLike(pool: pg.Pool, word: string): Promise<Entry[]> {
  const { rows } = await pool.query<Entry>(
    `SELECT ${ENTRY} FROM geo_words WHERE ${beginningWith('$1')} AND length(word) >= $2
       AND length(translate($3, word, '')) <= 2
     GROUP BY word ORDER BY word LIMIT ${MOST_WORDS_READ}`,
    [word.slice(0, 3), word.length - 2, word],
  );
  return rows;
}
