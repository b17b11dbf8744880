import type {Thread} from '@sanh/common/messages/endpoints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../../Components/lists/ListCard';
import {useUser} from '../../Hooks/useSession';
import {useAppNavigation} from '../../Navigation/useAppNavigation';

interface Props {
  thread: Thread;
}

export function ThreadCard({thread}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isTenant = useUser().role === 'tenant';
  return (
    <ListCard
      title={isTenant ? thread.centerName : thread.tenantName}
      lines={[thread.lastBody || t('photos.photo')]}
      unread={thread.unread}
      onPress={() => navigation.navigate('Thread', {id: thread.id})}
    />
  );
}
