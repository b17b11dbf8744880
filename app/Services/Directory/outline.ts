import type {
  Category,
  Center,
  Store,
  WeeklyHours,
} from '@sanh/common/directory/models';
import {compareVietnamese} from '@sanh/common/rules/vietnamese';
import type {Directory} from '../../Search';
import {commonestFirst} from './commonestFirst';

/** What identifies a store both in the index and among the records. */
export type StoreKey = Pick<Store, 'centerId' | 'unitCode' | 'name'>;

/** All that lists need besides the index, so that they read no store record. */
export interface Outline {
  /** In Vietnamese alphabetical order, as are the categories. */
  centers: Center[];
  categories: Category[];
  /** The categories that services are in, from the most common. */
  serviceCategoryIds: string[];
  /** The distinct weeks of the stores that keep their own hours. */
  weeks: WeeklyHours[][];
  /** By center id, then by unit and name: a position in `weeks`. */
  weekByStore: Record<string, Record<string, number>>;
}

function unitAndName({unitCode, name}: StoreKey): string {
  return `${unitCode}\n${name}`;
}

export function outlineOf({centers, categories, stores}: Directory): Outline {
  const weeks: WeeklyHours[][] = [];
  const positions: Record<string, number> = {};
  const weekByStore: Outline['weekByStore'] = {};
  for (const store of stores) {
    if (!store.hours?.length) continue;
    const position = (positions[JSON.stringify(store.hours)] ??=
      weeks.push(store.hours) - 1);
    (weekByStore[store.centerId] ??= {})[unitAndName(store)] = position;
  }
  return {
    centers: [...centers].sort((a, b) => compareVietnamese(a.name, b.name)),
    categories: [...categories].sort((a, b) =>
      compareVietnamese(a.nameVi, b.nameVi),
    ),
    serviceCategoryIds: commonestFirst(
      stores
        .filter(store => store.isService)
        .flatMap(store => store.categoryIds),
    ),
    weeks,
    weekByStore,
  };
}

/** Nothing for a store that keeps its center's hours. */
export function ownHoursOf(
  {weeks, weekByStore}: Outline,
  store: StoreKey,
): WeeklyHours[] | undefined {
  const position = weekByStore[store.centerId]?.[unitAndName(store)];
  return position === undefined ? undefined : weeks[position];
}
