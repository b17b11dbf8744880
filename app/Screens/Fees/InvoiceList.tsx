import {invoiceEndpoints} from '@sanh/common/fees/endpoints';
import {invoiceStatus, type InvoiceStatus} from '@sanh/common/fees/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipBar} from '../../Components/controls/ChipBar';
import {EmptyState} from '../../Components/feedback/EmptyState';
import {Section} from '../../Components/layout/Section';
import {PagedList} from '../../Components/lists/PagedList';
import {useMayCall} from '../../Hooks/useSession';
import {useInvoicesInfiniteQuery} from '../../Services/invoiceService';
import {InvoiceCard} from './InvoiceCard';
import {useMonthName} from './useMonthName';

interface Props {
  header: ReactElement;
  status?: InvoiceStatus;
  onFilter: (status?: InvoiceStatus) => void;
}

export function InvoiceList({header, status, onFilter}: Props): ReactElement {
  const {t} = useTranslation();
  const monthName = useMonthName();
  const issues = useMayCall(invoiceEndpoints.issue);
  const query = useInvoicesInfiniteQuery({status});
  const filters = [undefined, ...invoiceStatus.options].map(value => ({
    value,
    label: value ? t(`fees.status.${value}`) : t('general.all'),
  }));

  return (
    <PagedList
      query={query}
      header={
        <>
          {header}
          <ChipBar
            label={t('fees.filter')}
            options={filters}
            value={status}
            onChange={onFilter}
          />
        </>
      }
      renderItem={(invoice, previous) => {
        const card = <InvoiceCard invoice={invoice} />;
        return invoice.period === previous?.period ? (
          card
        ) : (
          <Section title={monthName(invoice.period)}>{card}</Section>
        );
      }}
      empty={
        status ? (
          <EmptyState
            icon="filter-outline"
            title={t('fees.empty.filtered')}
            action={{label: t('general.seeAll'), onPress: onFilter}}
          />
        ) : (
          <EmptyState
            icon="receipt-text-outline"
            title={t('fees.empty.invoices')}
            message={t(
              issues ? 'fees.empty.staffHint' : 'fees.empty.tenantHint',
            )}
          />
        )
      }
    />
  );
}
