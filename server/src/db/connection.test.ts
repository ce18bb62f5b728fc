import pg from 'pg';
import { expect, test } from 'vitest';
import { connectionOptions } from './connection.ts';

const read = connectionOptions('postgres://localhost/test').types!.getTypeParser(
  pg.types.builtins.TIMESTAMPTZ,
);

test.each([
  ['2031-07-14 09:00:00+00', '2031-07-14T09:00:00.000Z'],
  ['2031-07-14 09:00:00.5+00', '2031-07-14T09:00:00.500Z'],
  ['2031-07-14 09:00:00.999999+00', '2031-07-14T09:00:00.999Z'],
  ['2031-07-14 09:00:00.05+05:30', '2031-07-14T03:30:00.050Z'],
  ['12031-07-14 09:00:00+00', '+012031-07-14T09:00:00.000Z'],
])('the stored instant %s is read as the API spells it', (stored, spelt) => expect(read(stored)).toBe(spelt));
