import type {ErrorCatalog} from '../api/errorCatalog';

export const inboxErrors = {} satisfies ErrorCatalog;
