import { refusal } from '@cab/core/api/problem';
import { SECOND } from '@cab/core/time/calendar';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { type RateLimiterAbstract, RateLimiterRes } from 'rate-limiter-flexible';

/** Who a limit counts against: an IPv4 address, or an IPv6 network, since one subscriber has a whole /64. */
export function clientOf({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

function spokenWait(seconds: number): string {
  if (seconds <= 90) return seconds === 1 ? '1 second' : `${seconds} seconds`;
  return seconds <= 5400 ? `${Math.ceil(seconds / 60)} minutes` : `${Math.ceil(seconds / 3600)} hours`;
}

/** Counts a use, or refuses it with 429 and the time to wait. */
export async function spend(
  limiter: RateLimiterAbstract,
  key: string,
  tooMany: string,
  points = 1,
): Promise<void> {
  try {
    await limiter.consume(key, points);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const retryAfter = Math.max(1, Math.ceil(error.msBeforeNext / SECOND));
    throw refusal(429, 'rate_limited', `${tooMany} Try again in ${spokenWait(retryAfter)}.`, { retryAfter });
  }
}
