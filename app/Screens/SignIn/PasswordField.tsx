import {MIN_PASSWORD_LENGTH} from '@sanh/common/accounts/fields';
import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {InputOptions} from '../../Components/forms/InputField';
import {TextField} from '../../Components/forms/TextField';
import type {FieldProps} from '../../Components/forms/useField';

export type PasswordKind = 'current' | 'new';

interface Props<Values extends FieldValues>
  extends Omit<FieldProps<Values>, 'label'>, InputOptions {
  kind: PasswordKind;
  label?: string;
}

export function PasswordField<Values extends FieldValues>({
  kind,
  label,
  ...field
}: Props<Values>): ReactElement {
  const {t} = useTranslation();
  const rule = t('signIn.passwordRule', {least: MIN_PASSWORD_LENGTH});
  return (
    <TextField
      secret
      label={label ?? t(`signIn.passwords.${kind}`)}
      hint={kind === 'new' ? rule : undefined}
      icon="lock-outline"
      autoComplete={`${kind}-password`}
      {...field}
    />
  );
}
