import { phoneWords } from '@cab/core/text/phone';
import { withoutLeadingZeros, wordsOf } from '@cab/core/text/words';
import type { Trip } from '@cab/core/trips/schema';
import { wordsColumn } from '../db/directories.ts';

type Searched = Pick<Trip, 'reference' | 'customerName' | 'customerPhone' | 'pickupText' | 'dropText'> &
  Partial<Pick<Trip, 'flightNumber' | 'billToName'>>;

/** The value of a trip's `words` column. */
export function wordsOfTrip(trip: Searched): string {
  const { reference, customerName, billToName, pickupText, dropText, flightNumber } = trip;
  // People say and type "KMT4827" and "BA 123" whole and in parts.
  const codes = [reference, flightNumber ?? ''].flatMap((code) => [
    code.replaceAll(' ', ''),
    code.replace(/\d+$/, ' $&'),
  ]);
  const words = wordsOf([...codes, customerName, billToName, pickupText, dropText].join(' '));
  const tails = phoneWords(trip.customerPhone);
  return wordsColumn([...new Set([...words, ...tails].map(withoutLeadingZeros))]);
}
