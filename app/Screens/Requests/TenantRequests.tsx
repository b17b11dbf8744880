import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ChipBar} from '../../Components/controls/ChipBar';
import {EmptyState} from '../../Components/feedback/EmptyState';
import {itemsOf, PagedList} from '../../Components/lists/PagedList';
import {space} from '../../Components/theme/tokens';
import {useOutgoing} from '../../Hooks/useOutbox';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import {useHeaderAction} from '../../Navigation/useHeaderAction';
import {useTabParams} from '../../Navigation/useTabParams';
import {unlisted} from '../../Services/Outbox/unlisted';
import {useRequestsInfiniteQuery} from '../../Services/requestService';
import {OutgoingRequest} from './OutgoingRequest';
import {RequestCard} from './RequestCard';

export function TenantRequests(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [{filter = 'all'}, show] = useTabParams<'Requests'>();
  const status = filter === 'all' ? undefined : filter;
  const query = useRequestsInfiniteQuery({status});
  const listed = itemsOf(query);
  // One that has arrived may be missing from a filtered list for good.
  const outgoing = unlisted(
    useOutgoing('request'),
    listed,
    listed[0]?.createdAt,
  ).filter(({receipt}) => !status || !receipt);
  const write = (): void => navigation.navigate('NewRequest', {});
  useHeaderAction({icon: 'plus', label: t('requests.new'), onPress: write});

  function empty(): ReactElement {
    if (outgoing.length > 0) return <View />;
    return (
      <EmptyState
        icon="wrench-outline"
        title={t(status ? 'requests.empty.queue' : 'requests.empty.title')}
        message={t('requests.empty.tenantHint')}
        action={{
          label: t('requests.empty.action'),
          icon: 'plus',
          onPress: write,
        }}
      />
    );
  }

  return (
    <PagedList
      query={query}
      header={
        <>
          <ChipBar
            label={t('requests.statusFilter')}
            value={filter}
            onChange={picked => show({filter: picked})}
            options={[
              {value: 'all', label: t('general.all')},
              {value: 'open', label: t('requests.status.open')},
            ]}
          />
          {outgoing.length > 0 && (
            <View style={styles.outgoing}>
              {outgoing.map(item => (
                <OutgoingRequest key={item.localId} item={item} />
              ))}
            </View>
          )}
        </>
      }
      renderItem={request => <RequestCard request={request} />}
      empty={empty()}
    />
  );
}

const styles = StyleSheet.create({
  outgoing: {gap: space.md},
});
