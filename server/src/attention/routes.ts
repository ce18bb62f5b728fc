import { toAttentionRow } from '@cab/core/attention/rows';
import { listAttention } from '@cab/core/attention/schema';
import type { Api } from '../http/api.ts';
import { formatOf } from '../trips/company-format.ts';
import { listTroubles } from './troubles.ts';

export function attentionRoutes(api: Api): void {
  api.route(listAttention, async (work) => {
    const { troubles, total } = await listTroubles(work);
    const format = formatOf(work.company);
    return { items: troubles.map((trouble) => toAttentionRow(trouble, work.now, format)), total };
  });
}
