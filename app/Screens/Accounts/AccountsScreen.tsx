import type {Role} from '@sanh/common/accounts/models';
import {invitableRoles} from '@sanh/common/accounts/roles';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipBar} from '../../Components/controls/ChipBar';
import {SearchBox} from '../../Components/controls/SearchBox';
import {EmptyState} from '../../Components/feedback/EmptyState';
import {NoMatches} from '../../Components/feedback/NoMatches';
import {PagedList} from '../../Components/lists/PagedList';
import {useUser} from '../../Hooks/useSession';
import {useSettled} from '../../Hooks/useSettled';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useHeaderAction} from '../../Navigation/useHeaderAction';
import {useAccountsInfiniteQuery} from '../../Services/accountService';
import {AccountCard} from './AccountCard';

export function AccountsScreen({
  navigation,
}: ScreenProps<'Accounts'>): ReactElement {
  const {t} = useTranslation();
  const roles = invitableRoles(useUser().role);
  const [role, setRole] = useState<Role>();
  const [search, setSearch] = useState('');
  const query = useSettled(search.trim());
  const accounts = useAccountsInfiniteQuery({role, query});

  const invite = {
    icon: 'account-plus-outline',
    label: t('accounts.invitation.title'),
    onPress: () => navigation.navigate('InviteUser'),
  } as const;
  useHeaderAction(invite);

  return (
    <PagedList
      query={accounts}
      header={
        <>
          <SearchBox
            value={search}
            onChange={setSearch}
            placeholder={t('accounts.search')}
          />
          <ChipBar<Role | undefined>
            label={t('accounts.role')}
            options={[
              {value: undefined, label: t('general.all')},
              ...roles.map(value => ({
                value,
                label: t(`accounts.roles.${value}`),
              })),
            ]}
            value={role}
            onChange={setRole}
          />
        </>
      }
      renderItem={account => (
        <AccountCard
          account={account}
          note={account.tenantName}
          onPress={() => navigation.navigate('AccountDetail', {id: account.id})}
        />
      )}
      empty={
        query ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon="account-multiple-outline"
            title={t('accounts.empty')}
            message={t('accounts.emptyHint')}
            action={invite}
          />
        )
      }
    />
  );
}
