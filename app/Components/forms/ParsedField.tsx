import type {Parsed} from '@sanh/common/rules/typedInput';
import {useState, type ReactElement} from 'react';
import {useWatch, type FieldValues} from 'react-hook-form';
import {InputField, type InputOptions} from './InputField';
import {useField, type FieldProps} from './useField';

export interface ParsedFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, Omit<InputOptions, 'onChangeText'> {}

interface Props<
  Values extends FieldValues,
  Value,
> extends ParsedFieldProps<Values> {
  parse: (typed: string) => Parsed<Value>;
  /** Must give text that `parse` reads back as the same value. */
  format: (value: Value) => string;
}

interface Typed<Value> {
  text: string;
  value: Value | null;
}

/**
 * Shows the text as typed, and gives the form its value: null while it is
 * blank or unreadable. Readable text is tidied once the field is left.
 */
export function ParsedField<Values extends FieldValues, Value>(
  props: Props<Values, Value>,
): ReactElement {
  const {form, name, label, hint, optional, parse, format, ...input} = props;
  const value: Value | null | undefined = useWatch({
    control: form.control,
    name,
  });
  const [lastTyped, setLastTyped] = useState<Typed<Value>>();

  // A value that came from elsewhere, such as a reset, replaces the text.
  const typed = lastTyped?.value === value ? lastTyped?.text : undefined;
  const parsed = typed?.trim() ? parse(typed) : undefined;
  const field = useField(
    props,
    parsed?.ok === false ? parsed.problem : undefined,
  );

  function change(text: string): void {
    const result = parse(text);
    const next = result.ok ? result.value : null;
    setLastTyped({text, value: next});
    field.onChange(next);
  }

  return (
    <InputField
      autoCorrect={false}
      {...input}
      field={field}
      value={
        typed ?? (value === null || value === undefined ? '' : format(value))
      }
      onChangeText={change}
      onBlur={() => {
        if (parsed?.ok) setLastTyped(undefined);
      }}
    />
  );
}
