import type { LatLng } from '@cab/core/geo/schema';
import { pointAt } from '@cab/core/map/frame';
import { troublesOf } from '@cab/core/map/sighting';
import { useMemo, type ReactNode } from 'react';
import { useFormat } from '../store/member';
import { useNow } from '../ui/timing';
import type { Aim } from './aim';
import type { Car } from './canvas-contract';
import { DriverList } from './DriverList';
import { markerTone, useLiveFleet } from './live-fleet';
import { MapPanel } from './MapPanel';
import { stopsOverlay } from './overlays';
import { useStreets } from './streets';

type Props = {
  selectedDriverId?: string | null;
  pickup?: LatLng | null;
  drop?: LatLng | null;
  onSelect: (driverId: string | null) => void;
  /** How much of the map's foot a card hides. */
  covered?: number;
  /** Shown when there is no map, by a screen that lists the drivers anyway. */
  instead?: ReactNode;
};

const LONG_NAME = /^(.{21}).{2,}$/su;

function aimAt(cars: Car[], stops: LatLng[], covered: number): Aim {
  const car = cars.find(({ selected }) => selected);
  if (stops.length > 0)
    return { points: car ? [...stops, car] : stops, subject: JSON.stringify([stops, car?.id]) };
  if (car) return { points: [car], subject: car.id, revision: `${car.lat} ${car.lng}`, followAbove: covered };
  // A driver who went off duty after a long trip would otherwise zoom everyone else out of sight.
  const working = cars.filter(({ tone }) => tone !== 'grey');
  return { points: working.length > 0 ? working : cars, revision: `${working.length} ${cars.length}` };
}

export function FleetMap({
  selectedDriverId,
  pickup,
  drop,
  onSelect,
  covered = 0,
  instead,
}: Props): ReactNode {
  const streets = useStreets();
  const format = useFormat();
  const now = useNow(5000);
  const drivers = useLiveFleet().data;

  const cars = useMemo(
    () =>
      (drivers ?? []).flatMap((driver): Car[] => {
        const { id, name, lastFixAt } = driver;
        const point = pointAt(driver.lastLat, driver.lastLng);
        if (!point || !lastFixAt) return [];
        const off = troublesOf(driver).find(({ stopsTracking }) => stopsTracking);
        const age = format.ago(lastFixAt, now);
        const note = off ? `${off.title} · ${age}` : age;
        const headingDeg = driver.lastHeadingDeg ?? -1;
        return [
          {
            ...point,
            id,
            name: name.replace(LONG_NAME, '$1…'),
            note,
            headingDeg,
            tone: markerTone(driver, now),
            selected: id === selectedDriverId,
          },
        ];
      }),
    [drivers, format, now, selectedDriverId],
  );
  const stops = [pickup, drop].filter((stop) => !!stop);

  return (
    <MapPanel
      label="Map of the cars"
      streets={streets}
      everything={[...stops, ...cars]}
      aim={aimAt(cars, stops, covered)}
      overlays={[stopsOverlay(pickup, drop, streets.ink)]}
      cars={cars}
      onPress={(_point, driverId) => onSelect(driverId)}
      instead={instead ?? <DriverList selectedDriverId={selectedDriverId} onSelect={onSelect} />}
    />
  );
}
