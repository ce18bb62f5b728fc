import { latitude, longitude } from '@cab/core/api/fields';
import type { FastifyPluginAsync } from 'fastify';
import { z } from 'zod';
import { parkCar, type SimulatedCar } from '../demo/car.ts';
import type { Simulation } from '../demo/simulation.ts';

const point = z.object({ lat: latitude, lng: longitude }).nullable();
const errand = z.object({ tripId: z.string().nullable(), pickup: point, drop: point });

/** Gives each host name a car. It stands until a trip starts, and then drives from the pickup to the drop. */
export function simulatedGps(simulation: Promise<Simulation>): FastifyPluginAsync {
  const cars = new Map<string, { car: SimulatedCar; tripId: string | null }>();
  return async (scope) => {
    scope.post('/demo/gps', async (request) => {
      const { roads, region } = (await simulation).area;
      const { tripId, pickup, drop } = errand.parse(request.body);
      const known = cars.get(request.hostname);
      // Nobody should have to wait out the drive to the pickup, so the car is put there.
      const car =
        known && (known.tripId === tripId || !pickup) ? known.car : parkCar(roads, pickup ?? region.centre);
      cars.set(request.hostname, { car, tripId });
      car.headFor(drop);
      return car.reading();
    });
  };
}
