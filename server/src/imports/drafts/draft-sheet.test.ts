import type { Company } from '@cab/core/companies/schema';
import type { ImportKind } from '@cab/core/imports/columns';
import { previewImport } from '@cab/core/imports/schema';
import { refusalOf } from '@cab/test/support/site';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { draftSheet } from './draft-sheet.ts';

const company = {
  id: crypto.randomUUID(),
  country: 'GB',
  timezone: 'Europe/London',
  currency: 'GBP',
} as Company;

function draft(kind: ImportKind, file: string | Uint8Array, query = {}) {
  return draftSheet({
    kind,
    company,
    now: '2031-01-01T00:00:00.000Z',
    file: Buffer.from(file),
    corrections: previewImport.query.parse(query),
  });
}

async function recordsOf(...job: Parameters<typeof draft>) {
  return (await draft(...job)).rows.map((row) => row.record ?? row.messages);
}

const TABLE = [
  ['Date', 'Time', 'Customer', 'Phone', 'Pickup', 'Drop', 'Fare'],
  ['01/07/2031', '07:15', 'Test Zoë', '020 7946 0123', '12 High Street', 'Airport', '48.50'],
  ['14/07/2031', '00:00', 'Test Customer B', '020 7946 0456', 'Station', '3 Mill Road', '9'],
];
const lines = (table: string[][], between = ',', end = '\n') =>
  table.map((row) => row.join(between) + end).join('');
const CLEAN = lines(TABLE);

