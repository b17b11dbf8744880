import {SECOND} from '@sanh/common/rules/dates';

/** How long a download, a page or a position may stay silent. */
export const PATIENCE = 15 * SECOND;
