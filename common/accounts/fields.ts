import {z} from 'zod';
import {asProblem} from '../api/problems';

export const MIN_PASSWORD_LENGTH = 10;

/** Composed, since keyboards differ in how they type `ệ`; never trimmed. */
export const password = z.string().normalize('NFC').min(1).max(200);

export const newPassword = password.refine(
  value => Array.from(value).length >= MIN_PASSWORD_LENGTH,
  asProblem('too_short', MIN_PASSWORD_LENGTH),
);
