import { openSession } from '@cab/server/auth/sessions';
import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { busyFirm } from '../support/busy-firm.ts';
import { startServer } from '../support/server.ts';
import { newEmail, sessionWith } from '../support/site.ts';
import { nameOf, send, shapesOf } from './requests.ts';

const server = await startServer();
afterAll(server.close);
const sharedFirm = await busyFirm(server, 'Test');

const cursor = (...key) => Buffer.from(JSON.stringify(key)).toString('base64url');
const NIL = '00000000-0000-0000-0000-000000000000';
const NUMBERS = [0, -1, 0.1, 90, -180, 1e9, 2 ** 31, 2 ** 53 - 1, 1e39, -1e308, 5e-324];
const ODD = {
  string: [
    '',
    ' ',
    'a\0b',
    '\ud800',
    '😀',
    '\ufdfa'.repeat(40),
    '\ufdfa'.repeat(120),
    '\'"\\%_:*&|!({',
    'a'.repeat(300),
    'a '.repeat(100),
    'constructor',
    '\u0301',
    '0',
  ],
  cursor: ['x', cursor('\0', NIL), cursor('2031-02-30T00:00:00Z', NIL), cursor(1e308, NIL), cursor(1e308)],
  date: ['2031-02-30', '0000-01-01', '9999-12-31', '2000-01-01', '2099-12-31'],
  'date-time': [
    '2031-02-30T10:00:00Z',
    '0000-01-01T00:00:00Z',
    '2000-01-01T00:00:00+14:00',
    '2099-12-31T23:59:59.999999999-23:59',
    '2099-12-31T23:59:59Z',
    `2031-07-01T10:00:00.${'1'.repeat(300)}Z`,
  ],
  uuid: [NIL, 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF', 'no id'],
  number: NUMBERS,
  integer: NUMBERS,
  array: [[], [null]],
};

function oddValues({ path, schema }) {
  const kind = path.endsWith('cursor')
    ? 'cursor'
    : schema.enum || schema.const
      ? 'choice'
      : (schema.format ?? schema.type);
  return [
    null,
    ...(path.startsWith('body') ? [{ toString: 1 }] : []),
    ...(ODD[kind] ?? [true, 'constructor']),
  ];
}

/** A session of its own for each batch of requests, which keeps them under the rate limit. */
async function headersFor(firm, { access }) {
  const email = { user: newEmail(), driver: firm.driver.email }[access] ?? firm.owner.email;
  const token = await server.database.acrossCompanies
    .transaction()
    .execute((tx) => openSession(tx, email, true, server.clock.at()));
  return sessionWith(server, token).headers;
}

const withInput = server.api.endpoints.filter((endpoint) => shapesOf(endpoint)[0].fields.length > 0);

test.each(withInput.map((endpoint) => [nameOf(endpoint), endpoint]))(
  '%s answers any input without a server error',
  async (name, endpoint) => {
    const firm = name === 'DELETE /company' ? await busyFirm(server, 'Test') : sharedFirm;
    for (const { fields, request } of shapesOf(endpoint)) {
      const subject = { ...firm, trip: await firm.book() };
      const headers = await headersFor(firm, endpoint);
      const oneAtATime = fields.flatMap((field) =>
        oddValues(field).map((value) => ({ [field.path]: value })),
      );
      const usualOrOdd = (field) =>
        fc.oneof({ weight: 5, arbitrary: fc.constant(undefined) }, fc.constantFrom(...oddValues(field)));
      const mixable = fields
        .filter(({ path }) => path !== 'params.id')
        .map((field) => [field.path, usualOrOdd(field)]);
      const mixed = await fc.sample(fc.record(Object.fromEntries(mixable), { requiredKeys: [] }), {
        seed: 7,
        numRuns: 2 * mixable.length,
      });

      const failures = [];
      for (const changes of [...oneAtATime, ...mixed]) {
        const { status, text } = await send(server, endpoint, request(subject, changes), headers);
        if (status >= 500) failures.push({ changes, text });
        // A write that went through may have finished the trip, or made its version stale.
        if (status < 300 && endpoint.method !== 'GET' && endpoint.path.startsWith('/trips/'))
          subject.trip = await firm.book({ scheduledAt: '2031-07-01T10:00:00Z' });
      }
      expect(failures).toEqual([]);
    }
  },
);
