import {parseVnd} from '@sanh/common/rules/typedInput';
import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useFormat} from '../../Locales/useFormat';
import {ParsedField, type ParsedFieldProps} from './ParsedField';

export function MoneyField<Values extends FieldValues>(
  props: ParsedFieldProps<Values>,
): ReactElement {
  return (
    <ParsedField
      icon="cash"
      unit="VND"
      inputMode="numeric"
      parse={parseVnd}
      format={useFormat().number}
      {...props}
    />
  );
}
