import type {Problems} from '@sanh/common/api/problems';
import {useRef, useState} from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {useFailureText} from '../../Locales/useFailureText';
import {useProblemText} from '../../Locales/useProblemText';
import {toFailure, type Failure} from '../../Models/Failure';
import {checkForm, fieldHolding, type ShownFields} from './checkForm';
import type {Draft} from './useMayDiscard';

/** The part of a form that its fields use. */
export interface FieldOwner<Values extends FieldValues> {
  control: Control<Values>;
  shown: ShownFields;
}

export interface CheckedForm<Values extends FieldValues, Output = Values>
  extends UseFormReturn<Values>, Draft {
  shown: ShownFields;
  /**
   * Gives a press handler. Whatever `send` throws is shown in the form. It
   * answers false if it sent nothing, as when the user backs out of a question.
   */
  submit: (send: (values: Output) => unknown) => () => Promise<void>;
}

/**
 * A react-hook-form form, checked by the schema that the server uses. Until it
 * is submitted, any watched value may still be undefined or null.
 *
 * `failureFields` puts a failure beside a field: `{wrong_code: 'code'}`.
 */
export function useCheckedForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaults?: NoInfer<DefaultValues<Values>>,
  failureFields: Partial<
    Record<Failure['code'], NoInfer<FieldPath<Values>>>
  > = {},
): CheckedForm<Values, Output> {
  const {t} = useTranslation();
  const failureText = useFailureText();
  const problemText = useProblemText();
  const form = useForm<Values>({defaultValues: defaults});
  const [shown] = useState<ShownFields>(() => new Map());
  const sending = useRef(false);
  const lastSent = useRef<string>(null);
  const {isDirty} = form.formState;

  function showProblems(problems: Problems, lead: string): void {
    for (const [path, problem] of Object.entries(problems)) {
      const message = problemText(problem);
      const name = fieldHolding(path, shown);
      if (name) form.setError(name as FieldPath<Values>, {message});
      else form.setError('root', {message: `${lead} (${message})`});
    }
    const faulty = Object.keys(problems).map(path => fieldHolding(path, shown));
    const [, first] =
      Array.from(shown).find(([name]) => faulty.includes(name)) ?? [];
    first?.reveal();
  }

  function showFailure(error: unknown): void {
    const {code, fields = {}} = toFailure(error);
    const message = failureText(error);
    if (Object.keys(fields).length > 0) return showProblems(fields, message);

    const name = failureFields[code];
    const field = name && shown.get(name);
    form.setError(field ? name : 'root', {message});
    field?.reveal();
  }

  async function checkAndSend(
    values: Values,
    send: (values: Output) => unknown,
  ): Promise<void> {
    try {
      const checked = checkForm(schema, values, shown);
      if (!checked.ok) {
        return showProblems(checked.problems, t('errors.invalid_input'));
      }
      const sent = JSON.stringify(form.getValues());
      if ((await send(checked.value)) !== false) lastSent.current = sent;
    } catch (error) {
      showFailure(error);
    }
  }

  // Extends the object rather than copying it, which keeps its identity stable.
  return Object.assign(form, {
    shown,
    submit: (send: (values: Output) => unknown) => async () => {
      if (sending.current) return;
      sending.current = true;
      form.clearErrors();
      await form.handleSubmit(values => checkAndSend(values, send))();
      sending.current = false;
    },
    hasUnsavedChanges: () =>
      isDirty &&
      !sending.current &&
      JSON.stringify(form.getValues()) !== lastSent.current,
  });
}
