import { z } from 'zod';
import { endpoint } from './endpoint.ts';

export const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Succeeds while the database answers',
  access: 'public',
  response: z.object({ status: z.literal('ok') }),
});

export const ping = endpoint({
  method: 'GET',
  path: '/ping',
  summary: 'An empty 204, by which a phone tells the internet from a captive portal',
  access: 'public',
});

export const getServerInfo = endpoint({
  method: 'GET',
  path: '/server',
  summary: "The operator's settings that users may read",
  access: 'public',
  response: z.object({
    offTripRetentionDays: z.number(),
    androidAppUrl: z.string().nullable(),
    iosAppUrl: z.string().nullable(),
  }),
});
