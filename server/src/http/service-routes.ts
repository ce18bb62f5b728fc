import { getHealth, getServerInfo, ping } from '@cab/core/api/service';
import type { Api } from './api.ts';

export function serviceRoutes(api: Api): void {
  const { database, settings } = api.services;

  api.bareRoute(getHealth, async () => {
    await database.crossingPool.query('select');
    return { status: 'ok' as const };
  });

  api.bareRoute(ping, async () => {});

  api.bareRoute(getServerInfo, async () => ({
    offTripRetentionDays: settings.OFF_TRIP_RETENTION_DAYS,
    androidAppUrl: settings.ANDROID_APP_URL ?? null,
    iosAppUrl: settings.IOS_APP_URL ?? null,
  }));
}
