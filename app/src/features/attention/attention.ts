import type { Output } from '@cab/core/api/endpoint';
import { listAttention } from '@cab/core/attention/schema';
import { SECOND } from '@cab/core/time/calendar';
import { useRead, type Read } from '../../store/read';

/** Polled as well as live, because a trip becomes late or a driver silent with nothing having happened. */
export function useAttention(): Read<Output<typeof listAttention>> {
  return useRead(listAttention, {}, { pollMs: 10 * SECOND });
}
