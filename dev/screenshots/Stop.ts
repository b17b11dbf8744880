import type {Role} from '@sanh/common/accounts/models';
import type {Step} from './steps';

export type Visitor = Role | 'signedOut';

/** A place to photograph: who can reach it, and the way there from launch. */
export interface Stop {
  visitors: readonly Visitor[];
  steps: readonly Step[];
  go: (...further: Step[]) => Stop;
  for: (fewer: readonly Visitor[]) => Stop;
}

export function start(
  visitors: Stop['visitors'],
  steps: Stop['steps'] = [],
): Stop {
  return {
    visitors,
    steps,
    go: (...further) => start(visitors, [...steps, ...further]),
    for: fewer => start(fewer, steps),
  };
}
