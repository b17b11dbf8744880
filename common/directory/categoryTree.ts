/** Whether `id` is `ancestorId` or lies somewhere under it. Survives a cycle. */
export function isWithin(
  id: string | null | undefined,
  ancestorId: string,
  parentOf: ReadonlyMap<string, string | null>,
): boolean {
  const passed = new Set<string>();
  for (let at = id; at && !passed.has(at); at = parentOf.get(at)) {
    passed.add(at);
  }
  return passed.has(ancestorId);
}

export function parentsOf(
  categories: Iterable<{id: string; parentId: string | null}>,
): Map<string, string | null> {
  return new Map(Array.from(categories, ({id, parentId}) => [id, parentId]));
}
