import type { LatLng } from '@cab/core/geo/schema';
import { frameAround } from '@cab/core/map/frame';
import { metresBetween } from '@cab/core/tracking/haversine';
import type { LineString } from 'geojson';
import createGraph, { type Graph, type NodeId } from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import type pg from 'pg';

export interface Waypoint extends LatLng {
  street: string | null;
  speedKmh: number;
}

export interface Roads {
  waypoints: Waypoint[];
  /** The quickest way along streets, from the kerb nearest to one point to that nearest to the other. */
  route(from: LatLng, to: LatLng): Waypoint[];
}

export const WORKING_AREA_METRES = 10_000;

const SPEEDS_KMH: Record<string, number> = {
  motorway: 75,
  link: 45,
  tunnel: 45,
  primary: 46,
  secondary: 42,
  tertiary: 38,
  street: 28,
};
const TOP_SPEED_KMH = Math.max(...Object.values(SPEEDS_KMH));

const keyOf = ({ lat, lng }: LatLng): string => `${lat} ${lng}`;

/** An extract cuts some streets off from the rest, and a car that began on one could go nowhere. */
function largestNetwork(graph: Graph<Waypoint>): Waypoint[] {
  const seen = new Set<NodeId>();
  let largest = new Set<NodeId>();
  graph.forEachNode(({ id }) => {
    if (seen.has(id)) return;
    const network = new Set([id]);
    for (const reached of network) {
      seen.add(reached);
      graph.forEachLinkedNode(reached, (next) => void network.add(next.id), false);
    }
    if (network.size > largest.size) largest = network;
  });
  return [...largest].map((id) => graph.getNode(id)!.data);
}

/** Reads the streets that the importer stored for the map, so a real region works as the made-up town does. */
export async function loadRoads(pool: pg.Pool, centre: LatLng): Promise<Roads> {
  const { rows } = await pool.query<{ kind: string; name: string | null; geometry: LineString }>(
    `SELECT kind, name, geometry::json FROM geo_shapes
     WHERE layer = 'road' AND kind = ANY($1) AND bounds && box(point($2, $3), point($4, $5))`,
    [Object.keys(SPEEDS_KMH), ...frameAround([centre], WORKING_AREA_METRES)!],
  );
  const graph = createGraph<Waypoint, number>();
  for (const { kind, name, geometry } of rows) {
    const speedKmh = SPEEDS_KMH[kind]!;
    const line = geometry.coordinates.map(([lng = 0, lat = 0]) => ({ lat, lng, street: name, speedKmh }));
    line.forEach((waypoint, index) => {
      const before = line[index - 1];
      graph.addNode(keyOf(waypoint), waypoint);
      if (before) graph.addLink(keyOf(before), keyOf(waypoint), metresBetween(before, waypoint) / speedKmh);
    });
  }
  const waypoints = largestNetwork(graph);
  const finder = aStar(graph, {
    distance: (_from, _to, link) => link.data,
    heuristic: (from, to) => metresBetween(from.data, to.data) / TOP_SPEED_KMH,
  });
  const kerbAt = (point: LatLng): string => {
    const gap = ({ lat, lng }: LatLng): number => (lat - point.lat) ** 2 + (lng - point.lng) ** 2;
    return keyOf(waypoints.reduce((nearest, other) => (gap(other) < gap(nearest) ? other : nearest)));
  };
  // The finder lists a path from its end to its start.
  return { waypoints, route: (from, to) => finder.find(kerbAt(to), kerbAt(from)).map((node) => node.data) };
}
