import {z} from 'zod';
import {MAX_AREA_M2, MAX_VND, textLimits} from '../rules/limits';
import {areaToHundredths} from '../rules/money';
import {cleanText, textLength} from '../rules/text';
import {parsePhone, parseTaxCode, type Parsed} from '../rules/typedInput';
import {asProblem} from './problems';

// Control characters, and halves of a surrogate pair, which PostgreSQL refuses.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\0-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff]/u;

/** Unicode's own limit for text that is safe to normalize. */
const TOO_MANY_MARKS = /\p{M}{31}/u;

/** Composing a pile of accents takes quadratic time: minutes, for a megabyte. */
export const composable = z
  .string()
  .refine(value => !TOO_MANY_MARKS.test(value), {
    ...asProblem('invalid'),
    abort: true,
  });

/** Stored composed and trimmed. A `min` of 0 lets it be empty. */
export function text(max: number, min = 1): z.ZodString {
  return composable
    .overwrite(cleanText)
    .refine(value => min === 0 || value !== '', asProblem('required'))
    .refine(
      value => min < 2 || textLength(value) >= min,
      asProblem('too_short', min),
    )
    .refine(value => textLength(value) <= max, asProblem('too_long', max))
    .refine(value => !UNSTORABLE.test(value), asProblem('invalid'))
    .meta({minLength: min, maxLength: max});
}

/** Text on one line: any run of white space becomes one space. */
export function line(max: number, min = 1): z.ZodString {
  return text(max, min).overwrite(value => value.replace(/\s+/g, ' '));
}

/** Text that one of the parsers for typed input turns into a value. */
export function parsed<Value>(
  parse: (typed: string) => Parsed<Value>,
): z.ZodType<Value, string> {
  return line(textLimits.code).transform((typed, context) => {
    const result = parse(typed);
    if (result.ok) return result.value;
    context.addIssue({code: 'custom', ...asProblem(result.problem)});
    return z.NEVER;
  });
}

export const id = z.uuid().toLowerCase();

/** A set of ids: repeats are dropped. */
export function ids(max: number): z.ZodArray<typeof id> {
  return z
    .array(id)
    .max(max)
    .overwrite(values => Array.from(new Set(values)));
}

export const name = line(textLimits.name);

export const reason = text(textLimits.note);

/** `l1-05` and `L1-05` are the same unit. */
export const unitCode = line(textLimits.code).toUpperCase();

export const email = line(254)
  .toLowerCase()
  .regex(z.regexes.email, 'invalid_email');

export const phone = parsed(parsePhone);

export const taxCode = parsed(parseTaxCode);

export const oneTimeCode = z
  .string()
  .overwrite(value => value.replace(/\s/g, ''))
  .regex(/^\d{6}$/, 'invalid_code');

const PLAUSIBLE_YEAR = /^(19|20|21)/;

export const date = z.iso
  .date('invalid_date')
  .refine(value => PLAUSIBLE_YEAR.test(value), asProblem('invalid_date'));

/** With its offset. Java, for one, leaves out seconds that are zero. */
export const instant = z
  .union(
    [
      z.iso.datetime({offset: true}),
      z.iso.datetime({offset: true, precision: -1}),
    ],
    'invalid_date',
  )
  .refine(value => PLAUSIBLE_YEAR.test(value), asProblem('invalid_date'));

export const vnd = z.number().min(0).max(MAX_VND).int('invalid_amount');

export const area = z
  .number()
  .min(0.01)
  .max(MAX_AREA_M2)
  .refine(
    value => areaToHundredths(value) / 100 === value,
    asProblem('invalid_area'),
  );

/** The version or revision of a record, as the caller last saw it. */
export const version = z.int32().min(1);

/** Chosen by the sender, so that sending again creates nothing new. */
export const localId = line(100);
