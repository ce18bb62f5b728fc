import { gently } from './pace';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a lone change is fetched within a tenth of a second', () => {
  const flush = jest.fn();
  gently(flush).add(['trips', 'trips', 'drivers']);
  jest.advanceTimersByTime(100);
  expect(flush.mock.calls).toEqual([[['trips', 'drivers']]]);
});

test('a flood of changes lets ten reads stay within 600 requests a minute, and the last is not lost', () => {
  const flush = jest.fn();
  const batcher = gently(flush);
  for (let change = 1; change <= 6000; change++) {
    batcher.add([change]);
    jest.advanceTimersByTime(10);
  }
  jest.runAllTimers();
  expect(flush.mock.calls.length * 10).toBeLessThan(600);
  expect(flush.mock.calls.flat(2)).toHaveLength(6000);
});

test('a batch has each car once, where it was last', () => {
  const flush = jest.fn();
  const moves = gently(flush, { keyOf: ([car]) => car });
  moves.add(['A1', 'B1']);
  moves.add(['A2']);
  jest.runAllTimers();
  expect(flush.mock.calls).toEqual([[['A2', 'B1']]]);
});
