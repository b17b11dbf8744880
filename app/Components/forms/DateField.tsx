import {formatDate} from '@sanh/common/rules/format';
import {parseDate} from '@sanh/common/rules/typedInput';
import {useState, type ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {CalendarSheet} from './CalendarSheet';
import {DIGITS_AND_SEPARATORS} from './keyboards';
import {ParsedField, type ParsedFieldProps} from './ParsedField';

export function DateField<Values extends FieldValues>(
  props: ParsedFieldProps<Values>,
): ReactElement {
  const {t} = useTranslation();
  const {field} = useController({
    control: props.form.control,
    name: props.name,
  });
  const [picking, setPicking] = useState(false);
  return (
    <>
      <ParsedField
        placeholder={t('general.datePattern')}
        keyboardType={DIGITS_AND_SEPARATORS}
        parse={parseDate}
        format={formatDate}
        button={{
          icon: 'calendar-month-outline',
          label: t('general.openCalendar'),
          onPress: () => setPicking(true),
        }}
        {...props}
      />
      {picking && (
        <CalendarSheet
          title={props.label}
          date={field.value}
          onPick={field.onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
