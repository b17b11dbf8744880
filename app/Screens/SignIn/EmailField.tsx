import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {InputOptions} from '../../Components/forms/InputField';
import {TextField} from '../../Components/forms/TextField';
import type {FieldProps} from '../../Components/forms/useField';

interface Props<Values extends FieldValues>
  extends Omit<FieldProps<Values>, 'label'>, InputOptions {}

export function EmailField<Values extends FieldValues>(
  props: Props<Values>,
): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('signIn.email')}
      icon="email-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
