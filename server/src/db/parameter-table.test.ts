import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { readDatabaseUrl } from '../settings/settings.ts';
import { connect } from './connection.ts';
import { siblingUrl } from './create-database.ts';
import { parameterTable } from './parameter-table.ts';

const client = await connect(siblingUrl(readDatabaseUrl(), 'postgres'));
afterAll(() => client.end());

const cells = {
  uuid: fc.uuid(),
  xid: fc.integer({ min: 3, max: 2 ** 32 - 1 }).map(String),
  int4: fc.integer(),
  float8: fc.double(),
  timestamptz: fc.integer({ min: Date.UTC(1999, 0), max: Date.UTC(2101, 0) }),
  text: fc.string({ unit: 'grapheme' }),
};
const types = Object.keys(cells);
const row = fc.record(Object.fromEntries(types.map((type) => [type, fc.option(cells[type])])));

test('PostgreSQL reads back every cell of every type, and each row in its place', async () => {
  const table = parameterTable(Object.fromEntries(types.map((type) => [type, [type, (one) => one[type]]])));
  await fc.assert(
    fc.asyncProperty(fc.array(row), async (sent) => {
      const { rows } = await client.query(`select * from ${table.sql} sent`, table.values(sent));
      const read = rows.map((one) => ({
        ...one,
        timestamptz: one.timestamptz && Date.parse(one.timestamptz),
      }));
      expect(read).toEqual(sent.map((one, n) => ({ ...one, n })));
    }),
    { seed: 1 },
  );
});
