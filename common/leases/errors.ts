import type {ErrorCatalog} from '../api/errorCatalog';

export const leaseErrors = {} satisfies ErrorCatalog;
