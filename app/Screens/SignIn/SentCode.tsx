import type {IssuedCode} from '@sanh/common/accounts/models';
import {useTransition, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../Components/controls/ActionButton';
import {useAttempt} from '../../Components/feedback/useAttempt';
import {DeliveryNote} from '../Shared/DeliveryNote';

interface Props {
  issued: IssuedCode;
  onRenew: () => Promise<unknown>;
  /** The field for the code. */
  children: ReactNode;
}

/** For a code that comes by SMS or mail: whether it went out, and a way to ask again. */
export function SentCode({
  issued: {deliveryId, sentTo},
  onRenew,
  children,
}: Props): ReactNode {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const [renewing, startRenewing] = useTransition();
  if (!deliveryId || !sentTo) return children;

  return (
    <>
      <DeliveryNote deliveryId={deliveryId} to={sentTo} />
      {children}
      <ActionButton
        variant="quiet"
        label={t('signIn.code.renew')}
        busy={renewing}
        onPress={() => startRenewing(async () => void (await attempt(onRenew)))}
      />
    </>
  );
}
