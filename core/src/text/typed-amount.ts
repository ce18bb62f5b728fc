/**
 * An amount as people type it: `12.50`, `12,5`, `£12`, `1,200.50`. Null when empty, and otherwise NaN, which a
 * field's schema refuses in its own words. A lone mark before three figures groups thousands, unless the
 * currency has three decimals.
 */
export function typedAmount(typed: string, currency: string): number | null {
  if (typed.trim() === '') return null;
  const text = typed
    .toUpperCase()
    .replace(currency, '')
    .replace(/[\s'’\p{Sc}]/gu, '');
  const { maximumFractionDigits } = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
  }).resolvedOptions();
  const decimals = maximumFractionDigits === 3 ? /([.,])(\d{1,3})$/ : /([.,])(\d{1,2})$/;
  const [tail = '', mark, fraction = '0'] = decimals.exec(text) ?? [];
  const whole = text.slice(0, text.length - tail.length);
  const grouped = /^[1-9]\d{0,2}([.,]\d{2,3})*[.,]\d{3}$/.test(whole) && !(mark && whole.includes(mark));
  if (text === '' || !(grouped || /^\d*$/.test(whole))) return NaN;
  return Number(`${whole.replace(/\D/g, '')}.${fraction}`);
}
