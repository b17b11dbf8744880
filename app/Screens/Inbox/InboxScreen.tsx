import {noticeEndpoints} from '@sanh/common/inbox/endpoints';
import {threadEndpoints} from '@sanh/common/messages/endpoints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SubTabs} from '../../Components/controls/SubTabs';
import {useMayCall} from '../../Hooks/useSession';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import {useHeaderAction} from '../../Navigation/useHeaderAction';
import {useTabParams} from '../../Navigation/useTabParams';
import {useUnreadCountsQuery} from '../../Services/inboxService';
import {ThreadList} from '../Messages/ThreadList';
import {NoticeList} from './NoticeList';
import {NotificationList} from './NotificationList';

const lists = {
  notices: NoticeList,
  notifications: NotificationList,
  threads: ThreadList,
};

export function InboxScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [{folder = 'notices'}, show] = useTabParams<'Inbox'>();
  const {data: unread} = useUnreadCountsQuery({});
  const hasPersonalMail = useMayCall(threadEndpoints.list);
  useHeaderAction(
    {
      icon: 'square-edit-outline',
      label: t('inbox.editor.title'),
      onPress: () => navigation.navigate('NoticeEditor'),
    },
    useMayCall(noticeEndpoints.publish),
  );
  if (!hasPersonalMail) return <NoticeList />;

  const List = lists[folder];
  const options = (['notices', 'notifications', 'threads'] as const).map(
    value => ({value, label: t(`inbox.tabs.${value}`), count: unread?.[value]}),
  );
  return (
    <List
      header={
        <SubTabs
          options={options}
          value={folder}
          onChange={picked => show({folder: picked})}
        />
      }
    />
  );
}
