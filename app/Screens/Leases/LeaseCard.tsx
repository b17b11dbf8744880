import type {LeaseSummary} from '@sanh/common/leases/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../../Components/lists/ListCard';
import {useUser} from '../../Hooks/useSession';
import {useFormat} from '../../Locales/useFormat';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import {LeaseChips, leaseTones} from './LeaseChips';
import {periodOf, premisesOf} from './leaseLabels';

interface Props {
  lease: LeaseSummary;
}

export function LeaseCard({lease}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const isOwn = useUser().role === 'tenant';
  return (
    <ListCard
      icon="file-document-outline"
      iconTone={leaseTones[lease.status]}
      title={isOwn ? premisesOf(lease) : lease.tenantName}
      lines={[
        !isOwn && premisesOf(lease),
        periodOf(lease),
        t('leases.aMonth', {amount: format.vnd(lease.monthlyRent)}),
      ]}
      chip={<LeaseChips lease={lease} />}
      onPress={() => navigation.navigate('LeaseDetail', {id: lease.id})}
    />
  );
}
