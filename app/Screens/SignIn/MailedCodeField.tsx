import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {InputOptions} from '../../Components/forms/InputField';
import {TextField} from '../../Components/forms/TextField';
import type {FieldProps} from '../../Components/forms/useField';

interface Props<Values extends FieldValues>
  extends Omit<FieldProps<Values>, 'label'>, InputOptions {}

export function MailedCodeField<Values extends FieldValues>(
  props: Props<Values>,
): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('signIn.mailedCode')}
      hint={t('signIn.mailedCodeHint')}
      icon="ticket-confirmation-outline"
      placeholder="XXXX-XXXX-XXXX-XXXX"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
