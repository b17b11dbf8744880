import type {Lease} from '@sanh/common/leases/models';
import {milestoneReached} from '@sanh/common/leases/rules';
import {runningStatuses} from '@sanh/common/leases/status';
import {daysBetween} from '@sanh/common/rules/dates';
import {formatDate} from '@sanh/common/rules/format';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Callout} from '../../../Components/feedback/Callout';
import {useOperatorTime} from '../../../Hooks/useOperatorTime';
import {useAppNavigation} from '../../../Navigation/useAppNavigation';
import {useRenew} from './useRenew';

interface Props {
  lease: Lease;
}

const tones = {90: 'info', 60: 'warning', 30: 'danger'} as const;

export function RenewalBanner({lease}: Props): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const renew = useRenew(lease);
  const {renewal, endDate, status} = lease;
  const count = daysBetween(useOperatorTime().today(), endDate);
  const milestone = milestoneReached(count);
  if (!milestone || !runningStatuses.includes(status)) return null;

  const renewed = !!renewal && runningStatuses.includes(renewal.status);

  function advice(): string {
    if (renewed) return t('leases.renewal.signed');
    if (renewal) {
      return t('leases.renewal.underWay', {
        status: t(`leases.status.${renewal.status}`),
      });
    }
    return t(renew ? 'leases.renewal.draftIt' : 'leases.renewal.askForIt');
  }

  return (
    <Callout
      icon="calendar-clock-outline"
      tone={renewed ? 'success' : tones[milestone]}
      title={
        count > 0
          ? t('leases.renewal.endsIn', {count, date: formatDate(endDate)})
          : t('leases.renewal.endsToday')
      }
      message={advice()}
      action={
        renewal
          ? {
              label: t('leases.renewal.open'),
              onPress: () =>
                navigation.navigate('LeaseDetail', {id: renewal.id}),
            }
          : renew
      }
    />
  );
}
