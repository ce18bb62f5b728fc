const SPELLED: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };
const LONGEST_WORD = 40;

/** Lower case and without accents, so that "Müller" is found by "muller". */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[ßæœøłđıς]/g, (letter) => SPELLED[letter] ?? letter);
}

/** Puts names in alphabetical order whatever the database's locale. */
export function sortKeyOf(name: string): string {
  return Array.from(fold(name).replace(/\s+/g, ' ')).slice(0, 120).join('').trim();
}

/** The distinct words by which a text is found. */
export function wordsOf(text: string): string[] {
  const words = fold(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return [...new Set(words.map((word) => Array.from(word).slice(0, LONGEST_WORD).join('')))];
}

/** A search can't tell a postcode's leading zero from a phone number's, so no word of a trip keeps one. */
export function withoutLeadingZeros(word: string): string {
  return word.replace(/^0+(?=\d)/, '');
}

/** The word prefixes that a search asks for. A phone number is one word, however it is spaced or prefixed. */
export function searchWords(query: string): string[] {
  if (!/^[+(]*\d[\d\s()./-]*$/.test(query.trim())) return wordsOf(query);
  const digits = query.replace('(0)', '').replace(/\D/g, '');
  return [withoutLeadingZeros(digits)];
}
