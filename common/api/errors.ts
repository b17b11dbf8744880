import {z} from 'zod';
import {accountErrors} from '../accounts/errors';
import {brandErrors} from '../brands/errors';
import {directoryErrors} from '../directory/errors';
import {feeErrors} from '../fees/errors';
import {fileErrors} from '../files/errors';
import {leaseErrors} from '../leases/errors';
import {requestErrors} from '../requests/errors';
import {generalErrors} from './errorCatalog';
import {problem} from './problems';

export const errorCatalog = {
  ...generalErrors,
  ...fileErrors,
  ...accountErrors,
  ...directoryErrors,
  ...leaseErrors,
  ...feeErrors,
  ...requestErrors,
  ...brandErrors,
};
export type ErrorCode = keyof typeof errorCatalog;

const errorDetails = z
  .object({
    fields: z.record(z.string(), problem),
    lockedUntil: z.iso.datetime(),
    attemptsLeft: z.int(),
    detail: z
      .union([z.string(), z.number()])
      .describe('The limit, name or value that the error is about.'),
  })
  .partial();
export type ErrorDetails = z.infer<typeof errorDetails>;

export const errorBody = errorDetails.extend({
  code: z.string(),
  message: z.string(),
});
export type ErrorBody = z.infer<typeof errorBody>;
