import {amountOverpaid} from '@sanh/common/fees/balance';
import type {InvoiceLine} from '@sanh/common/fees/models';
import {invoiceSums} from '@sanh/common/rules/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import {FactRow} from '../../Components/display/FactRow';
import {Panel} from '../../Components/layout/Panel';
import {useFormat} from '../../Locales/useFormat';

interface Props {
  lines: readonly InvoiceLine[];
  vatRate: number;
  paidAmount?: number;
}

export function Breakdown({
  lines,
  vatRate,
  paidAmount = 0,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {vnd, percent} = useFormat();
  const {vat, total} = invoiceSums(lines, vatRate);
  const overpaid = amountOverpaid({total, paidAmount});

  return (
    <Panel>
      {lines.map(({type, amount}, index) => (
        <FactRow
          key={index}
          label={t(`fees.lines.${type}`)}
          value={vnd(amount)}
        />
      ))}
      <FactRow
        label={t('fees.vatAt', {rate: percent(vatRate)})}
        value={vnd(vat)}
      />
      <Divider />
      <FactRow strong label={t('fees.total')} value={vnd(total)} />
      {paidAmount > 0 && (
        <FactRow
          label={t('fees.received')}
          value={vnd(paidAmount)}
          tone="success"
        />
      )}
      {overpaid > 0 && (
        <FactRow label={t('fees.overpaid')} value={vnd(overpaid)} tone="info" />
      )}
    </Panel>
  );
}
