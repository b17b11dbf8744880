import {leaseEndpoints} from '@sanh/common/leases/endpoints';
import type {Lease} from '@sanh/common/leases/models';
import {renewableStatuses} from '@sanh/common/leases/status';
import {addDays} from '@sanh/common/rules/dates';
import {formatDate} from '@sanh/common/rules/format';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../../Components/controls/Action';
import {useAttempt} from '../../../Components/feedback/useAttempt';
import {useConfirm} from '../../../Components/feedback/useConfirm';
import {useOnline} from '../../../Hooks/useOnline';
import {useMayCall} from '../../../Hooks/useSession';
import {useAppNavigation} from '../../../Navigation/useAppNavigation';
import {useRenewLeaseMutation} from '../../../Services/leaseService';

/** Drafts the renewal and opens it. Undefined when the user cannot renew this lease. */
export function useRenew({
  id,
  version,
  status,
  renewal,
  endDate,
}: Lease): Action | undefined {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const online = useOnline();
  const manages = useMayCall(leaseEndpoints.renew);
  const [renew, {isLoading}] = useRenewLeaseMutation();
  if (!manages || renewal || !renewableStatuses.includes(status)) {
    return undefined;
  }

  async function onPress(): Promise<void> {
    const agreed = await confirm({
      title: t('leases.renewal.question'),
      message: t('leases.renewal.explanation', {
        date: formatDate(addDays(endDate, 1)),
      }),
      action: t('leases.renewal.confirm'),
    });
    if (!agreed) return;
    await attempt(async () => {
      const draft = await renew({id, version}).unwrap();
      navigation.navigate('LeaseDetail', {id: draft.id});
    });
  }

  return {
    label: t('leases.renewal.renew'),
    disabled: !online || isLoading,
    onPress,
  };
}
