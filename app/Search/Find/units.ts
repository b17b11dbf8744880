import {startingWith} from '../Format/sortedTexts';
import type {Attempt} from './attempt';
import {Tier} from './ranks';

/** `L2-03`, `l2 03` and `l203`. A code's beginning counts once it has a digit. */
export function findByUnit({index, reading, list}: Attempt): void {
  if (Tier.unit >= list.bar) return;
  const {joined} = reading;
  const {start, end} = startingWith(index.unitKeys, joined);
  for (let unit = start; unit < end; unit++) {
    const isWhole = index.unitKeys.at(unit) === joined;
    const rank = isWhole ? Tier.unit : Tier.unitBeginning;
    if (rank >= list.bar || (!isWhole && !/\d/.test(joined))) return;
    list.offerAll(index.rowsByUnit.at(unit), rank, {reading, words: [], unit});
  }
}
