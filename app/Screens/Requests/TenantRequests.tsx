import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../Components/feedback/EmptyState';
import {itemsOf, PagedList} from '../../Components/lists/PagedList';
import {space} from '../../Components/theme/tokens';
import {useOutgoing} from '../../Hooks/useOutbox';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import {useHeaderAction} from '../../Navigation/useHeaderAction';
import {unlisted} from '../../Services/Outbox/unlisted';
import {useRequestsInfiniteQuery} from '../../Services/requestService';
import {OutgoingRequest} from './OutgoingRequest';
import {RequestCard} from './RequestCard';

export function TenantRequests(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useRequestsInfiniteQuery({});
  const listed = itemsOf(query);
  const outgoing = unlisted(
    useOutgoing('request'),
    listed,
    listed[0]?.createdAt,
  );
  const write = (): void => navigation.navigate('NewRequest', {});
  useHeaderAction({icon: 'plus', label: t('requests.new'), onPress: write});

  return (
    <PagedList
      query={query}
      header={
        outgoing.length > 0 && (
          <View style={styles.outgoing}>
            {outgoing.map(item => (
              <OutgoingRequest key={item.localId} item={item} />
            ))}
          </View>
        )
      }
      renderItem={request => <RequestCard request={request} />}
      empty={
        outgoing.length > 0 ? (
          <View />
        ) : (
          <EmptyState
            icon="wrench-outline"
            title={t('requests.empty.title')}
            message={t('requests.empty.tenantHint')}
            action={{
              label: t('requests.empty.action'),
              icon: 'plus',
              onPress: write,
            }}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  outgoing: {gap: space.md},
});
