import {parseArea} from '@sanh/common/rules/typedInput';
import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useLanguage} from '../../Locales/useLanguage';
import {ParsedField, type ParsedFieldProps} from './ParsedField';

/** Shows no thousands mark, since `1.250` would be read back as ambiguous. */
export function AreaField<Values extends FieldValues>(
  props: ParsedFieldProps<Values>,
): ReactElement {
  const decimalMark = useLanguage() === 'vi' ? ',' : '.';
  return (
    <ParsedField
      icon="ruler-square"
      unit="m²"
      inputMode="decimal"
      parse={parseArea}
      format={area => String(area).replace('.', decimalMark)}
      {...props}
    />
  );
}
