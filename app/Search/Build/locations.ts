import type {IndexData} from '../Format/layout';
import {allot, append, flattenGaps, grow, type Growing} from './lists';
import {inSlices, ITEMS_PER_STEP, type Steps} from './steps';
import type {Stores} from './stores';

const FLOORS_PER_STEP = 100;

type Locations = Pick<
  IndexData,
  'floorsByRow' | 'locationUnits' | 'locationProfiles'
>;

/** Orders the stores by row, then floor. Takes the rows and units sorted. */
export function* buildLocations({rows, byFloor}: Stores): Steps<Locations> {
  const floorsByRow = allot(rows);
  const locationUnits = new Int32Array(floorsByRow.values.length);
  const locationProfiles = new Int32Array(floorsByRow.values.length);
  yield* inSlices(byFloor.length, FLOORS_PER_STEP, (start, end) => {
    for (let floor = start; floor < end; floor++) {
      for (const {row, unit, profile} of byFloor[floor] ?? []) {
        locationUnits[row.next] = unit.place;
        locationProfiles[row.next] = profile.serial;
        append(floorsByRow, row, floor);
      }
    }
  });
  return {floorsByRow, locationUnits, locationProfiles};
}

function growAll(lists: Growing[], row: number): void {
  for (let at = 0, {length} = lists; at < length; at++) {
    const list = lists[at];
    if (list) grow(list, row);
  }
}

export function* listRows(
  {floorsByRow: {starts}, locationUnits, locationProfiles}: Locations,
  units: Stores['units'],
  listingsByProfile: number[][],
  categoryCount: number,
): Steps<Pick<IndexData, 'rowsByUnit' | 'rowsByCategory'>> {
  const rowsByUnit = allot(units);
  const categories = Array.from({length: categoryCount}, (): Growing => ({
    gaps: [],
    last: 0,
  }));
  const listings = listingsByProfile.map(listing =>
    listing.flatMap(category => categories[category] ?? []),
  );

  yield* inSlices(starts.length - 1, ITEMS_PER_STEP, (first, last) => {
    for (let row = first, at = starts[first] ?? 0; row < last; row++) {
      for (let listed = -1, end = starts[row + 1] ?? 0; at < end; at++) {
        const unit = units[locationUnits[at] ?? 0];
        if (unit) append(rowsByUnit, unit, row);
        const profile = locationProfiles[at] ?? 0;
        if (profile === listed) continue;
        growAll(listings[profile] ?? [], row);
        listed = profile;
      }
    }
  });
  return {
    rowsByUnit,
    rowsByCategory: flattenGaps(categories),
  };
}
