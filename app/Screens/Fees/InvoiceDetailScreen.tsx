import {isPayable} from '@sanh/common/fees/balance';
import {paymentEndpoints} from '@sanh/common/fees/endpoints';
import type {Invoice} from '@sanh/common/fees/models';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Loaded} from '../../Components/feedback/Loaded';
import {Page} from '../../Components/layout/Page';
import {Section} from '../../Components/layout/Section';
import {useMayCall} from '../../Hooks/useSession';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useInvoiceQuery} from '../../Services/invoiceService';
import {usePaymentsInfiniteQuery} from '../../Services/paymentService';
import {Breakdown} from './Breakdown';
import {InvoicePayments} from './InvoicePayments';
import {InvoiceSummary} from './InvoiceSummary';
import {LastAttempt} from './LastAttempt';
import {PayAction} from './PayAction';
import {RecordPaymentAction} from './RecordPaymentAction';
import {VoidAction} from './VoidAction';

export function InvoiceDetailScreen({
  route,
}: ScreenProps<'InvoiceDetail'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const query = useInvoiceQuery({id});
  const payments = usePaymentsInfiniteQuery({invoiceId: id});
  const latest = payments.currentData?.pages[0]?.items[0];
  const manages = useMayCall(paymentEndpoints.record);

  function mainAction(invoice: Invoice): ReactNode {
    return manages
      ? invoice.status !== 'void' && <RecordPaymentAction invoice={invoice} />
      : isPayable(invoice.status) && <PayAction invoiceId={id} />;
  }

  return (
    <Loaded query={query}>
      {invoice => (
        <Page
          footer={mainAction(invoice)}
          onRefresh={() => Promise.all([query.refetch(), payments.refetch()])}>
          {latest && isPayable(invoice.status) && (
            <LastAttempt payment={latest} />
          )}
          <InvoiceSummary invoice={invoice} />
          <Section title={t('fees.breakdown')}>
            <Breakdown {...invoice} />
          </Section>
          <InvoicePayments query={payments} />
          {manages && invoice.status !== 'void' && invoice.paidAmount === 0 && (
            <VoidAction kind="invoice" id={id} />
          )}
        </Page>
      )}
    </Loaded>
  );
}
