import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import {invoiceEndpoints} from '@sanh/common/fees/endpoints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SubTabs} from '../../Components/controls/SubTabs';
import {useMayCall} from '../../Hooks/useSession';
import type {Routes, TabRoutes} from '../../Navigation/routes';
import {useHeaderAction} from '../../Navigation/useHeaderAction';
import {InvoiceList} from './InvoiceList';
import {PaymentHistory} from './PaymentHistory';

export function FeesScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation =
    useNavigation<NavigationProp<Routes & TabRoutes, 'Fees'>>();
  // Kept in the route, so that Home can link to one status.
  const {view = 'invoices', status} =
    useRoute<RouteProp<TabRoutes, 'Fees'>>().params ?? {};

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
      onChange={picked => navigation.setParams({view: picked})}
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
      onFilter={picked => navigation.setParams({status: picked})}
    />
  );
}
