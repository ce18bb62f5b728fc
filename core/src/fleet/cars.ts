import { z } from 'zod';
import { directory } from '../api/directory.ts';
import { id, requiredText, storedId } from '../api/fields.ts';
import { limits } from '../api/limits.ts';

/** What makes two plates the same: `ab-12 cd` is `AB12CD`. Umlauts count, as on German plates. */
export function plateKey(plate: string): string {
  return plate
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

const NO_PLATE = "Enter the car's plate.";
const SEATS = `Enter 1 to ${limits.seats} seats.`;

export const carFields = z.object({
  plate: requiredText(limits.text.short, NO_PLATE).refine((plate) => plateKey(plate) !== '', NO_PLATE),
  model: requiredText(limits.text.name, "Enter the car's model."),
  seats: z.int(SEATS).min(1, SEATS).max(limits.seats, SEATS),
  defaultDriverId: id.nullish(),
});
export type CarFields = z.output<typeof carFields>;

export const car = z.object({
  id: storedId,
  companyId: storedId,
  plate: z.string(),
  model: z.string(),
  seats: z.number(),
  defaultDriverId: storedId.nullable(),
  defaultDriverName: z.string().nullable(),
  archived: z.boolean(),
});
export type Car = z.infer<typeof car>;

export const cars = directory({
  topic: 'cars',
  alsoChanges: ['drivers'],
  record: car,
  fields: carFields,
  changes: carFields.partial(),
});
