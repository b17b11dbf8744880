import type {ErrorCatalog} from '../api/errorCatalog';

export const requestErrors = {
  wrong_request_status: [409, "The request's status does not allow this"],
  reopen_period_over: [409, 'A request can be reopened for 7 days only'],
} satisfies ErrorCatalog;
