import type {ErrorCatalog} from '../api/errorCatalog';

export const requestErrors = {} satisfies ErrorCatalog;
