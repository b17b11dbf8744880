import {nanoid} from '@reduxjs/toolkit';
import type {InvoiceTerms} from '@sanh/common/fees/inputs';
import {lineType} from '@sanh/common/fees/models';
import {periodOf} from '@sanh/common/fees/periods';
import type {LeaseSummary} from '@sanh/common/leases/models';
import {addDays} from '@sanh/common/rules/dates';
import {MAX_VND} from '@sanh/common/rules/limits';
import {invoiceSums} from '@sanh/common/rules/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DetailLines} from '../../Components/display/DetailLines';
import {FactRow} from '../../Components/display/FactRow';
import {useToast} from '../../Components/feedback/useToast';
import {ChoiceField} from '../../Components/forms/ChoiceField';
import {DateField} from '../../Components/forms/DateField';
import {MoneyField} from '../../Components/forms/MoneyField';
import {PickField} from '../../Components/forms/PickField';
import {SubmitButton} from '../../Components/forms/SubmitButton';
import {useCheckedForm} from '../../Components/forms/useCheckedForm';
import {useDiscardGuard} from '../../Components/forms/useDiscardGuard';
import {Page} from '../../Components/layout/Page';
import {Section} from '../../Components/layout/Section';
import {useDraft} from '../../Hooks/useDraft';
import {useOnline} from '../../Hooks/useOnline';
import {useOperatorTime} from '../../Hooks/useOperatorTime';
import {useFormat} from '../../Locales/useFormat';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import {useIssueInvoiceMutation} from '../../Services/invoiceService';
import {
  chargesOf,
  invoiceForm,
  linesOf,
  periodsAround,
  VAT_RATES,
} from './invoiceForm';
import {SignedLeaseField} from './SignedLeaseField';
import {useMonthName} from './useMonthName';

interface Props {
  lease?: LeaseSummary;
}

const USUAL_VAT_RATE = 0.1;
const USUAL_DAYS_TO_PAY = 14;

export function NewInvoiceForm({lease}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const monthName = useMonthName();
  const toast = useToast();
  const navigation = useAppNavigation();
  const online = useOnline();
  const today = useOperatorTime().today();
  const [issue] = useIssueInvoiceMutation();
  const form = useCheckedForm(invoiceForm, {
    localId: nanoid(),
    leaseId: lease?.id ?? '',
    period: periodOf(today),
    dueDate: addDays(today, USUAL_DAYS_TO_PAY),
    charges: chargesOf(lease),
    vatRate: USUAL_VAT_RATE,
  });
  useDiscardGuard(form);
  useDraft(`invoice/${lease?.id ?? 'new'}`, form);

  const [charges, vatRate] = form.watch(['charges', 'vatRate']);
  const lines = linesOf(charges);
  const total = lines.some(({amount}) => amount > MAX_VND)
    ? '–'
    : format.vnd(invoiceSums(lines, vatRate).total);

  async function submit(terms: InvoiceTerms): Promise<void> {
    const {id} = await issue(terms).unwrap();
    navigation.replace('InvoiceDetail', {id});
    toast(t('fees.issue.done'));
  }

  return (
    <Page
      plain
      footer={
        <>
          <FactRow strong label={t('fees.total')} value={total} />
          <SubmitButton
            form={form}
            label={t('fees.issue.action')}
            disabled={!online}
            ask={() => ({
              title: t('fees.issue.question', {total}),
              message: t('fees.issue.consequence'),
              action: t('fees.issue.agree'),
            })}
            onSubmit={submit}
          />
        </>
      }>
      <SignedLeaseField
        form={form}
        name="leaseId"
        label={t('fees.issue.lease')}
        onPick={picked => {
          const {rent, service} = chargesOf(picked);
          form.setValue('charges', {...charges, rent, service});
          form.clearErrors('charges');
        }}
      />
      <PickField
        form={form}
        name="period"
        icon="calendar-range"
        label={t('fees.issue.period')}
        options={periodsAround(today).map(value => ({
          value,
          label: monthName(value),
        }))}
      />
      <DateField form={form} name="dueDate" label={t('fees.dueDate')} />
      <Section title={t('fees.issue.charges')}>
        <DetailLines lines={[t('fees.issue.chargesHint')]} />
        {lineType.options.map(type => (
          <MoneyField
            key={type}
            form={form}
            name={`charges.${type}`}
            label={t(`fees.lines.${type}`)}
          />
        ))}
      </Section>
      <ChoiceField
        form={form}
        name="vatRate"
        label={t('fees.issue.vatRate')}
        hint={t('fees.issue.vatHint')}
        options={VAT_RATES.map(value => ({
          value,
          label: format.percent(value),
        }))}
      />
    </Page>
  );
}
