import {
  notificationTopic,
  type NotificationTopic,
} from '@sanh/common/accounts/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SwitchRow} from '../../Components/controls/SwitchRow';
import {Typography} from '../../Components/display/Typography';
import {useAttempt} from '../../Components/feedback/useAttempt';
import {toggled} from '../../Components/forms/selection';
import {Panel} from '../../Components/layout/Panel';
import {Section} from '../../Components/layout/Section';
import {useOnline} from '../../Hooks/useOnline';
import {useUser} from '../../Hooks/useSession';
import {
  useProfileQuery,
  useSetPreferencesMutation,
} from '../../Services/profileService';

export function NotificationSwitches(): ReactElement {
  const {t} = useTranslation();
  const online = useOnline();
  const attempt = useAttempt();
  const user = useUser();
  const profile = useProfileQuery({});
  const [setPreferences, saving] = useSetPreferencesMutation();

  // A switch moves at once, and moves back if the change is not saved.
  const unsettled =
    saving.isLoading || (saving.isSuccess && profile.isFetching);
  const muted =
    (unsettled && saving.originalArgs?.mutedTopics) ||
    (profile.data ?? user).mutedTopics;

  const toggle = (topic: NotificationTopic): Promise<boolean> =>
    attempt(() =>
      setPreferences({mutedTopics: toggled(muted, topic)}).unwrap(),
    );

  return (
    <Section title={t('settings.notifications')}>
      <Panel divided>
        {notificationTopic.options.map(topic => (
          <SwitchRow
            key={topic}
            label={t(`settings.topics.${topic}`)}
            value={!muted.includes(topic)}
            disabled={!online}
            onChange={() => toggle(topic)}
          />
        ))}
      </Panel>
      <Typography variant="caption" tone="muted">
        {t('settings.notificationsHint')}
      </Typography>
    </Section>
  );
}
