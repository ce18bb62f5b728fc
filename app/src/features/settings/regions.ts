import { companyFields } from '@cab/core/companies/schema';
import zones from '@vvo/tzdb/raw-time-zones.json';
import type { SelectOption } from '../../ui/Select';

const served = zones.filter(({ countryCode }) => companyFields.shape.country.safeParse(countryCode).success);
const OTHER_NAMES: Record<string, string> = {
  GB: 'UK Britain England Scotland Wales',
  US: 'USA America',
  AE: 'UAE',
};

export const countries: SelectOption[] = [
  ...new Map(served.map((zone) => [zone.countryCode, zone.countryName])),
]
  .map(([value, label]) => ({ value, label, keywords: OTHER_NAMES[value] }))
  .sort((a, b) => a.label.localeCompare(b.label));

/** The country's own zones first. The chosen one is always among them, even under an older name. */
export function zonesFor(country: string, chosen: string): SelectOption[] {
  const options = [...zones]
    .sort((a, b) => Number(b.countryCode === country) - Number(a.countryCode === country))
    .map((zone) => ({
      value: zone.name,
      label: `${zone.mainCities[0] || cityOf(zone.name)} (${zone.alternativeName})`,
      detail: [...zone.mainCities.slice(1), zone.countryName].join(', '),
      keywords: zone.group.join(' ').replaceAll('_', ' '),
    }));
  const listed = !chosen || options.some(({ value }) => value === chosen);
  return listed ? options : [{ value: chosen, label: cityOf(chosen) }, ...options];
}

function cityOf(zone: string): string {
  return zone.replace(/.*\//, '').replaceAll('_', ' ');
}

/** The zone after a change of country: the same if it lies there, the only one if there is one, or else none. */
export function zoneAfterMove(country: string, zone: string): string {
  const own = zones.filter(({ countryCode }) => countryCode === country);
  if (own.some(({ group }) => group.includes(zone))) return zone;
  return own.length === 1 ? (own[0]?.name ?? '') : '';
}

/** The clock says where a device is better than its language does, which is often US English anywhere. */
export function regionOf(device: { country: string | null; timeZone: string | null }): {
  country: string;
  timezone: string;
} {
  const name = device.timeZone ?? '';
  const zone =
    served.find((known) => known.name === name) ?? served.find(({ group }) => group.includes(name));
  const country = zone?.countryCode ?? device.country ?? '';
  return { country, timezone: zone?.name ?? zoneAfterMove(country, name) };
}
