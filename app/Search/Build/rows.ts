import {alphabetKey, compareVietnamese} from '@sanh/common/rules/vietnamese';
import type {IndexData} from '../Format/layout';
import {addOnce} from './postings';
import {forEach, sortByKey, type Steps} from './steps';
import type {RowEntry} from './stores';

export function byName(a: {name: string}, b: {name: string}): number {
  return compareVietnamese(a.name, b.name);
}

/** Lists each row's words, and posts the row under each of them. */
export function* linkWords(
  rows: RowEntry[],
): Steps<Pick<IndexData, 'wordsByRow' | 'wordAccents'>> {
  const starts = [0];
  const values: number[] = [];
  const wordAccents: number[] = [];
  yield* forEach(rows, ({spellings}, row) => {
    spellings.forEach(({entry, accents}, place) => {
      addOnce(place === 0 ? entry.firstIn : entry.laterIn, row);
      values.push(entry.position);
      wordAccents.push(accents);
    });
    starts.push(values.length);
  });
  return {wordsByRow: {starts, values}, wordAccents};
}

/** Lists each row's locations, and posts the row by unit and by category. */
export function* linkLocations(
  rows: RowEntry[],
): Steps<
  Pick<IndexData, 'floorsByRow' | 'locationUnits' | 'locationProfiles'>
> {
  const starts = [0];
  const values: number[] = [];
  const locationUnits: number[] = [];
  const locationProfiles: number[] = [];
  yield* forEach(rows, ({locations}, row) => {
    let posted: unknown;
    locations.forEach(({floor, unit, profile}) => {
      values.push(floor);
      locationUnits.push(unit.position);
      locationProfiles.push(profile.position);
      addOnce(unit.rows, row);
      if (profile === posted) return;
      profile.listedUnder.forEach(category => addOnce(category.rows, row));
      posted = profile;
    });
    starts.push(values.length);
  });
  return {floorsByRow: {starts, values}, locationUnits, locationProfiles};
}

export function* alphabeticalOrder(rows: RowEntry[]): Steps<number[]> {
  const keyed: {key: string; name: string; row: number}[] = [];
  yield* forEach(rows, ({name}, row) =>
    keyed.push({key: alphabetKey(name), name, row}),
  );
  return (yield* sortByKey(keyed, byName)).map(({row}) => row);
}
