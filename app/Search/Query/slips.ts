/** How unlikely a slip is: the lower, the sooner its correction is tried. */
export const Slip = {likely: 0, nearKey: 1, farKey: 2, none: 3} as const;

const KEY_ROWS = 'qwertyuiop asdfghjkl zxcvbnm';

function areNear(a = ' ', b = ' '): boolean {
  return Math.abs(KEY_ROWS.indexOf(a) - KEY_ROWS.indexOf(b)) <= 1 && b !== ' ';
}

function restAgrees(
  typed: string,
  from: number,
  word: string,
  at: number,
  mayGoOn: boolean,
): boolean {
  const spare = word.length - at - (typed.length - from);
  if (spare < 0 || (spare > 0 && !mayGoOn)) return false;
  return (
    from >= typed.length ||
    (typed[from] === word[at] && word.startsWith(typed.slice(from), at))
  );
}

/** The one slip that makes `typed` of `word` or, if it may go on, of its start. */
export function slipBetween(
  typed: string,
  word: string,
  mayGoOn: boolean,
): number {
  const extra = typed.length - word.length;
  if (extra > 1 || (extra < -1 && !mayGoOn)) return Slip.none;
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at++;
  // Whatever the slip, the key after it is at most one place from its own.
  const after = typed[at + 1];
  const isNear =
    after === word[at] || after === word[at + 1] || after === word[at + 2];
  if (after && !isNear) return Slip.none;

  const isMissing = restAgrees(typed, at, word, at + 1, mayGoOn);
  const isSwapped =
    typed[at] === word[at + 1] &&
    typed[at + 1] === word[at] &&
    restAgrees(typed, at + 2, word, at + 2, mayGoOn);
  if (isMissing || isSwapped) return Slip.likely;
  const key = typed[at];
  if (restAgrees(typed, at + 1, word, at + 1, mayGoOn)) {
    return areNear(key, word[at]) ? Slip.nearKey : Slip.farKey;
  }
  if (!restAgrees(typed, at + 1, word, at, mayGoOn)) return Slip.none;
  return areNear(key, typed[at - 1]) || areNear(key, typed[at + 1])
    ? Slip.nearKey
    : Slip.farKey;
}
