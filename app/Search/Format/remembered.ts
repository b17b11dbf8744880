/** Reads each entry of a column when first asked for it, and keeps it. */
export function remembered<Entry>(
  length: number,
  read: (position: number) => Entry,
): (position: number) => Entry {
  const known = new Array<Entry | undefined>(length);
  return position => (known[position] ??= read(position));
}
