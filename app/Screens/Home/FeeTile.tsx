import type {HomeSummary} from '@sanh/common/dashboard/models';
import {amountOwed} from '@sanh/common/fees/balance';
import type {InvoiceStatus} from '@sanh/common/fees/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HomeTile} from '../../Components/controls/HomeTile';
import {useUser} from '../../Hooks/useSession';
import {useFormat} from '../../Locales/useFormat';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import {countText} from './countText';

interface Props {
  summary?: HomeSummary;
}

const look = {icon: 'wallet-outline', color: 'indigo'} as const;

/** A tenant sees what to pay next; management sees how many are late. */
export function FeeTile({summary}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const {role} = useUser();

  function openFees(status?: InvoiceStatus): void {
    navigation.navigate('Tabs', {
      screen: 'Fees',
      params: {view: 'invoices', status},
    });
  }

  if (role !== 'tenant') {
    return (
      <HomeTile
        {...look}
        title={t('home.overdueInvoices')}
        figure={countText(summary?.overdueInvoices)}
        onPress={() =>
          openFees(summary?.overdueInvoices ? 'overdue' : undefined)
        }
      />
    );
  }
  if (!summary?.nextFee) {
    return (
      <HomeTile
        {...look}
        title={t('home.nextFee')}
        figure={summary ? format.vnd(0) : countText()}
        caption={summary && t('home.nothingDue')}
        onPress={openFees}
      />
    );
  }

  const {nextFee, overdueInvoices} = summary;
  const due = t('fees.dueOn', {date: format.date(nextFee.dueDate)});
  const late = t('home.overdueCount', {
    count: overdueInvoices,
    shown: countText(overdueInvoices),
  });
  return (
    <HomeTile
      {...look}
      color={overdueInvoices > 0 ? 'rose' : look.color}
      title={t('home.nextFee')}
      figure={format.vnd(amountOwed(nextFee))}
      caption={overdueInvoices > 0 ? `${due} · ${late}` : due}
      onPress={() => navigation.navigate('InvoiceDetail', {id: nextFee.id})}
    />
  );
}
