import type {TenantRequest} from '@sanh/common/requests/models';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {SubTabs} from '../../Components/controls/SubTabs';
import {Loaded} from '../../Components/feedback/Loaded';
import {space} from '../../Components/theme/tokens';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useRequestQuery} from '../../Services/requestService';
import {Conversation} from '../Messages/Conversation/Conversation';
import {useConversation} from '../Messages/Conversation/useConversation';
import {Overview} from './Detail/Overview';

interface Props {
  request: TenantRequest;
  onRefresh: () => unknown;
}

function RequestViews({request, onRefresh}: Props): ReactElement {
  const {t} = useTranslation();
  const [view, setView] = useState<'details' | 'messages'>('details');
  const address = {threadId: request.threadId};
  const {unread} = useConversation(address);

  return (
    <>
      <View style={styles.tabs}>
        <SubTabs
          value={view}
          onChange={picked => {
            Keyboard.dismiss();
            setView(picked);
          }}
          options={[
            {value: 'details', label: t('requests.details')},
            {
              value: 'messages',
              label: t('requests.thread'),
              count: unread.length,
            },
          ]}
        />
      </View>
      {view === 'details' && (
        <Overview request={request} onRefresh={onRefresh} />
      )}
      {/* Only hidden, so that a half-written message survives a look at the details. */}
      <View style={view === 'messages' ? styles.shown : styles.hidden}>
        <Conversation address={address} hidden={view !== 'messages'} />
      </View>
    </>
  );
}

export function RequestDetailScreen({
  route,
}: ScreenProps<'RequestDetail'>): ReactElement {
  const query = useRequestQuery({id: route.params.id});
  return (
    <Loaded query={query}>
      {request => <RequestViews request={request} onRefresh={query.refetch} />}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  tabs: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  shown: {flex: 1},
  hidden: {display: 'none'},
});
