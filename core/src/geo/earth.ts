export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS = Math.PI / 180;

/** Of latitude. */
export const METRES_PER_DEGREE = 111_195;

/** How long a degree of longitude is at this latitude, as a share of a degree of latitude. */
export function eastScaleAt(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}
