import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Callout} from '../../Components/feedback/Callout';
import {Loaded} from '../../Components/feedback/Loaded';
import {Section} from '../../Components/layout/Section';
import {PagedList} from '../../Components/lists/PagedList';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useHeaderAction} from '../../Navigation/useHeaderAction';
import {useAccountsInfiniteQuery} from '../../Services/accountService';
import {useTenantQuery} from '../../Services/tenantService';
import {AccountCard} from '../Accounts/AccountCard';
import {TenantFacts} from './TenantFacts';

export function TenantDetailScreen({
  navigation,
  route,
}: ScreenProps<'TenantDetail'>): ReactElement {
  const {id} = route.params;
  const {t} = useTranslation();
  const query = useTenantQuery({id});
  const users = useAccountsInfiniteQuery({tenantId: id});

  useHeaderAction(
    {
      icon: 'pencil-outline',
      label: t('tenants.edit'),
      onPress: () => navigation.navigate('EditTenant', {id}),
    },
    query.currentData?.canManage ?? false,
  );
  const invite = {
    icon: 'account-plus-outline',
    label: t('tenants.invite'),
    onPress: () => navigation.navigate('InviteUser', {tenantId: id}),
  } as const;

  return (
    <Loaded query={query}>
      {tenant => (
        <PagedList
          query={users}
          header={
            <>
              <TenantFacts tenant={tenant} />
              {!tenant.canManage && <Callout message={t('tenants.shared')} />}
              <Section
                title={t('tenants.users')}
                action={tenant.canManage ? invite : undefined}
              />
            </>
          }
          renderItem={account => (
            <AccountCard
              account={account}
              onPress={() =>
                navigation.navigate('AccountDetail', {id: account.id})
              }
            />
          )}
          empty={
            <Callout
              tone="warning"
              title={t('tenants.noUsers')}
              message={t('tenants.noUsersHint')}
            />
          }
        />
      )}
    </Loaded>
  );
}
