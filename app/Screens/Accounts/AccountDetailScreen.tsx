import {accountEndpoints} from '@sanh/common/accounts/accountEndpoints';
import {hasCenters} from '@sanh/common/accounts/roles';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FactRow} from '../../Components/display/FactRow';
import {Callout} from '../../Components/feedback/Callout';
import {Loaded} from '../../Components/feedback/Loaded';
import {Page} from '../../Components/layout/Page';
import {Panel} from '../../Components/layout/Panel';
import {useOperatorTime} from '../../Hooks/useOperatorTime';
import {useMayCall, useUser} from '../../Hooks/useSession';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useHeaderAction} from '../../Navigation/useHeaderAction';
import {useAccountQuery} from '../../Services/accountService';
import {AccountActions} from './AccountActions';
import {AccountCard} from './AccountCard';
import {CentersFact} from './CentersFact';
import {InvitationStatus} from './InvitationStatus';

export function AccountDetailScreen({
  navigation,
  route,
}: ScreenProps<'AccountDetail'>): ReactElement {
  const {id} = route.params;
  const {t} = useTranslation();
  const time = useOperatorTime();
  const query = useAccountQuery({id});
  const manages = useMayCall(accountEndpoints.update);
  const isOwn = useUser().id === id;

  useHeaderAction(
    {
      icon: 'pencil-outline',
      label: t('accounts.edit'),
      onPress: () => navigation.navigate('EditAccount', {id}),
    },
    manages,
  );

  return (
    <Loaded query={query}>
      {account => (
        <Page onRefresh={query.refetch}>
          <AccountCard account={account} />
          {!!account.lockedUntil && (
            <Callout
              tone="warning"
              icon="lock-clock"
              message={t('errors.account_locked', {
                lockedUntil: time.at(account.lockedUntil).time,
              })}
            />
          )}
          <Panel>
            {!!account.tenantName && (
              <FactRow label={t('tenants.tenant')} value={account.tenantName} />
            )}
            {hasCenters(account.role) && (
              <CentersFact centerIds={account.centerIds} />
            )}
            {account.role === 'executive' && (
              <FactRow
                label={t('accounts.centers')}
                value={t('accounts.allCenters')}
              />
            )}
            {account.codeMethod && (
              <FactRow
                label={t('accounts.secondFactor')}
                value={t(`signIn.methods.${account.codeMethod}`)}
              />
            )}
            <FactRow
              label={t('settings.language')}
              value={t(`shell.languages.${account.language}`)}
            />
            {account.invitation && (
              <FactRow
                label={t('accounts.invitation.validUntil')}
                value={time.dateTime(account.invitation.expiresAt)}
              />
            )}
          </Panel>
          {account.status === 'invited' && (
            <InvitationStatus account={account} />
          )}
          {manages && !isOwn && <AccountActions account={account} />}
        </Page>
      )}
    </Loaded>
  );
}
