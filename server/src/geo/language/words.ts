import anyAscii from 'any-ascii';

export interface Word {
  /** As it stands in the text. */
  written: string;
  /** Lower-case ASCII: the same with or without accents, and in a database of any locale. */
  plain: string;
  start: number;
}

const SYLLABLE = String.raw`[\p{sc=Han}\p{sc=Hangul}]`;
const LETTERS = String.raw`[[\p{L}\p{M}\p{Nd}]--${SYLLABLE}]+`;
const WORD = new RegExp(`${SYLLABLE}|${LETTERS}(?:['’\`´]${LETTERS})*`, 'gv');
const UNSPACED = /[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;
const GLUED_NUMBER = /(?<=\p{L}{3})(?=\d)|(?<=\d)(?=\p{L}{4})/u;

const segmenter = new Intl.Segmenter('und', { granularity: 'word' });

export function toPlain(text: string): string {
  return anyAscii(text)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** Splits text of any script into words. Each Chinese or Korean syllable counts as one. */
export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  for (const { 0: run, index } of text.matchAll(WORD)) {
    const parts = UNSPACED.test(run)
      ? Array.from(segmenter.segment(run), (part) => part.segment)
      : run.split(GLUED_NUMBER);
    let start = index;
    for (const written of parts) {
      const plain = toPlain(written);
      if (plain) words.push({ written, plain, start });
      start += written.length;
    }
  }
  return words;
}

export function plainWords(text: string): string[] {
  return splitWords(text.normalize()).map((word) => word.plain);
}
