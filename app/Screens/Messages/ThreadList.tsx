import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../Components/controls/ActionButton';
import {EmptyState} from '../../Components/feedback/EmptyState';
import {PagedList} from '../../Components/lists/PagedList';
import {useUser} from '../../Hooks/useSession';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import {useThreadsInfiniteQuery} from '../../Services/messageService';
import {ThreadCard} from './ThreadCard';

interface Props {
  /** Scrolls with the rows. */
  header?: ReactNode;
}

/** A whole screen's body: the direct threads, and the way to start one. */
export function ThreadList({header}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isTenant = useUser().role === 'tenant';
  const query = useThreadsInfiniteQuery({});

  return (
    <PagedList
      query={query}
      header={
        <>
          {header}
          <ActionButton
            compact
            variant="secondary"
            icon="message-plus-outline"
            label={t('messages.new')}
            onPress={() => navigation.navigate('NewMessage')}
          />
        </>
      }
      renderItem={thread => <ThreadCard thread={thread} />}
      empty={
        <EmptyState
          icon="message-text-outline"
          title={t('messages.empty.title')}
          message={t(
            isTenant ? 'messages.empty.tenantHint' : 'messages.empty.staffHint',
          )}
        />
      }
    />
  );
}
