import type {DirectoryDelta} from '@sanh/common/directory/models';
import type {Directory} from './models';

/** The directory after a sync. Records that did not change are kept as is. */
export function applyDelta(
  directory: Directory,
  delta: DirectoryDelta,
): Directory {
  function merge<Item extends {id: string}>(
    cached: Item[],
    changed: Item[],
  ): Item[] {
    if (delta.whole) return changed;
    const stale = new Set([...delta.removedIds, ...changed.map(({id}) => id)]);
    return cached.filter(({id}) => !stale.has(id)).concat(changed);
  }

  return {
    centers: merge(directory.centers, delta.centers),
    categories: merge(directory.categories, delta.categories),
    stores: merge(directory.stores, delta.stores),
  };
}
