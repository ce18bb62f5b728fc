import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { CsvError, parse, type Info } from 'csv-parse';
import type { Feature } from 'geojson';
import { kindNamedBy } from '../language/kind-words.ts';
import { toPlain } from '../language/words.ts';
import { SetupError } from '../../settings/setup-error.ts';

const HEADERS = {
  lat: ['lat', 'latitude', 'y'],
  lng: ['lng', 'lon', 'long', 'longitude', 'x'],
  name: ['name', 'place', 'placename', 'title'],
  street: ['street', 'streetname', 'road', 'address'],
  houseNumber: ['housenumber', 'houseno', 'number', 'no'],
  postcode: ['postcode', 'postalcode', 'zip', 'zipcode'],
  city: ['city', 'town'],
  country: ['country', 'countrycode'],
  kind: ['kind', 'type', 'category'],
  otherNames: ['othernames', 'altname', 'alias', 'aliases'],
};
type Row = Partial<Record<keyof typeof HEADERS, string>>;

const KIND_TAGS: Record<string, Record<string, string>> = {
  airport: { aeroway: 'aerodrome', 'aerodrome:type': 'international' },
  station: { railway: 'station' },
  hotel: { tourism: 'hotel' },
  hospital: { amenity: 'hospital' },
  city: { place: 'city' },
  town: { place: 'town' },
  village: { place: 'village' },
  suburb: { place: 'suburb' },
};
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_LINES = 20;

interface Line {
  record: string[];
  info: Info;
}

function readLines(file: string, delimiter: string): AsyncIterable<Line> {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    bom: true,
    info: true,
    trim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
    max_record_size: 100_000,
  });
  // A failure reaches the caller through the parser, which the pipeline destroys with it.
  return pipeline(createReadStream(file), parser, () => {});
}

function columnOf(header: string): string | undefined {
  return Object.entries(HEADERS).find(([, names]) => names.includes(toPlain(header)))?.[0];
}

async function findHeader(file: string): Promise<Line & { delimiter: string }> {
  for (const delimiter of DELIMITERS) {
    try {
      for await (const line of readLines(file, delimiter)) {
        const columns = line.record.map(columnOf);
        if (columns.includes('lat') && columns.includes('lng')) return { ...line, delimiter };
        if (line.info.records >= HEADER_WITHIN_LINES) break;
      }
    } catch (error) {
      if (!(error instanceof CsvError)) throw error;
    }
  }
  throw new SetupError(
    'The file needs a header row with the columns "lat" and "lng", and "name" or "street".',
  );
}

function degrees(row: Row, column: 'lat' | 'lng', line: number): number {
  const limit = column === 'lat' ? 90 : 180;
  const cell = row[column] ?? '';
  const value = Number(cell.normalize('NFKC').replace(',', '.').replace('−', '-').replace(/°$/, '') || NaN);
  if (Math.abs(value) <= limit) return value;
  throw new SetupError(
    `Line ${line}: ${column} is "${cell}", not decimal degrees from -${limit} to ${limit}.`,
  );
}

function toFeature(row: Row, line: number): Feature {
  if (Object.values(row).some((cell) => cell.includes('\uFFFD'))) {
    throw new SetupError(`Line ${line} is not in the UTF-8 encoding. Save the file as "CSV UTF-8".`);
  }
  const coordinates = [degrees(row, 'lng', line), degrees(row, 'lat', line)];
  if (!row.name && !row.street) throw new SetupError(`Line ${line} has neither a name nor a street.`);
  const kind = toPlain(row.kind ?? '');
  const isStreet = !row.name && !row.houseNumber;
  const properties = {
    ...(isStreet ? { highway: 'road' } : (KIND_TAGS[kindNamedBy(kind) ?? kind] ?? { amenity: 'yes' })),
    listed: 'yes',
    name: isStreet ? row.street : row.name,
    alt_name: row.otherNames,
    'addr:street': row.street,
    'addr:housenumber': row.houseNumber,
    'addr:postcode': row.postcode,
    'addr:city': row.city,
    'addr:country': row.country,
  };
  return { type: 'Feature', geometry: { type: 'Point', coordinates }, properties };
}

/** Reads a list of places or addresses as the OpenStreetMap features that they would be. */
export async function* readPlacesCsv(file: string): AsyncGenerator<Feature> {
  const header = await findHeader(file);
  const columns = header.record.map(columnOf);
  try {
    for await (const { record, info } of readLines(file, header.delimiter)) {
      if (info.lines <= header.info.lines) continue;
      if (record.slice(columns.length).some(Boolean)) {
        throw new SetupError(
          `Line ${info.lines} has more cells than the header. Put quotes around a cell with "${header.delimiter}" in it.`,
        );
      }
      const cells = columns.flatMap((column, index) =>
        column && record[index] ? [[column, record[index]]] : [],
      );
      yield toFeature(Object.fromEntries(cells) as Row, info.lines);
    }
  } catch (error) {
    throw error instanceof CsvError
      ? new SetupError(`The file is cut off or damaged. ${error.message}`)
      : error;
  }
}
