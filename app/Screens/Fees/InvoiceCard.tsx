import {amountOwed, isPayable} from '@sanh/common/fees/balance';
import type {Invoice} from '@sanh/common/fees/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../../Components/lists/ListCard';
import {useUser} from '../../Hooks/useSession';
import {useFormat} from '../../Locales/useFormat';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import {InvoiceChip} from './InvoiceChip';

interface Props {
  invoice: Invoice;
}

export function InvoiceCard({invoice}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const isOwn = useUser().role === 'tenant';
  const place = `${invoice.unitCode} · ${invoice.centerName}`;
  const partlyPaid = isPayable(invoice.status) && invoice.paidAmount > 0;

  return (
    <ListCard
      title={isOwn ? place : invoice.tenantName}
      lines={[
        !isOwn && place,
        `${invoice.number} · ${t('fees.dueOn', {date: format.date(invoice.dueDate)})}`,
        partlyPaid &&
          t('fees.stillOwed', {amount: format.vnd(amountOwed(invoice))}),
      ]}
      chip={<InvoiceChip status={invoice.status} />}
      trailing={format.vnd(invoice.total)}
      onPress={() => navigation.navigate('InvoiceDetail', {id: invoice.id})}
    />
  );
}
