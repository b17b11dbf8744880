import {Trait} from '../Format/layout';
import type {IndexSource} from '../models';
import {joinLetters, splitWords} from '../Query/words';
import type {Owner} from './lists';
import {registry} from './registry';
import {forEach, type Steps} from './steps';
import type {Chunk, Vocabulary} from './vocabulary';

export interface Row extends Owner {
  key: string;
  name: string;
  chunks: Chunk[];
}

export interface Unit extends Owner {
  key: string;
  /** Its number, once the units are sorted. */
  place: number;
  code: string;
}

interface Profile {
  serial: number;
  traits: number;
  categories: number[];
}

/** What stores share, and the stores of each floor in those terms. */
export interface Stores {
  rows: Row[];
  units: Unit[];
  profiles: Profile[];
  byFloor: {row: Row; unit: Unit; profile: Profile}[][];
}

/** Finds the distinct names, units and profiles. Skips stores with no floor. */
export function* readStores(
  stores: IndexSource['stores'],
  floorIds: string[],
  categoryIds: string[],
  vocabulary: Vocabulary,
): Steps<Stores> {
  const byFloor: Stores['byFloor'] = floorIds.map(() => []);
  const floors = new Map(floorIds.map((id, at) => [id, byFloor[at]]));
  const categoryPositions = new Map(categoryIds.map((id, at) => [id, at]));
  const rows = registry((name): Row => {
    const chunks = vocabulary.read(name);
    return {key: joinLetters(chunks), name, chunks, next: 0, last: 0};
  });
  const units = registry((code): Unit => {
    const key = joinLetters(splitWords(code));
    return {key, place: 0, next: 0, last: 0, code};
  });
  const profiles = registry((key, serial): Profile => {
    const [ids = '', traits = 0] = key.split(';');
    const categories = ids
      .split(',')
      .flatMap(id => categoryPositions.get(id) ?? []);
    return {serial, traits: Number(traits), categories};
  });

  yield* forEach(stores, store => {
    const floor = floors.get(store.floorId);
    if (!floor) return;
    const traits =
      (store.isService ? Trait.service : 0) |
      (store.hours?.length ? Trait.ownHours : 0);
    const own = store.categoryIds;
    const ids = (own.length === 1 && own[0]) || own.join();
    const profile = profiles.get(traits ? `${ids};${traits}` : ids);
    const row = rows.get(store.name);
    const unit = units.get(store.unitCode);
    row.next++;
    unit.next++;
    floor[floor.length] = {row, unit, profile};
  });
  return {rows: rows.made, units: units.made, profiles: profiles.made, byFloor};
}
