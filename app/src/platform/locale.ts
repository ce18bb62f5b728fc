import { getCalendars, getLocales } from 'expo-localization';
import type { Services } from './types';

export function locale(): ReturnType<Services['locale']> {
  const [{ languageTag, regionCode }] = getLocales();
  return { language: languageTag, country: regionCode, timeZone: getCalendars()[0].timeZone };
}
