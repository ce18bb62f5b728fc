// A sheet names drivers, cars and paying customers in words. These are matched to the company's records.
import { plateKey } from '@cab/core/fleet/cars';
import type { ImportKind } from '@cab/core/imports/columns';
import { readPhone } from '@cab/core/text/phone';
import { sortKeyOf } from '@cab/core/text/words';
import { sql } from 'kysely';
import type { Scope } from '../db/database.ts';
import type { DraftRow } from './drafts/draft-sheet.ts';
import { quoted } from './values/fault.ts';

type Link = keyof NonNullable<DraftRow['links']>;
interface Match {
  key: string;
  id: string;
  name: string;
}

const targets = {
  driver: { table: 'drivers', noun: 'driver', is: 'is named', otherwise: 'It is added with no driver.' },
  car: { table: 'cars', noun: 'car', is: 'has the plate', otherwise: 'It is added without that car.' },
  billTo: { table: 'customers', noun: 'customer', is: 'is named', otherwise: undefined },
} as const;

async function matchesOf(
  { tx, companyId }: Scope,
  link: Link,
  keys: string[],
): Promise<Map<string, Match[]>> {
  const name = sql.ref(link === 'car' ? 'plate' : 'name');
  const searches = (link === 'car' ? ['sortKey'] : ['sortKey', 'phone']).map(
    (column) => sql`
      select ${sql.ref(column)} collate "C" as key, id, ${name} as name from ${sql.table(targets[link].table)}
      where company_id = ${companyId} and archived = false and ${sql.ref(column)} = any(${keys})`,
  );
  const { rows } = await sql<Match>`${sql.join(searches, sql` union `)}`.execute(tx);
  return Map.groupBy(rows, ({ key }) => key);
}

function reportUnmatched(row: DraftRow, link: Link, typed: string, several: boolean): void {
  const { noun, is, otherwise } = targets[link];
  const cause = several
    ? `More than one ${noun} ${is} ${quoted(typed)}: write the phone number instead.`
    : `No ${noun} ${is} ${quoted(typed)}.`;
  if (otherwise) row.messages.push(`${cause} ${otherwise}`);
  // Booked without its payer, a trip would go on the wrong statement.
  else
    Object.assign(row, {
      outcome: 'rejected',
      record: null,
      messages: [`Bill to: ${cause}${several ? '' : ' Add them first.'}`],
    });
}

/** Fills in the ids on new rows, and says where a name matches nobody or several. */
export async function linkRows(
  scope: Scope,
  kind: ImportKind,
  rows: DraftRow[],
  country: string,
): Promise<void> {
  const fields = {
    driver: kind === 'cars' ? 'defaultDriverId' : 'driverId',
    car: 'carId',
    billTo: 'billToId',
  };
  for (const link of ['driver', 'car', 'billTo'] as const) {
    const keyOf = (typed: string): string =>
      link === 'car' ? plateKey(typed) : (readPhone(typed, country) ?? sortKeyOf(typed));
    const linked = rows.flatMap((row) => {
      const typed = row.outcome === 'new' && row.links?.[link];
      return typed ? [{ row, typed, key: keyOf(typed) }] : [];
    });
    if (linked.length === 0) continue;
    const matches = await matchesOf(
      scope,
      link,
      linked.map(({ key }) => key),
    );
    for (const { row, typed, key } of linked) {
      const [match, another] = matches.get(key) ?? [];
      if (!match || another) reportUnmatched(row, link, typed, !!another);
      else
        Object.assign(row, {
          record: { ...row.record, [fields[link]]: match.id },
          names: { ...row.names, [link]: match.name },
        });
    }
  }
}
