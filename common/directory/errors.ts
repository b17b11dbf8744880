import type {ErrorCatalog} from '../api/errorCatalog';

export const directoryErrors = {} satisfies ErrorCatalog;
