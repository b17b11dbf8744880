import type {DirectoryDelta, Store} from '@sanh/common/directory/models';
import {
  applyDelta,
  buildIndexInSteps,
  saveIndex,
  type SearchIndex,
  type Steps,
} from '../../Search';
import type {Manifest} from './manifest';
import {outlineOf, type Outline} from './outline';
import type {PartStore} from './PartStore';

/** The directory as of one sync. Its store records stay in storage. */
export interface Generation {
  manifest: Manifest;
  outline: Outline;
  index: SearchIndex;
}

/** A generation with its stores read, and perhaps without a usable index. */
export interface Base extends Omit<Generation, 'index'> {
  index?: SearchIndex;
  stores: Store[];
}

function byCenter(stores: Store[]): Record<string, Store[]> {
  const groups: Record<string, Store[]> = {};
  for (const store of stores) (groups[store.centerId] ??= []).push(store);
  return groups;
}

function areSame(stores: Store[], others: Store[] = []): boolean {
  return (
    stores.length === others.length &&
    stores.every((store, at) => store === others[at])
  );
}

function* storeParts(
  parts: PartStore,
  stores: Store[],
  base?: Base,
): Steps<Manifest['stores']> {
  const before = byCenter(base?.stores ?? []);
  const chosen: Manifest['stores'] = {};
  for (const [centerId, group] of Object.entries(byCenter(stores))) {
    const saved = base?.manifest.stores[centerId];
    chosen[centerId] =
      saved && areSame(group, before[centerId]) ? saved : parts.addJson(group);
    yield;
  }
  return chosen;
}

/** What a delta makes of `base`. Every part that it leaves alone is shared. */
export function* nextGeneration(
  parts: PartStore,
  delta: DirectoryDelta,
  base?: Base,
): Steps<Generation> {
  const directory = base
    ? applyDelta({...base.outline, stores: base.stores}, delta)
    : delta;
  yield;
  const index = yield* buildIndexInSteps(directory);
  const stores = yield* storeParts(parts, directory.stores, base);
  const outline = outlineOf(directory);
  yield;

  const manifest = {
    cursor: delta.cursor,
    stores,
    outline:
      base && JSON.stringify(base.outline) === JSON.stringify(outline)
        ? base.manifest.outline
        : parts.addJson(outline),
    index:
      base?.index && saveIndex(base.index) === saveIndex(index)
        ? base.manifest.index
        : parts.addText(saveIndex(index)),
  };
  yield;
  return {manifest, outline, index};
}
