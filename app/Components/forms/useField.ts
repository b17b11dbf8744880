import type {ProblemCode} from '@sanh/common/api/problems';
import {useContext, useEffect, useRef, type RefObject} from 'react';
import {useController, type FieldPath, type FieldValues} from 'react-hook-form';
import type {TextInput, View} from 'react-native';
import type {GlyphName} from '../display/Glyph';
import {RevealContext} from '../layout/ScrollBody';
import type {FieldOwner} from './useCheckedForm';

export interface FieldProps<Values extends FieldValues> {
  form: FieldOwner<Values>;
  name: NoInfer<FieldPath<Values>>;
  label: string;
  icon?: GlyphName;
  hint?: string;
  /** Says so by the label, and submits a blank as the schema takes one. */
  optional?: boolean;
  disabled?: boolean;
}

export interface Field {
  value: unknown;
  onChange: (value: unknown) => void;
  /** Given to a text input, it is focused when this is the first bad field. */
  inputRef: RefObject<TextInput | null>;
  /** The props of its FieldFrame. */
  frame: {
    ref: RefObject<View | null>;
    label: string;
    hint?: string;
    optional?: boolean;
    error?: string;
  };
}

/** Joins a field to its form. With FieldFrame, it makes a new kind of field. */
export function useField<Values extends FieldValues>(
  {form, name, label, hint, optional}: FieldProps<Values>,
  unreadable?: ProblemCode,
): Field {
  const {control, shown} = form;
  const {field, fieldState} = useController({control, name});
  const scrollTo = useContext(RevealContext);
  const ref = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    shown.set(name, {
      optional,
      unreadable: unreadable && {code: unreadable},
      reveal: () => {
        inputRef.current?.focus();
        if (ref.current) scrollTo?.(ref.current);
      },
    });
  }, [shown, name, optional, unreadable, scrollTo]);

  // Apart from the effect above, so that an update keeps the field's place.
  useEffect(() => () => void shown.delete(name), [shown, name]);

  return {
    value: field.value,
    onChange: field.onChange,
    inputRef,
    frame: {ref, label, hint, optional, error: fieldState.error?.message},
  };
}
