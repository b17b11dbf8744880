import {amountOwed, isPayable} from '@sanh/common/fees/balance';
import type {Invoice} from '@sanh/common/fees/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {FactRow} from '../../Components/display/FactRow';
import {Typography} from '../../Components/display/Typography';
import {Callout} from '../../Components/feedback/Callout';
import {Panel} from '../../Components/layout/Panel';
import {Row} from '../../Components/layout/Row';
import {useFormat} from '../../Locales/useFormat';
import {InvoiceChip} from './InvoiceChip';
import {useMonthName} from './useMonthName';

interface Props {
  invoice: Invoice;
}

export function InvoiceSummary({invoice}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const monthName = useMonthName();
  const {status, voidReason} = invoice;

  return (
    <Panel>
      <Row wrap gap="xs" style={styles.head}>
        <Typography role="heading" variant="heading">
          {monthName(invoice.period)}
        </Typography>
        <InvoiceChip status={status} />
      </Row>
      {isPayable(status) && (
        <View>
          <Typography variant="label" tone="muted">
            {t('fees.amountDue')}
          </Typography>
          <Typography selectable variant="display">
            {format.vnd(amountOwed(invoice))}
          </Typography>
        </View>
      )}
      {!!voidReason && (
        <Callout
          tone="neutral"
          message={t('fees.voidedBecause', {reason: voidReason})}
        />
      )}
      <Divider />
      <FactRow
        label={t('fees.dueDate')}
        value={format.date(invoice.dueDate)}
        tone={status === 'overdue' ? 'danger' : undefined}
      />
      <FactRow label={t('fees.number')} value={invoice.number} />
      <FactRow
        label={t('fees.unit')}
        value={`${invoice.unitCode} · ${invoice.centerName}`}
      />
      <FactRow label={t('fees.tenant')} value={invoice.tenantName} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  head: {justifyContent: 'space-between'},
});
