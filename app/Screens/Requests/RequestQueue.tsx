import {requestStatus} from '@sanh/common/requests/status';
import {useLayoutEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipBar} from '../../Components/controls/ChipBar';
import {PickChip} from '../../Components/controls/PickChip';
import {EmptyState} from '../../Components/feedback/EmptyState';
import {PagedList} from '../../Components/lists/PagedList';
import {useCenterOptions} from '../../Hooks/Directory/useCenterOptions';
import {useMyCenters} from '../../Hooks/Directory/useCenters';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import {useTabParams} from '../../Navigation/useTabParams';
import {useRequestsInfiniteQuery} from '../../Services/requestService';
import {RequestCard} from './RequestCard';

const filters = ['open', ...requestStatus.options, 'all'] as const;

export function RequestQueue(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const centers = useCenterOptions(useMyCenters());
  const [{filter = 'open', centerId}, show] = useTabParams<'Requests'>();
  const status = filter === 'all' ? undefined : filter;
  const query = useRequestsInfiniteQuery({status, centerId});

  useLayoutEffect(() => {
    navigation.setOptions({headerTitle: t('requests.queue')});
  }, [navigation, t]);

  return (
    <PagedList
      query={query}
      header={
        <ChipBar
          label={t('requests.statusFilter')}
          value={filter}
          onChange={picked => show({filter: picked})}
          options={filters.map(value => ({
            value,
            label: t(
              value === 'all' ? 'general.all' : `requests.status.${value}`,
            ),
          }))}>
          {centers.length > 1 && (
            <PickChip
              icon="office-building-outline"
              title={t('requests.center')}
              anyLabel={t('requests.allCenters')}
              options={centers}
              value={centerId}
              onChange={picked => show({centerId: picked})}
            />
          )}
        </ChipBar>
      }
      renderItem={request => <RequestCard request={request} />}
      empty={
        status === 'open' ? (
          <EmptyState
            icon="check-all"
            tone="success"
            title={t('requests.empty.queue')}
            message={t('requests.empty.staffHint')}
          />
        ) : (
          <EmptyState
            icon="filter-outline"
            title={t('requests.empty.filtered')}
            message={t('requests.empty.filteredHint')}
          />
        )
      }
    />
  );
}
