import {passwordEndpoints} from '@sanh/common/accounts/passwordEndpoints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Callout} from '../../Components/feedback/Callout';
import {useToast} from '../../Components/feedback/useToast';
import {SubmitButton} from '../../Components/forms/SubmitButton';
import {useCheckedForm} from '../../Components/forms/useCheckedForm';
import {Page} from '../../Components/layout/Page';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useResetPasswordMutation} from '../../Services/signInService';
import {MailedCodeField} from './MailedCodeField';
import {PasswordField} from './PasswordField';

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const {token = '', askedFor} = route.params ?? {};
  const {t} = useTranslation();
  const toast = useToast();
  const form = useCheckedForm(
    passwordEndpoints.reset.input,
    {token, password: ''},
    {link_expired: 'token'},
  );
  const [resetPassword] = useResetPasswordMutation();

  return (
    <Page plain>
      {!!askedFor && (
        <Callout
          icon="email-search-outline"
          message={t('signIn.reset.asked', {email: askedFor})}
        />
      )}
      <MailedCodeField form={form} name="token" />
      <PasswordField form={form} name="password" kind="new" />
      <SubmitButton
        form={form}
        label={t('signIn.reset.action')}
        onSubmit={async values => {
          await resetPassword(values).unwrap();
          toast(t('signIn.reset.done'));
          navigation.popToTop();
        }}
      />
    </Page>
  );
}
