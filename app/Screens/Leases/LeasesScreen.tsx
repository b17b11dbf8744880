import {leaseEndpoints} from '@sanh/common/leases/endpoints';
import {historyStatuses, openStatuses} from '@sanh/common/leases/status';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipBar} from '../../Components/controls/ChipBar';
import {FilterChip} from '../../Components/controls/FilterChip';
import {SearchBox} from '../../Components/controls/SearchBox';
import {EmptyState} from '../../Components/feedback/EmptyState';
import {PagedList} from '../../Components/lists/PagedList';
import {useMayCall} from '../../Hooks/useSession';
import {useSettled} from '../../Hooks/useSettled';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import {useHeaderAction} from '../../Navigation/useHeaderAction';
import {useTabParams} from '../../Navigation/useTabParams';
import {useLeasesInfiniteQuery} from '../../Services/leaseService';
import {LeaseCard} from './LeaseCard';

export function LeasesScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const manages = useMayCall(leaseEndpoints.create);
  const [{view = 'open', status, search = ''}, show] = useTabParams<'Leases'>();
  const query = useSettled(search.trim()) || undefined;
  const leases = useLeasesInfiniteQuery({view, status, query});

  const add = {
    icon: 'plus',
    label: t('leases.list.add'),
    onPress: () => navigation.navigate('LeaseEditor', {}),
  } as const;
  useHeaderAction(add, manages);

  const inHistory = view === 'history';
  const statuses = (inHistory ? historyStatuses : openStatuses).filter(
    value => manages || value !== 'draft',
  );

  function toggleHistory(): void {
    show({view: inHistory ? 'open' : 'history', status: undefined});
  }

  function empty(): ReactElement {
    if (query || status) {
      return (
        <EmptyState
          icon="magnify"
          title={t('general.noMatches')}
          message={t('leases.list.noMatchHint')}
        />
      );
    }
    if (inHistory) {
      return (
        <EmptyState
          icon="history"
          title={t('leases.list.noHistory')}
          message={t('leases.list.noHistoryHint')}
        />
      );
    }
    return (
      <EmptyState
        icon="file-document-outline"
        title={t('leases.list.none')}
        message={t(manages ? 'leases.list.draftOne' : 'leases.list.waitForOne')}
        action={manages ? {...add, label: t('leases.list.start')} : undefined}
      />
    );
  }

  return (
    <PagedList
      query={leases}
      empty={empty()}
      renderItem={lease => <LeaseCard lease={lease} />}
      header={
        <>
          {manages && (
            <SearchBox
              value={search}
              onChange={typed => show({search: typed})}
              placeholder={t('leases.list.search')}
            />
          )}
          <ChipBar
            label={t('leases.list.status')}
            value={status}
            onChange={picked => show({status: picked})}
            options={[
              {value: undefined, label: t('general.all')},
              ...statuses.map(value => ({
                value,
                label: t(`leases.status.${value}`),
              })),
            ]}>
            <FilterChip
              icon="history"
              label={t('leases.list.history')}
              selected={inHistory}
              onPress={toggleHistory}
            />
          </ChipBar>
        </>
      }
    />
  );
}
