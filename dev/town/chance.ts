import { randomLcg } from 'd3-random';

export interface Chance {
  between(low: number, high: number): number;
  odds(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
}

/** The same seed gives the same town and the same demo on every machine. */
export function seededChance(seed: number): Chance {
  const next = randomLcg(seed);
  return {
    between: (low, high) => low + next() * (high - low),
    odds: (probability) => next() < probability,
    pick: (items) => items[Math.floor(next() * items.length)]!,
  };
}
