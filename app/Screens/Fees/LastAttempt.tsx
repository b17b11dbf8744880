import type {Payment} from '@sanh/common/fees/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Callout} from '../../Components/feedback/Callout';
import {useFormat} from '../../Locales/useFormat';

interface Props {
  payment: Payment;
}

/** Says why an invoice is still owed after someone tried to pay it. */
export function LastAttempt({payment}: Props): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const {status, amount, voidReason} = payment;
  if (status === 'confirmed' || voidReason) return null;
  return (
    <Callout
      tone={status === 'failed' ? 'warning' : 'info'}
      message={t(`fees.lastAttempt.${status}`, {amount: format.vnd(amount)})}
    />
  );
}
