import type {Transaction} from '../../../platform/database/transaction';
import type {Findings} from '../Findings';

/** One pass of an import over the directory. */
export interface Merge {
  tx: Transaction;
  findings: Findings;
  /** Runs the write, unless this is a preview or a problem has been found. */
  save: (write: () => Promise<void>) => Promise<void>;
}
