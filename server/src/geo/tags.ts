/** An OpenStreetMap feature's. */
export type Tags = Record<string, string | undefined>;
