import type {ErrorCatalog} from '../api/errorCatalog';

export const feeErrors = {} satisfies ErrorCatalog;
