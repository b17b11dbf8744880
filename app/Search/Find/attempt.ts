import type {SearchIndex} from '../Format/layout';
import type {Reading} from '../Query/terms';
import type {Shortlist} from './Shortlist';

/** What a finder needs to try one reading of the query. */
export interface Attempt {
  index: SearchIndex;
  list: Shortlist;
  /** The query as typed. */
  text: string;
  reading: Reading;
}
