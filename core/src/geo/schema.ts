import { z } from 'zod';

export const place = z.object({
  lat: z.number(),
  lng: z.number(),
  name: z.string(),
  street: z.string().nullable(),
  city: z.string().nullable(),
  country: z.string().nullable(),
  /** The one line that goes on a trip. */
  label: z.string(),
  kind: z.string(),
  /** Every typed word matched as typed, and nothing elsewhere matched as well. */
  exact: z.boolean(),
});
export type Place = z.infer<typeof place>;

export interface LatLng {
  lat: number;
  lng: number;
}

export interface GeoService {
  search(text: string, near?: LatLng): Promise<Place[]>;
  reverse(lat: number, lng: number): Promise<Place | null>;
}
