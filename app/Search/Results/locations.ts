import {compareVietnamese} from '@sanh/common/rules/vietnamese';
import {Trait, type SearchIndex} from '../Format/layout';
import {firstAbove} from '../Format/numbers';
import {positionOf} from '../Format/texts';
import type {SearchFilter, SearchHit, Span, StoreLocation} from '../models';
import {describeLocation} from './describeLocation';

/** Whether a row has a location that passes, in the given unit if any. */
export type RowTest = (row: number, unit?: number) => boolean;

/** Whether a row has a location that passes the filter, and then `test`. */
type SomePassing = (
  row: number,
  unit?: number,
  test?: (location: number, floor: number) => boolean,
) => boolean;

/** Floors are numbered center by center, so either filter is one span of them. */
function floorsWanted(
  index: SearchIndex,
  {centerId, floorId}: SearchFilter,
): Span {
  const {floorCenters} = index;
  let start = 0;
  let end = floorCenters.length;
  if (centerId !== undefined) {
    const center = positionOf(index.centerIds, centerId);
    start = firstAbove(floorCenters.at, center - 1, start, end);
    end = firstAbove(floorCenters.at, center, start, end);
  }
  if (floorId === undefined) return {start, end};
  const floor = positionOf(index.floorIds, floorId);
  return {start: Math.max(start, floor), end: Math.min(end, floor + 1)};
}

function profileTest(
  index: SearchIndex,
  {categoryId, isService}: SearchFilter,
): ((profile: number) => boolean) | undefined {
  if (categoryId === undefined && isService === undefined) return undefined;
  const category =
    categoryId === undefined
      ? undefined
      : positionOf(index.categoryIds, categoryId);
  const verdicts: Record<number, boolean> = {};

  function passes(profile: number): boolean {
    const service = (index.profileTraits.at(profile) & Trait.service) !== 0;
    if (isService !== undefined && isService !== service) return false;
    return (
      category === undefined ||
      index.listingsByProfile.at(profile).includes(category)
    );
  }
  return profile => (verdicts[profile] ??= passes(profile));
}

function compile(index: SearchIndex, filter: SearchFilter): SomePassing {
  const {floorsByRow, locationUnits, locationProfiles} = index;
  const {start, end} = floorsWanted(index, filter);
  const profilePasses = profileTest(index, filter);
  const {accepts} = filter;
  return (row, unit, test) => {
    const floors = floorsByRow.at(row);
    for (let place = 0, {length} = floors; place < length; place++) {
      const floor = floors[place] ?? 0;
      if (floor < start) continue;
      if (floor >= end) break;
      const location = floorsByRow.start(row) + place;
      if (
        (unit === undefined || locationUnits.at(location) === unit) &&
        (!profilePasses || profilePasses(locationProfiles.at(location))) &&
        (!accepts || accepts(describeLocation(index, row, location, floor))) &&
        (!test || test(location, floor))
      ) {
        return true;
      }
    }
    return false;
  };
}

/** Keystrokes share a filter, so each row is put to it only once. */
const rowTests = new WeakMap<
  SearchFilter,
  {index: SearchIndex; test: RowTest}
>();

export function rowTest(index: SearchIndex, filter: SearchFilter): RowTest {
  const known = rowTests.get(filter);
  if (known?.index === index) return known.test;

  const somePassing = compile(index, filter);
  const verdicts = new Int8Array(index.keys.length);
  const test: RowTest = (row, unit) =>
    (verdicts[row] ||= somePassing(row) ? 1 : -1) > 0 &&
    (unit === undefined || somePassing(row, unit));
  rowTests.set(filter, {index, test});
  return test;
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
  const found: {floor: number; unit: number; store: StoreLocation}[] = [];
  compile(index, filter)(row, undefined, (location, floor) => {
    const store = describeLocation(index, row, location, floor);
    if (!unitCode || store.unitCode === unitCode) {
      found.push({floor, unit: index.locationUnits.at(location), store});
    }
    return false;
  });
  return found
    .sort(
      (a, b) =>
        a.floor - b.floor ||
        a.unit - b.unit ||
        // Stores that share a unit must not come in the order of their sync.
        compareVietnamese(JSON.stringify(a.store), JSON.stringify(b.store)),
    )
    .map(({store}) => store);
}
