const COMMONEST_FIRST = 'anhoietcugmrslbdpkyvfw';
const SHORTEST_ANCHOR = 3;

function rarestStart(piece: string): number {
  let rarest = 0;
  for (let at = 0, most = 0; at <= piece.length - SHORTEST_ANCHOR; at++) {
    const rarity = COMMONEST_FIRST.indexOf(piece.charAt(at));
    if (rarity < 0) return at;
    if (rarity <= most) continue;
    most = rarity;
    rarest = at;
  }
  return rarest;
}

/**
 * Answers as `text.indexOf(piece, from)` does. That halts at each use of the
 * piece's first letter, so this seeks the piece from its rarest letter on.
 */
export function scanner(text: string, piece: string): (from: number) => number {
  const skipped = rarestStart(piece);
  const anchor = piece.slice(skipped);
  return from => {
    let found = text.indexOf(anchor, from + skipped);
    while (found >= 0 && !text.startsWith(piece, found - skipped)) {
      found = text.indexOf(anchor, found + 1);
    }
    return found < 0 ? found : found - skipped;
  };
}
