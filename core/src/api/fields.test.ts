import { expect, test } from 'vitest';
import { z } from 'zod';
import { instant, pageQuery } from './fields.ts';

const read = z.compile(instant);

test.each([
  '2031-07-14T09:00Z',
  '2031-07-14T10:00+01:00',
  '2031-07-14T05:00:00-0400',
  '2031-07-14T09:00:00.000000+00:00',
])('%s is nine in the morning in UTC', (sent) =>
  expect(Date.parse(read.parse(sent))).toBe(Date.UTC(2031, 6, 14, 9)),
);

test.each([
  '2031-07-14T09:00',
  '2031-07-14T09:00:00',
  '2031-07-14',
  '2031-02-30T09:00Z',
  '2031-07-14T09:00+1900',
])('%s names no instant', (sent) => expect(read.safeParse(sent).success).toBe(false));

test('asking for more than a page holds gives a full page', () => {
  expect(z.compile(pageQuery).parse({ limit: '1000' }).limit).toBe(500);
});
