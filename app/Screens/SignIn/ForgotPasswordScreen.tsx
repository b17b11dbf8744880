import {passwordEndpoints} from '@sanh/common/accounts/passwordEndpoints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../Components/controls/ActionButton';
import {Typography} from '../../Components/display/Typography';
import {SubmitButton} from '../../Components/forms/SubmitButton';
import {useCheckedForm} from '../../Components/forms/useCheckedForm';
import {Page} from '../../Components/layout/Page';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useAskForResetMutation} from '../../Services/signInService';
import {EmailField} from './EmailField';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const {t} = useTranslation();
  const form = useCheckedForm(
    passwordEndpoints.askForReset.input,
    route.params,
  );
  const [askForReset] = useAskForResetMutation();

  async function ask({email}: {email: string}): Promise<void> {
    await askForReset({email}).unwrap();
    navigation.navigate('ResetPassword', {askedFor: email});
  }

  return (
    <Page plain>
      <Typography tone="muted">{t('signIn.forgot.intro')}</Typography>
      <EmailField
        form={form}
        name="email"
        autoComplete="username"
        onSubmitEditing={form.submit(ask)}
      />
      <SubmitButton
        form={form}
        label={t('signIn.forgot.action')}
        onSubmit={ask}
      />
      <ActionButton
        variant="quiet"
        label={t('signIn.forgot.haveCode')}
        onPress={() => navigation.navigate('ResetPassword')}
      />
    </Page>
  );
}
