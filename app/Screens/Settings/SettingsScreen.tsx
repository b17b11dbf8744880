import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../Components/controls/ActionButton';
import {LinkRow} from '../../Components/controls/LinkRow';
import {useConfirm} from '../../Components/feedback/useConfirm';
import {Page} from '../../Components/layout/Page';
import {Panel} from '../../Components/layout/Panel';
import {Section} from '../../Components/layout/Section';
import {useOnline} from '../../Hooks/useOnline';
import {useSession, useUser} from '../../Hooks/useSession';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {AccountCard} from '../Accounts/AccountCard';
import {LanguageSwitch} from './LanguageSwitch';
import {NotificationSwitches} from './NotificationSwitches';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation();
  const user = useUser();
  const {role, codeMethod} = user;
  const session = useSession();
  const online = useOnline();
  const confirm = useConfirm();

  async function signOut(): Promise<void> {
    const agreed = await confirm({
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message'),
      action: t('settings.signOut.action'),
    });
    if (agreed) await session.end('signedOut');
  }

  return (
    <Page>
      <AccountCard account={user} />
      <Section title={t('settings.language')}>
        <LanguageSwitch />
      </Section>
      {role !== 'stakeholder' && <NotificationSwitches />}
      <Section title={t('settings.security')}>
        <Panel divided>
          <LinkRow
            icon="shield-key-outline"
            label={t('settings.factor.title')}
            hint={codeMethod ? t(`signIn.methods.${codeMethod}`) : undefined}
            disabled={!online}
            onPress={() => navigation.navigate('ChangeSecondFactor')}
          />
          <LinkRow
            icon="lock-outline"
            label={t('settings.password.title')}
            disabled={!online}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </Panel>
      </Section>
      <ActionButton
        variant="danger"
        icon="logout"
        label={t('settings.signOut.action')}
        onPress={signOut}
      />
    </Page>
  );
}
