/** Each error code with its HTTP status and a message for programmers. */
export type ErrorCatalog = Record<string, [status: number, message: string]>;

export const generalErrors = {
  invalid_input: [400, 'Some of the input is not valid'],
  unauthenticated: [401, 'Sign in to continue'],
  forbidden: [403, 'Your role may not do this'],
  not_found: [404, 'Not found'],
  too_large: [413, 'The request is too large'],
  rate_limited: [429, 'Too many requests; try again shortly'],
  internal: [500, 'Something went wrong on the server'],
  unavailable: [503, 'The database is busy or out of reach; try again'],
} satisfies ErrorCatalog;
