import type { StatementLine } from '@cab/core/reports/schema';
import type { Format } from '@cab/core/text/format';
import { paymentNames } from '@cab/core/trips/schema';

/** A statement's line in words, the same on screen and on paper. */
export function wordLine(
  line: StatementLine,
  format: Format,
): Record<'date' | 'time' | 'detail' | 'payment' | 'amount', string> {
  const fee = line.cancelReason ? `Fee: ${line.cancelReason}` : 'Cancellation fee';
  const detail = [
    line.reference,
    line.customerName,
    line.state === 'cancelled' ? fee : line.distanceKm > 0 && format.distance(line.distanceKm),
  ];
  return {
    date: format.date(line.scheduledAt),
    time: format.time(line.scheduledAt),
    detail: detail.filter(Boolean).join(' · '),
    payment: line.payment ? paymentNames[line.payment] : '',
    amount: line.fare === null ? 'No fare' : format.money(line.fare),
  };
}
