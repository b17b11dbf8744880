import {useState, type ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Option, OptionValue} from '../controls/Option';
import {PickBox} from './PickBox';
import {PickSheet, type OptionSource} from './PickSheet';
import {useField, type FieldProps} from './useField';
import {useOptionLabels} from './useOptionLabels';

interface Props<Values extends FieldValues, Value extends OptionValue>
  extends FieldProps<Values>, OptionSource<Value> {
  /** Shown while nothing is chosen. */
  placeholder?: string;
  /** Names a value that the form starts with and the options may lack. */
  valueLabel?: string;
  /** Told of a change; null when an optional field is emptied. */
  onChange?: (value: Value | null) => void;
}

export function PickField<
  Values extends FieldValues,
  Value extends OptionValue,
>(props: Props<Values, Value>): ReactElement {
  const {label, options, optional, placeholder, valueLabel, onChange} = props;
  const {t} = useTranslation();
  const field = useField(props);
  const labels = useOptionLabels(options);
  const [open, setOpen] = useState(false);
  const nothing: Option<null> = {
    value: null,
    label: placeholder ?? t('general.none'),
  };
  const text = labels.get(field.value) ?? (field.value ? valueLabel : '');

  function pick(value: Value | null): void {
    if (value === field.value) return;
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <>
      <PickBox
        {...props}
        field={field}
        text={text ?? ''}
        open={open}
        onOpen={() => setOpen(true)}
      />
      <PickSheet<Value | null>
        {...props}
        visible={open}
        title={label}
        options={optional && field.value ? [nothing, ...options] : options}
        selected={[field.value]}
        onPick={pick}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
