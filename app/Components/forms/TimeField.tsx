import {parseTime} from '@sanh/common/rules/typedInput';
import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DIGITS_AND_SEPARATORS} from './keyboards';
import {ParsedField, type ParsedFieldProps} from './ParsedField';

export function TimeField<Values extends FieldValues>(
  props: ParsedFieldProps<Values>,
): ReactElement {
  const {t} = useTranslation();
  return (
    <ParsedField
      icon="clock-outline"
      placeholder={t('general.timePattern')}
      keyboardType={DIGITS_AND_SEPARATORS}
      parse={parseTime}
      format={time => time}
      {...props}
    />
  );
}
