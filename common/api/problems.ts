import {z} from 'zod';

/** What can be wrong with one field. The app words each in both languages. */
const problemCode = z.enum([
  'required',
  'invalid',
  'too_short',
  'too_long',
  'too_small',
  'too_large',
  'too_many',
  'repeated',
  'taken',
  'unknown_record',
  'unsupported_character',
  'ambiguous_number',
  'invalid_amount',
  'invalid_area',
  'invalid_code',
  'invalid_date',
  'invalid_email',
  'invalid_phone',
  'invalid_tax_code',
  'invalid_time',
  'before_start',
  'after_end',
  'in_future',
]);
export type ProblemCode = z.infer<typeof problemCode>;

export const problem = z.object({
  code: problemCode,
  detail: z
    .union([z.string(), z.number()])
    .optional()
    .describe('The limit that was passed, or the character that was refused.'),
});
export type Problem = z.infer<typeof problem>;

/** By field path, such as `lines.0.amount`. */
export type Problems = Record<string, Problem>;

/** Names a problem in a schema: `.refine(check, asProblem('repeated'))`. */
export function asProblem(
  code: ProblemCode,
  detail?: Problem['detail'],
): {message: string; params: Problem} {
  return {message: code, params: {code, detail}};
}

function problemOf(issue: z.core.$ZodIssue): Problem {
  if (issue.code === 'custom') {
    return problem.safeParse(issue.params).data ?? {code: 'invalid'};
  }
  if ((issue.input ?? '') === '') return {code: 'required'};
  const named = problemCode.safeParse(issue.message);
  if (named.success) return {code: named.data};

  if (issue.code === 'too_small') {
    return issue.origin === 'array'
      ? {code: 'required'}
      : {code: 'too_small', detail: Number(issue.minimum)};
  }
  if (issue.code === 'too_big') {
    const codes: Record<string, ProblemCode> = {
      array: 'too_many',
      string: 'too_long',
    };
    return {
      code: codes[issue.origin] ?? 'too_large',
      detail: Number(issue.maximum),
    };
  }
  return {code: 'invalid'};
}

const MOST_PROBLEMS = 50;

export type Checked<Value> =
  {ok: true; value: Value} | {ok: false; problems: Problems};

/** Checks input the same way in a form and on the server. */
export function checkInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): Checked<z.output<Schema>> {
  const result = schema.safeParse(input, {reportInput: true});
  if (result.success) return {ok: true, value: result.data};

  const problems: Problems = {};
  for (const issue of result.error.issues.slice(0, MOST_PROBLEMS)) {
    problems[issue.path.join('.')] ??= problemOf(issue);
  }
  return {ok: false, problems};
}
