import type { LiveMessage } from '@cab/core/live/messages';
import { arrayOf } from '../db/parameter-table.ts';
import type { Run, Statement } from '../db/statement.ts';

export const CHANNEL = 'live';

/** Who in a company hears a message. */
export type Audience =
  'everyone' | 'office' | { driverId: string } | { memberId: string } | { sessionId: string };

export interface Envelope {
  companyId: string;
  to: Audience;
  message: LiveMessage;
}

/** An envelope as every process hears it. Its message stays text, to be passed on to sockets or dropped unread. */
export interface Delivery {
  address: string;
  json: string;
}

export function addressOf(companyId: string, to: Audience): string {
  return `${companyId} ${typeof to === 'string' ? to : JSON.stringify(to)}`;
}

// NOTIFY carries under 8,000 bytes, and a UTF-16 unit takes three at most. No part ends within a surrogate pair.
const PART = /.{1,2600}(?<![\ud800-\udbff])/gs;
const NOTIFY: Statement = {
  name: 'notify',
  text: `select count(pg_notify('${CHANNEL}', part)) from unnest((select $1::text[])) part`,
};

/**
 * Tells every server process, once the transaction commits. Each envelope is a line: its address, a tab and its JSON.
 * The text goes in parts, each led by the number of parts still to come and a space. PostgreSQL delivers one
 * transaction's notifications together and in order.
 */
export async function notify(run: Run, envelopes: Envelope[]): Promise<void> {
  if (envelopes.length === 0) return;
  const lines = envelopes.map(
    ({ companyId, to, message }) => `${addressOf(companyId, to)}\t${JSON.stringify(message)}`,
  );
  const parts = lines.join('\n').match(PART) ?? [];
  const numbered = parts.map((part, index) => `${parts.length - 1 - index} ${part}`);
  await run(NOTIFY, [arrayOf('text', numbered)]);
}

function toDelivery(line: string): Delivery {
  const tab = line.indexOf('\t');
  if (tab < 0) throw new Error('A live message has no address.');
  return { address: line.slice(0, tab), json: line.slice(tab + 1) };
}

/** Takes one connection's parts in turn, and gives the deliveries with the last part of each set. */
export function reassembler(): (part: string) => Delivery[] {
  let text = '';
  return (part) => {
    text += part.slice(part.indexOf(' ') + 1);
    if (!part.startsWith('0 ')) return [];
    const lines = text.split('\n');
    text = '';
    return lines.map(toDelivery);
  };
}
