import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {EmptyState} from '../../../Components/feedback/EmptyState';
import {Loaded} from '../../../Components/feedback/Loaded';
import {Page} from '../../../Components/layout/Page';
import {ScrollBody} from '../../../Components/layout/ScrollBody';
import {loadMore, MoreFooter} from '../../../Components/lists/PagedList';
import {space} from '../../../Components/theme/tokens';
import {useOnline} from '../../../Hooks/useOnline';
import {useMarkThreadReadMutation} from '../../../Services/messageService';
import type {Address} from '../../../Services/Outbox/entry';
import {Bubble} from './Bubble';
import {Composer} from './Composer';
import {useConversation, type Line} from './useConversation';

interface Props {
  address: Address;
  /** Out of sight, it marks nothing as read. */
  hidden?: boolean;
}

/** A whole screen's body: a direct thread or a request's, and its composer. */
export function Conversation({address, hidden}: Props): ReactElement {
  const {t} = useTranslation();
  const list = useRef<FlatList<Line>>(null);
  const {lines, query, unread} = useConversation(address);
  const [markRead] = useMarkThreadReadMutation();
  const inSight = useIsFocused() && !hidden;
  const online = useOnline();
  const {threadId, number} = unread[0] ?? {};

  useEffect(() => {
    if (inSight && online && threadId && number) {
      void markRead({id: threadId, number});
    }
  }, [inSight, online, threadId, number, markRead]);

  return (
    <Page
      scroll={false}
      footer={
        <Composer
          address={address}
          onQueued={() => list.current?.scrollToOffset({offset: 0})}
        />
      }>
      {lines.length > 0 ? (
        <FlatList
          ref={list}
          inverted
          data={lines}
          keyExtractor={line => `${line.senderId}/${line.localId}`}
          renderItem={({item, index}) => (
            <Bubble line={item} previous={lines[index + 1]} />
          )}
          ListFooterComponent={<MoreFooter query={query} />}
          onEndReached={() => loadMore(query)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.lines}
        />
      ) : (
        <ScrollBody>
          <Loaded query={query}>
            {() => (
              <EmptyState
                icon="message-text-outline"
                title={t('messages.empty.title')}
                message={t('messages.empty.threadHint')}
              />
            )}
          </Loaded>
        </ScrollBody>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  lines: {padding: space.lg},
});
