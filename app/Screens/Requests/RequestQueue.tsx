import {requestStatus} from '@sanh/common/requests/status';
import {useLayoutEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipBar} from '../../Components/controls/ChipBar';
import {EmptyState} from '../../Components/feedback/EmptyState';
import {PagedList} from '../../Components/lists/PagedList';
import {useCenterOptions} from '../../Hooks/Directory/useCenterOptions';
import {useMyCenters} from '../../Hooks/Directory/useCenters';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import {useRequestsInfiniteQuery} from '../../Services/requestService';
import {PickChip} from '../Centers/finder/PickChip';
import {RequestCard} from './RequestCard';

const filters = ['open', ...requestStatus.options, undefined] as const;

export function RequestQueue(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const centers = useCenterOptions(useMyCenters());
  const [status, setStatus] = useState<(typeof filters)[number]>('open');
  const [centerId, setCenterId] = useState<string>();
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
          value={status}
          onChange={setStatus}
          options={filters.map(value => ({
            value,
            label: value ? t(`requests.status.${value}`) : t('general.all'),
          }))}>
          {centers.length > 1 && (
            <PickChip
              icon="office-building-outline"
              title={t('requests.center')}
              anyLabel={t('requests.allCenters')}
              options={centers}
              value={centerId}
              onChange={setCenterId}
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
