import type {OutboxItem} from './entry';

/**
 * The items that a list from the server does not show yet. One that arrived
 * before the list's newest record is on a later page.
 */
export function unlisted<Item extends OutboxItem>(
  items: readonly Item[],
  listed: readonly {localId: string}[],
  newestAt = '',
): Item[] {
  const shown = new Set(listed.map(({localId}) => localId));
  return items.filter(
    ({localId, receipt}) =>
      !shown.has(localId) && (!receipt || receipt.at >= newestAt),
  );
}
