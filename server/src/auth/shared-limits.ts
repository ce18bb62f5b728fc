import { createHmac } from 'node:crypto';
import { SECOND } from '@cab/core/time/calendar';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Services } from '../services.ts';

/** A hash that a copy of the database is not enough to test guesses against. */
export function keyedHash({ settings }: Services, ...parts: string[]): string {
  return createHmac('sha256', settings.SECRET_KEY).update(parts.join('\n')).digest('base64url');
}

/** A limit that holds across server processes, being counted in the database. */
export function sharedLimit(
  { database }: Services,
  name: string,
  points: number,
  periodMs: number,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.crossingPool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration: periodMs / SECOND,
  });
}
