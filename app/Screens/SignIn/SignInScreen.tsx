import {IDLE_LIMIT} from '@sanh/common/accounts/sessionEndpoints';
import {
  signInEndpoints,
  type Challenge,
} from '@sanh/common/accounts/signInEndpoints';
import {MINUTE} from '@sanh/common/rules/dates';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActionButton} from '../../Components/controls/ActionButton';
import {LobbyMark} from '../../Components/display/LobbyMark';
import {Typography} from '../../Components/display/Typography';
import {Callout} from '../../Components/feedback/Callout';
import {SubmitButton} from '../../Components/forms/SubmitButton';
import {useCheckedForm} from '../../Components/forms/useCheckedForm';
import {Page} from '../../Components/layout/Page';
import {Row} from '../../Components/layout/Row';
import {space} from '../../Components/theme/tokens';
import {useHasSavedDirectory} from '../../Hooks/Directory/useSavedDirectory';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useAppSelector} from '../../Redux/hooks';
import {useGivePasswordMutation} from '../../Services/signInService';
import {LanguageSwitch} from '../Settings/LanguageSwitch';
import {CodeSheet} from './CodeSheet';
import {EmailField} from './EmailField';
import {PasswordField} from './PasswordField';
import {useMailedLinks} from './useMailedLinks';

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation();
  const lock = useAppSelector(state => state.session.lock);
  const hasDirectory = useHasSavedDirectory();
  const form = useCheckedForm(signInEndpoints.givePassword.input, {
    email: lock?.email ?? '',
    password: '',
  });
  const [givePassword] = useGivePasswordMutation();
  const [challenge, setChallenge] = useState<Challenge>();
  useMailedLinks();

  async function askForCode(): Promise<Challenge> {
    const asked = await givePassword(form.getValues()).unwrap();
    setChallenge(asked);
    return asked;
  }

  return (
    <Page plain headerless>
      <LanguageSwitch />
      <View style={styles.welcome}>
        <LobbyMark />
        <Typography role="heading" variant="display">
          {t('general.appName')}
        </Typography>
        <Typography tone="muted" centered>
          {t('signIn.tagline')}
        </Typography>
      </View>
      {lock && (
        <Callout
          icon="lock-clock"
          message={t(`signIn.locks.${lock.reason}`, {
            minutes: IDLE_LIMIT / MINUTE,
          })}
        />
      )}
      <EmailField form={form} name="email" autoComplete="username" />
      <PasswordField
        form={form}
        name="password"
        kind="current"
        label={t('signIn.password')}
        enterKeyHint="go"
        onSubmitEditing={form.submit(askForCode)}
      />
      <SubmitButton
        form={form}
        label={t('signIn.action')}
        onSubmit={askForCode}
      />
      <Row gap="xs" wrap style={styles.links}>
        <ActionButton
          variant="quiet"
          label={t('signIn.forgot.title')}
          onPress={() =>
            navigation.navigate('ForgotPassword', {
              email: form.getValues('email'),
            })
          }
        />
        <ActionButton
          variant="quiet"
          label={t('signIn.invitation.have')}
          onPress={() => navigation.navigate('AcceptInvitation')}
        />
      </Row>
      {hasDirectory && (
        <ActionButton
          compact
          variant="secondary"
          icon="store-search-outline"
          label={t('signIn.searchDirectory')}
          onPress={() => navigation.navigate('SavedDirectory')}
        />
      )}
      {challenge && (
        <CodeSheet
          challenge={challenge}
          onRenew={askForCode}
          onClose={() => setChallenge(undefined)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  welcome: {alignItems: 'center', gap: space.xs, paddingVertical: space.sm},
  links: {justifyContent: 'center'},
});
