import {
  checkInput,
  type Checked,
  type Problem,
  type Problems,
} from '@sanh/common/api/problems';
import {get, set, type FieldValues} from 'react-hook-form';
import type {z} from 'zod';

/** What a form knows of a field that is on the screen. */
export interface ShownField {
  optional?: boolean;
  /** Why the text typed into it could not become a value. */
  unreadable?: Problem;
  reveal: () => void;
}

/** By field path, in the order in which they appeared. */
export type ShownFields = Map<string, ShownField>;

/** The nearest shown field at or above a path: `categoryIds` for `categoryIds.0`. */
export function fieldHolding(
  path: string,
  shown: ShownFields,
): string | undefined {
  if (shown.has(path)) return path;
  const end = path.lastIndexOf('.');
  return end < 0 ? undefined : fieldHolding(path.slice(0, end), shown);
}

const BLANKS: unknown[] = ['', null, undefined];

/** Changes `values`: a blank optional field gets the blank that its schema takes. */
export function checkForm<Schema extends z.ZodType>(
  schema: Schema,
  values: FieldValues,
  shown: ShownFields,
): Checked<z.output<Schema>> {
  const unreadable: Problems = {};
  let checked = checkInput(schema, values);

  for (const [name, field] of shown) {
    if (field.unreadable) unreadable[name] = field.unreadable;
    if (!field.optional || !BLANKS.includes(get(values, name))) continue;
    for (const blank of BLANKS) {
      if (checked.ok || !checked.problems[name]) break;
      set(values, name, blank);
      checked = checkInput(schema, values);
    }
  }

  if (Object.keys(unreadable).length === 0) return checked;
  return {
    ok: false,
    problems: {...(checked.ok ? {} : checked.problems), ...unreadable},
  };
}
