import type { Company } from '@cab/core/companies/schema';
import type { Statement } from '@cab/core/reports/schema';
import { formatFor } from '@cab/core/text/format';
import { statementPage } from './statement-page';

test("on a printed statement, users' text stays text", () => {
  const text = '<img src=x>';
  const phone = '+442079460123';
  const company = { name: text, phone, country: 'GB', timezone: 'Europe/London', currency: 'GBP' } as Company;
  const line = { pickupText: text, dropText: text, customerName: text, cancelReason: text };
  const statement = {
    name: text,
    phone,
    items: [
      { ...line, state: 'cancelled', scheduledAt: '2031-07-14T06:15:00.000Z', fare: 7.5, payment: 'card' },
    ],
    totals: { takings: { cash: 0, card: 7.5, account: 0, unspecified: 0, total: 7.5 } },
  } as Statement;

  const page = statementPage(
    { title: 'Statement', period: 'July', company, statement, figures: [] },
    formatFor(company),
  );
  expect(page).not.toContain('<img');
  expect(page).toMatch(/07:15.*Fee: &#60;img src=x&#62;.*Card.*£7\.50/s);
});
