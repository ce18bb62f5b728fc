import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { seaOf } from './sea.ts';

const line = (text: string) => text.split(' ').map((pair) => pair.split(',').map(Number));

/** Whether the topmost shape at a point is water. */
function isWet(coast: number[][][], x: number, y: number) {
  const top = seaOf(coast, [0, 0, 10, 10]).findLast(
    ({
      geometry: {
        coordinates: [ring],
      },
    }) => {
      const crossings = ring.slice(1).filter(([bx, by], index) => {
        const [ax, ay] = ring[index];
        return ay > y !== by > y && x < ax + ((y - ay) / (by - ay)) * (bx - ax);
      });
      return crossings.length % 2 === 1;
    },
  );
  return ['sea', 'offing'].includes(top?.properties?.kind);
}

test('the sea lies to the right of a coast that runs in any direction, in pieces of any order', async () => {
  await fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 359 }),
      fc.shuffledSubarray([-4, -2, 0, 2], { minLength: 4 }),
      (degrees, starts) => {
        const [dx, dy] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
        const coast = starts.map((start) =>
          [start, start + 2].map((along) => [5 + dx * along, 5 + dy * along]),
        );
        expect([isWet(coast, 5 + 4 * dy, 5 - 4 * dx), isWet(coast, 5 - 4 * dy, 5 + 4 * dx)]).toEqual([
          true,
          false,
        ]);
      },
    ),
    { seed: 1 },
  );
});

test('a strait has land on both sides', () => {
  const shores = [line('3,0 3,10'), line('7,10 7,0')];
  expect([1, 5, 9].map((x) => isWet(shores, x, 5))).toEqual([false, true, false]);
});

test('an island has sea all round, and a region with no coast has none', () => {
  const island = [line('4,4 6,4 6,6'), line('6,6 4,6 4,4')];
  expect([isWet(island, 5, 5), isWet(island, 1, 1), isWet([], 1, 1)]).toEqual([false, true, false]);
});
