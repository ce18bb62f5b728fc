// Most shapes show only close up. Indexing the few overview shapes apart keeps a wide tile from reading them all.
export const map: string = `
CREATE TABLE geo_shapes (
  region_id integer NOT NULL,
  layer text NOT NULL,
  kind text NOT NULL,
  name text,
  min_zoom smallint NOT NULL,
  bounds box NOT NULL,
  geometry text NOT NULL
);
CREATE INDEX geo_shapes_overview ON geo_shapes USING gist (bounds) WHERE min_zoom <= 9;
CREATE INDEX geo_shapes_town ON geo_shapes USING gist (bounds) WHERE min_zoom BETWEEN 10 AND 13;
CREATE INDEX geo_shapes_street ON geo_shapes USING gist (bounds) WHERE min_zoom >= 14;
CREATE INDEX geo_shapes_region ON geo_shapes (region_id, layer);
`;
