import type {Reading} from '../Query/terms';
import type {RowTest} from '../Results/locations';
import {NO_MATCH, Penalty} from './ranks';

/** Why rows matched. */
export interface Evidence {
  reading: Reading;
  /** Those of its words that the name holds. */
  words: string[];
  category?: number;
  unit?: number;
}

export interface Match {
  row: number;
  rank: number;
  evidence: Evidence;
}

/** Keeps the best rows offered. Among equals, the first offered wins. */
export class Shortlist {
  /** The best rank offered, even by a row that the filter refused. */
  best: number = NO_MATCH;
  /** Only a rank below this can still get in, so finders stop at it. */
  bar: number = NO_MATCH;

  private handicap = 0;
  private ceiling: number = NO_MATCH;
  private readonly byRow = new Map<number, Match>();
  /** In order of rank. */
  private readonly groups: {rank: number; matches: Match[]}[] = [];

  constructor(
    private readonly limit: number,
    private readonly passes: RowTest | undefined,
  ) {}

  /** Whether a row that ranks `best` or worse is worth ranking at all. */
  wants(row: number, best: number): boolean {
    return !this.passes || best + this.handicap < this.best || this.passes(row);
  }

  offer(row: number, offered: number, evidence: Evidence): void {
    if (offered >= this.bar) return;
    const rank = offered + this.handicap;
    if (rank < this.best) this.best = rank;
    if (this.passes && !this.passes(row, evidence.unit)) return;
    const earlier = this.byRow.get(row);
    if (earlier && earlier.rank <= rank) return;

    if (earlier) {
      const group = this.groupOf(earlier.rank);
      group.splice(group.indexOf(earlier), 1);
    }
    const match = {row, rank, evidence};
    this.byRow.set(row, match);
    this.groupOf(rank).push(match);
    if (this.byRow.size >= this.limit) this.setBar();
  }

  offerAll(rows: readonly number[], rank: number, evidence: Evidence): void {
    for (const row of rows) {
      if (rank >= this.bar) return;
      this.offer(row, rank, evidence);
    }
  }

  /** What `find` offers ranks as corrected, and must be below `ceiling`. */
  withCorrection(ceiling: number, find: () => void): void {
    this.handicap = Penalty.corrected;
    this.ceiling = ceiling;
    this.setBar();
    find();
    this.handicap = 0;
    this.ceiling = NO_MATCH;
    this.setBar();
  }

  matches(): Match[] {
    const best: Match[] = [];
    for (const {matches} of this.groups) {
      for (const match of matches) {
        if (best.length >= this.limit) return best;
        best[best.length] = match;
      }
    }
    return best;
  }

  private groupOf(rank: number): Match[] {
    const {groups} = this;
    let at = groups.length;
    for (; at > 0; at--) {
      const group = groups[at - 1];
      if (!group || group.rank < rank) break;
      if (group.rank === rank) return group.matches;
    }
    const matches: Match[] = [];
    groups.splice(at, 0, {rank, matches});
    return matches;
  }

  private setBar(): void {
    this.bar = this.ceiling;
    let count = 0;
    for (const {rank, matches} of this.groups) {
      count += matches.length;
      if (count < this.limit) continue;
      this.bar = Math.min(rank - this.handicap, this.ceiling);
      return;
    }
  }
}
