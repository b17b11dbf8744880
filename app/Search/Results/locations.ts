import {compareVietnamese} from '@sanh/common/rules/vietnamese';
import {Trait, type SearchIndex} from '../Format/layout';
import {listAt} from '../Format/lists';
import {firstAbove} from '../Format/numbers';
import {positionOf} from '../Format/texts';
import type {SearchFilter, SearchHit, Span, StoreLocation} from '../models';
import {describeLocation} from './describeLocation';

/** Whether a row has a location that passes, in the given unit if any. */
export type RowTest = (row: number, unit?: number) => boolean;

/** A row's first location at or after `from` that passes, or else `end`. */
type NextPassing = (row: number, from: number, end: number) => number;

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
    start = firstAbove(floorCenters, center - 1, start, end);
    end = firstAbove(floorCenters, center, start, end);
  }
  if (floorId === undefined) return {start, end};
  const floor = positionOf(index.floorIds, floorId);
  return {start: Math.max(start, floor), end: Math.min(end, floor + 1)};
}

function profileTest(
  index: SearchIndex,
  {categoryId, isService}: SearchFilter,
): (profile: number) => boolean {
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
      listAt(index.listingsByProfile, profile).includes(category)
    );
  }
  return profile => (verdicts[profile] ??= passes(profile));
}

function compile(index: SearchIndex, filter: SearchFilter): NextPassing {
  const floors = floorsWanted(index, filter);
  const profilePasses = profileTest(index, filter);
  const floorAt = index.floorsByRow.values.at;
  const {accepts} = filter;
  return (row, from, end) => {
    for (let at = from; at < end; at++) {
      const floor = floorAt(at);
      if (floor < floors.start || floor >= floors.end) continue;
      if (!profilePasses(index.locationProfiles.at(at))) continue;
      if (!accepts || accepts(describeLocation(index, row, at))) return at;
    }
    return end;
  };
}

export function rowTest(index: SearchIndex, filter: SearchFilter): RowTest {
  const nextPassing = compile(index, filter);
  const {start} = index.floorsByRow;
  // A row may be offered several times, and `accepts` is costly to ask.
  const refused = new Set<number>();
  return (row, unit) => {
    if (refused.has(row)) return false;
    const end = start(row + 1);
    let at = nextPassing(row, start(row), end);
    if (at === end) refused.add(row);
    while (
      at < end &&
      unit !== undefined &&
      index.locationUnits.at(at) !== unit
    ) {
      at = nextPassing(row, at + 1, end);
    }
    return at < end;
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
  const nextPassing = compile(index, filter);
  const {start, values: floors} = index.floorsByRow;
  const units = index.locationUnits;
  const end = start(row + 1);
  const found: number[] = [];
  let at = nextPassing(row, start(row), end);
  for (; at < end; at = nextPassing(row, at + 1, end)) {
    if (!unitCode || index.unitCodes.at(units.at(at)) === unitCode) {
      found.push(at);
    }
  }
  // Stores that share a unit must not come in the order that they were synced.
  const byContent = (a: number, b: number): number =>
    compareVietnamese(
      JSON.stringify(describeLocation(index, row, a)),
      JSON.stringify(describeLocation(index, row, b)),
    );
  return found
    .sort(
      (a, b) =>
        floors.at(a) - floors.at(b) ||
        units.at(a) - units.at(b) ||
        byContent(a, b),
    )
    .map(location => describeLocation(index, row, location));
}
