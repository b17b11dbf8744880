import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {TappableRow} from '../controls/TappableRow';
import {FieldFrame} from './FieldFrame';
import {useField, type FieldProps} from './useField';

export function CheckField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, 'icon' | 'optional'>,
): ReactElement {
  const field = useField(props);
  const {label, ...frame} = field.frame;
  const checked = field.value === true;
  return (
    <FieldFrame {...frame}>
      <TappableRow
        role="checkbox"
        icon={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        label={label}
        checked={checked}
        disabled={props.disabled}
        onPress={() => field.onChange(!checked)}
      />
    </FieldFrame>
  );
}
