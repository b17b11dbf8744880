import type {IndexData} from '../Format/layout';
import {flatten, groupPositions, pick} from './grouping';
import {inSlices, NUMBERS_PER_STEP, type Steps} from './steps';
import type {StoreColumns} from './stores';

interface Catalog {
  rowPlaces: Int32Array;
  unitPlaces: Int32Array;
  categoriesByProfile: number[][];
  lineages: number[][];
}

type LocationColumns = Pick<
  IndexData,
  | 'floorsByRow'
  | 'locationUnits'
  | 'locationProfiles'
  | 'rowsByUnit'
  | 'rowsByCategory'
>;

/** Takes each location's row and profile, in order of row. */
function* listRowsByCategory(
  rows: Int32Array,
  profiles: Int32Array,
  {categoriesByProfile, lineages}: Catalog,
): Steps<number[][]> {
  const lists = lineages.map((): number[] => []);
  const listsByProfile = categoriesByProfile.map(categories =>
    categories
      .flatMap(own => lineages[own] ?? [])
      .map(category => lists[category] ?? []),
  );
  let row = -1;
  let profile = -1;
  function addRow(list: number[]): void {
    if (list.length === 0 || list[list.length - 1] !== row) list.push(row);
  }
  yield* inSlices(rows.length, NUMBERS_PER_STEP, (start, end) => {
    for (let at = start; at < end; at++) {
      if (rows[at] === row && profiles[at] === profile) continue;
      row = rows[at] ?? 0;
      profile = profiles[at] ?? 0;
      listsByProfile[profile]?.forEach(addRow);
    }
  });
  return lists;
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
  const byUnit = yield* groupPositions(units, unitPlaces.length);
  return {
    floorsByRow: {starts, values: yield* pick(stores.floors, positions)},
    locationUnits: units,
    locationProfiles: profiles,
    rowsByUnit: {
      starts: byUnit.starts,
      values: yield* pick(rows, byUnit.positions),
    },
    rowsByCategory: flatten(yield* listRowsByCategory(rows, profiles, catalog)),
  };
}