describe('a sheet gives the same trips', async () => {
  const expected = await recordsOf('trips', CLEAN);

  test('as it says', () => {
    expect(expected).toMatchObject([
      {
        scheduledAt: '2031-07-01T06:15:00.000Z',
        customer: { name: 'Test Zoë', phone: '+442079460123' },
        fare: 48.5,
      },
      { scheduledAt: '2031-07-13T23:00:00.000Z', pickupText: 'Station', dropText: '3 Mill Road', fare: 9 },
    ]);
  });

  test.each(
    Object.entries({
      'with semicolons, and a line that says so': `\ufeffsep=;\r\n${lines(TABLE, ';', '\r\n')}`,
      'with tabs and old Mac line ends': lines(TABLE, '\t', '\r'),
      'with empty cells between tabs': lines(TABLE, '\t\t'),
      'with quotes and spaces': lines(
        TABLE.map((row) => row.map((cell) => `"${cell}"`)),
        ' , ',
      ),
      'under a title and export details': `Bookings, July\nDate,2031-06-30\nExported by,Test Office\n\n${CLEAN}`,
      'under a row of group names': `When,,Customer,,Trip,,\n${CLEAN}`,
      'among empty rows': lines(TABLE, ',', ',,\n,,,\n  \n'),
      'with its header repeated on each page': lines([...TABLE.slice(0, 2), TABLE[0]!, TABLE[2]!]),
      'with its columns reversed': lines(TABLE.map((row) => row.toReversed())),
      'with stray characters': CLEAN.normalize('NFD')
        .replace('Test ', 'Test\u00a0')
        .replace('Airport', 'Airport;\0'),
      'above a row of totals': `${CLEAN}Total,,,,,,£57.50`,
      'in a code fence': `\`\`\`csv\n${CLEAN}\`\`\``,
    }),
  )('%s', async (_, file) => expect(await recordsOf('trips', file)).toEqual(expected));

  test.each([
    'PU_DATE,PUTime,Passenger Name,Contact No.,Pick-up Location,DO_Address,Price (£)',
    'Abholdatum,Abholzeit,Kundenname,Telefonnr.,Abholadresse,Zielort,Fahrpreis',
    'Date,Heure de prise en charge,Nom du client,Téléphone,Adresse de départ,Adresse d’arrivée,Prix',
    'Fecha,Hora,Nombre del cliente,Móvil,Origen,Destino,Importe',
    'Datum,Tijd,Klant,Telefoonnummer,Van,Naar,Prijs',
    'Pvm,Klo,Asiakas,Puhelinnumero,Mistä,Minne,Hinta',
    'Дата,Время,Клиент,Телефон,Откуда,Куда,Цена',
  ])('under the header %s', async (header) => {
    expect(await recordsOf('trips', `${header}\n${lines(TABLE.slice(1))}`)).toEqual(expected);
  });

  test('once unknown headers, or none, are matched by hand', async () => {
    for (const header of ['予約日,時刻,氏名,電話,乗車地,降車地,料金\n', '']) {
      const file = header + lines(TABLE.slice(1));
      expect(await draft('trips', file)).toMatchObject({ missing: ['name', 'pickup', 'drop'], rows: [] });
      expect(await recordsOf('trips', file, { columns: 'date,time,name,phone,pickup,drop,fare' })).toEqual(
        expected,
      );
    }
  });

  test('from the right tab of a workbook, with real dates, times and numbers', async () => {
    const date = (iso: string, format: string) => ({ value: new Date(iso), format });
    const bookings = [
      TABLE[0]!,
      [
        date('2031-07-01', 'mm/dd/yy'),
        { value: 7.25 / 24, format: 'h:mm' },
        'Test Zoë',
        2079460123,
        '12 High Street',
        'Airport',
        48.5,
      ],
      [
        date('2031-07-14', 'mm/dd/yy'),
        { value: 0, format: 'h:mm' },
        'Test Customer B',
        442079460456,
        'Station',
        '3 Mill Road',
        9,
      ],
    ];
    const people = (name: string) => [
      ['Name', 'Phone'],
      [name, '020 7946 0001'],
    ];
    const file = await writeWorkbook([
      { sheet: 'Kunden', data: people('Test Customer') },
      { sheet: 'Drivers', data: people('Test Driver') },
      { sheet: 'July', data: bookings },
    ]).toBuffer();
    expect(await recordsOf('trips', file)).toEqual(expected);
    expect(await recordsOf('drivers', file)).toMatchObject([{ name: 'Test Driver' }]);
    expect(await recordsOf('drivers', file, { sheet: 'Kunden' })).toMatchObject([{ name: 'Test Customer' }]);
  });

  test('in another encoding once that is named, and is never garbled', async () => {
    const file = Buffer.from(CLEAN, 'latin1');
    expect(await refusalOf(draft('trips', file))).toMatchObject({
      code: 'wrong_encoding',
      detail: expect.stringContaining('Windows-1252'),
    });
    expect(await recordsOf('trips', file, { encoding: 'windows-1252' })).toEqual(expected);
  });
});

test.each([
  ['First Name,Middle Name,Last Name', 'Test,M,Person', 'Test M Person'],
  ['Name,Vorname', 'Person,Test', 'Test Person'],
  ['Nombre,Apellidos', 'Test,Person', 'Test Person'],
  ['Name,Given Name,Family Name', 'Dr Test Person,Test,Person', 'Dr Test Person'],
  ['First Name,Company', ',Test Hotel', 'Test Hotel'],
])('a name is put together from %s', async (header, row, name) => {
  expect(
    await recordsOf('customers', `${header},Home Phone,Mobile Phone\n${row},020 7946 0123,`),
  ).toMatchObject([{ name, phone: '+442079460123' }]);
});

test("one column may hold date and time as a spreadsheet's serial number, and several may hold notes", async () => {
  const file =
    'Pickup time,Name,Phone,From,To,Notes,Driver instructions\n48043.5,Test A,020 7946 0123,Station,Airport,Child seat,Ring twice';
  expect(await recordsOf('trips', file)).toMatchObject([
    { scheduledAt: '2031-07-14T11:00:00.000Z', notes: 'Child seat\nRing twice' },
  ]);
});

