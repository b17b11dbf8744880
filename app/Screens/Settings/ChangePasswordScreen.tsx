import {passwordEndpoints} from '@sanh/common/accounts/passwordEndpoints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Typography} from '../../Components/display/Typography';
import {useToast} from '../../Components/feedback/useToast';
import {SubmitButton} from '../../Components/forms/SubmitButton';
import {useCheckedForm} from '../../Components/forms/useCheckedForm';
import {Page} from '../../Components/layout/Page';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useChangePasswordMutation} from '../../Services/signInService';
import {PasswordField} from '../SignIn/PasswordField';

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const form = useCheckedForm(
    passwordEndpoints.change.input,
    {currentPassword: '', password: ''},
    {wrong_password: 'currentPassword'},
  );
  const [changePassword] = useChangePasswordMutation();

  return (
    <Page
      plain
      footer={
        <SubmitButton
          form={form}
          label={t('general.save')}
          onSubmit={async values => {
            await changePassword(values).unwrap();
            toast(t('settings.password.done'));
            navigation.goBack();
          }}
        />
      }>
      <Typography tone="muted">{t('settings.password.intro')}</Typography>
      <PasswordField form={form} name="currentPassword" kind="current" />
      <PasswordField form={form} name="password" kind="new" />
    </Page>
  );
}
