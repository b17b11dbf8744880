import * as field from '../api/fields';
import {asProblem} from '../api/problems';
import {textLimits} from '../rules/limits';

export const MIN_PASSWORD_LENGTH = 10;

/** Composed, since keyboards differ in how they type `ệ`; never trimmed. */
export const password = field.composable.normalize('NFC').min(1).max(200);

export const newPassword = password.refine(
  value => Array.from(value).length >= MIN_PASSWORD_LENGTH,
  asProblem('too_short', MIN_PASSWORD_LENGTH),
);

export const centerIds = field.ids(1_000);

export const searchQuery = field
  .line(textLimits.query, 0)
  .optional()
  .describe('Words to find in any order, ignoring case and diacritics.');
