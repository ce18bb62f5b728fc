import type { Company } from '@cab/core/companies/schema';
import type { Statement } from '@cab/core/reports/schema';
import type { Format } from '@cab/core/text/format';
import { takingsFigures, unpricedWarning, type Figure } from './measures';
import { wordLine } from './statement-lines';

const STYLE = `
  @page { margin: 16mm }
  body { margin: 0; color: #000; background: #fff; font: 10pt/1.35 'IBM Plex Sans', system-ui, sans-serif }
  header, dl { display: flex; justify-content: space-between; gap: 16pt; margin: 0 0 14pt }
  header { padding-bottom: 10pt; border-bottom: 1.5pt solid }
  h1, p, dd { margin: 0; overflow-wrap: anywhere }
  h1 { font-size: 17pt }
  table { width: 100%; border-collapse: collapse }
  th, td { padding: 4pt 0 4pt 10pt; border-bottom: 0.5pt solid #999; text-align: left; vertical-align: top }
  tr > :first-child { padding-left: 0 }
  tr, .sums { break-inside: avoid }
  th, dt, dd, .label, .figure { font-family: 'IBM Plex Mono', ui-monospace, monospace; white-space: nowrap }
  th, dt, .label { font-size: 7.5pt; letter-spacing: 0.05em; text-transform: uppercase }
  small { color: #444 }
  .right { text-align: right }
  .sums { width: 45%; margin: 12pt 0 6pt auto }
  .total td { border-top: 1.5pt solid; border-bottom: 0; font-size: 13pt; font-weight: 600 }`;

type Markup = { markup: string };

/** Every string that goes in is escaped, so that users' text stays text. */
function html(parts: TemplateStringsArray, ...values: (string | Markup[])[]): Markup {
  const spell = (value: string | Markup[] = ''): string =>
    typeof value === 'string'
      ? value.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`)
      : value.map(({ markup }) => markup).join('');
  return { markup: parts.map((part, index) => part + spell(values[index])).join('') };
}

type Sheet = { title: string; period: string; company: Company; statement: Statement; figures: Figure[] };

/** The statement as a page to print, which fetches nothing. */
export function statementPage({ title, period, company, statement, figures }: Sheet, format: Format): string {
  const { name, phone, items, totals } = statement;
  const lines = items.map((item) => {
    const { date, time, detail, payment, amount } = wordLine(item, format);
    return html`<tr>
      <td class="figure">${date}<br /><small>${time}</small></td>
      <td>
        <p>${item.pickupText} → ${item.dropText}</p>
        <p><small>${detail}</small></p>
      </td>
      <td>${payment}</td>
      <td class="figure right">${amount}</td>
    </tr>`;
  });
  const sum = ({ label, value }: Figure): Markup =>
    html`<td>${label}</td>
      <td class="figure right">${value}</td>`;
  const head = html`<meta charset="utf-8" /><title>${title}, ${name}, ${period}</title>`;
  const body = html` <header>
      <div>
        <p class="label">${title}</p>
        <h1>${name}</h1>
        <p>${format.phone(phone)}</p>
      </div>
      <div class="right">
        <p><b>${company.name}</b></p>
        <p>${format.phone(company.phone)}</p>
        <p class="figure">${period}</p>
      </div>
    </header>
    <dl>
      ${figures.map(
        ({ label, value }) =>
          html`<div>
            <dt>${label}</dt>
            <dd>${value}</dd>
          </div>`,
      )}
    </dl>
    <table>
      <thead>
        <tr>
          <th>Pickup</th>
          <th>Trip</th>
          <th>Payment</th>
          <th class="right">Fare</th>
        </tr>
      </thead>
      <tbody>
        ${lines}
      </tbody>
    </table>
    <table class="sums">
      ${takingsFigures(totals.takings, format).map(
        (figure) =>
          html`<tr>
            ${[sum(figure)]}
          </tr>`,
      )}
      <tr class="total">
        ${[sum({ label: 'Total', value: format.money(totals.takings.total) })]}
      </tr>
    </table>
    <p class="right">${unpricedWarning(totals, format) ?? ''}</p>`;
  return `<!doctype html><html lang="en"><head>${head.markup}<style>${STYLE}</style></head><body>${body.markup}</body></html>`;
}
