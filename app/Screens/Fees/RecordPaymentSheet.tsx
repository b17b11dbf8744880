import {amountOverpaid, amountOwed} from '@sanh/common/fees/balance';
import {paymentEndpoints} from '@sanh/common/fees/endpoints';
import type {Invoice} from '@sanh/common/fees/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../Components/feedback/useToast';
import {ChoiceField} from '../../Components/forms/ChoiceField';
import {DateField} from '../../Components/forms/DateField';
import {MoneyField} from '../../Components/forms/MoneyField';
import {SubmitButton} from '../../Components/forms/SubmitButton';
import {TextField} from '../../Components/forms/TextField';
import {useCheckedForm} from '../../Components/forms/useCheckedForm';
import {Sheet} from '../../Components/layout/Sheet';
import {useOperatorTime} from '../../Hooks/useOperatorTime';
import {useFormat} from '../../Locales/useFormat';
import {useRecordPaymentMutation} from '../../Services/paymentService';
import {usePaymentMethods} from './usePaymentMethods';

interface Props {
  invoice: Invoice;
  onClose: () => void;
}

export function RecordPaymentSheet({invoice, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const methods = usePaymentMethods();
  const {today} = useOperatorTime();
  const [record] = useRecordPaymentMutation();
  const form = useCheckedForm(
    paymentEndpoints.record.input,
    {
      id: invoice.id,
      amount: amountOwed(invoice) || undefined,
      method: 'bank_transfer',
      externalRef: '',
      paidAt: today(),
    },
    {payment_differs: 'externalRef', payment_voided: 'externalRef'},
  );
  const excess = amountOverpaid({
    total: amountOwed(invoice),
    paidAmount: form.watch('amount') ?? 0,
  });

  return (
    <Sheet
      visible
      title={t('fees.record.title')}
      form={form}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          label={t('fees.record.action')}
          onSubmit={async payment => {
            await record(payment).unwrap();
            onClose();
            toast(t('fees.record.done'));
          }}
        />
      }>
      <MoneyField
        form={form}
        name="amount"
        label={t('fees.record.amount')}
        hint={
          excess > 0
            ? t('fees.record.excess', {amount: format.vnd(excess)})
            : undefined
        }
      />
      <TextField
        form={form}
        name="externalRef"
        icon="pound"
        label={t('fees.record.reference')}
        hint={t('fees.record.referenceHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateField form={form} name="paidAt" label={t('fees.record.date')} />
      <ChoiceField
        form={form}
        name="method"
        label={t('fees.record.method')}
        options={methods}
      />
    </Sheet>
  );
}
