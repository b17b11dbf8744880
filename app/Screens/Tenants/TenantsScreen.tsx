import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SearchBox} from '../../Components/controls/SearchBox';
import {StatusChip} from '../../Components/display/StatusChip';
import {EmptyState} from '../../Components/feedback/EmptyState';
import {NoMatches} from '../../Components/feedback/NoMatches';
import {ListCard} from '../../Components/lists/ListCard';
import {PagedList} from '../../Components/lists/PagedList';
import {useSettled} from '../../Hooks/useSettled';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useHeaderAction} from '../../Navigation/useHeaderAction';
import {useTenantsInfiniteQuery} from '../../Services/tenantService';

export function TenantsScreen({
  navigation,
}: ScreenProps<'Tenants'>): ReactElement {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const query = useSettled(search.trim());
  const tenants = useTenantsInfiniteQuery({query});

  const add = {
    icon: 'plus',
    label: t('tenants.add'),
    onPress: () => navigation.navigate('AddTenant'),
  } as const;
  useHeaderAction(add);

  return (
    <PagedList
      query={tenants}
      header={
        <SearchBox
          value={search}
          onChange={setSearch}
          placeholder={t('tenants.search')}
        />
      }
      renderItem={({
        id,
        legalName,
        taxCode,
        representative,
        contactUserIds,
      }) => (
        <ListCard
          icon="domain"
          title={legalName}
          lines={[t('tenants.taxCodeLine', {taxCode}), representative]}
          chip={
            contactUserIds.length === 0 && (
              <StatusChip tone="warning" label={t('tenants.noUsers')} />
            )
          }
          onPress={() => navigation.navigate('TenantDetail', {id})}
        />
      )}
      empty={
        query ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon="domain"
            title={t('tenants.empty')}
            message={t('tenants.emptyHint')}
            action={add}
          />
        )
      }
    />
  );
}
