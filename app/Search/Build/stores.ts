import {Trait} from '../Format/layout';
import type {IndexSource} from '../models';
import {joinLetters, splitWords} from '../Query/words';
import type {CategoryEntry} from './categories';
import {registry} from './postings';
import {forEach, type Steps} from './steps';
import type {Spelling, Vocabulary} from './vocabulary';

export interface UnitEntry {
  key: string;
  code: string;
  /** Its place among the sorted units, once all are known. */
  position: number;
  rows: number[];
}

interface ProfileEntry {
  position: number;
  traits: number;
  categories: number[];
  /** Its categories and all those above them. */
  listedUnder: CategoryEntry[];
}

export interface RowEntry {
  key: string;
  name: string;
  spellings: Spelling[];
  locations: {floor: number; unit: UnitEntry; profile: ProfileEntry}[];
}

interface GroupedStores {
  rows: RowEntry[];
  units: UnitEntry[];
  profiles: ProfileEntry[];
}

/** Groups the stores by name. One on a floor that is not listed is left out. */
export function* groupStores(
  stores: IndexSource['stores'],
  floorIds: string[],
  categories: CategoryEntry[],
  vocabulary: Vocabulary,
): Steps<GroupedStores> {
  const floors = new Map(floorIds.map((id, at) => [id, at]));
  const categoryPositions = new Map(categories.map(({id}, at) => [id, at]));

  const rows = registry<RowEntry>(name => {
    const spellings = vocabulary.read(name);
    return {key: joinLetters(spellings), name, spellings, locations: []};
  });
  const units = registry<UnitEntry>(code => ({
    key: joinLetters(splitWords(code)),
    code,
    position: 0,
    rows: [],
  }));
  const profiles = registry<ProfileEntry>((key, position) => {
    const [traits, ...ids] = key.split(',');
    const own = ids.flatMap(id => categoryPositions.get(id) ?? []);
    const listedUnder = own
      .flatMap(category => categories[category]?.lineage ?? [])
      .flatMap(category => categories[category] ?? []);
    return {position, traits: Number(traits), categories: own, listedUnder};
  });

  yield* forEach(stores, store => {
    const floor = floors.get(store.floorId);
    if (floor === undefined) return;
    const traits =
      (store.isService ? Trait.service : 0) |
      (store.hours?.length ? Trait.ownHours : 0);
    rows.get(store.name).locations.push({
      floor,
      unit: units.get(store.unitCode),
      profile: profiles.get(`${traits},${store.categoryIds.join()}`),
    });
  });
  return {rows: rows.made, units: units.made, profiles: profiles.made};
}
