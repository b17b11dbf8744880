import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../Components/feedback/EmptyState';
import {PagedList} from '../../Components/lists/PagedList';
import {useUser} from '../../Hooks/useSession';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import {usePaymentsInfiniteQuery} from '../../Services/paymentService';
import {PaymentCard} from './PaymentCard';

interface Props {
  header: ReactElement;
}

export function PaymentHistory({header}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {role} = useUser();
  return (
    <PagedList
      query={usePaymentsInfiniteQuery({})}
      header={header}
      renderItem={payment => (
        <PaymentCard
          payment={payment}
          subject={
            role === 'tenant'
              ? `${t('fees.invoice')} ${payment.invoiceNumber}`
              : `${payment.invoiceNumber} · ${payment.tenantName}`
          }
          onPress={() =>
            navigation.navigate('InvoiceDetail', {id: payment.invoiceId})
          }
        />
      )}
      empty={
        <EmptyState
          icon="history"
          title={t('fees.empty.payments')}
          message={t('fees.empty.paymentsHint')}
        />
      }
    />
  );
}
