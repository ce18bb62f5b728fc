import { readPhone } from '@cab/core/text/phone';
import { Fault, quoted } from './fault.ts';

const MOST_IN_A_CELL = 4;
const SCIENTIFIC = /^\+?\d([.,]\d+)?e\+?\d+$/i;
// A slash also stands after an area code, so it parts two numbers only where a whole one follows.
const BETWEEN_NUMBERS = /:::|[;|\n]| or |[,/](?= ?(?:[+(0]|(?:\d[ .-]?){9}))/i;

/** The first valid number in these cells, each of which may hold several. */
export function readPhones(cells: string[], country: string): string | Fault {
  const typed = cells
    .filter(Boolean)
    .map((cell) => cell.normalize('NFKC').replace(/^(\d{6,})[.,]00?$/, '$1'));
  for (const cell of typed.filter((one) => !SCIENTIFIC.test(one))) {
    // The parts go first, or two short numbers could be read as one long one.
    for (const part of new Set([...cell.split(BETWEEN_NUMBERS, MOST_IN_A_CELL), cell])) {
      const phone = readPhone(part, country);
      if (phone) return phone;
    }
  }
  const [first] = typed;
  if (first === undefined) return new Fault('There is no phone number.');
  if (SCIENTIFIC.test(first)) {
    return new Fault(
      `A spreadsheet has shortened the phone number to ${first}. Format the column as text and type the number again.`,
    );
  }
  return new Fault(
    `${quoted(first)} is not a valid phone number. Give its area code, and start a foreign one with +.`,
  );
}
