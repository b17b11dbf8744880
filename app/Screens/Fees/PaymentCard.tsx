import type {Payment} from '@sanh/common/fees/models';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusChip} from '../../Components/display/StatusChip';
import {ListCard} from '../../Components/lists/ListCard';
import {useOperatorTime} from '../../Hooks/useOperatorTime';
import {useFormat} from '../../Locales/useFormat';
import {usePaymentMethods} from './usePaymentMethods';

interface Props {
  payment: Payment;
  /** What it paid for, where the screen does not already say. */
  subject?: string;
  onPress?: () => void;
  children?: ReactNode;
}

const tones = {
  pending: 'info',
  confirmed: 'success',
  failed: 'danger',
  voided: 'neutral',
} as const;

export function PaymentCard({payment, subject, ...card}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {date} = useOperatorTime().at(payment.paidAt);
  const method = usePaymentMethods().find(
    ({value}) => value === payment.method,
  );
  const state = payment.voidReason ? 'voided' : payment.status;

  return (
    <ListCard
      {...card}
      title={`${format.date(date)} · ${method?.label ?? payment.method}`}
      lines={[
        subject,
        t('fees.referenceIs', {reference: payment.externalRef}),
        payment.voidReason &&
          t('fees.voidedBecause', {reason: payment.voidReason}),
      ]}
      chip={
        <StatusChip
          label={t(`fees.paymentStatus.${state}`)}
          tone={tones[state]}
        />
      }
      trailing={format.vnd(payment.amount)}
    />
  );
}
