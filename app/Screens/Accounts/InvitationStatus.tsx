import type {Account} from '@sanh/common/accounts/accountEndpoints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../Components/controls/ActionButton';
import {Callout} from '../../Components/feedback/Callout';
import {useAttempt} from '../../Components/feedback/useAttempt';
import {useConfirm} from '../../Components/feedback/useConfirm';
import {useOnline} from '../../Hooks/useOnline';
import {useInviteAgainMutation} from '../../Services/accountService';
import {DeliveryNote} from '../Shared/DeliveryNote';

interface Props {
  account: Account;
}

export function InvitationStatus({
  account: {id, email, invitation},
}: Props): ReactElement {
  const {t} = useTranslation();
  const online = useOnline();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [inviteAgain, {isLoading}] = useInviteAgainMutation();

  async function sendAgain(): Promise<void> {
    const agreed =
      !invitation ||
      (await confirm({
        title: t('accounts.invitation.againTitle'),
        message: t('accounts.invitation.againMessage', {email}),
        action: t('general.send'),
      }));
    if (agreed) await attempt(() => inviteAgain({id}).unwrap());
  }

  return (
    <>
      {!invitation && (
        <Callout tone="warning" message={t('accounts.invitation.lapsed')} />
      )}
      {invitation && online && (
        <DeliveryNote deliveryId={invitation.deliveryId} to={email} />
      )}
      <ActionButton
        variant="secondary"
        icon="email-fast-outline"
        label={t('accounts.invitation.again')}
        busy={isLoading}
        disabled={!online}
        onPress={sendAgain}
      />
    </>
  );
}
