import {
  openState,
  storeSchedule,
  type OpenState,
} from '@sanh/common/directory/hours';
import type {
  Category,
  Center,
  WeeklyHours,
} from '@sanh/common/directory/models';
import type {WallClock} from '@sanh/common/rules/dates';
import type {Coordinates} from '../../Models/Device';
import type {SearchIndex} from '../../Search';
import {kilometresBetween} from './distance';
import type {Generation} from './generation';
import {ownHoursOf, type StoreKey} from './outline';

/** The directory as seen in one minute from one spot, quick to ask on each keystroke. */
export interface Guide {
  index: SearchIndex;
  now: WallClock;
  /** Nearest first when the position is known, and alphabetical otherwise. */
  centers: Center[];
  /** The categories that services are in, from the most common. */
  services: Category[];
  center: (id?: string) => Center | undefined;
  category: (id?: string | null) => Category | undefined;
  kilometresTo: (center?: Center) => number | undefined;
  /** Sorts by the order of `centers`. */
  byCenter: (a: {centerId: string}, b: {centerId: string}) => number;
  openStateOf: (store: StoreKey) => OpenState;
}

export function createGuide(
  {outline, index}: Generation,
  now: WallClock,
  position?: Coordinates,
): Guide {
  const centers = position
    ? [...outline.centers].sort(
        (a, b) =>
          kilometresBetween(position, a) - kilometresBetween(position, b),
      )
    : outline.centers;
  const places = new Map(centers.map(({id}, place) => [id, place]));
  const placeOf = (id = ''): number => places.get(id) ?? centers.length;
  const categories = new Map(outline.categories.map(item => [item.id, item]));
  const knownStates: Record<
    string,
    Map<WeeklyHours[] | undefined, OpenState>
  > = {};

  return {
    index,
    now,
    centers,
    services: outline.serviceCategoryIds.flatMap(
      id => categories.get(id) ?? [],
    ),
    center: id => centers[placeOf(id)],
    category: id => categories.get(id ?? ''),
    kilometresTo: center =>
      position && center && kilometresBetween(position, center),
    byCenter: (a, b) => placeOf(a.centerId) - placeOf(b.centerId),
    openStateOf(store) {
      const center = centers[placeOf(store.centerId)];
      if (!center) return {status: 'unknown'};
      const hours = ownHoursOf(outline, store);
      const known = (knownStates[center.id] ??= new Map<
        typeof hours,
        OpenState
      >());
      const state =
        known.get(hours) ?? openState(storeSchedule(center, {hours}), now);
      known.set(hours, state);
      return state;
    },
  };
}
