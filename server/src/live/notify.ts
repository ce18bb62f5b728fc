import type { LiveMessage } from '@cab/core/live/messages';
import { sql } from 'kysely';
import type { Queries } from '../db/database.ts';

export const CHANNEL = 'live';

/** Who in a company hears a message. */
export type Audience =
  'everyone' | 'office' | { driverId: string } | { memberId: string } | { sessionId: string };

export interface Envelope {
  companyId: string;
  to: Audience;
  message: LiveMessage;
}

// NOTIFY carries under 8,000 bytes, and a code point takes four at most.
const PART = /.{1,1950}/gsu;

/**
 * Tells every server process, once the transaction commits. The JSON goes in parts, each led by the number of parts
 * still to come and a space. PostgreSQL delivers one transaction's notifications together and in order.
 */
export async function notify(tx: Queries, envelopes: Envelope[]): Promise<void> {
  if (envelopes.length === 0) return;
  const parts = JSON.stringify(envelopes).match(PART) ?? [];
  const numbered = parts.map((part, index) => `${parts.length - 1 - index} ${part}`);
  // As lines, of which JSON has none: pg is slow to escape an array so full of quotes.
  await sql`select pg_notify(${CHANNEL}, part) from string_to_table(${numbered.join('\n')}, chr(10)) part`.execute(
    tx,
  );
}

/** Takes one connection's parts in turn, and gives the envelopes with the last part of each set. */
export function reassembler(): (part: string) => Envelope[] {
  let json = '';
  return (part) => {
    json += part.slice(part.indexOf(' ') + 1);
    if (!part.startsWith('0 ')) return [];
    const whole = json;
    json = '';
    return JSON.parse(whole) as Envelope[];
  };
}
