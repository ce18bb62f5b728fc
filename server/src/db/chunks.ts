export function chunksOf<T>(items: T[], size: number): Iterable<T[]> {
  return Map.groupBy(items, (_, index) => Math.floor(index / size)).values();
}
