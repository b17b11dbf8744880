import type {NotificationTopic} from '@sanh/common/accounts/models';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../Components/controls/ActionButton';
import type {GlyphName} from '../../Components/display/Glyph';
import {EmptyState} from '../../Components/feedback/EmptyState';
import {useAttempt} from '../../Components/feedback/useAttempt';
import {ListCard} from '../../Components/lists/ListCard';
import {PagedList} from '../../Components/lists/PagedList';
import {useOpenNotification} from '../../Hooks/useOpenNotification';
import {useOperatorTime} from '../../Hooks/useOperatorTime';
import {useFormat} from '../../Locales/useFormat';
import {
  useMarkNotificationsReadMutation,
  useNotificationsInfiniteQuery,
  useUnreadCountsQuery,
} from '../../Services/inboxService';

interface Props {
  header?: ReactNode;
}

const icons: Record<NotificationTopic, GlyphName> = {
  leases: 'file-document-outline',
  fees: 'wallet-outline',
  requests: 'wrench-outline',
  brands: 'tag-outline',
  messages: 'message-text-outline',
};

export function NotificationList({header}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const time = useOperatorTime();
  const attempt = useAttempt();
  const open = useOpenNotification();
  const notifications = useNotificationsInfiniteQuery({});
  const {data: unread} = useUnreadCountsQuery({});
  const [markRead] = useMarkNotificationsReadMutation();

  return (
    <PagedList
      query={notifications}
      header={
        <>
          {header}
          {!!unread?.notifications && (
            <ActionButton
              compact
              variant="secondary"
              icon="check-all"
              label={t('inbox.markAllRead')}
              onPress={() => attempt(() => markRead({}).unwrap())}
            />
          )}
        </>
      }
      renderItem={notification => (
        <ListCard
          icon={icons[notification.topic]}
          title={format.pick(notification, 'title')}
          lines={[
            format.pick(notification, 'body'),
            time.dateTime(notification.createdAt),
          ]}
          unread={!notification.read}
          onPress={() => open(notification)}
        />
      )}
      empty={
        <EmptyState
          icon="bell-outline"
          title={t('inbox.noNotifications')}
          message={t('inbox.noNotificationsHint')}
        />
      }
    />
  );
}
