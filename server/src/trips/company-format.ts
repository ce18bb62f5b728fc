import type { Company } from '@cab/core/companies/schema';
import { type Format, formatFor } from '@cab/core/text/format';
import { LRUCache } from 'lru-cache';

// Making Intl's formatters takes longer than most requests do.
const formats = new LRUCache<string, Format, Company>({
  max: 500,
  memoMethod: (_key, _stale, { context }) => formatFor(context),
});

/** Times and distances as this company writes them, for the sentences that the server words. */
export function formatOf(company: Company): Format {
  const { country, timezone, distanceUnit, currency } = company;
  return formats.memo([country, timezone, distanceUnit, currency].join(), { context: company });
}
