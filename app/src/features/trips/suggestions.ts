import { driverStatus } from '@cab/core/fleet/drivers';
import { fold } from '@cab/core/text/words';
import { getFleet, type FleetDriver } from '@cab/core/tracking/endpoints';
import { suggestDrivers, type PlannedTrip, type Suggestion } from '@cab/core/trips/suggestions';
import { useState } from 'react';
import { useRead } from '../../store/read';
import { useLookup } from './form/lookup';

const MOST_OFFLINE = 12;

type Plan = { [K in keyof PlannedTrip]?: PlannedTrip[K] | null };

/** As much of a trip as is valid so far. */
export function plannedTrip(plan: Plan, tripId?: string): PlannedTrip {
  const { shape } = suggestDrivers.query;
  const fields = ['scheduledAt', 'pickupLat', 'pickupLng', 'dropLat', 'dropLng', 'passengers'] as const;
  const valid = fields.filter((field) => plan[field] != null && shape[field].safeParse(plan[field]).success);
  return { ...Object.fromEntries(valid.map((field) => [field, plan[field]])), tripId };
}

function lastKnown(fleet: FleetDriver[], sought: string): Suggestion[] {
  const rank = ({ status }: FleetDriver): number => driverStatus.options.indexOf(status);
  return fleet
    .filter(({ name }) => fold(name).includes(fold(sought)))
    .sort((a, b) => rank(a) - rank(b))
    .slice(0, MOST_OFFLINE)
    .map((driver) => ({ ...driver, driverId: driver.id, reason: 'As last loaded', warnings: [] }));
}

/** Reads the fleet once, which keeps it on disk, so that a trip can be given a driver after the network has gone. */
export function useFleetForOffline(): void {
  const [kept, setKept] = useState(false);
  if (useRead(getFleet, kept ? null : {}).data) setKept(true);
}

/** Drivers for a trip, best first. Offline, they are the fleet as it was last loaded. */
export function useSuggestions(
  plan: PlannedTrip | null,
  sought: string,
): { items: Suggestion[]; loading: boolean; emptyText: string } {
  const { items, loading, failed } = useLookup(
    suggestDrivers,
    plan && { query: { ...plan, q: sought || undefined } },
    sought ? 100 : 0,
  );
  const fleet = useRead(getFleet, failed ? {} : null).data?.items;
  if (failed)
    return { items: lastKnown(fleet ?? [], sought), loading, emptyText: 'Drivers can’t be loaded now.' };
  return {
    items,
    loading,
    emptyText: sought ? 'No driver matches.' : 'No drivers yet. Add them under Manage.',
  };
}
