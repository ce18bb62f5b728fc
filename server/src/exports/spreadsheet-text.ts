const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const MONTH = 'jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec';
const WORD_IN_A_VALUE = new RegExp(`^(e|[ap]m?|(${MONTH})(r?uary|ch|il|e|y|ust|t|t?ember|ober)?)$`, 'i');

/** Whether a spreadsheet would run this, or turn it into a number, date or truth value, as it does `007` and `MAR 1`. */
function wouldChange(text: string): boolean {
  const bare = text.replace(/^'+/, '');
  if (FORMULA.test(bare) || /^(true|false)$/i.test(bare)) return true;
  // One id in many thousands has no letters but a lone e or a.
  if (UUID.test(bare)) return false;
  return /\d/.test(bare) && (bare.match(/\p{L}+/gu) ?? []).every((word) => WORD_IN_A_VALUE.test(word));
}

/** Marks text with an apostrophe where a spreadsheet needs one to leave it alone. */
export function markAsText(text: string): string {
  return wouldChange(text) ? `'${text}` : text;
}

export function unmark(cell: string): string {
  return cell.startsWith("'") && wouldChange(cell) ? cell.slice(1) : cell;
}
