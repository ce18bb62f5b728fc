import { metresApart, type Point } from '../mercator.ts';
import { contains, indexByBox, type BoxIndex } from './areas.ts';
import type { Boundary, Locality, Survey, Vote } from './survey.ts';

export interface Surroundings {
  /** The town by its boundary, else by what nearby addresses say, else the nearest. */
  town?: string;
  townNames: Locality['otherNames'];
  /** The nearest suburb or village. */
  district?: Locality;
  country?: string;
  /** Every name and postcode that someone might add to an address here. */
  mentions: string[];
}

export interface Atlas {
  /** The town whose boundary holds the point, if the extract has that boundary whole. */
  boundedTown(point: Point): string | undefined;
  around(point: Point): Surroundings;
}

const SMALLEST_MUNICIPAL_LEVEL = 8;
const NEIGHBOURS_M = 1000;
const FURTHEST_TOWN_M = 15_000;

function indexByPoint<Item extends { at: Point }>(items: Item[]): BoxIndex<Item> {
  return indexByBox(items, ({ at }) => [...at, ...at]);
}

function leaderNear(votes: BoxIndex<Vote>, point: Point, withinM: number): string | undefined {
  return votes.nearest(point, 1).find(({ at }) => metresApart(at, point) <= withinM)?.leader;
}

/** The localities that a point may belong to, likeliest first: a city reaches further than a hamlet. */
function likeliest(localities: Locality[], point: Point, withinRadii: number): Locality[] {
  const radii = (locality: Locality): number => metresApart(locality.at, point) / locality.radiusM;
  return localities.filter((locality) => radii(locality) <= withinRadii).sort((a, b) => radii(a) - radii(b));
}

export function createAtlas(survey: Survey): Atlas {
  const boundaries = indexByBox(survey.boundaries, ({ box }) => box);
  const towns = indexByPoint(survey.localities.filter(({ radiusM }) => radiusM > 2000));
  const districts = indexByPoint(survey.localities.filter(({ radiusM }) => radiusM <= 2000));
  const cities = indexByPoint([...survey.cities.values()]);
  const countries = indexByPoint([...survey.countries.values()]);

  const holding = (index: BoxIndex<Boundary>, point: Point): Boundary[] =>
    index
      .at(point)
      .filter((boundary) => contains(boundary, point))
      .sort((a, b) => b.level - a.level);

  // Levels mean different things from country to country, but a town's boundary bears its name.
  const ofTowns = survey.localities.flatMap(
    ({ name, at, standsAlone }) =>
      holding(boundaries, at).find(
        (boundary) => standsAlone && boundary.name === name && boundary.level <= SMALLEST_MUNICIPAL_LEVEL,
      ) ?? [],
  );
  const townBoundaries = indexByBox([...new Set(ofTowns)], ({ box }) => box);
  const boundedTown = (point: Point): string | undefined => holding(townBoundaries, point)[0]?.name;

  function around(point: Point): Surroundings {
    const within = holding(boundaries, point);
    const nearTowns = likeliest(towns.nearest(point, 4), point, 2);
    const nearDistricts = likeliest(districts.nearest(point, 4), point, 2);
    const settlements = [...nearTowns, ...nearDistricts].filter(({ standsAlone }) => standsAlone);
    const town =
      boundedTown(point) ??
      leaderNear(cities, point, NEIGHBOURS_M) ??
      likeliest(settlements, point, 2)[0]?.name ??
      within.find(({ level }) => level === SMALLEST_MUNICIPAL_LEVEL)?.name ??
      leaderNear(cities, point, FURTHEST_TOWN_M);
    const mentions = [
      town,
      ...nearDistricts.slice(0, 2).map(({ name }) => name),
      ...within.flatMap(({ name, postcode }) => [name, postcode]),
    ];
    return {
      town,
      townNames: nearTowns.find(({ name }) => name === town)?.otherNames ?? {},
      district: nearDistricts[0],
      country: within.find(({ country }) => country)?.country ?? leaderNear(countries, point, Infinity),
      mentions: mentions.filter((mention) => mention !== undefined),
    };
  }

  return { boundedTown, around };
}
