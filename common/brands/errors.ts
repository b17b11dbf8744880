import type {ErrorCatalog} from '../api/errorCatalog';

export const brandErrors = {} satisfies ErrorCatalog;