test('a booking whose time has passed is pointed out', async () => {
  const { rows } = await draft('trips', CLEAN.replace('2031', '2030'));
  expect(rows.map(({ messages }) => messages)).toEqual([['This time has passed.'], []]);
});

test('day and month order is asked when no date settles it', async () => {
  const file = lines(TABLE.slice(0, 2));
  expect(await draft('trips', file)).toMatchObject({
    ambiguous: { dateOrder: '01/07/2031' },
    rows: [{ outcome: 'rejected' }],
  });
  expect(await recordsOf('trips', file, { dateOrder: 'month_first' })).toMatchObject([
    { scheduledAt: '2031-01-07T07:15:00.000Z' },
  ]);
});

test('a rejected row has its number in the spreadsheet, and every reason', async () => {
  const { rows } = await draft(
    'cars',
    'Fleet\n\nReg,Make,Model,Seats\n"A\n1",Test,Van,8+1 seats\n,,,many\nB 2,Test,Bus,50\nC 3,Test,Van,4,5\nD 4,Test,Test Cab',
  );
  expect(rows).toMatchObject([
    { row: 4, record: { plate: 'A 1', model: 'Test Van', seats: 8 } },
    {
      row: 5,
      messages: ['There is no plate.', 'There is no model.', 'Seats: "many" is not a whole number.'],
    },
    { row: 6, messages: ['Seats: Enter 1 to 20 seats.'] },
    { row: 7, messages: [expect.stringContaining('more cells than the header')] },
    { row: 8, record: { model: 'Test Cab', seats: 4 }, messages: ['No seats are given, so it gets 4.'] },
  ]);
});

test('a stray quotation mark never swallows rows in silence', async () => {
  const file = 'Name,Phone\n"Test A,020 7946 0123\n"Test B",020 7946 0124\n"Test" C,020 7946 0125';
  expect(await recordsOf('customers', file)).toMatchObject([
    [expect.stringContaining('quotation mark')],
    { name: '"Test" C' },
  ]);
});

test.each([
  ['', 'empty_file'],
  ['Name,Phone\n', 'empty_file'],
  ['Name,Phone\n"Test,020 7946 0123\nTest B,020 7946 0124', 'unreadable_file'],
  ['PK\x03\x04 cut short', 'unreadable_file'],
  [`Name,Phone\nTest,${'1,'.repeat(300)}`, 'too_many_columns'],
])('a file that holds no table is refused with the cause (%#)', async (file, code) => {
  expect(await refusalOf(draft('customers', file))).toMatchObject({ status: 422, code });
});

test.each([
  ['a PDF', '%PDF-1.7\n%\xe2\xe3\xcf\xd3\n'],
  ['a picture', '\x89PNG\r\n'],
  ['a web page', '<html><table><tr><td>Name</td></tr></table></html>'],
])('%s is refused as what it is', async (what, start) => {
  expect((await refusalOf(draft('customers', Buffer.from(start, 'latin1')))).detail).toContain(`is ${what}`);
});

test("a formula's error rejects its row, unless its column is not imported", async () => {
  expect(await recordsOf('trips', CLEAN.replace('48.50', '#N/A').replace('Station', '#DIV/0!'))).toEqual([
    [expect.stringContaining(`Fare: "#N/A" is a formula's error`)],
    [expect.stringContaining(`"#DIV/0!" is a formula's error`)],
  ]);
  expect(await recordsOf('customers', 'Name,Phone,Margin\nTest A,020 7946 0123,#REF!')).toMatchObject([
    { name: 'Test A' },
  ]);
});

test('a workbook that unpacks to too much is refused, whatever size it declares', async () => {
  const honest = Buffer.from(zipSync({ 'xl/sharedStrings.xml': new Uint8Array(65 * 2 ** 20) }, { level: 1 }));
  const lying = Buffer.from(honest);
  lying.writeUInt32LE(1000, 22);
  for (const file of [honest, lying])
    expect(await refusalOf(draft('cars', file))).toMatchObject({ code: 'too_large' });
});
