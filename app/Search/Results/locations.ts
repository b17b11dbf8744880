import {Trait, type SearchIndex} from '../Format/layout';
import {listAt} from '../Format/lists';
import {positionOf, type Texts} from '../Format/texts';
import type {SearchFilter, SearchHit, StoreLocation} from '../models';

/** Whether a row has a location that passes, in the given unit if any. */
export type RowTest = (row: number, unit?: number) => boolean;
type LocationTest = (row: number, location: number) => boolean;

function describe(
  index: SearchIndex,
  row: number,
  location: number,
): StoreLocation {
  const floor = index.floorsByRow.values.at(location);
  const profile = index.locationProfiles.at(location);
  const traits = index.profileTraits.at(profile);
  return {
    name: index.names.at(row),
    centerId: index.centerIds.at(index.floorCenters.at(floor)),
    floorId: index.floorIds.at(floor),
    unitCode: index.unitCodes.at(index.locationUnits.at(location)),
    categoryIds: listAt(index.categoriesByProfile, profile).map(
      index.categoryIds.at,
    ),
    isService: (traits & Trait.service) !== 0,
    hasOwnHours: (traits & Trait.ownHours) !== 0,
  };
}

function wanted(ids: Texts, id: string | undefined): number | undefined {
  return id === undefined ? undefined : positionOf(ids, id);
}

function locationTest(index: SearchIndex, filter: SearchFilter): LocationTest {
  const {isService, accepts} = filter;
  const center = wanted(index.centerIds, filter.centerId);
  const floor = wanted(index.floorIds, filter.floorId);
  const category = wanted(index.categoryIds, filter.categoryId);
  const floorAt = index.floorsByRow.values.at;
  const verdicts: Record<number, boolean> = {};

  function profilePasses(profile: number): boolean {
    const service = (index.profileTraits.at(profile) & Trait.service) !== 0;
    if (isService !== undefined && isService !== service) return false;
    return (
      category === undefined ||
      listAt(index.listingsByProfile, profile).includes(category)
    );
  }

  return (row, location) => {
    const on = floorAt(location);
    if (floor !== undefined && on !== floor) return false;
    if (center !== undefined && index.floorCenters.at(on) !== center) {
      return false;
    }
    const profile = index.locationProfiles.at(location);
    if (!(verdicts[profile] ??= profilePasses(profile))) return false;
    return !accepts || accepts(describe(index, row, location));
  };
}

export function rowTest(index: SearchIndex, filter: SearchFilter): RowTest {
  const passes = locationTest(index, filter);
  const {start} = index.floorsByRow;
  return (row, unit) => {
    for (let at = start(row), end = start(row + 1); at < end; at++) {
      if (unit !== undefined && index.locationUnits.at(at) !== unit) continue;
      if (passes(row, at)) return true;
    }
    return false;
  };
}

/**
 * A hit's stores that pass the filter, by center, then floor from the lowest,
 * then unit. A hit found by unit code has only the stores in such a unit.
 */
export function locationsOf(
  index: SearchIndex,
  {row, unitCode}: SearchHit,
  filter: SearchFilter = {},
): StoreLocation[] {
  const passes = locationTest(index, filter);
  const {start, values: floors} = index.floorsByRow;
  const units = index.locationUnits;
  const found: number[] = [];
  for (let at = start(row), end = start(row + 1); at < end; at++) {
    if (unitCode && index.unitCodes.at(units.at(at)) !== unitCode) continue;
    if (passes(row, at)) found.push(at);
  }
  return found
    .sort((a, b) => floors.at(a) - floors.at(b) || units.at(a) - units.at(b))
    .map(location => describe(index, row, location));
}
