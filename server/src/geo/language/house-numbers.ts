import { plainWords } from './words.ts';

const WIDEST_RANGE = 20;
const BUILDING = /^(korp|korpus|str|stroenie)$/;

/** The "a" of "15 a", the "bis" of "1 bis", or the "корпус" of "18 корпус 1". */
export function isPartOfNumber(word: string): boolean {
  return /^([a-z]|bis|ter)$/.test(word) || BUILDING.test(word);
}

/** The same for "15 A" and "15a", and for "15/17" and "15 - 17". */
export function houseNumberKey(written: string): string {
  return plainWords(written)
    .map((word) => (BUILDING.test(word) ? word[0] : word))
    .join(' ')
    .replace(/(?<=\d) (?=\d)/g, '-')
    .replaceAll(' ', '');
}

/** 15 for "15a"; 0 for a house that has only a letter. */
export function digitsOf(key: string): number {
  return Number(/\d{1,8}/.exec(key)?.[0] ?? 0);
}

function numbersInRange(written: string): string[] {
  const ends = written.split(/[-–]/).map(houseNumberKey);
  const [first = 0, last = 0] = ends.map(digitsOf);
  if (ends.length !== 2 || last <= first || last - first > WIDEST_RANGE) return [];
  const step = (last - first) % 2 === 0 ? 2 : 1;
  for (let number = first + step; number < last; number += step) ends.push(String(number));
  return ends;
}

/** Every key that a house answers to: "11-15" is also 11, 13 and 15, and "2;4" is also 2 and 4. */
export function houseNumberKeys(written: string): string[] {
  const parts = written.split(/[;,+]/);
  const keys = [written, ...parts].map(houseNumberKey).concat(parts.flatMap(numbersInRange));
  return [...new Set(keys)].filter(Boolean);
}
