import {Trait} from '../Format/layout';
import type {IndexSource} from '../models';
import {joinLetters, splitWords} from '../Query/words';
import {registry} from './registry';
import {forEach, type Steps} from './steps';
import type {SplitText, Vocabulary} from './vocabulary';

/** By store: its floor, and the serial numbers of what it shares with others. */
export type StoreColumns = Record<
  'rows' | 'floors' | 'units' | 'profiles',
  Int32Array
>;

export interface Row extends SplitText {
  serial: number;
  name: string;
  key: string;
  alphabetKey: string;
}

interface SharedByStores {
  rows: Row[];
  units: {serial: number; key: string; name: string}[];
  profiles: {traits: number; categories: number[]}[];
  columns: StoreColumns;
}

/** Finds the distinct names, units and profiles. Skips stores with no floor. */
export function* readStores(
  stores: IndexSource['stores'],
  floorIds: string[],
  categoryIds: string[],
  vocabulary: Vocabulary,
): Steps<SharedByStores> {
  const floorPositions = new Map(floorIds.map((id, at) => [id, at]));
  const categoryPositions = new Map(categoryIds.map((id, at) => [id, at]));
  const rows = registry((name, serial): Row => {
    const {chunks, wordCount} = vocabulary.read(name);
    let key = '';
    let alphabetKey = '';
    for (const chunk of chunks) {
      key += chunk.letters;
      alphabetKey += chunk.alphabetKey + ' ';
    }
    return {serial, name, key, alphabetKey, chunks, wordCount};
  });
  const units = registry((name, serial) => ({
    serial,
    key: joinLetters(splitWords(name)),
    name,
  }));
  const profiles = registry((key, serial) => {
    const [ids = '', traits = 0] = key.split(';');
    const categories = ids
      .split(',')
      .flatMap(id => categoryPositions.get(id) ?? []);
    return {serial, traits: Number(traits), categories};
  });

  const rowOf = new Int32Array(stores.length);
  const floorOf = new Int32Array(stores.length);
  const unitOf = new Int32Array(stores.length);
  const profileOf = new Int32Array(stores.length);
  let count = 0;
  yield* forEach(stores, store => {
    const floor = floorPositions.get(store.floorId);
    if (floor === undefined) return;
    const traits =
      (store.isService ? Trait.service : 0) |
      (store.hours?.length ? Trait.ownHours : 0);
    rowOf[count] = rows.get(store.name).serial;
    floorOf[count] = floor;
    unitOf[count] = units.get(store.unitCode).serial;
    const own = store.categoryIds;
    const ids = (own.length === 1 && own[0]) || own.join();
    profileOf[count++] = profiles.get(traits ? `${ids};${traits}` : ids).serial;
  });

  return {
    rows: rows.made,
    units: units.made,
    profiles: profiles.made,
    columns: {
      rows: rowOf.subarray(0, count),
      floors: floorOf,
      units: unitOf,
      profiles: profileOf,
    },
  };
}
