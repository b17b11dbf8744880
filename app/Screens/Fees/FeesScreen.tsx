import {invoiceEndpoints} from '@sanh/common/fees/endpoints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SubTabs} from '../../Components/controls/SubTabs';
import {useMayCall} from '../../Hooks/useSession';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import {useHeaderAction} from '../../Navigation/useHeaderAction';
import {useTabParams} from '../../Navigation/useTabParams';
import {InvoiceList} from './InvoiceList';
import {PaymentHistory} from './PaymentHistory';

export function FeesScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [{view = 'invoices', status}, show] = useTabParams<'Fees'>();

  useHeaderAction(
    {
      icon: 'plus',
      label: t('fees.issue.title'),
      onPress: () => navigation.navigate('NewInvoice', {}),
    },
    useMayCall(invoiceEndpoints.issue),
  );

  const views = (
    <SubTabs
      value={view}
      onChange={picked => show({view: picked})}
      options={[
        {value: 'invoices', label: t('fees.invoices')},
        {value: 'payments', label: t('fees.paymentHistory')},
      ]}
    />
  );
  return view === 'payments' ? (
    <PaymentHistory header={views} />
  ) : (
    <InvoiceList
      header={views}
      status={status}
      onFilter={picked => show({status: picked})}
    />
  );
}
