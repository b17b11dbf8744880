import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../Components/feedback/EmptyState';
import {itemsOf, PagedList} from '../../Components/lists/PagedList';
import {useOutgoing} from '../../Hooks/useOutbox';
import {useUser} from '../../Hooks/useSession';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import {useThreadsInfiniteQuery} from '../../Services/messageService';
import {threadKey, type DirectAddress} from '../../Services/Outbox/entry';
import {NewMessage} from './NewMessage';
import {ThreadCard} from './ThreadCard';
import {threadRows} from './threadRows';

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
  const rows = threadRows(itemsOf(query), useOutgoing('message'));
  const currentData =
    query.currentData || rows.length > 0
      ? {pages: [{items: rows, nextCursor: null}]}
      : undefined;

  function open(address: DirectAddress): void {
    const begun = rows.find(({id}) => id === threadKey(address));
    navigation.navigate('Thread', {address: begun?.address ?? address});
  }

  return (
    <PagedList
      query={{...query, currentData}}
      header={
        <>
          {header}
          <NewMessage onChosen={parties => open({threadId: null, parties})} />
        </>
      }
      renderItem={row => (
        <ThreadCard row={row} onPress={() => open(row.address)} />
      )}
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
