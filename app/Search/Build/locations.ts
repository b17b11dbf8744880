import type {IndexData} from '../Format/layout';
import {flatten, groupPositions, pick} from './grouping';
import {inSlices, NUMBERS_PER_STEP, type Steps} from './steps';
import type {StoreColumns} from './stores';

interface Catalog {
  rowPlaces: Int32Array;
  unitPlaces: Int32Array;
  listingsByProfile: number[][];
  categoryCount: number;
}

type LocationColumns = Pick<
  IndexData,
  | 'floorsByRow'
  | 'locationUnits'
  | 'locationProfiles'
  | 'rowGapsByUnit'
  | 'rowGapsByCategory'
>;

/** Takes each location's row and profile, in order of row. */
function* gapsByCategory(
  rows: Int32Array,
  profiles: Int32Array,
  {listingsByProfile, categoryCount}: Catalog,
): Steps<number[][]> {
  const lists = Array.from({length: categoryCount}, (): number[] => []);
  const lastRows = new Int32Array(categoryCount);
  let row = -1;
  let profile = -1;
  function addRow(category: number): void {
    const list = lists[category] ?? [];
    const gap = row - (lastRows[category] ?? 0);
    if (gap > 0 || list.length === 0) list.push(gap);
    lastRows[category] = row;
  }
  yield* inSlices(rows.length, NUMBERS_PER_STEP, (start, end) => {
    for (let at = start; at < end; at++) {
      if (rows[at] === row && profiles[at] === profile) continue;
      row = rows[at] ?? 0;
      profile = profiles[at] ?? 0;
      listingsByProfile[profile]?.forEach(addRow);
    }
  });
  return lists;
}

/** By location: how far its row is from the last one with the same unit. */
function* gapsWithinUnits(
  rows: Int32Array,
  units: Int32Array,
  unitCount: number,
): Steps<Int32Array> {
  const lastRows = new Int32Array(unitCount);
  const gaps = new Int32Array(rows.length);
  yield* inSlices(rows.length, NUMBERS_PER_STEP, (start, end) => {
    for (let at = start; at < end; at++) {
      const row = rows[at] ?? 0;
      const unit = units[at] ?? 0;
      gaps[at] = row - (lastRows[unit] ?? 0);
      lastRows[unit] = row;
    }
  });
  return gaps;
}

/** Puts the stores in order of row, and lists the rows by unit and category. */
export function* buildLocations(
  stores: StoreColumns,
  catalog: Catalog,
): Steps<LocationColumns> {
  const {rowPlaces, unitPlaces} = catalog;
  const storeRows = yield* pick(rowPlaces, stores.rows);
  const {starts, positions} = yield* groupPositions(
    storeRows,
    rowPlaces.length,
  );
  const rows = yield* pick(storeRows, positions);
  const units = yield* pick(unitPlaces, yield* pick(stores.units, positions));
  const profiles = yield* pick(stores.profiles, positions);
  const gaps = yield* gapsWithinUnits(rows, units, unitPlaces.length);
  const byUnit = yield* groupPositions(units, unitPlaces.length);
  return {
    floorsByRow: {starts, values: yield* pick(stores.floors, positions)},
    locationUnits: units,
    locationProfiles: profiles,
    rowGapsByUnit: {
      starts: byUnit.starts,
      values: yield* pick(gaps, byUnit.positions),
    },
    rowGapsByCategory: flatten(yield* gapsByCategory(rows, profiles, catalog)),
  };
}
