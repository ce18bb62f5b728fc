import { clockTimeOf, dayOf } from '@cab/core/time/calendar';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { wallClock } from '../../exports/wall-clock.ts';
import { amountReader, decimalMarkOf } from './amounts.ts';
import { Fault, settledBy } from './fault.ts';
import { readPayment, readState } from './keywords.ts';
import { dateOrderOf, readMoment } from './moments.ts';
import { readPhones } from './phones.ts';

const fault = (pattern: RegExp) => new Fault(expect.stringMatching(pattern));

describe('dates and times', () => {
  const read = (date: string, time = '', zone = 'UTC') => readMoment({ date, time }, undefined, zone);

  test.each([
    ...[
      '2031-07-14',
      '2031/7/14',
      '20310714',
      '14.07.2031',
      '14.07.31',
      '14-07-31',
      '14/7/31',
      '07/14/2031',
      '14-Jul-31',
      '14JUL2031',
    ],
    ...[
      'July 14th, 2031',
      'Mon, 14 July 2031',
      'Montag, 14. Juli 2031',
      '14 juillet 2031',
      '14 de julio de 2031',
    ],
    ...['14 июля 2031 г.', '2031年7月14日', '2031. 07. 14.', '48043', '１４/０７/２０３１'],
  ])('%s is 14 July 2031', (date) => expect(read(date, '07:15')).toBe('2031-07-14T07:15:00.000Z'));

  test.each([
    ...[
      '19:15',
      '19:15:00',
      '7:15 PM',
      '7:15pm',
      '07:15 p.m.',
      '19.15',
      '19.15.00',
      '19h15',
      '1915',
      '19:15 Uhr',
      '0.802083333',
    ],
    ...['klo 19.15', '30/12/1899 19:15'],
  ])('%s is a quarter past seven in the evening', (time) =>
    expect(read('2031-07-14', time)).toBe('2031-07-14T19:15:00.000Z'),
  );

  test.each([
    ...[
      '2031-07-14 19:15',
      '2031-07-14T19:15:00',
      '7/14/2031 7:15 PM',
      '14.07.2031, 19.15',
      '14/07/2031 1915',
    ],
    ...['Jul 14, 2031 at 7:15 PM', '48043.802083', '2031-07-14T17:15:00.000Z', '2031-07-14T13:15-04:00'],
  ])('%s needs no time column', (date) =>
    expect(read(date, '', 'Europe/Berlin')).toBe('2031-07-14T17:15:00.000Z'),
  );

  test.each([
    'de',
    'de-CH',
    'en-GB',
    'en-US',
    'en-IN',
    'fr',
    'fi',
    'it',
    'es',
    'nl',
    'pl',
    'nb',
    'cs',
    'tr',
    'ru',
  ])('any minute is read as a computer set to %s writes it, in one cell or two', async (locale) => {
    const order = locale === 'en-US' ? 'month_first' : 'day_first';
    const formats = [
      { dateStyle: 'short' },
      { timeStyle: 'short' },
      { dateStyle: 'short', timeStyle: 'short' },
    ].map(
      (style) => new Intl.DateTimeFormat(locale, { ...style, timeZone: 'UTC' } as Intl.DateTimeFormatOptions),
    );
    const property = fc.property(fc.nat(3e6), (minutes) => {
      const instant = new Date(Date.UTC(2027, 0, 1, 0, minutes));
      const [date = '', time = '', both = ''] = formats.map((format) =>
        format.format(instant).replace(/\s/g, ' '),
      );
      expect(readMoment({ date, time }, order, 'UTC')).toBe(instant.toISOString());
      expect(readMoment({ date: both, time: '' }, order, 'UTC')).toBe(instant.toISOString());
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });

  test('24:00 is the midnight that ends the day', () => {
    for (const time of ['24:00', '24:00:00', '2400', '24.00 Uhr'])
      expect(read('2031-07-31', time)).toBe('2031-08-01T00:00:00.000Z');
    expect(read('31/07/2031 24:00', '', 'Europe/London')).toBe('2031-07-31T23:00:00.000Z');
  });

  test('12:05 AM is just after midnight, and 12:30 PM just after noon', () => {
    expect(read('2031-07-14', '12:05 AM')).toBe('2031-07-14T00:05:00.000Z');
    expect(read('2031-07-14', '12:30 PM')).toBe('2031-07-14T12:30:00.000Z');
  });

  test.each([
    ['31/02/2031', '07:15', /not a date/],
    ['14 July', '07:15', /not a date/],
    ['14/07', '07:15', /not a date/],
    ['2031-07-14', '', /no time/],
    ['14.07.31', '', /no time/],
    ['2031-07-14', '24:30', /not a time/],
    ['2031-07-14', '24:00 pm', /not a time/],
    ['2031-07-14', '25:00', /not a time/],
    ['2031-07-14', '7.5', /not a time/],
    ['2031-07-14', '07:00-08:00', /not a time/],
    ['2031-07-14', '7:00am-08:00', /not a time/],
    ['2031-07-14 07:00-08:00', '', /not a time/],
    ['01/02/2031', '07:15', /1 February 2031 or 2 January 2031/],
    ['2031-03-30', '01:30', /clocks go forward/],
    ['2031-10-26', '01:30', /comes twice.*01:30 UTC\+01:00.*01:30 UTC\+00:00/],
  ])('"%s" at "%s" is refused with the cause', (date, time, cause) => {
    expect(read(date, time, 'Europe/London')).toEqual(fault(cause));
  });

  test("a file's dates settle their order only if they agree", () => {
    expect(settledBy(['01/07/2031', '14/07/2031'], dateOrderOf)).toBe('day_first');
    expect(settledBy(['01/07/2031', '07/14/2031', '2031-07-20'], dateOrderOf)).toBe('month_first');
    expect(settledBy(['14/07/2031', '07/14/2031'], dateOrderOf)).toBeUndefined();
    expect(settledBy(['01.07.2031'], dateOrderOf)).toBeUndefined();
  });

  test('any minute that an export writes is read back, also while the clocks change', async () => {
    const changes = ['2031-03-30T01:00Z', '2031-10-26T01:00Z', '2031-11-02T06:00Z', '2031-04-05T15:00Z'].map(
      Date.parse,
    );
    const zones = ['Europe/London', 'America/New_York', 'Australia/Lord_Howe', 'Asia/Kathmandu'];
    const minutes = fc.oneof(fc.integer({ min: -90, max: 90 }), fc.integer({ min: -1e5, max: 1e5 }));
    const property = fc.property(
      fc.constantFrom(...changes),
      minutes,
      fc.constantFrom(...zones),
      (change, minute, zone) => {
        const instant = new Date(change + minute * 60_000).toISOString();
        const written = wallClock(zone)(instant);
        expect([written.date, written.time.slice(0, 5)]).toEqual([
          dayOf(instant, zone),
          clockTimeOf(instant, zone),
        ]);
        expect(readMoment(written, undefined, zone)).toBe(instant);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 400 });
  });
});

describe('amounts', () => {
  const read = amountReader('EUR', undefined);

  test.each([
    '1012.5',
    '1.012,50',
    '1,012.50',
    '1 012,50 €',
    "1'012.50",
    '€1012,5',
    'EUR 1012.50',
    '1012,50 Euro',
  ])('%s is 1012.50', (typed) => expect(read(typed)).toBe(1012.5));

  test('1.012 is settled by the other fares, or asked', () => {
    expect(read('1.012')).toEqual(fault(/could be 1.012 or 1012/));
    expect(amountReader('EUR', settledBy(['1.012', '48,50', '20'], decimalMarkOf))('1.012')).toBe(1012);
  });

  test.each(['£12', '12 USD', '-5', '10-15', 'tbc', '1,2,3', '20pp', '2k'])(
    '%s is no fare in euros',
    (typed) => {
      expect(read(typed)).toBeInstanceOf(Fault);
    },
  );

  test("an amount is read as any language's spreadsheet shows it", async () => {
    const languages = fc.constantFrom('en', 'de', 'fr', 'de-CH', 'en-IN', 'nl', 'fi');
    const property = fc.property(fc.nat(1e9), languages, (cents, language) => {
      expect(read((cents / 100).toLocaleString(language, { style: 'currency', currency: 'EUR' }))).toBe(
        cents / 100,
      );
    });
    await fc.assert(property, { seed: 1 });
  });
});

describe('phone numbers', () => {
  test.each([
    ...[
      '020 7946 0123',
      '2079460123',
      '2079460123.0',
      '442079460123',
      '+44 (0)20 7946 0123',
      '020/7946 0123',
    ],
    ...['020 7946 0123 ::: 020 7946 0456', 'unknown; 020 7946 0123', 'Tel: 020-7946-0123'],
  ])('%s is a London number', (typed) => expect(readPhones([typed], 'GB')).toBe('+442079460123'));

  test('an area code before a slash stays with its number', () => {
    expect(readPhones(['0341/9876543'], 'DE')).toBe('+493419876543');
    expect(readPhones(['030 / 23125456'], 'DE')).toBe('+493023125456');
    expect(readPhones(['0341 9876543 / 030 23125456'], 'DE')).toBe('+493419876543');
  });

  test('a number that a spreadsheet has shortened is never padded with zeros', () => {
    expect(readPhones(['4,42079E+11'], 'GB')).toEqual(fault(/spreadsheet has shortened/));
  });
});

test('states and payments are known in any case, language or phrase', () => {
  expect(['CANCELED', 'Storniert.', 'Ｃａｎｃｅｌｌｅｄ', 'No-show', 'Late cancel'].map(readState)).toEqual(
    Array(5).fill('cancelled'),
  );
  expect(readState('Not completed')).toBeUndefined();
  expect(['Credit Card', 'bar', 'On account', 'cash or card'].map(readPayment)).toEqual([
    'card',
    'cash',
    'account',
    undefined,
  ]);
});
